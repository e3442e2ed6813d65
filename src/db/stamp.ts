import type { Instant } from '../domain/row';

/** `wanted`, or a millisecond after `last` if that is later. */
export function stampAfter(last: Instant | null, wanted: Instant): Instant {
  return last === null || wanted > last ? wanted : new Date(Date.parse(last) + 1).toISOString();
}
