import JSZip from 'jszip';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { openUdf } from '../support/openUdf';
import { startDevServer } from './devServer';
import { openPhone } from './phoneBrowser';

const FIVE_MINUTES = 300_000;
let server;
let phone;

beforeAll(async () => {
  server = await startDevServer();
  phone = await openPhone(server.url);
}, FIVE_MINUTES);

afterAll(async () => {
  await phone?.close();
  await server?.stop();
});

async function openRentFile() {
  await phone.tap('Dosya oluştur');
  await phone.select('Uyuşmazlık türü', 'Kira ve kat mülkiyeti');
  await phone.tap('Tahliye');
  await phone.fill('Büro dosya no', '2027-41');
  await phone.tap('Kaydet');

  await phone.tap('Taraf ekle');
  await phone.tap('Kiraya veren');
  await phone.fill('Adı soyadı', 'Kemal Misal');
  await phone.tap('Kaydet');
  await phone.tap('Taraf ekle');
  await phone.fill('Adı soyadı', 'Zeynep Işık');
  await phone.tap('Kaydet');
}

async function generateAgreement() {
  await phone.tap('Yeni belge');
  await phone.tap(/Anlaşma Belgesi/);
  await phone.tap('Abone ol');
  await phone.page.getByText('Tahliye tarihi').first().click();
  await phone.fill('Tarih seçici', '2099-03-31');
  await phone.tap('Tamam');

  await phone.tap('Oluştur');
  await phone.fill('Adınız soyadınız', 'Selin Timsal');
  await phone.fill('Sicil no', '00000');
  await phone.tap('Kaydet');
  await phone.tap('Yine de oluştur');
}

async function share() {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('UDF olarak paylaş')]);
  return readFile(await download.path());
}

async function editAndSign(udf) {
  const zip = await JSZip.loadAsync(udf);
  zip.file('content.xml', (await zip.file('content.xml').async('string')).replaceAll('2027/41', '2027/99'));
  zip.file('sign.sgn', randomBytes(200_000));
  return zip.generateAsync({ type: 'nodebuffer' });
}

async function importVersion(buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Düzenlenmiş sürümü al'),
  ]);
  await chooser.setFiles({ name: 'TUTANAK.UDF', mimeType: '', buffer });
}

test(
  'a mediator goes from a new install to a shared agreement, and takes an edited version back',
  async () => {
    await openRentFile();
    await generateAgreement();
    const generated = await share();
    expect(await openUdf(generated)).toMatch(/Kiracı Zeynep Işık, .* en geç 31\.03\.2099 tarihinde tahliye/);

    const edited = await editAndSign(generated);
    await importVersion(edited);
    await phone.page.getByText('2027/99').waitFor();
    expect((await share()).equals(edited)).toBe(true);
    expect(phone.errors).toEqual([]);
  },
  FIVE_MINUTES,
);
