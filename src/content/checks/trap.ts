/** Something that makes an agreement, or one of its clauses, void or unenforceable. */
export interface Trap {
  /** As listed in docs/checks.md. The variants of one trap share it. */
  id: string;
  article: string;
  /**
   * The law in a sentence or two: a note by itself, and the second half of a warning.
   * Where the statute's own text does not settle the point, it speaks of a risk and not of invalidity.
   */
  rule: string;
  /** The short line shown beside a clause that keeps within the limit. */
  passed?: string;
}

/** The limits of a sum, in figures. */
export interface Limits {
  least: string;
  most: string;
}
