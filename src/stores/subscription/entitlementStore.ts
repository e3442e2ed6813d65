import { createStore } from 'zustand';
import { isHonoured, type Entitlement } from '../../domain/entitlement';
import { useAppStore, type AppCore } from '../appCore';

const STORAGE_KEY = 'entitlement';

interface EntitlementState {
  /** Null until the store has answered once on this phone. */
  entitlement: Entitlement | null;
  load(): Promise<void>;
  /** Asks the store. False if it cannot be reached, which leaves the cached entitlement as it is. */
  refresh(): Promise<boolean>;
  /** Takes what a purchase or a restore has just returned. */
  accept(entitlement: Entitlement): Promise<void>;
}

/** The store can always be asked again, so a cache that cannot be read or written stops nothing. */
export function createEntitlementStore({ services: { billing, storage } }: AppCore) {
  let lastAsked = 0;
  let lastAnswered = 0;

  return createStore<EntitlementState>((set, get) => {
    async function keep(answer: Entitlement, question: number) {
      // A slow "no subscription" must not undo a purchase that was made while it was on its way.
      if (question < lastAnswered) return;
      lastAnswered = question;
      // The stores forget a subscription that has ended. Its product tells "ended" from "never had one".
      const entitlement = answer.active
        ? answer
        : { ...answer, productId: get().entitlement?.productId ?? null };
      set({ entitlement });
      await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement)).catch(() => undefined);
    }

    async function readCache() {
      return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as Entitlement | null;
    }

    return {
      entitlement: null,
      load: async () => set({ entitlement: await readCache().catch(() => null) }),
      async refresh() {
        const question = ++lastAsked;
        const answer = await billing.getEntitlement().catch(() => null);
        if (answer) await keep(answer, question);
        return answer !== null;
      },
      accept: (entitlement) => keep(entitlement, ++lastAsked),
    };
  });
}

/** Read from the cache, so that nothing waits on the network. */
export function isSubscribed(app: AppCore): boolean {
  return isHonoured(app.store(createEntitlementStore).getState().entitlement, app.services.clock.now());
}

export function useEntitlement(): Entitlement | null {
  return useAppStore(createEntitlementStore, ({ entitlement }) => entitlement);
}

export function refreshEntitlement(app: AppCore): Promise<boolean> {
  return app.store(createEntitlementStore).getState().refresh();
}

/** Asks the store at the start, on each return to the app, and whenever it has news. Returns the way to stop. */
export function followEntitlement(app: AppCore): () => void {
  const { billing, lifecycle } = app.services;
  const refresh = () => void refreshEntitlement(app);
  const stops = [
    billing.onPurchasesChanged(refresh),
    lifecycle.onChange((state) => state === 'active' && refresh()),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
