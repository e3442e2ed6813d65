import { SaxesParser } from 'saxes';
import { MAX_DEPTH, MAX_MARKUP_CHARACTERS, MAX_PIECES } from './limits';
import { UdfError } from './UdfError';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  name: string;
  attributes: Attributes;
  children: XmlElement[];
  /** Its own text and CDATA, without its children's. */
  text: string;
  /** How many characters of the source it spans. */
  size: number;
}

function hasTooMuchMarkup(xml: string): boolean {
  if (xml.length <= MAX_MARKUP_CHARACTERS) return false;
  const markup = /[<&"'[\]?\t\n\r\u0085\u2028-]/g;
  let count = 0;
  while (count <= MAX_MARKUP_CHARACTERS && markup.test(xml)) count += 1;
  return count > MAX_MARKUP_CHARACTERS;
}

/**
 * Returns the document, whose one child is the root. saxes loads no DTD, and its time is linear on Hermes, where a
 * parser that slices off "the rest of the input" at each step is quadratic.
 */
export function parseXml(xml: string): XmlElement {
  if (hasTooMuchMarkup(xml)) throw new UdfError('contentTooLarge');

  const document: XmlElement = { name: '', attributes: {}, children: [], text: '', size: 0 };
  const ancestors: XmlElement[] = [];
  const starts: number[] = [];
  let current = document;
  let endOfLastTag = 0;
  let pieces = 0;

  function countPiece() {
    pieces += 1;
    if (pieces > MAX_PIECES) throw new UdfError('contentTooLarge');
  }

  function addText(text: string) {
    current.text += text;
  }

  const parser = new SaxesParser();
  parser.on('attribute', countPiece);
  parser.on('opentag', ({ name, attributes }) => {
    countPiece();
    if (ancestors.length >= MAX_DEPTH) throw new UdfError('invalid');
    const element: XmlElement = { name, attributes, children: [], text: '', size: 0 };
    current.children.push(element);
    ancestors.push(current);
    current = element;
    starts.push(endOfLastTag);
    endOfLastTag = parser.position;
  });
  parser.on('closetag', () => {
    endOfLastTag = parser.position;
    current.size = endOfLastTag - (starts.pop() ?? 0);
    current = ancestors.pop() ?? document;
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(xml).close();
  return document;
}

export function childNamed(parent: XmlElement, name: string): XmlElement | undefined {
  return parent.children.find((child) => child.name === name);
}

/** In document order. */
export function descendantsOf(parent: XmlElement, found: XmlElement[] = []): XmlElement[] {
  for (const child of parent.children) {
    found.push(child);
    if (child.children.length > 0) descendantsOf(child, found);
  }
  return found;
}
