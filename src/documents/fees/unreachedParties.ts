import { soughtInVain } from '../../domain/contacts/reach';
import type { Dossier } from '../../domain/dossier';
import type { Party } from '../../domain/party';
import { neverReached } from '../records/absentees';
import { isSettled, meetingAt } from '../records/meeting';
import { partiesIn } from '../records/partyLists';
import type { ValueOf } from '../values/valueLookup';

/**
 * Those who bring no extra-party fee (Tarife 5/5): the parties whom the sessions' attendance, the contact log or the
 * final record show as not reached. `given` reads the final record's answers.
 */
export function unreachedParties(dossier: Dossier, given: ValueOf): Party[] {
  const { file, parties, sessions } = dossier;
  const meetings = sessions.map((session) => meetingAt(session, dossier)).filter(isSettled);
  const named = file.ending?.ground === 'notReached' ? partiesIn(given('unreachedParties'), parties) : [];
  return [...new Set([...neverReached(meetings), ...soughtInVain(dossier), ...named])];
}
