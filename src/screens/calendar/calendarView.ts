import type { ReactNode } from 'react';
import type { Day } from '../../domain/day';

export interface CalendarViewProps {
  header: ReactNode;
  /** The day that the month view shows in full, and with which the agenda begins. */
  day: Day;
  onSelect(day: Day): void;
  onAddSession(day: Day): void;
}
