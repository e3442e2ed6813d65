import type { DisputeType } from '../caseFile';
import type { Day } from '../day';
import type { Party, Representative } from '../party';

/** What the bureau's form states. It has no assignment date, no mediation file number and no mediator. */
export interface ApplicationForm {
  /** The bureau's place, such as `İzmir`. */
  bureau: string;
  /** The bureau's number for the file, `2027/41`. */
  applicationNo: string;
  /** No deadline runs from it. */
  applicationDate: Day | null;
  proposedType: DisputeType | null;
  /** The form's own words for the kind of dispute, from which the type is proposed. */
  typeAsWritten: string;
  subject: string;
  /** The lines that are ticked with an X. */
  claims: string[];
  parties: FormParty[];
  lawyers: FormLawyer[];
  /** For the mediator to read, in the form's order. */
  unreadLines: string[];
}

export type FormRole = 'applicant' | 'respondent';

export interface FormParty extends Pick<
  Party,
  'entityType' | 'name' | 'idNumber' | 'address' | 'phones' | 'email' | 'note'
> {
  role: FormRole;
  /** A clerk remarked on this party, for instance that they have died. The remark is in `note`. */
  flagged: boolean;
}

export interface FormLawyer extends Pick<
  Representative,
  'name' | 'bar' | 'barNo' | 'address' | 'phones' | 'email'
> {
  /** Whom the lawyer acts for, as places in `parties`. */
  partyIndexes: number[];
}

export type FormReading = { ok: true; form: ApplicationForm } | { ok: false; reason: 'notAForm' | 'tooLong' };
