import { useStackNavigation } from '../../navigation/routes';
import { untilBackOnScreen } from '../../navigation/untilBackOnScreen';
import { useApp } from '../../stores/appCore';
import { isSubscribed } from '../../stores/subscription/entitlementStore';

/**
 * The one gate, for whatever begins or generates a document: `if (!(await passGate())) return;`.
 * With no subscription it shows the Paywall and answers when that has closed, so a buyer's action simply goes on.
 */
export function useSubscriptionGate(): () => Promise<boolean> {
  const app = useApp();
  const navigation = useStackNavigation();

  return async function passGate() {
    if (isSubscribed(app)) return true;
    navigation.navigate('Paywall');
    await untilBackOnScreen(navigation);
    return isSubscribed(app);
  };
}
