import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../navigation/routes';
import { useSyncTexts } from './useSyncTexts';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { lastBackup } = useSyncTexts();
  return (
    <ListRow
      icon="archive"
      tone="violet"
      title={t('sync.backup.title')}
      subtitle={lastBackup}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
