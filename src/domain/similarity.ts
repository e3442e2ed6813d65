import { distance } from 'fastest-levenshtein';
import { fold } from './turkishText';

/** The form in which texts are compared: without case, accents, spaces or punctuation. */
export function lettersOf(text: string): string {
  return fold(text).replace(/[^a-z0-9]/g, '');
}

/** From 0 to 1: the share of the longer text that needs no edit to become the other. */
export function similarity(a: string, b: string): number {
  const longest = Math.max(a.length, b.length, 1);
  return (longest - distance(a, b)) / longest;
}
