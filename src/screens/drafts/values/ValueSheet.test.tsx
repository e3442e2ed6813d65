import { fireEvent, screen } from '@testing-library/react-native';
import { blank, goToAgreement, inAgreementEditor, tapBlank } from '../../../../test/support/draftScreens';
import { fill, meanwhile, pickDay, relaunch, tap, typeInto, wait } from '../../../../test/support/screens';
import { givenEvictionFile } from '../../../../test/support/testApp';
import { writeValue } from '../../../db/draftValues';
import { toDate } from '../../../domain/day';
import { dateValue, textValue } from '../../../domain/value';

const RENT = 'Mevcut aylık kira';
const ADDRESS = 'Kiralananın adresi';
const ACCOUNT = 'Aylık bedelin ödeneceği hesap';

const tapValue = async (text) =>
  meanwhile(() => fireEvent.press(screen.getAllByRole('link', { name: text })[0]));

describe('a sum', () => {
  test('is put in words as it is typed', async () => {
    await inAgreementEditor();
    await tapBlank(RENT);
    await typeInto(RENT, '1250,5');

    expect(screen.getByText('bin iki yüz elli Türk lirası elli kuruş')).toBeOnTheScreen();
  });

  test('stands in its clause in figures and words, in the chosen currency', async () => {
    await inAgreementEditor();
    await tapBlank(RENT);
    await typeInto(RENT, '2.000');
    await tap('Para birimi');
    await tap('EUR');
    await tap('Tamam');

    expect(screen.getByText('2.000,00 EUR (iki bin avro)')).toBeOnTheScreen();
  });

  test('that could be read in two ways keeps the sheet open and says why', async () => {
    await inAgreementEditor();
    await tapBlank(RENT);
    await typeInto(RENT, '1,250');
    await tap('Tamam');

    expect(screen.getByText(/Binlik ve kuruş ayrımı belirsiz/)).toBeOnTheScreen();
  });

  test('that was saved half typed, and then mistyped, does not stay in the draft', async () => {
    await inAgreementEditor();
    await tapBlank(RENT);
    await typeInto(RENT, '45');
    await wait(3000);
    await typeInto(RENT, '45,000');
    await tap('Kapat');

    expect(blank(RENT)).toBeOnTheScreen();
  });
});

describe('a text', () => {
  test('is typed once for all its clauses', async () => {
    await inAgreementEditor();
    await tapBlank(ADDRESS);
    expect(screen.getByText('2 maddede kullanılıyor; bir kez yazmanız yeterli.')).toBeOnTheScreen();

    await typeInto(ADDRESS, 'Gül Sokak 4/2');
    await tap('Kapat');
    expect(screen.getAllByText('Gül Sokak 4/2')).toHaveLength(2);
  });

  test('is saved as the app is left', async () => {
    const { app, storedValues } = await inAgreementEditor();
    await tapBlank(ADDRESS);
    await typeInto(ADDRESS, 'Gül Sokak');
    await meanwhile(() => app.services.lifecycle.become('background'));

    expect(await storedValues()).toEqual({ premisesAddress: textValue('Gül Sokak') });
  });

  test('in use is rendered neither by autosave nor by a value from another phone', async () => {
    const { app, document } = await inAgreementEditor();
    await tapBlank(ADDRESS);
    await typeInto(ADDRESS, 'Gül Sokak');
    await wait(1000);
    const propsBefore = screen.getByLabelText(ADDRESS).props;
    await wait(3000);
    await meanwhile(() =>
      app.db.write((transaction) =>
        writeValue(transaction, document, 'premisesAddress', textValue('Lale Sokak')),
      ),
    );

    expect(screen.getByLabelText(ADDRESS).props).toBe(propsBefore);
  });

  test('that a full disk refused stays in its sheet, and is saved on the next try', async () => {
    const { app, storedValues } = await inAgreementEditor();
    await tapBlank(ADDRESS);
    await typeInto(ADDRESS, 'Gül Sokak');
    const fullDisk = jest
      .spyOn(app.services.sqlite, 'run')
      .mockRejectedValue(new Error('database or disk is full'));
    await tap('Tamam');
    expect(screen.getByText(/Telefonda yer kalmadığı için/)).toBeOnTheScreen();

    fullDisk.mockRestore();
    await tap('Tamam');
    expect(await storedValues()).toEqual({ premisesAddress: textValue('Gül Sokak') });
  });
});

