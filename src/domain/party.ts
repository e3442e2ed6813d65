import type { Capacity } from './capacity';
import type { FileRow, Instant } from './row';
import { tidyLine } from './turkishText';

/** A `signer`, such as a surety or a consenting spouse, only signs: no fee share and no invitation. */
export const PARTY_ROLES = ['applicant', 'respondent', 'signer'] as const;
export type PartyRole = (typeof PARTY_ROLES)[number];

export const ENTITY_TYPES = ['person', 'company', 'publicBody'] as const;
export type EntityType = (typeof ENTITY_TYPES)[number];

export interface Party extends FileRow {
  role: PartyRole;
  capacity: Capacity | null;
  entityType: EntityType;
  name: string;
  /** A national ID, or a tax, MERSİS or DETSİS number. Its length tells which. */
  idNumber: string;
  address: string;
  phones: string[];
  email: string;
  withholdingAgent: boolean;
  /** For the mediator alone; never printed. */
  note: string;
  /** The party's place in the file's lists. */
  position: number;
}

export const REPRESENTATIVE_KINDS = [
  'lawyer',
  'legalRepresentative',
  'companyOfficer',
  'authorisedEmployee',
  'commissionMember',
] as const;
export type RepresentativeKind = (typeof REPRESENTATIVE_KINDS)[number];

/** One person, however many parties they act for, so that they are typed once and sign once. */
export interface Representative extends FileRow {
  partyIds: string[];
  kind: RepresentativeKind;
  /** Without a title; see `titledName`. */
  name: string;
  bar: string;
  barNo: string;
  address: string;
  phones: string[];
  email: string;
  createdAt: Instant;
}

export function withoutLawyerTitle(name: string): string {
  return tidyLine(name).replace(/^(?:(?:av ?\.|av |avukat )\s*)+/i, '');
}

/** A lawyer gets exactly one "Av."; nobody else gets any. */
export function titledName({ kind, name }: Pick<Representative, 'kind' | 'name'>): string {
  return `${kind === 'lawyer' ? 'Av. ' : ''}${withoutLawyerTitle(name)}`;
}

export function isDisputant(party: Pick<Party, 'role'>): boolean {
  return party.role !== 'signer';
}

export function hasBothSides(parties: readonly Pick<Party, 'role'>[]): boolean {
  return (
    parties.some(({ role }) => role === 'applicant') && parties.some(({ role }) => role === 'respondent')
  );
}

export function representativesOf(
  partyId: string,
  representatives: readonly Representative[],
): Representative[] {
  return representatives.filter(({ partyIds }) => partyIds.includes(partyId));
}
