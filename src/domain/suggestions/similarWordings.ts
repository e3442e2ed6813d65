import { similarity } from '../similarity';

// Every function here takes a wording's `lettersOf`.

export const SIMILAR_FROM = 0.8;

/** Whether four in five of the longer wording's letters need no edit to become the other wording. */
export function areSimilar(a: string, b: string): boolean {
  const mostAlike = Math.min(a.length, b.length) / Math.max(a.length, b.length);
  return mostAlike >= SIMILAR_FROM && similarity(a, b) >= SIMILAR_FROM;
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
