/** The one model of a document. The UDF writer, the preview and the PDF all take it. Lengths are in points. */
export interface DocumentBody {
  blocks: Block[];
  header?: Paragraph[];
  footer?: Paragraph[];
}

export type Block = Paragraph | Table | PageBreak;

export interface Run {
  text: string;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  size?: number;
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
