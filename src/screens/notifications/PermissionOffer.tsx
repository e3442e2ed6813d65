import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePress } from '../../components/usePress';
import { planReminders } from '../../domain/reminders/planReminders';
import { useApp } from '../../stores/appCore';
import { useAgenda } from '../../stores/calendarQueries';
import { useNow, useToday } from '../../stores/nowStore';
import { changePreferences, usePreferences } from '../../stores/preferencesStore';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import { PermissionSheet } from './PermissionSheet';

/** Asks for permission when it first matters. It stands on each screen through which a deadline or session can come. */
export function PermissionOffer() {
  const app = useApp();
  const focused = useIsFocused();
  const { permission } = useSchedule();
  const { permissionPostponed } = usePreferences();
  // The sheet must close even on a phone too full to store the answer.
  const [declined, setDeclined] = useState(false);
  const { press: decline } = usePress(() => {
    setDeclined(true);
    return changePreferences(app, { permissionPostponed: true });
  });

  if (!focused || permission !== 'unasked' || permissionPostponed || declined) return null;
  return <OfferIfAnyReminder onDecline={decline} />;
}

function OfferIfAnyReminder({ onDecline }: { onDecline(): void }) {
  const now = useNow();
  const { reminders: choices } = usePreferences();
  const days = useAgenda(useToday());
  if (days.status !== 'ready') return null;
  const anyReminder = [...days.data.values()].some(
    (agenda) => planReminders(agenda, choices, now).length > 0,
  );
  return anyReminder && <PermissionSheet onDecline={onDecline} />;
}
