import { AGREEMENT_SETS } from '../../content/templates/catalogue';
import { CAPACITIES_BY_TYPE } from '../../domain/capacity';
import { MONTH_NAMES } from '../../domain/day';
import { fold } from '../../domain/turkishText';
import { wordsIn } from './Passage';
import { CASE_ENDING } from './shapes';
import { EVERYDAY_WORDS, FORMAL_WORDS, PERSONAL_NAMES, PLACE_NAMES, WORD_NAMES } from './wordLists';

// Every function here takes words in `plainLetters`.

const OPENING_LENGTH = 5;
const SHORTEST_STEM = 3;

const NOUN_ENDING = new RegExp(`^(?:l[iu][kg]?|s[iu]z)?(?:l[ae]r)?(?:s?[iu])?${CASE_ENDING}?$`);
const VERB_ENDING =
  /...(?:[ae]c[ae][kg]|m[iu]st[iu]r|m[ae]kt[ae]|m[ae]l[iu]d[iu]r|[dt][iu]g[iu]|[ae]bil|m[ae]s[iu])/;

function buildVocabulary() {
  const setOf = (text: string) => new Set(wordsIn(fold(text)));
  const clauses = AGREEMENT_SETS.flatMap((set) => set.clauses.flatMap(({ title, text }) => [title, text]));
  const bundled = fold(clauses.join(' ').replace(/\{\{[\w.]+/g, '{'));
  const ordinary = setOf(
    [bundled, ...Object.values(CAPACITIES_BY_TYPE).flat(), ...MONTH_NAMES, FORMAL_WORDS].join(' '),
  );
  return {
    bundled,
    ordinary,
    openings: new Set([...ordinary].map((word) => word.slice(0, OPENING_LENGTH))),
    everyday: setOf(EVERYDAY_WORDS),
    names: setOf(PERSONAL_NAMES + PLACE_NAMES),
    wordNames: setOf(WORD_NAMES),
  };
}

let built: ReturnType<typeof buildVocabulary> | undefined;
const vocabulary = () => (built ??= buildVocabulary());

/** What is left of a word when the endings of a noun are taken off, in each way that they can be. */
function stemsOf(word: string): string[] {
  const stems: string[] = [];
  for (let length = word.length; length >= SHORTEST_STEM; length -= 1)
    if (NOUN_ENDING.test(word.slice(length))) stems.push(word.slice(0, length));
  return stems;
}

/** Whether agreements use this very word. */
export function isOrdinary(word: string): boolean {
  return word.length === 1 || vocabulary().ordinary.has(word);
}

/** Whether it is an ordinary or an everyday word, with or without the endings of a noun. */
export function isCommonNoun(word: string): boolean {
  const isKnown = (stem: string) =>
    vocabulary().everyday.has(stem) || (stem.length > SHORTEST_STEM && isOrdinary(stem));
  return isOrdinary(word) || stemsOf(word).some(isKnown);
}

/** Whether it is a common noun, ends like a verb, or opens like a word that agreements use. */
export function isFamiliar(word: string): boolean {
  const opensAlike = word.length > OPENING_LENGTH && vocabulary().openings.has(word.slice(0, OPENING_LENGTH));
  return opensAlike || isCommonNoun(word) || VERB_ENDING.test(word);
}

/** The common name that a word is, without its suffix. */
export function listedNameIn(word: string): string | undefined {
  const { names } = vocabulary();
  if (isOrdinary(word)) return undefined;
  if (names.has(word)) return word;
  return isFamiliar(word) ? undefined : stemsOf(word).find((stem) => names.has(stem));
}

export function isWordName(word: string): boolean {
  return vocabulary().wordNames.has(word);
}

/** Whether a bundled clause has these two words side by side, whatever the second one's suffix. */
export function standTogether(first: string, second: string): boolean {
  const opening = second.length > OPENING_LENGTH ? second.slice(0, OPENING_LENGTH) : `${second}\\b`;
  return new RegExp(` ${first} ${opening}`).test(vocabulary().bundled);
}
