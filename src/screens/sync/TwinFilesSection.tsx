import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TYPE_NAMES } from '../../content/names';
import { useStackNavigation } from '../../navigation/routes';
import { useTwinFiles } from '../../stores/sync/twinFilesStore';
import { useWhen } from './useWhen';

export function TwinFilesSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const when = useWhen();
  const twins = useTwinFiles();
  if (twins.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('sync.twin.title')} />
      <RowGroup>
        {twins.map(({ file }) => (
          <ListRow
            key={file.id}
            icon="copy-outline"
            tone="amber"
            title={file.fileNo}
            subtitle={t('sync.twin.opened', {
              type: TYPE_NAMES[file.type].short,
              when: when(file.createdAt),
            })}
            onPress={() => navigation.navigate('FileDetail', { fileId: file.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
