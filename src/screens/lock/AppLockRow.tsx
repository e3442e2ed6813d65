import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp } from '../../stores/appCore';
import { switchLock } from '../../stores/lock/lockActions';
import { usePreferences } from '../../stores/preferencesStore';

export function AppLockRow() {
  const { t } = useTranslation();
  const app = useApp();
  const { appLock } = usePreferences();
  return (
    <SwitchRow
      icon="lock-closed"
      title={t('lock.title')}
      subtitle={t(appLock ? 'lock.on' : 'lock.off')}
      value={appLock}
      onChange={(on) => switchLock(app, on)}
    />
  );
}
