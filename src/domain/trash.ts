import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from './row';

const TRASH_DAYS = 30;

/** A file trashed at or before this moment is due to be purged. */
export function purgeCutOff(now: Date): Instant {
  return new Date(now.getTime() - TRASH_DAYS * millisecondsInDay).toISOString();
}

export function daysUntilPurge(trashedAt: Instant, now: Date): number {
  const daysInTrash = Math.max(0, Math.floor((now.getTime() - Date.parse(trashedAt)) / millisecondsInDay));
  return Math.max(0, TRASH_DAYS - daysInTrash);
}
