import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../navigation/routes';
import { useTwinId } from '../../stores/sync/twinFilesStore';

export function TwinNotice({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const twinId = useTwinId(fileId);
  if (!twinId) return null;
  const openTwin = () => navigation.replace('FileDetail', { fileId: twinId });
  return (
    <Notice
      icon="copy-outline"
      text={t('sync.twin.notice')}
      action={{ label: t('sync.twin.open'), onPress: openTwin }}
    />
  );
}
