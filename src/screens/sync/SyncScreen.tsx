import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useApp } from '../../stores/appCore';
import { syncNow } from '../../stores/sync/syncRuns';
import { useSyncStatus } from '../../stores/sync/syncStore';
import { PermissionOffer } from '../notifications/PermissionOffer';
import { JoinSheet } from './JoinSheet';
import { RecoveryCodeRow } from './RecoveryCodeRow';
import { StatusCard } from './StatusCard';
import { SyncSetUp } from './SyncSetUp';
import { TurnOffSheet } from './TurnOffSheet';
import { TwinFilesSection } from './TwinFilesSection';
import { useSyncTexts } from './useSyncTexts';

export function SyncScreen() {
  return useSyncStatus().enabled ? <SyncOverview /> : <SyncSetUp />;
}

function SyncOverview() {
  const { t } = useTranslation();
  const app = useApp();
  const { progress, failure, needsCode, unreadable } = useSyncStatus();
  const { look, headline, count, lastSync } = useSyncTexts();
  const [sheet, setSheet] = useState<'join' | 'turnOff' | null>(null);
  const close = () => setSheet(null);

  const footer = needsCode ? (
    <Button icon="key" label={t('sync.join.open')} onPress={() => setSheet('join')} />
  ) : (
    <Button icon="sync" label={t('sync.now')} onPress={() => syncNow(app)} />
  );
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <StatusCard {...look} title={headline} subtitle={count ?? lastSync}>
        {count && progress?.step === 'sending' && (
          <ProgressBar label={headline} fraction={progress.done / progress.total} />
        )}
        {failure && !progress && <Notice text={failure} />}
        {unreadable > 0 && <Notice text={t('sync.unreadable', { records: unreadable })} />}
      </StatusCard>
      <RowGroup>
        {!needsCode && <RecoveryCodeRow subtitle={t('sync.code.forSync')} />}
        <ListRow
          icon="power"
          tone="red"
          title={t('sync.turnOff.title')}
          subtitle={t('sync.turnOff.hint')}
          onPress={() => setSheet('turnOff')}
        />
      </RowGroup>
      <TwinFilesSection />
      <PermissionOffer />
      {sheet === 'join' && <JoinSheet onClose={close} />}
      {sheet === 'turnOff' && <TurnOffSheet onClose={close} />}
    </Screen>
  );
}
