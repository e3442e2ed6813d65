import { files, findTwin } from '../db/files';
import { purgeFile, purgeTrashedUpTo } from '../db/purge';
import { findRow } from '../db/table';
import type { Transaction } from '../db/transaction';
import { BLANK_FILE } from '../domain/blankRows';
import type { CaseFile } from '../domain/caseFile';
import { purgeCutOff } from '../domain/trash';
import { i18n } from '../i18n';
import type { AppCore } from './appCore';
import { Refusal } from './describeFailure';
import { showToast } from './toastStore';

export class FileNoTakenError extends Refusal {
  constructor(readonly twin: CaseFile) {
    super(
      i18n.t(twin.status === 'archived' ? 'files.numberTakenInArchive' : 'files.numberTaken', {
        fileNo: twin.fileNo,
      }),
    );
  }
}

export type NewFile = Pick<CaseFile, 'id' | 'kind' | 'type' | 'fileNo' | 'assignmentDate'> &
  Partial<CaseFile>;

/** For a caller that adds the file's parties in the same transaction. */
export async function insertFile(transaction: Transaction, fields: NewFile, now: Date): Promise<CaseFile> {
  const file = { ...BLANK_FILE, createdAt: now.toISOString(), ...fields };
  const twin = await findTwin(transaction, file);
  if (twin) throw new FileNoTakenError(twin);
  return transaction.save(files, file);
}

export function createFile({ db, services }: AppCore, fields: NewFile): Promise<CaseFile> {
  return db.write((transaction) => insertFile(transaction, fields, services.clock.now()));
}

export function updateFile({ db }: AppCore, fileId: string, fields: Partial<CaseFile>): Promise<CaseFile> {
  return db.write(async (transaction) => {
    const twinOf = (file: CaseFile | null) =>
      file && file.status !== 'trashed' ? findTwin(transaction, file) : null;
    // Sync can bring a twin, and that must not stop the mediator from working on either file.
    const earlierTwin = await twinOf(await findRow(transaction, files, fileId));
    const file = await transaction.update(files, fileId, fields);
    const twin = await twinOf(file);
    if (twin && twin.id !== earlierTwin?.id) throw new FileNoTakenError(twin);
    return file;
  });
}

async function changeStatus(app: AppCore, file: CaseFile, fields: Partial<CaseFile>, message: string) {
  const { status, archivedAt, trashedAt } = file;
  await updateFile(app, file.id, fields);
  showToast(app, { message, undo: () => updateFile(app, file.id, { status, archivedAt, trashedAt }) });
}

export function archiveFile(app: AppCore, file: CaseFile): Promise<void> {
  const archivedAt = app.services.clock.now().toISOString();
  return changeStatus(app, file, { status: 'archived', archivedAt }, i18n.t('files.done.archived'));
}

export function unarchiveFile(app: AppCore, file: CaseFile): Promise<void> {
  return changeStatus(app, file, { status: 'active', archivedAt: null }, i18n.t('files.done.unarchived'));
}

export function trashFile(app: AppCore, file: CaseFile): Promise<void> {
  const trashedAt = app.services.clock.now().toISOString();
  return changeStatus(app, file, { status: 'trashed', trashedAt }, i18n.t('files.done.trashed'));
}

export function restoreFile(app: AppCore, file: CaseFile, fileNo = file.fileNo): Promise<void> {
  const active = { status: 'active', archivedAt: null, trashedAt: null, fileNo } as const;
  return changeStatus(app, file, active, i18n.t('files.done.restored'));
}

export async function setExtended(app: AppCore, fileId: string, extended: boolean): Promise<void> {
  await updateFile(app, fileId, { extended });
  showToast(app, {
    message: i18n.t(extended ? 'files.done.extended' : 'files.done.extensionRemoved'),
    undo: () => updateFile(app, fileId, { extended: !extended }),
  });
}

export function deleteForGood({ db }: AppCore, fileId: string): Promise<void> {
  return db.write((transaction) => purgeFile(transaction, fileId));
}

export function purgeOldTrash({ db, services }: AppCore): Promise<void> {
  return db.write((transaction) => purgeTrashedUpTo(transaction, purgeCutOff(services.clock.now())));
}
