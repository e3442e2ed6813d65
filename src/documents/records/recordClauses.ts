import type { RecordType } from '../../content/records/documentSets';
import { SETS_BY_RECORD } from '../../content/records/recordSets';
import { clausesOf, findClause, type BundledClause } from '../../content/templates/catalogue';
import type { RenderedDraft } from '../draft/renderDraft';
import { positionBetween, reseed, type Reseeding, type SeededDocument } from '../draft/reseed';
import { inOrder, isSaid, type ClauseRow } from '../draft/shownClauses';

export function seedRecord(
  type: RecordType,
  document: SeededDocument,
  rows: readonly ClauseRow[],
): Reseeding {
  return reseed(
    document,
    rows,
    SETS_BY_RECORD[type].map(({ key }) => key),
  );
}

export function offeredRecordClauses(
  { seededSets }: SeededDocument,
  { clauses }: RenderedDraft,
): BundledClause[] {
  return seededSets.flatMap(clausesOf).filter((clause) => clause.optional && !isSaid(clause, clauses));
}

function isClosing({ originKey }: ClauseRow): boolean {
  return (
    findClause(originKey)?.setKey === 'recordClosing' ||
    originKey === 'invitation.closing' ||
    originKey === 'receipt.request'
  );
}

/** The mediator's own paragraph goes before the words with which the document closes. */
export function positionBeforeClosing(rows: readonly ClauseRow[]): number {
  const ordered = inOrder(rows);
  const closing = ordered.find(isClosing);
  const before = closing ? ordered[ordered.indexOf(closing) - 1] : ordered.at(-1);
  return positionBetween(before?.position, closing?.position);
}
