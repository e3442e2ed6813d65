import type { Dossier } from '../domain/dossier';
import type { Party, Representative } from '../domain/party';

export interface RepresentedParty {
  party: Party;
  representatives: Representative[];
}

/** In one pass: searching all representatives for each party would take the square of a large file's size. */
export function representedParties({ parties, representatives }: Dossier): RepresentedParty[] {
  const byPartyId = new Map(
    parties.map((party): [string, RepresentedParty] => [party.id, { party, representatives: [] }]),
  );
  for (const representative of representatives) {
    for (const partyId of representative.partyIds)
      byPartyId.get(partyId)?.representatives.push(representative);
  }
  return [...byPartyId.values()];
}
