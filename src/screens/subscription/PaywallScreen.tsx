import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { GradientScreen } from '../../components/GradientScreen';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { isHonoured, standingOf } from '../../domain/entitlement';
import type { PlanPeriod } from '../../domain/subscriptionPlan';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { useEntitlement } from '../../stores/subscription/entitlementStore';
import { showToast } from '../../stores/toastStore';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { NoPlansCard } from './NoPlansCard';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanCard } from './PlanCard';
import { SetbackNotice } from './SetbackNotice';
import { usePlans } from './usePlans';
import { useStoreVisit } from './useStoreVisit';

/** On a shorter screen, or with large text, the emblem and the footer's links would push the plans out of sight. */
const ROOMY_HEIGHT = 760;

export function PaywallScreen() {
  const { t } = useTranslation();
  const { billing, clock } = useApp().services;
  const { height, fontScale } = useWindowDimensions();
  const entitlement = useEntitlement();
  const { plans, loading, retry } = usePlans();
  const { errand, setback, buy, restore } = useStoreVisit();
  const [period, setPeriod] = useState<PlanPeriod | null>(null);
  useCloseOnceSubscribed(isHonoured(entitlement, clock.now()));

  const compact = height / fontScale < ROOMY_HEIGHT;
  const chosen = plans.find((plan) => plan.period === period) ?? plans[0];
  const links = <PaywallLinks restoring={errand === 'restoring'} onRestore={restore} />;

  return (
    <View style={layout.fill}>
      <GradientScreen header={<PaywallHeader compact={compact} />}>
        {!loading && standingOf(entitlement, clock.now()) === 'unverified' && (
          <Notice tone="blue" icon="information-circle" text={t('subscription.paywall.unverified')} />
        )}
        {chosen ? (
          <View role="radiogroup" aria-label={t('subscription.paywall.plans')} style={layout.stack}>
            {plans.map((plan) => (
              <PlanCard
                key={plan.period}
                plan={plan}
                chosen={plan === chosen}
                disabled={errand === 'buying' && plan !== chosen}
                onChoose={() => setPeriod(plan.period)}
              />
            ))}
          </View>
        ) : (
          <NoPlansCard loading={loading} />
        )}
        <Text variant="caption" style={layout.centredText}>
          {t('subscription.paywall.free')}
        </Text>
        <Text variant="caption" ink="secondary" style={layout.centredText}>
          {t('subscription.paywall.renewalTerms', { store: t(`subscription.stores.${billing.store}`) })}
        </Text>
        {compact && links}
      </GradientScreen>
      <Footer>
        {setback && <SetbackNotice setback={setback} />}
        {chosen ? (
          <>
            <Text variant="label" style={layout.centredText}>
              {t(`subscription.plans.${chosen.period}.charge`, { price: chosen.price })}
            </Text>
            <Button label={t('subscription.paywall.buy')} onPress={() => buy(chosen)} />
          </>
        ) : (
          <Button
            label={t(loading ? 'subscription.paywall.buy' : 'common.retry')}
            disabled={loading}
            onPress={() => void retry()}
          />
        )}
        {!compact && links}
      </Footer>
    </View>
  );
}

/** However the subscription arrives: bought here, restored, approved later or bought on another phone. */
function useCloseOnceSubscribed(subscribed: boolean) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const focused = useIsFocused();

  useEffect(() => {
    if (!subscribed || !focused) return;
    app.services.haptics.success();
    showToast(app, { message: t('subscription.outcome.subscribed') });
    navigation.goBack();
  }, [app, focused, navigation, subscribed, t]);
}

function Footer({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: theme.card, borderColor: theme.hairline }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
