import { contentXml, paragraphXml, runXml, udfOf, zipOf } from '../../test/support/udfFiles';
import { plainText } from '../documents/plainText';
import { readUdf } from './readUdf';

const MB = 1024 * 1024;
const TUTANAK = contentXml('Tutanak\n', paragraphXml(0, 8));

const textOf = async (bytes) => plainText(await readUdf(await bytes));

async function expectRefusal(bytes, reason) {
  await expect(readUdf(await bytes)).rejects.toMatchObject({ name: 'UdfError', reason });
}

describe('a file is read', () => {
  test.each([
    ['with zero sizes in its local header', () => zipOf({ 'content.xml': TUTANAK }, { streamFiles: true })],
    ['with a stored entry', () => zipOf({ 'content.xml': TUTANAK }, { compression: 'STORE' })],
    ['with a signature before its content', () => zipOf({ 'sign.sgn': 'imza', 'content.xml': TUTANAK })],
    ['with a folder and an empty entry', () => zipOf({ 'content.xml': TUTANAK, 'ekler/bos': '' })],
    ['with a byte-order mark', () => udfOf(`\uFEFF${TUTANAK}`)],
    ['with Windows line ends', () => udfOf(TUTANAK.replaceAll('\n', '\r\n'))],
    ['with no CDATA', () => udfOf(TUTANAK.replace('<![CDATA[T', '&#84;').replace(']]>', ''))],
    ['with its CDATA split', () => udfOf(TUTANAK.replace('Tut', 'Tut]]><![CDATA['))],
    ['with an unknown version', () => udfOf(TUTANAK.replace('1.8', '2.4'))],
    ['with nothing but a pool', () => udfOf('<template><content>Tutanak\n</content></template>')],
    [
      'with its pool last',
      () =>
        udfOf(`<template><elements>${paragraphXml(0, 7)}</elements><content>Tutanak</content></template>`),
    ],
  ])('%s', async (_title, file) => {
    expect(await textOf(file())).toBe('Tutanak');
  });

  test('with a letter cut in two between unpacked chunks', async () => {
    const text = 'ğ₺'.repeat(20_000);
    expect(await textOf(udfOf(contentXml(text, paragraphXml(0, text.length))))).toBe(text);
  });
});

describe('not a valid UDF', () => {
  test.each([
    ['an empty file', () => new Uint8Array()],
    ['a PDF', () => Buffer.from('%PDF-1.7\n%%EOF')],
    ['XML that is not zipped', () => Buffer.from(TUTANAK)],
    ['a DOCX', () => zipOf({ 'word/document.xml': '<document/>' })],
    ['an ODT, which also has a content.xml', () => udfOf('<office:document-content/>')],
    ['a zip with no entries', () => zipOf({})],
    ['a cut-off file', async () => (await udfOf(TUTANAK)).slice(0, -30)],
    ['malformed XML', () => udfOf(TUTANAK.replace('</elements>', ''))],
    ['a template without a pool', () => udfOf('<template><elements/></template>')],
    ['text that is not UTF-8', () => udfOf(Buffer.from(TUTANAK.replace('Tut', 'Tüt'), 'latin1'))],
    [
      'an entity from a DTD',
      () => udfOf('<!DOCTYPE template [<!ENTITY a "b">]><template><content>&a;</content></template>'),
    ],
    [
      'elements nested 50,000 deep',
      () => udfOf(contentXml('', '<a>'.repeat(50_000) + '</a>'.repeat(50_000))),
    ],
  ])('%s', async (_title, file) => {
    await expectRefusal(file(), 'invalid');
  });
});

describe('a damaged file', () => {
  const storedWith = async (entries, typed, damaged) => {
    const bytes = Buffer.from(await zipOf(entries, { compression: 'STORE' }));
    bytes.write(damaged, bytes.indexOf(typed));
    return bytes;
  };

  test('is refused when a figure has changed', async () => {
    const entries = { 'content.xml': contentXml('45.000 TL\n', paragraphXml(0, 10)) };
    await expectRefusal(storedWith(entries, '45.000', '95.000'), 'invalid');
  });

  test('is refused when its signature has changed', async () => {
    await expectRefusal(
      storedWith({ 'content.xml': TUTANAK, 'sign.sgn': 'imza' }, 'imza', 'imha'),
      'invalid',
    );
  });

  test('never gives other text, whichever byte is wrong', async () => {
    const whole = await udfOf(TUTANAK);
    const outcomes = new Set();
    for (let at = 0; at < whole.length; at += 1) {
      const damaged = whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
      outcomes.add(await textOf(damaged).catch(({ reason }) => reason));
    }
    expect(outcomes).toEqual(new Set(['Tutanak', 'invalid']));
  });
});

describe('too large', () => {
  let bomb;
  beforeAll(async () => {
    bomb = Buffer.from(await udfOf(Buffer.alloc(50 * MB + 1, ' ')));
  });

  test('a file over 20 MB', async () => {
    await expectRefusal(new Uint8Array(20 * MB + 1), 'fileTooLarge');
  });

  test('a file that unpacks to over 50 MB', async () => {
    await expectRefusal(bomb, 'contentTooLarge');
  });

  test('a file that unpacks to over 50 MB and declares 100 bytes', async () => {
    const liar = Buffer.from(bomb);
    liar.writeUInt32LE(100, liar.indexOf('PK\x03\x04') + 22);
    liar.writeUInt32LE(100, liar.lastIndexOf('PK\x01\x02') + 24);
    await expectRefusal(liar, 'contentTooLarge');
  });

  test('a file whose other entry takes it over 50 MB', async () => {
    const entries = { 'content.xml': TUTANAK, 'sign.sgn': Buffer.alloc(50 * MB) };
    await expectRefusal(zipOf(entries), 'contentTooLarge');
  });

  test('over a hundred entries', async () => {
    const others = Array.from({ length: 100 }, (_, index) => [`ek${index}`, 'ek']);
    await expectRefusal(zipOf({ 'content.xml': TUTANAK, ...Object.fromEntries(others) }), 'contentTooLarge');
  });

  test('runs that point at the same text again and again', async () => {
    const runs = runXml(0, 100_000).repeat(10_000);
    await expectRefusal(
      udfOf(contentXml('a'.repeat(100_000), `<paragraph>${runs}</paragraph>`)),
      'contentTooLarge',
    );
  });

  test('over half a million tags', async () => {
    await expectRefusal(udfOf(contentXml('', '<a/>'.repeat(500_000))), 'contentTooLarge');
  });

  test('over two million entities', async () => {
    await expectRefusal(udfOf(contentXml('', '&lt;'.repeat(2_000_000))), 'contentTooLarge');
  });

  test('over half a million lines', async () => {
    await expectRefusal(udfOf(contentXml('\n'.repeat(500_001), paragraphXml(0, 500_001))), 'contentTooLarge');
  });
});
