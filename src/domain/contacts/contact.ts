import type { ClockTime, Day } from '../day';
import type { RepresentativeKind } from '../party';
import type { FileRow } from '../row';

export const CONTACT_MEANS = ['call', 'sms', 'messageApp', 'email', 'post'] as const;
export type ContactMeans = (typeof CONTACT_MEANS)[number];

/** `reached` takes a reply, or a record of delivery or access (Tarife 1/3-a). The others say why there is none. */
export const CONTACT_RESULTS = ['reached', 'noAnswer', 'undelivered', 'wrongDetails'] as const;
export type ContactResult = (typeof CONTACT_RESULTS)[number];

export interface ContactPerson {
  id: string;
  name: string;
  /** Null for a party. */
  kind: RepresentativeKind | null;
  /** The party itself, or those whom a representative acts for. */
  partyIds: string[];
}

/** One attempt to reach a party or a representative: a line of the contact log. */
export interface Contact extends FileRow {
  /** As they were then, so that the attempt can still be told after a lawyer has left the file. */
  person: ContactPerson;
  day: Day;
  time: ClockTime;
  means: ContactMeans;
  /** The number or address that was tried. */
  target: string;
  /** Null until the mediator says. The app cannot see whether a call was placed or a message sent. */
  result: ContactResult | null;
  /** Such as a tracking number. It is printed with the attempt. */
  remark: string;
}
