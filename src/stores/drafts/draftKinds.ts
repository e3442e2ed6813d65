import type { DocumentType } from '../../domain/caseDocument';
import { agreementKind } from './agreementKind';
import type { DraftKind } from './draftKind';

export const DRAFT_KINDS: Partial<Record<DocumentType, DraftKind>> = {
  agreement: agreementKind,
};
