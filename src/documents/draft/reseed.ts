import { clausesOf, findClause, type BundledClause } from '../../content/templates/catalogue';
import type { CaseDocument } from '../../domain/caseDocument';
import type { DraftClause } from '../../domain/draft';
import { isSameData } from '../../domain/isSameData';
import { derivedId, type Unstamped } from '../../domain/row';
import { inOrder, type ClauseRow } from './shownClauses';

export type SeededDocument = Pick<CaseDocument, 'id' | 'fileId' | 'seededSets'>;

export interface Reseeding {
  add: Unstamped<DraftClause>[];
  removeIds: string[];
  /** Clauses whose set has gone, and which stay because the mediator edited them. */
  keptIds: string[];
  /** To be stored on the document. */
  seededSets: string[];
}

/** The id follows from the origin, so two phones that seed one clause make one row. */
export function rowFrom(
  { originKey, title, text }: BundledClause,
  { id: documentId, fileId }: Pick<CaseDocument, 'id' | 'fileId'>,
  position: number,
): Unstamped<DraftClause> {
  return {
    id: derivedId(documentId, originKey),
    fileId,
    documentId,
    position,
    title,
    text,
    originKey,
    pinned: false,
  };
}

/** Evenly spaced, since halving a gap for each of many rows would run out of digits. */
export function positionBetween(
  before: number | undefined,
  after: number | undefined,
  index = 0,
  count = 1,
): number {
  const from = before ?? (after === undefined ? 0 : after - count - 1);
  const to = after ?? from + count + 1;
  return from + ((to - from) * (index + 1)) / (count + 1);
}

/** Rows for `added`, each placed after the nearest clause that precedes it in `setKeys` and is in the draft. */
export function placedRows(
  added: readonly BundledClause[],
  document: SeededDocument,
  rows: readonly ClauseRow[],
  setKeys: readonly string[],
): Unstamped<DraftClause>[] {
  const ordered = inOrder(rows);
  const indexByOrigin = new Map(ordered.map(({ originKey }, index) => [originKey, index]));

  const runsByAnchor = new Map<number, BundledClause[]>();
  let anchor = -1;
  for (const clause of setKeys.flatMap(clausesOf)) {
    if (added.includes(clause)) runsByAnchor.set(anchor, [...(runsByAnchor.get(anchor) ?? []), clause]);
    else anchor = indexByOrigin.get(clause.originKey) ?? anchor;
  }

  return [...runsByAnchor].flatMap(([after, run]) =>
    run.map((clause, index) =>
      rowFrom(
        clause,
        document,
        positionBetween(ordered[after]?.position, ordered[after + 1]?.position, index, run.length),
      ),
    ),
  );
}

/** A clause with conditions may never show, so it does not stand in for another on its subject. */
function standsFor(clause: BundledClause, other: BundledClause): boolean {
  return (
    clause === other || (other.subject !== undefined && clause.subject === other.subject && !clause.when)
  );
}

function seedsOf(setKeys: readonly string[]): BundledClause[] {
  return setKeys
    .flatMap(clausesOf)
    .filter(({ optional }) => !optional)
    .filter((clause, _, all) => !clause.subject || all.find((first) => standsFor(first, clause)) === clause);
}

/**
 * What brings a draft from the sets that it was seeded from to `setKeys`. A new draft has no rows and no sets.
 * Edited and own clauses stay, deleted ones stay deleted, and no value is touched.
 */
export function reseed(document: SeededDocument, rows: readonly ClauseRow[], setKeys: string[]): Reseeding {
  if (isSameData(document.seededSets, setKeys))
    return { add: [], removeIds: [], keptIds: [], seededSets: setKeys };

  const oldSeeds = seedsOf(document.seededSets);
  const newSeeds = seedsOf(setKeys);
  const bundled = rows.flatMap((row) => {
    const clause = findClause(row.originKey);
    return clause
      ? { id: row.id, clause, edited: row.title !== clause.title || row.text !== clause.text }
      : [];
  });

  const setIsGone = ({ setKey }: BundledClause) =>
    document.seededSets.includes(setKey) && !setKeys.includes(setKey);
  const isDisplaced = (clause: BundledClause) => oldSeeds.includes(clause) && !newSeeds.includes(clause);
  const removeIds = bundled
    .filter(({ clause, edited }) => !edited && (setIsGone(clause) || isDisplaced(clause)))
    .map(({ id }) => id);
  const stays = ({ id }: { id: string }) => !removeIds.includes(id);

  const deleted = oldSeeds.filter((seed) => !bundled.some(({ clause }) => standsFor(clause, seed)));
  const settled = [...bundled.filter(stays).map(({ clause }) => clause), ...deleted];
  const added = newSeeds.filter((seed) => !settled.some((clause) => standsFor(clause, seed)));

  return {
    add: placedRows(added, document, rows.filter(stays), setKeys),
    removeIds,
    keptIds: bundled.filter(({ clause, edited }) => edited && setIsGone(clause)).map(({ id }) => id),
    seededSets: setKeys,
  };
}
