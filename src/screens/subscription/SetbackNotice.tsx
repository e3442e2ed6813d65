import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useApp } from '../../stores/appCore';
import type { Tone } from '../../theme/palettes';
import type { Setback } from './useStoreVisit';

const LOOKS: Record<Setback, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'blue', icon: 'time' },
  refused: { tone: 'red', icon: 'card' },
  notActive: { tone: 'amber', icon: 'pause-circle' },
  nothingToRestore: { tone: 'amber', icon: 'alert-circle' },
  unreachable: { tone: 'amber', icon: 'cloud-offline' },
};

export function SetbackNotice({ setback }: { setback: Setback }) {
  const { t } = useTranslation();
  const { billing } = useApp().services;
  const manage = { label: t('subscription.settings.manage'), onPress: () => billing.openSubscriptionPage() };
  return (
    <Notice
      {...LOOKS[setback]}
      text={t(`subscription.outcome.${setback}`)}
      action={setback === 'notActive' ? manage : undefined}
    />
  );
}
