import type { Dossier } from '../../domain/dossier';
import { isDisputant, titledName, type Party } from '../../domain/party';
import { representedParties } from '../representedParties';

/** Someone whom an invitation letter goes to. */
export interface Addressee {
  /** Of the party or the lawyer. */
  id: string;
  name: string;
  address: string;
  isLawyer: boolean;
  /** The party itself, or a lawyer's clients. */
  parties: Party[];
}

/** Each party, even one with a lawyer (6325 md. 18/A-7), and each lawyer once, after their first client. */
export function addresseesOf(dossier: Dossier): Addressee[] {
  const byId = new Map<string, Addressee>();
  for (const { party, representatives } of representedParties(dossier)) {
    if (!isDisputant(party)) continue;
    byId.set(party.id, {
      id: party.id,
      name: party.name,
      address: party.address,
      isLawyer: false,
      parties: [party],
    });

    for (const lawyer of representatives.filter(({ kind }) => kind === 'lawyer')) {
      const { id, address } = lawyer;
      const addressee = byId.get(id) ?? {
        id,
        name: titledName(lawyer),
        address,
        isLawyer: true,
        parties: [],
      };
      addressee.parties.push(party);
      byId.set(id, addressee);
    }
  }
  return [...byId.values()];
}
