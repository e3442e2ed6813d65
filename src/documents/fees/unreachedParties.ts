import { soughtInVain } from '../../domain/contacts/reach';
import type { Dossier } from '../../domain/dossier';
import type { Party } from '../../domain/party';
import { neverReached } from '../records/absenceValues';
import { isSettled, meetingAt } from '../records/meeting';
import { partiesIn } from '../records/recordFacts';
import { resultOf } from '../records/resultOf';
import type { ValueOf } from '../values/valueLookup';

/**
 * Those who bring no extra-party fee (Tarife 5/5): the parties whom the sessions' attendance, the contact log or the
 * final record show as not reached. `given` reads the final record's answers.
 */
export function unreachedParties(dossier: Dossier, given: ValueOf): Party[] {
  const { file, parties, sessions } = dossier;
  const meetings = sessions.map((session) => meetingAt(session, dossier)).filter(isSettled);
  const ground = file.ending && resultOf(file.ending.outcome, file.kind, given).ground;
  const named = ground === 'notReached' ? partiesIn(given('unreachedParties'), parties) : [];
  return [...new Set([...neverReached(meetings), ...soughtInVain(dossier), ...named])];
}
