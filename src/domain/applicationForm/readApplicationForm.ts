import { normaliseFileNo } from '../fileNumber';
import type { FormReading } from './applicationForm';
import type { Field } from './labels';
import { proposeType } from './proposeType';
import { readDay } from './readDay';
import { readHead } from './readHead';
import { mergeLawyers } from './readLawyers';
import { isBlank, readLines } from './readLines';
import type { Line } from './readLines';
import { readParty } from './readParty';
import { splitAtNames } from './splitAtNames';
import { splitIntoSections } from './splitIntoSections';

/** In characters. A form with 60 parties has about 15,000. */
export const MAX_FORM_LENGTH = 500_000;

/** In the order in which they are trusted. */
const TYPE_FIELDS: Field[] = ['fileType', 'suitType', 'disputeType'];

const APPLICATION_NO = /^\d{4} ?[-–/] ?\d{1,12}$/;

function readValue({ field, value }: Line): string | null {
  if (field === 'applicationDate') return readDay(value);
  if (field !== 'applicationNo') return value;
  return APPLICATION_NO.test(value) ? normaliseFileNo(value) : null;
}

function readApplication(lines: readonly Line[]) {
  const values = new Map<Field | undefined, string>();
  const unread: Line[] = [];
  for (const line of lines.filter(({ value }) => !isBlank(value))) {
    const value = readValue(line);
    if (value !== null && !values.has(line.field)) values.set(line.field, value);
    else if (value !== values.get(line.field)) unread.push(line);
  }
  return { values, unread };
}

/** Where a second form follows in the same text, its parties must not join the first form's file. */
function endOfFirstForm(lines: readonly Line[]): number {
  const isNumber = ({ field }: Line) => field === 'applicationNo';
  const firstNumber = lines.findIndex(isNumber);
  const details = lines.findIndex(({ headings }) => headings.includes('details'));
  const secondNumber = lines.findIndex(
    (line, index) => isNumber(line) && index > Math.max(firstNumber, details),
  );
  return secondNumber === -1 ? lines.length : secondNumber;
}

/** Reads the bureau's application form from a UDF's text or from pasted text. It never throws. */
export function readApplicationForm(text: string): FormReading {
  if (text.length > MAX_FORM_LENGTH) return { ok: false, reason: 'tooLong' };

  const lines = readLines(text);
  const end = endOfFirstForm(lines);
  const sections = splitIntoSections(lines.slice(0, end));
  const head = readHead(sections.head);
  const application = readApplication(sections.application);
  const readings = sections.parties.flatMap((section) =>
    splitAtNames(section.lines).map((ownLines) => readParty({ ...section, lines: ownLines })),
  );
  const found = readings.flatMap(({ party, lawyers }) => (party ? { party, role: party.role, lawyers } : []));

  const { values } = application;
  const isForm = found.length > 0 || (head.hasTitle && values.has('applicationNo'));
  if (!isForm) return { ok: false, reason: 'notAForm' };

  const typeTexts = TYPE_FIELDS.flatMap((field) => values.get(field) ?? []);
  const unread = new Set([sections, head, application, ...readings].flatMap((part) => part.unread));
  return {
    ok: true,
    form: {
      bureau: head.bureau,
      applicationNo: values.get('applicationNo') ?? '',
      applicationDate: values.get('applicationDate') ?? null,
      proposedType: proposeType(typeTexts),
      typeAsWritten: typeTexts.join('; '),
      subject: values.get('subject') ?? '',
      claims: sections.claims,
      parties: found.map(({ party }) => party),
      lawyers: mergeLawyers(found),
      unreadLines: lines.filter((line, index) => index >= end || unread.has(line)).map((line) => line.text),
    },
  };
}
