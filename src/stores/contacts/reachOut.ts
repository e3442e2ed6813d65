import { shortInvitation } from '../../documents/contacts/shortInvitation';
import type { Contact, ContactMeans, ContactPerson } from '../../domain/contacts/contact';
import { numberToDial } from '../../domain/contacts/dialling';
import { dayOf, timeOf } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import type { Unstamped } from '../../domain/row';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { withoutLocking } from '../lock/lockStore';
import { discardContact, saveContacts } from './contactActions';

/** The phone answers first, and only then brings the other app to the front. */
const HANDOVER_MS = 2000;

export interface Approach {
  person: ContactPerson;
  means: Exclude<ContactMeans, 'post'>;
  target: string;
}

function openApp({ services }: AppCore, dossier: Dossier, { person, means, target }: Approach) {
  const { subject = '', body = '' } = shortInvitation(dossier, person, services.clock.now()) ?? {};
  switch (means) {
    case 'call':
      return services.contactApps.call(numberToDial(target));
    case 'sms':
      return services.contactApps.text(numberToDial(target), body);
    case 'email':
      return services.contactApps.mail(target, subject, body);
    case 'messageApp':
      return services.textSharing.share(subject, body);
  }
}

/** The attempt is logged first, with no result, since the phone may close this app during a long call. */
export async function reachOut(
  app: AppCore,
  dossier: Dossier,
  approach: Approach,
): Promise<Unstamped<Contact>> {
  const now = app.services.clock.now();
  const contact = {
    ...approach,
    id: app.services.random.uuid(),
    fileId: dossier.file.id,
    day: dayOf(now),
    time: timeOf(now),
    result: null,
    remark: '',
  };
  await saveContacts(app, [contact]);

  try {
    await withoutLocking(app, () => openApp(app, dossier, approach));
  } catch {
    await discardContact(app, contact.id);
    throw new Refusal(i18n.t(`contacts.notOpened.${approach.means}`));
  }
  void withoutLocking(app, () => new Promise<void>((resolve) => setTimeout(resolve, HANDOVER_MS)));
  return contact;
}
