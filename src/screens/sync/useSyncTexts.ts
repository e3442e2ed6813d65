import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../stores/sync/syncStore';
import { useWhen } from './useWhen';

/** A shorter run is over before its count could be read. */
const LONG_RUN_RECORDS = 20;

const LOOKS = {
  off: { icon: 'cloud-outline', tone: 'neutral' },
  running: { icon: 'sync', tone: 'blue' },
  failed: { icon: 'cloud-offline', tone: 'amber' },
  level: { icon: 'cloud-done', tone: 'green' },
} as const;

/** How sync and backup stand, worded once for Settings, the banner and their own screens. */
export function useSyncTexts() {
  const { t } = useTranslation();
  const when = useWhen();
  const { enabled, syncedAt, backedUpAt, progress, failure } = useSyncStatus();

  function stateOfSync(): keyof typeof LOOKS {
    if (!enabled) return 'off';
    if (failure && !progress) return 'failed';
    return progress || !syncedAt ? 'running' : 'level';
  }

  function longRunCount(): string | null {
    if (!enabled || !progress || progress.done < LONG_RUN_RECORDS) return null;
    return progress.step === 'sending'
      ? t('sync.status.sending', { ...progress })
      : t('sync.status.receiving', { ...progress });
  }

  const state = stateOfSync();
  return {
    state,
    look: LOOKS[state],
    headline: t(`sync.status.${state}`),
    count: longRunCount(),
    lastSync: syncedAt ? t('sync.status.last', { when: when(syncedAt) }) : t('sync.status.never'),
    lastBackup: backedUpAt ? t('sync.backup.last', { when: when(backedUpAt) }) : t('sync.backup.never'),
  };
}
