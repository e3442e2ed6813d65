import { join } from 'node:path';
import { startDevServer } from '../test/browser/devServer';
import { openPhone, type Phone } from '../test/browser/phoneBrowser';

const ANIMATIONS_MS = 1000;

async function shoot({ page }: Phone, name: string) {
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await page.waitForTimeout(ANIMATIONS_MS);
  await page.screenshot({
    path: join(__dirname, '..', 'docs', 'screenshots', `${name}.png`),
    style: '[aria-label="Geliştirici paneli"] { display: none }',
  });
}

async function walk(phone: Phone) {
  await phone.loadPractice();
  await shoot(phone, 'files');

  await phone.tap(/\/49102/);
  await phone.tap('Yeni belge');
  await phone.tap(/Anlaşma Belgesi/);
  await phone.tap('Abone ol');
  await phone.page.getByText('Tahliye ve teslim', { exact: true }).evaluate((title) => {
    title.style.scrollMarginTop = '32px';
    title.scrollIntoView();
  });
  await shoot(phone, 'agreement');

  await phone.tap('Oluştur');
  await phone.tap('Yine de oluştur');
  await phone.page.getByText('UDF olarak paylaş').waitFor();
  await shoot(phone, 'preview');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.reload();
  await phone.tap('Takvim');
  await shoot(phone, 'calendar');

  await phone.tap('Ücret');
  await phone.fill('Anlaşılan tutar', '100.000');
  await shoot(phone, 'fee');
}

async function takeScreenshots() {
  const server = await startDevServer();
  try {
    const phone = await openPhone(server.url);
    await walk(phone).finally(phone.close);
  } finally {
    await server.stop();
  }
}

void takeScreenshots();
