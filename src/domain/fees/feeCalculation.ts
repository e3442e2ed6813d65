import type { Kurus } from '../money';
import type { FileRow, Instant } from '../row';
import type { Calculation } from './calculateFee';
import type { FeeCase } from './feeCase';

/** A case with its result. */
export interface CalculatedCase extends Calculation {
  feeCase: FeeCase;
}

/** What a file tells the calculator. What it does not know is left out. */
export type FileFacts = Partial<FeeCase> & Pick<FeeCase, 'kind' | 'type' | 'payers'>;

/** The one calculation that a file keeps. Its figures are never worked out again. */
export interface FeeCalculation extends FileRow, CalculatedCase {
  /** As they stood at saving, to tell a later change in the file from the mediator's own choice. */
  facts: FileFacts;
  createdAt: Instant;
}

/** A "paid" tick. Each is its own row, so that ticks made on two phones both survive. */
export interface FeePayment extends FileRow {
  payerKey: string;
  /** What was due when it was ticked, so that a later, higher fee does not pass for paid. */
  amount: Kurus;
}
