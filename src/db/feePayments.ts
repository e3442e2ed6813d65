import type { FeePayment } from '../domain/fees/feeCalculation';
import { derivedId } from '../domain/row';
import type { Table } from './table';

export const feePayments: Table<FeePayment> = {
  name: 'feePayments',
  indexColumns: ({ fileId }) => ({ fileId }),
};

/** Two phones that each tick one payer make one row. */
export const feePaymentId = (fileId: string, payerKey: string) => derivedId(fileId, 'feePayment', payerKey);
