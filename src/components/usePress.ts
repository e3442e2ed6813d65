import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { AppContext } from '../stores/appCore';
import { reportFailure } from '../stores/toastStore';

/**
 * Makes an action safe to tap. A failure is shown to the mediator. A second tap is ignored while the first is
 * still running, or once the first has left the screen.
 */
export function usePress<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const app = useContext(AppContext);
  const screen = useContext(NavigationContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current || screen?.isFocused() === false) return;
    running.current = true;
    try {
      const result = action(...args);
      if (result !== undefined) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      if (!app) throw error;
      reportFailure(app, error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { press: (...args: Args) => void run(...args), busy };
}
