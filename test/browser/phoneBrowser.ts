import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Locator, type Page } from 'playwright-core';

interface PhoneOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
}

function chromiumPath(): string {
  const onPath = String(process.env.PATH)
    .split(delimiter)
    .map((folder) => join(folder, 'chromium'));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (!found) throw new Error('Put chromium on the PATH, or its full path in CHROMIUM_PATH');
  return found;
}

export function launchChromium() {
  return chromium.launch({ executablePath: chromiumPath() });
}

/** The dev entry in Chromium at a phone's size, with the mediator's hands. */
export async function openPhone(
  url: string,
  { width = 390, height = 844, colorScheme = 'light' }: PhoneOptions = {},
) {
  const browser = await launchChromium();
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto(url, { timeout: 180_000 });
  return { page, errors, close: () => browser.close(), ...hands(page) };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

function hands(page: Page) {
  const byRole = (role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true });

  async function tap(name: string | RegExp) {
    await byRole('button', name)
      .or(byRole('tab', name))
      .or(byRole('radio', name))
      .or(byRole('checkbox', name))
      .first()
      .click();
  }

  async function pick(label: string, picker: string, value: string) {
    await tap(label);
    await byRole('textbox', picker).fill(value);
    await tap('Tamam');
  }

  return {
    tap,
    fill: (label: string, text: string) => byRole('textbox', label).fill(text),
    select: (label: string, option: string) => byRole('combobox', label).selectOption({ label: option }),
    pickDay: (label: string, day: string) => pick(label, 'Tarih seçici', day),
    pickTime: (label: string, time: string) => pick(label, 'Saat seçici', time),
    async loadPractice() {
      await tap('Geliştirici paneli');
      await tap(/Örnek büroyu yükle/);
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  };
}
