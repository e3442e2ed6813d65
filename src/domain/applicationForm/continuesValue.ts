import { fold } from '../turkishText';
import type { Field } from './labels';

const FREE_TEXT = new Set<Field | undefined>(['fileType', 'suitType', 'disputeType', 'subject']);

const PAGE_FOOTER = /^(?:sayfa \d+(?: ?\/ ?\d+)?|\d+ \/ \d+)$|uyap bilisim|imza ile imzalan|e-imzalidir/;
const LABEL = /^[a-z ./()-]{2,60}:/;
const LABEL_INSIDE_AN_ADDRESS = /\b(?:no|kat|daire|blok|d|k|pk|tel|cep|gsm)\.? ?:$/;
const OTHER_NUMBER_LABEL = /^(?:vergi|sgk|sicil|ticaret sicil|pasaport|yabanci kimlik|faks|iban|uets)\b/;
const END_OF_A_NAME = /\b(?:sti|sirketi|a\.s)\.?$|\(tel\b/;
const PHONE_AT_THE_END = /(?:\d ?){10}\)?$/;

/** Pasted text wraps long values. An address or free text goes on in an unlabelled line; a name only if it ends there. */
export function continuesValue(field: Field | undefined, lineAbove: string, text: string): boolean {
  const folded = fold(text);
  const unknownLabel = LABEL.exec(folded)?.[0];

  if (PAGE_FOOTER.test(folded)) return false;
  if (field === 'personName' || field === 'companyName')
    return !END_OF_A_NAME.test(fold(lineAbove)) && END_OF_A_NAME.test(folded.split(':', 1)[0] ?? '');
  if (field !== 'address') return FREE_TEXT.has(field) && !unknownLabel;
  // After its phone, only more numbers or an e-mail address can belong to an address.
  if (PHONE_AT_THE_END.test(lineAbove)) return folded.includes('@') || !/[a-z]/.test(folded);
  return (
    !unknownLabel || (LABEL_INSIDE_AN_ADDRESS.test(unknownLabel) && !OTHER_NUMBER_LABEL.test(unknownLabel))
  );
}
