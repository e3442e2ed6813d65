import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { CaseFile } from '../../../domain/caseFile';
import type { Day } from '../../../domain/day';
import { useApp } from '../../../stores/appCore';
import { reopenFile } from '../../../stores/records/endingActions';

/** The day starts empty: a deadline counted from today could be later than the real one. */
export function ReassignmentSheet({ file, onClose }: { file: CaseFile; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const [day, setDay] = useState<Day | null>(null);
  const [error, setError] = useState<string>();

  function pick(picked: Day) {
    setDay(picked);
    setError(undefined);
  }

  function reassign() {
    if (!day) return setError(t('records.reopen.dayRequired'));
    return day < file.assignmentDate ? setError(t('records.reopen.tooEarly')) : reopenFile(app, file, day);
  }

  const footer = (
    <>
      <Button label={t('records.reopen.confirm')} onPress={reassign} />
      <Button variant="tinted" label={t('records.reopen.samePeriod')} onPress={() => reopenFile(app, file)} />
    </>
  );
  return (
    <Sheet title={t('records.reopen.title')} footer={footer} onClose={onClose}>
      <Text>{t('records.reopen.text')}</Text>
      <Card>
        <DateField label={t('records.reopen.day')} error={error} value={day} onChange={pick} />
      </Card>
    </Sheet>
  );
}
