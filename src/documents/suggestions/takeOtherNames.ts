import { plainLetters, wordsIn, type Passage, type Span } from './Passage';
import { FIRST_NAMES, isFamiliar } from './vocabulary';

const FIRST_NAME = new RegExp(`\\b(?:${wordsIn(plainLetters(FIRST_NAMES)).join('|')})\\b`, 'g');
const CAPITALISED_WORD = /(?<![\wÀ-\u1FFF]['’]?)[A-ZÀ-ÞĞİŞ][a-zA-ZÀ-\u1FFF]+/g;
const REST_OF_NAME = /^(?: [A-ZÀ-ÞĞİŞ][a-zß-ÿğış]+)*/;
const TITLE_BEFORE = /\b(?:av|dr|sn|arb)\. ?$/;
const SENTENCE_END = /(?:[.!?:]\s|\n|(?:^|\s)\w\))[\s“"(•–-]*$/;

const NEARBY = 40;

function opensSentence({ text, rest, opensClause }: Passage, { start }: Span): boolean {
  const from = Math.max(0, start - NEARBY);
  const before = (opensClause && from === 0 ? '\n' : '') + text.slice(from, start);
  return SENTENCE_END.test(before) && !TITLE_BEFORE.test(rest.slice(from, start));
}

/** Any word can open a sentence with a capital, so there a name must show itself by a suffix or a surname. */
function showsItselfAsName(passage: Passage, word: Span): boolean {
  if (passage.hasApostrophe(word)) return true;
  const next = word.end + 1;
  if (passage.text[word.end] !== ' ' || !passage.isCapitalised(next)) return false;

  const detail = passage.details.find(({ start }) => start === next);
  const [nextWord = ''] = wordsIn(plainLetters(passage.text.slice(next, next + NEARBY)));
  return detail ? detail.isPart : !isFamiliar(nextWord) || /^(?:bey|hanim)/.test(nextWord);
}

/** Takes the capitalised words after the first one too, since a surname can be any word. */
function takeName(passage: Passage, first: Span): void {
  const name = {
    ...first,
    end: first.end + (REST_OF_NAME.exec(passage.text.slice(first.end))?.[0].length ?? 0),
  };
  passage.take(passage.isOpen(name) ? name : first, { kind: 'name' }, true);
}

/** Takes the names that the file does not know, such as a relative's or a town's. */
export function takeOtherNames(passage: Passage): void {
  for (const firstName of passage.find(FIRST_NAME)) {
    const [, surname = ''] = /^ ([a-z]+)/.exec(passage.rest.slice(firstName.end)) ?? [];
    const end = surname && !isFamiliar(surname) ? firstName.end + 1 + surname.length : firstName.end;
    if (passage.isOpen(firstName)) takeName(passage, { ...firstName, end });
  }

  for (const match of passage.text.matchAll(CAPITALISED_WORD)) {
    const word = { start: match.index, end: match.index + match[0].length };
    if (!passage.isOpen(word) || isFamiliar(passage.restOf(word))) continue;
    if (!opensSentence(passage, word) || showsItselfAsName(passage, word)) takeName(passage, word);
  }
}
