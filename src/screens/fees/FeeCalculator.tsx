import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/form/Field';
import { GradientScreen } from '../../components/GradientScreen';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { mayBeSuperseded } from '../../domain/fees/tariff';
import { Refusal } from '../../stores/describeFailure';
import { BreakdownSheet } from './BreakdownSheet';
import { CaseCard } from './CaseCard';
import { FeeHeader, PinnedTotal } from './FeeHeader';
import { RareOptions } from './RareOptions';
import { ReadingNotes } from './ReadingNotes';
import { SharesSection } from './SharesSection';
import type { FeeForm } from './useFeeForm';

interface FeeCalculatorProps {
  form: FeeForm;
  fileNo?: string;
  toolbar?: ReactNode;
  /** Above the inputs. */
  notice?: ReactNode;
  onSave(calculated: CalculatedCase): unknown;
}

/** The calculator, as the tab and a file both show it. */
export function FeeCalculator({ form, fileNo, toolbar, notice, onSave }: FeeCalculatorProps) {
  const { t } = useTranslation();
  const [explained, setExplained] = useState<CalculatedCase | null>(null);
  const { calculated, tariff, endDay } = form;

  function result(): CalculatedCase {
    if (!calculated) throw new Refusal(form.obstacle);
    return calculated;
  }

  return (
    <GradientScreen
      header={<FeeHeader form={form} fileNo={fileNo} toolbar={toolbar} />}
      pinned={<PinnedTotal form={form} />}
    >
      {notice}
      {tariff && mayBeSuperseded(tariff, endDay) && (
        <Notice text={t('fees.mayBeSuperseded', { year: tariff.year })} />
      )}
      <CaseCard form={form} />
      <SharesSection form={form} />
      <FieldRow>
        <Button variant="tinted" label={t('fees.breakdown.title')} onPress={() => setExplained(result())} />
        <Button label={t('fees.save')} onPress={() => onSave(result())} />
      </FieldRow>
      <RareOptions form={form} />
      {calculated && <ReadingNotes readings={calculated.readings} />}
      {form.isEdited && (
        <View style={layout.centred}>
          <LinkButton icon="refresh" label={t('fees.reset')} onPress={form.startOver} />
        </View>
      )}
      {explained && (
        <BreakdownSheet calculated={explained} fileNo={fileNo} onClose={() => setExplained(null)} />
      )}
    </GradientScreen>
  );
}
