import { BODY_TEXT_SIZE } from '../documents/documentBody';
import type { Run } from '../documents/documentBody';
import type { Attributes } from './parseXml';

export type Look = Omit<Run, 'text' | 'picture'>;

const LARGEST_TEXT_SIZE = 200;
const INK = '#000000';
const PAPER = '#ffffff';

/** The file holds a colour as a signed 32-bit ARGB number. */
function hexColour(argb: string): string {
  return `#${(Number(argb) & 0xffffff).toString(16).padStart(6, '0')}`;
}

/** A background of 0 is transparent, not black. */
function highlightColour(argb: string): string {
  return Number(argb) ? hexColour(argb) : PAPER;
}

/** What the element itself states, and for the rest what it inherits. */
export function readLook(attributes: Attributes, inherited: Look = {}): Look {
  const { bold, italic, underline, strikethrough, subscript, superscript, size, foreground, background } =
    attributes;
  const points = size ? Number(size) : 0;
  const look: Look = {
    bold: bold ? bold === 'true' : inherited.bold,
    italic: italic ? italic === 'true' : inherited.italic,
    underline: underline ? underline === 'true' : inherited.underline,
    strikethrough: strikethrough ? strikethrough === 'true' : inherited.strikethrough,
    script: inherited.script,
    size: points >= 1 && points <= LARGEST_TEXT_SIZE ? points : inherited.size,
    colour: foreground ? hexColour(foreground) : inherited.colour,
    highlight: background ? highlightColour(background) : inherited.highlight,
  };
  if (subscript === 'true') look.script = 'sub';
  if (superscript === 'true') look.script = 'super';
  return look;
}

/** A run that holds only what differs from plain body text. */
export function styledRun(text: string, look: Look): Run {
  const run: Run = { text };
  if (look.bold) run.bold = true;
  if (look.italic) run.italic = true;
  if (look.underline) run.underline = true;
  if (look.strikethrough) run.strikethrough = true;
  if (look.script) run.script = look.script;
  if (look.size && look.size !== BODY_TEXT_SIZE) run.size = look.size;
  if (look.colour && look.colour !== INK) run.colour = look.colour;
  if (look.highlight && look.highlight !== PAPER) run.highlight = look.highlight;
  return run;
}
