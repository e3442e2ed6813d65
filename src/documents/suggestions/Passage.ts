import type { FreeKind } from '../../content/templates/freePlaceholders';
import type { FillSource } from '../../domain/suggestions/learnedClause';
import { lowerTr } from '../../domain/turkishText';

/** What takes a detail's place. */
export interface Blank {
  kind: FreeKind;
  /** A placeholder that means the same in any file, such as `tenant`. It is used in place of a free blank. */
  key?: string;
  source?: FillSource;
  /** Details of one owner share a blank however they are spelt. */
  ownerId?: string;
}

export interface Span {
  start: number;
  end: number;
}

export interface Detail extends Span {
  blank: Blank;
  /** It may be only a part of a name or an address. */
  isPart: boolean;
}

const DEALT_WITH = '¤';
const LONGEST_WORD = 40;

/** In `a` to `z` and one kind of apostrophe, hyphen and space. It keeps the text's length, unlike `fold`. */
export function plainLetters(text: string): string {
  return lowerTr(text).replace(/[^\n -_a-~]/g, (sign) => {
    if (/[’‘`´ʼ]/.test(sign)) return "'";
    if (/[‐-―]/.test(sign)) return '-';
    if (/\s/.test(sign)) return ' ';
    if (sign === 'ı') return 'i';
    return /[À-\u1FFF]/.test(sign) ? (/^[a-z]/.exec(sign.normalize('NFD'))?.[0] ?? 'x') : sign;
  });
}

export const wordsIn = (plain: string): string[] => plain.match(/[a-z0-9]+/g) ?? [];

/** A text that is being searched for details. What one search has dealt with, no later search sees. */
export class Passage {
  readonly text: string;
  readonly details: Detail[] = [];
  /** The text in `plainLetters`. */
  readonly plain: string;
  /** The same, with what has been dealt with blotted out. */
  rest: string;

  constructor(
    text: string,
    readonly opensClause: boolean,
  ) {
    // A pasted name can hold invisible marks, which would hide it from every search.
    this.text = text.normalize('NFC').replace(/\u0307|[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '');
    this.plain = plainLetters(this.text);
    this.rest = this.plain;
  }

  /** `pattern` must be global. */
  find(pattern: RegExp): Span[] {
    const spans: Span[] = [];
    for (let match = pattern.exec(this.rest); match; match = pattern.exec(this.rest))
      spans.push({ start: match.index, end: pattern.lastIndex });
    return spans;
  }

  restOf({ start, end }: Span): string {
    return this.rest.slice(start, end);
  }

  isOpen(span: Span): boolean {
    return !this.restOf(span).includes(DEALT_WITH);
  }

  /** Empty unless a single space parts the two. */
  wordBefore({ start }: Span): string {
    return /([a-z]+) $/.exec(this.plain.slice(Math.max(0, start - LONGEST_WORD), start))?.[1] ?? '';
  }

  /** Empty unless a single space parts the two. */
  wordAfter({ end }: Span): string {
    return /^ ([a-z]+)/.exec(this.plain.slice(end, end + LONGEST_WORD))?.[1] ?? '';
  }

  isCapitalised(index: number): boolean {
    const letter = this.text.charAt(index);
    return letter !== letter.toLowerCase();
  }

  /** Turkish sets a proper noun's suffix off with an apostrophe. */
  hasApostrophe({ end }: Span): boolean {
    return this.rest[end] === "'";
  }

  keep({ start, end }: Span): void {
    this.rest = this.rest.slice(0, start) + DEALT_WITH.repeat(end - start) + this.rest.slice(end);
  }

  take({ start, end }: Span, blank: Blank, isPart = false): void {
    const endsInAbbreviation = /^[^\d]\.(?:['’,]| [a-zçğıöşü])/.test(this.text.slice(end - 1, end + 3));
    const detail = { start, end: endsInAbbreviation ? end + 1 : end, blank, isPart };
    this.keep(detail);
    this.details.push(detail);
  }
}
