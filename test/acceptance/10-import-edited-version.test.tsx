import { screen } from '@testing-library/react-native';
import { editElsewhere, generateAgreement, importFile } from '../support/previewScreen';
import { tap } from '../support/screens';

async function importEditedAgreement() {
  const services = await generateAgreement();
  await tap('UDF olarak paylaş');
  const edited = await editElsewhere(services.fileExchange.shared[0].bytes, '2027/41', '2027/99');
  await importFile(services, edited);
  await screen.findByText('Sürüm 2');
  return { services, edited };
}

test('an agreement that was edited elsewhere comes back as version 2, with its edits', async () => {
  await importEditedAgreement();

  expect(await screen.findByText('2027/99')).toBeOnTheScreen();
});

test('version 1 of the agreement still opens as it was', async () => {
  await importEditedAgreement();

  await tap('Sürüm 2, sürüm seç');
  await tap(/^Sürüm 1/);

  expect(await screen.findByText('2027/41')).toBeOnTheScreen();
});

test('version 2 is shared byte for byte, so that its e-signature holds', async () => {
  const { services, edited } = await importEditedAgreement();

  await tap('UDF olarak paylaş');

  expect(services.fileExchange.shared[1].bytes).toEqual(Buffer.from(edited));
});
