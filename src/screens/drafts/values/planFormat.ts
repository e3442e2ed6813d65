import { z } from 'zod';
import * as rules from '../../../components/form/rules';
import type { Day } from '../../../domain/day';
import { isSameData } from '../../../domain/isSameData';
import { formatAmount, sum, type Kurus } from '../../../domain/money';
import { MAX_INSTALMENTS, monthlyInstalments } from '../../../domain/monthlyInstalments';
import { ofKind, type Currency, type Instalment, type Money } from '../../../domain/value';
import { i18n } from '../../../i18n';
import type { ValueFormat } from './valueFormat';

export interface PlanTerms {
  total: string;
  currency: Currency;
  count: string;
  firstDay: Day | null;
}

export interface TypedInstalment {
  day: Day;
  amount: string;
  /** The mediator typed this amount, so spreading a difference leaves it alone. */
  fixed: boolean;
}

export interface TypedPlan extends PlanTerms {
  rows: TypedInstalment[];
}

export const amountRule = rules.optionalMoney.pipe(
  z.number(i18n.t('common.invalid.money.empty')).positive(i18n.t('drafts.plan.zero')),
);

export const termsRule = z.object({
  total: amountRule,
  count: rules.wholeNumber(1, MAX_INSTALMENTS),
  firstDay: z.string(i18n.t('drafts.plan.firstDayRequired')),
});

const rowsRule = z.array(z.object({ day: z.string(), amount: amountRule })).min(1);

const typedInstalment = ({ day, amount }: Instalment): TypedInstalment => ({
  day,
  amount: formatAmount(amount),
  fixed: false,
});

/** `debt` is what the document says is to be paid. */
export function planFormat(debt: Money | undefined): ValueFormat<TypedPlan> {
  return {
    typedFrom(value) {
      const plan = ofKind('plan', value);
      const instalments = plan?.instalments ?? [];
      const total = plan ? sum(instalments.map(({ amount }) => amount)) : debt?.amount;
      return {
        total: total ? formatAmount(total) : '',
        currency: (plan ?? debt)?.currency ?? 'TRY',
        count: plan ? String(instalments.length) : '',
        firstDay: instalments[0]?.day ?? null,
        rows: instalments.map(typedInstalment),
      };
    },
    read(plan) {
      const instalments = rowsRule.safeParse(plan.rows).data;
      if (!instalments) return { value: null, valid: false };
      return {
        value: { kind: 'plan', instalments, currency: plan.currency },
        valid: termsRule.safeParse(plan).success,
      };
    },
  };
}

/** The rows are made anew once the terms are whole, and only if these have really changed. */
export function withTerms(plan: TypedPlan, fields: Partial<PlanTerms>): TypedPlan {
  const changed = { ...plan, ...fields };
  const terms = termsRule.safeParse(changed).data;
  if (!terms || isSameData(terms, termsRule.safeParse(plan).data)) return changed;
  return {
    ...changed,
    rows: monthlyInstalments(terms.total, terms.count, terms.firstDay).map(typedInstalment),
  };
}

/** How much the rows lack of the total; null while either cannot be read. */
export function shortfallOf({ total, rows }: Pick<TypedPlan, 'total' | 'rows'>): Kurus | null {
  const wanted = amountRule.safeParse(total).data;
  const instalments = rowsRule.safeParse(rows).data;
  return wanted && instalments ? wanted - sum(instalments.map(({ amount }) => amount)) : null;
}

/** Shares what the typed amounts leave of the total among the other rows. Null if they leave nothing to share. */
export function withDifferenceSpread(plan: TypedPlan): TypedPlan | null {
  const free = plan.rows.filter(({ fixed }) => !fixed);
  const rest = shortfallOf({ total: plan.total, rows: plan.rows.filter(({ fixed }) => fixed) });
  if (!free[0] || rest === null || rest < free.length) return null;

  const shares = monthlyInstalments(rest, free.length, free[0].day);
  const rows = plan.rows.map((row) => {
    const share = shares[free.indexOf(row)];
    return share ? { ...row, amount: formatAmount(share.amount) } : row;
  });
  return { ...plan, rows };
}
