import type { CaseFile } from '../domain/caseFile';
import { files, findTwin } from './files';
import type { Reader } from './sql';
import { selectRows } from './table';

/** Two phones can each open a file under one number. Sync keeps both, and the mediator settles it. */
export interface TwinFile {
  file: CaseFile;
  twinId: string;
}

export async function listTwinFiles(reader: Reader): Promise<TwinFile[]> {
  const sharingANumber = await selectRows(
    reader,
    files,
    `WHERE fileNoKey IN (SELECT fileNoKey FROM files GROUP BY fileNoKey HAVING count(*) > 1)
       AND status <> 'trashed' ORDER BY fileNoKey, statusSince`,
  );
  const twins: TwinFile[] = [];
  for (const file of sharingANumber) {
    const twin = await findTwin(reader, file);
    if (twin) twins.push({ file, twinId: twin.id });
  }
  return twins;
}
