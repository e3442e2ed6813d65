import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';
import { launchChromium } from '../../test/browser/phoneBrowser';
import { PNG_3_BY_2 } from '../../test/support/udfFiles';
import { documentHtml } from './documentHtml';
import { writePdf } from './writePdf';

const POINTS_PER_PIXEL = 0.75;

const line = (...runs) => ({ type: 'paragraph', runs });

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

const show = (...blocks) => page.setContent(documentHtml({ blocks }));

async function printInChromium({ html, width, height }) {
  await page.setContent(html);
  return page.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
}

async function sheetsOf(...blocks) {
  return (await PDFDocument.load(await writePdf({ blocks }, printInChromium))).getPages();
}

/** The last text drawn on a sheet. In a standard font it is stored as ASCII, in hexadecimal. */
function stampOn(sheet) {
  const streams = sheet.node.Contents();
  const operators = Buffer.from(decodePDFRawStream(streams.lookup(streams.size() - 1)).decode()).toString();
  return Buffer.from(/<(\w+)> Tj/.exec(operators)[1], 'hex').toString();
}

test('every sheet is A4', async () => {
  const sheets = await sheetsOf(line({ text: 'bir' }), { type: 'pageBreak' }, line({ text: 'iki' }));
  expect(sheets.map((sheet) => sheet.getSize())).toEqual(Array(2).fill({ width: 595.28, height: 841.89 }));
});

test('every sheet is numbered out of the total', async () => {
  const sheets = await sheetsOf(...Array(120).fill(line({ text: 'satır' })));
  expect(sheets.map(stampOn)).toEqual(['1 / 3', '2 / 3', '3 / 3']);
});

test('a name with markup and Turkish letters prints as typed', async () => {
  const name = 'IŞIK & Oğlu <b>İnşaat</b>  "&amp;" <script>';
  await show(line({ text: name }));
  expect(await page.innerText('body')).toBe(name);
});

test('values stand at their tab stop, however long their labels are', async () => {
  const field = (label) => ({
    ...line({ text: `${label}\t` }, { text: 'değer', italic: true }),
    tabStops: [150],
    hangingIndent: 156,
  });
  await show(field('No'), field('Arabuluculuk dosya no'));

  const lefts = await page
    .getByText('değer')
    .evaluateAll((values) => values.map((value) => value.offsetLeft));
  expect(lefts.map((left) => left * POINTS_PER_PIXEL)).toEqual(
    Array(2).fill(expect.closeTo(70.875 + 150, 0)),
  );
});

test('a picture is drawn at its size', async () => {
  await show(
    line({ text: '', picture: { uri: `data:image/png;base64,${PNG_3_BY_2}`, width: 90, height: 30 } }),
  );
  const { width, height } = await page.locator('img').boundingBox();
  expect([width * POINTS_PER_PIXEL, height * POINTS_PER_PIXEL]).toEqual([90, 30]);
});
