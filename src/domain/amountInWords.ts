import { formatAmount } from './money';
import type { Currency, Money } from './value';

export const CURRENCY_NAMES: Record<Currency, { sign: string; unit: string; hundredth: string }> = {
  TRY: { sign: 'TL', unit: 'Türk lirası', hundredth: 'kuruş' },
  USD: { sign: 'USD', unit: 'ABD doları', hundredth: 'sent' },
  EUR: { sign: 'EUR', unit: 'avro', hundredth: 'sent' },
  GBP: { sign: 'GBP', unit: 'İngiliz sterlini', hundredth: 'peni' },
};

const ONES = ['', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['', 'on', 'yirmi', 'otuz', 'kırk', 'elli', 'altmış', 'yetmiş', 'seksen', 'doksan'];

/** Turkish says "bir milyon", but "bin" and "yüz" with no "bir". */
const SCALES = [
  { size: 1_000_000_000, word: 'milyar', saysOne: true },
  { size: 1_000_000, word: 'milyon', saysOne: true },
  { size: 1_000, word: 'bin', saysOne: false },
  { size: 100, word: 'yüz', saysOne: false },
];

export function wordsOf(whole: number): string[] {
  const scale = SCALES.find(({ size }) => whole >= size);
  if (!scale) return [TENS[Math.floor(whole / 10)] ?? '', ONES[whole % 10] ?? ''].filter(Boolean);

  const times = Math.floor(whole / scale.size);
  const multiplier = times === 1 && !scale.saysOne ? [] : wordsOf(times);
  return [...multiplier, scale.word, ...wordsOf(whole % scale.size)];
}

/** `bin iki yüz elli Türk lirası elli kuruş` */
export function amountInWords({ amount, currency }: Money): string {
  const { unit, hundredth } = CURRENCY_NAMES[currency];
  if (amount === 0) return `sıfır ${unit}`;

  const counted = (count: number, noun: string) => (count > 0 ? [...wordsOf(count), noun] : []);
  return [...counted(Math.floor(amount / 100), unit), ...counted(amount % 100, hundredth)].join(' ');
}

/** `1.250,50 TL` */
export function amountInFigures({ amount, currency }: Money): string {
  return `${formatAmount(amount)} ${CURRENCY_NAMES[currency].sign}`;
}

/** `45.000,00 TL (kırk beş bin Türk lirası)` */
export function amountInFiguresAndWords(money: Money): string {
  return `${amountInFigures(money)} (${amountInWords(money)})`;
}
