import { fold } from './turkishText';
import type { Fraction } from './value';

type ShareProblem = 'empty' | 'notAFraction' | 'zero' | 'overOne';

/** Reads `3/16` or `tam`. A share is not reduced, since it must match the title deed. */
export function parseShare(typed: string): { share: Fraction } | { problem: ShareProblem } {
  const text = fold(typed.normalize('NFKC'));
  if (text === '') return { problem: 'empty' };
  if (['tam', 'tamami', '1'].includes(text)) return { share: { numerator: 1, denominator: 1 } };

  const match = /^(\d{1,15}) ?[/⁄] ?(\d{1,15})$/.exec(text.replace(/\.(?=\d{3}\b)/g, ''));
  if (!match) return { problem: 'notAFraction' };

  const share = { numerator: Number(match[1]), denominator: Number(match[2]) };
  if (share.numerator === 0 || share.denominator === 0) return { problem: 'zero' };
  return share.numerator > share.denominator ? { problem: 'overOne' } : { share };
}

export function formatShare({ numerator, denominator }: Fraction): string {
  return `${numerator}/${denominator}`;
}

/** Exact: the common denominator of inherited shares soon outgrows a float. */
export function addUpToOne(shares: readonly Fraction[]): boolean {
  const common = shares.reduce((product, { denominator }) => product * BigInt(denominator), 1n);
  const parts = shares.map(
    ({ numerator, denominator }) => (common / BigInt(denominator)) * BigInt(numerator),
  );
  return parts.reduce((total, part) => total + part, 0n) === common;
}
