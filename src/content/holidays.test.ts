import { plusDays } from '../domain/day';
import { holidayOn } from './holidays';

function daysOff(year, extent) {
  return Array.from({ length: 365 }, (_, offset) => plusDays(`${year}-01-01`, offset))
    .filter((day) => holidayOn(day)?.extent === extent)
    .map((day) => day.slice(5))
    .join(' ');
}

test('2027 has thirteen whole holidays', () => {
  expect(daysOff(2027, 'whole')).toBe(
    '01-01 03-09 03-10 03-11 04-23 05-01 05-16 05-17 05-18 05-19 07-15 08-30 10-29',
  );
});

test('the eves of the two feasts and of Republic Day are half days', () => {
  expect(daysOff(2027, 'half')).toBe('03-08 05-15 10-28');
});

test('every day that some calendar gives for Ramazan Bayramı 2028 is marked as unsettled', () => {
  expect(daysOff(2028, 'unsettled')).toBe('02-25 02-26 02-27 02-28 02-29');
});

test('a fixed holiday is known in any year', () => {
  expect(holidayOn('2040-08-30')).toEqual({ name: 'Zafer Bayramı', extent: 'whole' });
});
