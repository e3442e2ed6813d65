import { readDossier } from '../../src/db/dossier';
import type { Contact } from '../../src/domain/contacts/contact';
import { peopleOf } from '../../src/domain/contacts/peopleOf';
import type { AppCore } from '../../src/stores/appCore';
import { saveContacts } from '../../src/stores/contacts/contactActions';
import { TODAY } from './testServices';

const UNANSWERED_CALL = {
  day: TODAY,
  time: '09:30',
  means: 'call',
  target: '05000000002',
  result: 'noAnswer',
  remark: '',
} as const;

/** Logs an attempt to reach the party or representative of that name. */
export async function givenContact(
  app: AppCore,
  fileId: string,
  name: string,
  fields: Partial<Contact> = {},
) {
  const dossier = await readDossier(app.db, fileId);
  const person = dossier && peopleOf(dossier).find((candidate) => candidate.name === name);
  if (!person) throw new Error(`The file has no ${name}`);
  await saveContacts(app, [
    { id: app.services.random.uuid(), fileId, person, ...UNANSWERED_CALL, ...fields },
  ]);
}
