import { REPRESENTATIVE_RELATIONS, ROLE_PLURALS } from '../content/documentWords';
import { ROLE_NAMES } from '../content/names';
import type { Dossier } from '../domain/dossier';
import { titledName, type Party, type Representative, type RepresentativeKind } from '../domain/party';
import { mediatorName } from '../domain/profile';
import type { Attendance } from '../domain/session';
import { capitalise, joinWithAnd } from '../domain/turkishText';
import { ofKind, type SigningMethod, type Values } from '../domain/value';
import { representedParties, type RepresentedParty } from './representedParties';
import { partiesById, type PartiesById } from './values/valueLookup';

/** The draft value, of kind `signing`, that holds what the mediator confirmed. */
export const SIGNING_KEY = 'signing';

/** Someone who could sign a document. */
export interface Signer {
  /** Of the party, the representative or the mediator's profile. */
  id: string;
  kind: 'party' | RepresentativeKind | 'mediator';
  /** The parties that the signature binds. */
  partyIds: readonly string[];
  /** `Başvurucu vekili` */
  role: string;
  name: string;
  /** Whom a representative signs for, or the mediator's registry number. */
  detail: string;
  method: SigningMethod;
}

/** The ids of those who came for a party. */
export function attendeeIds(partyId: string, attendance: Attendance | undefined): string[] {
  switch (attendance?.presence) {
    case 'inPerson':
      return [partyId];
    case 'represented':
      return attendance.representativeIds;
    case 'both':
      return [partyId, ...attendance.representativeIds];
    default:
      return [];
  }
}

/** Through these a party acts itself; a lawyer or an employee only acts for it. */
const OWN_ORGANS: readonly Signer['kind'][] = ['legalRepresentative', 'companyOfficer', 'commissionMember'];

/**
 * Those who last came for the party, or else the party alone. A lawyer is never presumed to sign, since that
 * could make an agreement claim wrongly that it needs no annotation.
 */
function presumedSignerIds({ party, representatives }: RepresentedParty, { sessions }: Dossier): string[] {
  const isInFile = (id: string) => id === party.id || representatives.some((person) => person.id === id);
  const lastAttendees = sessions
    .map(({ attendance }) => attendeeIds(party.id, attendance[party.id]).filter(isInFile))
    .findLast((ids) => ids.length > 0);
  if (lastAttendees) return lastAttendees;

  const organs = representatives.filter(({ kind }) => OWN_ORGANS.includes(kind));
  return organs.length > 0 ? organs.map(({ id }) => id) : [party.id];
}

type Person = Omit<Signer, 'method'>;

function partyAsSigner({ id, role, capacity, name }: Party): Person {
  const title = role === 'signer' && capacity ? capitalise(capacity) : ROLE_NAMES[role];
  return { id, kind: 'party', partyIds: [id], role: title, name, detail: '' };
}

function representativeAsSigner(
  representative: Representative,
  { role }: Party,
  parties: PartiesById,
): Person {
  const { id, kind, partyIds } = representative;
  const clients = partyIds.flatMap((partyId) => parties.get(partyId) ?? []);
  const side =
    clients.filter((client) => client.role === role).length > 1 ? ROLE_PLURALS[role] : ROLE_NAMES[role];
  return {
    id,
    kind,
    partyIds,
    role: `${side} ${REPRESENTATIVE_RELATIONS[kind]}`,
    name: titledName(representative),
    detail: `${joinWithAnd(clients.map(({ name }) => name))} adına`,
  };
}

function mediatorAsSigner({ profile }: Dossier): Person {
  const detail = profile.registryNo && `Sicil no: ${profile.registryNo}`;
  return {
    id: profile.id,
    kind: 'mediator',
    partyIds: [],
    role: 'Arabulucu',
    name: mediatorName(profile),
    detail,
  };
}

/**
 * Everyone who could sign, each once and in signing order, with how they sign: as the mediator confirmed, or
 * else as presumed. Those who do not sign have the method `none`. The mediator always signs.
 */
export function signersOf(dossier: Dossier, values: Values, outsiderIds: readonly string[] = []): Signer[] {
  const confirmed = ofKind('signing', values[SIGNING_KEY])?.methods ?? {};
  const represented = representedParties(dossier);
  const parties = partiesById(dossier.parties);
  const joining = represented.filter(({ party }) => !outsiderIds.includes(party.id));
  const presumed = new Set(joining.flatMap((entry) => presumedSignerIds(entry, dossier)));

  const people = new Map<string, Person>();
  for (const { party, representatives } of represented) {
    people.set(party.id, partyAsSigner(party));
    for (const representative of representatives.filter(({ id }) => !people.has(id))) {
      people.set(representative.id, representativeAsSigner(representative, party, parties));
    }
  }

  const mediator = mediatorAsSigner(dossier);
  return [
    ...[...people.values()].map((person): Signer => ({
      ...person,
      method: confirmed[person.id] ?? (presumed.has(person.id) ? 'hand' : 'none'),
    })),
    { ...mediator, method: confirmed[mediator.id] === 'electronic' ? 'electronic' : 'hand' },
  ];
}