describe('a date', () => {
  test('is picked in the phone’s dialog', async () => {
    const { storedValues } = await inAgreementEditor();
    await tapBlank('Tahliye tarihi');
    await pickDay('Tahliye tarihi', '2027-03-31');
    await tap('Tamam');

    expect(await storedValues()).toEqual({ evictionDate: dateValue('2027-03-31') });
  });

  test('is picked right in the sheet where the phone’s calendar is inline', async () => {
    const { app } = await inAgreementEditor();
    Object.assign(app.services.datePicker, { presentation: 'inline' });
    await tapBlank('Tahliye tarihi');
    fireEvent(screen.getByTestId('datePicker'), 'change', toDate('2027-03-31'));

    expect(screen.getByText('31 Mart 2027 Çarşamba')).toBeOnTheScreen();
  });

  test('that the draft already names takes one tap', async () => {
    const { storedValues } = await inAgreementEditor({ values: { leaseEndDate: dateValue('2027-03-31') } });
    await tapBlank('Tahliye tarihi');
    await tap('31.03.2027 · Kiranın sona erme tarihi');
    await tap('Tamam');

    expect((await storedValues()).evictionDate).toEqual(dateValue('2027-03-31'));
  });
});

describe('an IBAN', () => {
  test('is printed in groups of four, with its bank', async () => {
    await inAgreementEditor();
    await tapBlank(ACCOUNT);
    await fill(ACCOUNT, 'tr330006100519786457841326');
    await fill('Banka', 'Örnek Bankası');
    await tap('Tamam');

    expect(screen.getByText('TR33 0006 1005 1978 6457 8413 26 (Örnek Bankası)')).toBeOnTheScreen();
  });

  test('with a wrong digit stays out of the draft, and is still there to mend after a relaunch', async () => {
    const { app } = await inAgreementEditor();
    await tapBlank(ACCOUNT);
    await typeInto(ACCOUNT, 'TR330006100519786457841327');
    await relaunch(app);
    await goToAgreement();
    await tapBlank(ACCOUNT);

    expect(screen.getByLabelText(ACCOUNT)).toHaveDisplayValue('TR330006100519786457841327');
    expect(screen.getByText(/Bu IBAN geçerli değil/)).toBeOnTheScreen();
  });
});

test('a choice that no sentence prints is made beside its clause', async () => {
  await inAgreementEditor();
  await tapBlank('Kiralanan aile konutu mu?');
  await tap('Hayır');
  await tap('Tamam');

  expect(screen.getByText('Kiralanan aile konutu mu? hayır')).toBeOnTheScreen();
});

describe('a value that comes from the file', () => {
  async function addSecondTenant() {
    await tapValue('Zeynep Numune');
    await tap('Kemal Misal');
    await tap('Tamam');
  }

  test('is not stored by being looked at, so it goes on following the file', async () => {
    const { storedValues } = await inAgreementEditor();
    await tapValue('Zeynep Numune');
    await tap('Tamam');

    expect(await storedValues()).toEqual({});
  });

  test('can be changed', async () => {
    await inAgreementEditor();
    await addSecondTenant();

    expect(screen.getByText(/ile kiracılar Kemal Misal ve Zeynep Numune arasındaki/)).toBeOnTheScreen();
  });

  test('can be given back to the file', async () => {
    const { storedValues } = await inAgreementEditor();
    await addSecondTenant();
    await tapValue('Kemal Misal ve Zeynep Numune');
    await tap('Dosyadan geleni kullan');
    await tap('Tamam');

    expect(await storedValues()).toEqual({});
  });
});

describe('"Sırayla doldur"', () => {
  test('saves an answer and asks for the next blank', async () => {
    const { storedValues } = await inAgreementEditor();
    await tap('Sırayla doldur');
    await typeInto(ADDRESS, 'Gül Sokak');
    await tap('Sonraki');

    expect(await storedValues()).toEqual({ premisesAddress: textValue('Gül Sokak') });
    expect(screen.getByRole('heading', { name: 'Kira başlangıç tarihi' })).toBeOnTheScreen();
  });

  test('passes a blank with "Atla"', async () => {
    await inAgreementEditor();
    await tap('Sırayla doldur');
    await tap('Atla');

    expect(screen.getByText(/^2 \/ \d+$/)).toBeOnTheScreen();
  });

  test('passes none with "Sonraki", as a double tap would', async () => {
    await inAgreementEditor();
    await tap('Sırayla doldur');
    await tap('Sonraki');

    expect(screen.getByText(/^1 \/ \d+$/)).toBeOnTheScreen();
  });

  test('ends after the last blank', async () => {
    await inAgreementEditor({ givenFile: (app) => givenEvictionFile(app, { type: 'other', subTopics: [] }) });
    await tap('Sırayla doldur');
    while (screen.queryByLabelText('Sonraki')) await tap('Atla');
    await tap('Atla');

    expect(screen.getByLabelText('Sırayla doldur')).toBeOnTheScreen();
  });
});
