import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useApp, useAppStore } from '../../stores/appCore';
import {
  chooseBackup,
  createBackupStore,
  restoreChosenBackup,
  shareBackup,
  type BackupWork,
  type ChosenBackup,
} from '../../stores/sync/backupStore';
import { recoveryCodeInUse } from '../../stores/sync/recoveryCode';
import { useSyncStatus } from '../../stores/sync/syncStore';
import { showToast } from '../../stores/toastStore';
import type { RecoveryCode } from '../../sync/recoveryCode';
import { PermissionOffer } from '../notifications/PermissionOffer';
import { EnterCodeSheet } from './EnterCodeSheet';
import { RecoveryCodeRow } from './RecoveryCodeRow';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { StatusCard } from './StatusCard';
import { useSyncTexts } from './useSyncTexts';
import { useWhen } from './useWhen';

export function BackupScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const work = useAppStore(createBackupStore, (state) => state.work);
  // The work holds the database, so any other screen would seem frozen until it ends.
  usePreventRemove(work !== null, () => showToast(app, { message: t('sync.backup.stay') }));
  return work ? <BackupProgress {...work} /> : <BackupOverview />;
}

function BackupProgress({ step, share }: BackupWork) {
  const { t } = useTranslation();
  // Years of files take minutes, and a phone that locks itself suspends the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = t(`sync.backup.${step}`);
  return (
    <Screen title={t('sync.backup.title')}>
      <StatusCard icon="hourglass" tone="violet" title={title} subtitle={t('sync.backup.stay')}>
        <ProgressBar label={title} fraction={share} tone="violet" />
      </StatusCard>
    </Screen>
  );
}

function BackupOverview() {
  const { t } = useTranslation();
  const app = useApp();
  const when = useWhen();
  const { backedUpAt } = useSyncStatus();
  const { lastBackup } = useSyncTexts();
  const [showingCode, setShowingCode] = useState(false);
  const [locked, setLocked] = useState<ChosenBackup | null>(null);

  function backUp(code: RecoveryCode) {
    setShowingCode(false);
    return shareBackup(app, code);
  }

  async function begin() {
    const code = await recoveryCodeInUse(app);
    if (code) await backUp(code);
    else setShowingCode(true);
  }

  function restore(backup: ChosenBackup, code: RecoveryCode) {
    setLocked(null);
    return restoreChosenBackup(app, backup, code);
  }

  async function choose() {
    const backup = await chooseBackup(app);
    if (backup?.knownCode) await restore(backup, backup.knownCode);
    else setLocked(backup);
  }

  const footer = <Button icon="share-outline" label={t('sync.backup.make')} onPress={begin} />;
  return (
    <Screen title={t('sync.backup.title')} footer={footer}>
      <StatusCard icon="archive" tone="violet" title={t('sync.backup.heading')} subtitle={lastBackup}>
        <Notice tone="brand" icon="information-circle" text={t('sync.backup.text')} />
      </StatusCard>
      <RowGroup>
        <ListRow
          icon="download"
          tone="blue"
          title={t('sync.backup.restore')}
          subtitle={t('sync.backup.restoreHint')}
          onPress={choose}
        />
        {backedUpAt && <RecoveryCodeRow subtitle={t('sync.code.forBackup')} />}
      </RowGroup>
      <PermissionOffer />
      {showingCode && (
        <RecoveryCodeSheet
          next={{ label: t('sync.backup.confirm'), onPress: backUp }}
          onClose={() => setShowingCode(false)}
        />
      )}
      {locked && (
        <EnterCodeSheet
          text={t('sync.backup.enterCode', { when: when(locked.createdAt) })}
          confirmLabel={t('sync.backup.confirmRestore')}
          objectTo={(code) => (locked.opensWith(code) ? undefined : t('sync.backup.fault.wrongCode'))}
          onCode={(code) => restore(locked, code)}
          onClose={() => setLocked(null)}
        />
      )}
    </Screen>
  );
}
