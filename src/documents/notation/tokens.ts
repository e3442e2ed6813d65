export const SLOT_VIEWS = ['total', 'titled', 'dative'] as const;

/** `{{key}}`, or with a view `{{key.total}}` */
export interface Slot {
  type: 'slot';
  key: string;
  view?: (typeof SLOT_VIEWS)[number];
}

/** `{{key|one|many}}` */
interface Plural {
  type: 'plural';
  key: string;
  one: string;
  many: string;
}

export type Piece = { type: 'text'; text: string } | Slot | Plural;

/** What a clause's text is made of. The notation is described on `ClauseTemplate`. */
export type Token = Piece | { type: 'optional'; pieces: Piece[] };

/** An escaped character, a placeholder, or either end of an optional part. */
const MARKUP = /(\\.|\{\{[^{}]*\}\}|\[\[|\]\])/;
const PLACEHOLDER = /^\{\{([\w#]+)(?:\.(total|titled|dative)|\|([^|]*)\|([^|]*))?\}\}$/;

function parsePiece(part: string): Piece {
  if (part.length === 2 && part.startsWith('\\')) return { type: 'text', text: part.slice(1) };

  const [, key, viewName, one, many] = PLACEHOLDER.exec(part) ?? [];
  if (key === undefined) return { type: 'text', text: part };
  if (one !== undefined && many !== undefined) return { type: 'plural', key, one, many };

  const view = SLOT_VIEWS.find((candidate) => candidate === viewName);
  return view ? { type: 'slot', key, view } : { type: 'slot', key };
}

function append(tokens: Token[], piece: Piece): void {
  const last = tokens.at(-1);
  if (last?.type === 'text' && piece.type === 'text') last.text += piece.text;
  else tokens.push(piece);
}

export function parseTokens(text: string): Token[] {
  const tokens: Token[] = [];
  let openPart: Piece[] | null = null;

  for (const part of text.split(MARKUP).filter(Boolean)) {
    if (part === '[[' && !openPart) {
      openPart = [];
      tokens.push({ type: 'optional', pieces: openPart });
    } else if (part === ']]' && openPart) {
      openPart = null;
    } else {
      append(openPart ?? tokens, parsePiece(part));
    }
  }
  return tokens;
}

function writeToken(token: Token): string {
  switch (token.type) {
    case 'text':
      // So that braces and brackets which the mediator typed are never read as notation.
      return token.text.replace(/[\\{}[\]]/g, '\\$&');
    case 'slot':
      return token.view ? `{{${token.key}.${token.view}}}` : `{{${token.key}}}`;
    case 'plural':
      return `{{${token.key}|${token.one}|${token.many}}}`;
    case 'optional':
      return `[[${writeTokens(token.pieces)}]]`;
  }
}

export function writeTokens(tokens: readonly Token[]): string {
  return tokens.map(writeToken).join('');
}

export function slotsIn(pieces: readonly Token[]): Slot[] {
  return pieces.flatMap((token) => {
    if (token.type === 'optional') return slotsIn(token.pieces);
    return token.type === 'slot' ? token : [];
  });
}
