import type { Dossier } from '../dossier';
import { titledName, type Party } from '../party';
import type { Contact, ContactMeans, ContactPerson } from './contact';
import { isLandline } from './dialling';

/** A party or a representative, as someone to reach. */
export type Person = ContactPerson & Pick<Party, 'address' | 'phones' | 'email'>;

/** The parties, and then those who act for them. */
export function peopleOf({
  parties,
  representatives,
}: Pick<Dossier, 'parties' | 'representatives'>): Person[] {
  return [
    ...parties.map((party) => ({ ...party, kind: null, partyIds: [party.id] })),
    ...representatives.map((representative) => ({ ...representative, name: titledName(representative) })),
  ];
}

/** Where the file says that this means would reach them. */
export function usualTarget({ address, phones, email }: Person, means: ContactMeans): string {
  if (means === 'post') return address;
  if (means === 'email') return email;
  return phones.find((phone) => means === 'call' || !isLandline(phone)) ?? '';
}

/** The contact log, with each person as the file now has them. */
export function contactLogOf(dossier: Dossier): Contact[] {
  const people = new Map(peopleOf(dossier).map((person) => [person.id, person]));
  return dossier.contacts.map((contact) => ({
    ...contact,
    person: people.get(contact.person.id) ?? contact.person,
  }));
}
