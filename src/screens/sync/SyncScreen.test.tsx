import { screen } from '@testing-library/react-native';
import { pendingMoments } from '../../../test/support/notifications';
import { fill, launch, relaunch, tap, toggle, wait } from '../../../test/support/screens';
import { givenEvictionFile, givenFile, openTestApp } from '../../../test/support/testApp';
import { noNetwork, workingNetwork } from '../../../test/sync-server/directServer';
import { createMemoryStorage } from '../../../test/sync-server/memoryStorage';
import { CODE } from '../../../test/sync/codes';
import {
  damageARecord,
  join,
  rowsOn,
  servicesOn,
  sync,
  twoPhones,
  valuesOf,
  withoutSecureStore,
} from '../../../test/sync/phones';
import { files } from '../../db/files';
import { updateFile } from '../../stores/fileActions';

const BANNER = 'Eşitleme yapılamadı';

async function openSync(services?) {
  await launch(services);
  await tap('Ayarlar');
  await tap(/^Şifreli eşitleme/);
}

describe('turning sync on', () => {
  test('warns that nobody can recover the code', async () => {
    await openSync();

    await tap('Eşitlemeyi aç');

    expect(screen.getByText('Kodu kaybederseniz biz dahil hiç kimse onu geri getiremez.')).toBeOnTheScreen();
  });

  test('sends nothing until the code is said to be kept', async () => {
    const { services } = await openTestApp();
    await openSync(services);

    await tap('Eşitlemeyi aç');

    expect(screen.getByRole('button', { name: 'Eşitlemeyi başlat' })).toBeDisabled();
    expect(services.syncServer.requests).toEqual([]);
  });

  test('shows the same code after the mediator backed out once', async () => {
    const { services } = await openTestApp();
    await openSync(services);
    await tap('Eşitlemeyi aç');
    await tap('Kodu kopyala');
    await tap('Kapat');

    await tap('Eşitlemeyi aç');

    const shown = new RegExp(services.clipboard.text.replaceAll('-', '[- ]'));
    expect(screen.getByText(shown)).toBeOnTheScreen();
  });

  test('gives a code with which another phone gets the files', async () => {
    const server = createMemoryStorage();
    const phone = await openTestApp(servicesOn(server));
    await givenEvictionFile(phone);
    await openSync(phone.services);

    await tap('Eşitlemeyi aç');
    await tap('Kodu kopyala');
    await toggle('Kodu güvenli bir yere kaydettim', true);
    await tap('Eşitlemeyi başlat');

    expect(screen.getByText('Kayıtlarınız eşitlendi')).toBeOnTheScreen();
    const other = await join(await openTestApp(servicesOn(server)), phone.services.clipboard.text);
    expect(await valuesOf(other, files, 'fileNo')).toEqual(['2027/41']);
  });
});

describe('joining', () => {
  async function joinWith(typed) {
    const services = servicesOn((await twoPhones()).server);
    await openSync(services);
    await tap('Kurtarma kodum var');
    await fill('Kurtarma kodu', typed);
    await tap('Bağlan');
    return services;
  }

  test('with the code in lower case brings the files', async () => {
    await joinWith(CODE.toLowerCase().replaceAll('-', ' '));
    await tap('Geri');
    await tap('Dosyalar');

    expect(screen.getByText('Kemal Misal / Zeynep Numune')).toBeOnTheScreen();
  });

  test('with a typo says so, and opens no store', async () => {
    const services = await joinWith(CODE.replace('G', 'H'));

    expect(screen.getByText(/^Kodda bir yazım hatası var/)).toBeOnTheScreen();
    expect(services.syncServer.requests).toEqual([]);
  });
});

test('Settings shows the time of the last sync', async () => {
  await launch((await twoPhones()).first.services);

  await tap('Ayarlar');

  expect(screen.getByText('Son eşitleme bugün 10:00')).toBeOnTheScreen();
});

test("turning off can erase the server's copy", async () => {
  const { server, first } = await twoPhones();
  await launch(first.services);
  await tap('Ayarlar');

  await toggle('Şifreli eşitleme', false);
  await toggle('Sunucudaki kopyayı da sil', true);
  await tap('Kapat ve kopyayı sil');

  expect(screen.getByRole('switch', { name: 'Şifreli eşitleme' })).not.toBeChecked();
  expect(await rowsOn(server)).toEqual([]);
});

test('a long run shows how far it has come', async () => {
  const { first, second } = await twoPhones({ pageBytes: 1 });
  for (let serial = 1; serial <= 30; serial += 1) {
    await givenFile(first, { fileNo: `2026/${serial}` });
    await sync(first);
  }
  const line = Object.assign(second.services.syncServer, { requests: [] });
  line.network = (deliver) => (line.requests.length <= 25 ? deliver() : new Promise(() => undefined));

  await launch(second.services);

  expect(screen.getByText('Eşitleniyor · 25 kayıt alındı')).toBeOnTheScreen();
});

describe('when the server cannot be reached', () => {
  let phone;

  beforeEach(async () => {
    const { services } = (await twoPhones()).first;
    services.syncServer.network = noNetwork;
    phone = await launch(services);
  });

  test('the banner shows above the files', () => {
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.getByText('2027/41')).toBeOnTheScreen();
  });

  test('the next launch tries again', async () => {
    phone.services.syncServer.network = workingNetwork;

    await relaunch(phone);

    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('the banner leads to the cause, and to another try', async () => {
    await tap('Ayrıntılar');
    expect(screen.getByText(/^Sunucuya ulaşılamadı/)).toBeOnTheScreen();

    phone.services.syncServer.network = workingNetwork;
    await tap('Şimdi eşitle');
    expect(screen.getByText('Kayıtlarınız eşitlendi')).toBeOnTheScreen();
  });
});

test('a phone whose secure store was left behind goes on syncing once its code is typed in', async () => {
  const { first } = await twoPhones();
  await launch(withoutSecureStore(first.services));

  await tap('Ayrıntılar');
  await tap('Kurtarma kodum var');
  await fill('Kurtarma kodu', CODE);
  await tap('Bağlan');

  expect(screen.getByText('Kayıtlarınız eşitlendi')).toBeOnTheScreen();
});

test('a record that cannot be opened is reported', async () => {
  const { server, first } = await twoPhones();
  await damageARecord(server, 'parties');

  await launch(first.services);

  expect(screen.getByText('Eşitlemede 1 kayıt açılamadı')).toBeOnTheScreen();
});

test('reminders follow a file that arrives', async () => {
  const { first, second, file } = await twoPhones();
  await updateFile(second, file.id, { assignmentDate: '2027-01-06' });
  await sync(second);

  const running = await launch(first.services);
  await wait(1_000);

  expect(await pendingMoments(running, 'deadline')).toEqual(['2027-01-13 09:00', '2027-01-20 09:00']);
});

describe('a file number that two phones each opened', () => {
  beforeEach(async () => {
    const { first, second } = await twoPhones();
    await givenFile(first, { fileNo: '2027/50' });
    await givenFile(second, { fileNo: '2027-50', subject: 'İkinci telefondaki dosya' });
    await sync(second);
    await launch(first.services);
  });

  test('is flagged on both files', () => {
    expect(screen.getAllByText('Aynı numara')).toHaveLength(2);
  });

  test('leads from one file to the other', async () => {
    await tap('2027/50');
    await tap('Diğerini aç');

    expect(screen.getByText('İkinci telefondaki dosya')).toBeOnTheScreen();
  });
});
