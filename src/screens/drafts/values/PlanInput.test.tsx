import { screen } from '@testing-library/react-native';
import { inAgreementEditor, tapBlank } from '../../../../test/support/draftScreens';
import { fill, pickDay, tap } from '../../../../test/support/screens';
import { givenEvictionFile } from '../../../../test/support/testApp';

async function planningDebtOf100000() {
  const editor = await inAgreementEditor({
    givenFile: (app) =>
      givenEvictionFile(app, { type: 'other', subTopics: ['instalments'], agreedAmount: 100_000_00 }),
  });
  await tapBlank('Taksit planı');
  return editor;
}

async function askForThreeInstalments() {
  await fill('Taksit sayısı', '3');
  await pickDay('İlk vade', '2027-01-31');
}

test('a count and a first date make a table that adds up to the debt', async () => {
  await planningDebtOf100000();
  await askForThreeInstalments();
  await tap('Tamam');

  const table = screen.getByLabelText('Taksit planı: 3 satır');
  expect(table).toHaveTextContent(
    /28\.02\.2027.*33\.333,33 TL.*31\.03\.2027.*33\.333,34 TL.*Toplam: 100\.000,00 TL/,
  );
});

test('after a down payment is typed in, one tap shares the rest among the other rows', async () => {
  const { storedValues } = await planningDebtOf100000();
  await askForThreeInstalments();
  await fill('1. taksit', '50.000');
  expect(screen.getByText('Taksitler toplam tutardan 16.666,67 TL fazla.')).toBeOnTheScreen();

  await tap('Farkı diğer taksitlere dağıt');
  await tap('Tamam');
  expect((await storedValues()).plan).toMatchObject({
    instalments: [{ amount: 50_000_00 }, { amount: 25_000_00 }, { amount: 25_000_00 }],
  });
});

test('a total other than the debt is pointed out', async () => {
  await planningDebtOf100000();
  await fill('Toplam tutar', '90.000');

  expect(screen.getByText('Belgedeki borç 100.000,00 TL.')).toBeOnTheScreen();
});

test('a plan without its first date asks for it', async () => {
  await planningDebtOf100000();
  await fill('Taksit sayısı', '3');
  await tap('Tamam');

  expect(screen.getByText('İlk vadeyi seçin.')).toBeOnTheScreen();
});
