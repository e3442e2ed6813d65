import { screen } from '@testing-library/react-native';
import { calculateFor, expectToPay } from '../support/feeScreens';
import { fill, tap } from '../support/screens';

async function splitEquallyWithOneAgent() {
  await calculateFor('100.000');
  await fill('1. taraf payı', '50');
  await fill('2. taraf payı', '50');
  await tap('2. taraf stopaj keser');
}

test('the total is the gross fee, plus VAT, less withholding', async () => {
  await splitEquallyWithOneAgent();

  expect(screen.getByText('12.000,00')).toBeOnTheScreen();
  expect(screen.getByText('+2.400,00')).toBeOnTheScreen();
  expect(screen.getByText('−1.200,00')).toBeOnTheScreen();
  expect(screen.getByText('13.200,00 TL')).toBeOnTheScreen();
});

test('only the withholding agent pays less', async () => {
  await splitEquallyWithOneAgent();

  expectToPay('1. taraf', '7.200,00 TL');
  expectToPay('2. taraf', '6.000,00 TL');
});

test("the agent's receipt shows the withholding", async () => {
  await splitEquallyWithOneAgent();

  await tap('2. taraf makbuzu');

  expect(screen.getByText('Stopaj %20')).toBeOnTheScreen();
  expect(screen.getByText('4.800,00')).toBeOnTheScreen();
});

test("the other party's receipt shows none", async () => {
  await splitEquallyWithOneAgent();

  await tap('1. taraf makbuzu');

  expect(screen.getByText('7.200,00')).toBeOnTheScreen();
  expect(screen.queryByText(/Stopaj/)).not.toBeOnTheScreen();
});
