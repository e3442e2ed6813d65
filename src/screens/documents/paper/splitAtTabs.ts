import { TEXT_AREA, type Paragraph, type Run } from '../../../documents/documentBody';
import { textWidth } from './textWidth';

const DEFAULT_TAB = 72;

/** A tab, or the row of spaces with which many people place text instead. */
const GAP = /(\t+| {4,})/;

/** Text that begins at its own place on a line. */
export interface Stretch {
  /** In points from the paragraph's left indent. */
  start: number;
  runs: Run[];
}

function nextStop(position: number, tabStops: readonly number[]): number {
  return tabStops.find((stop) => stop > position) ?? (Math.floor(position / DEFAULT_TAB) + 1) * DEFAULT_TAB;
}

function positionAfter(gap: Run, from: number, tabStops: readonly number[]): number {
  let position = from;
  for (const character of gap.text) {
    if (character === ' ') position += textWidth([{ ...gap, text: character }]);
    else position = nextStop(position, tabStops);
  }
  return position;
}

/**
 * Works out where the paragraph's tabs put its text on the printed page, since React Native has no tab stops. An
 * empty line has no stretch.
 */
export function splitAtTabs({ runs, tabStops = [], firstLineIndent = 0 }: Paragraph): Stretch[] {
  const wraps = textWidth(runs) > TEXT_AREA.width;
  const stretches: Stretch[] = [];
  let open: Stretch | undefined;
  let position = Math.max(firstLineIndent, 0);

  const pieces = runs.flatMap((run) => run.text.split(GAP).map((text) => ({ ...run, text })));
  for (const piece of pieces) {
    const isBlank = piece.text.trim() === '' && !piece.picture;
    if (!isBlank && !open) {
      open = { start: position, runs: [] };
      stretches.push(open);
    }

    if (!GAP.test(piece.text)) {
      open?.runs.push(piece);
      position += textWidth([piece]);
    } else if (open && wraps && position > TEXT_AREA.width / 2) {
      // What comes before is no label, and a new column would tear a sentence in two.
      open.runs.push({ ...piece, text: ' ' });
    } else {
      open = undefined;
      position = positionAfter(piece, position, tabStops);
    }
  }
  return stretches;
}
