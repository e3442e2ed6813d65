import type { RecordType } from '../../content/records/documentSets';
import { REINSTATEMENT_KEYS } from '../../documents/records/checkFinalRecord';
import type { KnownValues } from '../drafts/draftKind';
import { feeInCoverLetter } from '../fees/knownFees';
import { answersIn, feeAnswers, scopeInAgreement, startInInformationRecord } from './sharedAnswers';

const VENUE_OBJECTION_KEYS = ['venueObjector', 'venueObjectionDate', 'venueDocuments', 'venueAnswer'];

/** What a record takes from the rest of the app, so that it is not asked again. Later entries win. */
export const KNOWN_VALUES: Partial<Record<RecordType, readonly KnownValues[]>> = {
  finalRecord: [
    answersIn(['firstSessionRecord'], VENUE_OBJECTION_KEYS),
    answersIn(['agreement'], REINSTATEMENT_KEYS),
    scopeInAgreement,
    startInInformationRecord,
  ],
  receiptCoverLetter: [feeAnswers, feeInCoverLetter],
};
