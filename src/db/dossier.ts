import { CAPACITIES_BY_TYPE, SIGNER_CAPACITIES } from '../domain/capacity';
import type { CaseFile } from '../domain/caseFile';
import type { Dossier } from '../domain/dossier';
import type { Party } from '../domain/party';
import { contacts, listContacts } from './contacts';
import { files } from './files';
import { listParties, parties } from './parties';
import { profile, readProfile } from './profile';
import { listRepresentatives, representatives } from './representatives';
import { listSessions, sessions } from './sessions';
import type { Reader } from './sql';
import { findRow } from './table';

export const DOSSIER_TABLES = [files, parties, representatives, sessions, contacts, profile];

/** After a change of type, a labour record must not call a party "kiracı". The row keeps it, for a change back. */
function withFittingCapacities(inFile: Party[], { type }: CaseFile): Party[] {
  const fitting = new Set<Party['capacity']>([...CAPACITIES_BY_TYPE[type], ...SIGNER_CAPACITIES, null]);
  return inFile.map((party) => (fitting.has(party.capacity) ? party : { ...party, capacity: null }));
}

export async function readDossier(reader: Reader, fileId: string): Promise<Dossier | null> {
  const file = await findRow(reader, files, fileId);
  if (!file) return null;
  return {
    file,
    parties: withFittingCapacities(await listParties(reader, fileId), file),
    representatives: await listRepresentatives(reader, fileId),
    sessions: await listSessions(reader, fileId),
    contacts: await listContacts(reader, fileId),
    profile: await readProfile(reader),
  };
}
