import { writeValue } from '../../db/draftValues';
import { files } from '../../db/files';
import { findRow } from '../../db/table';
import type { Transaction } from '../../db/transaction';
import type { RenderedRecord } from '../../documents/records/renderRecord';
import { SIGNING_KEY } from '../../documents/signers';
import type { CaseFile } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import { isSameData } from '../../domain/isSameData';
import { dayIn } from '../../domain/value';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { documentIdOf } from '../drafts/documentIdOf';
import { updateFile } from '../fileActions';
import { showToast } from '../toastStore';

/** A final record that says something new has to go to the Ministry again. */
export async function endFile(
  transaction: Transaction,
  { source, result, valueOf }: RenderedRecord,
): Promise<void> {
  const file = await findRow(transaction, files, source.dossier.file.id);
  if (!file || !result) return;

  const recordDay = dayIn(valueOf('recordDate')) ?? source.today;
  const day = dayIn(valueOf('processEndDate')) ?? recordDay;
  const ending = { ...result, day, recordDay };
  const sentToMinistry = isSameData(file.ending, { ...ending, sentToMinistry: true });
  await transaction.update(files, file.id, { ending: { ...ending, sentToMinistry } });
}

/** The dates, length and signers that the mediator confirmed for one ending are not those of the next. */
export async function forgetConfirmedEnding(transaction: Transaction, fileId: string): Promise<void> {
  const finalRecord = { id: documentIdOf({ fileId, docType: 'finalRecord' }), fileId };
  for (const key of ['recordDate', 'processEndDate', 'talksMinutes', SIGNING_KEY])
    await writeValue(transaction, finalRecord, key, null);
}

/** With `reassignedOn`, the period starts afresh, as after a rejected objection to the bureau (6325 md. 18/A-8). */
export async function reopenFile(app: AppCore, file: CaseFile, reassignedOn?: Day): Promise<void> {
  const { id, ending, assignmentDate, extended } = file;
  const period = reassignedOn ? { assignmentDate: reassignedOn, extended: false } : {};
  await app.db.write(async (transaction) => {
    await transaction.update(files, id, { ending: null, ...period });
    await forgetConfirmedEnding(transaction, id);
  });
  showToast(app, {
    message: i18n.t('records.reopen.done'),
    undo: () => updateFile(app, id, { ending, assignmentDate, extended }),
  });
}
