import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '../../components/form/MultiChoiceField';
import { optionsOf } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';
import { payerName } from './payerName';
import type { FeeForm } from './useFeeForm';

const SHOWN_AT_FIRST = 4;

export function ConsumerFields({ form: { typed, rows, edit, editRows } }: { form: FeeForm }) {
  const { t } = useTranslation();
  const positions = [...rows.keys()];
  const consumers = positions.filter((position) => rows[position]?.isConsumer);
  return (
    <>
      <MultiChoiceField
        label={t('fees.fields.consumers')}
        error={consumers.length === 0 ? t('fees.invalid.noConsumer') : undefined}
        options={optionsOf(positions, (position) => payerName(rows, position))}
        shownAtFirst={SHOWN_AT_FIRST}
        value={consumers}
        onChange={(chosen) =>
          editRows(rows.map((row, position) => ({ ...row, isConsumer: chosen.includes(position) })))
        }
      />
      <SwitchRow
        title={t('fees.fields.consumerPaysRest')}
        subtitle={t('fees.fields.consumerPaysRestHint')}
        value={typed.consumerPaysRest}
        onChange={(consumerPaysRest) => edit({ consumerPaysRest })}
      />
    </>
  );
}
