import { SIGNING_WAYS } from '../../content/records/recordWords';
import type { Representative } from '../../domain/party';
import { ofKind, textValue, type Values } from '../../domain/value';
import { partiesNotBound } from '../agreement/enforceabilityFacts';
import type { DraftSource } from '../draft/renderDraft';
import { signersOf, SIGNING_KEY, type Signer } from '../signers';
import { mayHaveCome, partiesWho, type Meeting } from './meeting';
import { partiesValue, without } from './partyLists';

/** A lawyer who came for two of three clients signs for those two. */
function forThoseRepresented(representatives: readonly Representative[], meetings: readonly Meeting[]) {
  const clientIds = new Map(representatives.map(({ id }) => [id, new Set<string>()]));
  for (const part of meetings.flatMap(({ participations }) => participations)) {
    for (const { id } of part.representatives) clientIds.get(id)?.add(part.party.id);
  }
  return representatives.map((person) => {
    const partyIds = [...(clientIds.get(person.id) ?? [])];
    return partyIds.length > 0 ? { ...person, partyIds } : person;
  });
}

/** Those who took part in these meetings sign, unless the mediator has said otherwise. */
export function recordSigners({ dossier, values }: DraftSource, meetings: readonly Meeting[]): Signer[] {
  const confirmed = ofKind('signing', values[SIGNING_KEY])?.methods ?? {};
  const cameIds = new Set(partiesWho(mayHaveCome, meetings).map(({ id }) => id));
  const sessions = meetings.flatMap(({ session }) => session ?? []);
  const representatives = forThoseRepresented(dossier.representatives, meetings);

  return signersOf({ ...dossier, sessions, representatives }, values).map((signer) => {
    const wasThere = signer.kind === 'mediator' || signer.partyIds.some((id) => cameIds.has(id));
    return wasThere || confirmed[signer.id] ? signer : { ...signer, method: 'none' };
  });
}

export function mediatorAlone({ dossier, values }: DraftSource): Signer[] {
  return signersOf({ ...dossier, parties: [], representatives: [] }, values);
}

function signingManner(signers: readonly Signer[]): string {
  const ways = signers.flatMap(({ method }) => (method === 'none' ? [] : SIGNING_WAYS[method]));
  const who =
    ways.length > 1 ? 'okunduktan sonra aşağıda adı yazılı kişilerce' : 'yalnız arabulucu tarafından';
  return `${who} ${[...new Set(ways)].join(' veya ')}`;
}

/** Who signs and how, and whose signature is missing and why (6325 md. 17/2). */
export function signingValues(
  { dossier }: DraftSource,
  meetings: readonly Meeting[],
  signers: readonly Signer[],
): Values {
  const unsigned = partiesNotBound(dossier.parties, signers);
  const absent = without(unsigned, partiesWho(mayHaveCome, meetings));
  return {
    absentSigners: partiesValue(absent),
    decliningSigners: partiesValue(without(unsigned, absent)),
    presentParties: partiesValue(without(dossier.parties, absent)),
    signingManner: textValue(signingManner(signers)),
  };
}
