import type { Instant } from '../domain/row';

export function justAfter(stamp: Instant): Instant {
  return new Date(Date.parse(stamp) + 1).toISOString();
}

/** `wanted`, unless that is no later than `last`. */
export function stampAfter(last: Instant | null, wanted: Instant): Instant {
  return last === null || wanted > last ? wanted : justAfter(last);
}
