import {
  DAYS_IN_ORDER,
  DAYS_OF_THE_MONTH,
  IMPOSSIBLE_DATES,
  INSTALMENT_DATES,
  STEPS_AFTER_PAYMENT,
} from '../../content/checks/dateTraps';
import { DEADLINES } from '../../content/checks/deadlines';
import { placeholderOf } from '../../content/templates/catalogue';
import { impliedKeys } from '../../content/templates/impliedPlaceholders';
import { formatDay } from '../../domain/day';
import { ofKind } from '../../domain/value';
import { clausesUsing } from '../draft/renderDraft';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, warningsOr, type Finding } from './finding';
import { withCells } from './valuesInClause';

const LONGEST_MONTH = 31;

const labelOf = (key: string) => placeholderOf(key).label;

export function checkInstalmentDates(read: AgreementReader): Finding[] {
  const days = ofKind('plan', read.value('plan'))?.instalments.map(({ day }) => day) ?? [];
  const agreementDay = read.day('agreementDate');
  const faults = [
    days.some((day, index) => day <= (days[index - 1] ?? '')) && INSTALMENT_DATES.outOfOrder,
    agreementDay && days.some((day) => day < agreementDay) && INSTALMENT_DATES.startsTooEarly,
  ];
  return warningsOr(INSTALMENT_DATES, faults, read.clauseUsing('plan'), []);
}

/** A mistyped year would put a party in default on the day of signing. */
export function checkDeadlines(read: AgreementReader): Finding[] {
  const { agreement } = read;
  const agreementDay = read.day('agreementDate');
  if (!agreementDay) return [];

  const dueDates = agreement.debts.flatMap(({ payment }) => (payment ? impliedKeys(payment).dueDate : []));
  const isPast = (key: string) =>
    withCells(agreement.values[key]).some((value) => value.kind === 'date' && value.day < agreementDay);

  return [...new Set(dueDates), ...DEADLINES]
    .filter(isPast)
    .flatMap((key) =>
      warning(IMPOSSIBLE_DATES, IMPOSSIBLE_DATES.alreadyPast(labelOf(key)), clausesUsing(key, agreement)[0]),
    );
}

export function checkOrderOfDays(read: AgreementReader): Finding[] {
  return DAYS_IN_ORDER.flatMap(([first, second]) => {
    const firstDay = read.day(first);
    const secondDay = read.day(second);
    if (!firstDay || !secondDay || firstDay <= secondDay) return [];

    const fault = IMPOSSIBLE_DATES.outOfOrder(labelOf(first), labelOf(second));
    return warning(IMPOSSIBLE_DATES, fault, read.clauseUsing(first));
  });
}

export function checkDaysOfTheMonth(read: AgreementReader): Finding[] {
  return DAYS_OF_THE_MONTH.flatMap((key) => {
    const day = read.count(key);
    if (day === undefined || (day >= 1 && day <= LONGEST_MONTH)) return [];
    return warning(IMPOSSIBLE_DATES, IMPOSSIBLE_DATES.noSuchDay(labelOf(key)), read.clauseUsing(key));
  });
}

export function checkStepsAfterPayment(read: AgreementReader): Finding[] {
  const dueDays = read.agreement.debts.map(({ dueDay }) => dueDay);
  const lastDueDay = dueDays
    .filter((day) => day !== null)
    .sort()
    .at(-1);

  return STEPS_AFTER_PAYMENT.flatMap((step) => {
    const clause = read.clause(step.clause);
    const day = read.day(step.day);
    if (!clause || !day || !lastDueDay) return note(step, clause);

    if (day < lastDueDay) return warning(step, step.beforePayment(formatDay(lastDueDay)), clause);
    return dueDays.includes(null) ? note(step, clause) : passed(step, clause);
  });
}
