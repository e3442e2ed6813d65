/** For plain data that one piece of code builds, so that its fields come in one order. */
export function isSameData(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
