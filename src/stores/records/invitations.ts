import { useCallback } from 'react';
import { documents, listDocuments } from '../../db/documents';
import { documentVersions } from '../../db/documentVersions';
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
import type { LabelledVersion } from '../../domain/labelVersions';
import { derivedId } from '../../domain/row';
import { dateValue, ofKind, textValue } from '../../domain/value';
import { writeUdf } from '../../udf/writeUdf';
import type { AppCore } from '../appCore';
import { addVersion } from '../documents/addVersion';
import type { Draft } from '../drafts/loadDraft';
import { findOrCreateDocument } from '../drafts/openDraft';
import { useLiveQuery, type Loadable } from '../useLiveQuery';

// A file's letters share one draft, the document with no addressee. Each letter's own document holds its versions.

/** The value in which a letter keeps a hash of what it was written from. */
const FINGERPRINT_KEY = 'fingerprint';

const TABLES = [documents, documentVersions];

export interface Invitation {
  addressee: Addressee;
  version: LabelledVersion | null;
  /** The meeting, the parties or the wording have changed since it was written. */
  outdated: boolean;
}

function letterBody(source: DraftSource, addressee?: Addressee): DocumentBody {
  return recordBody(renderRecord(source, { type: 'invitationLetter', outcome: null, addressee }));
}

/** All that a letter says but for its own date, which would make every letter outdated the next morning. */
function fingerprinter({ source }: Draft): (addressee: Addressee) => string {
  const values = { ...source.values, recordDate: dateValue(source.dossier.file.assignmentDate) };
  const wording = derivedId(plainText(letterBody({ ...source, values })));
  return ({ name, address }) => JSON.stringify([wording, name, address]);
}

export async function listInvitations(reader: Reader, draft: Draft): Promise<Invitation[]> {
  const { dossier } = draft.source;
  const letters = new Map(
    (await listDocuments(reader, dossier.file.id)).map((letter) => [letter.addressee?.id, letter]),
  );
  const stored = (await rowsOfFile(reader, draftValues, dossier.file.id)).filter(
    ({ key }) => key === FINGERPRINT_KEY,
  );
  const fingerprints = new Map(
    stored.map(({ documentId, value }) => [documentId, ofKind('text', value)?.text]),
  );
  const fingerprintOf = fingerprinter(draft);
  const isHistory = dossier.sessions.some(hasAttendance);

  return addresseesOf(dossier).map((addressee) => {
    const letter = letters.get(addressee.id);
    const outdated =
      letter !== undefined && !isHistory && fingerprints.get(letter.id) !== fingerprintOf(addressee);
    return { addressee, version: letter?.currentVersion ?? null, outdated };
  });
}

export function useInvitations(draft: Draft): Loadable<Invitation[]> {
  const query = useCallback((reader: Reader) => listInvitations(reader, draft), [draft]);
  return useLiveQuery(TABLES, query);
}

/** All of the letters are written, or none. */
export function generateInvitations(
  { db, services }: AppCore,
  draft: Draft,
  addressees: readonly Addressee[],
  onProgress: (written: number) => void,
): Promise<void> {
  const { fileId, docType } = draft.document;
  const fingerprintOf = fingerprinter(draft);

  return db.write(async (transaction) => {
    for (const [index, addressee] of addressees.entries()) {
      const { id, name } = addressee;
      const bytes = await writeUdf(letterBody(draft.source, addressee));
      const wanted = { fileId, docType, addressee: { id, name } };
      const document = await findOrCreateDocument(transaction, wanted, services.clock.now());
      if (document.addressee?.name !== name) await transaction.update(documents, document.id, wanted);
      await writeValue(transaction, document, FINGERPRINT_KEY, textValue(fingerprintOf(addressee)));
      await addVersion(transaction, services, { document, source: 'generated', bytes });
      onProgress(index + 1);
    }
  });
}
