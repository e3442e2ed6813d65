import { minutesInHour } from 'date-fns/constants';
import { UNNAMED_PAYER, type BaseSums, type FeeCase, type Payer } from '../../domain/fees/feeCase';
import { formatAmount, type Kurus } from '../../domain/money';
import { formatPercent } from '../../domain/quantity';
import type { FormId } from '../../stores/unsavedForms';

export type NumberField =
  keyof BaseSums | 'hours' | 'minutes' | 'mediators' | 'partyCount' | 'unreachedCount';

export interface TypedPayer extends Omit<Payer, 'shareBp'> {
  /** Empty for an equal part. */
  share: string;
}

/** A case as the calculator holds it, with its numbers as they were typed. */
export interface TypedFee extends Omit<FeeCase, NumberField | 'payers'>, Record<NumberField, string> {
  /** `partyCount` says how many there are: it leaves some of these out, or adds unnamed ones. */
  payers: TypedPayer[];
}

/** Where a file's calculator keeps what was typed and not saved. */
export const feeFormId = (fileId: string): FormId => ({ formKey: `fee/${fileId}`, fileId });

function typedPayer({ shareBp, ...payer }: Payer): TypedPayer {
  return { ...payer, share: shareBp === null ? '' : formatPercent(shareBp) };
}

export const UNNAMED_TYPED_PAYER = typedPayer(UNNAMED_PAYER);

const typedSum = (amount: Kurus | null) => (amount === null ? '' : formatAmount(amount));

export function typedFee(feeCase: FeeCase): TypedFee {
  return {
    ...feeCase,
    agreedAmount: typedSum(feeCase.agreedAmount),
    evictionYearlyRent: typedSum(feeCase.evictionYearlyRent),
    yearlyRentDifference: typedSum(feeCase.yearlyRentDifference),
    hours: String(Math.floor(feeCase.minutes / minutesInHour)),
    minutes: String(feeCase.minutes % minutesInHour || ''),
    mediators: String(feeCase.mediators),
    partyCount: String(feeCase.payers.length),
    unreachedCount: String(feeCase.unreachedCount),
    payers: feeCase.payers.map(typedPayer),
  };
}

/** Whatever was edited, the file says who its parties are. */
export function withEdits(start: TypedFee, edits: Partial<TypedFee>): TypedFee {
  if (!edits.payers) return { ...start, ...edits };

  const edited = new Map(edits.payers.map((payer) => [payer.partyId, payer]));
  const named = start.payers
    .filter(({ partyId }) => partyId)
    .map((payer) => ({ ...payer, ...edited.get(payer.partyId), name: payer.name }));
  return { ...start, ...edits, payers: [...named, ...edits.payers.filter(({ partyId }) => !partyId)] };
}
