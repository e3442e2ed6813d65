import type { Dossier } from '../domain/dossier';
import { contacts, listContacts } from './contacts';
import { files } from './files';
import { listParties, parties } from './parties';
import { profile, readProfile } from './profile';
import { listRepresentatives, representatives } from './representatives';
import { listSessions, sessions } from './sessions';
import type { Reader } from './sql';
import { findRow } from './table';

export const DOSSIER_TABLES = [files, parties, representatives, sessions, contacts, profile];

export async function readDossier(reader: Reader, fileId: string): Promise<Dossier | null> {
  const file = await findRow(reader, files, fileId);
  if (!file) return null;
  return {
    file,
    parties: await listParties(reader, fileId),
    representatives: await listRepresentatives(reader, fileId),
    sessions: await listSessions(reader, fileId),
    contacts: await listContacts(reader, fileId),
    profile: await readProfile(reader),
  };
}
