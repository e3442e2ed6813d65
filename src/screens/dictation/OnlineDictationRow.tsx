import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp } from '../../stores/appCore';
import { changePreferences } from '../../stores/preferencesStore';
import { showToast } from '../../stores/toastStore';

/** Takes back the consent to online dictation. It is given only at a field, where the phone's lack is explained. */
export function OnlineDictationRow() {
  const { t } = useTranslation();
  const app = useApp();

  async function revoke() {
    await changePreferences(app, { onlineDictation: false });
    showToast(app, { message: t('dictation.setting.revoked') });
  }

  return (
    <SwitchRow
      icon="mic"
      title={t('dictation.setting.title')}
      subtitle={t('dictation.setting.subtitle')}
      value
      onChange={revoke}
    />
  );
}
