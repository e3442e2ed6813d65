import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import { Card, RowGroup } from '../../components/Card';
import { GradientScreen } from '../../components/GradientScreen';
import { layout } from '../../components/layout';
import { optionsOf } from '../../components/options';
import { SectionHeader } from '../../components/SectionHeader';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { useApp } from '../../stores/appCore';
import { changePreferences, THEME_CHOICES, usePreferences } from '../../stores/preferencesStore';
import { OnlineDictationRow } from '../dictation/OnlineDictationRow';
import { AppLockRow } from '../lock/AppLockRow';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { SubscriptionSettings } from '../subscription/SubscriptionSettings';
import { BackupRow } from '../sync/BackupRow';
import { SyncRow } from '../sync/SyncRow';
import { PolicyLinks } from './PolicyLinks';
import { ProfileHeader } from './ProfileHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const preferences = usePreferences();
  return (
    <GradientScreen header={<ProfileHeader />}>
      <NotificationSettings />
      <SectionHeader title={t('settings.data')} />
      <RowGroup>
        {app.services.syncServer && <SyncRow />}
        <BackupRow />
        <AppLockRow />
        {preferences.onlineDictation && <OnlineDictationRow />}
      </RowGroup>
      <SubscriptionSettings />
      <SectionHeader title={t('settings.look')} />
      <Card>
        <Segmented
          label={t('settings.theme')}
          options={optionsOf(THEME_CHOICES, (choice) => t(`settings.themes.${choice}`))}
          value={preferences.theme}
          onChange={(theme) => changePreferences(app, { theme })}
        />
      </Card>
      <PolicyLinks />
      <Text variant="caption" ink="secondary" style={layout.centredText}>
        {t('settings.version', { version: appConfig.expo.version })}
      </Text>
    </GradientScreen>
  );
}
