/**
 * The paper keeps text readable instead of shrinking an A4 page to the screen, so lengths on the page turn into
 * lengths on the screen in two ways.
 */
export interface Scale {
  /** For the size of text and pictures. */
  text: number;
  /** For places across the page, such as an indent. */
  across: number;
}

/** Where something is drawn: the whole paper, a table's cell or a tabbed line's column. */
export interface Room {
  width: number;
  scale: Scale;
}
