import { sum } from '../money';
import type { FeeFigures } from './feeFigures';
import { isInRange, type FeeInput } from './feeInput';
import { totalOfSteps, type FeeStep } from './feeStep';
import { readingsBehind, type Reading } from './readings';
import { ministryReceipt, partyReceipts, type Receipt } from './receipts';
import { split, WHOLE_BP } from './rounding';
import { shareOut } from './shareOut';
import { totalOfShares } from './shares';
import { tariffOn, type Tariff } from './tariff';
import { baseSteps, tariffFee } from './tariffFee';

/** The figures with all that explains them, so that a saved one needs no tariff to be shown again. */
export interface Calculation {
  input: FeeInput;
  tariff: Pick<Tariff, 'year' | 'gazette' | 'articles' | 'taxes'>;
  figures: FeeFigures;
  steps: { base: FeeStep[]; fee: FeeStep[] };
  readings: Reading[];
}

type FeeError = 'invalidInput' | 'sharesNot100' | 'noTariff';

export function calculateFee(input: FeeInput, tariffs: readonly Tariff[]): Calculation | { error: FeeError } {
  if (!isInRange(input)) return { error: 'invalidInput' };
  if (input.sharesBp && totalOfShares(input.sharesBp) !== WHOLE_BP) return { error: 'sharesNot100' };
  const tariff = tariffOn(input.date, tariffs);
  if (!tariff) return { error: 'noTariff' };

  const { year, gazette, articles, taxes } = tariff;
  const { rule, steps: feeSteps } = tariffFee(input, tariff);
  const steps = { base: baseSteps(input, tariff), fee: feeSteps };
  const fee = totalOfSteps(steps.fee);

  const shares = shareOut(fee, input, tariff);
  const parties = partyReceipts(shares.parties, input, taxes);
  const ministry = shares.ministry > 0 ? ministryReceipt(shares.ministry, taxes) : null;
  const totalOf = (line: keyof Receipt) => sum(parties.map((party) => party[line])) + (ministry?.[line] ?? 0);

  const figures: FeeFigures = {
    tariffYear: year,
    rule,
    base: totalOfSteps(steps.base),
    fee,
    waived: shares.waived,
    perMediator: split(fee - shares.waived, Array<number>(input.mediators).fill(1)),
    gross: totalOf('gross'),
    vat: totalOf('vat'),
    withholding: totalOf('withholding'),
    total: totalOf('net'),
    ministry,
    parties,
  };
  const readings = readingsBehind(figures, input, tariff);
  return { input, tariff: { year, gazette, articles, taxes }, figures, steps, readings };
}
