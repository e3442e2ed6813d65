import type { NavigationProp } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** For an action that sends the mediator to another screen, and goes on when they return. */
export function untilBackOnScreen(
  navigation: Pick<NavigationProp<StackRoutes>, 'addListener'>,
): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      resolve();
    });
  });
}
