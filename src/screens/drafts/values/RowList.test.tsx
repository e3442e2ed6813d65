import { screen } from '@testing-library/react-native';
import { inAgreementEditor, tapBlank } from '../../../../test/support/draftScreens';
import { fill, tap, typeInto } from '../../../../test/support/screens';
import { givenEvictionFile, givenFile, givenParty } from '../../../../test/support/testApp';
import { ofKind } from '../../../domain/value';

async function givenLandOf25Owners(app) {
  const file = await givenFile(app, { type: 'coownership', subTopics: ['shareBuyout'] });
  for (let number = 1; number <= 25; number += 1)
    await givenParty(app, {
      fileId: file.id,
      role: number === 1 ? 'applicant' : 'respondent',
      name: `Malik ${number}`,
    });
  return file;
}

async function listingEveryOwner() {
  const editor = await inAgreementEditor({ givenFile: givenLandOf25Owners });
  await tapBlank('Malikler ve payları');
  await fill('Mal', 'Tarla');
  await tap('Her taraf için satır aç');
  return editor;
}

async function listingSeverancePay() {
  const editor = await inAgreementEditor({
    givenFile: (app) => givenEvictionFile(app, { type: 'labour', subTopics: ['severanceNotice'] }),
  });
  await tapBlank('Kıdem ve ihbar kalemleri');
  await tap('kıdem tazminatı');
  await tap('Net');
  await fill('Tutar', '300.000');
  return editor;
}

test('25 owners with equal shares take one word and two taps', async () => {
  const { storedValues } = await listingEveryOwner();
  await tap('Payları eşit böl');
  await tap('Tamam');

  const { items } = ofKind('items', (await storedValues()).owners);
  expect(items).toHaveLength(25);
  expect(items[24]).toMatchObject({
    asset: { text: 'Tarla' },
    share: { share: { numerator: 1, denominator: 25 } },
  });
});

test('typing one owner’s share renders no other row', async () => {
  await listingEveryOwner();
  const propsBefore = screen.getByLabelText('3. Tarla · Malik 3').props;
  await typeInto('2. Tarla · Malik 2', '3/16');

  expect(screen.getByLabelText('3. Tarla · Malik 3').props).toBe(propsBefore);
});

test('labour items are each net or gross, and their table has a total', async () => {
  await listingSeverancePay();
  await tap('Satır ekle');
  await tap('ihbar tazminatı');
  await tap('Brüt');
  await fill('Tutar', '60.000,50');
  await tap('Tamam');

  expect(screen.getByLabelText('Kıdem ve ihbar kalemleri: 2 satır')).toHaveTextContent(
    /Kıdem tazminatı.*Net.*İhbar tazminatı.*Brüt.*Toplam: 360\.000,50 TL/,
  );
});

test('a deleted row can be brought back', async () => {
  await listingSeverancePay();
  await tap('1. satırı sil');
  await tap('Geri al');

  expect(screen.getByLabelText('Tutar')).toHaveDisplayValue('300.000,00');
});

test('a parcel is printed as the land registry knows it', async () => {
  await inAgreementEditor({
    givenFile: (app) => givenEvictionFile(app, { type: 'coownership', subTopics: ['shareBuyout'] }),
  });
  await tapBlank('Ortak taşınmazlar');
  await fill('İl', 'İzmir');
  await fill('İlçe', 'Urla');
  await fill('Mahalle veya köy', 'Kalabak');
  await fill('Parsel', '4');
  await fill('Yüzölçümü (m²)', '1250,5');
  await tap('Tamam');

  expect(
    screen.getByText('İzmir ili, Urla ilçesi, Kalabak Mahallesi, 4 parsel (1.250,5 m²)'),
  ).toBeOnTheScreen();
});
