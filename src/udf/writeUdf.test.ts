import fc from 'fast-check';
import { openUdf } from '../../test/support/openUdf';
import { readUdf } from './readUdf';
import { writeUdf } from './writeUdf';

const line = (...texts) => ({ type: 'paragraph', runs: texts.map((text) => ({ text })) });
const table = (...rows) => ({
  type: 'table',
  bordered: false,
  columnWidths: [1, 1],
  rows: rows.map((cells) => cells.map((blocks) => ({ blocks }))),
});
const writtenText = async (...blocks) => openUdf(await writeUdf({ blocks }));

test('Turkish letters, markup, quotes and tabs are written as typed', async () => {
  expect(await writtenText(line('IŞIK & Oğlu <b>', '\t"İ" \'ı\' 5 ₺ &amp;'))).toBe(
    'IŞIK & Oğlu <b>\t"İ" \'ı\' 5 ₺ &amp;\n',
  );
});

test('an empty document is one empty paragraph', async () => {
  expect(await writtenText()).toBe('\n');
});

describe('cleaning', () => {
  test.each([
    ['an emoji is dropped', ['a😀b'], 'ab\n'],
    ['a joined emoji leaves no joiner', ['a👩\u200D💼\uFE0Fb'], 'ab\n'],
    ['an emoji cut between two runs is dropped', ['a\uD83D', '\uDE00b'], 'ab\n'],
    ['control characters are dropped', ['a\0\u0007\u001B\u007F\uFFFE\uFFFFb'], 'ab\n'],
    ['the mark that dictation leaves is dropped', ['a\uFFFCb'], 'ab\n'],
    ['a Windows line end ends one paragraph', ['a\r\nb\rc'], 'a\nb\nc\n'],
    ['a Windows line end cut between two runs ends one paragraph', ['a\r', '\nb'], 'a\nb\n'],
    ['a line break pasted from Word ends a paragraph', ['a\vb\fc'], 'a\nb\nc\n'],
    ['the end of a CDATA section is spaced', ['a]]>b]]]>'], 'a]] >b]]] >\n'],
    ['the end of a CDATA section is spaced across runs', ['a]', ']', '>b'], 'a]] >b\n'],
    ['the end of a CDATA section is spaced where cleaning forms it', [']😀]\0>'], ']] >\n'],
  ])('%s', async (_title, texts, expected) => {
    expect(await writtenText(line(...texts))).toBe(expected);
  });

  test('the run after a cleaned one still has its own text', async () => {
    const runs = [{ text: '😀]]>\r\n' }, { text: 'kalın', bold: true }];
    const { blocks } = await readUdf(await writeUdf({ blocks: [{ type: 'paragraph', runs }] }));
    expect(blocks[1].runs).toEqual([{ text: 'kalın', bold: true }]);
  });
});

describe('tables', () => {
  test('a paragraph is added after a table that has none', async () => {
    const pair = table([[line('a')], [line('b')]]);
    expect(await writtenText(pair, pair)).toBe('a\nb\n\na\nb\n\n');
  });

  test('a short row is filled with empty cells', async () => {
    expect(await writtenText(table([[line('a')]]), line('son'))).toBe('a\n\nson\n');
  });

  test('a table inside a cell is written as its paragraphs', async () => {
    const inner = table([[line('a')], [line('b')]]);
    expect(await writtenText(table([[inner], [line('c')]]), line('son'))).toBe('a\nb\nc\nson\n');
  });

  test('a table without cells is left out', async () => {
    expect(await writtenText(table(), table([]), line('son'))).toBe('son\n');
  });

  test('column widths keep their proportions', async () => {
    const blocks = [{ ...table([[], []]), columnWidths: [0.25, 0.75] }];
    expect((await readUdf(await writeUdf({ blocks }))).blocks[0].columnWidths).toEqual([50, 150]);
  });
});

describe('any document', () => {
  const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });
  const points = fc.integer({ min: 1, max: 2400 }).map((eighths) => eighths / 8);
  const on = fc.constant(true);

  function bodies(text) {
    const size = fc.constantFrom(9, 14);
    const run = fc.record({ text, bold: on, italic: on, underline: on, size }, { requiredKeys: ['text'] });
    const paragraph = fc.record(
      {
        type: fc.constant('paragraph'),
        runs: fc.array(run, { maxLength: 4 }),
        align: fc.constantFrom('center', 'right', 'justify'),
        leftIndent: points,
        firstLineIndent: points,
        hangingIndent: points,
        tabStops: some(points, 3),
      },
      { requiredKeys: ['type', 'runs'] },
    );
    const cell = fc.record({ blocks: some(paragraph, 2) });
    const grid = fc.record({
      type: fc.constant('table'),
      bordered: fc.boolean(),
      columnWidths: fc.constant([60, 140]),
      rows: some(fc.tuple(cell, cell), 2),
    });
    const pageBreak = fc.constant({ type: 'pageBreak' });
    const blocks = some(fc.tuple(fc.oneof(paragraph, grid, pageBreak), paragraph), 4).map((pairs) =>
      pairs.flat(),
    );
    return fc.record(
      { blocks, header: some(paragraph, 2), footer: some(paragraph, 2) },
      { requiredKeys: ['blocks'] },
    );
  }

  test('is read back exactly as it was written', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'aİığŞ₺ \t&<>"\'[;#'), minLength: 1 });
    await fc.assert(
      fc.asyncProperty(bodies(text), async (body) => {
        expect(await readUdf(await writeUdf(body))).toEqual(body);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('keeps the invariants and every letter, whatever else its text holds', async () => {
    const unit = fc.oneof(
      fc.constantFrom(...'ğ]]>\r\n\v\0\uFFFC😀'),
      fc.nat(0xffff).map(String.fromCharCode),
    );
    const countOfLetter = (text) => text.split('ğ').length;
    await fc.assert(
      fc.asyncProperty(bodies(fc.string({ unit })), async (body) => {
        expect(countOfLetter(await openUdf(await writeUdf(body)))).toBe(countOfLetter(JSON.stringify(body)));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
