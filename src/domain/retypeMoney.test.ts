import fc from 'fast-check';
import { formatAmount, MAX_KURUS, parseMoney } from './money';
import { retypeMoney } from './retypeMoney';

const BACKSPACE = '⌫';

/** A field's text with `|` for its caret, or two of them around a selection. `input` is a key or a paste. */
function press(field, input) {
  const before = field.replaceAll('|', '');
  const start = field.indexOf('|');
  const end = Math.max(start, field.lastIndexOf('|') - 1);
  const head =
    input === BACKSPACE ? before.slice(0, start === end ? start - 1 : start) : before.slice(0, start) + input;

  const { text, caret } = retypeMoney(before, head + before.slice(end), { start, end });
  return `${text.slice(0, caret)}|${text.slice(caret)}`;
}

const typeKeys = (keys, field = '|') => [...keys].reduce(press, field);

test.each([
  ['25555', '25.555|'],
  ['300.000', '300.000|'],
  ['1.250.000,5', '1.250.000,5|'],
  ['1250.50', '1250.50|'],
  ['1250,505', '1.250,50|'],
  ['12,,5', '12,5|'],
  ['-5', '-5|'],
])('typing %s shows %s', (keys, field) => {
  expect(typeKeys(keys)).toBe(field);
});

test.each([
  ['25.555|', '2.555|'],
  ['1.25|0.000,00', '12|0.000,00'],
  ['12.|345', '1|.345'],
  ['1.|250.|000', '1|.000'],
])('backspace on %s leaves %s', (field, left) => {
  expect(press(field, BACKSPACE)).toBe(left);
});

test('digits that are typed among zeros go where the caret is', () => {
  expect(typeKeys('05', '1|00.000')).toBe('10.5|00.000');
});

test('the first digit can be replaced without losing the zeros after it', () => {
  expect(typeKeys(`${BACKSPACE}2`, '1|00.000,00')).toBe('2|00.000,00');
});

test('a comma that would cut off whole lira is ignored', () => {
  expect(press('10|0.000', ',')).toBe('10|0.000');
});

test.each([
  ['55', '1.2|50,00', '125.5|50,00'],
  ['2.500', '10|0.000', '1.025.00|0.000'],
  ['55', '1.|250|', '155|'],
  ['1.250,50 TL', '|100.000,00|', '1.250,50 TL|'],
  ['100.50', '|100.000,00|', '100.50|'],
  ['1,250', '|', '1,250|'],
])('pasting %s into %s gives %s', (pasted, field, result) => {
  expect(press(field, pasted)).toBe(result);
});

test('a text that dictation or autofill rewrites is taken as it comes', () => {
  expect(retypeMoney('100.000,00', '100.50').text).toBe('100.50');
});

test.each([
  ['with its dots', formatAmount],
  ['without them', (kurus) => formatAmount(kurus).replaceAll('.', '')],
  ['on a keypad that has only a dot', (kurus) => formatAmount(kurus).replaceAll('.', '').replace(',', '.')],
])('any sum that is typed %s reads as meant', (_, spell) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_KURUS }), (kurus) => {
      expect(parseMoney(typeKeys(spell(kurus)).replace('|', ''))).toEqual({ kurus });
    }),
    { seed: 1 },
  );
});
