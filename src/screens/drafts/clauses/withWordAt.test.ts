import { withWordAt } from './withWordAt';

test.each([
  ['', 0, '[Tarih]'],
  ['en geç', 6, 'en geç [Tarih]'],
  ['en geç günü', 7, 'en geç [Tarih] günü'],
  ['son gün.', 7, 'son gün [Tarih].'],
  ['()', 1, '([Tarih])'],
])('in "%s" at %i it gives "%s"', (text, cursor, expected) => {
  expect(withWordAt(text, cursor, '[Tarih]').text).toBe(expected);
});
