import { listParties, parties } from '../db/parties';
import { listRepresentatives, representatives } from '../db/representatives';
import { findRow } from '../db/table';
import type { Transaction } from '../db/transaction';
import { BLANK_PARTY, BLANK_REPRESENTATIVE } from '../domain/blankRows';
import type { CaseFile } from '../domain/caseFile';
import { representativesOf, type Party, type Representative } from '../domain/party';
import { i18n } from '../i18n';
import type { Random } from '../services/random';
import type { AppCore } from './appCore';
import { showToast } from './toastStore';

export type PartyFields = Pick<Party, 'id' | 'fileId' | 'role' | 'name'> & Partial<Party>;
export type RepresentativeFields = Pick<Representative, 'id' | 'name'> & Partial<Representative>;

/** Makes `wanted` the party's representatives. One who is left acting for nobody is removed from the file. */
async function setRepresentatives(transaction: Transaction, party: Party, wanted: RepresentativeFields[]) {
  const inFile = await listRepresentatives(transaction, party.fileId);

  for (const { id, partyIds } of representativesOf(party.id, inFile)) {
    if (wanted.some((representative) => representative.id === id)) continue;
    const others = partyIds.filter((partyId) => partyId !== party.id);
    if (others.length === 0) await transaction.remove(representatives, id);
    else await transaction.update(representatives, id, { partyIds: others });
  }

  for (const fields of wanted) {
    const known = inFile.find(({ id }) => id === fields.id);
    const partyIds = [...new Set([...(known?.partyIds ?? []), party.id])];
    const base = known ?? { ...BLANK_REPRESENTATIVE, createdAt: party.updatedAt };
    await transaction.save(representatives, { ...base, ...fields, fileId: party.fileId, partyIds });
  }
}

/** Adds the party at the end of its side, or changes it. For a caller with a transaction of its own. */
export async function writeParty(
  transaction: Transaction,
  fields: PartyFields,
  actingForIt: RepresentativeFields[],
): Promise<Party> {
  const inFile = await listParties(transaction, fields.fileId);
  const position = Math.max(0, ...inFile.map((party) => party.position)) + 1;
  const base = inFile.find(({ id }) => id === fields.id) ?? { ...BLANK_PARTY, position };
  const party = await transaction.save(parties, { ...base, ...fields });
  await setRepresentatives(transaction, party, actingForIt);
  return party;
}

/** A representative who acts for several of them has the same `id` under each. */
export type NewParty = Omit<PartyFields, 'id' | 'fileId'> & { representatives: RepresentativeFields[] };

/** Gives a new file its parties in this order. Every row gets an id of its own, so they may be another file's. */
export async function insertParties(
  transaction: Transaction,
  { id: fileId, createdAt }: CaseFile,
  newParties: readonly NewParty[],
  { uuid }: Random,
): Promise<void> {
  const actingByOldId = new Map<string, RepresentativeFields & { partyIds: string[] }>();
  for (const [index, { representatives: actingForIt, ...fields }] of newParties.entries()) {
    const party = await transaction.save(parties, {
      ...BLANK_PARTY,
      ...fields,
      id: uuid(),
      fileId,
      position: index + 1,
    });
    for (const acting of actingForIt) {
      const partyIds = [...(actingByOldId.get(acting.id)?.partyIds ?? []), party.id];
      actingByOldId.set(acting.id, { ...acting, partyIds });
    }
  }
  for (const fields of actingByOldId.values())
    await transaction.save(representatives, {
      ...BLANK_REPRESENTATIVE,
      ...fields,
      id: uuid(),
      fileId,
      createdAt,
    });
}

export function saveParty(
  { db }: AppCore,
  fields: PartyFields,
  actingForIt: RepresentativeFields[],
): Promise<Party> {
  return db.write((transaction) => writeParty(transaction, fields, actingForIt));
}

export async function removeParty(app: AppCore, partyId: string): Promise<void> {
  const undo = await app.db.write(async (transaction) => {
    const party = await findRow(transaction, parties, partyId);
    if (!party) return undefined;
    const actingForIt = representativesOf(partyId, await listRepresentatives(transaction, party.fileId));
    await setRepresentatives(transaction, party, []);
    await transaction.remove(parties, partyId);
    return () => saveParty(app, party, actingForIt);
  });
  showToast(app, { message: i18n.t('parties.removed'), undo });
}
