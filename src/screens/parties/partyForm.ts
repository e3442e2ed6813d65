import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import * as rules from '../../components/form/rules';
import { BLANK_PARTY, BLANK_REPRESENTATIVE } from '../../domain/blankRows';
import { counterpartOf, type Capacity } from '../../domain/capacity';
import type { Dossier } from '../../domain/dossier';
import {
  ENTITY_TYPES,
  PARTY_ROLES,
  REPRESENTATIVE_KINDS,
  representativesOf,
  withoutLawyerTitle,
  type EntityType,
  type Party,
  type PartyRole,
  type Representative,
} from '../../domain/party';
import { i18n } from '../../i18n';

const contactRules = { address: rules.address, phones: rules.phones, email: rules.email };

const representativeSchema = z.object({
  id: z.string(),
  kind: z.enum(REPRESENTATIVE_KINDS),
  name: z
    .string()
    .transform(withoutLawyerTitle)
    .pipe(rules.requiredLine(i18n.t('parties.representatives.nameRequired'))),
  bar: rules.line,
  barNo: rules.line,
  ...contactRules,
});

export const partySchema = z.object({
  role: z.enum(PARTY_ROLES),
  entityType: z.enum(ENTITY_TYPES),
  capacity: z.custom<Capacity | null>(),
  name: rules.requiredLine(i18n.t('parties.nameRequired')),
  idNumber: rules.idNumber,
  ...contactRules,
  withholdingAgent: z.boolean(),
  note: rules.paragraphs,
  representatives: z.array(representativeSchema),
});

export type TypedRepresentative = z.input<typeof representativeSchema>;
export type TypedParty = z.input<typeof partySchema>;
export type PartyForm = UseFormReturn<TypedParty, unknown, z.output<typeof partySchema>>;

/** Companies and public bodies withhold tax from a professional's fee (193 md. 94). */
export const usuallyWithholds = (entityType: EntityType) => entityType !== 'person';

export function typedRepresentative(representative: Representative): TypedRepresentative {
  return { ...representative, phones: representative.phones.join(', ') };
}

export function blankTypedRepresentative(id: string): TypedRepresentative {
  return { ...BLANK_REPRESENTATIVE, id, name: '', phones: '' };
}

export function typedParty(party: Party, { representatives }: Dossier): TypedParty {
  return {
    ...party,
    phones: party.phones.join(', '),
    representatives: representativesOf(party.id, representatives).map(typedRepresentative),
  };
}

/** The first party is the applicant; the next ones answer it, a tenant to a landlord. */
export function blankTypedParty({ file, parties }: Dossier, wantedRole?: PartyRole): TypedParty {
  const role =
    wantedRole ?? (parties.some((party) => party.role === 'applicant') ? 'respondent' : 'applicant');
  const opponent = parties.find((party) => party.role !== role);
  return {
    ...BLANK_PARTY,
    role,
    capacity: opponent?.capacity ? counterpartOf(opponent.capacity, file.type) : null,
    name: '',
    phones: '',
    representatives: [],
  };
}
