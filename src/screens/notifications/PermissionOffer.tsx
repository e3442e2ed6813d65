import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePress } from '../../components/usePress';
import type { Dossier } from '../../domain/dossier';
import { remindersOfFile } from '../../domain/reminders/remindersOfFile';
import { useApp } from '../../stores/appCore';
import { useNow } from '../../stores/nowStore';
import { changePreferences, usePreferences } from '../../stores/preferencesStore';
import { useSchedule } from '../../stores/reminders/scheduleStore';
import { PermissionSheet } from './PermissionSheet';

/** Asks for permission when it first matters: on the first file that has something to be reminded of. */
export function PermissionOffer({ dossier }: { dossier: Dossier }) {
  const app = useApp();
  const now = useNow();
  const focused = useIsFocused();
  const { permission } = useSchedule();
  const { reminders: choices, permissionPostponed } = usePreferences();
  // The sheet must close even on a phone too full to store the answer.
  const [declined, setDeclined] = useState(false);
  const { press: decline } = usePress(() => {
    setDeclined(true);
    return changePreferences(app, { permissionPostponed: true });
  });

  if (!focused || permission !== 'unasked' || permissionPostponed || declined) return null;
  return remindersOfFile(dossier, choices, now).length > 0 && <PermissionSheet onDecline={decline} />;
}
