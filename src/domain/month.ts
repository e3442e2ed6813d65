import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { MONTH_NAMES, toDate, type Day } from './day';

export const DAYS_IN_WEEK = 7;

export interface Month {
  /** `Ocak 2027` */
  name: string;
  first: Day;
  last: Day;
  /** Each from Monday to Sunday, with null for a day of another month. */
  weeks: (Day | null)[][];
}

export function monthOf(day: Day): Month {
  const dayAt = (date: number) => `${day.slice(0, 8)}${String(date).padStart(2, '0')}`;
  const length = getDaysInMonth(toDate(day));
  const blanksBefore = getISODay(toDate(dayAt(1))) - 1;
  const weeks = Array.from({ length: Math.ceil((blanksBefore + length) / DAYS_IN_WEEK) }, (_, week) =>
    Array.from({ length: DAYS_IN_WEEK }, (_, weekday) => {
      const date = week * DAYS_IN_WEEK + weekday - blanksBefore + 1;
      return date >= 1 && date <= length ? dayAt(date) : null;
    }),
  );
  const name = `${MONTH_NAMES[toDate(day).getMonth()]} ${day.slice(0, 4)}`;
  return { name, first: dayAt(1), last: dayAt(length), weeks };
}
