import { useEffect, useRef } from 'react';
import { useApp } from '../../stores/appCore';
import { createToastStore, showToast, type Toast } from '../../stores/toastStore';

/** Offers "Geri al" for a change to a form. The offer goes with the form, after which it could undo nothing. */
export function useFormUndo(): (message: string, putBack: () => void) => void {
  const app = useApp();
  const offer = useRef<Toast>(null);

  useEffect(
    () => () => {
      if (app.store(createToastStore).getState().toast === offer.current) showToast(app, null);
    },
    [app],
  );

  return (message, putBack) => {
    offer.current = { message, undo: async () => putBack() };
    showToast(app, offer.current);
  };
}
