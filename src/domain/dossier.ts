import type { CaseFile } from './caseFile';
import type { Contact } from './contacts/contact';
import type { Party, Representative } from './party';
import type { Profile } from './profile';
import type { Session } from './session';

/** A file with its people and sessions: what File detail shows and what documents are written from. */
export interface Dossier {
  file: CaseFile;
  /** Applicants, then respondents, then those who only sign; each group in the order entered. */
  parties: Party[];
  representatives: Representative[];
  /** Earliest first. */
  sessions: Session[];
  /** The contact log, earliest first. */
  contacts: Contact[];
  profile: Profile;
}
