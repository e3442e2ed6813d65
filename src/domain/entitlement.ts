import { addHours } from 'date-fns/addHours';

/** What the store last said about the subscription. Its times are ISO instants. */
export type Entitlement =
  | { active: true; productId: string; expiresAt: string; lastVerified: string }
  | { active: false; productId: string | null; expiresAt: null; lastVerified: string };

/**
 * Past its expiry, with no word from the store, a subscription is first in `grace` and then `unverified`.
 * It has `ended` only when the store says so.
 */
export type Standing = 'none' | 'active' | 'grace' | 'unverified' | 'ended';

const GRACE_HOURS = 3 * 24;

export function entitledUntil(expiry: Date, productId: string, now: Date): Entitlement {
  return { active: true, productId, expiresAt: expiry.toISOString(), lastVerified: now.toISOString() };
}

export function notEntitled(now: Date): Entitlement {
  return { active: false, productId: null, expiresAt: null, lastVerified: now.toISOString() };
}

export function endOfGrace(expiresAt: string): Date {
  return addHours(expiresAt, GRACE_HOURS);
}

export function standingOf(entitlement: Entitlement | null, now: Date): Standing {
  if (!entitlement?.active) return entitlement?.productId ? 'ended' : 'none';
  if (now <= new Date(entitlement.expiresAt)) return 'active';
  return now <= endOfGrace(entitlement.expiresAt) ? 'grace' : 'unverified';
}

export function isHonoured(entitlement: Entitlement | null, now: Date): boolean {
  const standing = standingOf(entitlement, now);
  return standing === 'active' || standing === 'grace';
}
