import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { useApp } from '../../stores/appCore';
import { withoutLocking } from '../../stores/lock/lockStore';
import { AmountsCard } from './AmountsCard';
import { breakdownOf } from './breakdownOf';
import { breakdownText } from './breakdownText';
import { ReadingNotes } from './ReadingNotes';

interface BreakdownSheetProps {
  calculated: CalculatedCase;
  fileNo?: string;
  onClose(): void;
}

export function BreakdownSheet({ calculated, fileNo, onClose }: BreakdownSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const { summary, source, sections } = breakdownOf(calculated);
  const share = () =>
    withoutLocking(app, () =>
      app.services.textSharing.share(t('fees.breakdown.sharedTitle'), breakdownText(calculated, fileNo)),
    );

  return (
    <Sheet
      title={t('fees.breakdown.title')}
      subtitle={summary}
      footer={<Button icon="share-outline" label={t('fees.breakdown.share')} onPress={share} />}
      onClose={onClose}
    >
      {sections.map((section, index) => (
        <AmountsCard key={index} {...section} />
      ))}
      <Notice tone="brand" icon="book" text={source} />
      <ReadingNotes readings={calculated.readings} />
    </Sheet>
  );
}
