import { GROUND_KEYS, GROUND_NAMES } from '../../content/records/grounds';
import { OBJECTION_UPHELD } from '../../content/records/venue';
import { GROUNDS, type FileKind, type Outcome, type Result } from '../../domain/caseFile';
import { optionIn } from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';

export function resultOf(outcome: Outcome, kind: FileKind, valueOf: ValueOf): Result {
  const optionOf = (key: string) => optionIn(valueOf(key));
  if (outcome === 'lackOfAuthority')
    return { outcome, objectionUpheld: optionOf('venueStage') === OBJECTION_UPHELD };
  if (outcome !== 'noAgreement') return { outcome };
  return { outcome, ground: GROUNDS.find((ground) => GROUND_NAMES[ground] === optionOf(GROUND_KEYS[kind])) };
}
