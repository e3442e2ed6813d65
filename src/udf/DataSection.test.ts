import { contentXml, runXml, udfOf } from '../../test/support/udfFiles';
import { plainText } from '../documents/plainText';
import { readUdf } from './readUdf';

const read = async (pool, elements, data) =>
  readUdf(await udfOf(contentXml(pool, elements, `<data>${data}</data>`)));
const textOf = async (pool, runs, data) =>
  plainText(await read(pool, `<paragraph>${runs}</paragraph>`, data));
const field = (start, name, group = '') =>
  runXml(start, name.length, `fieldName="${name}" fieldGroupName="${group}"`, 'field');

test('a field shows its value from the data', async () => {
  expect(await textOf('Adı: ad\n', runXml(0, 5) + field(5, 'ad'), '<ad>Işıl</ad>')).toBe('Adı: Işıl');
});

test('a field without a value does not show its name', async () => {
  expect(await textOf('Adı: ad\n', runXml(0, 5) + field(5, 'ad'), '')).toBe('Adı: ');
});

test("a field takes its own group's value", async () => {
  const data = '<davaci><ad>Işıl</ad></davaci><davali><ad>Can</ad></davali>';
  expect(await textOf('ad\n', field(0, 'ad', 'davali'), data)).toBe('Can');
});

test('the runs of a group that is not in the data are hidden', async () => {
  const runs = field(0, 'ad') + runXml(2, 8, 'fieldGroupName="vekil"');
  expect(await textOf('ad Vekili:\n', runs, '<ad>Işıl</ad>')).toBe('Işıl');
});

test("a digit in a field's name is spelt with letters in the data", async () => {
  expect(await textOf('adres1\n', field(0, 'adres1'), '<adresXb>Merkez</adresXb>')).toBe('Merkez');
});

test('a field named eol breaks the line', async () => {
  expect(await textOf('aeolb\n', runXml(0, 1) + field(1, 'eol') + runXml(4, 2), '')).toBe('a\nb');
});

test('a value that is already in the pool is not repeated from the data', async () => {
  const runs = runXml(0, 5, 'fieldName="ad"', 'field') + runXml(5, 5, 'fieldName="ad"', 'field');
  expect(await textOf('Işıl Örnek\n', runs, '<ad>Işıl Örnek</ad>')).toBe('Işıl Örnek');
});

describe('a row of a group', () => {
  const tableOf = (runs) =>
    `<table><row><cell><paragraph GroupName="taraf">${runs}</paragraph></cell></row></table>`;

  test('is shown once for each record', async () => {
    const data = '<taraf><ad>Işıl</ad></taraf><taraf/><taraf><ad>Can</ad></taraf>';
    const { blocks } = await read('ad\n', tableOf(field(0, 'ad')), data);
    expect(blocks[0].rows.map(([cell]) => plainText(cell))).toEqual(['Işıl', '', 'Can']);
  });

  test('is refused where it would repeat without measure', async () => {
    const reading = read('ad\n', tableOf(field(0, 'ad').repeat(5_000)), '<taraf/>'.repeat(50_000));
    await expect(reading).rejects.toMatchObject({ reason: 'contentTooLarge' });
  });
});
