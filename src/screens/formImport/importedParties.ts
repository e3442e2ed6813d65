import type { ApplicationForm } from '../../domain/applicationForm/applicationForm';
import { BLANK_REPRESENTATIVE } from '../../domain/blankRows';
import { CAPACITIES_BY_TYPE, counterpartOf, type Capacity } from '../../domain/capacity';
import type { DisputeType } from '../../domain/caseFile';
import { isDisputant } from '../../domain/party';
import { usuallyWithholds, type TypedParty, type TypedRepresentative } from '../parties/partyForm';

/** A party as the review holds it. A lawyer of several stands under each, with one id. */
export interface ImportedParty extends TypedParty {
  /** Its place in the application form. */
  place: number;
  /** Its note is a clerk's remark. */
  flagged: boolean;
}

export function importedParties({ parties, lawyers }: ApplicationForm): ImportedParty[] {
  const imported = parties.map((party, place): ImportedParty => ({
    ...party,
    place,
    capacity: null,
    phones: party.phones.join(', '),
    withholdingAgent: usuallyWithholds(party.entityType),
    representatives: [],
  }));
  lawyers.forEach(({ partyIndexes, phones, ...lawyer }, index) => {
    const typed = { ...BLANK_REPRESENTATIVE, ...lawyer, id: String(index), phones: phones.join(', ') };
    for (const place of partyIndexes) imported[place]?.representatives.push(typed);
  });
  return imported;
}

export function representativesIn(parties: readonly ImportedParty[]): TypedRepresentative[] {
  const all = parties.flatMap(({ representatives }) => representatives);
  return [...new Map(all.map((representative) => [representative.id, representative])).values()];
}

/** A correction to a lawyer holds under every party that the lawyer acts for. */
export function withCorrected(parties: readonly ImportedParty[], corrected: ImportedParty): ImportedParty[] {
  const latest = (known: TypedRepresentative) =>
    corrected.representatives.find(({ id }) => id === known.id) ?? known;
  return parties.map((party) =>
    party.place === corrected.place
      ? corrected
      : { ...party, representatives: party.representatives.map(latest) },
  );
}

export function withApplicantsAs(
  parties: readonly ImportedParty[],
  capacity: Capacity,
  type: DisputeType,
): ImportedParty[] {
  const bySide = { applicant: capacity, respondent: counterpartOf(capacity, type) };
  return parties.map((party) =>
    party.role === 'signer' ? party : { ...party, capacity: bySide[party.role] },
  );
}

/** Null where the applicants differ. */
export function applicantsCapacity(parties: readonly ImportedParty[]): Capacity | null {
  const [first, ...others] = parties.filter(({ role }) => role === 'applicant');
  return first && others.every(({ capacity }) => capacity === first.capacity) ? first.capacity : null;
}

/** A capacity that was chosen under another type must not make an employee of a tenant. */
export function fittedTo(type: DisputeType | null, parties: readonly ImportedParty[]): ImportedParty[] {
  const fitting: readonly (Capacity | null)[] = type ? CAPACITIES_BY_TYPE[type] : [];
  return parties.map((party) =>
    isDisputant(party) && !fitting.includes(party.capacity) ? { ...party, capacity: null } : party,
  );
}
