import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Database } from '../db/database';
import type { Services } from '../services/services';

type StoreFactory<State> = (app: AppCore) => StoreApi<State>;

/** What one run of the app works with. Stores and actions take it as their first argument. */
export interface AppCore {
  db: Database;
  services: Services;
  /** The one store that this factory makes, created when it is first asked for. */
  store<State>(factory: StoreFactory<State>): StoreApi<State>;
}

export function createAppCore(db: Database, services: Services): AppCore {
  const stores = new Map<unknown, unknown>();
  const app: AppCore = {
    db,
    services,
    store<State>(factory: StoreFactory<State>) {
      if (!stores.has(factory)) stores.set(factory, factory(app));
      return stores.get(factory) as StoreApi<State>;
    },
  };
  return app;
}

export const AppContext = createContext<AppCore | null>(null);

export function useApp(): AppCore {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp is for components inside <App>');
  return app;
}

export function useAppStore<State, Slice>(
  factory: StoreFactory<State>,
  select: (state: State) => Slice,
): Slice {
  return useStore(useApp().store(factory), select);
}
