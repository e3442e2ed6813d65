import { joinWithSpace } from '../joinWithSpace';
import { lettersOf, similarity } from '../similarity';
import { spokenLetters } from './spokenLetters';

/** One result of a recogniser. It may correct the one before it, repeat and extend it, or start afresh. */
export interface Recognition {
  text: string;
  isFinal: boolean;
}

/** All that one dictation has heard. */
export interface Transcript {
  /** Phrases that the recogniser will not send again. */
  closed: string[];
  /** Its latest result. */
  words: string[];
  isFinal: boolean;
  /** After how many `spokenLetters` the speaker paused. A count of words would slip when two become one. */
  pauses: number[];
}

export interface Phrases {
  finished: string[];
  /** What is being said now, and may still change. */
  unfinished: string;
}

export const NOTHING_HEARD: Transcript = { closed: [], words: [], isFinal: false, pauses: [] };

/** A recogniser corrects a few letters of what it repeats, and more of what is still being said. */
const REPEATED_FROM = 0.7;
const CORRECTED_FROM = 0.4;
/** Fewer words can be corrected beyond recognition. */
const FEWEST_STEADY_WORDS = 3;
const MOST_LETTERS_COMPARED = 80;

/** The number of words whose letters come nearest to this many. */
function wordCountAt(words: readonly string[], letterCount: number): number {
  let end = 0;
  const next = words.findIndex((word, index) => {
    const { length } = spokenLetters([word]);
    end += length;
    return index > 0 && end - length / 2 > letterCount;
  });
  return next === -1 ? words.length : next;
}

/** Figures that are grouped anew, as in a phone number, read aloud differently and are still the same. */
function regroupsFigures(before: readonly string[], words: readonly string[]): boolean {
  const written = lettersOf(before.join(''));
  return /\d/.test(written) && lettersOf(words.join('')).startsWith(written);
}

/** No event says that a result starts afresh, and some iPhones do it without a final result first. */
function startsAfresh(last: Transcript, words: string[], isFinal: boolean): boolean {
  const [lastLength, length] = [spokenLetters(last.words).length, spokenLetters(words).length];
  const compared = Math.min(lastLength, length, MOST_LETTERS_COMPARED);
  const openingOf = (all: string[]) => spokenLetters(all.slice(0, wordCountAt(all, compared)));
  const likeness = similarity(openingOf(last.words), openingOf(words));

  if (last.isFinal) {
    const saysOneWordAgain = words.length === 1 && !isFinal;
    return likeness < 1 || length < lastLength || saysOneWordAgain;
  }

  if (regroupsFigures(last.words, words)) return false;

  const isMuchShorter = words.length <= last.words.length / 2 && length < lastLength;
  const followsPause = phrasesOf(last).unfinished === '';
  if (followsPause && !isFinal) return likeness < REPEATED_FROM || isMuchShorter;

  if (last.words.length < FEWEST_STEADY_WORDS && !(followsPause && isMuchShorter)) return false;
  return likeness < (isMuchShorter ? REPEATED_FROM : CORRECTED_FROM);
}

export function phrasesOf({ closed, words, pauses }: Transcript): Phrases {
  const finished = [...closed];
  let rest = words;
  let letterCount = 0;
  for (const pause of pauses) {
    const phrase = rest.slice(0, wordCountAt(rest, pause - letterCount));
    if (phrase.length > 0) finished.push(phrase.reduce(joinWithSpace));
    rest = rest.slice(phrase.length);
    letterCount += spokenLetters(phrase).length;
  }
  return { finished, unfinished: rest.reduce(joinWithSpace, '') };
}

export function afterPause(transcript: Transcript): Transcript {
  const { words, pauses } = transcript;
  return phrasesOf(transcript).unfinished
    ? { ...transcript, pauses: [...pauses, spokenLetters(words).length] }
    : transcript;
}

/** A recogniser that is started again remembers nothing. */
export function afterRestart(transcript: Transcript): Transcript {
  return { ...NOTHING_HEARD, closed: phrasesOf(afterPause(transcript)).finished };
}

export function afterResult(transcript: Transcript, { text, isFinal }: Recognition): Transcript {
  const words = text.split(/ |(?<=\n)/).filter(Boolean);
  // An empty final result ends the phrase, and must not erase it.
  if (words.length === 0) return isFinal ? afterPause({ ...transcript, isFinal }) : transcript;

  const { closed, pauses } = startsAfresh(transcript, words, isFinal) ? afterRestart(transcript) : transcript;
  const heard = { closed, words, isFinal, pauses };
  return isFinal ? afterPause(heard) : heard;
}
