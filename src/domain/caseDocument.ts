import type { Outcome } from './caseFile';
import type { FileRow, Instant } from './row';

export const DOCUMENT_TYPES = [
  'determinationRecord',
  'informationRecord',
  'invitationLetter',
  'firstSessionRecord',
  'finalRecord',
  'agreement',
  'receiptCoverLetter',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** One document of a file. Its draft is its clause and value rows; what was generated or imported, its versions. */
export interface CaseDocument extends FileRow {
  docType: DocumentType;
  /** A final record's outcome. */
  outcome: Outcome | null;
  /** The party or representative that an invitation letter goes to. */
  addressee: { id: string; name: string } | null;
  /** The clause sets that the draft has been seeded from, so that a clause deleted since does not come back. */
  seededSets: string[];
  createdAt: Instant;
}

/** A version never changes. Its bytes are stored beside it and shared exactly, so an e-signature survives. */
export interface DocumentVersion extends FileRow {
  documentId: string;
  /** From 1. Two phones can each make the same number; both are kept. */
  number: number;
  source: 'generated' | 'imported';
  createdAt: Instant;
}
