import { screen } from '@testing-library/react-native';
import { calculateFor, expectToPay, shownTotal } from '../support/feeScreens';
import { fill, tap } from '../support/screens';

async function splitSixtyThirty() {
  await calculateFor('100.000');
  await fill('1. taraf payı', '60');
  await fill('2. taraf payı', '30');
}

test('shares of 60 and 30 give the message in place of a result', async () => {
  await splitSixtyThirty();

  expect(screen.getByText('Payların toplamı %100 olmalı')).toBeOnTheScreen();
  expect(shownTotal()).toBe('Payların toplamı %100 olmalı; şu an %90.');
  expectToPay('1. taraf', '—');
});

test('they cannot be saved', async () => {
  await splitSixtyThirty();

  await tap('Dosyaya kaydet');

  expect(screen.getByRole('alert')).toHaveTextContent(/Payların toplamı %100 olmalı/);
  expect(screen.queryByText('Hangi dosyaya kaydedilsin?')).not.toBeOnTheScreen();
});

test('the result comes back once they total 100%', async () => {
  await splitSixtyThirty();

  await fill('2. taraf payı', '40');

  expectToPay('1. taraf', '8.640,00 TL');
  expectToPay('2. taraf', '5.760,00 TL');
});
