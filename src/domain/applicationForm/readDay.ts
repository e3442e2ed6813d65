import { dayOf, MONTH_NAMES, toDate } from '../day';
import type { Day } from '../day';
import { fold } from '../turkishText';

const MONTHS = MONTH_NAMES.map(fold);

const YEAR_FIRST = /^(\d{4})[./-](\d{1,2})[./-](\d{1,2})(?!\d)/;
const DAY_FIRST = /^(\d{1,2})[ ./-]{1,3}(\d{1,2}|[a-z]{3,7})[ ./-]{1,3}(\d{4}|\d{2})(?![\d:])/;

function monthNumber(month: string): number {
  return Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
}

/** The day that a value begins with. The day comes before the month, as everywhere in Turkey. */
export function readDay(value: string): Day | null {
  const text = fold(value);
  const [year, month, date] =
    YEAR_FIRST.exec(text)?.slice(1) ?? DAY_FIRST.exec(text)?.slice(1).reverse() ?? [];
  if (!year || !month || !date) return null;

  const day = `${year.padStart(4, '20')}-${String(monthNumber(month)).padStart(2, '0')}-${date.padStart(2, '0')}`;
  // A day that does not exist, such as 30 February, would roll over into the next month.
  return dayOf(toDate(day)) === day ? day : null;
}
