import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/Field';
import { MoneyField } from '../../components/form/MoneyField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { optionsOf } from '../../components/options';
import { Segmented } from '../../components/Segmented';
import { OUTCOME_NAMES, TYPE_NAMES } from '../../content/names';
import { DISPUTE_TYPES } from '../../domain/caseFile';
import { kindMatters } from '../../domain/fees/feeCase';
import { coversConsumers, FEE_OUTCOMES } from '../../domain/fees/feeInput';
import { formatLira } from '../../domain/money';
import { KIND_OPTIONS } from '../files/fileOptions';
import { ConsumerFields } from './ConsumerFields';
import { SubjectChips } from './SubjectChips';
import type { FeeForm } from './useFeeForm';

const OUTCOME_OPTIONS = optionsOf(FEE_OUTCOMES, (outcome) => OUTCOME_NAMES[outcome]);
const SHORT_TYPE_OPTIONS = optionsOf(DISPUTE_TYPES, (type) => TYPE_NAMES[type].short);
const LEASE_SUMS = ['evictionYearlyRent', 'yearlyRentDifference'] as const;

/** The usual case is a type and a sum. Anything else appears only where it changes the result. */
export function CaseCard({ form }: { form: FeeForm }) {
  const { t } = useTranslation();
  const { typed, shown, edit, field } = form;
  const leaseSums = LEASE_SUMS.filter((name) => shown[name]);

  return (
    <Card>
      <Segmented
        label={t('fees.fields.outcome')}
        options={OUTCOME_OPTIONS}
        value={typed.outcome}
        onChange={(outcome) => edit({ outcome })}
      />
      <FieldRow>
        <SelectField
          label={t('fees.fields.type')}
          options={SHORT_TYPE_OPTIONS}
          value={typed.type}
          onChange={(type) => edit({ type })}
        />
        {shown.agreedAmount && (
          <MoneyField
            {...field('agreedAmount')}
            suffix=""
            placeholder={leaseSums.length > 0 ? t('fees.fields.ifAny') : formatLira(0)}
          />
        )}
        {kindMatters(typed) && (
          <SelectField
            label={t('fees.fields.kind')}
            options={KIND_OPTIONS}
            value={typed.kind}
            onChange={(kind) => edit({ kind })}
          />
        )}
      </FieldRow>
      {typed.outcome === 'agreement' && <SubjectChips form={form} />}
      {leaseSums.map((name) => (
        <MoneyField key={name} {...field(name)} hint={t(`fees.fields.${name}Hint`)} />
      ))}
      {shown.hours && (
        <FieldRow>
          <TextField {...field('hours')} suffix={t('fees.fields.hourUnit')} keyboardType="decimal-pad" />
          <TextField
            {...field('minutes')}
            suffix={t('fees.fields.minuteUnit')}
            placeholder="0"
            keyboardType="number-pad"
          />
        </FieldRow>
      )}
      {coversConsumers(typed) && <ConsumerFields form={form} />}
    </Card>
  );
}
