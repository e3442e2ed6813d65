/** The last column of a tabbed line holds the value, so it is kept this much wider than each of the others. */
const LAST_COLUMN_SHARE = 1.35;
/** As a part of the line. */
const DEEPEST_INDENT = 0.15;

/**
 * The widths of columns that would begin at `starts` on a page as wide as they need. A column moves left only where
 * the ones after it would be squeezed, and never for its text, so that lines with the same tab stops stay aligned.
 */
export function tabColumnWidths(starts: readonly number[], width: number): number[] {
  const indent = Math.min(starts[0] ?? 0, width * DEEPEST_INDENT);
  const share = (width - indent) / (starts.length - 1 + LAST_COLUMN_SHARE);
  const edges = starts.map((start, index) => Math.min(start, indent + index * share));
  return edges.map((edge, index) => (edges[index + 1] ?? width) - edge);
}
