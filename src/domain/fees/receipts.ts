import type { Kurus } from '../money';
import type { FeeInput } from './feeInput';
import { divideRounded, percentOf, spread, WHOLE_BP } from './rounding';
import type { Taxes } from './tariff';

/** The lines of one payer's serbest meslek makbuzu. */
export interface Receipt {
  /** The payer's part of the tariff's fee. */
  share: Kurus;
  gross: Kurus;
  vat: Kurus;
  withholding: Kurus;
  /** What the payer hands over: gross + VAT − withholding. */
  net: Kurus;
}

export interface MinistryReceipt extends Receipt {
  stampDuty: Kurus;
  /** What reaches the mediator's account. */
  paid: Kurus;
}

interface Terms {
  vatInside: boolean;
  grossedUp: boolean;
}

const TERMS: Record<FeeInput['scenario'], Terms> = {
  vatOnTop: { vatInside: false, grossedUp: false },
  vatOnTopGrossedUp: { vatInside: false, grossedUp: true },
  vatInside: { vatInside: true, grossedUp: false },
  vatInsideGrossedUp: { vatInside: true, grossedUp: true },
};

/** VAT that is inside is what remains of the share, so that the receipt comes to the share exactly. */
function receiptWithoutAddedVat(share: Kurus, withholds: boolean, terms: Terms, taxes: Taxes): Receipt {
  const grossedUp = withholds && terms.grossedUp;
  const shareOfGrossBp =
    WHOLE_BP + (terms.vatInside ? taxes.vatBp : 0) - (grossedUp ? taxes.withholdingBp : 0);
  const gross = divideRounded(share * WHOLE_BP, shareOfGrossBp);
  const withholding = withholds ? percentOf(gross, taxes.withholdingBp) : 0;
  const vat = terms.vatInside ? share - gross + (grossedUp ? withholding : 0) : 0;
  return { share, gross, vat, withholding, net: gross + vat - withholding };
}

export function partyReceipts(shares: readonly Kurus[], input: FeeInput, taxes: Taxes): Receipt[] {
  const terms = TERMS[input.scenario];
  const agents = new Set(input.withholdingParties);
  const receipts = shares.map((share, index) =>
    receiptWithoutAddedVat(share, agents.has(index), terms, taxes),
  );
  if (terms.vatInside) return receipts;

  // Rounded row by row, the VAT would not add up to the VAT on the whole fee.
  const vats = spread(
    receipts.map(({ gross }) => gross * taxes.vatBp),
    WHOLE_BP,
  );
  return receipts.map((receipt, index) => {
    const vat = vats[index] ?? 0;
    return { ...receipt, vat, net: receipt.net + vat };
  });
}

/** Whatever the parties chose, the Ministry's share has VAT in it, and it withholds tax and stamp duty. */
export function ministryReceipt(share: Kurus, taxes: Taxes): MinistryReceipt {
  const receipt = receiptWithoutAddedVat(share, true, TERMS.vatInside, taxes);
  const stampDuty = divideRounded(receipt.gross * taxes.stampDutyPer100000, 100_000);
  return { ...receipt, stampDuty, paid: receipt.net - stampDuty };
}
