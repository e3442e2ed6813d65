import { withoutOpeningCapital } from './withoutOpeningCapital';

test('a plain first word loses its capital', () => {
  expect(withoutOpeningCapital(' İade edilir')).toBe(' iade edilir');
});

test.each(['Ahmet Yılmaz öder', "İzmir'de ödenir", 'SGK primi'])('%s keeps its capitals', (phrase) => {
  expect(withoutOpeningCapital(phrase)).toBe(phrase);
});
