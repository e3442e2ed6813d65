import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { shortInvitation } from '../../documents/contacts/shortInvitation';
import type { Contact } from '../../domain/contacts/contact';
import { contactLogOf, peopleOf } from '../../domain/contacts/peopleOf';
import type { Dossier } from '../../domain/dossier';
import { isProfileComplete } from '../../domain/profile';
import type { Unstamped } from '../../domain/row';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { reachOut } from '../../stores/contacts/reachOut';
import { useNow } from '../../stores/nowStore';
import { ContactRow } from './ContactRow';
import { PersonCard } from './PersonCard';
import { ResultSheet } from './ResultSheet';

interface ReachSheetProps {
  dossier: Dossier;
  partyId: string;
  onClose(): void;
}

/** Calls or writes to a party or those who act for it, and then asks what came of it. */
export function ReachSheet({ dossier, partyId, onClose }: ReachSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const now = useNow();
  const [attempt, setAttempt] = useState<Unstamped<Contact> | null>(null);
  if (attempt) return <ResultSheet contact={attempt} onClose={onClose} />;

  const people = peopleOf(dossier).filter(({ partyIds }) => partyIds.includes(partyId));
  const history = contactLogOf(dossier).filter(({ person }) => person.partyIds.includes(partyId));
  const invitation = people[0] && shortInvitation(dossier, people[0], now);
  const hint =
    invitation &&
    t(invitation.namesMeeting ? 'contacts.invitationReady' : 'contacts.invitationWithoutSession');

  return (
    <Sheet title={t('contacts.title')} subtitle={hint ?? undefined} onClose={onClose}>
      {invitation && !isProfileComplete(dossier.profile) && (
        <Notice
          text={t('contacts.invitationUnsigned')}
          action={{ label: t('contacts.completeProfile'), onPress: () => navigation.navigate('Profile') }}
        />
      )}
      {people.map((person) => (
        <PersonCard
          key={person.id}
          person={person}
          isInvited={Boolean(invitation)}
          onApproach={(approach) => reachOut(app, dossier, approach).then(setAttempt)}
          onLogByHand={() =>
            navigation.navigate('ContactEditor', { fileId: dossier.file.id, personId: person.id })
          }
        />
      ))}
      {history.length > 0 && (
        <>
          <SectionHeader title={t('contacts.history')} />
          <RowGroup>
            {history.reverse().map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
