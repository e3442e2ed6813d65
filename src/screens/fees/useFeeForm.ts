import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { TARIFFS } from '../../content/tariffs';
import { changedFields } from '../../domain/changedFields';
import { formatDay, type Day } from '../../domain/day';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { BASE_SUMS, lacksConsumer, type FeeCase } from '../../domain/fees/feeCase';
import { WHOLE_BP } from '../../domain/fees/rounding';
import { totalOfShares } from '../../domain/fees/shares';
import { tariffOn, type Tariff } from '../../domain/fees/tariff';
import { formatPercent } from '../../domain/quantity';
import { i18n } from '../../i18n';
import { calculateCase } from '../../stores/fees/calculateCase';
import { useToday } from '../../stores/nowStore';
import { readFeeForm, type FeeFormReading } from './readFeeForm';
import { typedFee, withEdits, type NumberField, type TypedFee, type TypedPayer } from './typedFee';

export interface FeeForm extends FeeFormReading {
  typed: TypedFee;
  /** The fields that differ from what the calculator opened with. */
  changes: Partial<TypedFee>;
  isEdited: boolean;
  endDay: Day;
  tariff: Tariff | undefined;
  /** Null while `obstacle` says what to mend. */
  calculated: CalculatedCase | null;
  obstacle: string | undefined;
  edit(fields: Partial<TypedFee>): void;
  /** The parties become these. */
  editRows(rows: TypedPayer[]): void;
  startOver(): void;
  /** The props of a number's field. */
  field(name: NumberField): { label: string; value: string; error?: string; onChange(text: string): void };
}

export const NO_TARIFF = i18n.t('fees.invalid.noTariff', { day: formatDay(TARIFFS[0].effectiveFrom) });

/** Holds only what the mediator changed, so that the rest goes on following the file and today's date. */
export function useFeeForm(start: FeeCase, unsaved: Partial<TypedFee> = {}, onEdit?: () => void): FeeForm {
  const today = useToday();
  const [edits, setEdits] = useState(unsaved);
  const untouched = useMemo(() => typedFee(start), [start]);
  const typed = withEdits(untouched, edits);
  const changes = changedFields(typed, untouched);
  const reading = readFeeForm(typed);
  const endDay = typed.endDay ?? today;
  const tariff = tariffOn(endDay, TARIFFS);
  const calculated = reading.feeCase && calculateCase(reading.feeCase, today);

  function edit(fields: Partial<TypedFee>) {
    setEdits((earlier) => ({ ...earlier, ...fields }));
    onEdit?.();
  }

  function findObstacle() {
    const emptySum = BASE_SUMS.find((name) => reading.errors[name] && typed[name] === '');
    const totalBp = totalOfShares(reading.shares);
    if (!tariff) return NO_TARIFF;
    if (totalBp !== WHOLE_BP) return i18n.t('fees.invalid.shares', { total: formatPercent(totalBp) });
    if (reading.feeCase && lacksConsumer(reading.feeCase)) return i18n.t('fees.invalid.noConsumer');
    return emptySum ? reading.errors[emptySum] : i18n.t('fees.invalid.form');
  }

  return {
    ...reading,
    typed,
    changes,
    isEdited: Object.keys(changes).length > 0,
    endDay,
    tariff,
    calculated,
    obstacle: calculated ? undefined : findObstacle(),
    edit,
    editRows: (payers) =>
      edit({ payers, ...(payers.length !== reading.rows.length && { partyCount: String(payers.length) }) }),
    startOver() {
      Keyboard.dismiss();
      setEdits({});
      onEdit?.();
    },
    field: (name) => ({
      label: i18n.t(`fees.fields.${name}`),
      value: typed[name],
      // A sum that the mediator has yet to come to is asked for in the header, not marked as a mistake.
      error: typed[name] !== '' || name in edits ? reading.errors[name] : undefined,
      onChange: (text) => edit({ [name]: text }),
    }),
  };
}
