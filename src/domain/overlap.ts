/** Whether any id is in both lists. */
export function overlap(ids: readonly string[], otherIds: readonly string[]): boolean {
  const others = new Set(otherIds);
  return ids.some((id) => others.has(id));
}
