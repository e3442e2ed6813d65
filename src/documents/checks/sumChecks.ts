import {
  SET_OFF_BALANCE,
  SET_OFFS,
  SHARE_LISTS,
  SHARES_OF_A_WHOLE,
  SUMS,
  TOTAL_OF_DEBTS,
  TWO_MONTHLY_RENTS,
  type SetOff,
  type SumTrap,
} from '../../content/checks/sumTraps';
import { placeholderOf } from '../../content/templates/catalogue';
import { amountInFigures } from '../../domain/amountInWords';
import { addUpToOne } from '../../domain/fraction';
import { sum } from '../../domain/money';
import { joinWithAnd } from '../../domain/turkishText';
import type { Money } from '../../domain/value';
import { amountsIn, singleTotalOf, totalsOf } from '../values/totals';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, type Finding } from './finding';
import { sharedAssets } from './sharedAssets';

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
  return SUMS.filter(({ onlyWith }) => !onlyWith || read.value(onlyWith)).flatMap((trap) => {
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

function checkSetOff(read: AgreementReader, setOff: SetOff): Finding[] {
  const trap = SET_OFF_BALANCE;
  const clause = read.clause(setOff.clause);
  const balance = read.money(setOff.balance);
  const [first, second] = setOff.claims;
  const firstAmounts = amountsIn(read.value(first.sum)) ?? [];
  const secondAmounts = amountsIn(read.value(second.sum)) ?? [];
  const currency = singleTotalOf([...firstAmounts, ...secondAmounts])?.currency;
  if (!clause || !balance || balance.currency !== currency) return note(trap, clause);

  const total = (amounts: readonly Money[]) => sum(amounts.map(({ amount }) => amount));
  const lead = total(firstAmounts) - total(secondAmounts);
  if (Math.abs(lead) !== balance.amount) {
    const difference = amountInFigures({ amount: Math.abs(lead), currency });
    return warning(trap, trap.differs(difference, amountInFigures(balance)), clause);
  }

  const { creditor } = lead > 0 ? first : second;
  return read.isAlso(setOff.payer, creditor)
    ? warning(trap, trap.creditorPays, clause)
    : passed(trap, clause);
}

export function checkSetOffs(read: AgreementReader): Finding[] {
  return SET_OFFS.flatMap((setOff) => checkSetOff(read, setOff));
}

/** With an eviction, a new rent that has already begun is the sum owed until the tenant leaves. */
export function checkInterimRent(read: AgreementReader): Finding[] {
  const interimRent = read.money('interimRent');
  const newRent = read.money('newRent');
  const firstDay = read.day('newRentDate');
  const agreementDay = read.day('agreementDate');
  if (!interimRent || !newRent || !firstDay || !agreementDay || firstDay > agreementDay) return [];

  const interim = amountInFigures(interimRent);
  const rent = amountInFigures(newRent);
  return interim === rent
    ? []
    : warning(TWO_MONTHLY_RENTS, TWO_MONTHLY_RENTS.differs(interim, rent), read.clauseUsing('interimRent'));
}

export function checkShares(read: AgreementReader): Finding[] {
  return SHARE_LISTS.flatMap(({ list, per }) =>
    sharedAssets(read.rows(list), per).every(({ shares }) => addUpToOne(shares))
      ? []
      : warning(
          SHARES_OF_A_WHOLE,
          SHARES_OF_A_WHOLE.notWhole(placeholderOf(list).label),
          read.clauseUsing(list),
        ),
  );
}
