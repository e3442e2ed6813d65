import type { FeeCalculation } from '../domain/fees/feeCalculation';
import { derivedId } from '../domain/row';
import type { Reader } from './sql';
import { rowsOfFile, type Table } from './table';

export const feeCalculations: Table<FeeCalculation> = {
  name: 'feeCalculations',
  indexColumns: ({ fileId }) => ({ fileId }),
};

/** A file has one calculation, also when two phones each save one. */
export const feeCalculationId = (fileId: string) => derivedId(fileId, 'feeCalculation');

export async function readFeeCalculation(reader: Reader, fileId: string): Promise<FeeCalculation | null> {
  const [calculation] = await rowsOfFile(reader, feeCalculations, fileId);
  return calculation ?? null;
}
