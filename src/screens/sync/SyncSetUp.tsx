import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../stores/appCore';
import { useSyncStatus } from '../../stores/sync/syncStore';
import { turnSyncOn } from '../../stores/sync/syncSwitch';
import type { RecoveryCode } from '../../sync/recoveryCode';
import { JoinSheet } from './JoinSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { StatusCard } from './StatusCard';

const PROMISES = [
  { name: 'private', icon: 'lock-closed', tone: 'green' },
  { name: 'phones', icon: 'phone-portrait', tone: 'blue' },
  { name: 'code', icon: 'key', tone: 'amber' },
] as const;

export function SyncSetUp() {
  const { t } = useTranslation();
  const app = useApp();
  const { backedUpAt } = useSyncStatus();
  const [sheet, setSheet] = useState<'ownCode' | 'join' | null>(null);
  const turnOn = (code: RecoveryCode) => turnSyncOn(app, code);
  const close = () => setSheet(null);

  const footer = (
    <>
      <Button label={t('sync.turnOn')} onPress={() => setSheet('ownCode')} />
      <Button variant="tinted" label={t('sync.join.open')} onPress={() => setSheet('join')} />
    </>
  );
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <StatusCard
        icon="cloud"
        tone="brand"
        title={t('sync.intro.title')}
        subtitle={t('sync.intro.subtitle')}
      />
      <RowGroup>
        {PROMISES.map(({ name, ...look }) => (
          <ListRow
            key={name}
            {...look}
            title={t(`sync.intro.${name}.title`)}
            subtitle={t(`sync.intro.${name}.text`)}
          />
        ))}
      </RowGroup>
      {sheet === 'ownCode' && (
        <RecoveryCodeSheet next={{ label: t('sync.start'), onPress: turnOn }} onClose={close} />
      )}
      {sheet === 'join' && (
        <JoinSheet warning={backedUpAt ? t('sync.join.earlierBackups') : undefined} onClose={close} />
      )}
    </Screen>
  );
}
