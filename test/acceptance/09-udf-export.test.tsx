import { screen } from '@testing-library/react-native';
import { openUdf } from '../support/openUdf';
import { generateAgreement } from '../support/previewScreen';
import { tap } from '../support/screens';

async function exportAgreement() {
  const { fileExchange } = await generateAgreement();
  await tap('UDF olarak paylaş');
  return fileExchange.shared;
}

test('one tap shares a generated agreement as a .udf with a plain name', async () => {
  expect(await exportAgreement()).toMatchObject([{ name: '2027-41_anlasma-belgesi_v1.udf' }]);
});

test('the shared agreement opens outside the app, from its title to its signatures', async () => {
  const [{ bytes }] = await exportAgreement();

  expect(await openUdf(bytes)).toMatch(
    /ANLAŞMA BELGESİ\n.*\t: 2027\/41\n.*\t: Kemal Misal.*\t: Zeynep Numune.*\n\d+\. Tahliye.*\nArabulucu\nSelin Timsal\n/s,
  );
});

test('the preview shows the title that the shared agreement holds', async () => {
  const [{ bytes }] = await exportAgreement();
  const [title] = (await openUdf(bytes)).split('\n');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
