import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/Field';
import { MoneyField } from '../../../components/form/MoneyField';
import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { amountInFigures, CURRENCY_NAMES } from '../../../domain/amountInWords';
import type { Currency } from '../../../domain/value';
import {
  amountRule,
  shortfallOf,
  withDifferenceSpread,
  type TypedInstalment,
  type TypedPlan,
} from './planFormat';
import { useLateError } from './useLateError';
import type { ValueForm } from './useValueForm';

/** Drawing a long plan's every field would hold up the typing of its count. */
const ROWS_SHOWN_AT_FIRST = 12;

interface InstalmentRowsProps {
  plan: TypedPlan;
  change(update: (plan: TypedPlan) => TypedPlan): void;
  form: ValueForm;
}

export function InstalmentRows({ plan, change, form }: InstalmentRowsProps) {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(() => shortfallOf(plan) === null);
  const rows = showAll ? plan.rows : plan.rows.slice(0, ROWS_SHOWN_AT_FIRST);
  return (
    <Card>
      <Balance plan={plan} change={change} />
      {rows.map((row, index) => (
        <InstalmentRow
          key={index}
          row={row}
          index={index}
          currency={plan.currency}
          change={change}
          form={form}
        />
      ))}
      {rows.length < plan.rows.length && (
        <LinkButton
          icon="chevron-down"
          label={t('drafts.plan.showAll', { count: plan.rows.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </Card>
  );
}

function Balance({ plan, change }: Omit<InstalmentRowsProps, 'form'>) {
  const { t } = useTranslation();
  const shortfall = shortfallOf(plan);
  if (shortfall === null) return <Notice text={t('drafts.plan.unreadable')} />;
  if (shortfall === 0) return <Notice tone="green" icon="checkmark-circle" text={t('drafts.plan.addsUp')} />;

  function take(spread: TypedPlan) {
    Keyboard.dismiss();
    change(() => spread);
  }

  const spread = withDifferenceSpread(plan);
  const difference = amountInFigures({ amount: Math.abs(shortfall), currency: plan.currency });
  return (
    <Notice
      text={t(shortfall > 0 ? 'drafts.plan.short' : 'drafts.plan.over', { difference })}
      action={spread ? { label: t('drafts.plan.spread'), onPress: () => take(spread) } : undefined}
    />
  );
}

interface InstalmentRowProps extends Omit<InstalmentRowsProps, 'plan'> {
  row: TypedInstalment;
  index: number;
  currency: Currency;
}

const InstalmentRow = memo(function InstalmentRow({
  row,
  index,
  currency,
  change,
  form,
}: InstalmentRowProps) {
  const { t } = useTranslation();
  const number = index + 1;
  const changeRow = (fields: Partial<TypedInstalment>) =>
    change((plan) => ({
      ...plan,
      rows: plan.rows.map((other, at) => (at === index ? { ...other, ...fields } : other)),
    }));
  const amount = useLateError(form, amountRule.safeParse(row.amount).error?.issues[0]?.message, (text) =>
    changeRow({ amount: text, fixed: true }),
  );
  return (
    <FieldRow>
      <DateField
        label={t('drafts.plan.day', { number })}
        value={row.day}
        onChange={(day) => changeRow({ day })}
      />
      <MoneyField
        {...amount}
        label={t('drafts.plan.amount', { number })}
        suffix={CURRENCY_NAMES[currency].sign}
        value={row.amount}
      />
    </FieldRow>
  );
});
