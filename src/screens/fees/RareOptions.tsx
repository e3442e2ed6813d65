import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { optionsOf } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDay } from '../../domain/day';
import { TAX_SCENARIOS } from '../../domain/fees/feeInput';
import { NO_TARIFF, type FeeForm } from './useFeeForm';

export function RareOptions({ form }: { form: FeeForm }) {
  const { t } = useTranslation();
  const { typed, shown, errors, endDay, tariff, edit, field } = form;
  const agreed = typed.outcome === 'agreement';

  // Whatever changes the result from inside the fold is named on it.
  const inForce = [
    formatDay(endDay),
    t(`fees.scenarios.${typed.scenario}`),
    agreed && typed.serial && t('fees.fields.serial'),
    Number(typed.mediators) > 1 && t('fees.options.mediators', { number: typed.mediators }),
    shown.unreachedCount &&
      Number(typed.unreachedCount) > 0 &&
      t('fees.options.unreached', { number: typed.unreachedCount }),
  ];

  return (
    <Disclosure
      title={t('fees.options.title')}
      subtitle={inForce.filter(Boolean).join(' · ')}
      needsAttention={!tariff || Boolean(errors.partyCount ?? errors.mediators ?? errors.unreachedCount)}
    >
      <SelectField
        label={t('fees.fields.scenario')}
        hint={t(`fees.scenarioHints.${typed.scenario}`)}
        options={optionsOf(TAX_SCENARIOS, (scenario) => t(`fees.scenarios.${scenario}`))}
        value={typed.scenario}
        onChange={(scenario) => edit({ scenario })}
      />
      <DateField
        label={t('fees.fields.endDay')}
        hint={t('fees.fields.endDayHint')}
        error={tariff ? undefined : NO_TARIFF}
        value={endDay}
        onChange={(day) => edit({ endDay: day })}
      />
      <FieldRow>
        <TextField {...field('partyCount')} keyboardType="number-pad" />
        <TextField {...field('mediators')} keyboardType="number-pad" />
      </FieldRow>
      {shown.unreachedCount && (
        <TextField
          {...field('unreachedCount')}
          hint={t('fees.fields.unreachedCountHint')}
          keyboardType="number-pad"
        />
      )}
      {agreed && (
        <SwitchRow
          title={t('fees.fields.serial')}
          subtitle={t('fees.fields.serialHint')}
          value={typed.serial}
          onChange={(serial) => edit({ serial })}
        />
      )}
    </Disclosure>
  );
}
