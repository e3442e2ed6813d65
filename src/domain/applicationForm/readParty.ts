import type { FormParty } from './applicationForm';
import { proposeEntityType } from './proposeEntityType';
import { readBarRegistry, readLawyers } from './readLawyers';
import type { NamedLawyer } from './readLawyers';
import { isBlank } from './readLines';
import type { Line } from './readLines';
import type { PartySection } from './splitIntoSections';
import { readContactField, takeContacts } from './takeContacts';
import type { Contacts } from './takeContacts';
import { takeRemarks } from './takeRemarks';

/** What one party's lines have said so far. */
interface Facts {
  name: string;
  address: string;
  idNumber: string;
  isCompany: boolean;
  contacts: Contacts[];
  remarks: string[][];
  /** A party has one number. A company's second, such as MERSİS after tax, goes into the note. */
  furtherNumbers: string[];
  lawyers: NamedLawyer[][];
}

// Each of these returns whether it understood the whole line.

function readNameOrAddress(facts: Facts, key: 'name' | 'address', value: string): boolean {
  if (facts[key] !== '') return false;
  const contacts = takeContacts(value);
  const { rest, remarks } = takeRemarks(contacts.rest);
  facts[key] = rest;
  facts.contacts.push(contacts);
  facts.remarks.push(remarks);
  return true;
}

function readIdentity(facts: Facts, { field, value, text }: Line): boolean {
  const { rest, remarks } = takeRemarks(value);
  const digits = rest.replace(/[ .[\]]/g, '');
  facts.remarks.push(remarks);
  if (/\D/.test(digits)) return false;
  if (!/[1-9]/.test(digits)) return true;

  if (facts.idNumber === '') {
    facts.idNumber = digits;
    facts.isCompany ||= field === 'companyNo';
  } else {
    facts.furtherNumbers.push(text);
  }
  return true;
}

function readContact(facts: Facts, value: string): boolean {
  const contacts = readContactField(value);
  facts.contacts.push(contacts);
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
    contacts: [],
    remarks: [],
    furtherNumbers: [],
    lawyers: [],
  };
  const filled = lines.filter(({ value }) => !isBlank(value));
  const unread = filled.filter((line) => !readField(facts, line));

  const { name, address, idNumber } = facts;
  if (!name && !address && !idNumber) return { lawyers: [], unread: filled };

  const remarks = facts.remarks.flat();
  const [email = '', ...furtherEmails] = new Set(facts.contacts.flatMap(({ emails }) => emails));
  const party: FormParty = {
    role,
    entityType: proposeEntityType(name, idNumber, facts.isCompany),
    name,
    idNumber,
    address,
    phones: [...new Set(facts.contacts.flatMap(({ phones }) => phones))],
    email,
    note: [...new Set([...remarks, ...facts.furtherNumbers, ...furtherEmails])].join('; '),
    flagged: remarks.length > 0,
  };
  return { party, lawyers: facts.lawyers.flat(), unread };
}
