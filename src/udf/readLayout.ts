import { PAGE } from '../documents/documentBody';
import type { DocumentBody, Paragraph } from '../documents/documentBody';
import { ALIGNMENTS } from './format';
import type { Attributes } from './parseXml';

type Layout = Omit<Paragraph, 'type' | 'runs'>;

const MOST_TAB_STOPS = 64;

/** Zero for what is absent, no number, or longer than the page. */
function points(value: string | undefined): number {
  const length = value === undefined ? 0 : parseFloat(value);
  return Math.abs(length) <= PAGE.height ? length : 0;
}

/** Holds only what differs from a plain left-aligned paragraph. */
export function readLayout({ Alignment, LeftIndent, FirstLineIndent, Hanging, TabSet }: Attributes): Layout {
  const layout: Layout = {};
  const align = Alignment && ALIGNMENTS[Number(Alignment)];
  const leftIndent = points(LeftIndent);
  const firstLineIndent = points(FirstLineIndent);
  const hangingIndent = points(Hanging);

  if (align && align !== 'left') layout.align = align;
  if (leftIndent) layout.leftIndent = leftIndent;
  if (firstLineIndent) layout.firstLineIndent = firstLineIndent;
  if (hangingIndent) layout.hangingIndent = hangingIndent;
  if (TabSet)
    layout.tabStops = TabSet.split(',', MOST_TAB_STOPS)
      .map(points)
      .filter((stop) => stop > 0);
  return layout;
}

export function readSideMargins({ leftMargin, rightMargin }: Attributes): DocumentBody['sideMargins'] {
  const left = points(leftMargin);
  const right = points(rightMargin);
  const usable = left > 0 && right > 0 && left + right < PAGE.width / 2;
  return usable && (left !== PAGE.margin || right !== PAGE.margin) ? { left, right } : undefined;
}

/** The widths in a `columnSpans` attribute, if it has a usable one for each of `count` cells. */
export function readWidths({ columnSpans = '' }: Attributes, count: number): number[] | undefined {
  const widths = columnSpans.split(',', count + 1).map(Number);
  const usable = widths.length === count && widths.every((width) => width > 0 && Number.isFinite(width));
  return usable ? widths : undefined;
}
