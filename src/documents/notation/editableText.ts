import { PLACEHOLDERS, placeholderOf } from '../../content/templates/catalogue';
import {
  FREE_KINDS,
  FREE_PLACEHOLDERS,
  freeKey,
  type FreeKind,
} from '../../content/templates/freePlaceholders';
import { fold } from '../../domain/turkishText';
import { parseTokens, SLOT_VIEWS, slotsIn, writeTokens, type Piece, type Token } from './tokens';

// A clause as the mediator edits it, with Turkish labels in place of keys:
//   {{evictionDate}}                    [Tahliye tarihi]
//   {{arrearsItems.total}}              [Ödenmeyen kiralar: toplamı]
//   {{tenant.titled}}                   [Kiracı: sıfatıyla]
//   {{tenant.dative}}                   [Kiracı: kime]
//   {{tenant|kiracıya|kiracılara}}      [kiracıya / kiracılara]
//   {{tenant|kendisi|kendileri}}        [Kiracı: kendisi / kendileri]
//   [[ left out while {{x}} is empty]]  ‹ left out while [X] is empty›

const VIEW_NAMES = { total: 'toplamı', titled: 'sıfatıyla', dative: 'kime' } as const;

const OPTIONAL_PART = /(‹[^‹›]*›)/;
const BRACKETED = /(\[\[[^[\]]*\]\]|\[[^[\]]*\])/;
const LABEL_AND_DETAIL = /^\[([^[\]:]+)(?:: ([^[\]{}|]*))?\]$/;
const TWO_FORMS = /^\[([^[\]{}|:/]+) \/ ([^[\]{}|:/]+)\]$/;

function editableToken(token: Token): string {
  if (token.type === 'text') return token.text;
  if (token.type === 'optional') return `‹${token.pieces.map(editableToken).join('')}›`;

  const { label } = placeholderOf(token.key);
  if (token.type === 'plural') {
    const forms = `${token.one} / ${token.many}`;
    return partyNamedBy(token.one, token.many) === token.key ? `[${forms}]` : `[${label}: ${forms}]`;
  }
  return token.view ? `[${label}: ${VIEW_NAMES[token.view]}]` : `[${label}]`;
}

export function toEditableText(text: string): string {
  return parseTokens(text).map(editableToken).join('');
}

/** A computed choice only picks between clauses, and would print an English word. */
function printableKeysByLabel(): Map<string, string> {
  const printable = [...PLACEHOLDERS].filter(([, { kind, computed }]) => !(computed && kind === 'choice'));
  return new Map(printable.map(([key, { label }]) => [fold(label), key]));
}

let keysByLabel: Map<string, string> | undefined;

function keyLabelled(label: string): string | undefined {
  keysByLabel ??= printableKeysByLabel();
  const declared = keysByLabel.get(fold(label));
  if (declared) return declared;

  const [, name, ordinal = '1'] = /^(.*?)(?: ([1-9]\d{0,2}))?$/.exec(fold(label)) ?? [];
  const kind = FREE_KINDS.find((candidate) => fold(FREE_PLACEHOLDERS[candidate].label) === name);
  return kind && freeKey(kind, Number(ordinal));
}

/** Two forms of a party's own label, such as `kiracıya` and `kiracılara`, need no label before them. */
function partyNamedBy(one: string, many: string): string | undefined {
  const [, stem] = /^(.+?)l[ae]r/.exec(many) ?? [];
  const key = stem && one.startsWith(stem) ? keyLabelled(stem) : undefined;
  return key && placeholderOf(key).kind === 'party' ? key : undefined;
}

/** Brackets around anything but a known label are the mediator's own text. */
function parsePiece(part: string): Piece {
  const [, one = '', many = ''] = TWO_FORMS.exec(part) ?? [];
  const key = partyNamedBy(one, many);
  return key ? { type: 'plural', key, one, many } : parseLabelled(part);
}

function parseLabelled(part: string): Piece {
  const asText: Piece = { type: 'text', text: part };
  const [, label, detail] = LABEL_AND_DETAIL.exec(part) ?? [];
  const key = label && keyLabelled(label);
  if (!key) return asText;

  if (detail === undefined) return { type: 'slot', key };
  const view = SLOT_VIEWS.find((candidate) => VIEW_NAMES[candidate] === detail);
  if (view) return { type: 'slot', key, view };

  const [one = '', many, ...more] = detail.split(' / ');
  return many === undefined || more.length > 0 ? asText : { type: 'plural', key, one, many };
}

function parsePieces(text: string): Piece[] {
  return text.split(BRACKETED).map(parsePiece);
}

function parseEditable(editable: string): Token[] {
  return editable.split(OPTIONAL_PART).flatMap((part): Token[] => {
    const pieces = OPTIONAL_PART.test(part) ? parsePieces(part.slice(1, -1)) : [];
    return slotsIn(pieces).length > 0 ? [{ type: 'optional', pieces }] : parsePieces(part);
  });
}

export function fromEditableText(editable: string): string {
  return writeTokens(parseEditable(editable));
}

/** What to insert at the cursor for one more blank of a kind: `[Tarih]`, or `[Tarih 2]` beside a first. */
export function nextFreeBlank(kind: FreeKind, editable: string): string {
  const taken = new Set(slotsIn(parseEditable(editable)).map(({ key }) => key));
  let ordinal = 1;
  while (taken.has(freeKey(kind, ordinal))) ordinal += 1;
  return editableToken({ type: 'slot', key: freeKey(kind, ordinal) });
}
