import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { CaseFile, Ending } from '../../../domain/caseFile';
import { formatDay } from '../../../domain/day';
import { keptUntil } from '../../../domain/ending';
import { useApp } from '../../../stores/appCore';
import { archiveFile } from '../../../stores/fileActions';

interface FiveYearsSheetProps {
  file: CaseFile;
  ending: Ending;
  onTrash(): unknown;
  onClose(): void;
}

/** Stands between an ended file and the trash, which would purge what the law says to keep. */
export function FiveYearsSheet({ file, ending, onTrash, onClose }: FiveYearsSheetProps) {
  const { t } = useTranslation();
  const app = useApp();

  async function archive() {
    await archiveFile(app, file);
    onClose();
  }

  const footer = (
    <>
      {file.status === 'archived' ? (
        <Button label={t('records.keeping.leaveArchived')} onPress={onClose} />
      ) : (
        <Button icon="archive" label={t('records.keeping.archive')} onPress={archive} />
      )}
      <Button variant="danger" label={t('records.keeping.trash')} onPress={onTrash} />
    </>
  );
  return (
    <Sheet title={t('records.keeping.title')} footer={footer} onClose={onClose}>
      <Text>{t('records.keeping.text', { day: formatDay(keptUntil(ending)) })}</Text>
    </Sheet>
  );
}
