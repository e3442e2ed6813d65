import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { OUTCOME_NAMES } from '../../content/names';
import type { CaseFile } from '../../domain/caseFile';
import type { FeePayment } from '../../domain/fees/feeCalculation';
import { feeDues, type FeeDue } from '../../domain/fees/feeDues';
import { formatLira, sum } from '../../domain/money';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { recordPayment } from '../../stores/fees/feeActions';
import { useFeePayments, useSavedFee } from '../../stores/fees/feeQueries';
import type { SavedFee } from '../../stores/fees/readFileFee';
import { together } from '../../stores/useLiveQuery';
import { useFoldedParties } from '../parties/useFoldedParties';
import { BreakdownSheet } from './BreakdownSheet';
import { payerName } from './payerName';

/** File detail's saved calculation. Nothing while the file has none. */
export function FeeSection({ file }: { file: CaseFile }) {
  const loaded = together(useSavedFee(file.id, useIsFocused()), useFeePayments(file.id));
  if (loaded.status === 'loading') return null;
  return (
    <Loaded from={loaded}>
      {(found) => found && <SavedFeeCard file={file} {...found[0]} payments={found[1]} />}
    </Loaded>
  );
}

interface SavedFeeCardProps extends SavedFee {
  file: CaseFile;
  payments: FeePayment[];
}

function SavedFeeCard({ file, calculation, outdated, payments }: SavedFeeCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [explaining, setExplaining] = useState(false);
  const { figures, feeCase, tariff } = calculation;
  const dues = feeDues(calculation, payments);
  const { shown, unfoldButton } = useFoldedParties(dues);
  const outstanding = sum(dues.map(({ due, paid }) => Math.max(due - paid, 0)));
  const openCalculator = () => navigation.navigate('FileFee', { fileId: file.id });

  const terms = `${OUTCOME_NAMES[feeCase.outcome]} · ${t('fees.tariff', { year: tariff.year })}`;
  const balance =
    outstanding > 0
      ? t('fees.saved.outstanding', { amount: formatLira(outstanding) })
      : t('fees.saved.allPaid');

  return (
    <>
      <SectionHeader
        title={t('fees.title')}
        action={{ label: t('fees.breakdown.title'), onPress: () => setExplaining(true) }}
      />
      {outdated && file.status === 'active' && (
        <Notice
          text={t('fees.saved.outdated')}
          action={{ label: t('fees.saved.recalculate'), onPress: openCalculator }}
        />
      )}
      <RowGroup>
        <ListRow
          icon={outstanding > 0 ? 'calculator' : 'checkmark-done'}
          tone={outstanding > 0 ? 'brand' : 'green'}
          title={formatLira(figures.total)}
          subtitle={dues.some(({ paid }) => paid > 0) ? balance : terms}
          onPress={openCalculator}
        />
        {shown.map((due) => (
          <DueRow
            key={due.payerKey}
            {...due}
            fileId={file.id}
            name={payerName(feeCase.payers, due.position)}
          />
        ))}
        {unfoldButton}
      </RowGroup>
      {explaining && (
        <BreakdownSheet calculated={calculation} fileNo={file.fileNo} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}

function DueRow({ fileId, name, payerKey, due, paid }: FeeDue & { fileId: string; name: string }) {
  const { t } = useTranslation();
  const app = useApp();
  const isSettled = paid >= due;
  const difference = t(isSettled ? 'fees.saved.paidMore' : 'fees.saved.paidLess', {
    paid: formatLira(paid),
    difference: formatLira(Math.abs(due - paid)),
  });
  return (
    <ListRow
      title={name}
      subtitle={paid === 0 || paid === due ? formatLira(due) : difference}
      trailing={
        <Chip
          label={t(isSettled ? 'fees.saved.paid' : 'fees.saved.unpaid')}
          spokenLabel={t('fees.saved.paidBy', { name })}
          selected={isSettled}
          onPress={() => recordPayment(app, fileId, payerKey, isSettled ? 0 : due)}
        />
      }
    />
  );
}
