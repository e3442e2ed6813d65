import type { FreeKind } from '../../content/templates/freePlaceholders';
import { isSameData } from '../../domain/isSameData';
import type { KnownDetail } from './knownDetails';
import { plainLetters, wordsIn, type Blank, type Passage, type Span } from './Passage';
import { HONORIFIC, WORD_END } from './shapes';
import { isOrdinary, isWordName, standTogether } from './vocabulary';

/** A known detail, ready to be looked for. */
export interface KnownSearch extends KnownDetail {
  words: string[];
  /** All of its words in order, with any spacing and punctuation. */
  whole?: RegExp;
  /** Any run of its words that opens with more than an initial. */
  part?: RegExp;
}

/** A longer value is a passage of its own, and is searched like any other text when it is typed again. */
const MOST_WORDS = 40;
/** A phone number is the same with `0`, `+90` or neither in front. */
const CODE_ENDING_LENGTH = 10;

const isTelling = (word: string) => !isOrdinary(word) && !/^\d{1,2}$/.test(word);

const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

/** Without an apostrophe, a last consonant softens before a vowel: `Çolak`, `çolağın`. */
function softening(word: string): string {
  return word.replace(/(?<=..)[kpt]$/, (last) => `(?:${last}|${SOFTENED[last]}(?=[aeiu]))`);
}

/** With the words that are run together or abbreviated one time, and not the next. */
function partsOf(form: KnownDetail['form'], words: string[]): string[] {
  const named = words.filter((word) => word !== 've');
  const names = [...named, ...named.slice(1).map((word) => named[0] + word)];
  switch (form) {
    case 'personName':
      return names;
    case 'companyName':
      return [...names, ...wordsIn('sanayi san. ticaret tic. limited ltd. anonim sirketi sti. a.s.')];
    case 'place':
      return [...words.filter(isTelling), 'mahalle', 'cadde', 'sokak'];
    default:
      return [];
  }
}

export function knownSearch(detail: KnownDetail): KnownSearch {
  const { form } = detail;
  const words = wordsIn(plainLetters(detail.text)).slice(0, MOST_WORDS);
  const search: KnownSearch = { ...detail, words };
  if (form === 'code' || words.length === 0) return search;

  // Left behind, "A." would tell of this Ahmet, and "Bey" would follow the next file's Zeynep.
  const isPerson = form === 'personName';
  const start = isPerson ? `\\b(?:[${words.map(([initial]) => initial).join('')}]\\. ?){0,2}` : '\\b';
  const end = isPerson ? `(?: ${HONORIFIC})?${WORD_END}` : WORD_END;

  if (words.some(isTelling) || (form !== 'phrase' && words.length > 1))
    search.whole = new RegExp(`\\b${words.map(softening).join("[\\s.,:;/&()'-]{0,4}")}${end}`, 'g');

  const parts = partsOf(form, words).sort((a, b) => b.length - a.length);
  const anyPart = `(?:${(form === 'place' ? parts : parts.map(softening)).join('|')})`;
  if (parts.length > 0)
    search.part = new RegExp(
      `${start}(?=\\w\\w)${anyPart}(?:(?:\\.? ve |[ .&-]{1,3})${anyPart})*${end}`,
      'g',
    );
  return search;
}

/** What fits two people, such as a shared surname, must not be filled in as either of them. */
function blankFor(kind: FreeKind, searches: readonly KnownSearch[]): Blank {
  const [first, ...others] = searches
    .map(({ blank }) => blank)
    .filter(({ key, source, ownerId }) => key ?? source ?? ownerId);
  return first && others.every((blank) => isSameData(blank, first)) ? first : { kind };
}

/** The blank for a number, an IBAN or an e-mail address, which the file may know. */
export function blankForCode(kind: FreeKind, typed: string, searches: readonly KnownSearch[]): Blank {
  const codeOf = (words: string[]) => words.join('').slice(kind === 'phone' ? -CODE_ENDING_LENGTH : 0);
  const code = codeOf(wordsIn(typed));
  return blankFor(
    kind,
    searches.filter(({ form, words }) => form === 'code' && codeOf(words) === code),
  );
}

/** Whether agreements use the word beside the same neighbour, as in "her ay" and "sözleşmeden doğan". */
function readsAsWord(passage: Passage, span: Span): boolean {
  const [before, word, after] = [passage.wordBefore(span), passage.restOf(span), passage.wordAfter(span)];
  return (before !== '' && standTogether(before, word)) || (after !== '' && standTogether(word, after));
}

function isWrittenAsName(passage: Passage, span: Span): boolean {
  const hasSeveralWords = wordsIn(passage.restOf(span)).length > 1;
  return hasSeveralWords || passage.isCapitalised(span.start) || passage.hasApostrophe(span);
}

/** Mr Ay is `Ay` and `ay’a`, but "her ay" is every month; and "ticaret" alone is no company. */
function givesAway(passage: Passage, span: Span, { form, words }: KnownSearch): boolean {
  const found = wordsIn(passage.restOf(span));
  const suffix = /^[a-z]*/.exec(passage.rest.slice(span.end))?.[0] ?? '';
  if (found.length === 1 && suffix && isOrdinary(found[0] + suffix)) return false;
  if (found.some(isTelling)) return true;

  if (form === 'personName' || found.some(isWordName))
    return isWrittenAsName(passage, span) || !readsAsWord(passage, span);
  return isWrittenAsName(passage, span) && found.includes(words[0] ?? '');
}

/** A town is not the address that it is a part of, and "barış" may be no Barış, so neither is filled in. */
function blankForPart(passage: Passage, span: Span, blank: Blank): Blank {
  if (blank.kind === 'address') return { kind: 'address' };
  const word = passage.restOf(span);
  const mayBeWord = !isWrittenAsName(passage, span) && (isOrdinary(word) || isWordName(word));
  return mayBeWord ? { kind: 'text' } : blank;
}

/** The longest finds come first, so `Ömer Farazi` is not taken for his sister's surname. */
export function takeKnown(
  passage: Passage,
  searches: readonly KnownSearch[],
  extent: 'whole' | 'part',
): void {
  const finds = searches.flatMap((search) => {
    const pattern = search[extent];
    const spans = pattern ? passage.find(pattern) : [];
    return spans
      .filter((span) => extent === 'whole' || givesAway(passage, span, search))
      .map((span) => ({ ...span, search }));
  });

  for (const find of finds.sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (!passage.isOpen(find)) continue;
    const alike = finds.filter(({ start, end }) => start === find.start && end === find.end);
    const blank = blankFor(
      find.search.blank.kind,
      alike.map(({ search }) => search),
    );
    passage.take(
      find,
      extent === 'part' ? blankForPart(passage, find, blank) : blank,
      extent === 'part' || find.search.words.length === 1,
    );
  }
}
