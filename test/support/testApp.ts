import type { Session } from '../../src/domain/session';
import type { AppCore } from '../../src/stores/appCore';
import type { WantedDocument } from '../../src/stores/drafts/documentIdOf';
import { findOrCreateDocument } from '../../src/stores/drafts/findOrCreateDocument';
import { createFile, type NewFile } from '../../src/stores/fileActions';
import { saveParty, type PartyFields, type RepresentativeFields } from '../../src/stores/partyActions';
import { saveSession } from '../../src/stores/sessionActions';
import { openApp } from '../../src/stores/startApp';
import { createTestServices, TODAY, type TestServices } from './testServices';

export type TestApp = Omit<AppCore, 'services'> & { services: TestServices };

/** The app without its screens or background work: for arranging a test, and for testing stores under Node. */
export async function openTestApp(services = createTestServices()): Promise<TestApp> {
  return (await openApp(services)) as TestApp;
}

export function givenFile(app: AppCore, fields: Partial<NewFile> = {}) {
  return createFile(app, {
    id: app.services.random.uuid(),
    kind: 'precondition',
    type: 'rent',
    fileNo: '2027/41',
    assignmentDate: TODAY,
    ...fields,
  });
}

export function givenParty(
  app: AppCore,
  fields: Omit<PartyFields, 'id'>,
  representatives: RepresentativeFields[] = [],
) {
  return saveParty(app, { id: app.services.random.uuid(), ...fields }, representatives);
}

export function givenDocument({ db, services }: AppCore, wanted: WantedDocument) {
  return db.write((transaction) => findOrCreateDocument(transaction, wanted, services.clock.now()));
}

export function givenSession(app: AppCore, fields: Pick<Session, 'fileId'> & Partial<Session>) {
  return saveSession(app, { id: app.services.random.uuid(), day: TODAY, time: '14:00', ...fields });
}

/** Rent file 2027/41 about an eviction, between Kemal Misal and his tenant Zeynep Numune. */
export async function givenEvictionFile(app: AppCore, fields: Partial<NewFile> = {}) {
  const file = await givenFile(app, { subTopics: ['eviction'], ...fields });
  await givenParty(app, {
    fileId: file.id,
    role: 'applicant',
    capacity: 'kiraya veren',
    name: 'Kemal Misal',
  });
  await givenParty(app, { fileId: file.id, role: 'respondent', capacity: 'kiracı', name: 'Zeynep Numune' });
  return file;
}
