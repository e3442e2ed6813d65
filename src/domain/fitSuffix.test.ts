import { fitSuffix } from './fitSuffix';

test.each([
  ['Zeynep Numune', '’ın borcu', '’nin borcu'],
  ['AHMET YILMAZ', '’ye ödenir', '’a ödenir'],
  ['Işık Öztürk', "'dan alınır", "'ten alınır"],
  ['Derya Kurgu', '’ı ibra eder', '’yu ibra eder'],
  ['Mustafa Kemal', '’ın', '’in'],
  ['Örnek Gıda A.Ş.', '’a', '’ye'],
  ['Örnek Lojistik Ltd. Şti.', '’a', '’ne'],
  ['Urla Belediyesi', '’dan', '’nden'],
  ['15.03.2027', '’da', '’de'],
  ['01.01.2030', '’e kadar', '’a kadar'],
  ['14:00', '’da', '’te'],
  ['85.000', '’ı', '’i'],
  ['2.000.000', '’e', '’a'],
  ['500,00 TL (beş yüz Türk lirası)', '’yi', '’nı'],
])('after %s, %s becomes %s', (value, typed, fitted) => {
  expect(fitSuffix(value, typed)).toBe(fitted);
});

test.each([' tarafından', ', Kanun’a göre', '’gillere'])(
  '“%s” is no suffix that it knows, and stays',
  (rest) => {
    expect(fitSuffix('Zeynep Numune', rest)).toBe(rest);
  },
);
