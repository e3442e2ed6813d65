import { PARTY_ROLES, type Party } from '../domain/party';
import { compareTr, fold } from '../domain/turkishText';
import type { Reader } from './sql';
import { rowsOfFile, type Table } from './table';

export const parties: Table<Party> = {
  name: 'parties',
  indexColumns: ({ fileId, name }) => ({ fileId, searchName: fold(name) }),
};

export async function listParties(reader: Reader, fileId: string): Promise<Party[]> {
  const rows = await rowsOfFile(reader, parties, fileId);
  return rows.sort(
    (a, b) =>
      PARTY_ROLES.indexOf(a.role) - PARTY_ROLES.indexOf(b.role) ||
      a.position - b.position ||
      compareTr(a.name, b.name),
  );
}
