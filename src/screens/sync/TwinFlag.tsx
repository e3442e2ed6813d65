import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { useTwinId } from '../../stores/sync/twinFilesStore';

export function TwinFlag({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const twinId = useTwinId(fileId);
  if (!twinId) return null;
  return (
    <View style={layout.row}>
      <Pill tone="amber" icon="copy-outline" label={t('sync.twin.flag')} />
    </View>
  );
}
