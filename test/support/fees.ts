import type { Ending, Outcome } from '../../src/domain/caseFile';
import { dayOf } from '../../src/domain/day';
import { BLANK_FEE_CASE, type FeeCase } from '../../src/domain/fees/feeCase';
import type { AppCore } from '../../src/stores/appCore';
import { calculateCase } from '../../src/stores/fees/calculateCase';
import { saveFee } from '../../src/stores/fees/feeActions';
import { readFileFee } from '../../src/stores/fees/readFileFee';
import type { NewFile } from '../../src/stores/fileActions';
import { givenFile, givenParty } from './testApp';
import { TODAY } from './testServices';

/** An agreement on 100.000 TL between two unnamed parties, unless told otherwise. */
export function calculated(fields: Partial<FeeCase> = {}) {
  return calculateCase({ ...BLANK_FEE_CASE, agreedAmount: 100_000_00, ...fields }, TODAY)!;
}

export function ended(outcome: Outcome, day = TODAY): Ending {
  return { outcome, day, recordDay: day, sentToMinistry: false };
}

/** File 2027/41, agreed at 100.000 TL between Elif Örnek and a company that withholds tax. Labour by default. */
export async function givenAgreedFile(app: AppCore, fields: Partial<NewFile> = {}) {
  const file = await givenFile(app, { type: 'labour', agreedAmount: 100_000_00, ...fields });
  const fileId = file.id;
  const capacity = file.type === 'consumer' ? 'tüketici' : null;
  const elif = await givenParty(app, { fileId, role: 'applicant', capacity, name: 'Elif Örnek' });
  const company = await givenParty(app, {
    fileId,
    role: 'respondent',
    name: 'Deneme A.Ş.',
    withholdingAgent: true,
  });
  return { fileId, elif, company };
}

/** Opens a file's calculator, changes these fields and shares, and saves. */
export async function givenSavedFee(
  app: AppCore,
  fileId: string,
  fields: Partial<FeeCase> = {},
  sharesBp: number[] = [],
) {
  const today = dayOf(app.services.clock.now());
  const fileFee = (await readFileFee(app.db, fileId, today))!;
  const payers = fileFee.feeCase.payers.map((payer, index) => ({
    ...payer,
    shareBp: sharesBp[index] ?? payer.shareBp,
  }));
  await saveFee(app, fileFee, calculateCase({ ...fileFee.feeCase, payers, ...fields }, today)!);
}
