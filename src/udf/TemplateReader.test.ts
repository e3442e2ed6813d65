import { contentXml, paragraphXml, PNG_3_BY_2, runXml, udfOf } from '../../test/support/udfFiles';
import { plainText } from '../documents/plainText';
import { readUdf } from './readUdf';

const read = async (pool, elements, sections) => readUdf(await udfOf(contentXml(pool, elements, sections)));
const textOf = async (pool, elements) => plainText(await read(pool, elements));
const runsOf = async (pool, runs, sections) =>
  (await read(pool, `<paragraph>${runs}</paragraph>`, sections)).blocks[0].runs;
const line = (text) => ({ type: 'paragraph', runs: [{ text }] });

describe('text', () => {
  test('field, space and tab runs are read like any other', async () => {
    const runs = [
      runXml(0, 3),
      runXml(3, 1, '', 'tab'),
      runXml(4, 4, 'fieldName="ad"', 'field'),
      runXml(8, 1, '', 'space'),
      runXml(9, 5, 'fieldName="ad"', 'field'),
    ];
    expect(await textOf('Adı\tIŞIL ÖRNEK\n', `<paragraph>${runs.join('')}</paragraph>`)).toBe(
      'Adı\tIŞIL ÖRNEK',
    );
  });

  test('a line feed inside a paragraph starts a new one', async () => {
    expect((await read('a\nb\n', paragraphXml(0, 4))).blocks).toEqual([line('a'), line('b')]);
  });

  test('a paragraph without a line feed still ends', async () => {
    expect(await textOf('ab\n', paragraphXml(0, 1) + paragraphXml(1, 1))).toBe('a\nb');
  });

  test('an uncovered last line feed adds no paragraph', async () => {
    expect((await read('a\n\n', paragraphXml(0, 2))).blocks).toEqual([line('a')]);
  });

  test('text outside any run is shown where it stands', async () => {
    expect(await textOf('ön\nbir iki\nüç\nson\n', paragraphXml(3, 3) + paragraphXml(11, 3))).toBe(
      'ön\nbir iki\nüç\nson',
    );
  });

  test('a run past the end of the pool is clipped', async () => {
    expect(await runsOf('abc', runXml(0, 99) + runXml(99, 5))).toEqual([{ text: 'abc' }]);
  });

  test('a run with no length or a negative one is empty', async () => {
    expect(await runsOf('abc', runXml(0, 0) + runXml(0, -1) + runXml(0, 3))).toEqual([{ text: 'abc' }]);
  });

  test('an emoji counts as two characters', async () => {
    expect(await runsOf('😀a', runXml(0, 2) + runXml(2, 1))).toEqual([{ text: '😀' }, { text: 'a' }]);
  });

  test('unknown elements are looked into', async () => {
    const elements = `<section><paragraph><link>${runXml(0, 2, 'bold="true"', 'word')}</link></paragraph></section>`;
    expect((await read('a\n', elements)).blocks[0].runs).toEqual([{ text: 'a', bold: true }]);
  });

  test('the header and the footer are kept apart from the body', async () => {
    const elements = `<header>${paragraphXml(0, 2)}</header>${paragraphXml(2, 2)}<footer>${paragraphXml(4, 2)}</footer>`;
    expect(await read('ü\ng\na\n', elements)).toEqual({
      header: [line('ü')],
      blocks: [line('g')],
      footer: [line('a')],
    });
  });

  test('text inside a page break follows the break', async () => {
    const { blocks } = await read('a\n', `<page-break>${paragraphXml(0, 2)}</page-break>`);
    expect(blocks).toEqual([{ type: 'pageBreak' }, line('a')]);
  });
});

describe('look', () => {
  test('colours, strike-through and superscript are read', async () => {
    const look = 'foreground="-65536" background="-256" strikethrough="true" superscript="true"';
    expect(await runsOf('a', runXml(0, 1, look))).toEqual([
      { text: 'a', colour: '#ff0000', highlight: '#ffff00', strikethrough: true, script: 'super' },
    ]);
  });

  test('a run takes what its style inherits', async () => {
    const styles =
      '<styles><style name="b" resolver="a" bold="true"/><style name="a" resolver="b" size="9"/></styles>';
    expect(await runsOf('a', runXml(0, 1, 'resolver="b"'), styles)).toEqual([
      { text: 'a', bold: true, size: 9 },
    ]);
  });

  test('a run can switch off what its paragraph sets', async () => {
    const { blocks } = await read(
      'ab',
      `<paragraph bold="true">${runXml(0, 1)}${runXml(1, 1, 'bold="false"')}</paragraph>`,
    );
    expect(blocks[0].runs).toEqual([{ text: 'a', bold: true }, { text: 'b' }]);
  });

  test("the file's own side margins are kept", async () => {
    const properties = '<properties><pageFormat leftMargin="42.5" rightMargin="30.0" /></properties>';
    expect((await read('a', paragraphXml(0, 1), properties)).sideMargins).toEqual({ left: 42.5, right: 30 });
  });

  test('layout that makes no sense is ignored', async () => {
    const nonsense = 'Alignment="7" LeftIndent="1e99" Hanging="yok" TabSet="" size="-3"';
    expect((await read('a\n', paragraphXml(0, 2, nonsense))).blocks).toEqual([line('a')]);
  });
});

