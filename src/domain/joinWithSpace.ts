/** With a space between them, unless one is there already or punctuation wants none. */
export function joinWithSpace(left: string, right: string): string {
  const needsSpace = /[^\s(“‹]/.test(left.slice(-1)) && /^[^\s.,;:!?)”›]/.test(right);
  return needsSpace ? `${left} ${right}` : left + right;
}
