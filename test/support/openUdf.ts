import JSZip from 'jszip';
import { inflateRawSync } from 'node:zlib';
import { SaxesParser } from 'saxes';

// Nothing here comes from src/udf, so a fault that the app's writer and reader share cannot hide.

const LOCAL_HEADER_SIZE = 30;
const DEFLATE = 8;

const PAGE_FORMAT = [
  'bottomMargin',
  'footerFOffset',
  'headerFOffset',
  'leftMargin',
  'mediaSizeName',
  'paperOrientation',
  'rightMargin',
  'topMargin',
];

/** The children that each container may have, as a pattern over their names. */
const CHILDREN = {
  elements: /^(header )?(paragraph |page-break |table (?=paragraph))*paragraph (footer )?$/,
  header: /^(paragraph )+$/,
  footer: /^(paragraph )+$/,
  'page-break': /^paragraph $/,
  table: /^(row )+$/,
  row: /^(cell )+$/,
  cell: /^(paragraph )+$/,
  paragraph: /^(content )+$/,
  content: /^$/,
};

const FLAG = /^(true|false)$/;
const DECIMAL = /^-?\d+\.\d+$/;
const POSITIVE = /^[1-9]\d*$/;

/** Every attribute that the writer may use inside `elements`. */
const ATTRIBUTES = {
  resolver: /^hvl-default$/,
  Alignment: /^[0-3]$/,
  LeftIndent: DECIMAL,
  FirstLineIndent: DECIMAL,
  Hanging: DECIMAL,
  TabSet: /^\d+\.\d+:0:0(,\d+\.\d+:0:0)*$/,
  bold: FLAG,
  italic: FLAG,
  underline: FLAG,
  size: POSITIVE,
  startOffset: /^\d+$/,
  length: POSITIVE,
  tableName: /^Sabit$/,
  columnCount: POSITIVE,
  columnSpans: /^[1-9]\d*(,[1-9]\d*)*$/,
  border: /^border(Cell|None)$/,
  rowName: /^row\d+$/,
  rowType: /^dataRow$/,
};

async function unzip(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(Object.keys(files)).toEqual(['content.xml']);

  const zip = Buffer.from(bytes);
  expect(zip.readUInt16LE(8)).toBe(DEFLATE);
  const dataStart = LOCAL_HEADER_SIZE + zip.readUInt16LE(26) + zip.readUInt16LE(28);
  return inflateRawSync(zip.subarray(dataStart)).toString('utf8');
}

function parse(xml) {
  const open = [{ children: [], texts: [], cdata: [] }];
  const parser = new SaxesParser();
  parser.on('doctype', () => parser.fail('A UDF has no DOCTYPE'));
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [], texts: [], cdata: [] };
    open.at(-1).children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', (text) => open.at(-1).texts.push(text));
  parser.on('cdata', (text) => open.at(-1).cdata.push(text));
  parser.write(xml).close();
  return open[0].children[0];
}

const withDescendants = (element) => [element, ...element.children.flatMap(withDescendants)];

function breaksTheSubset({ name, attributes, children }) {
  const childNames = children.map((child) => `${child.name} `).join('');
  return (
    !CHILDREN[name]?.test(childNames) ||
    Object.entries(attributes).some(([attribute, value]) => !ATTRIBUTES[attribute]?.test(value))
  );
}

function expectRunsToCover(pool, paragraphs) {
  let offset = 0;
  for (const paragraph of paragraphs) {
    const start = offset;
    for (const { attributes } of paragraph.children) {
      expect(Number(attributes.startOffset)).toBe(offset);
      offset += Number(attributes.length);
    }
    expect(pool.slice(start, offset)).toMatch(/^[^\n]*\n$/);
  }
  expect(offset).toBe(pool.length);
}

/**
 * Opens a UDF as another editor would and asserts what all of the official editor's files have in common.
 * Returns its whole text, in which every paragraph ends with a line feed.
 */
export async function openUdf(bytes: Uint8Array): Promise<string> {
  const xml = await unzip(bytes);
  expect(xml).toMatch(/^<\?xml version="1.0" encoding="UTF-8" \?>/);
  expect(xml).not.toMatch(/[^\t\n -~\u00A0-\uD7FF\uE000-\uFFFD]|[\uFEFF\uFFFC]/);

  const template = parse(xml);
  expect(template).toMatchObject({ name: 'template', attributes: { format_id: '1.8' } });
  expect(template.children.map(({ name }) => name)).toEqual(['content', 'properties', 'elements', 'styles']);

  const [content, properties, elements, styles] = template.children;
  expect(content).toMatchObject({ texts: [], cdata: [expect.any(String)] });
  expect(properties.children.map(({ name }) => name)).toEqual(['pageFormat']);
  expect(Object.keys(properties.children[0].attributes).sort()).toEqual(PAGE_FORMAT);
  expect(styles.children.map(({ attributes }) => attributes.name)).toContain('hvl-default');

  const [pool] = content.cdata;
  const all = withDescendants(elements);
  const paragraphs = all.filter(({ name }) => name === 'paragraph');
  expect(all.filter(breaksTheSubset)).toEqual([]);
  expectRunsToCover(pool, paragraphs);
  return pool;
}
