import type { RecordType } from '../../content/records/documentSets';
import { GROUND_KEYS } from '../../content/records/grounds';
import { claimsOf, placeholderOf } from '../../content/templates/catalogue';
import type { Dossier } from '../../domain/dossier';
import { hasBothSides, type Party } from '../../domain/party';
import { isProfileComplete } from '../../domain/profile';
import type { Field } from '../draft/fields';
import { isComplete } from './meeting';
import type { RenderedRecord } from './renderRecord';

const DRAWING_UP = ['recordDate', 'recordPlace'];

/** What the mediator confirms just before generating, and so is not asked for earlier. */
export const CONFIRMED_KEYS: Record<RecordType, readonly string[]> = {
  determinationRecord: DRAWING_UP,
  informationRecord: DRAWING_UP,
  invitationLetter: [],
  firstSessionRecord: DRAWING_UP,
  finalRecord: ['processEndDate', 'talksMinutes', ...DRAWING_UP],
  receiptCoverLetter: ['ministryFee', 'recordDate', 'receiptOffice'],
};

export type FileGap = 'bureau' | 'mediationNo' | 'applicationDate' | 'claims';

/** The fields of the file that this document prints and the file lacks. */
export function fileGapsOf({ type, source }: RenderedRecord): FileGap[] {
  const { file } = source.dossier;
  const isReceipt = type === 'receiptCoverLetter';
  const ofTheBureau: FileGap[] = isReceipt
    ? ['bureau', 'mediationNo']
    : ['bureau', 'mediationNo', 'applicationDate'];
  const gaps = file.kind === 'precondition' ? ofTheBureau.filter((name) => !file[name]) : [];

  // A final record covers only the claims that it names, so those presumed from the sub-topics are shown first.
  const claims = type === 'finalRecord' ? file.claims : claimsOf(file);
  return claims.length === 0 && !isReceipt ? [...gaps, 'claims'] : gaps;
}

/** The placeholders that are asked one by one, in reading order. One that has been answered here stays. */
export function askedKeysOf({ type, source, fields }: RenderedRecord): string[] {
  function isAsked({ key, filled, optional }: Field): boolean {
    // It is presumed from attendance, and is too weighty to go into a document unseen.
    if (key === 'agreeingParties') return source.dossier.parties.length > 2;
    if (optional || placeholderOf(key).kind === 'items' || CONFIRMED_KEYS[type].includes(key)) return false;
    return !filled || key in source.values;
  }
  return fields.filter(isAsked).map(({ key }) => key);
}

/** It decides which meetings and answers a record needs, so it is asked before them. */
export function isLeadingKey(key: string): boolean {
  return Object.values(GROUND_KEYS).includes(key);
}

export function candidatesFor(key: string, { source }: RenderedRecord): Party[] {
  const respondentsOnly =
    key === 'venueObjector' || (key === 'withdrawingParty' && source.outcome === 'noAgreement');
  return source.dossier.parties.filter(({ role }) => !respondentsOnly || role === 'respondent');
}

export function lacksBasics({ parties, profile }: Dossier): boolean {
  return !hasBothSides(parties) || !isProfileComplete(profile);
}

export function hasOpenQuestions(record: RenderedRecord): boolean {
  const { type, source, meetings, unfilled } = record;
  return (
    lacksBasics(source.dossier) ||
    fileGapsOf(record).length > 0 ||
    !meetings.every(isComplete) ||
    askedKeysOf(record).includes('agreeingParties') ||
    unfilled.some(({ key }) => !CONFIRMED_KEYS[type].includes(key))
  );
}
