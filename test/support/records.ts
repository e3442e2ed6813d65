import { expandValues } from '../../dev/samples/expandValues';
import { readableText } from '../../dev/samples/readableText';
import { sampleRecord, type RecordOptions } from '../../dev/samples/records/sampleRecord';
import type { Shorthand } from '../../dev/samples/scenario';
import type { RecordType } from '../../src/content/records/documentSets';
import { writeValue } from '../../src/db/draftValues';
import { checkRecord } from '../../src/documents/records/checkRecord';
import { attendanceOf } from '../../src/documents/records/meeting';
import { recordBody } from '../../src/documents/records/recordBody';
import type { Dossier } from '../../src/domain/dossier';
import type { AppCore } from '../../src/stores/appCore';
import type { WantedDocument } from '../../src/stores/drafts/documentIdOf';
import { loadDraft, type Draft } from '../../src/stores/drafts/loadDraft';
import { saveProfile } from '../../src/stores/profile';
import { saveAttendance } from '../../src/stores/records/attendanceActions';
import { beginDocument } from '../../src/stores/records/beginDocument';
import { givenFile, givenParty, givenSession } from './testApp';

export function printedRecord(type: RecordType, dossier: Dossier, options?: RecordOptions): string {
  return readableText(recordBody(sampleRecord(type, dossier, options)));
}

export function warningsOn(type: RecordType, dossier: Dossier, options?: RecordOptions): string[] {
  return checkRecord(sampleRecord(type, dossier, options)).map(({ message }) => message);
}

/** The names under which it is signed. */
export function signedBy(type: RecordType, dossier: Dossier, options?: RecordOptions): string[] {
  return sampleRecord(type, dossier, options).signers.flatMap(({ name, method }) =>
    method === 'none' ? [] : name,
  );
}

/** The session of `later` becomes the second one of `dossier`, on 12 January. */
export function withSecondSession(dossier: Dossier, later: Dossier): Dossier {
  const second = later.sessions.map((session) => ({ ...session, id: 'second', day: '2027-01-12' }));
  return { ...dossier, sessions: [...dossier.sessions, ...second] };
}

/** A whole precondition file, of "Paydaş 1" against the other co-owners, with a session today. */
export async function givenCoownersFile(
  app: AppCore,
  partyCount: number,
  fileNo = '2027/41',
  { allCame = true } = {},
) {
  await saveProfile(app, { name: 'Selin Timsal', registryNo: '12345', city: 'İzmir' });
  const file = await givenFile(app, {
    type: 'coownership',
    fileNo,
    bureau: 'İzmir',
    mediationNo: '2027/900',
    applicationDate: '2026-12-24',
    assignmentDate: '2026-12-28',
    claims: ['ortaklığın giderilmesi', 'ecrimisil'],
  });
  const session = await givenSession(app, { fileId: file.id, place: 'Adliye Cad. No: 7' });
  const partyIds: string[] = [];
  for (let number = 1; number <= partyCount; number += 1) {
    const role = number === 1 ? 'applicant' : 'respondent';
    partyIds.push(
      (
        await givenParty(app, {
          fileId: file.id,
          role,
          name: `Paydaş ${number}`,
          address: 'Defne Sok. No: 4',
        })
      ).id,
    );
  }
  if (allCame)
    await saveAttendance(
      app,
      session.id,
      Object.fromEntries(partyIds.map((id) => [id, attendanceOf(true, [])])),
    );
  return { ...file, session, partyIds };
}

/** Begins a document, gives it these answers, and reads its draft. */
export async function beginDraft(
  app: AppCore,
  wanted: WantedDocument,
  answers: Record<string, Shorthand> = {},
): Promise<Draft> {
  const { document } = await beginDocument(app, wanted);
  for (const [key, value] of Object.entries(expandValues(answers)))
    await app.db.write((transaction) => writeValue(transaction, document, key, value ?? null));
  return (await loadDraft(app, document.id))!;
}
