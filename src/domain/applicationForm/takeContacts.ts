import { splitPhones } from '../phones';
import { isBlank } from './readLines';

export interface Contacts {
  /** The text without its phones and e-mail addresses. */
  rest: string;
  phones: string[];
  emails: string[];
}

const EMAIL = /(?:e-?(?:posta|mail) ?: ?)?([^\s@:,;/()<>]{1,64}@[^\s@:,;/()<>]{0,100}[^\s@:,;/()<>.-])/gi;
/** `Cep Tel : 0500…`, `GSM.0500…` and `(TEL: 0500…)`, whose closing bracket may be missing. */
const LABELLED_PHONES =
  /\(?(?<=^|[ ,;(-])(?:(?:cep|ev|[iİ]ş) ?tel(?:efonu)?|cep|tel(?:efon)?|gsm)(?: no)?(?=[ .:\d])[ .:]{0,4}([\d +(),;/.–-]*)/gi;
const PHONE_CHARACTERS_AT_THE_END = /[\d +(),;/.–-]{10,80}$/;
const PHONE_OPENING = /^\(?(?:0|\+\d|5\d\d|[2-4]\d{9})/;
const WHOLE_PHONE = /^(?:0\d{10}|(?:\+|00)\d{8,15})$/;

/** `(TEL: 000)` stands for none. */
function phonesIn(text: string): string[] {
  return splitPhones(text.replace(/^000+\b/, '')).filter((phone) => /[1-9]/.test(phone));
}

/** Where a list of whole numbers begins that runs to the end. A door number or a postcode before it is not one. */
function startOfBarePhones(text: string): number {
  const tail = PHONE_CHARACTERS_AT_THE_END.exec(text.slice(-80))?.[0] ?? '';
  for (let start = text.length - tail.length; start < text.length; start += 1) {
    const list = text.slice(start);
    const opensNumber = PHONE_OPENING.test(list) && !/\d/.test(text.charAt(start - 1));
    if (opensNumber && splitPhones(list).every((phone) => WHOLE_PHONE.test(phone))) return start;
  }
  return text.length;
}

/** What is left at either end once a phone or a remark has been cut out. */
export function trimSeparators(text: string): string {
  const trimmed = text.replace(/ {2,}/g, ' ').replace(/^[ ,;/.–-]{1,9}|[ ,;/(–-]{1,9}$/g, '');
  return isBlank(trimmed) ? '' : trimmed;
}

function takeEmails(text: string): Contacts {
  const emails: string[] = [];
  if (!text.includes('@')) return { rest: text, phones: [], emails };

  // Without the space, a phone that a hyphen joins to the address would become part of it.
  const rest = text
    .replace(/(\d{7}|\d\d \d\d)-(?=[a-z])/gi, '$1 ')
    .replace(EMAIL, (_match, email: string) => {
      emails.push(email);
      return ' ';
    });
  return { rest, phones: [], emails };
}

/** For a name or an address, which may carry contacts after it. */
export function takeContacts(text: string): Contacts {
  const { rest: withoutEmails, emails } = takeEmails(text);
  const labelled: string[] = [];
  const rest = withoutEmails.replace(LABELLED_PHONES, (match, numbers: string) => {
    // `TEL` is also a word in the names of streets and companies.
    if (!/^\(|:/.test(match) && !/(?:\d\D{0,2}){7}/.test(numbers)) return match;
    labelled.push(numbers);
    return numbers.endsWith('(') ? ' (' : ' ';
  });

  const bareStart = startOfBarePhones(rest);
  const phones = [...labelled, rest.slice(bareStart)].flatMap(phonesIn);
  return { rest: trimSeparators(rest.slice(0, bareStart)), phones, emails };
}

/** For a phone or e-mail field, in which every number is a phone. */
export function readContactField(value: string): Contacts {
  const { rest, emails } = takeEmails(value);
  return {
    rest: trimSeparators(rest.replace(LABELLED_PHONES, '').replace(/[\d+]/g, '')),
    phones: phonesIn(rest),
    emails,
  };
}
