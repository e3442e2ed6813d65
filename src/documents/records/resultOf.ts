import { isAgreement } from '../../content/records/documentSets';
import { GROUND_KEYS, GROUND_NAMES, GROUNDS, UNPAID_GROUNDS } from '../../content/records/grounds';
import type { Result } from '../../content/records/recordWords';
import { OBJECTION_UPHELD } from '../../content/records/venue';
import type { CaseFile, FileKind, Outcome } from '../../domain/caseFile';
import { ofKind } from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';

export function resultOf(outcome: Outcome, kind: FileKind, valueOf: ValueOf): Result {
  const optionOf = (key: string) => ofKind('choice', valueOf(key))?.option;
  const ground = GROUNDS.find((candidate) => GROUND_NAMES[candidate] === optionOf(GROUND_KEYS[kind]));
  return {
    outcome,
    ground: outcome === 'noAgreement' ? ground : undefined,
    objectionUpheld: optionOf('venueStage') === OBJECTION_UPHELD,
  };
}

/** After an agreement the Ministry pays only a consumer's share (6325 md. 18/A-13; 6502 md. 73/A-3; Yön. 25/4, 26/3). */
export function ministryPays({ outcome, ground, objectionUpheld }: Result, { type }: CaseFile): boolean {
  if (isAgreement(outcome)) return type === 'consumer';
  return outcome === 'lackOfAuthority' ? objectionUpheld : !UNPAID_GROUNDS.includes(ground);
}
