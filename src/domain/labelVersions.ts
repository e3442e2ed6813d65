import type { DocumentVersion } from './caseDocument';

export interface LabelledVersion extends DocumentVersion {
  /** `2`, or `2a` and `2b` where two phones each made a second version. */
  label: string;
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** The id settles a tie, so that every phone agrees on which version is current. */
function oldestFirst(a: DocumentVersion, b: DocumentVersion): number {
  return a.number - b.number || (`${a.createdAt}${a.id}` < `${b.createdAt}${b.id}` ? -1 : 1);
}

/** One document's versions, the current one first. */
export function labelVersions(versions: readonly DocumentVersion[]): LabelledVersion[] {
  const sorted = [...versions].sort(oldestFirst);
  const numbers = sorted.map(({ number }) => number);
  const labelled = sorted.map((version, index) => {
    const first = numbers.indexOf(version.number);
    const hasTwin = numbers[first + 1] === version.number;
    return { ...version, label: `${version.number}${hasTwin ? LETTERS.charAt(index - first) : ''}` };
  });
  return labelled.reverse();
}

export function isTwin({ label, number }: LabelledVersion): boolean {
  return label !== String(number);
}
