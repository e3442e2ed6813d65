import type { FormParty } from './applicationForm';
import { proposeEntityType } from './proposeEntityType';
import { readBarRegistry, readLawyers } from './readLawyers';
import type { NamedLawyer } from './readLawyers';
import { isBlank } from './readLines';
import type { Line } from './readLines';
import type { PartySection } from './splitIntoSections';
import { readContactField, takeContacts } from './takeContacts';
import type { Contacts } from './takeContacts';
import { takeIdNumbers } from './takeIdNumbers';
import { takeRemarks } from './takeRemarks';

/** What one party's lines have said so far. */
interface Facts {
  name: string;
  address: string;
  idNumber: string;
  isCompany: boolean;
  phones: Set<string>;
  emails: Set<string>;
  remarks: string[][];
  /** A party has one number. A company's second, such as MERSİS after tax, goes into the note. */
  furtherNumbers: string[];
  lawyers: NamedLawyer[][];
}

function addContacts(facts: Facts, { phones, emails }: Contacts): void {
  for (const phone of phones) facts.phones.add(phone);
  for (const email of emails) facts.emails.add(email);
}

function addIdNumber(facts: Facts, digits: string, asWritten: string): void {
  facts.idNumber ||= digits;
  if (facts.idNumber !== digits) facts.furtherNumbers.push(asWritten);
}

// Each of these returns whether it understood the whole line.

function readNameOrAddress(facts: Facts, key: 'name' | 'address', value: string): boolean {
  if (facts[key] !== '') return false;
  const numbers = takeIdNumbers(value);
  for (const digits of numbers.idNumbers) addIdNumber(facts, digits, digits);
  const contacts = takeContacts(numbers.rest);
  const { rest, remarks } = takeRemarks(contacts.rest);
  facts[key] = rest;
  addContacts(facts, contacts);
  facts.remarks.push(remarks);
  return true;
}

function readIdentity(facts: Facts, { field, value, text }: Line): boolean {
  const { rest, remarks } = takeRemarks(value);
  const digits = rest.replace(/[ .[\]]/g, '');
  facts.remarks.push(remarks);
  if (/\D/.test(digits)) return false;
  if (!/[1-9]/.test(digits)) return true;

  facts.isCompany ||= facts.idNumber === '' && field === 'companyNo';
  addIdNumber(facts, digits, text);
  return true;
}

function readContact(facts: Facts, value: string): boolean {
  const contacts = readContactField(value);
  addContacts(facts, contacts);
  return contacts.rest === '';
}

function readLawyerLine(facts: Facts, value: string): boolean {
  const lawyers = readLawyers(value);
  facts.lawyers.push(lawyers);
  return lawyers.length > 0 || !/[1-9@]/.test(value);
}

function readBarLine(facts: Facts, value: string): boolean {
  const [lawyer, secondLawyer] = facts.lawyers.at(-1) ?? [];
  const registry = readBarRegistry(value);
  if (!lawyer || secondLawyer || !registry) return false;
  Object.assign(lawyer, registry);
  return true;
}

function readLawyersContact(lawyer: NamedLawyer, { field, value }: Line): boolean {
  const isAddress = field === 'address' && lawyer.address === '';
  const { rest, phones, emails } = field === 'address' ? takeContacts(value) : readContactField(value);
  for (const phone of phones) lawyer.phones.push(phone);
  lawyer.email ||= emails[0] ?? '';
  if (isAddress) lawyer.address = rest;
  return isAddress || rest === '';
}

/**
 * Under a lawyer's name, an address or a phone can be either's. It is the lawyer's where the party has its own
 * already. Otherwise it is the party's, and is shown as unread for the mediator to check.
 */
function readLine(facts: Facts, line: Line): boolean {
  const lawyer = facts.lawyers.at(-1)?.at(-1);
  const { field } = line;
  if (!lawyer || (field !== 'address' && field !== 'phone' && field !== 'email'))
    return readField(facts, line);

  const partyHas = { address: facts.address, phone: facts.phones.size, email: facts.emails.size };
  if (lawyer.address || partyHas[field]) return readLawyersContact(lawyer, line);
  readField(facts, line);
  return false;
}

function readField(facts: Facts, line: Line): boolean {
  switch (line.field) {
    case 'personName':
    case 'companyName':
      facts.isCompany ||= line.field === 'companyName';
      return readNameOrAddress(facts, 'name', line.value);
    case 'address':
      return readNameOrAddress(facts, 'address', line.value);
    case 'nationalId':
    case 'companyNo':
      return readIdentity(facts, line);
    case 'phone':
    case 'email':
      return readContact(facts, line.value);
    case 'lawyer':
      return readLawyerLine(facts, line.value);
    case 'barRegistry':
      return readBarLine(facts, line.value);
    default:
      return false;
  }
}

interface PartyReading {
  /** None under a sub-heading that was left empty. */
  party?: FormParty;
  lawyers: NamedLawyer[];
  unread: Line[];
}

export function readParty({ role, isCompany, lines }: PartySection): PartyReading {
  const facts: Facts = {
    name: '',
    address: '',
    idNumber: '',
    isCompany,
    phones: new Set(),
    emails: new Set(),
    remarks: [],
    furtherNumbers: [],
    lawyers: [],
  };
  const filled = lines.filter(({ value }) => !isBlank(value));
  const unread = filled.filter((line) => !readLine(facts, line));

  const { name, address, idNumber } = facts;
  if (!name && !address && !idNumber) return { lawyers: [], unread: filled };

  const remarks = facts.remarks.flat();
  const [email = '', ...furtherEmails] = facts.emails;
  const party: FormParty = {
    role,
    entityType: proposeEntityType(name, idNumber, facts.isCompany),
    name,
    idNumber,
    address,
    phones: [...facts.phones],
    email,
    note: [...new Set([...remarks, ...facts.furtherNumbers, ...furtherEmails])].join('; '),
    flagged: remarks.length > 0,
  };
  return { party, lawyers: facts.lawyers.flat(), unread };
}
