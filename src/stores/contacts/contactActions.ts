import { contacts } from '../../db/contacts';
import type { Contact } from '../../domain/contacts/contact';
import type { Unstamped } from '../../domain/row';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { showToast } from '../toastStore';

export function saveContacts({ db }: AppCore, entries: readonly Unstamped<Contact>[]): Promise<void> {
  return db.write(async (transaction) => {
    for (const entry of entries) {
      const { id, name, kind, partyIds } = entry.person;
      await transaction.save(contacts, { ...entry, person: { id, name, kind, partyIds } });
    }
  });
}

export function discardContact({ db }: AppCore, contactId: string): Promise<void> {
  return db.write((transaction) => transaction.remove(contacts, contactId));
}

export async function removeContact(app: AppCore, contact: Contact): Promise<void> {
  await discardContact(app, contact.id);
  showToast(app, { message: i18n.t('contacts.editor.removed'), undo: () => saveContacts(app, [contact]) });
}
