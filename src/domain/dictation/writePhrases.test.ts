import { writePhrases } from './writePhrases';

function written(finished, field = {}) {
  const insertion = { before: '', after: '', multiline: true, capitalisesWords: false, ...field };
  const { settled, after } = writePhrases({ finished, unfinished: '' }, insertion);
  return settled + after;
}

test('nokta, virgül and yeni satır at the end of a phrase become the marks', () => {
  expect(written(['kira virgül', 'aidat ödenir nokta yeni satır', 'ev boşaltılır', 'Nokta'])).toBe(
    'Kira, aidat ödenir.\nEv boşaltılır.',
  );
});

test('inside a phrase, or with a suffix, they stay words', () => {
  expect(written(['bu nokta önemlidir', 'özellikle bu noktada'])).toBe(
    'Bu nokta önemlidir özellikle bu noktada',
  );
});

test('a sentence opens with a Turkish capital', () => {
  expect(written(['işçi ayrıldı nokta', 'ırgat kaldı'])).toBe('İşçi ayrıldı. Irgat kaldı');
});

test('an ordinal does not end a sentence', () => {
  expect(written(['maddesi'], { before: 'Kanun’un 344.' })).toBe('Kanun’un 344. maddesi');
});

test('words at the cursor get a space on each side', () => {
  expect(written(['en geç yarın'], { before: 'Kiracı', after: 'öder.' })).toBe('Kiracı en geç yarın öder.');
});

test('a field of one line gets no line break', () => {
  expect(written(['kemal yeni satır', 'misal'], { multiline: false })).toBe('Kemal misal');
});

test('a name gets a capital on each word', () => {
  expect(written(['ışık sanayi ve ticaret'], { capitalisesWords: true })).toBe('Işık Sanayi ve Ticaret');
});

test('noktalı virgül is one mark', () => {
  expect(written(['ödenir noktalı virgül'])).toBe('Ödenir;');
});

test('a sentence can end in a year', () => {
  expect(written(['son gün 15 Mart 2027 nokta', 'kiracı öder'])).toBe('Son gün 15 Mart 2027. Kiracı öder');
});
