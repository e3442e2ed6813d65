import { AGREEMENT_SETS, placeholderOf } from '../templates/catalogue';
import { DEADLINES } from './deadlines';

test('every deadline is a date, or a list with one column of dates', () => {
  const datesIn = (placeholder) =>
    (placeholder.columns ?? [placeholder]).filter(({ kind }) => kind === 'date');

  expect(DEADLINES.filter((key) => datesIn(placeholderOf(key)).length !== 1)).toEqual([]);
});

test('every day after “en geç” is a deadline, but for one that also dates a past termination', () => {
  const keys = AGREEMENT_SETS.flatMap(({ clauses }) => clauses)
    .flatMap(({ text }) => [...text.matchAll(/en geç \{\{(\w+)\}\} tarih/g)])
    .map(([, key]) => key);

  expect(keys.filter((key) => !DEADLINES.includes(key))).toEqual(['serviceChangeDate']);
});
