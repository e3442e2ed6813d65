import type { Dossier } from '../dossier';
import type { Party } from '../party';
import type { Contact } from './contact';
import { contactLogOf } from './peopleOf';

/** From worst to best. The party itself must be told even when its lawyer has been (6325 md. 18/A-7). */
const REACHES = ['notReached', 'throughLawyer', 'reached'] as const;
type Reach = (typeof REACHES)[number];

function reachOf({ person, result }: Contact): Reach | null {
  if (result !== 'reached') return result && 'notReached';
  return person.kind === 'lawyer' ? 'throughLawyer' : 'reached';
}

/** By party id, the best that came of any attempt. A party of whom the log says nothing is left out. */
export function reachByParty(dossier: Dossier): Map<string, Reach> {
  const log = contactLogOf(dossier);
  const best = new Map<string, Reach>();
  for (const reach of REACHES) {
    const partyIds = log.flatMap((contact) => (reachOf(contact) === reach ? contact.person.partyIds : []));
    for (const id of partyIds) best.set(id, reach);
  }
  return best;
}

/** Those whom every logged attempt missed. What the mediator has entered of a party's attendance comes first. */
export function soughtInVain(dossier: Dossier): Party[] {
  const reach = reachByParty(dossier);
  return dossier.parties.filter(
    ({ id }) => reach.get(id) === 'notReached' && !dossier.sessions.some(({ attendance }) => attendance[id]),
  );
}
