import type { CaseFile } from './caseFile';
import type { Party, Representative } from './party';
import type { Profile } from './profile';
import { derivedId } from './row';
import type { Session } from './session';

// What each optional field holds until the mediator fills it.

export const BLANK_FILE = {
  subTopics: [],
  bureau: '',
  mediationNo: '',
  applicationDate: null,
  manualDeadline: null,
  extended: false,
  subject: '',
  claims: [],
  agreedAmount: null,
  suitCourt: '',
  suitNo: '',
  ending: null,
  status: 'active',
  archivedAt: null,
  trashedAt: null,
} satisfies Partial<CaseFile>;

export const BLANK_PARTY = {
  capacity: null,
  entityType: 'person',
  idNumber: '',
  address: '',
  phones: [],
  email: '',
  withholdingAgent: false,
  note: '',
} satisfies Partial<Party>;

export const BLANK_REPRESENTATIVE = {
  kind: 'lawyer',
  bar: '',
  barNo: '',
  address: '',
  phones: [],
  email: '',
} satisfies Partial<Representative>;

export const BLANK_SESSION = {
  durationMin: 60,
  mode: 'inPerson',
  place: '',
  note: '',
  attendance: {},
} satisfies Partial<Session>;

/** There is one profile, with the same id on every phone. */
export const BLANK_PROFILE: Profile = {
  id: derivedId('profile'),
  updatedAt: new Date(0).toISOString(),
  name: '',
  titles: [],
  registryNo: '',
  idNumber: '',
  city: '',
  address: '',
  phone: '',
  email: '',
  bank: '',
  iban: '',
  publicServant: false,
};
