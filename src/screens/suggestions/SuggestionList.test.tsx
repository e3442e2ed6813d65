import { screen } from '@testing-library/react-native';
import { givenArchived } from '../../../test/support/archive';
import { inAgreementEditor } from '../../../test/support/draftScreens';
import { meanwhile, tap, typeInto, wait } from '../../../test/support/screens';

const PAYS = 'Kiracı aidatı ödeyecektir.';
const DOES_NOT_PAY = 'Kiracı aidatı ödemeyecektir.';
const METERS = 'Sayaçlar birlikte okunur.';

/** Each argument is the own clauses of one archived file. */
async function openDrawer(...archive) {
  const { app, storedClauses } = await inAgreementEditor();
  for (const texts of archive) {
    await meanwhile(() => givenArchived(app, texts));
    app.services.clock.advanceDays(1);
  }
  await tap('Öneriler');
  const ownTexts = async () =>
    (await storedClauses()).flatMap(({ originKey, text }) => (originKey ? [] : text));
  return { app, ownTexts };
}

const offers = () =>
  screen
    .queryAllByLabelText(/^Ekle(ndi)?: /)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

test('with no archive, the drawer says how suggestions come', async () => {
  await openDrawer();

  expect(screen.getByText('Dosya arşivledikçe öneriler artar')).toBeOnTheScreen();
});

test('a group shows its most used wording, and opens to show the others', async () => {
  await openDrawer([PAYS], [PAYS], [DOES_NOT_PAY]);
  expect(offers()).toEqual([`Ekle: ${PAYS}`]);

  await tap('1 benzer ifade');

  expect(offers()).toEqual([`Ekle: ${PAYS}`, `Ekle: ${DOES_NOT_PAY}`]);
});

test('a tap adds exactly the wording beside it', async () => {
  const { ownTexts } = await openDrawer([PAYS], [PAYS], [DOES_NOT_PAY]);
  await tap('1 benzer ifade');

  await tap(`Ekle: ${DOES_NOT_PAY}`);

  expect(await ownTexts()).toEqual([DOES_NOT_PAY]);
});

test('the word in which two wordings differ stands out', async () => {
  await openDrawer([PAYS], [PAYS], [DOES_NOT_PAY]);

  await tap('1 benzer ifade');

  expect(screen.getByText('ödemeyecektir.')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

test('an added clause is marked, and no card moves', async () => {
  await openDrawer([METERS], [PAYS]);

  await tap(`Ekle: ${METERS}`);

  expect(offers()).toEqual([`Ekle: ${PAYS}`, `Eklendi: ${METERS}`]);
});

test('a group shows as added whichever of its wordings the draft has', async () => {
  await openDrawer([PAYS], [PAYS], [DOES_NOT_PAY]);
  for (const name of ['1 benzer ifade', `Ekle: ${DOES_NOT_PAY}`, 'Kapat']) await tap(name);
  await wait(500);

  await tap('Öneriler');

  expect(offers()).toEqual([`Eklendi: ${DOES_NOT_PAY}`]);
});

test('a search ignores case and Turkish letters', async () => {
  await openDrawer([METERS, PAYS]);

  await typeInto('Önerilerde ara', 'SAYAC');

  expect(offers()).toEqual([`Ekle: ${METERS}`]);
});

test('a hidden suggestion leaves the drawer', async () => {
  await openDrawer([METERS, PAYS]);

  await tap(`Bir daha önerme: ${PAYS}`);

  expect(offers()).toEqual([`Ekle: ${METERS}`]);
});

test('hiding can be taken back', async () => {
  await openDrawer([PAYS]);
  await tap(`Bir daha önerme: ${PAYS}`);

  await tap('Geri al');

  expect(offers()).toEqual([`Ekle: ${PAYS}`]);
});

test('an open drawer shows a file that is archived meanwhile', async () => {
  const { app } = await openDrawer();

  await meanwhile(() => givenArchived(app, [PAYS]));

  expect(offers()).toEqual([`Ekle: ${PAYS}`]);
});
