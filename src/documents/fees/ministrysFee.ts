import { TARIFFS } from '../../content/tariffs';
import type { CaseFile } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import { calculateFee } from '../../domain/fees/calculateFee';
import { BLANK_FEE_CASE, feeInputOf } from '../../domain/fees/feeCase';
import type { Kurus } from '../../domain/money';

/** What the Ministry pays after no agreement. Neither time nor shares change it. */
export function ministrysFee(
  { kind, type }: CaseFile,
  endDay: Day,
  partyCount: number,
  reachedCount: number,
): Kurus | undefined {
  const input = feeInputOf({ ...BLANK_FEE_CASE, kind, type, outcome: 'noAgreement' }, endDay);
  const result = calculateFee({ ...input, partyCount, unreachedCount: partyCount - reachedCount }, TARIFFS);
  return 'error' in result ? undefined : result.figures.ministry?.share;
}
