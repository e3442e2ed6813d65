/** The last column of a tabbed line holds the value, so it is kept this much wider than each of the others. */
const LAST_COLUMN_SHARE = 1.35;

/**
 * The widths of columns that would begin at `starts` on a page as wide as they need. A column moves left only where
 * the ones after it would be squeezed, and never for its text, so that lines with the same tab stops stay aligned.
 */
export function tabColumnWidths(starts: readonly number[], width: number): number[] {
  const isIndented = (starts[0] ?? 0) > 0;
  const before = isIndented ? 0.5 : 0;
  const share = width / (before + starts.length - 1 + LAST_COLUMN_SHARE);
  const edges = starts.map((start, index) => Math.min(Math.max(start, 0), (before + index) * share));
  return edges.map((edge, index) => (edges[index + 1] ?? width) - edge);
}
