import { joinWithSpace } from '../../../domain/joinWithSpace';

/** Inserts a word at the cursor, with a space on each side that needs one. Gives the cursor's place after it. */
export function withWordAt(text: string, cursor: number, word: string): { text: string; cursor: number } {
  const start = joinWithSpace(text.slice(0, cursor), word);
  return { text: joinWithSpace(start, text.slice(cursor)), cursor: start.length };
}
