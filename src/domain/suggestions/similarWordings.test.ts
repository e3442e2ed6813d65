import { lettersOf } from '../similarity';
import { areSimilar, groupsOf } from './similarWordings';

const similar = (a, b) => areSimilar(lettersOf(a), lettersOf(b));

test('case, accents and punctuation make no difference', () => {
  expect(similar('Kiracı, aidatı öder.', 'KIRACI AIDATI ODER')).toBe(true);
});

test('two letters changed in ten are still similar', () => {
  expect(similar('Kiracı alır', 'Kiracı açar')).toBe(true);
});

test('three letters changed in ten are not', () => {
  expect(similar('Kiracı alır', 'Kiracı öder')).toBe(false);
});

test('a wording and its negation are similar', () => {
  expect(similar('Kiracı ödeyecektir', 'Kiracı ödemeyecektir')).toBe(true);
});

test('a wording that is similar to two others puts all three in one group', () => {
  const [first, last, between, other] = [
    'Kiracı aidatı ödesinler',
    'Alt kiracı aidatı ödesin',
    'Kiracı aidatı ödesin',
    'Anahtarlar teslim edilir',
  ].map((text) => ({ letters: lettersOf(text) }));

  expect(groupsOf([first, last, between, other])).toEqual([[first, between, last], [other]]);
});
