import { lettersOf, similarity } from '../similarity';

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
  /** After how many of `words` the speaker paused. */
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
const MOST_WORDS_COMPARED = 12;

/** No event says that a result starts afresh, and some iPhones do it without a final result first. */
function startsAfresh(last: Transcript, words: string[], isFinal: boolean): boolean {
  const compared = Math.min(last.words.length, words.length, MOST_WORDS_COMPARED);
  const openingOf = (all: string[]) => lettersOf(all.slice(0, compared).join(''));
  const likeness = similarity(openingOf(last.words), openingOf(words));

  if (last.isFinal) {
    const saysOneWordAgain = words.length === 1 && !isFinal;
    return likeness < 1 || words.length < last.words.length || saysOneWordAgain;
  }

  const isMuchShorter = words.length <= last.words.length / 2;
  const followsPause = last.pauses.includes(last.words.length);
  if (followsPause && !isFinal) return likeness < REPEATED_FROM || isMuchShorter;

  const turnedIntoFigures = /\d/.test(openingOf(words));
  if (turnedIntoFigures || last.words.length < FEWEST_STEADY_WORDS) return false;
  return likeness < (isMuchShorter ? REPEATED_FROM : CORRECTED_FROM);
}

export function phrasesOf({ closed, words, pauses }: Transcript): Phrases {
  const between = (from: number | undefined, to?: number) => words.slice(from, to).join(' ');
  return {
    finished: [...closed, ...pauses.map((pause, index) => between(pauses[index - 1], pause))],
    unfinished: between(pauses.at(-1)),
  };
}

export function afterPause(transcript: Transcript): Transcript {
  const { words, pauses } = transcript;
  return words.length > (pauses.at(-1) ?? 0)
    ? { ...transcript, pauses: [...pauses, words.length] }
    : transcript;
}

/** A recogniser that is started again remembers nothing. */
export function afterRestart(transcript: Transcript): Transcript {
  return { ...NOTHING_HEARD, closed: phrasesOf(afterPause(transcript)).finished };
}

export function afterResult(transcript: Transcript, { text, isFinal }: Recognition): Transcript {
  const words = text.split(' ').filter(Boolean);
  // An empty final result ends the phrase, and must not erase it.
  if (words.length === 0) return isFinal ? afterPause({ ...transcript, isFinal }) : transcript;

  const { closed, pauses } = startsAfresh(transcript, words, isFinal) ? afterRestart(transcript) : transcript;
  const heard = { closed, words, isFinal, pauses: pauses.filter((pause) => pause <= words.length) };
  return isFinal ? afterPause(heard) : heard;
}
