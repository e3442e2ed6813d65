import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { MIN_PARTIES } from '../../domain/fees/feeInput';
import { WHOLE_BP } from '../../domain/fees/rounding';
import { formatPercent } from '../../domain/quantity';
import { receiptLines } from './amountLines';
import { AmountsCard } from './AmountsCard';
import { describeShare } from './breakdownOf';
import { payerName } from './payerName';
import type { TypedPayer } from './typedFee';
import type { FeeForm } from './useFeeForm';

interface PayerSheetProps {
  form: FeeForm;
  /** Null for the Ministry. */
  position: number | null;
  onClose(): void;
}

/** One payer's receipt, and what can be done with a party. */
export function PayerSheet({
  form: { rows, calculated, obstacle, editRows },
  position,
  onClose,
}: PayerSheetProps) {
  const { t } = useTranslation();
  const receipt = position === null ? calculated?.figures.ministry : calculated?.figures.parties[position];

  function closeWith(changed: TypedPayer[]) {
    onClose();
    editRows(changed);
  }
  const payAll = () =>
    closeWith(
      rows.map((row, index) => ({ ...row, share: index === position ? formatPercent(WHOLE_BP) : '' })),
    );
  const remove = () => closeWith(rows.filter((_, index) => index !== position));

  const footer = position !== null && (
    <>
      <Button variant="tinted" label={t('fees.shares.paysAll')} onPress={payAll} />
      {!rows[position]?.partyId && rows.length > MIN_PARTIES && (
        <Button variant="danger" label={t('fees.shares.remove')} onPress={remove} />
      )}
    </>
  );

  return (
    <Sheet title={payerName(rows, position)} footer={footer} onClose={onClose}>
      {obstacle && <Notice tone="blue" icon="information-circle" text={obstacle} />}
      {calculated && receipt && (
        <AmountsCard
          title={t('fees.receipt')}
          subtitle={describeShare(receipt)}
          lines={receiptLines(receipt, calculated.tariff.taxes)}
        />
      )}
    </Sheet>
  );
}
