import { screen } from '@testing-library/react-native';
import { pendingMoments } from '../support/notifications';
import { fill, launch, pickDay, select, tap } from '../support/screens';
import { createTestServices } from '../support/testServices';

async function createFileDueInTwentyDays() {
  const freshPhone = createTestServices();
  freshPhone.notifications.system.permission = 'unasked';
  const app = await launch(freshPhone);
  await tap('Dosya oluştur');
  await select('Uyuşmazlık türü', 'Tüketici');
  await fill('Büro dosya no', '2027/41');
  await pickDay('Görevlendirme', '2027-01-06');
  await tap('Kaydet');
  await tap('İzin ver');
  return app;
}

test('a file due on 27 January has reminders at 09:00, fourteen and seven days before', async () => {
  const app = await createFileDueInTwentyDays();

  expect(screen.getByText('20 gün kaldı')).toBeOnTheScreen();
  expect(await pendingMoments(app, 'deadline')).toEqual(['2027-01-13 09:00', '2027-01-20 09:00']);
});

test('the mediator can see that both are set', async () => {
  await createFileDueInTwentyDays();
  await tap('Geri');
  await tap('Ayarlar');
  await tap('Planlanan bildirimler');

  expect(screen.getByText('13 Ocak Çarşamba')).toBeOnTheScreen();
  expect(screen.getByText('20 Ocak Çarşamba')).toBeOnTheScreen();
  expect(screen.getAllByText('Son gün yaklaşıyor')).toHaveLength(2);
});
