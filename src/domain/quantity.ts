import { groupThousands } from './money';
import { fold } from './turkishText';

export type QuantityProblem = 'empty' | 'negative' | 'notANumber' | 'notWhole' | 'tooPrecise' | 'tooLarge';
type Parsed<T> = T | { problem: QuantityProblem };

const MAX_QUANTITY = 999_999_999;
const MAX_PERCENT = 1_000;
const MAX_DECIMALS = 4;

/** Each spelling captures the whole part and then the decimals. */
const SPELLINGS = [
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/, // 85.000  1.250,5
  /^(\d+)(?:[.,](\d*))?$/, // 12  12,5  12.5
  /^(),(\d+)$/, // ,5
];

function parseNumber(text: string, maxDecimals: number, max: number): Parsed<{ number: number }> {
  if (text === '') return { problem: 'empty' };
  if (/^[-−–]/.test(text)) return { problem: 'negative' };

  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match) return { problem: 'notANumber' };

  const [, whole = '', decimals = ''] = match;
  if (/[1-9]/.test(decimals.slice(maxDecimals)))
    return { problem: maxDecimals === 0 ? 'notWhole' : 'tooPrecise' };
  const number = Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  return number > max ? { problem: 'tooLarge' } : { number };
}

export function parseCount(typed: string): Parsed<{ count: number }> {
  const parsed = parseNumber(fold(typed), 0, MAX_QUANTITY);
  return 'problem' in parsed ? parsed : { count: parsed.number };
}

/** An area or a weight, with or without its unit. */
export function parseDecimal(typed: string): Parsed<{ decimal: number }> {
  const parsed = parseNumber(fold(typed).replace(/ ?(m2|m²|gram|gr|g)\.?$/, ''), MAX_DECIMALS, MAX_QUANTITY);
  return 'problem' in parsed ? parsed : { decimal: parsed.number };
}

export function parsePercent(typed: string): Parsed<{ basisPoints: number }> {
  const parsed = parseNumber(fold(typed).replace(/^(%|yuzde) ?| ?%$/g, ''), 2, MAX_PERCENT);
  return 'problem' in parsed ? parsed : { basisPoints: Math.round(parsed.number * 100) };
}

/** `1.250,5` */
export function formatQuantity(quantity: number): string {
  const [whole = '', decimals] = String(quantity).split('.');
  return groupThousands(whole) + (decimals ? `,${decimals}` : '');
}

/** `%12,5` */
export function formatPercent(basisPoints: number): string {
  return `%${formatQuantity(basisPoints / 100)}`;
}
