import type { Day } from '../domain/day';

interface Holiday {
  name: string;
  /** A `half` day is off from 13:00. An `unsettled` one is a day on which published calendars disagree. */
  extent: 'whole' | 'half' | 'unsettled';
}

/** Law 2429 md. 1 and 2, by month and day. */
const EVERY_YEAR: Record<string, Holiday> = {
  '01-01': { name: 'Yılbaşı', extent: 'whole' },
  '04-23': { name: 'Ulusal Egemenlik ve Çocuk Bayramı', extent: 'whole' },
  '05-01': { name: 'Emek ve Dayanışma Günü', extent: 'whole' },
  '05-19': { name: 'Atatürk’ü Anma, Gençlik ve Spor Bayramı', extent: 'whole' },
  '07-15': { name: 'Demokrasi ve Millî Birlik Günü', extent: 'whole' },
  '08-30': { name: 'Zafer Bayramı', extent: 'whole' },
  '10-28': { name: 'Cumhuriyet Bayramı', extent: 'half' },
  '10-29': { name: 'Cumhuriyet Bayramı', extent: 'whole' },
};

/** These follow the moon, so each year is added by hand. The dates are from public calendars, not Diyanet's own list. */
const RELIGIOUS_FEASTS: (Holiday & { from: Day; to: Day })[] = [
  { from: '2027-03-08', to: '2027-03-08', name: 'Ramazan Bayramı arefesi', extent: 'half' },
  { from: '2027-03-09', to: '2027-03-11', name: 'Ramazan Bayramı', extent: 'whole' },
  { from: '2027-05-15', to: '2027-05-15', name: 'Kurban Bayramı arefesi', extent: 'half' },
  { from: '2027-05-16', to: '2027-05-19', name: 'Kurban Bayramı', extent: 'whole' },
  { from: '2028-02-25', to: '2028-02-29', name: 'Ramazan Bayramı', extent: 'unsettled' },
  { from: '2028-05-04', to: '2028-05-04', name: 'Kurban Bayramı arefesi', extent: 'half' },
  { from: '2028-05-05', to: '2028-05-08', name: 'Kurban Bayramı', extent: 'whole' },
];

export function holidayOn(day: Day): Holiday | null {
  return (
    RELIGIOUS_FEASTS.find(({ from, to }) => from <= day && day <= to) ?? EVERY_YEAR[day.slice(5)] ?? null
  );
}
