import { CONTACT_WORDS } from '../../content/contacts/contactWords';
import { REPRESENTATIVE_RELATIONS } from '../../content/documentWords';
import type { Contact, ContactResult } from '../../domain/contacts/contact';
import { contactLogOf } from '../../domain/contacts/peopleOf';
import { formatDay } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';

const withAside = (words: string, aside: string) => (aside ? `${words} (${aside})` : words);

function sentenceOf({ person, day, time, means, target, remark }: Contact, result: ContactResult): string {
  const words = CONTACT_WORDS[means];
  const through = person.kind ? `, ${REPRESENTATIVE_RELATIONS[person.kind]} ${person.name}` : '';
  return `${formatDay(day)} saat ${time}${through}: ${withAside(words.tried, target)}, ${withAside(words[result], remark)}.`;
}

/** By party id, the contact log as a final record tells it. An attempt with no result may never have been made. */
export function contactAccounts(dossier: Dossier): Map<string, string> {
  const accounts = new Map<string, string>();
  for (const contact of contactLogOf(dossier)) {
    if (!contact.result) continue;
    const sentence = sentenceOf(contact, contact.result);
    for (const id of contact.person.partyIds)
      accounts.set(id, `${accounts.get(id) ?? ''} ${sentence}`.trim());
  }
  return accounts;
}
