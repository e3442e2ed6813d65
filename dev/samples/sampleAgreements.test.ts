import { clausesOf, SUB_TOPICS, withBases } from '../../src/content/templates/catalogue';
import { agreementBody } from '../../src/documents/agreement/agreementBody';
import { plainText } from '../../src/documents/plainText';
import { DISPUTE_TYPES } from '../../src/domain/caseFile';
import { lowerTr } from '../../src/domain/turkishText';
import {
  findIn,
  PRECONDITION_WORDS,
  STRAY_MARKS,
  UNPRINTABLE,
  WORDS_OF_ONE_TYPE,
} from '../../test/support/proofreading';
import { sampleAgreements } from './sampleAgreements';

// What every sub-topic prints, in both kinds and in every branch. A failure lists the samples and the words found.

const samples = DISPUTE_TYPES.flatMap((type) => sampleAgreements(type, { everyBranch: true })).map(
  ({ name, agreement }) => ({
    name,
    ...agreement,
    file: agreement.dossier.file,
    text: lowerTr(plainText(agreementBody(agreement))),
  }),
);

test('a sample is named by its kind, type and sub-topic', () => {
  expect(samples[0].name).toBe('precondition-rent-agreement-eviction');
});

test('every clause of every sub-topic is printed in some sample', () => {
  const printed = new Set(samples.flatMap(({ clauses }) => clauses.map(({ originKey }) => originKey)));
  const bundled = withBases(SUB_TOPICS).flatMap(({ key }) =>
    clausesOf(key).map(({ originKey }) => originKey),
  );

  expect(bundled.filter((originKey) => !printed.has(originKey))).toEqual([]);
});

test('no notation, blank or programming word is printed', () => {
  expect(findIn(samples, UNPRINTABLE)).toEqual([]);
});

test('no space or mark is doubled or left dangling', () => {
  expect(findIn(samples, STRAY_MARKS)).toEqual([]);
});

test('a voluntary agreement cites no precondition article and no payment by the Ministry', () => {
  const voluntary = samples.filter(({ file }) => file.kind === 'voluntary');

  expect(findIn(voluntary, PRECONDITION_WORDS)).toEqual([]);
});

test('a precondition agreement names its basis', () => {
  const unfounded = samples.filter(
    ({ file, text }) => file.kind === 'precondition' && !/madde(si|leri) uyarınca dava şartı/.test(text),
  );

  expect(unfounded.map(({ name }) => name)).toEqual([]);
});

test.each(WORDS_OF_ONE_TYPE)('the words %s are printed only in %j', (words, types) => {
  expect(
    findIn(
      samples.filter(({ file }) => !types.includes(file.type)),
      words,
    ),
  ).toEqual([]);
});
