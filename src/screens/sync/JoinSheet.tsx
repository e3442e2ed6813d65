import { useTranslation } from 'react-i18next';
import { useApp } from '../../stores/appCore';
import { turnSyncOn } from '../../stores/sync/syncSwitch';
import { EnterCodeSheet } from './EnterCodeSheet';

export function JoinSheet({ warning, onClose }: { warning?: string; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  return (
    <EnterCodeSheet
      text={t('sync.join.text')}
      warning={warning}
      confirmLabel={t('sync.join.confirm')}
      onCode={(code) => turnSyncOn(app, code).then(onClose)}
      onClose={onClose}
    />
  );
}
