import { screen } from '@testing-library/react-native';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { launch, meanwhile, tap } from '../../../test/support/screens';
import { deleteForGood, trashFile } from '../../stores/fileActions';

async function startWith(id) {
  const started = await launchWithOneFile();
  const notification = (await started.phone.pending()).find((pending) => pending.id === id);
  return { ...started, tapNotification: () => started.phone.tap(notification) };
}

describe.each([
  ['deadline-2027-01-14', 'its file', 'Taraflar'],
  ['briefing-2027-01-12', 'its day', '12 Ocak Salı'],
  ['weekly-2027-01-25', 'its week', '25 Ocak Pazartesi ve sonrası'],
])('a tap on %s opens %s', (id, _what, shown) => {
  test('from a cold start', async () => {
    const { app, tapNotification } = await startWith(id);
    screen.unmount();

    tapNotification();
    await launch(app.services);

    expect(screen.getByText(shown)).toBeOnTheScreen();
  });

  test('over whatever screen is open', async () => {
    const { tapNotification } = await startWith(id);
    await tap('Ayarlar');
    await tap('Bilgilerinizi ekleyin');

    await meanwhile(tapNotification);

    expect(screen.getByText(shown)).toBeOnTheScreen();
  });
});

test('a second tap on a briefing returns to its day', async () => {
  const { tapNotification } = await startWith('briefing-2027-01-12');
  await meanwhile(tapNotification);
  await tap('Sonraki ay');

  await meanwhile(tapNotification);

  expect(screen.getByText('12 Ocak Salı')).toBeOnTheScreen();
});

test.each([
  ['trashed', trashFile],
  ['deleted for good', (app, file) => deleteForGood(app, file.id)],
])('a tap on a file that has been %s opens the list', async (_how, remove) => {
  const { app, file, tapNotification } = await startWith('deadline-2027-01-14');
  await tap('Ayarlar');
  await meanwhile(() => remove(app, file));

  await meanwhile(tapNotification);

  expect(screen.getByRole('tab', { name: 'Dosyalar' })).toBeSelected();
});
