import { minutesInHour } from 'date-fns/constants';
import { z, type ZodType } from 'zod';
import * as rules from '../../components/form/rules';
import { sumsThatCount, type BaseSums, type FeeCase } from '../../domain/fees/feeCase';
import { MAX_MEDIATORS, MAX_MINUTES, MAX_PARTIES, MIN_PARTIES } from '../../domain/fees/feeInput';
import { WHOLE_BP } from '../../domain/fees/rounding';
import type { ShareBp } from '../../domain/fees/shares';
import { parsePercent } from '../../domain/quantity';
import { i18n } from '../../i18n';
import { UNNAMED_TYPED_PAYER, type NumberField, type TypedFee, type TypedPayer } from './typedFee';

export interface FeeFormReading {
  /** One for each party. */
  rows: TypedPayer[];
  /** A field that the case has no use for is not shown, and nothing in it blocks the result. */
  shown: Record<NumberField, boolean>;
  errors: Partial<Record<NumberField, string>>;
  /** One for each row. A faulty one counts as empty. */
  shares: ShareBp[];
  /** The positions of the rows whose share is no percentage. */
  faultyShares: number[];
  /** Null while there is an error. */
  feeCase: FeeCase | null;
}

const HALF_HOUR = /[.,]5$/;
const wholeHours = rules.wholeNumber(0, MAX_MINUTES / minutesInHour - 1);

/** `2,5` is plain, but `2,30` could be a decimal or a clock's time, so it is refused. */
const hoursRule = rules.line.transform((text, context) => {
  const whole = wholeHours.safeParse(text.replace(HALF_HOUR, ''));
  if (whole.success) return whole.data + (HALF_HOUR.test(text) ? 0.5 : 0);
  whole.error.issues.forEach(({ message }) => context.addIssue(message));
  return z.NEVER;
});
const minutesRule = rules.line.transform((text) => text || '0').pipe(rules.wholeNumber(0, minutesInHour - 1));
const mediatorsRule = rules.wholeNumber(1, MAX_MEDIATORS);
const partyCountRule = rules.wholeNumber(MIN_PARTIES, MAX_PARTIES);
const unreachedRule = rules.wholeNumber(0, MAX_PARTIES);

function readShare(text: string): ShareBp | 'faulty' {
  if (['', '%'].includes(text.trim())) return null;
  const parsed = parsePercent(text);
  return 'problem' in parsed || parsed.basisPoints > WHOLE_BP ? 'faulty' : parsed.basisPoints;
}

export function readFeeForm(typed: TypedFee): FeeFormReading {
  const { hours, partyCount, ...choices } = typed;
  const byTime = typed.outcome === 'noAgreement' || typed.nonMonetary;
  const shown = {
    ...sumsThatCount(typed),
    hours: byTime,
    minutes: byTime,
    mediators: true,
    partyCount: true,
    unreachedCount: typed.outcome === 'noAgreement',
  };
  const errors: FeeFormReading['errors'] = {};

  function read<T>(name: NumberField, rule: ZodType<T, string>): T | undefined {
    const { data, error } = rule.safeParse(typed[name]);
    if (error && shown[name]) errors[name] = error.issues[0]?.message;
    return data;
  }

  /** An empty or zero sum must not pass for an agreement that is not about money. */
  function readSum(name: keyof BaseSums, isNeeded = true) {
    const amount = read(name, rules.optionalMoney) ?? null;
    if (!amount && isNeeded && shown[name] && !typed.serial) {
      errors[name] ??= i18n.t(`fees.invalid.${amount === 0 ? 'zero' : name}`);
    }
    return amount;
  }

  const namedCount = typed.payers.filter(({ partyId }) => partyId).length;
  const count = read('partyCount', partyCountRule) ?? typed.payers.length;
  if (count < namedCount) errors.partyCount = i18n.t('fees.invalid.fewerThanInFile', { number: namedCount });
  const rows = Array.from(
    { length: Math.max(count, namedCount) },
    (_, position) => typed.payers[position] ?? UNNAMED_TYPED_PAYER,
  );

  const unreachedCount = read('unreachedCount', unreachedRule) ?? 0;
  if (unreachedCount > rows.length && shown.unreachedCount)
    errors.unreachedCount = i18n.t('fees.invalid.moreThanParties');

  const readShares = rows.map(({ share }) => readShare(share));
  const shares = readShares.map((share) => (share === 'faulty' ? null : share));
  const faultyShares = [...rows.keys()].filter((position) => readShares[position] === 'faulty');

  const feeCase: FeeCase = {
    ...choices,
    agreedAmount: readSum('agreedAmount', !shown.evictionYearlyRent && !shown.yearlyRentDifference),
    evictionYearlyRent: readSum('evictionYearlyRent'),
    yearlyRentDifference: readSum('yearlyRentDifference'),
    minutes: (read('hours', hoursRule) ?? 0) * minutesInHour + (read('minutes', minutesRule) ?? 0),
    mediators: read('mediators', mediatorsRule) ?? 1,
    unreachedCount: Math.min(unreachedCount, rows.length),
    payers: rows.map(({ partyId, name, withholds, isConsumer }, position) => ({
      partyId,
      name,
      shareBp: shares[position] ?? null,
      withholds,
      isConsumer,
    })),
  };
  const isSound = Object.keys(errors).length === 0 && faultyShares.length === 0;
  return { rows, shown, errors, shares, faultyShares, feeCase: isSound ? feeCase : null };
}
