import { fold } from '../turkishText';
import type { FormRole } from './applicationForm';
import { continuesValue } from './continuesValue';
import type { Field, Heading } from './labels';
import { isBlank } from './readLines';
import type { Line } from './readLines';

/** The fields under one heading or sub-heading. */
export interface PartySection {
  role: FormRole;
  isCompany: boolean;
  lines: Line[];
}

interface Sections {
  /** The unlabelled lines above the first heading. */
  head: Line[];
  parties: PartySection[];
  /** The fields about the application itself, wherever they stand. */
  application: Line[];
  claims: string[];
  unread: Line[];
}

/** The tail is the declaration, the signatures and the bureau's footer, none of which is wanted. */
type Part = 'head' | 'parties' | 'details' | 'tail';

const APPLICATION_FIELDS = new Set<Field | undefined>([
  'applicationNo',
  'applicationDate',
  'fileType',
  'suitType',
  'disputeType',
  'otherSideKnows',
  'subject',
]);

const RETYPED_RESPONDENT_HEADING = /^(?:\w{1,3} ?[.)-] ?)?(?:karsi|diger) taraf\w*(?:[ -]\S+){0,2} ?:?$/;
const DECLARATION = /^baskaca bir usul/;
const SIGNATURE_CAPTION = /^(?:basvurucu|basvuran|basvuru sahibi)(?: vekili)?$/;
const FOOTER = /ayr[ıiİ]nt[ıiİ]l[ıiİ] b[ıiİ]lg[ıiİ] [ıiİ][çc][ıiİ]n/i;
const TICK = / (?:x|\(x\)|\[x\])$/i;

function opensTail({ field, text }: Line, part: Part): boolean {
  if (part === 'head') return false;
  const folded = field ? '' : fold(text);
  if (field === 'closing' || DECLARATION.test(folded)) return true;
  if (part !== 'details') return false;
  return field === 'remark' || field === 'address' || SIGNATURE_CAPTION.test(folded) || FOOTER.test(text);
}

/** In text from a PDF, a page's footer can fall among a party's lines. Its address is the bureau's. */
function isFooter(line: Line, next: Line | undefined): boolean {
  const footerGoesOn = next !== undefined && next.field !== 'address' && FOOTER.test(next.text);
  return FOOTER.test(line.text) || (line.field === 'address' && footerGoesOn);
}

/** Were a heading such as `B) KARŞI TARAF` passed over, the respondents under it would become applicants. */
function isRetypedHeading({ field, headings, text }: Line, part: Part): boolean {
  return part === 'parties' && !field && headings.length === 0 && RETYPED_RESPONDENT_HEADING.test(fold(text));
}

function enter(heading: Heading, parties: PartySection[]): Part {
  if (heading === 'details') return 'details';
  const role = heading === 'person' || heading === 'company' ? parties.at(-1)?.role : heading;
  if (!role) return 'head';
  parties.push({ role, isCompany: heading === 'company', lines: [] });
  return 'parties';
}

/** Also adds each wrapped line to the value that it continues. */
export function splitIntoSections(lines: readonly Line[]): Sections {
  const sections: Sections = { head: [], parties: [], application: [], claims: [], unread: [] };
  let part: Part = 'head';
  // The field that the next line may continue. A blank value stays blank.
  let openField: Line | undefined;

  lines.forEach((line, index) => {
    const fieldAbove = line.headings.length === 0 ? openField : undefined;
    openField = undefined;
    for (const heading of line.headings) part = enter(heading, sections.parties);
    if (!line.field && isBlank(line.value)) return;
    if (opensTail(line, part)) part = 'tail';

    if (APPLICATION_FIELDS.has(line.field)) {
      sections.application.push(line);
      openField = isBlank(line.value) ? undefined : line;
    } else if (part === 'tail') {
      return;
    } else if (isRetypedHeading(line, part)) {
      enter('respondent', sections.parties);
      sections.unread.push(line);
    } else if (isFooter(line, lines[index + 1]) || (line.field && part !== 'parties')) {
      sections.unread.push(line);
    } else if (line.field) {
      sections.parties.at(-1)?.lines.push(line);
      openField = isBlank(line.value) ? undefined : line;
    } else if (part === 'details' && TICK.test(line.text)) {
      sections.claims.push(line.text.replace(TICK, ''));
    } else if (fieldAbove && continuesValue(fieldAbove.field, lines[index - 1]?.text ?? '', line.text)) {
      fieldAbove.value += ` ${line.text}`;
      fieldAbove.text += ` ${line.text}`;
      openField = fieldAbove;
    } else {
      (part === 'head' ? sections.head : sections.unread).push(line);
    }
  });
  return sections;
}
