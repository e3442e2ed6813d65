import { screen } from '@testing-library/react-native';
import { fill, launch, pickDay, select, tap } from '../support/screens';

async function createLabourFileAssignedTenDaysAgo() {
  await launch();
  await tap('Dosya oluştur');
  await tap('Dava şartı');
  await select('Uyuşmazlık türü', 'İşçi–işveren');
  await fill('Büro dosya no', '2026/48213');
  await pickDay('Görevlendirme', '2026-12-28');
  await tap('Kaydet');
}

test('a labour file assigned ten days ago has eleven days left', async () => {
  await createLabourFileAssignedTenDaysAgo();

  expect(screen.getByText('18 Ocak Pazartesi')).toBeOnTheScreen();
  expect(screen.getByText('11 gün kaldı')).toBeOnTheScreen();
});

test('its badge in the list is amber', async () => {
  await createLabourFileAssignedTenDaysAgo();
  await tap('Geri');

  expect(screen.getByText('11 gün kaldı')).toHaveStyle({ color: '#B45309' });
});
