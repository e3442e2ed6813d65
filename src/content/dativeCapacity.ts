import type { Capacity } from '../domain/capacity';
import { takesBackVowel } from '../domain/turkishText';
import { pluralCapacity } from './pluralCapacity';

/** Their last consonant softens before a vowel; that of `malik` does not. */
const SOFTENING = /(orta|çocu)k$/;

/** These end in a possessive suffix, which takes an `n` before a case ending. */
const COMPOUND = /(malik|sahib|ortağ| eş|s|lar|ler)[ıiü]$/;

/** `kiraya verene`, `kiracılara`, `kat malikine` */
export function dativeCapacity(capacity: Capacity, several: boolean): string {
  const word = several ? pluralCapacity(capacity) : capacity;
  const vowel = takesBackVowel(word) ? 'a' : 'e';
  if (COMPOUND.test(word)) return `${word}n${vowel}`;
  return /[aeıioöuü]$/.test(word) ? `${word}y${vowel}` : word.replace(SOFTENING, '$1ğ') + vowel;
}
