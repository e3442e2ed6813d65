import { createStore } from 'zustand';
import { DEFAULT_REMINDER_CHOICES, type ReminderChoices } from '../domain/reminders/reminder';
import { useAppStore, type AppCore } from './appCore';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;

/** Choices that belong to this phone. */
export interface Preferences {
  theme: (typeof THEME_CHOICES)[number];
  appLock: boolean;
  /** The mediator agreed to the phone's online recogniser, for when it lacks Turkish of its own. */
  onlineDictation: boolean;
  reminders: ReminderChoices;
  /** The mediator said "Şimdi değil" when asked to allow notifications. */
  permissionPostponed: boolean;
}

const DEFAULTS: Preferences = {
  theme: 'system',
  appLock: false,
  onlineDictation: false,
  reminders: DEFAULT_REMINDER_CHOICES,
  permissionPostponed: false,
};
const STORAGE_KEY = 'preferences';

interface PreferencesState {
  preferences: Preferences;
  load(): Promise<void>;
  /** Shows at once. If it cannot be stored, the choices go back to what a restart would find. */
  change(fields: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore({ services: { storage } }: AppCore) {
  let stored = DEFAULTS;
  return createStore<PreferencesState>((set, get) => ({
    preferences: stored,
    async load() {
      stored = {
        ...DEFAULTS,
        ...(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>),
      };
      set({ preferences: stored });
    },
    async change(fields) {
      const preferences = { ...get().preferences, ...fields };
      set({ preferences });
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
        stored = preferences;
      } catch (error) {
        set({ preferences: stored });
        throw error;
      }
    },
  }));
}

export function usePreferences(): Preferences {
  return useAppStore(createPreferencesStore, ({ preferences }) => preferences);
}

export function changePreferences(app: AppCore, fields: Partial<Preferences>): Promise<void> {
  return app.store(createPreferencesStore).getState().change(fields);
}

export function reminderChoices(app: AppCore): ReminderChoices {
  return app.store(createPreferencesStore).getState().preferences.reminders;
}

export function chooseReminders(app: AppCore, fields: Partial<ReminderChoices>): Promise<void> {
  return changePreferences(app, { reminders: { ...reminderChoices(app), ...fields } });
}
