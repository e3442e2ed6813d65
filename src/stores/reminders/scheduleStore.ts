import { createStore } from 'zustand';
import { nearestFirst, type PhoneNotification } from '../../domain/reminders/notification';
import {
  kindOf,
  REMINDER_TOGGLES,
  type ReminderChoices,
  type ReminderKind,
} from '../../domain/reminders/reminder';
import { createSharedTurn } from '../../domain/sharedTurn';
import { i18n } from '../../i18n';
import type { NotificationPermission } from '../../services/notifications';
import { useAppStore, type AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { reminderChoices } from '../preferencesStore';
import { reportFailure } from '../toastStore';
import { reconcile } from './reconcile';

interface SystemSettings {
  /** Null until the phone has answered. */
  permission: NotificationPermission | null;
  mutedChannels: ReminderKind[];
}

/** What the phone reported after it was last made to match the plan. */
interface ScheduleState extends SystemSettings {
  /** Nearest first. */
  pending: PhoneNotification[];
  failed: boolean;
  /** Passes run one at a time, and calls made while one is waiting share it. Never rejects. */
  refresh(): Promise<void>;
}

/** The mediator's choices, less whatever the system would not show. */
function allowedBy({ permission, mutedChannels }: SystemSettings, choices: ReminderChoices): ReminderChoices {
  const allowed = { ...choices };
  for (const toggle of REMINDER_TOGGLES) {
    if (permission !== 'granted' || mutedChannels.includes(kindOf(toggle))) allowed[toggle] = false;
  }
  return allowed;
}

export function createScheduleStore(app: AppCore) {
  const phone = app.services.notifications;
  const inSharedTurn = createSharedTurn();
  let prepared = false;

  async function pass(): Promise<Omit<ScheduleState, 'refresh'>> {
    if (!prepared) await phone.prepare((channel) => i18n.t(`notifications.toggles.${channel}.title`));
    prepared = true;
    const system = { permission: await phone.permission(), mutedChannels: await phone.mutedChannels() };
    const succeeded = await reconcile(app, allowedBy(system, reminderChoices(app)));
    return { ...system, pending: (await phone.pending()).sort(nearestFirst), failed: !succeeded };
  }

  return createStore<ScheduleState>((set, get) => ({
    permission: null,
    mutedChannels: [],
    pending: [],
    failed: false,
    refresh: () =>
      inSharedTurn(async () => {
        const outcome = await pass().catch(() => ({ failed: true }));
        if (outcome.failed && !get().failed)
          reportFailure(app, new Refusal(i18n.t('notifications.trouble.failed')));
        set(outcome);
      }),
  }));
}

export function refreshSchedule(app: AppCore): Promise<void> {
  return app.store(createScheduleStore).getState().refresh();
}

export function useSchedule(): ScheduleState {
  return useAppStore(createScheduleStore, (schedule) => schedule);
}
