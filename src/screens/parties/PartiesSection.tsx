import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { reachByParty } from '../../domain/contacts/reach';
import type { Dossier } from '../../domain/dossier';
import { hasBothSides, representativesOf, type Party } from '../../domain/party';
import { useStackNavigation } from '../../navigation/routes';
import { ContactLogRow } from '../contacts/ContactLogRow';
import { ReachSheet } from '../contacts/ReachSheet';
import { partyRow } from './partyRow';
import { useFoldedParties } from './useFoldedParties';

const REACH_TONES = { reached: 'green', throughLawyer: 'blue', notReached: 'amber' } as const;

export function PartiesSection({ dossier }: { dossier: Dossier }) {
  const { file, parties, representatives } = dossier;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [reachingId, setReachingId] = useState<string | null>(null);
  const { shown, unfoldButton } = useFoldedParties(parties);
  const hasApplicant = parties.some(({ role }) => role === 'applicant');
  const reaches = reachByParty(dossier);

  function rowOf(party: Party) {
    const actingForIt = representativesOf(party.id, representatives);
    const row = partyRow(party, actingForIt);
    const reach = reaches.get(party.id);
    const canBeReached = [party, ...actingForIt].some(({ phones, email }) => phones.length > 0 || email);
    const phoneButton = (
      <IconButton
        icon="call-outline"
        tone={reach && REACH_TONES[reach]}
        label={t('contacts.reach', { name: party.name })}
        onPress={() => setReachingId(party.id)}
      />
    );
    return (
      <ListRow
        key={party.id}
        {...row}
        subtitle={reach ? `${row.subtitle}\n${t(`contacts.state.${reach}`)}` : row.subtitle}
        trailing={canBeReached ? phoneButton : undefined}
        onPress={() => navigation.navigate('PartyEditor', { fileId: file.id, partyId: party.id })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('parties.title')} />
      <RowGroup>
        {shown.map(rowOf)}
        {unfoldButton}
        {!hasBothSides(parties) && (
          <ListRow
            icon="person-add"
            tone="amber"
            title={t(hasApplicant ? 'parties.addRespondent' : 'parties.addApplicant')}
            subtitle={t('parties.neededForDocuments')}
            onPress={() => navigation.navigate('PartyEditor', { fileId: file.id })}
          />
        )}
        {parties.length > 0 && <ContactLogRow dossier={dossier} />}
      </RowGroup>
      {reachingId && (
        <ReachSheet dossier={dossier} partyId={reachingId} onClose={() => setReachingId(null)} />
      )}
    </>
  );
}
