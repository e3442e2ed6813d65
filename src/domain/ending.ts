import type { Ending } from './caseFile';
import { plusMonths, type Day } from './day';

// Both periods are those of 6325 md. 17/4.

export function ministryDueDay({ day }: Ending): Day {
  return plusMonths(day, 1);
}

export function keptUntil({ day }: Ending): Day {
  return plusMonths(day, 5 * 12);
}
