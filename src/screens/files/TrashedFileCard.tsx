import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { Dossier } from '../../domain/dossier';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { deleteForGood, FileNoTakenError, restoreFile } from '../../stores/fileActions';
import { RenumberSheet } from './RenumberSheet';
import { usePurgeText } from './usePurgeText';

/** A trashed file cannot be worked on, since the work would be purged with it. */
export function TrashedFileCard({ dossier: { file, parties } }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const purgeText = usePurgeText(file);
  const [asking, setAsking] = useState<'newNumber' | 'purge' | null>(null);
  const close = () => setAsking(null);

  async function restore() {
    try {
      await restoreFile(app, file);
    } catch (error) {
      if (!(error instanceof FileNoTakenError)) throw error;
      setAsking('newNumber');
    }
  }

  async function purge() {
    await deleteForGood(app, file.id);
    navigation.goBack();
  }

  return (
    <Card>
      <ListRow icon="trash" tone="red" title={t('files.status.trashed')} subtitle={purgeText ?? undefined} />
      {parties.length > 0 && <Text>{parties.map(({ name }) => name).join(', ')}</Text>}
      <Button icon="arrow-undo" label={t('files.detail.restore')} onPress={restore} />
      <Button variant="danger" label={t('files.detail.purge')} onPress={() => setAsking('purge')} />
      {asking === 'newNumber' && <RenumberSheet file={file} onClose={close} />}
      {asking === 'purge' && (
        <ConfirmSheet
          title={t('files.detail.purgeTitle')}
          text={t('files.detail.purgeText')}
          confirmLabel={t('files.detail.purge')}
          onConfirm={purge}
          onClose={close}
        />
      )}
    </Card>
  );
}
