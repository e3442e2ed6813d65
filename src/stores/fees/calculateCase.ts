import { TARIFFS } from '../../content/tariffs';
import type { Day } from '../../domain/day';
import { calculateFee } from '../../domain/fees/calculateFee';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { feeInputOf, lacksConsumer, type FeeCase } from '../../domain/fees/feeCase';

/** Null for a case that the mediator must mend first. */
export function calculateCase(feeCase: FeeCase, today: Day): CalculatedCase | null {
  if (lacksConsumer(feeCase)) return null;
  const result = calculateFee(feeInputOf(feeCase, today), TARIFFS);
  return 'error' in result ? null : { ...result, feeCase };
}
