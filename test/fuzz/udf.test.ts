import { sampleAgreements } from '../../dev/samples/sampleAgreements';
import { agreementBody } from '../../src/documents/agreement/agreementBody';
import { writeContentXml } from '../../src/udf/writeContentXml';
import { contentXml, paragraphXml, PNG_3_BY_2, runXml, udfOf, zipOf } from '../support/udfFiles';
import { fuzz, FUZZ_TIMEOUT_MS } from './fuzz';
import { mutateBytes, mutateText, pick } from './mutate';

const GENERATED = writeContentXml(agreementBody(sampleAgreements('rent')[0].agreement));

/** Holds what only another editor writes. */
const EDITED = contentXml(
  'Üst\nMadde\tbir\n¸¸\nad\n\nAlt\n',
  `<header>${paragraphXml(0, 4, 'Bulleted="true"')}</header>
  <paragraph Numbered="true" NumberType="NUMBER_TYPE_ROMAN_BIG_DOT" ListId="1" ListLevel="2" TabSet="72.0:0:0">
    ${runXml(4, 5, 'resolver="red" background="-256" superscript="true"')}${runXml(9, 1, '', 'tab')}${runXml(10, 4)}
  </paragraph>
  <paragraph Alignment="2" LeftIndent="25.0" FirstLineIndent="-3.5" Hanging="12.0">
    ${runXml(14, 1, `imageData="${PNG_3_BY_2}" width="30.0" height="20.0"`, 'image')}
    ${runXml(15, 1, 'barcodeData="123"', 'barcode')}
  </paragraph>
  <table columnSpans="100" border="borderNone"><row columnSpans="100"><cell>
    <paragraph GroupName="taraf">${runXml(17, 2, 'fieldName="ad"', 'field')}</paragraph>
  </cell></row></table>
  <page-break>${paragraphXml(20, 1)}</page-break>
  <footer>${paragraphXml(21, 4)}</footer>`,
  `<properties><pageFormat leftMargin="42.5" rightMargin="42.5" /></properties>
  <styles><style name="hvl-default" size="11" /><style name="red" resolver="hvl-default" foreground="-65536" /></styles>
  <data><taraf><ad>Işıl</ad></taraf><taraf><ad>Can</ad></taraf></data>`,
);

const XML_UNITS = [
  /<[^<>]+\/>/g,
  /<(paragraph|taraf)[ >].*?<\/\1>/gs,
  /<(cell|header|footer|page-break|styles|data)[ >].*?<\/\1>|<[^<>]+\/>/gs,
  /<(table|paragraph)[ >].*?<\/\1>/gs,
  / \w+="[^"]*"/g,
  /(?<==")[^"]+/g,
];

test(
  'a damaged zip is read or clearly refused',
  async () => {
    const signed = { 'sign.sgn': 'imza', 'content.xml': EDITED };
    const files = [await udfOf(GENERATED), await zipOf(signed, { streamFiles: true })];
    const outcomes = await fuzz('udf', (random) => mutateBytes(pick(files, random), random));
    expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'invalid']));
  },
  FUZZ_TIMEOUT_MS,
);

test(
  'a sound zip with damaged XML is read or clearly refused',
  async () => {
    const outcomes = await fuzz('udf', (random) => {
      const xml = mutateText(pick([GENERATED, EDITED], random), XML_UNITS, random);
      return zipOf({ 'content.xml': Buffer.from(xml) }, { compression: 'STORE' });
    });
    expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'invalid']));
  },
  FUZZ_TIMEOUT_MS,
);
