import { formatIban, isValidIban, normaliseIban } from './iban';

const IBAN = 'TR330006100519786457841326';

test.each([
  'tr33 0006 1005 1978 6457 8413 26',
  'IBAN: TR33-0006-1005-1978-6457-8413-26',
  '330006100519786457841326',
])('%j is one IBAN', (typed) => {
  expect(normaliseIban(typed)).toBe(IBAN);
});

test.each([
  [IBAN, true],
  ['DE89370400440532013000', true],
  ['TR330006100519786457841362', false],
  ['TR33000610051978645784132', false],
  ['', false],
])('the check of %j is %s', (iban, valid) => {
  expect(isValidIban(iban)).toBe(valid);
});

test('an IBAN prints in groups of four', () => {
  expect(formatIban(IBAN)).toBe('TR33 0006 1005 1978 6457 8413 26');
});
