import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useApp } from './appCore';
import { reportFailure } from './toastStore';

const AUTOSAVE_DELAY_MS = 3000;

export interface Autosave {
  /** Call on each keystroke. */
  touch(): void;
  /** Call on blur. Saves at once if anything is unsaved. */
  flush(): Promise<void>;
  /** Call after saving by other means. */
  cancel(): void;
}

/**
 * Saves three seconds after the last keystroke, and at once when the screen closes or the app is left, since it
 * may be killed in the background. It keeps no React state, so saving never renders a field that is in use.
 */
export function useAutosave(save: () => Promise<unknown>): Autosave {
  const app = useApp();
  const latestSave = useRef(save);
  useLayoutEffect(() => {
    latestSave.current = save;
  });

  const autosave = useMemo(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsaved = false;

    function cancel() {
      clearTimeout(timer);
      unsaved = false;
    }
    async function flush() {
      if (!unsaved) return;
      cancel();
      try {
        await latestSave.current();
      } catch (error) {
        unsaved = true;
        reportFailure(app, error);
      }
    }
    function touch() {
      clearTimeout(timer);
      unsaved = true;
      timer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    }
    return { touch, flush, cancel };
  }, [app]);

  useEffect(() => {
    const stopListening = app.services.lifecycle.onChange(autosave.flush);
    return () => {
      stopListening();
      void autosave.flush();
    };
  }, [app, autosave]);

  return autosave;
}
