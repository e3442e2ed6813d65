import { INSTALMENT_DATES, SUMS, TOTAL_OF_DEBTS, type SumTrap } from '../../content/checks/sumTraps';
import { amountInFigures } from '../../domain/amountInWords';
import { joinWithAnd } from '../../domain/turkishText';
import { ofKind, type Money } from '../../domain/value';
import { amountsIn, totalsOf } from '../values/totals';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, warningsOr, type Finding } from './finding';

/** One figure for each currency, so that 100 euros never pass for 100 lira. */
const totalInFigures = (amounts: readonly Money[]) => joinWithAnd(totalsOf(amounts).map(amountInFigures));

/** `parts` is null while one of them is empty. */
function compareWithWhole(read: AgreementReader, trap: SumTrap, parts: readonly Money[] | null): Finding[] {
  const clause = read.clause(trap.clause);
  const whole = amountsIn(read.value(trap.whole));
  if (!clause || !parts || !whole) return note(trap, clause);

  const partsTotal = totalInFigures(parts);
  const wholeTotal = totalInFigures(whole);
  return partsTotal === wholeTotal
    ? passed(trap, clause)
    : warning(trap, trap.differs(partsTotal, wholeTotal), clause);
}

export function checkSums(read: AgreementReader): Finding[] {
  return SUMS.flatMap((trap) => {
    const part = amountsIn(read.value(trap.part));
    const plus = trap.plus && read.clauseUsing(trap.plus) ? amountsIn(read.value(trap.plus)) : [];
    return compareWithWhole(read, trap, part && plus && [...part, ...plus]);
  });
}

export function checkTotalOfDebts(read: AgreementReader): Finding[] {
  const amounts = read.agreement.debts.filter(({ covered }) => covered).map(({ amount }) => amount);
  if (amounts.length === 0) return [];
  return compareWithWhole(read, TOTAL_OF_DEBTS, amounts.every((amount) => amount !== null) ? amounts : null);
}

export function checkInstalmentDates(read: AgreementReader): Finding[] {
  const days = ofKind('plan', read.value('plan'))?.instalments.map(({ day }) => day) ?? [];
  const agreementDay = read.day('agreementDate');
  const faults = [
    days.some((day, index) => day <= (days[index - 1] ?? '')) && INSTALMENT_DATES.outOfOrder,
    agreementDay && days.some((day) => day < agreementDay) && INSTALMENT_DATES.startsTooEarly,
  ];
  return warningsOr(INSTALMENT_DATES, faults, read.clauseUsing('plan'), []);
}
