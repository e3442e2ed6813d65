import type { CaseFile } from '../domain/caseFile';
import { runningDeadlineOf } from '../domain/deadline';
import { bureauKey, fileNoKey, searchWords } from '../domain/fileNumber';
import type { Reader } from './sql';
import { selectRows, type Table } from './table';

export const files: Table<CaseFile> = {
  name: 'files',
  indexColumns: (file) => ({
    status: file.status,
    kind: file.kind,
    type: file.type,
    fileNoKey: fileNoKey(file.fileNo),
    bureauKey: bureauKey(file.bureau),
    searchText: searchWords(`${file.fileNo} ${file.mediationNo}`).join(' '),
    runningDeadline: runningDeadlineOf(file),
    statusSince: file.trashedAt ?? file.archivedAt ?? file.createdAt,
  }),
};

/** Another file outside the trash with this number. Files of two different named bureaus may share one. */
export async function findTwin(
  reader: Reader,
  file: Pick<CaseFile, 'id' | 'fileNo' | 'bureau'>,
): Promise<CaseFile | null> {
  const bureau = bureauKey(file.bureau);
  const [twin] = await selectRows(
    reader,
    files,
    `WHERE fileNoKey = ? AND id <> ? AND status <> 'trashed' AND (bureauKey IN ('', ?) OR ? = '') LIMIT 1`,
    [fileNoKey(file.fileNo), file.id, bureau, bureau],
  );
  return twin ?? null;
}
