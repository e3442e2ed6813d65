import { join } from 'node:path';
import { palettes } from '../src/theme/palettes';
import { launchChromium } from '../test/browser/phoneBrowser';

const { gradient, accent } = palettes.light;

/** An M whose inner stroke runs on into a tick: two sides, and their agreement. */
function mark(scale: number, tickColor = accent) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -500)"
      fill="none" stroke-width="92" stroke-linecap="round" stroke-linejoin="round">
    <path d="M272 730V380L478 596M752 730V500" stroke="#fff"/>
    <path d="M375 488L478 596L772 270" stroke="${tickColor}"/>
  </g>`;
}

const GROUND = `<linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
  </linearGradient><rect width="1024" height="1024" fill="url(#ground)"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: GROUND + mark(1) },
  { name: 'adaptive-icon', size: 1024, drawing: mark(0.7) },
  { name: 'splash-icon', size: 1024, drawing: mark(0.8) },
  { name: 'notification-icon', size: 96, drawing: mark(1.5, '#fff') },
];

async function drawIcons() {
  const browser = await launchChromium();
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${drawing}</svg>`);
    await page.screenshot({ path: join(__dirname, '..', 'assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
