/** The one model of a document. The UDF writer, the preview and the PDF all take it. Lengths are in points. */
export interface DocumentBody {
  blocks: Block[];
  header?: Paragraph[];
  footer?: Paragraph[];
  /** An imported file's own, where they are not `PAGE.margin`: what is placed with tabs fits only between them. */
  sideMargins?: { left: number; right: number };
}

export type Block = Paragraph | Table | PageBreak;

/** A4, with the 2.5 cm margins of a court document. */
export const PAGE = { width: 595.28, height: 841.89, margin: 70.875 };

export const TEXT_AREA = { width: PAGE.width - 2 * PAGE.margin, height: PAGE.height - 2 * PAGE.margin };

/** The size of a run that states none. */
export const BODY_TEXT_SIZE = 12;

export interface Run extends ImportedLook {
  text: string;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  size?: number;
}

/** What only a file from another editor holds. It is shown and printed, but the UDF writer leaves it out. */
interface ImportedLook {
  strikethrough?: boolean;
  script?: 'sub' | 'super';
  /** `#rrggbb` */
  colour?: string;
  /** `#rrggbb` */
  highlight?: string;
  /** Drawn in place of the run, whose text is then empty. */
  picture?: Picture;
}

export interface Picture {
  /** A `data:` address of a PNG or JPEG. */
  uri: string;
  width: number;
  height: number;
}

export type Alignment = 'left' | 'center' | 'right' | 'justify';

export interface Paragraph {
  type: 'paragraph';
  /** None in an empty line. */
  runs: Run[];
  align?: Alignment;
  leftIndent?: number;
  firstLineIndent?: number;
  /** How far the lines after the first are set in. */
  hangingIndent?: number;
  tabStops?: number[];
}

export interface Cell {
  blocks: Block[];
  /** In place of its column's width, on every cell of an imported row that has merged cells. */
  width?: number;
}

export interface Table {
  type: 'table';
  bordered: boolean;
  /** Relative to each other. */
  columnWidths: number[];
  rows: Cell[][];
}

export interface PageBreak {
  type: 'pageBreak';
}
