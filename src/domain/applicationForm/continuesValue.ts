import { fold } from '../turkishText';
import type { Field } from './labels';

const FREE_TEXT = new Set<Field | undefined>(['fileType', 'suitType', 'disputeType', 'subject']);

const PAGE_NUMBER = /^(?:sayfa \d+(?: ?\/ ?\d+)?|\d+ \/ \d+)$/;
const LABEL = /^[a-z ./()-]{2,60}:/;
const LABEL_INSIDE_AN_ADDRESS = /\b(?:no|kat|daire|blok|d|k|pk|tel|cep|gsm)\.? ?:$/;
const PHONE_AT_THE_END = /(?:\d ?){10}\)?$/;

/** Pasted text wraps long values. Only an address or free text goes on in an unlabelled line. */
export function continuesValue(field: Field | undefined, lineAbove: string, text: string): boolean {
  const folded = fold(text);
  const unknownLabel = LABEL.exec(folded)?.[0];

  if (PAGE_NUMBER.test(folded)) return false;
  if (field !== 'address') return FREE_TEXT.has(field) && !unknownLabel;
  // After its phone, only more numbers or an e-mail address can belong to an address.
  if (PHONE_AT_THE_END.test(lineAbove)) return folded.includes('@') || !/[a-z]/.test(folded);
  return !unknownLabel || LABEL_INSIDE_AN_ADDRESS.test(unknownLabel);
}
