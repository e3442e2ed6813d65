import { TYPE_NAMES } from '../../content/names';
import {
  clausesOf,
  findSubTopic,
  OWN_SUB_TOPICS,
  placeholderOf,
  withBases,
  type BundledClause,
} from '../../content/templates/catalogue';
import { sharedSubTopics } from '../../content/templates/shared';
import { endingSets, extraTerms, freeTerms, opening } from '../../content/templates/skeleton';
import type { ClauseSet } from '../../content/templates/template';
import { DISPUTE_TYPES, type DisputeType } from '../../domain/caseFile';
import { fold } from '../../domain/turkishText';
import type { Segment } from '../draft/clauseLines';
import { unmetConditions } from '../draft/shownClauses';
import { previewSegments } from '../draft/previewSegments';
import type { Agreement } from './renderAgreement';

export interface LibraryEntry {
  clause: BundledClause;
  /** Null for a clause that every type has. */
  type: DisputeType | null;
  /** Its type and sub-topic, as far as it has them: `Kira · Tahliye`. */
  source: string;
  preview: Segment[];
}

interface IndexedEntry extends LibraryEntry {
  foldedTitle: string;
  foldedText: string;
}

function entriesOf(set: ClauseSet, type: DisputeType | null): IndexedEntry[] {
  const source = [type && TYPE_NAMES[type].short, findSubTopic(set.key)?.name].filter(Boolean).join(' · ');
  return clausesOf(set.key).map((clause) => {
    const preview = previewSegments(clause.text);
    const words = preview
      .map((segment) => (segment.type === 'blank' ? segment.label : segment.text))
      .join('');
    const foldedText = fold(`${clause.title} ${source} ${words}`);
    return { clause, type, source, preview, foldedTitle: fold(clause.title), foldedText };
  });
}

function buildIndex(): IndexedEntry[] {
  const commonSets = [...withBases(sharedSubTopics), extraTerms, freeTerms, opening, ...endingSets];
  return [
    ...commonSets.flatMap((set) => entriesOf(set, null)),
    ...DISPUTE_TYPES.flatMap((type) =>
      withBases(OWN_SUB_TOPICS[type]).flatMap((set) => entriesOf(set, type)),
    ),
  ];
}

let index: IndexedEntry[] | undefined;

/**
 * The bundled clauses that hold every word of the query, title matches and the file's own type first. A clause
 * that the file itself rules out, such as another kind's legal basis, is left out, since it could only be wrong.
 */
export function searchLibrary(query: string, { dossier, valueOf }: Agreement): LibraryEntry[] {
  index ??= buildIndex();
  const words = fold(query).split(' ');
  const hasAll = (text: string) => words.every((word) => text.includes(word));
  const fitsFile = (clause: BundledClause) =>
    !unmetConditions(clause, valueOf).some(({ key }) => placeholderOf(key).computed);

  return index
    .filter(({ foldedText, clause }) => hasAll(foldedText) && fitsFile(clause))
    .map((entry) => ({
      entry,
      score: (hasAll(entry.foldedTitle) ? 2 : 0) + (entry.type === dossier.file.type ? 1 : 0),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
