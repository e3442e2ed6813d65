import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { usePress } from '../../components/usePress';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { restorePurchases } from '../../stores/subscription/subscriptionActions';
import { showToast } from '../../stores/toastStore';
import { useTheme } from '../../theme/useTheme';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const { billing } = useApp().services;
  return (
    <>
      <SectionHeader title={t('subscription.settings.title')} />
      <RowGroup>
        <SubscriptionStatusRow />
        <RestoreRow />
        <ListRow
          icon="open-outline"
          title={t('subscription.settings.manage')}
          subtitle={t('subscription.settings.manageHint', {
            store: t(`subscription.stores.${billing.store}`),
          })}
          onPress={() => billing.openSubscriptionPage()}
        />
      </RowGroup>
    </>
  );
}

function RestoreRow() {
  const { t } = useTranslation();
  const app = useApp();
  const theme = useTheme();
  const { isFocused } = useStackNavigation();
  const { press, busy } = usePress(async () => {
    const outcome = await restorePurchases(app, isFocused);
    if (outcome === 'cancelled') return;
    showToast(app, { message: t(`subscription.outcome.${outcome}`), isFailure: outcome !== 'subscribed' });
  });

  return (
    <ListRow
      icon="refresh"
      title={t('subscription.restore')}
      onPress={press}
      trailing={busy && <ActivityIndicator aria-label={t('common.loading')} color={theme.brand} />}
    />
  );
}
