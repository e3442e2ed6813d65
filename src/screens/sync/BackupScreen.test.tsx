import { screen } from '@testing-library/react-native';
import { fill, launch, meanwhile, tap, toggle } from '../../../test/support/screens';
import { givenEvictionFile, openTestApp } from '../../../test/support/testApp';
import { backupOf, restore } from '../../../test/sync/backups';
import { CODE, OTHER_CODE } from '../../../test/sync/codes';
import { join, statusOf, valuesOf, withoutSecureStore } from '../../../test/sync/phones';
import { files } from '../../db/files';
import { syncNow } from '../../stores/sync/syncRuns';

let oldPhone;

beforeEach(async () => {
  oldPhone = await openTestApp();
  await givenEvictionFile(oldPhone);
});

async function openBackup(services?) {
  const phone = await launch(services);
  await tap('Ayarlar');
  await tap(/^Yedekle ve geri yükle/);
  return phone;
}

async function makeFirstBackup() {
  await tap('Yedek al');
  await tap('Kodu kopyala');
  await toggle('Kodu güvenli bir yere kaydettim', true);
  await tap('Yedeği oluştur');
}

async function pickOnNewPhone(bytes) {
  const phone = await openBackup();
  phone.services.fileExchange.toPick = bytes;
  await tap(/^Yedekten geri yükle/);
  return phone;
}

async function enterCode(code) {
  await fill('Kurtarma kodu', code);
  await tap('Geri yükle');
}

test('the first backup is one file, which opens with the code that was shown', async () => {
  const { services } = await openBackup(oldPhone.services);

  await makeFirstBackup();

  const { shared } = services.fileExchange;
  expect(shared.map(({ name }) => name)).toEqual(['Mutabik-yedek-2027-01-07.mutabik']);
  expect(await restore(await openTestApp(), shared[0].bytes, services.clipboard.text)).toBe(3);
});

test('a backup makes no network call', async () => {
  const { services } = await openBackup(oldPhone.services);

  await makeFirstBackup();

  expect(services.syncServer.requests).toEqual([]);
});

test('Settings shows when the last backup was made', async () => {
  await openBackup(oldPhone.services);

  await makeFirstBackup();
  await tap('Geri');

  expect(screen.getByText('Son yedek bugün 10:00')).toBeOnTheScreen();
});

test('a backup that does not fit on the phone is reported, and not counted as made', async () => {
  oldPhone.services.fileExchange.share = () => Promise.reject(new Error('ENOSPC'));
  await openBackup(oldPhone.services);

  await makeFirstBackup();

  expect(screen.getByText(/^Telefonda yer kalmadığı için/)).toBeOnTheScreen();
  expect(screen.getByText('Henüz yedek alınmadı')).toBeOnTheScreen();
});

test('the screen shows progress, and stays, while a backup is being written', async () => {
  const { db } = await openBackup(oldPhone.services);
  await makeFirstBackup();
  await meanwhile(() => void db.write(() => new Promise(() => undefined)));

  await tap('Yedek al');
  await tap('Geri');

  expect(screen.getByRole('progressbar', { name: 'Yedek hazırlanıyor' })).toBeOnTheScreen();
});

test('if the secure store has lost the code, no backup is made before a new one is shown', async () => {
  const { services } = await openBackup(oldPhone.services);
  await makeFirstBackup();
  await services.secrets.setItem('recoveryCode', null);

  await tap('Yedek al');

  expect(screen.getByRole('button', { name: 'Yedeği oluştur' })).toBeDisabled();
  expect(services.fileExchange.shared).toHaveLength(1);
});

describe('on a phone that has sync on and has lost its code', () => {
  let phone;

  beforeEach(async () => {
    await join(oldPhone, OTHER_CODE);
    phone = await openBackup(withoutSecureStore(oldPhone.services));
  });

  test("restoring a colleague's backup sends nothing to their store", async () => {
    phone.services.fileExchange.toPick = await backupOf(await openTestApp());
    phone.services.syncServer.requests = [];

    await tap(/^Yedekten geri yükle/);
    await enterCode(CODE);
    await meanwhile(() => syncNow(phone));

    expect(phone.services.syncServer.requests).toEqual([]);
  });

  test('a backup asks for that code, and does not turn sync off for a new one', async () => {
    await tap('Yedek al');

    expect(screen.getByText(/^Kurtarma kodu bu telefonda bulunamadı/)).toBeOnTheScreen();
    expect(statusOf(phone).enabled).toBe(true);
  });
});

test('a new phone restores a backup with its code', async () => {
  const phone = await pickOnNewPhone(await backupOf(oldPhone));

  await enterCode(CODE);

  expect(screen.getByText('Yedek geri yüklendi.')).toBeOnTheScreen();
  expect(await valuesOf(phone, files, 'fileNo')).toEqual(['2027/41']);
});

test("a new phone takes over the backup's code, and does not ask for it again", async () => {
  await pickOnNewPhone(await backupOf(oldPhone));
  await enterCode(CODE);

  await tap(/^Yedekten geri yükle/);

  expect(screen.getByText('Yedekte daha yeni bir kayıt yok.')).toBeOnTheScreen();
});

test('a wrong code is refused beside its field', async () => {
  await pickOnNewPhone(await backupOf(oldPhone));

  await enterCode(OTHER_CODE);

  expect(
    screen.getByRole('alert', { name: /^Bu yedek başka bir kurtarma koduyla alınmış/ }),
  ).toBeOnTheScreen();
});

test('a damaged backup is refused', async () => {
  await pickOnNewPhone((await backupOf(oldPhone)).subarray(0, -10));

  await enterCode(CODE);

  expect(screen.getByText(/^Yedek dosyası bozuk veya eksik/)).toBeOnTheScreen();
});

test('a file that is no backup is refused before a code is asked for', async () => {
  await pickOnNewPhone(Buffer.from('%PDF-1.7'));

  expect(screen.getByText(/^Bu dosya bir Mutabık yedeği değil/)).toBeOnTheScreen();
  expect(screen.queryByText('Kurtarma kodunu girin')).toBeNull();
});
