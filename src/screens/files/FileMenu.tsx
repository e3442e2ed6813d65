import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { CaseFile } from '../../domain/caseFile';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { archiveFile, setExtended, trashFile, unarchiveFile } from '../../stores/fileActions';

export function FileMenu({ file, onClose }: { file: CaseFile; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();

  async function trash() {
    await trashFile(app, file);
    navigation.goBack();
  }

  const items: MenuItem[] = [];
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
    { icon: 'trash', tone: 'red', title: t('files.detail.trash'), onPress: trash },
  );
  return <MenuSheet title={t('files.detail.menu')} items={items} onClose={onClose} />;
}
