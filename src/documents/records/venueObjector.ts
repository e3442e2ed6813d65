import type { Value } from '../../domain/value';
import { partiesIn, partiesValue, type RecordSource } from './recordFacts';

/** Only a respondent can contest the bureau's authority (6325 md. 18/A-8), so a sole respondent need not be asked for. */
export function venueObjector({ dossier, given, outcome }: RecordSource): Value {
  const respondents = dossier.parties.filter(({ role }) => role === 'respondent');
  const goesWithoutSaying = outcome === 'lackOfAuthority' && respondents.length === 1;
  return partiesValue(goesWithoutSaying ? respondents : partiesIn(given('venueObjector'), respondents));
}
