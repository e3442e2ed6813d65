import { documents, listDocuments } from '../../db/documents';
import { draftValues, writeValue } from '../../db/draftValues';
import type { Reader } from '../../db/sql';
import { rowsOfFile } from '../../db/table';
import type { DocumentBody } from '../../documents/documentBody';
import type { DraftSource } from '../../documents/draft/renderDraft';
import { plainText } from '../../documents/plainText';
import { addresseesOf, type Addressee } from '../../documents/records/addressees';
import { hasAttendance } from '../../documents/records/meeting';
import { recordBody } from '../../documents/records/recordBody';
import { renderRecord } from '../../documents/records/renderRecord';
import { isSameData } from '../../domain/isSameData';
import type { LabelledVersion } from '../../domain/labelVersions';
import { derivedId } from '../../domain/row';
import { dateValue, textValue } from '../../domain/value';
import { writeUdf } from '../../udf/writeUdf';
import type { AppCore } from '../appCore';
import { addVersion } from '../documents/addVersion';
import { findOrCreateDocument } from '../drafts/findOrCreateDocument';
import type { Draft } from '../drafts/loadDraft';
import { recordIn } from './recordIn';
import { refuseOtherKind } from './refuseOtherKind';

// A file's letters share one draft, the document with no addressee. Each letter's own document holds its versions.

/** The draft value in which a letter keeps its `Fingerprint`. */
const FINGERPRINT_KEY = 'fingerprint';

export interface Invitation {
  addressee: Addressee;
  version: LabelledVersion | null;
  /** The meeting, the parties or the wording have changed since it was written. */
  outdated: boolean;
}

function letterBody(source: DraftSource, addressee?: Addressee): DocumentBody {
  return recordBody(renderRecord(source, { type: 'invitationLetter', outcome: null, addressee }));
}

/** What a letter was written from. */
interface Fingerprint {
  sessionId: string | null;
  wording: string;
  name: string;
  address: string;
}

/** All that a letter says but for its own date, which would make every letter outdated the next morning. */
function fingerprinter(draft: Draft): (addressee: Addressee) => Fingerprint {
  const { source } = draft;
  const sessionId = recordIn(draft).meetings[0]?.session?.id ?? null;
  const values = { ...source.values, recordDate: dateValue(source.dossier.file.assignmentDate) };
  const wording = derivedId(plainText(letterBody({ ...source, values })));
  return ({ name, address }) => ({ sessionId, wording, name, address });
}

/** By the id of the letter's document. */
async function readFingerprints(reader: Reader, fileId: string): Promise<Map<string, Fingerprint>> {
  const values = await rowsOfFile(reader, draftValues, fileId);
  return new Map(
    values.flatMap(({ documentId, key, value }) =>
      key === FINGERPRINT_KEY && value.kind === 'text'
        ? [[documentId, JSON.parse(value.text) as Fingerprint]]
        : [],
    ),
  );
}

export async function listInvitations(reader: Reader, draft: Draft): Promise<Invitation[]> {
  const { dossier } = draft.source;
  const { file, sessions } = dossier;
  const letters = new Map(
    (await listDocuments(reader, file.id)).map((letter) => [letter.addressee?.id, letter]),
  );
  const fingerprints = await readFingerprints(reader, file.id);
  const fingerprintOf = fingerprinter(draft);
  const hasServed = ({ sessionId }: Fingerprint) =>
    file.ending !== null || sessions.some((session) => session.id === sessionId && hasAttendance(session));

  return addresseesOf(dossier).map((addressee) => {
    const letter = letters.get(addressee.id);
    const written = letter && fingerprints.get(letter.id);
    const outdated =
      written !== undefined && !hasServed(written) && !isSameData(written, fingerprintOf(addressee));
    return { addressee, version: letter?.currentVersion ?? null, outdated };
  });
}

/** All of the letters are written, or none. */
export async function generateInvitations(
  { db, services }: AppCore,
  draft: Draft,
  addressees: readonly Addressee[],
  onProgress: (written: number) => void,
): Promise<void> {
  refuseOtherKind(recordIn(draft));
  const { fileId, docType } = draft.document;
  const fingerprintOf = fingerprinter(draft);

  return db.write(async (transaction) => {
    for (const [index, addressee] of addressees.entries()) {
      const { id, name } = addressee;
      const bytes = await writeUdf(letterBody(draft.source, addressee));
      const wanted = { fileId, docType, addressee: { id, name } };
      const document = await findOrCreateDocument(transaction, wanted, services.clock.now());
      if (document.addressee?.name !== name) await transaction.update(documents, document.id, wanted);
      await writeValue(
        transaction,
        document,
        FINGERPRINT_KEY,
        textValue(JSON.stringify(fingerprintOf(addressee))),
      );
      await addVersion(transaction, services, { document, source: 'generated', bytes });
      onProgress(index + 1);
    }
  });
}
