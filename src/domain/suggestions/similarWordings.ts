import { similarity } from '../similarity';

// Every function here takes a wording's `lettersOf`.

const SIMILAR_FROM = 0.8;

const SYLLABLE = /[^aeiou]?[aeiou](?:[^aeiou](?![aeiou]))*|./g;

const syllablesOf = (letters: string): string[] => letters.match(SYLLABLE) ?? [];

/** Whether four in five of the longer wording's syllables need no edit to become the other wording. */
export function areSimilar(a: string, b: string): boolean {
  const [first, second] = [syllablesOf(a), syllablesOf(b)];
  if (Math.min(first.length, second.length) / Math.max(first.length, second.length) < SIMILAR_FROM)
    return false;

  // `similarity` compares characters, so each syllable is written as one.
  const signs = new Map<string, string>();
  function signOf(syllable: string): string {
    const sign = signs.get(syllable) ?? String.fromCharCode(signs.size);
    signs.set(syllable, sign);
    return sign;
  }
  return similarity(first.map(signOf).join(''), second.map(signOf).join('')) >= SIMILAR_FROM;
}

/**
 * Each syllable with the one before it; a pair that recurs is numbered. An edit spoils two pairs at most, so
 * similar wordings have at least 60% of the longer one's pairs in common.
 */
export function syllablePairsOf(letters: string): string[] {
  const counts = new Map<string, number>();
  return syllablesOf(letters).map((syllable, index, all) => {
    const pair = (all[index - 1] ?? '') + syllable;
    const count = (counts.get(pair) ?? 0) + 1;
    counts.set(pair, count);
    return `${pair} ${count}`;
  });
}

/** Any two similar wordings end up in one group, so the groups do not depend on the order of learning. */
export function groupsOf<Wording extends { letters: string }>(wordings: readonly Wording[]): Wording[][] {
  const ungrouped = new Set(wordings);
  const groups: Wording[][] = [];

  for (const first of ungrouped) {
    ungrouped.delete(first);
    const group = [first];
    for (const member of group) {
      const joining = [...ungrouped].filter(({ letters }) => areSimilar(letters, member.letters));
      joining.forEach((wording) => ungrouped.delete(wording));
      group.push(...joining);
    }
    groups.push(group);
  }
  return groups;
}
