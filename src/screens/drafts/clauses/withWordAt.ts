/** Inserts a word at the cursor, with a space on each side that needs one. Gives the cursor's place after it. */
export function withWordAt(text: string, cursor: number, word: string): { text: string; cursor: number } {
  const [before, after] = [text.slice(0, cursor), text.slice(cursor)];
  const start = /[^\s(“‹]$/.test(before) ? `${before} ${word}` : before + word;
  return { text: /^[^\s.,;:)”›]/.test(after) ? `${start} ${after}` : start + after, cursor: start.length };
}
