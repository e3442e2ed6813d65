import { fold } from '../../domain/turkishText';
import { itemsValue, textValue, type Value } from '../../domain/value';
import { textsInColumn } from '../agreement/scopeValues';

export const claimsValue = (claims: readonly string[]) =>
  itemsValue(claims.map((claim) => ({ claim: textValue(claim) })));

export const claimsIn = (list: Value | undefined) => textsInColumn(list, 'claim');

/** In any letter case. */
export function isAmong(claims: readonly string[], claim: string): boolean {
  return claims.some((other) => fold(other) === fold(claim));
}
