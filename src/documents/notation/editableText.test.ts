import fc from 'fast-check';
import { fromEditableText, nextFreeBlank, toEditableText } from './editableText';
import { parseTokens } from './tokens';

const FORMS = [
  ['en geç {{dueDate}} günü', 'en geç [Ödeme tarihi] günü'],
  ['{{debtor|Borçlu|Borçlular}}', '[Borçlu / Borçlular]'],
  ['{{tenant|kiracıya|kiracılara}}', '[kiracıya / kiracılara]'],
  ['{{debtor|kendisi|kendileri}}', '[Borçlu: kendisi / kendileri]'],
  ['{{debtor.titled}}', '[Borçlu: sıfatıyla]'],
  ['{{debtor.dative}}', '[Borçlu: kime]'],
  ['{{debtorParts.total}}', '[Borçluların payları: toplamı]'],
  ['Ödenir[[ ({{dueDate}})]].', 'Ödenir‹ ([Ödeme tarihi])›.'],
  ['{{date#1}} ve {{date#2}}', '[Tarih] ve [Tarih 2]'],
];

test.each(FORMS)('%s is edited as %s', (text, editable) => {
  expect(toEditableText(text)).toBe(editable);
});

test.each(FORMS)('%s is what %s is stored as', (text, editable) => {
  expect(fromEditableText(editable)).toBe(text);
});

test('a label is recognised in any letter case and spacing', () => {
  expect(fromEditableText('[ ODEME  TARİHİ ]')).toBe('{{dueDate}}');
});

test.each([
  '{{dueDate}}',
  '[[Tarih]]',
  '[[ yarım',
  '[ek protokol]',
  '‹tırnak›',
  'C:\\belge',
  '[Borçlu: kim]',
])('typed "%s" stays text', (typed) => {
  expect(parseTokens(fromEditableText(typed))).toEqual([{ type: 'text', text: typed }]);
});

test('whatever is typed comes back as typed', () => {
  const unit = fc.constantFrom(
    '[Tarih]',
    '[Borçlu: a / b]',
    '[',
    ']',
    '{{',
    '}}',
    '‹',
    '›',
    '\\',
    '|',
    'dueDate',
    ' ',
    '\n',
  );

  fc.assert(
    fc.property(fc.string({ unit }), (typed) => toEditableText(fromEditableText(typed)) === typed),
    { seed: 1, numRuns: 1000 },
  );
});

test('a first free blank has no number', () => {
  expect(nextFreeBlank('money', '[Tarih] günü')).toBe('[Tutar]');
});

test('a further blank of a kind gets the next number', () => {
  expect(nextFreeBlank('date', '[Tarih] ile [Tarih 2] arasında')).toBe('[Tarih 3]');
});

test('two different words in brackets stay text', () => {
  expect(parseTokens(fromEditableText('[kiracı / kefiller]'))).toEqual([
    { type: 'text', text: '[kiracı / kefiller]' },
  ]);
});
