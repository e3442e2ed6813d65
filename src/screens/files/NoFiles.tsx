import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../navigation/routes';
import { useAppStore } from '../../stores/appCore';
import { createFileListStore, type FileList } from '../../stores/fileListStore';

export function NoFiles({ counts }: Pick<FileList, 'counts'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { filter, changeFilter } = useAppStore(createFileListStore, (state) => state);
  const words = (reason: 'first' | 'noMatch' | typeof filter.status) => ({
    title: t(`files.empty.${reason}.title`),
    text: t(`files.empty.${reason}.text`),
  });

  if (filter.search.trim() !== '' || filter.kind !== null || filter.type !== null) {
    return (
      <EmptyState icon="search-outline" {...words('noMatch')}>
        <Button
          variant="tinted"
          label={t('files.filter.clear')}
          onPress={() => changeFilter({ search: '', kind: null, type: null })}
        />
      </EmptyState>
    );
  }
  if (filter.status === 'archived') return <EmptyState icon="archive-outline" {...words('archived')} />;
  if (filter.status === 'trashed') return <EmptyState icon="trash-outline" {...words('trashed')} />;
  return (
    <EmptyState
      icon="folder-open-outline"
      {...words(counts.archived + counts.trashed === 0 ? 'first' : 'active')}
    >
      <Button icon="add" label={t('files.empty.create')} onPress={() => navigation.navigate('FileEditor')} />
      <Button
        variant="tinted"
        icon="document-attach-outline"
        label={t('formImport.title')}
        onPress={() => navigation.navigate('FormImport')}
      />
    </EmptyState>
  );
}