describe('lists', () => {
  const listOf = (...items) =>
    textOf('x\n'.repeat(items.length), items.map((item, index) => paragraphXml(2 * index, 2, item)).join(''));
  const numbered = (list, level, type = 'NUMBER_DOT') =>
    `Numbered="true" ListId="${list}" ListLevel="${level}" NumberType="NUMBER_TYPE_${type}"`;

  test('a bulleted paragraph gets its bullet', async () => {
    expect(await listOf('Bulleted="true"')).toBe('• x');
  });

  test('a list type without its flag gives no label', async () => {
    expect(await listOf('BulletType="BULLET_TYPE_ELLIPSE" ListLevel="1"')).toBe('x');
  });

  test('each list counts on across other paragraphs', async () => {
    expect(await listOf(numbered(1, 1), '', numbered(2, 1), numbered(1, 1))).toBe('1. x\nx\n1. x\n2. x');
  });

  test('a sub-list starts again under each item', async () => {
    const sub = numbered(1, 2, 'CHAR_SMALL_PARANTHESE');
    expect(await listOf(numbered(1, 1), sub, sub, numbered(1, 1), sub)).toBe('1. x\na) x\nb) x\n2. x\na) x');
  });

  test.each([
    ['ROMAN_BIG_DOT', 'IV. x'],
    ['CHAR_BIG_DOT', 'D. x'],
    ['NUMBER_TRE', '4- x'],
    ['NUMBER_PARANTHESE_2', '4) x'],
    ['ROMAN_SMALL_D_PARANTHESE', '(iv) x'],
  ])('the fourth item of a %s list is %s', async (type, fourth) => {
    const text = await listOf(...Array(4).fill(numbered(1, 1, type)));
    expect(text.split('\n')[3]).toBe(fourth);
  });
});

describe('pictures', () => {
  const image = (data, size = '') => runXml(0, 1, `imageData="${data}" ${size}`, 'image');

  test('a picture in broken base64 replaces its placeholder, at its own size', async () => {
    expect(await runsOf('¸\n', image(PNG_3_BY_2.replace(/.{20}/g, '$&\n')))).toEqual([
      { text: '', picture: { uri: `data:image/png;base64,${PNG_3_BY_2}`, width: 3, height: 2 } },
    ]);
  });

  test('a picture wider than the page is scaled to fit', async () => {
    const [{ picture }] = await runsOf('\uFFFC', image(PNG_3_BY_2, 'width="907.06" height="100.0"'));
    expect(picture).toMatchObject({ width: expect.closeTo(453.53), height: expect.closeTo(50) });
  });

  test('picture data that is not base64 is left out', async () => {
    expect(await runsOf('¸', image('&quot; onload=&quot;'))).toEqual([]);
  });

  test('a barcode is shown as its number', async () => {
    expect(await runsOf('¸', runXml(0, 1, 'barcodeData="1234"', 'barcode'))).toEqual([{ text: '1234' }]);
  });
});

describe('tables', () => {
  const cell = (start) => `<cell>${paragraphXml(start, 2)}</cell>`;

  test('a table without column data has even columns', async () => {
    const { blocks } = await read(
      'a\nb\n',
      `<table border="borderNone"><row>${cell(0)}${cell(2)}</row></table>`,
    );
    expect(blocks).toEqual([
      {
        type: 'table',
        bordered: false,
        columnWidths: [1, 1],
        rows: [[{ blocks: [line('a')] }, { blocks: [line('b')] }]],
      },
    ]);
  });

  test('a row with merged cells keeps its own widths', async () => {
    const rows = `<row columnSpans="200,100">${cell(0)}${cell(2)}</row><row>${cell(4)}${cell(6)}${cell(8)}</row>`;
    const { blocks } = await read('a\nb\nc\nd\ne\n', `<table columnSpans="100,100,100">${rows}</table>`);
    expect(blocks[0].rows[0].map(({ width }) => width)).toEqual([200, 100]);
  });

  test('a table can stand inside a cell', async () => {
    const { blocks } = await read(
      'a\n',
      `<table><row><cell><table><row>${cell(0)}</row></table></cell></row></table>`,
    );
    expect(blocks[0].rows[0][0].blocks[0].rows).toEqual([[{ blocks: [line('a')] }]]);
  });
});
