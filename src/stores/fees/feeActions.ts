import { feeCalculationId, feeCalculations, readFeeCalculation } from '../../db/feeCalculations';
import { feePaymentId, feePayments } from '../../db/feePayments';
import { RowGoneError } from '../../db/transaction';
import { dayOf } from '../../domain/day';
import { carriedToFile, haveSameReceipts } from '../../domain/fees/caseOfFile';
import type { CalculatedCase, FeeCalculation } from '../../domain/fees/feeCalculation';
import type { FeeCase } from '../../domain/fees/feeCase';
import type { Kurus } from '../../domain/money';
import type { Unstamped } from '../../domain/row';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { showToast } from '../toastStore';
import { calculateCase } from './calculateCase';
import { readFileFee, type FileFee } from './readFileFee';

/** Null removes it. Returns the one that was there. */
function replaceCalculation({ db }: AppCore, fileId: string, next: Unstamped<FeeCalculation> | null) {
  return db.write(async (transaction) => {
    const previous = await readFeeCalculation(transaction, fileId);
    if (next) await transaction.save(feeCalculations, next);
    else await transaction.remove(feeCalculations, feeCalculationId(fileId));
    return previous;
  });
}

export async function saveFee(
  app: AppCore,
  { file, facts }: FileFee,
  calculated: CalculatedCase,
): Promise<void> {
  const createdAt = app.services.clock.now().toISOString();
  const row = { id: feeCalculationId(file.id), fileId: file.id, ...calculated, facts, createdAt };
  const previous = await replaceCalculation(app, file.id, row);
  app.services.haptics.success();
  showToast(app, {
    message: i18n.t(previous ? 'fees.done.replaced' : 'fees.done.saved', { fileNo: file.fileNo }),
    undo: () => replaceCalculation(app, file.id, previous),
  });
}

/**
 * Saves a calculation that was made with no file, if the file changes none of its receipts. Otherwise, and where
 * typed shares could land on the wrong parties, it returns the case for the mediator to look over.
 */
export async function carryFeeToFile(
  app: AppCore,
  fileId: string,
  shown: CalculatedCase,
): Promise<FeeCase | null> {
  const today = dayOf(app.services.clock.now());
  const fileFee = await readFileFee(app.db, fileId, today);
  if (!fileFee) throw new RowGoneError(`No file ${fileId}`);

  const feeCase = carriedToFile(shown.feeCase, fileFee.facts);
  const calculated = calculateCase(feeCase, today);
  const sharesAreAlike = new Set(shown.input.sharesBp).size <= 1;
  if (!calculated || !sharesAreAlike || !haveSameReceipts(calculated, shown)) return feeCase;

  await saveFee(app, fileFee, calculated);
  return null;
}

/** The "paid" ticks stay, for the calculation that takes its place. */
export async function removeFee(app: AppCore, fileId: string): Promise<void> {
  const previous = await replaceCalculation(app, fileId, null);
  showToast(app, {
    message: i18n.t('fees.done.removed'),
    undo: () => replaceCalculation(app, fileId, previous),
  });
}

/** An amount of 0 takes the tick away. */
export function recordPayment(
  { db }: AppCore,
  fileId: string,
  payerKey: string,
  amount: Kurus,
): Promise<void> {
  const id = feePaymentId(fileId, payerKey);
  return db.write(async (transaction) => {
    if (amount > 0) await transaction.save(feePayments, { id, fileId, payerKey, amount });
    else await transaction.remove(feePayments, id);
  });
}
