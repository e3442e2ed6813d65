import { LONGEST_TERMS, termTooLong, type LongestTerm } from '../../content/checks/longestTerms';
import { formatDay, plusMonths } from '../../domain/day';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, type Finding } from './finding';

function checkTerm(read: AgreementReader, term: LongestTerm): Finding[] {
  const clause = read.clause(term.clause);
  const applies = term.onlyIf ? read.choice(term.onlyIf) : 'evet';
  if (!clause || applies === 'hayır') return [];

  const from = read.day(term.from);
  const until = read.day(term.until);
  if (!applies || !from || !until) return note(term, clause);

  const lastLawfulDay = plusMonths(from, term.months);
  return until > lastLawfulDay
    ? warning(term, termTooLong(formatDay(lastLawfulDay)), clause)
    : passed(term, clause);
}

export function checkLongestTerms(read: AgreementReader): Finding[] {
  return LONGEST_TERMS.flatMap((term) => checkTerm(read, term));
}
