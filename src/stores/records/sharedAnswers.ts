import { PARTIAL_AGREEMENT } from '../../content/templates/skeleton/scope';
import { documents } from '../../db/documents';
import { readDossier } from '../../db/dossier';
import { draftValues, readValue, readValues } from '../../db/draftValues';
import { files } from '../../db/files';
import type { Reader } from '../../db/sql';
import { findRow, rowsOfFile } from '../../db/table';
import { scopeValues } from '../../documents/agreement/scopeValues';
import { partialScope } from '../../documents/records/partialScope';
import { valueLookup } from '../../documents/values/valueLookup';
import { DOCUMENT_TYPES, type DocumentType } from '../../domain/caseDocument';
import { optionIn, type Values } from '../../domain/value';
import { documentIdOf } from '../drafts/documentIdOf';
import type { KnownValues } from '../drafts/draftKind';

// An answer is stored with the document that asked for it, and the file's other documents read it there.
// None of these watches `draftValues`, or each edit of an open draft would read its whole file again.

const ASKED_ONCE = [
  'consumer',
  'processStartDate',
  'recordPlace',
  'remoteMeans',
  'identityCheck',
  'suitDocketNo',
];
const SCOPE_KEYS = ['agreementExtent', 'settledClaims', 'openMatters'];

async function readAnswers(
  reader: Reader,
  fileId: string,
  docTypes: readonly DocumentType[],
  keys: readonly string[],
): Promise<Values> {
  const answers = (await rowsOfFile(reader, draftValues, fileId)).filter(({ key }) => keys.includes(key));
  if (answers.length === 0) return {};
  const inWorkingOrder = docTypes.flatMap((docType) => {
    const id = documentIdOf({ fileId, docType });
    return answers.filter(({ documentId }) => documentId === id);
  });
  return Object.fromEntries(inWorkingOrder.map(({ key, value }) => [key, value]));
}

export function answersIn(docTypes: readonly DocumentType[], keys: readonly string[]) {
  return {
    tables: [],
    read: (reader, fileId) => readAnswers(reader, fileId, docTypes, keys),
  } satisfies KnownValues;
}

export const askedOnce = answersIn(DOCUMENT_TYPES, ASKED_ONCE);

export function answersOutside(own: DocumentType): KnownValues {
  const others = DOCUMENT_TYPES.filter((docType) => docType !== own);
  return answersIn(others, ASKED_ONCE);
}

/** A voluntary process starts on the date of its information record, unless a suit is pending (6325 md. 16/1). */
export const startInInformationRecord: KnownValues = {
  tables: [],
  async read(reader, fileId) {
    const id = documentIdOf({ fileId, docType: 'informationRecord' });
    const recordDate = await readValue(reader, id, 'recordDate');
    const file = recordDate && (await findRow(reader, files, fileId));
    return file && !file.suitCourt ? { processStartDate: recordDate } : {};
  },
};

/** What the final record's draft knows that bears on the fee. */
export const feeAnswers = answersIn(['finalRecord'], ['unreachedParties', 'talksMinutes']);

/** For the agreement and the fee: what the final record of a partial agreement says was agreed, and by whom. */
export const scopeInFinalRecord: KnownValues = {
  tables: [],
  async read(reader, fileId) {
    const finalRecord = await findRow(reader, documents, documentIdOf({ fileId, docType: 'finalRecord' }));
    const dossier = finalRecord?.outcome === 'partialAgreement' && (await readDossier(reader, fileId));
    return dossier ? partialScope(dossier, await readValues(reader, finalRecord.id)) : {};
  },
};

/** For the final record: it must not bar a suit on a claim that an agreement drafted before it leaves out. */
export const scopeInAgreement: KnownValues = {
  tables: [],
  async read(reader, fileId, today) {
    const file = await findRow(reader, files, fileId);
    const values = await readValues(reader, documentIdOf({ fileId, docType: 'agreement' }));
    const fromRecord = await scopeInFinalRecord.read(reader, fileId, today);
    const followsRecord = fromRecord.agreementExtent && !SCOPE_KEYS.some((key) => key in values);
    if (!file || Object.keys(values).length === 0 || followsRecord) return {};

    const given = valueLookup([], [values, fromRecord]);
    const { agreementExtent, settledClaims } = scopeValues(file, given);
    if (optionIn(agreementExtent) !== PARTIAL_AGREEMENT) return { fullyAgreedClaims: settledClaims };
    return given('openMatters') ? { settledClaims, openMatters: given('openMatters') } : {};
  },
};
