/** Whole kuruş. No fraction of a lira is ever a float. */
export type Kurus = number;

export const MAX_KURUS: Kurus = 999_999_999_999;

type MoneyProblem = 'empty' | 'negative' | 'notANumber' | 'ambiguous' | 'tooLarge';
type ParsedMoney = { kurus: Kurus } | { problem: MoneyProblem };

/** Each spelling captures the lira and then the kuruş. */
const SPELLINGS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1250  1250,5  1250.50
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/, // 300.000  1.250,50  1 250,50
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,250.50, pasted from a spreadsheet
  /^(),(\d{1,2})$/, // ,50
];

/** Reads a sum as a Turk means it. `1,250` could be either 1.250 or 1,25, so it is refused. */
export function parseMoney(typed: string): ParsedMoney {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(/^ ?(₺|tl|try)|(\.?-)? ?(₺|tl\.?|try|lira) ?$/gi, '')
    .trim();
  if (text === '') return { problem: 'empty' };
  if (/^[-−–]/.test(text)) return { problem: 'negative' };

  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match) return { problem: /^\d[\d., ]*$/.test(text) ? 'ambiguous' : 'notANumber' };

  const [, lira = '', fraction = ''] = match;
  const kurus = Number(lira.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return kurus > MAX_KURUS ? { problem: 'tooLarge' } : { kurus };
}

/** `1250000` gives `1.250.000`. */
export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `1.250,50` */
export function formatAmount(kurus: Kurus): string {
  const digits = String(Math.abs(kurus)).padStart(3, '0');
  const lira = groupThousands(digits.slice(0, -2));
  return `${kurus < 0 ? '−' : ''}${lira},${digits.slice(-2)}`;
}

/** `1.250,50 TL` */
export function formatLira(kurus: Kurus): string {
  return `${formatAmount(kurus)} TL`;
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
