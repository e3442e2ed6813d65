import { createStore } from 'zustand';
import type { AppCore } from './appCore';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;

/** Choices that belong to this phone. */
export interface Preferences {
  theme: (typeof THEME_CHOICES)[number];
}

const DEFAULTS: Preferences = { theme: 'system' };
const STORAGE_KEY = 'preferences';

interface PreferencesState {
  preferences: Preferences;
  load(): Promise<void>;
  change(fields: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore({ services: { storage } }: AppCore) {
  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULTS,
    async load() {
      const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>;
      set({ preferences: { ...DEFAULTS, ...stored } });
    },
    async change(fields) {
      const before = get().preferences;
      set({ preferences: { ...before, ...fields } });
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify(get().preferences));
      } catch (error) {
        set({ preferences: before });
        throw error;
      }
    },
  }));
}
