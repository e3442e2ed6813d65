import type { DocumentType } from '../../domain/caseDocument';
import { recordKind } from '../records/recordKind';
import { agreementKind } from './agreementKind';
import type { DraftKind } from './draftKind';

export const DRAFT_KINDS: Record<DocumentType, DraftKind> = {
  determinationRecord: recordKind('determinationRecord'),
  informationRecord: recordKind('informationRecord'),
  invitationLetter: recordKind('invitationLetter'),
  firstSessionRecord: recordKind('firstSessionRecord'),
  finalRecord: recordKind('finalRecord'),
  agreement: agreementKind,
  receiptCoverLetter: recordKind('receiptCoverLetter'),
};
