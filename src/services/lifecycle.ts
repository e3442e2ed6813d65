import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  /** Calls back as the app is left and returned to. Returns the way to stop. */
  onChange(listener: (state: AppStateStatus) => void): () => void;
}

export const appLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
