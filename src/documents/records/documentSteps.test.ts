import { documentSteps } from './documentSteps';

const labour = { kind: 'precondition', type: 'labour' };
const ended = (outcome, more = {}) => ({ outcome, ...more });
const nextOf = (file, ending, generated) =>
  documentSteps({ ...file, ending }, generated).find(({ mark }) => mark === 'next')?.docType;

test('a new precondition file starts with the invitation', () => {
  expect(nextOf(labour, null, [])).toBe('invitationLetter');
});

test('a new voluntary file starts with the determination record', () => {
  expect(nextOf({ ...labour, kind: 'voluntary' }, null, [])).toBe('determinationRecord');
});

test('a step that was passed over is not next', () => {
  expect(nextOf(labour, null, ['firstSessionRecord'])).toBe('finalRecord');
});

test('the final record is next after an agreement that was written first', () => {
  expect(nextOf(labour, null, ['agreement'])).toBe('finalRecord');
});

test('a reopened file needs a final record again', () => {
  expect(nextOf(labour, null, ['firstSessionRecord', 'finalRecord'])).toBe('finalRecord');
});

test.each([
  ['agreement', ended('partialAgreement')],
  ['receiptCoverLetter', ended('noAgreement', { ground: 'talksFailed' })],
  [undefined, ended('noAgreement', { ground: 'duplicateEntry' })],
  [undefined, ended('lackOfAuthority')],
  ['receiptCoverLetter', ended('lackOfAuthority', { objectionUpheld: true })],
])('%s follows the final record of %j', (next, result) => {
  expect(nextOf(labour, result, ['finalRecord'])).toBe(next);
});

test.each([
  ['labour', undefined],
  ['consumer', 'receiptCoverLetter'],
])("after a %s file's agreement comes %s", (type, next) => {
  expect(nextOf({ ...labour, type }, ended('agreement'), ['finalRecord', 'agreement'])).toBe(next);
});
