import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `2027-01-28`. It never passes through UTC, and text order is date order. */
export type Day = string;

/** A time on the wall clock, `14:00`. */
export type ClockTime = string;

export const MONTH_NAMES = [
  'Ocak',
  'Şubat',
  'Mart',
  'Nisan',
  'Mayıs',
  'Haziran',
  'Temmuz',
  'Ağustos',
  'Eylül',
  'Ekim',
  'Kasım',
  'Aralık',
] as const;

const WEEKDAYS_FROM_SUNDAY = ['Pazar', 'Pazartesi', 'Salı', 'Çarşamba', 'Perşembe', 'Cuma', 'Cumartesi'];

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function dayOf(date: Date): Day {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function timeOf(date: Date): ClockTime {
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** That day and time in the phone's zone. Noon by default, since summer time can skip a midnight. */
export function toDate(day: Day, time: ClockTime = '12:00'): Date {
  return new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(addDays(toDate(day), days));
}

/** Ends on the month's last day where it has no such date (6100 md. 92/2). */
export function plusMonths(day: Day, months: number): Day {
  return dayOf(addMonths(toDate(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(toDate(day)));
}

/** `07.01.2027` */
export function formatDay(day: Day): string {
  return `${day.slice(8, 10)}.${day.slice(5, 7)}.${day.slice(0, 4)}`;
}

/** `7 Ocak` */
export function formatDayMonth(day: Day): string {
  return `${Number(day.slice(8, 10))} ${MONTH_NAMES[Number(day.slice(5, 7)) - 1]}`;
}

const weekdayOf = (day: Day) => WEEKDAYS_FROM_SUNDAY[toDate(day).getDay()];

/** `7 Ocak Perşembe` */
export function formatDayWeekday(day: Day): string {
  return `${formatDayMonth(day)} ${weekdayOf(day)}`;
}

/** `7 Ocak 2027 Perşembe` */
export function formatDayInFull(day: Day): string {
  return `${formatDayMonth(day)} ${day.slice(0, 4)} ${weekdayOf(day)}`;
}

/** `7 Ocak Perşembe`, with the year when it is not this one. */
export function formatDayNear(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? formatDayWeekday(day) : formatDayInFull(day);
}
