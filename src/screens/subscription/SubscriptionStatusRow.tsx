import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { dayOf, formatDay, timeOf } from '../../domain/day';
import { endOfGrace, standingOf, type Standing } from '../../domain/entitlement';
import { periodOfProduct } from '../../domain/subscriptionPlan';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { useNow } from '../../stores/nowStore';
import { useEntitlement } from '../../stores/subscription/entitlementStore';
import type { Tone } from '../../theme/palettes';

const TONES: Record<Standing, Tone> = {
  none: 'amber',
  active: 'green',
  grace: 'amber',
  unverified: 'red',
  ended: 'amber',
};

export function SubscriptionStatusRow() {
  const { t } = useTranslation();
  const { billing } = useApp().services;
  const navigation = useStackNavigation();
  const entitlement = useEntitlement();
  const standing = standingOf(entitlement, useNow());

  function status(): string {
    if (!entitlement?.active) return t(`subscription.settings.${standing === 'ended' ? 'ended' : 'none'}`);
    if (standing === 'grace') {
      const end = endOfGrace(entitlement.expiresAt);
      return t('subscription.settings.grace', { day: formatDay(dayOf(end)), time: timeOf(end) });
    }
    const day = formatDay(dayOf(new Date(entitlement.expiresAt)));
    if (standing === 'unverified') return t('subscription.settings.unverified', { day });
    const plan = t(`subscription.plans.${periodOfProduct(entitlement.productId)}.name`);
    return t(`subscription.settings.active.${billing.store}`, { plan, day });
  }

  const row = {
    icon: 'ribbon',
    tone: TONES[standing],
    title: t('subscription.name'),
    subtitle: status(),
  } as const;
  return standing === 'active' || standing === 'grace' ? (
    <ListRow
      {...row}
      trailing={<Pill tone={row.tone} label={t(`subscription.settings.badges.${standing}`)} />}
    />
  ) : (
    <ListRow {...row} onPress={() => navigation.navigate('Paywall')} />
  );
}
