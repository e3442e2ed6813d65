import { screen } from '@testing-library/react-native';
import { expectToPay, shownTotal } from '../../../test/support/feeScreens';
import { ended, givenAgreedFile } from '../../../test/support/fees';
import { fill, launch, meanwhile, relaunch, tap } from '../../../test/support/screens';
import { openTestApp } from '../../../test/support/testApp';
import { tariff2027 } from '../../content/tariffs/tariff2027';
import { updateFile } from '../../stores/fileActions';
import { saveProfile } from '../../stores/profile';

async function openFilesCalculator(fields = {}) {
  const phone = await openTestApp();
  await saveProfile(phone, { name: 'Selin Timsal', registryNo: '12345', city: 'İzmir' });
  const { fileId } = await givenAgreedFile(phone, fields);
  const app = await launch(phone.services);
  await tap(/2027\/41/);
  await tap('Ücret');
  return { app, fileId };
}

/** Ends on File detail. */
async function saveFilesFee(fields = {}) {
  const opened = await openFilesCalculator(fields);
  await tap('Dosyaya kaydet');
  return opened;
}

afterEach(() => jest.restoreAllMocks());

test('opened from a file, the calculator needs nothing typed', async () => {
  await openFilesCalculator();

  expectToPay('Elif Örnek', '7.200,00 TL');
  expectToPay('Deneme A.Ş.', '6.000,00 TL');
});

test('after a duplicate entry it says that the Ministry does not pay', async () => {
  await openFilesCalculator({ ending: { ...ended('noAgreement'), ground: 'duplicateEntry' } });

  expect(screen.getByText(/Bakanlık kural olarak ücret ödemez/)).toBeOnTheScreen();
});

test('what was typed is not lost by going back', async () => {
  await openFilesCalculator();
  await fill('Anlaşılan tutar', '200.000');

  await tap('Geri');
  await tap('Ücret');

  expect(shownTotal()).toBe('15.400,00 TL');
  expect(screen.getByText('Değişiklikler henüz dosyaya kaydedilmedi')).toBeOnTheScreen();
});

describe('a saved calculation', () => {
  test('opens again as it was saved', async () => {
    await openFilesCalculator();
    await fill('Deneme A.Ş. payı', '100');
    await tap('Dosyaya kaydet');

    await tap('Ücret');

    expectToPay('Deneme A.Ş.', '12.000,00 TL');
    expect(screen.queryByText('Değişiklikler henüz dosyaya kaydedilmedi')).not.toBeOnTheScreen();
  });

  test('keeps its figures when the tariff changes', async () => {
    const { app } = await saveFilesFee();

    jest.replaceProperty(tariff2027, 'floor', { usual: 20_000_00 });
    await relaunch(app);
    await tap(/2027\/41/);
    await tap('Hesap dökümü');

    expect(screen.getByText('13.200,00')).toBeOnTheScreen();
    expect(screen.getByText('Taban 12.000,00 TL · Tarife md. 6/1')).toBeOnTheScreen();
  });

  test('offers to be worked out again once the agreed sum has changed', async () => {
    const { app, fileId } = await saveFilesFee();

    await meanwhile(() => updateFile(app, fileId, { agreedAmount: 200_000_00 }));
    await tap('Yeniden hesapla');

    expect(shownTotal()).toBe('15.400,00 TL');
  });

  test('can be deleted, and brought back', async () => {
    await saveFilesFee();
    await tap('Ücret');

    await tap('Ücret hesabını sil');
    expect(screen.queryByText('13.200,00 TL')).not.toBeOnTheScreen();

    await tap('Geri al');
    expect(screen.getByText('13.200,00 TL')).toBeOnTheScreen();
  });

  test("fills the agreement's fee clause", async () => {
    await saveFilesFee();

    await tap('Yeni belge');
    await tap(/Anlaşma Belgesi/);

    expect(screen.getByText(/^12\.000,00 TL \(/)).toBeOnTheScreen();
  });

  test('fills the receipt cover letter', async () => {
    await saveFilesFee({ type: 'consumer', ending: ended('agreement') });

    await tap('Yeni belge');
    await tap(/Makbuz Üst Yazısı/);
    await tap('Devam');

    expect(screen.getByText(/^3\.000,00 TL \(/)).toBeOnTheScreen();
  });
});

describe('a "paid" tick', () => {
  test('is kept, and leaves the rest outstanding', async () => {
    const { app } = await saveFilesFee();

    await tap('Elif Örnek ödedi');
    await relaunch(app);
    await tap(/2027\/41/);

    expect(screen.getByLabelText('Elif Örnek ödedi')).toBeChecked();
    expect(screen.getByText('Kalan 6.000,00 TL')).toBeOnTheScreen();
  });

  test('comes off with a second tap', async () => {
    await saveFilesFee();
    await tap('Elif Örnek ödedi');

    await tap('Elif Örnek ödedi');

    expect(screen.getByLabelText('Elif Örnek ödedi')).not.toBeChecked();
  });

  test('does not cover a fee that has since risen', async () => {
    await saveFilesFee();
    await tap('Elif Örnek ödedi');

    await tap('Ücret');
    await fill('Anlaşılan tutar', '200.000');
    await tap('Dosyaya kaydet');

    expect(screen.getByLabelText('Elif Örnek ödedi')).not.toBeChecked();
    expect(screen.getByText('7.200,00 TL ödendi; kalan 1.200,00 TL')).toBeOnTheScreen();
  });
});
