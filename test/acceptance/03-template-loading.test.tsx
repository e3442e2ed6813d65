import { screen } from '@testing-library/react-native';
import { blank, cardHeadings, goToAgreement } from '../support/draftScreens';
import { launch } from '../support/screens';
import { givenEvictionFile, openTestApp } from '../support/testApp';

async function openNewEvictionAgreement() {
  const app = await openTestApp();
  await givenEvictionFile(app);
  await launch(app.services);
  await goToAgreement();
}

test('a new agreement of an eviction file starts with the eviction clauses, numbered', async () => {
  await openNewEvictionAgreement();

  expect(cardHeadings().slice(0, 5)).toEqual([
    '1. Konu',
    '2. Kira ilişkisi',
    '3. Kira sözleşmesinin sona ermesi',
    '4. Tahliye ve teslim',
    '5. Anahtar teslimi ve tutanak',
  ]);
});

test('its unfilled placeholders are highlighted', async () => {
  await openNewEvictionAgreement();

  expect(blank('Tahliye tarihi')).toHaveStyle({ color: '#B45309', backgroundColor: '#FEF3C7' });
});

test('what the file already knows is filled in', async () => {
  await openNewEvictionAgreement();

  expect(screen.getByText(/Kiraya veren Kemal Misal ile kiracı Zeynep Numune arasındaki/)).toBeOnTheScreen();
});
