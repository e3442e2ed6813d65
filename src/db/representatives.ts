import type { Representative } from '../domain/party';
import { compareTr, fold } from '../domain/turkishText';
import type { Reader } from './sql';
import { rowsOfFile, type Table } from './table';

export const representatives: Table<Representative> = {
  name: 'representatives',
  indexColumns: ({ fileId, name }) => ({ fileId, searchName: fold(name) }),
};

export async function listRepresentatives(reader: Reader, fileId: string): Promise<Representative[]> {
  const rows = await rowsOfFile(reader, representatives, fileId);
  return rows.sort((a, b) => compareTr(a.name, b.name));
}
