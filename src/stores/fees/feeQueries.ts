import { useCallback } from 'react';
import { DOSSIER_TABLES } from '../../db/dossier';
import { draftClauses } from '../../db/draftClauses';
import { draftValues } from '../../db/draftValues';
import { feeCalculations } from '../../db/feeCalculations';
import { feePayments } from '../../db/feePayments';
import type { Reader } from '../../db/sql';
import { rowsOfFile } from '../../db/table';
import type { FeePayment } from '../../domain/fees/feeCalculation';
import { useToday } from '../nowStore';
import { NO_TABLES, useLiveQuery, type Loadable } from '../useLiveQuery';
import { readFileFee, readSavedFee, type FileFee, type SavedFee } from './readFileFee';

const FEE_SOURCES = [...DOSSIER_TABLES, draftClauses, draftValues, feeCalculations];
const PAYMENT_TABLES = [feePayments];

export function useFileFee(fileId: string): Loadable<FileFee | null> {
  const today = useToday();
  const query = useCallback((reader: Reader) => readFileFee(reader, fileId, today), [fileId, today]);
  return useLiveQuery(FEE_SOURCES, query);
}

/** Out of view it follows no writes, or each edit of the agreement would word it a second time. */
export function useSavedFee(fileId: string, inView: boolean): Loadable<SavedFee | null> {
  const today = useToday();
  const query = useCallback((reader: Reader) => readSavedFee(reader, fileId, today), [fileId, today]);
  return useLiveQuery(inView ? FEE_SOURCES : NO_TABLES, query);
}

export function useFeePayments(fileId: string): Loadable<FeePayment[]> {
  const query = useCallback((reader: Reader) => rowsOfFile(reader, feePayments, fileId), [fileId]);
  return useLiveQuery(PAYMENT_TABLES, query);
}
