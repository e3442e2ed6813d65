import { INDEFINITE_DUTY } from '../../content/checks/enforcementTraps';
import { placeholderOf } from '../../content/templates/catalogue';
import { isValidIban } from '../../domain/iban';
import { overlap } from '../../domain/overlap';
import { capitalise, joinWithAnd } from '../../domain/turkishText';
import { ofKind } from '../../domain/value';
import { debtListOf, type Debt } from '../agreement/debts';
import { paymentTotal } from '../agreement/paymentTotal';
import type { Agreement } from '../agreement/renderAgreement';
import { scheduleAsDebt, scheduleIn } from '../agreement/schedule';
import { isUnfilled } from '../draft/fields';
import { clausesUsing } from '../draft/renderDraft';
import { isIdentified } from '../values/describeParcel';
import type { AgreementReader } from './agreementReader';
import { note, passed, warning, warningsOr, type Finding } from './finding';
import { valuesInClause } from './valuesInClause';

const trap = INDEFINITE_DUTY;

/** A debt in several currencies is definite, though it has no single amount. */
function hasPositiveAmount({ amount, payment }: Debt, { clauses, valueOf }: Agreement): boolean {
  if (amount) return amount.amount > 0;
  if (!payment || debtListOf(payment)) return false;
  return paymentTotal(payment, clauses, valueOf).totals.some((total) => total.amount > 0);
}

function missingParts(debt: Debt, agreement: Agreement): string[] {
  return [
    debt.payerIds.length === 0 && trap.parts.payer,
    debt.payeeIds.length === 0 && trap.parts.payee,
    !hasPositiveAmount(debt, agreement) && trap.parts.amount,
    // A covered debt's day is asked for once, at the lump sum or the instalments.
    !debt.dueDay && !debt.covered && trap.parts.dueDay,
  ].filter((part) => part !== false);
}

function checkDebt(debt: Debt, agreement: Agreement): Finding[] {
  const clause = agreement.clauses.find(({ id }) => id === debt.clauseId);
  const missing = missingParts(debt, agreement);
  const mayBeInFreeText = clause?.rewritten && !clause.fields.some(isUnfilled);
  if (missing.length > 0 && mayBeInFreeText) return note(trap, clause);

  const name = capitalise(debt.name);
  const faults = [
    missing.length > 0 && trap.debtLacks(name, joinWithAnd(missing)),
    overlap(debt.payerIds, debt.payeeIds) && trap.paysItself(name),
  ];
  return warningsOr(trap, faults, clause, passed(trap, clause));
}

export function checkDebts({ agreement }: AgreementReader): Finding[] {
  const { debts, clauses, valueOf } = agreement;
  const schedule = scheduleIn(clauses, valueOf);
  const covering =
    schedule && debts.some(({ covered }) => covered) ? [scheduleAsDebt(schedule, valueOf)] : [];
  return [...debts, ...covering].flatMap((debt) => checkDebt(debt, agreement));
}

export function checkIbans({ agreement: { clauses, values } }: AgreementReader): Finding[] {
  return clauses.flatMap((clause) =>
    valuesInClause(clause, values)
      .filter(({ value }) => value.kind === 'iban' && value.iban !== '' && !isValidIban(value.iban))
      .flatMap(({ label }) => warning(trap, trap.badIban(label), clause)),
  );
}

export function checkParcels({ agreement }: AgreementReader): Finding[] {
  return agreement.fields
    .filter(({ key }) => placeholderOf(key).kind === 'parcel')
    .flatMap(({ key, label, optional }) => {
      const parcels = ofKind('parcel', agreement.values[key])?.parcels;
      const isDefinite = parcels ? parcels.every(isIdentified) : optional;
      return isDefinite ? [] : warning(trap, trap.unidentifiedParcel(label), clausesUsing(key, agreement)[0]);
    });
}

export function checkEviction(read: AgreementReader): Finding[] {
  const vacate = read.clause('eviction.vacate');
  if (!vacate)
    return read.hasSubTopic('eviction') ? warning(trap, trap.noEviction, read.firstClauseOf('eviction')) : [];

  const empty = (['evictionDate', 'premisesAddress'] as const).filter((key) => !read.value(key));
  if (empty.length === 0) return passed(trap, vacate);
  return empty.flatMap((key) =>
    warning(trap, trap.missing(placeholderOf(key).label), read.clauseUsing(key) ?? vacate),
  );
}
