import { labourSubTopics } from '.';

const claimLists = labourSubTopics
  .flatMap(({ placeholders }) => Object.entries(placeholders))
  .filter(([, { columns = [] }]) =>
    ['item', 'amount'].every((key) => columns.some((column) => column.key === key)),
  );

test('each row of an employee’s claims is marked net or gross', () => {
  const marks = claimLists.map(([key, { columns }]) => [
    key,
    columns.find((column) => column.key === 'basis')?.options,
  ]);
  expect(Object.fromEntries(marks)).toEqual({
    severanceItems: ['net', 'brüt'],
    wageItems: ['net', 'brüt'],
    overtimeItems: ['net', 'brüt'],
    benefitItems: ['net', 'brüt'],
    compensationItems: ['net', 'brüt'],
  });
});
