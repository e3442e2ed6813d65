import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { ListRow } from '../../components/ListRow';
import { formatDay } from '../../domain/day';
import { RareOptionsSheet } from './RareOptionsSheet';
import type { FeeForm } from './useFeeForm';

const COUNTS = ['partyCount', 'mediators', 'unreachedCount'] as const;

/** Names whatever changes or blocks the result from inside its sheet. */
export function RareOptions({ form }: { form: FeeForm }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { typed, shown, errors, endDay } = form;
  const faulty = COUNTS.find((name) => errors[name]);
  const inForce = [
    formatDay(endDay),
    t(`fees.scenarios.${typed.scenario}`),
    typed.outcome === 'agreement' && typed.serial && t('fees.fields.serial'),
    Number(typed.mediators) > 1 && t('fees.options.mediators', { number: typed.mediators }),
    shown.unreachedCount &&
      Number(typed.unreachedCount) > 0 &&
      t('fees.options.unreached', { number: typed.unreachedCount }),
  ];

  return (
    <Field
      labelHidden
      label={t('fees.options.title')}
      error={faulty && `${t(`fees.fields.${faulty}`)}: ${errors[faulty]}`}
    >
      <RowGroup>
        <ListRow
          icon="options"
          tone={faulty ? 'red' : 'brand'}
          title={t('fees.options.title')}
          subtitle={inForce.filter(Boolean).join(' · ')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <RareOptionsSheet form={form} onClose={() => setOpen(false)} />}
    </Field>
  );
}
