import { BODY_TEXT_SIZE } from '../documents/documentBody';
import type { Run } from '../documents/documentBody';
import type { Attributes } from './parseXml';

export type Look = Omit<Run, 'text' | 'picture'>;

const FLAGS = ['bold', 'italic', 'underline', 'strikethrough'] as const;
const LARGEST_TEXT_SIZE = 200;
const INK = '#000000';
const PAPER = '#ffffff';

/** The file holds a colour as a signed 32-bit ARGB number. */
function hexColour(argb: string): string {
  return `#${(Number(argb) & 0xffffff).toString(16).padStart(6, '0')}`;
}

/** Only what the element itself states, so that it can be spread over an inherited look. */
export function readLook(attributes: Attributes): Look {
  const { subscript, superscript, foreground, background } = attributes;
  const size = Number(attributes.size);
  const look: Look = {};

  for (const flag of FLAGS) if (attributes[flag]) look[flag] = attributes[flag] === 'true';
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
  for (const flag of FLAGS) if (look[flag]) run[flag] = true;
  if (look.script) run.script = look.script;
  if (look.size && look.size !== BODY_TEXT_SIZE) run.size = look.size;
  if (look.colour && look.colour !== INK) run.colour = look.colour;
  if (look.highlight && look.highlight !== PAPER) run.highlight = look.highlight;
  return run;
}
