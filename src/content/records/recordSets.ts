import type { ClauseSet } from '../templates/template';
import { agreed } from './agreed';
import { contactAttempts } from './contactAttempts';
import { determination } from './determination';
import type { RecordType } from './documentSets';
import { finalNotices } from './finalNotices';
import { finalOpening } from './finalOpening';
import { firstMeetingResult } from './firstMeetingResult';
import { information } from './information';
import { invitation } from './invitation';
import { meetings } from './meetings';
import { noAgreement } from './noAgreement';
import { receipt } from './receipt';
import { recordClosing } from './recordClosing';
import { venue } from './venue';
import { withdrawal } from './withdrawal';

const firstMeeting = [meetings, information, firstMeetingResult, recordClosing];

/** The clause sets of each record and letter, in printing order. */
export const SETS_BY_RECORD: Record<RecordType, readonly ClauseSet[]> = {
  determinationRecord: [determination, recordClosing],
  informationRecord: firstMeeting,
  invitationLetter: [invitation],
  firstSessionRecord: firstMeeting,
  // Every outcome is seeded and one shows, so even a result that the mediator has reworded goes with its outcome.
  finalRecord: [
    finalOpening,
    meetings,
    contactAttempts,
    agreed,
    noAgreement,
    withdrawal,
    venue,
    finalNotices,
    recordClosing,
  ],
  receiptCoverLetter: [receipt],
};

export const RECORD_SETS: readonly ClauseSet[] = [...new Set(Object.values(SETS_BY_RECORD).flat())];
