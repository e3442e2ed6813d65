import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/Field';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { amountInFigures, CURRENCY_NAMES } from '../../../domain/amountInWords';
import { formatAmount } from '../../../domain/money';
import { ofKind, type Money } from '../../../domain/value';
import { CurrencyButton } from './CurrencyButton';
import { InputCard } from './InputCard';
import { InstalmentRows } from './InstalmentRows';
import { amountRule, planFormat, termsRule, withTerms, type PlanTerms } from './planFormat';
import { useLateError } from './useLateError';
import { useValueForm, type InputProps } from './useValueForm';

export function PlanInput({ totalFrom, ...props }: InputProps & { totalFrom: string }) {
  const { t } = useTranslation();
  const debt = ofKind('money', props.question.draft.rendered.valueOf(totalFrom));
  const { typed: plan, change, form } = useValueForm(props, planFormat(debt));

  const changeTerms = (fields: Partial<PlanTerms>) => change((current) => withTerms(current, fields));
  const errorOf = (term: keyof typeof termsRule.shape) =>
    form.submitted || plan[term]
      ? termsRule.shape[term].safeParse(plan[term]).error?.issues[0]?.message
      : undefined;
  const total = useLateError(form, errorOf('total'), (text) => changeTerms({ total: text }));
  const count = useLateError(form, errorOf('count'), (text) => changeTerms({ count: text }));

  function takeDebt({ amount, currency }: Money) {
    Keyboard.dismiss();
    changeTerms({ total: formatAmount(amount), currency });
  }

  const isTheDebt =
    debt?.amount === amountRule.safeParse(plan.total).data && debt?.currency === plan.currency;
  return (
    <>
      <InputCard question={props.question}>
        <MoneyField
          {...total}
          label={t('drafts.plan.total')}
          value={plan.total}
          suffix={CURRENCY_NAMES[plan.currency].sign}
        />
        {!debt && <CurrencyButton value={plan.currency} onChange={(currency) => changeTerms({ currency })} />}
        {debt && !isTheDebt && (
          <Notice
            text={t('drafts.plan.otherThanDebt', { debt: amountInFigures(debt) })}
            action={{ label: t('drafts.plan.useDebt'), onPress: () => takeDebt(debt) }}
          />
        )}
        <FieldRow>
          <TextField {...count} label={t('drafts.plan.count')} value={plan.count} keyboardType="number-pad" />
          <DateField
            label={t('drafts.plan.firstDay')}
            error={errorOf('firstDay')}
            value={plan.firstDay}
            onChange={(firstDay) => changeTerms({ firstDay })}
          />
        </FieldRow>
      </InputCard>
      {plan.rows.length > 0 && <InstalmentRows plan={plan} change={change} form={form} />}
    </>
  );
}
