import type { FreeKind } from '../../content/templates/freePlaceholders';
import { isSameData } from '../../domain/isSameData';
import type { KnownDetail } from './knownDetails';
import { plainLetters, wordsIn, type Blank, type Passage, type Span } from './Passage';
import { WORD_END } from './shapes';
import { isOrdinary } from './vocabulary';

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

/** With the words that are abbreviated one time and spelt out the next. */
function partsOf(form: KnownDetail['form'], words: string[]): string[] {
  const named = words.filter((word) => word !== 've');
  switch (form) {
    case 'personName':
      return named;
    case 'companyName':
      return [...named, ...wordsIn('sanayi san. ticaret tic. limited ltd. anonim sirketi sti. a.s.')];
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

  if (words.some(isTelling) || (form !== 'phrase' && words.length > 1))
    search.whole = new RegExp(`\\b${words.join("[\\s.,:;/&()'-]{0,4}")}${WORD_END}`, 'g');

  const parts = partsOf(form, words).sort((a, b) => b.length - a.length);
  const anyPart = `(?:${parts.join('|')})`;
  if (parts.length > 0)
    search.part = new RegExp(
      `\\b(?=\\w\\w)${anyPart}(?:(?:\\.? ve |[ .&-]{1,3})${anyPart})*${WORD_END}`,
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

/** Mr Ay is `Ay` and `ay’a`, but "her ay" is every month; and "ticaret" alone is no company. */
function givesAway(passage: Passage, span: Span, { form, words }: KnownSearch): boolean {
  const found = wordsIn(passage.restOf(span));
  const suffix = /^[a-z]*/.exec(passage.rest.slice(span.end))?.[0] ?? '';
  if (found.length === 1 && suffix && isOrdinary(found[0] + suffix)) return false;
  if (found.some(isTelling)) return true;

  const isWrittenAsName =
    found.length > 1 || passage.isCapitalised(span.start) || passage.hasApostrophe(span);
  return isWrittenAsName && (form === 'personName' || found.includes(words[0] ?? ''));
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
    // A town is not the address that it is a part of.
    const isPartOfAddress = extent === 'part' && blank.kind === 'address';
    passage.take(
      find,
      isPartOfAddress ? { kind: 'address' } : blank,
      extent === 'part' || find.search.words.length === 1,
    );
  }
}
