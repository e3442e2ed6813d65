import type { ListRowProps } from '../../components/ListRow';
import { ROLE_NAMES } from '../../content/names';
import { titledName, type Party, type Representative } from '../../domain/party';
import { capitalise } from '../../domain/turkishText';

const ROLE_TONES = { applicant: 'brand', respondent: 'violet', signer: 'neutral' } as const;

/** How a party stands in a list. */
export function partyRow(
  { name, role, capacity, entityType }: Pick<Party, 'name' | 'role' | 'capacity' | 'entityType'>,
  actingForIt: readonly Pick<Representative, 'kind' | 'name'>[],
): ListRowProps {
  const facts = [ROLE_NAMES[role], capacity && capitalise(capacity), actingForIt.map(titledName).join(', ')];
  return {
    icon: entityType === 'person' ? 'person' : 'business',
    tone: ROLE_TONES[role],
    title: name,
    subtitle: facts.filter(Boolean).join(' · '),
  };
}
