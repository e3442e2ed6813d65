import { CLAUSE_SETS, findClause, PLACEHOLDERS } from '../templates/catalogue';
import {
  CHECKED_CHOICES,
  CHECKED_CLAUSES,
  CHECKED_LISTS,
  CHECKED_SETS,
  CHECKED_VALUES,
  NEW_PARCEL,
} from './checkedKeys';

test.each(Object.entries(CHECKED_VALUES))('every %s that a check reads is declared as one', (kind, keys) => {
  expect(keys.filter((key) => PLACEHOLDERS.get(key)?.kind !== kind)).toEqual([]);
});

test.each(Object.entries(CHECKED_CHOICES))(
  '%s has exactly the options that the checks know',
  (key, options) => {
    expect(PLACEHOLDERS.get(key)).toMatchObject({ kind: 'choice', options });
  },
);

test.each(Object.entries(CHECKED_LISTS))('%s has the columns that the checks read', (key, columns) => {
  expect(PLACEHOLDERS.get(key).columns.map((column) => column.key)).toEqual(expect.arrayContaining(columns));
});

test('a lot can be marked as newly formed', () => {
  expect(PLACEHOLDERS.get('lots').columns.find(({ key }) => key === 'origin').options).toContain(NEW_PARCEL);
});

test('every clause that a check names exists', () => {
  expect(CHECKED_CLAUSES.filter((originKey) => !findClause(originKey))).toEqual([]);
});

test('every clause set that a check names exists', () => {
  expect(CHECKED_SETS.filter((key) => !CLAUSE_SETS.some((set) => set.key === key))).toEqual([]);
});
