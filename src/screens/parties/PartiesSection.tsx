import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { ROLE_NAMES } from '../../content/names';
import type { Dossier } from '../../domain/dossier';
import { hasBothSides, representativesOf, titledName, type Party } from '../../domain/party';
import { capitalise } from '../../domain/turkishText';
import { useStackNavigation } from '../../navigation/routes';
import { useFoldedParties } from './useFoldedParties';

const ROLE_TONES = { applicant: 'brand', respondent: 'violet', signer: 'neutral' } as const;

export function PartiesSection({ dossier: { file, parties, representatives } }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { shown, unfoldButton } = useFoldedParties(parties);
  const hasApplicant = parties.some(({ role }) => role === 'applicant');

  function describe({ id, role, capacity }: Party) {
    const actingForIt = representativesOf(id, representatives).map(titledName).join(', ');
    return [ROLE_NAMES[role], capacity && capitalise(capacity), actingForIt].filter(Boolean).join(' · ');
  }

  return (
    <>
      <SectionHeader title={t('parties.title')} />
      <RowGroup>
        {shown.map((party) => (
          <ListRow
            key={party.id}
            icon={party.entityType === 'person' ? 'person' : 'business'}
            tone={ROLE_TONES[party.role]}
            title={party.name}
            subtitle={describe(party)}
            onPress={() => navigation.navigate('PartyEditor', { fileId: file.id, partyId: party.id })}
          />
        ))}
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
      </RowGroup>
    </>
  );
}
