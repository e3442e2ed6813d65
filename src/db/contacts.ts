import type { Contact } from '../domain/contacts/contact';
import type { Reader } from './sql';
import { selectRows, type Table } from './table';

export const contacts: Table<Contact> = {
  name: 'contacts',
  indexColumns: ({ fileId, day, time }) => ({ fileId, day, time }),
};

export function listContacts(reader: Reader, fileId: string): Promise<Contact[]> {
  return selectRows(reader, contacts, 'WHERE fileId = ? ORDER BY day, time', [fileId]);
}
