import type { Value } from '../../domain/value';
import { partiesIn, partiesValue } from './partyLists';
import type { RecordSource } from './recordFacts';

/** The answer to a question that only a respondent can be, such as who contested the bureau (6325 md. 18/A-8). */
export function respondentsIn(
  key: string,
  { dossier, given }: RecordSource,
  { oneMustBe = false } = {},
): Value {
  const respondents = dossier.parties.filter(({ role }) => role === 'respondent');
  return partiesValue(
    oneMustBe && respondents.length === 1 ? respondents : partiesIn(given(key), respondents),
  );
}
