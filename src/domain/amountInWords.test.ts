import fc from 'fast-check';
import { amountInFiguresAndWords, amountInWords } from './amountInWords';
import { MAX_KURUS } from './money';

const lira = (amount) => ({ amount, currency: 'TRY' });

test.each([
  [0, 'sıfır Türk lirası'],
  [5, 'beş kuruş'],
  [100, 'bir Türk lirası'],
  [100_00, 'yüz Türk lirası'],
  [1_000_00, 'bin Türk lirası'],
  [1_250_50, 'bin iki yüz elli Türk lirası elli kuruş'],
  [101_000_00, 'yüz bir bin Türk lirası'],
  [1_001_000_00, 'bir milyon bin Türk lirası'],
  [2_000_000_011_01, 'iki milyar on bir Türk lirası bir kuruş'],
])('%i kuruş is "%s"', (kurus, words) => {
  expect(amountInWords(lira(kurus))).toBe(words);
});

test('a sum prints in figures and words', () => {
  expect(amountInFiguresAndWords(lira(45_000_00))).toBe('45.000,00 TL (kırk beş bin Türk lirası)');
});

test('a foreign sum prints in its own currency', () => {
  expect(amountInFiguresAndWords({ amount: 1_200_05, currency: 'EUR' })).toBe(
    '1.200,05 EUR (bin iki yüz avro beş sent)',
  );
});

test('the words, read back, give the sum', () => {
  const ones = 'sıfır bir iki üç dört beş altı yedi sekiz dokuz'.split(' ');
  const tens = 'sıfır on yirmi otuz kırk elli altmış yetmiş seksen doksan'.split(' ');
  const inKurus = { milyar: 1e11, milyon: 1e8, bin: 1e5, lirası: 100, kuruş: 1 };

  function readBack(words) {
    let total = 0;
    let group = 0;
    for (const word of words.split(' ')) {
      if (ones.includes(word)) group += ones.indexOf(word);
      if (tens.includes(word)) group += 10 * tens.indexOf(word);
      if (word === 'yüz') group = 100 * (group || 1);
      if (word === 'bin') group ||= 1;
      if (word in inKurus) [total, group] = [total + group * inKurus[word], 0];
    }
    return total;
  }

  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_KURUS }),
      (kurus) => readBack(amountInWords(lira(kurus))) === kurus,
    ),
    { seed: 1, numRuns: 1000 },
  );
});
