import { fireEvent, screen } from '@testing-library/react-native';
import {
  calculateFor,
  expectToPay,
  inRareOptions,
  openCalculator,
  shownTotal,
} from '../../../test/support/feeScreens';
import { givenAgreedFile } from '../../../test/support/fees';
import { fill, pickDay, select, tap, toggle, typeInto } from '../../../test/support/screens';
import { openTestApp } from '../../../test/support/testApp';

describe('the agreed sum', () => {
  test('is asked for at first, and is no mistake yet', async () => {
    await openCalculator();

    expect(shownTotal()).toBe('Anlaşılan tutarı yazın.');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('gives a result while it is typed', async () => {
    await openCalculator();

    await typeInto('Anlaşılan tutar', '500000');

    expect(shownTotal()).toBe('42.000,00 TL');
  });

  test.each([
    ['', 'Anlaşılan tutarı yazın.'],
    ['-5', 'Tutar eksi olamaz.'],
    ['99999999999', 'Tutar en çok 9.999.999.999,99 olabilir.'],
  ])('of "%s" gets a message under its field', async (text, message) => {
    await calculateFor('100.000');

    await fill('Anlaşılan tutar', text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('stays grouped after a backspace in its middle', async () => {
    await calculateFor('1.250.000');

    fireEvent(screen.getByLabelText('Anlaşılan tutar'), 'selectionChange', {
      nativeEvent: { selection: { start: 4, end: 4 } },
    });
    await typeInto('Anlaşılan tutar', '1.20.000,00');

    expect(screen.getByLabelText('Anlaşılan tutar')).toHaveDisplayValue('120.000,00');
  });
});

test('an agreement that is not about money is paid by time', async () => {
  await openCalculator();

  await tap('Konusu para değil');
  await fill('Görüşme süresi', '6');

  expect(shownTotal()).toBe('16.800,00 TL');
});

test('an eviction, a rent determination and arrears make one base', async () => {
  await calculateFor('100.000');

  await select('Tür', 'Kira');
  await tap('Tahliye');
  await tap('Kira tespiti');
  await fill('Bir yıllık kira', '600.000');
  await fill('Bir yıllık kira farkı', '600.000');

  expect(screen.getByText('69.000,00')).toBeOnTheScreen();
});

test('with no agreement in a precondition file, the Ministry pays two hours and the parties the rest', async () => {
  await openCalculator();

  await tap('Anlaşamama');
  await select('Arabuluculuk türü', 'Dava şartı');
  await fill('Görüşme süresi', '3');

  expectToPay('Adalet Bakanlığı', '5.000,00 TL');
  expectToPay('1. taraf', '1.200,00 TL');
  expect(screen.getByText('47,40')).toBeOnTheScreen();
});

describe('a consumer in a precondition file', () => {
  async function calculateForConsumer() {
    await calculateFor('500.000');
    await select('Tür', 'Tüketici');
    await select('Arabuluculuk türü', 'Dava şartı');
  }

  test('pays nothing', async () => {
    await calculateForConsumer();

    expectToPay('1. taraf', '0,00 TL');
    expect(screen.getByText('Tüketicinin payından kalan 14.500,00 TL kimseden istenmez.')).toBeOnTheScreen();
  });

  test('must be marked before there is a result', async () => {
    await calculateForConsumer();

    await tap('1. taraf');

    expect(shownTotal()).toBe('Tüketiciyi işaretleyin: onun payını Bakanlık öder.');
  });

  test('can take on what the Ministry leaves', async () => {
    await calculateForConsumer();

    await toggle('Kalanı tüketici öder', true);

    expectToPay('1. taraf', '17.400,00 TL');
  });
});

describe('shares', () => {
  test('of three equal parties are exact thirds', async () => {
    await calculateFor('100.000');

    await tap('Taraf ekle');

    expect(screen.getAllByPlaceholderText('1/3')).toHaveLength(3);
    expectToPay('3. taraf', '4.800,00 TL');
  });

  test('can all fall to one side', async () => {
    await calculateFor('100.000');

    await tap('2. taraf makbuzu');
    await tap('Tamamını bu taraf ödesin');

    expectToPay('1. taraf', '0,00 TL');
    expectToPay('2. taraf', '14.400,00 TL');
  });

  test('are made equal again with one tap', async () => {
    await calculateFor('100.000');
    await fill('1. taraf payı', '70');

    await tap('Eşit böl');

    expectToPay('1. taraf', '7.200,00 TL');
  });

  test('of a party who is removed go to the others', async () => {
    await calculateFor('100.000');
    await tap('Taraf ekle');

    await tap('3. taraf makbuzu');
    await tap('Tarafı çıkar');

    expectToPay('2. taraf', '7.200,00 TL');
  });

  test('of sixty parties need only their number', async () => {
    await calculateFor('100.000');

    await inRareOptions(() => fill('Taraf sayısı', '60'));
    await tap('Tüm tarafları göster (60)');

    expectToPay('60. taraf', '240,00 TL');
  });
});

describe('the end date', () => {
  test('picks the tariff', async () => {
    await calculateFor('100.000');

    await pickDay('2027 tarifesi', '2026-12-31');

    expect(screen.getByText('2026 tarifesi')).toBeOnTheScreen();
    expect(shownTotal()).toBe('10.800,00 TL');
  });

  test('before the first tariff gets a message', async () => {
    await calculateFor('100.000');

    await inRareOptions(() => pickDay('Bitiş tarihi', '2025-12-31'));

    expect(shownTotal()).toBe('Uygulamada 01.01.2026 öncesinin tarifesi yok. Bitiş tarihini kontrol edin.');
  });

  test("past the last tariff's year says that the tariff may have changed", async () => {
    await calculateFor('100.000');

    await pickDay('2027 tarifesi', '2099-01-01');

    expect(screen.getByText(/^Tarife değişmiş olabilir/)).toBeOnTheScreen();
  });
});

describe('a rare option', () => {
  test('puts VAT inside the fee', async () => {
    await calculateFor('100.000');

    await inRareOptions(() => select('KDV ve stopaj', 'KDV dahil, stopaj dahil'));

    expect(shownTotal()).toBe('12.000,00 TL');
  });

  test('is named on the page while it changes the result', async () => {
    await calculateFor('100.000');

    await inRareOptions(() => toggle('Seri uyuşmazlık', true));

    expect(shownTotal()).toBe('10.800,00 TL');
    expect(screen.getByText('07.01.2027 · KDV hariç, stopaj dahil · Seri uyuşmazlık')).toBeOnTheScreen();
  });

  test('that is wrong shows its message on the page', async () => {
    await calculateFor('100.000');

    await inRareOptions(() => fill('Arabulucu sayısı', '0'));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Arabulucu sayısı: 1 ile 10 arasında bir tam sayı yazın.',
    );
  });
});

test('starting over clears what was typed', async () => {
  await calculateFor('100.000');

  await tap('Hesabı sıfırla');

  expect(screen.getByLabelText('Anlaşılan tutar')).toHaveDisplayValue('');
});

describe('the breakdown', () => {
  test('shows each step with its article', async () => {
    await calculateFor('100.000');

    await tap('Hesap dökümü');

    expect(screen.getByText('100.000,00 TL × %7 · Tarife md. 5/2')).toBeOnTheScreen();
    expect(screen.getByText('Taban 12.000,00 TL · Tarife md. 6/1')).toBeOnTheScreen();
  });

  test('is shared as text', async () => {
    const { services } = await calculateFor('100.000');

    await tap('Hesap dökümü');
    await tap('Metin olarak paylaş');

    expect(services.textSharing.shared).toEqual([
      {
        title: 'Arabuluculuk ücreti hesap dökümü',
        text: expect.stringContaining('Tahsil edilecek toplam: 14.400,00 TL'),
      },
    ]);
  });
});

describe('saving to a file', () => {
  async function calculateBesideAFile() {
    const phone = await openTestApp();
    await givenAgreedFile(phone, { agreedAmount: null });
    await calculateFor('200.000', phone.services);
  }

  async function saveToTheFile() {
    await tap('Dosyaya kaydet');
    await tap(/2027\/41/);
  }

  test("puts the shown figures under the file's parties", async () => {
    await calculateBesideAFile();
    await tap('2. taraf stopaj keser');

    await saveToTheFile();
    await tap('Dosyalar');
    await tap(/^2027\/41/);

    expect(screen.getByText('15.400,00 TL')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elif Örnek ödedi')).not.toBeChecked();
  });

  test('whose parties change the figures shows them first', async () => {
    await calculateBesideAFile();

    await saveToTheFile();

    expect(screen.getByText('Değişiklikler henüz dosyaya kaydedilmedi')).toBeOnTheScreen();
    expectToPay('Deneme A.Ş.', '7.000,00 TL');
  });

  test("shows unequal shares beside the parties' names first", async () => {
    await calculateBesideAFile();
    await fill('1. taraf payı', '100');

    await saveToTheFile();

    expect(screen.getByLabelText('Elif Örnek payı')).toHaveDisplayValue('%100');
  });
});
