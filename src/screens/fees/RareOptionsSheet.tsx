import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { optionsOf } from '../../components/options';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TAX_SCENARIOS } from '../../domain/fees/feeInput';
import { liraOrDash } from './amountLines';
import { NO_TARIFF, type FeeForm } from './useFeeForm';

/** A sheet, since on the page a typed party count would add rows above its own field and push it out of view. */
export function RareOptionsSheet({ form, onClose }: { form: FeeForm; onClose(): void }) {
  const { t } = useTranslation();
  const { typed, shown, endDay, tariff, calculated, edit, field } = form;
  return (
    <Sheet
      title={t('fees.options.title')}
      subtitle={`${t('fees.total')} ${liraOrDash(calculated?.figures.total)}`}
      footer={<Button label={t('fees.options.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card>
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
      </Card>
      {typed.outcome === 'agreement' && (
        <RowGroup>
          <SwitchRow
            title={t('fees.fields.serial')}
            subtitle={t('fees.fields.serialHint')}
            value={typed.serial}
            onChange={(serial) => edit({ serial })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
