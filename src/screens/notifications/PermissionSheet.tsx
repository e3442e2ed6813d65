import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useApp } from '../../stores/appCore';
import { askForPermission } from '../../stores/reminders/notificationActions';

/** Says why before the system's prompt, which iOS shows only once. */
export function PermissionSheet({ onDecline }: { onDecline(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const footer = (
    <>
      <Button
        icon="notifications"
        label={t('notifications.permission.allow')}
        onPress={() => askForPermission(app)}
      />
      <Button variant="tinted" label={t('notifications.permission.notNow')} onPress={onDecline} />
    </>
  );
  return (
    <Sheet title={t('notifications.permission.title')} footer={footer} onClose={onDecline}>
      <Text>{t('notifications.permission.why')}</Text>
      <Notice tone="green" icon="lock-closed" text={t('notifications.permission.privacy')} />
    </Sheet>
  );
}
