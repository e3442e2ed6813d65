import { RECORD_SETS } from '../../../src/content/records/recordSets';
import { clausesOf } from '../../../src/content/templates/catalogue';
import { plainText } from '../../../src/documents/plainText';
import { checkRecord } from '../../../src/documents/records/checkRecord';
import { recordBody } from '../../../src/documents/records/recordBody';
import { DISPUTE_TYPES } from '../../../src/domain/caseFile';
import { lowerTr } from '../../../src/domain/turkishText';
import {
  findIn,
  PRECONDITION_WORDS,
  STRAY_MARKS,
  UNPRINTABLE,
  WORDS_OF_ONE_TYPE,
} from '../../../test/support/proofreading';
import { sampleRecords } from './sampleRecords';

// What every record and letter prints, in each kind, type, outcome and variant. A failure lists the samples.

const samples = DISPUTE_TYPES.flatMap((type) => sampleRecords(type, { everyBranch: true })).map(
  ({ name, record }) => ({
    name,
    record,
    file: record.source.dossier.file,
    text: lowerTr(plainText(recordBody(record))),
  }),
);

const named = (pattern) => samples.filter(({ name }) => pattern.test(name));
const lacking = (some, pattern) => some.filter(({ text }) => !pattern.test(text)).map(({ name }) => name);

test('a type has a sample of each record and letter of both kinds, and of each outcome', () => {
  expect(sampleRecords('labour').map(({ name }) => name)).toEqual([
    'precondition-labour-invitationLetter',
    'precondition-labour-firstSessionRecord',
    'precondition-labour-finalRecord-agreement',
    'precondition-labour-finalRecord-partialAgreement',
    'precondition-labour-finalRecord-noAgreement',
    'precondition-labour-finalRecord-withdrawal',
    'precondition-labour-finalRecord-lackOfAuthority',
    'precondition-labour-receiptCoverLetter',
    'voluntary-labour-determinationRecord',
    'voluntary-labour-informationRecord',
    'voluntary-labour-finalRecord-agreement',
    'voluntary-labour-finalRecord-partialAgreement',
    'voluntary-labour-finalRecord-noAgreement',
    'voluntary-labour-finalRecord-withdrawal',
  ]);
});

test('every clause is printed in some sample', () => {
  const printed = new Set(samples.flatMap(({ record }) => record.clauses.map(({ template }) => template)));

  expect(RECORD_SETS.flatMap(({ key }) => clausesOf(key)).filter((clause) => !printed.has(clause))).toEqual(
    [],
  );
});

test('no notation, blank or programming word is printed', () => {
  expect(findIn(samples, UNPRINTABLE)).toEqual([]);
});

test('no space or mark is doubled or left dangling', () => {
  expect(findIn(samples, STRAY_MARKS)).toEqual([]);
});

test('no suffix hangs on a time or a date', () => {
  expect(findIn(samples, /\d[:.]\d+['’]/)).toEqual([]);
});

test('no page count or e-signature is printed unasked', () => {
  expect(findIn(samples, /sayfa|e-imza|elektronik imza/)).toEqual([]);
});

test('a voluntary record has no precondition article, period, sanction or payment by the Ministry', () => {
  const voluntary = named(/^voluntary/);

  expect([...findIn(voluntary, PRECONDITION_WORDS), ...findIn(voluntary, /hafta|yargılama gider/)]).toEqual(
    [],
  );
});

test('a precondition document names its basis', () => {
  expect(lacking(named(/^precondition/), /madde(si|leri) uyarınca dava şartı/)).toEqual([]);
});

test.each(WORDS_OF_ONE_TYPE)('no record prints %s outside %j', (words, types) => {
  const ofOtherTypes = samples.filter(({ file }) => !types.includes(file.type));

  expect(findIn(ofOtherTypes, words)).toEqual([]);
});

test('the sanction for absence is never all of the costs', () => {
  expect(findIn(samples, /tamamından|hükmedilmez/)).toEqual([]);
});

test('a final record with no agreement never speaks of an agreement document or a bar on suits', () => {
  expect(findIn(named(/noAgreement|withdrawal|lackOfAuthority/), /anlaşma belgesi|dava açılamaz/)).toEqual(
    [],
  );
});

test('a withdrawal is never worded as a waiver', () => {
  expect(findIn(named(/withdr/i), /feragat/)).toEqual([]);
});

test('every final record lists its claims one by one', () => {
  expect(lacking(named(/labour-finalRecord/), /^.\) kıdem tazminatı$.*^.\) ihbar tazminatı$/ms)).toEqual([]);
});

test('a file with nothing amiss gets no warning', () => {
  const usual = DISPUTE_TYPES.flatMap((type) => sampleRecords(type));

  expect(usual.flatMap(({ record }) => checkRecord(record))).toEqual([]);
});
