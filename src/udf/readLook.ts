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

/** Only what the element itself states, so that it can be spread over an inherited look. */
export function readLook(attributes: Attributes): Look {
  const { bold, italic, underline, strikethrough, subscript, superscript, foreground, background } =
    attributes;
  const size = Number(attributes.size);
  const look: Look = {};

  if (bold) look.bold = bold === 'true';
  if (italic) look.italic = italic === 'true';
  if (underline) look.underline = underline === 'true';
  if (strikethrough) look.strikethrough = strikethrough === 'true';
  if (subscript === 'true') look.script = 'sub';
  if (superscript === 'true') look.script = 'super';
  if (size >= 1 && size <= LARGEST_TEXT_SIZE) look.size = size;
  if (foreground) look.colour = hexColour(foreground);
  // A background of 0 is transparent, not black.
  if (background) look.highlight = Number(background) ? hexColour(background) : PAPER;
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
