import type { Outcome, Result } from '../../domain/caseFile';
import type { Values } from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';
import type { Signer } from '../signers';
import type { ValueOf } from '../values/valueLookup';
import type { Addressee } from './addressees';
import type { Meeting } from './meeting';

export interface RecordSource extends DraftSource {
  outcome: Outcome | null;
  /** Left out for the draft that all invitation letters share. */
  addressee?: Addressee;
  /** What the mediator entered, in this draft or elsewhere in the file. */
  given: ValueOf;
}

/** What one type of record or letter works out from its file. */
export interface RecordFacts {
  /** Those that it tells of. */
  meetings: Meeting[];
  signers: Signer[];
  /** How the mediation ended, in a document that says so. */
  result?: Result;
  /** They stand until the mediator enters something else. */
  presumed: Values;
  /** They stand over what the mediator entered. */
  binding?: Values;
}
