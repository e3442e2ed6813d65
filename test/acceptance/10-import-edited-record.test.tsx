import { screen } from '@testing-library/react-native';
import { editElsewhere, importFile } from '../support/previewScreen';
import { chooseOutcome, generate, openPicker } from '../support/recordSteps';
import { tap } from '../support/screens';

test('a record that was edited elsewhere comes back as version 2, with its edits', async () => {
  const { services } = (await openPicker()).app;
  await chooseOutcome('Anlaşma');
  await generate();
  await tap('UDF olarak paylaş');

  await importFile(
    services,
    await editElsewhere(services.fileExchange.shared[0].bytes, '2027/900', '2027/901'),
  );

  expect(await screen.findByText('Sürüm 2')).toBeOnTheScreen();
  expect(await screen.findByText('2027/901')).toBeOnTheScreen();
});
