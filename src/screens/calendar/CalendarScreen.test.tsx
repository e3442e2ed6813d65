import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchWithOneFile } from '../../../test/support/launchWithOneFile';
import { launch, meanwhile, tap, typeInto } from '../../../test/support/screens';
import { givenFile } from '../../../test/support/testApp';
import { archiveFile, trashFile } from '../../stores/fileActions';
import { saveSession } from '../../stores/sessionActions';

async function openCalendar() {
  const started = await launchWithOneFile();
  await tap('Takvim');
  return started;
}

const markedDays = () =>
  screen.queryAllByLabelText(/, \d+ (oturum|son gün)/).map(({ props }) => props.accessibilityLabel);

describe('the month', () => {
  test('marks the days of sessions and deadlines', async () => {
    await openCalendar();

    expect(markedDays()).toEqual(['12 Ocak Salı, 1 oturum', '28 Ocak Perşembe, 1 son gün']);
  });

  test('shows nothing of a trashed file', async () => {
    const { app, file } = await openCalendar();

    await meanwhile(() => trashFile(app, file));

    expect(markedDays()).toEqual([]);
  });

  test('shows an archived file’s session, but not its deadline', async () => {
    const { app, file } = await openCalendar();

    await meanwhile(() => archiveFile(app, file));

    expect(markedDays()).toEqual(['12 Ocak Salı, 1 oturum']);
  });

  test('opens the file of a session', async () => {
    await openCalendar();
    await tap('12 Ocak Salı, 1 oturum');

    await tap('14:00');

    expect(screen.getByText('Kemal Misal')).toBeOnTheScreen();
  });

  test('opens the file of a coming deadline', async () => {
    await openCalendar();

    await tap('Son gün · 21 gün kaldı');

    expect(screen.getByText('Kemal Misal')).toBeOnTheScreen();
  });

  test('turns back across the new year', async () => {
    await openCalendar();

    await tap('Önceki ay');

    expect(screen.getByText('Aralık 2026')).toBeOnTheScreen();
  });

  test('turns on with a swipe to the left', async () => {
    await openCalendar();

    await meanwhile(() => fireGestureHandler(getByGestureTestId('monthSwipe'), [{ translationX: -80 }]));

    expect(screen.getByText('Şubat 2027')).toBeOnTheScreen();
  });

  test('has a way back to today', async () => {
    await openCalendar();
    await tap('Sonraki ay');

    await tap('Bugüne dön');

    expect(screen.getByText('Bugün, 7 Ocak Perşembe')).toBeOnTheScreen();
  });

  test('has moved on to the new day when the app is returned to', async () => {
    const { services } = (await openCalendar()).app;

    services.clock.advanceDays(1);
    await meanwhile(() => services.lifecycle.become('active'));

    expect(screen.getByText('Bugün, 8 Ocak Cuma')).toBeOnTheScreen();
  });

  test('names a public holiday', async () => {
    await openCalendar();

    await tap(/^1 Ocak Cuma/);

    expect(screen.getByText('Yılbaşı · resmî tatil')).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  const listedDays = () => screen.queryAllByText(/^\d+ Ocak \S+$/).map(({ props }) => props.children);

  test('lists the days that hold something, from today on', async () => {
    await openCalendar();

    await tap('Ajanda');

    expect(listedDays()).toEqual(['12 Ocak Salı', '28 Ocak Perşembe']);
  });

  test('reaches back a week at a time', async () => {
    const { app, session } = await openCalendar();
    await meanwhile(() => saveSession(app, { ...session, day: '2027-01-04' }));
    await tap('Ajanda');
    expect(listedDays()).not.toContain('4 Ocak Pazartesi');

    await tap('Önceki haftayı göster');

    expect(listedDays()).toContain('4 Ocak Pazartesi');
  });

  test('of a new mediator leads to their first file', async () => {
    await launch();
    await tap('Takvim');
    await tap('Ajanda');

    await tap('Oturum ekle');
    await tap('Yeni dosya');

    expect(screen.getByLabelText('Büro dosya no')).toBeOnTheScreen();
  });
});

describe('a session added from a day', () => {
  test('is saved to the chosen file on that day', async () => {
    await openCalendar();
    await tap('20 Ocak Çarşamba');

    await tap('Oturum');
    await tap('Kemal Misal / Zeynep Numune');
    await tap('Kaydet');

    expect(markedDays()).toContain('20 Ocak Çarşamba, 1 oturum');
  });

  test('finds its file by a party’s name', async () => {
    const { app } = await openCalendar();
    await meanwhile(() => givenFile(app, { fileNo: '2027/42' }));
    await tap('Oturum');

    await typeInto('Dosya no veya taraf adı', 'NUMUNE');

    expect(screen.getByText('2027/41')).toBeOnTheScreen();
    expect(screen.queryByText('2027/42')).toBeNull();
  });
});
