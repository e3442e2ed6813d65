import type { Capacity } from '../domain/capacity';
import { takesBackVowel } from '../domain/turkishText';

/** Compounds take the plural before their last suffix, and collective nouns take none. */
const IRREGULAR: Partial<Record<Capacity, string>> = {
  'kat maliki': 'kat malikleri',
  'hak sahibi': 'hak sahipleri',
  'iş sahibi': 'iş sahipleri',
  'intifa hakkı sahibi': 'intifa hakkı sahipleri',
  'paket tur düzenleyicisi': 'paket tur düzenleyicileri',
  'elbirliği ortağı': 'elbirliği ortakları',
  'nişanlının ana veya babası': 'nişanlının ana ve babası',
  'nafaka alacaklısı': 'nafaka alacaklıları',
  'nafaka yükümlüsü': 'nafaka yükümlüleri',
  'kefilin eşi': 'kefillerin eşleri',
  'kiracının eşi': 'kiracıların eşleri',
  üstsoy: 'üstsoy',
  altsoy: 'altsoy',
};

export function pluralCapacity(capacity: Capacity): string {
  return IRREGULAR[capacity] ?? capacity + (takesBackVowel(capacity) ? 'lar' : 'ler');
}
