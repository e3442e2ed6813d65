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
