import { placeholderOf } from '../../content/templates/catalogue';
import { amountInFiguresAndWords } from '../../domain/amountInWords';
import { fitSuffix } from '../../domain/fitSuffix';
import { capitalise, joinWithAnd } from '../../domain/turkishText';
import type { Value } from '../../domain/value';
import type { Slot } from '../notation/tokens';
import { describeParcel } from '../values/describeParcel';
import { dativeParties, printValue, titledParties } from '../values/printValue';
import { amountsIn, totalsOf } from '../values/totals';
import type { PartiesById } from '../values/valueLookup';
import { valueTable, type ValueTable } from '../values/valueTable';
import type { PlacedPiece, Wording } from './placePieces';

/** `key` is the placeholder that a tap should edit. */
export type Segment =
  | { type: 'text'; text: string }
  | { type: 'value'; key: string; text: string }
  | { type: 'blank'; key: string; label: string };

export type Line = { type: 'paragraph'; segments: Segment[] } | ({ type: 'table'; key: string } & ValueTable);

function isMany(value: Value | undefined): boolean {
  switch (value?.kind) {
    case 'party':
      return value.partyIds.length > 1;
    case 'parcel':
      return value.parcels.length > 1;
    case 'items':
      return value.items.length > 1;
    case 'plan':
      return value.instalments.length > 1;
    case 'count':
      return value.count > 1;
    default:
      return false;
  }
}

function slotText({ view }: Slot, value: Value, parties: PartiesById): string {
  if (view === 'total') return joinWithAnd(totalsOf(amountsIn(value) ?? []).map(amountInFiguresAndWords));
  switch (value.kind) {
    case 'party':
      if (view === 'dative') return dativeParties(value.partyIds, parties);
      return view === 'titled' ? titledParties(value.partyIds, parties) : printValue(value, parties);
    case 'parcel':
      return `${joinWithAnd(value.parcels.map(describeParcel))} olarak tapuya kayıtlı`;
    case 'items':
    case 'plan':
    case 'signing':
      return '';
    default:
      return printValue(value, parties);
  }
}

function startsSentence(before: readonly Segment[]): boolean {
  const last = before.at(-1);
  return !last || (last.type === 'text' && last.text.endsWith('. '));
}

function slotSegment(slot: Slot, before: readonly Segment[], { valueOf, parties, inputs }: Wording): Segment {
  const sources = inputs?.[slot.key] ?? [];
  const key = sources.find((source) => !amountsIn(valueOf(source))) ?? sources[0] ?? slot.key;
  const { label, computed } = placeholderOf(key);

  const value = valueOf(slot.key);
  const text = value ? slotText(slot, value, parties) : '';
  if (!text) return { type: 'blank', key, label };
  if (computed) return { type: 'text', text };

  const opensWithCapacity = slot.view === 'titled' || slot.view === 'dative';
  return { type: 'value', key, text: opensWithCapacity && startsSentence(before) ? capitalise(text) : text };
}

function appendText(segments: Segment[], text: string): void {
  const last = segments.at(-1);
  if (last?.type === 'text') last.text += text;
  else if (last ? text : text.trim()) segments.push({ type: 'text', text: last ? text : text.trimStart() });
}

/** A suffix follows its value's sounds, and a sentence that ends in "Ltd. Şti." gets no second full stop. */
function fittedToValues(segments: readonly Segment[]): Segment[] {
  return segments.map((segment, index) => {
    const before = segments[index - 1];
    if (segment.type !== 'text' || before?.type !== 'value') return segment;
    const text = fitSuffix(before.text, segment.text);
    return { ...segment, text: before.text.endsWith('.') ? text.replace(/^\./, '') : text };
  });
}

export function clauseLines(pieces: readonly PlacedPiece[], wording: Wording): Line[] {
  const lines: Line[] = [];
  let segments: Segment[] = [];

  function endParagraph() {
    if (segments.length > 0) lines.push({ type: 'paragraph', segments: fittedToValues(segments) });
    segments = [];
  }

  function addText(text: string) {
    text.split('\n').forEach((part, index) => {
      if (index > 0) endParagraph();
      appendText(segments, part);
    });
  }

  function addSlot(slot: Slot) {
    const value = wording.valueOf(slot.key);
    const table = value && !slot.view ? valueTable(placeholderOf(slot.key), value, wording.parties) : null;
    if (table) {
      endParagraph();
      lines.push({ type: 'table', key: slot.key, ...table });
    } else {
      segments.push(slotSegment(slot, segments, wording));
    }
  }

  for (const { piece, omitted } of pieces) {
    if (omitted) continue;
    if (piece.type === 'slot') addSlot(piece);
    else if (piece.type === 'plural') addText(isMany(wording.valueOf(piece.key)) ? piece.many : piece.one);
    else addText(piece.text);
  }
  endParagraph();
  return lines;
}
