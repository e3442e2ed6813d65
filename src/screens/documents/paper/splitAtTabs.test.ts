import fc from 'fast-check';
import { splitAtTabs } from './splitAtTabs';

function stretchesOf(texts, layout = {}) {
  const runs = [texts].flat().map((text) => ({ text }));
  return splitAtTabs({ type: 'paragraph', runs, ...layout }).map(({ start, runs }) => [
    start,
    runs.map(({ text }) => text).join(''),
  ]);
}

test('a tab leads to the paragraph’s own stop', () => {
  expect(stretchesOf(['Dosya no', '\t: 2027/41'], { tabStops: [150] })).toEqual([
    [0, 'Dosya no'],
    [150, ': 2027/41'],
  ]);
});

test('colons that were lined up with more or fewer tabs stay lined up', () => {
  expect(stretchesOf('DAVACI\t\t: Kemal Misal')[1]).toEqual([144, ': Kemal Misal']);
  expect(stretchesOf('DAVACI VEKİLİ\t: Av. Deniz Emsal')[1]).toEqual([144, ': Av. Deniz Emsal']);
});

test('tabs before any text are an indent', () => {
  expect(stretchesOf('\t\tİmza')).toEqual([[144, 'İmza']]);
});

test('so is a row of spaces', () => {
  expect(stretchesOf(`${' '.repeat(100)}İmza`)).toEqual([[300, 'İmza']]);
});

test('a stray tab in running text opens no column', () => {
  const sentences = 'Taraflar anlaşmıştır. '.repeat(3);

  expect(stretchesOf([sentences, '\t', sentences])).toHaveLength(1);
});

test('a line of only tabs and spaces is empty', () => {
  expect(stretchesOf(' \t ')).toEqual([]);
});

test('no letter is lost or moved', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'Ş', ':', ' ', '    ', '\t'),
    maxLength: 40,
    size: 'max',
  });
  const letters = (texts) => texts.join('').replace(/\s/g, '');

  fc.assert(
    fc.property(fc.array(text), (texts) => {
      expect(letters(stretchesOf(texts).map(([, shown]) => shown))).toBe(letters(texts));
    }),
    { seed: 1 },
  );
});
