import { readDossier } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { readValues } from '../../db/draftValues';
import { readFeeCalculation } from '../../db/feeCalculations';
import { rowsOfDocument } from '../../db/rowsOfDocument';
import type { Reader } from '../../db/sql';
import { renderAgreement, type Agreement } from '../../documents/agreement/renderAgreement';
import { fileFacts } from '../../documents/fees/fileFacts';
import type { CaseFile } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { caseOfFile, haveSamePayers, haveSameReceipts } from '../../domain/fees/caseOfFile';
import type { FeeCalculation, FileFacts } from '../../domain/fees/feeCalculation';
import type { FeeCase } from '../../domain/fees/feeCase';
import type { Values } from '../../domain/value';
import { documentIdOf } from '../drafts/documentIdOf';
import type { KnownValues } from '../drafts/draftKind';
import { askedOnce, feeAnswers, scopeInFinalRecord } from '../records/sharedAnswers';
import { calculateCase } from './calculateCase';

export interface FileFee {
  file: CaseFile;
  facts: FileFacts;
  saved: FeeCalculation | null;
  /** What its calculator opens with. */
  feeCase: FeeCase;
}

const ANSWERS: KnownValues[] = [askedOnce, feeAnswers, scopeInFinalRecord];

async function readAgreement(reader: Reader, dossier: Dossier, today: Day): Promise<Agreement | null> {
  const documentId = documentIdOf({ fileId: dossier.file.id, docType: 'agreement' });
  const clauses = await rowsOfDocument(reader, draftClauses, documentId);
  if (clauses.length === 0) return null;
  return renderAgreement({ dossier, today, clauses, values: await readValues(reader, documentId) });
}

/** Null once the file has been purged. */
export async function readFileFee(reader: Reader, fileId: string, today: Day): Promise<FileFee | null> {
  const dossier = await readDossier(reader, fileId);
  if (!dossier) return null;

  const answers: Values = {};
  for (const { read } of ANSWERS) Object.assign(answers, await read(reader, fileId, today));
  const facts = fileFacts({
    dossier,
    today,
    answers,
    agreement: await readAgreement(reader, dossier, today),
  });
  const saved = await readFeeCalculation(reader, fileId);
  return { file: dossier.file, facts, saved, feeCase: caseOfFile(facts, saved) };
}

export interface SavedFee {
  /** With its parties under their present names. */
  calculation: FeeCalculation;
  /** The file or the tariff has changed since, so that the calculator would now give other receipts. */
  outdated: boolean;
  /** It is for the outcome with which the file has ended. */
  fitsEnding: boolean;
}

export async function readSavedFee(reader: Reader, fileId: string, today: Day): Promise<SavedFee | null> {
  // Asked first, so that a file with no calculation does not have its agreement worded for nothing.
  const saved = await readFeeCalculation(reader, fileId);
  const fileFee = saved && (await readFileFee(reader, fileId, today));
  if (!fileFee) return null;

  const { feeCase, facts } = fileFee;
  const calculated = calculateCase(feeCase, today);
  const names = new Map(feeCase.payers.map(({ partyId, name }) => [partyId, name]));
  const payers = saved.feeCase.payers.map((payer) => ({
    ...payer,
    name: names.get(payer.partyId) ?? payer.name,
  }));
  return {
    calculation: { ...saved, feeCase: { ...saved.feeCase, payers } },
    outdated: !calculated || !haveSameReceipts(calculated, saved) || !haveSamePayers(feeCase, saved.feeCase),
    fitsEnding: saved.input.outcome === facts.outcome,
  };
}
