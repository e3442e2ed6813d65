import { screen } from '@testing-library/react-native';
import { launch, relaunch, tap } from '../support/screens';
import { givenEvictionFile, openTestApp } from '../support/testApp';

async function openTrashAfter(days) {
  const phone = await openTestApp();
  await givenEvictionFile(phone);
  await launch(phone.services);
  await tap('2027/41');
  await tap('Dosya işlemleri');
  await tap('Çöp kutusuna taşı');

  phone.services.clock.advanceDays(days);
  await relaunch(phone);
  await tap(/^Çöp kutusu/);
}

test('a file trashed 31 days ago is gone after a relaunch', async () => {
  await openTrashAfter(31);

  expect(screen.getByText('Çöp kutusu boş')).toBeOnTheScreen();
});

test('a file trashed 29 days ago has one day left', async () => {
  await openTrashAfter(29);

  expect(screen.getByText('1 gün sonra kalıcı olarak silinir')).toBeOnTheScreen();
});
