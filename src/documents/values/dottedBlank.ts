/** How a document prints what was left unfilled: room to write it by hand, and what belongs there. */
export function dottedBlank(label: string): string {
  return `……………… (${label})`;
}
