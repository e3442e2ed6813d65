import type { DocumentVersion } from '../../domain/caseDocument';
import { dayOf, formatDay } from '../../domain/day';

/** `07.01.2027` */
export function versionDay({ createdAt }: DocumentVersion): string {
  return formatDay(dayOf(new Date(createdAt)));
}
