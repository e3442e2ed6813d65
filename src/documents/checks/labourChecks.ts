import {
  EMPLOYEE_PENALTY,
  EMPLOYEE_RELEASE,
  REINSTATEMENT_COMPENSATION,
  REINSTATEMENT_TERMS,
} from '../../content/checks/labourTraps';
import { placeholderOf } from '../../content/templates/catalogue';
import { formatDay, plusMonths } from '../../domain/day';
import { overlap } from '../../domain/overlap';
import { amountsIn } from '../values/totals';
import type { AgreementReader } from './agreementReader';
import { checkLimits } from './checkLimits';
import { note, passed, warning, warningsOr, type Finding } from './finding';

const COMPULSORY_TERMS = [
  { origin: 'reinstatement.restart', key: 'restartDate' },
  { origin: 'reinstatement.idlePay', key: 'idlePeriodPay' },
  { origin: 'reinstatement.compensation', key: 'nonRestartCompensation' },
] as const;

export function checkReinstatementTerms(read: AgreementReader): Finding[] {
  if (!read.hasSubTopic('reinstatement')) return [];

  const trap = REINSTATEMENT_TERMS;
  return COMPULSORY_TERMS.flatMap(({ origin, key }) => {
    const clause = read.clause(origin);
    return clause?.keys.includes(key) && read.value(key)
      ? passed(trap, clause)
      : warning(trap, trap.missing(placeholderOf(key).label), clause ?? read.firstClauseOf('reinstatement'));
  });
}

export function checkReinstatementCompensation(read: AgreementReader): Finding[] {
  const trap = REINSTATEMENT_COMPENSATION;
  const clause = read.clause('reinstatement.compensation');
  // A net sum cannot be held against the gross wage.
  if (read.choice('amountBasis') !== 'brüt') return note(trap, clause);

  return checkLimits({
    trap,
    clause,
    agreed: read.money('nonRestartCompensation'),
    base: read.money('grossWage'),
    limitsOf: (wage) => ({ least: wage * trap.minMonths, most: wage * trap.maxMonths }),
  });
}

function isPaidByBank(read: AgreementReader): boolean {
  const owed = read.agreement.debts.filter(({ payeeIds }) => overlap(payeeIds, read.partyIds('releasor')));
  return owed.length > 0 && owed.every(({ iban }) => iban);
}

export function checkEmployeeRelease(read: AgreementReader): Finding[] {
  const trap = EMPLOYEE_RELEASE;
  const clause = read.clause('release.release');
  const onlyEmployerReleases = read.isAlso('releasor', 'employer') && !read.isAlso('releasor', 'employee');
  if (!clause || read.file.type !== 'labour' || onlyEmployerReleases) return [];

  const endDay = read.day('employmentEndDate');
  const earliest = endDay && plusMonths(endDay, trap.waitingMonths);
  const agreementDay = read.day('agreementDate');
  const faults = [
    !earliest && trap.noEndDate,
    earliest && agreementDay && agreementDay < earliest && trap.tooEarly(formatDay(earliest)),
    !amountsIn(read.value('releasedClaims')) && trap.noAmount,
    !isPaidByBank(read) && trap.noIban,
  ];
  return warningsOr(trap, faults, clause, agreementDay ? passed(trap, clause) : note(trap, clause));
}

export function checkEmployeePenalty(read: AgreementReader): Finding[] {
  const clause = read.clause('paymentDefault.penalty');
  const bindsEmployee = read.file.type === 'labour' && read.isAlso('debtor', 'employee');
  return clause && bindsEmployee ? warning(EMPLOYEE_PENALTY, EMPLOYEE_PENALTY.applies, clause) : [];
}
