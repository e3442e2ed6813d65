import type { DisputeType } from '../caseFile';
import type { DraftClause } from '../draft';
import { derivedId, type Instant, type Row } from '../row';
import { fold } from '../turkishText';

/** Where a new file has the value for a blank: with the party that a placeholder names, or in the file itself. */
export type FillSource =
  | { partyKey: string; field: 'address' | 'idNumber' | 'phone' | 'email' | 'representative' }
  | { field: 'fileNo' | 'mediationNo' | 'suitNo' };

/** A clause of an archived agreement, without anyone's details. */
export interface LearnedClause extends Pick<DraftClause, 'title' | 'text' | 'originKey'> {
  /** By the key of a free blank in `text`. */
  fills: Record<string, FillSource>;
}

/** What the mediator did to a suggestion. Each kind is its own row, so a use on one phone cannot undo a hiding. */
export interface SuggestionMark extends Row {
  wordingKey: string;
  kind: 'used' | 'hiddenWording' | 'hiddenGroup';
  markedAt: Instant;
}

/** The same on every phone. Texts that differ only in case, accents or spacing are one wording. */
export function wordingKeyOf(type: DisputeType, text: string): string {
  return derivedId(type, fold(text));
}
