import { draftClauses } from '../../db/draftClauses';
import { readValue, writeValue } from '../../db/draftValues';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { ClauseRow } from '../../documents/draft/shownClauses';
import type { CaseDocument } from '../../domain/caseDocument';
import type { Value } from '../../domain/value';

export type ClauseFields = Partial<Omit<ClauseRow, 'id'>>;

/** A change to one row of a draft. */
export type Step =
  /** Only `fields` are written over a stored row, so what another phone changed in the rest of it stays. */
  | { type: 'writeClause'; clause: ClauseRow; fields: ClauseFields }
  | { type: 'removeClause'; id: string }
  | { type: 'writeValue'; key: string; value: Value | null };

/** What `row` holds in the fields that are about to be written. */
function fieldsBefore(row: ClauseRow, fields: ClauseFields): ClauseFields {
  return Object.fromEntries(Object.entries(row).filter(([name]) => name in fields));
}

/** Returns the step that takes it back. */
async function applyStep(transaction: Transaction, document: CaseDocument, step: Step): Promise<Step> {
  switch (step.type) {
    case 'writeValue': {
      const value = await readValue(transaction, document.id, step.key);
      await writeValue(transaction, document, step.key, step.value);
      return { ...step, value };
    }
    case 'removeClause': {
      const clause = await findRow(transaction, draftClauses, step.id);
      await transaction.remove(draftClauses, step.id);
      return clause ? { type: 'writeClause', clause, fields: {} } : step;
    }
    case 'writeClause': {
      const { id, position, title, text, originKey, pinned } = step.clause;
      const fresh = {
        id,
        fileId: document.fileId,
        documentId: document.id,
        position,
        title,
        text,
        originKey,
        pinned,
      };
      const stored = await findRow(transaction, draftClauses, id);
      await transaction.save(draftClauses, { ...(stored ?? fresh), ...step.fields });
      return stored
        ? { type: 'writeClause', clause: stored, fields: fieldsBefore(stored, step.fields) }
        : { type: 'removeClause', id };
    }
  }
}

/** Returns the steps that take them back. */
export async function applySteps(
  transaction: Transaction,
  document: CaseDocument,
  steps: readonly Step[],
): Promise<Step[]> {
  const stepsBack: Step[] = [];
  for (const step of steps) stepsBack.unshift(await applyStep(transaction, document, step));
  return stepsBack;
}
