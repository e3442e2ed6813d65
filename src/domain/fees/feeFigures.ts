import type { Kurus } from '../money';
import type { MinistryReceipt, Receipt } from './receipts';
import type { FeeRule } from './tariffFee';

export interface FeeFigures {
  tariffYear: number;
  rule: FeeRule;
  base: Kurus;
  /** The tariff's fee: all the shares and `waived`. */
  fee: Kurus;
  waived: Kurus;
  perMediator: Kurus[];
  /** These four are sums over all the receipts, the Ministry's too. */
  gross: Kurus;
  vat: Kurus;
  withholding: Kurus;
  total: Kurus;
  ministry: MinistryReceipt | null;
  /** One for each party, in order, also for those who pay nothing. */
  parties: Receipt[];
}
