import { FULL_AGREEMENT, PARTIAL_AGREEMENT } from '../../content/templates/skeleton/scope';
import type { Dossier } from '../../domain/dossier';
import { isDisputant } from '../../domain/party';
import { choiceValue, type Values } from '../../domain/value';
import { valueLookup } from '../values/valueLookup';
import { hasAttendance, meetingAt } from './meeting';
import { partiesOutside } from './partiesOutside';
import { partiesValue } from './partyLists';

/** A partial final record's answers, as its agreement takes them. */
export function partialScope(dossier: Dossier, answers: Values): Values {
  const parties = dossier.parties.filter(isDisputant);
  const given = valueLookup(parties, [answers]);
  const held = dossier.sessions.filter(hasAttendance).map((session) => meetingAt(session, dossier));
  const outside = partiesOutside(parties, held, given('agreeingParties'));
  // The record is partial for those who stayed outside. The others may have left nothing open.
  const isWholeForThoseWhoAgreed = outside.length > 0 && given('settledClaims') && !given('openMatters');

  return {
    agreementExtent: choiceValue(isWholeForThoseWhoAgreed ? FULL_AGREEMENT : PARTIAL_AGREEMENT),
    settledClaims: answers.settledClaims,
    openMatters: answers.openMatters,
    partiesOutside: partiesValue(outside),
  };
}
