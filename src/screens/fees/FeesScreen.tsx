import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { BLANK_FEE_CASE } from '../../domain/fees/feeCase';
import { formatLira } from '../../domain/money';
import type { TabProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { carryFeeToFile } from '../../stores/fees/feeActions';
import { showToast } from '../../stores/toastStore';
import { keepUnsavedForm } from '../../stores/unsavedForms';
import { PickFileSheet } from '../calendar/PickFileSheet';
import { FeeCalculator } from './FeeCalculator';
import { feeFormId, typedFee } from './typedFee';
import { useFeeForm } from './useFeeForm';

export function FeesScreen({ navigation }: TabProps<'Fees'>) {
  const { t } = useTranslation();
  const app = useApp();
  const form = useFeeForm(BLANK_FEE_CASE);
  const [toSave, setToSave] = useState<CalculatedCase | null>(null);

  async function saveTo(fileId: string, calculated: CalculatedCase) {
    const toLookOver = await carryFeeToFile(app, fileId, calculated);
    setToSave(null);
    if (!toLookOver) return;

    await keepUnsavedForm(app, feeFormId(fileId), typedFee(toLookOver));
    navigation.navigate('FileFee', { fileId });
    showToast(app, { message: t('fees.done.carried') });
  }

  return (
    <>
      <FeeCalculator form={form} onSave={setToSave} />
      {toSave && (
        <PickFileSheet
          title={t('fees.pickFile')}
          subtitle={formatLira(toSave.figures.total)}
          onPick={(fileId) => saveTo(fileId, toSave)}
          onClose={() => setToSave(null)}
        />
      )}
    </>
  );
}
