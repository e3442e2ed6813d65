import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { CaseFile } from '../../domain/caseFile';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { archiveFile, setExtended, trashFile, unarchiveFile } from '../../stores/fileActions';
import { FiveYearsSheet } from '../records/ending/FiveYearsSheet';

export function FileMenu({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const [showing, setShowing] = useState<'menu' | 'fiveYears' | null>(null);
  const close = () => setShowing(null);

  async function trash() {
    await trashFile(app, file);
    navigation.goBack();
  }

  const items: MenuItem[] = [
    {
      icon: 'copy',
      title: t('files.similar.open'),
      subtitle: t('files.similar.hint'),
      onPress: () => navigation.navigate('SimilarFile', { fileId: file.id }),
    },
  ];
  if (file.extended) {
    items.push({
      icon: 'hourglass',
      tone: 'amber',
      title: t('files.detail.removeExtension'),
      onPress: () => setExtended(app, file.id, false),
    });
  }
  items.push(
    file.status === 'archived'
      ? {
          icon: 'folder-open',
          tone: 'blue',
          title: t('files.detail.unarchive'),
          onPress: () => unarchiveFile(app, file),
        }
      : {
          icon: 'archive',
          tone: 'blue',
          title: t('files.detail.archive'),
          onPress: () => archiveFile(app, file),
        },
    {
      icon: 'trash',
      tone: 'red',
      title: t('files.detail.trash'),
      onPress: file.ending ? () => setShowing('fiveYears') : trash,
    },
  );
  return (
    <>
      <IconButton
        tone="onBrand"
        icon="ellipsis-horizontal"
        label={t('files.detail.menu')}
        onPress={() => setShowing('menu')}
      />
      {showing === 'menu' && <MenuSheet title={t('files.detail.menu')} items={items} onClose={close} />}
      {showing === 'fiveYears' && file.ending && (
        <FiveYearsSheet file={file} ending={file.ending} onTrash={trash} onClose={close} />
      )}
    </>
  );
}
