import type { Reader } from './sql';

/** That of the active file opened last, or else of the file archived last. Empty where no file names one. */
export async function readLastBureau(reader: Reader): Promise<string> {
  const [row] = await reader.all<{ bureau: string }>(
    `SELECT data ->> 'bureau' AS bureau FROM files WHERE bureauKey <> '' AND status <> 'trashed'
     ORDER BY status = 'archived', statusSince DESC LIMIT 1`,
  );
  return row?.bureau ?? '';
}
