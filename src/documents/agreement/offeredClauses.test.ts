import { newDraft, withBundledClause } from '../../../test/support/agreements';
import { offeredClauses } from './offeredClauses';
import { renderAgreement } from './renderAgreement';

const offersIn = (draft, setKey) =>
  offeredClauses(draft.document, renderAgreement(draft))
    .filter((clause) => clause.setKey === setKey)
    .map(({ key }) => key);
const arrears = (leaseKind) =>
  newDraft({ subTopics: ['rentArrears', 'instalments', 'paymentDefault'] }, { leaseKind });

test("a sub-topic's optional clauses are offered", () => {
  expect(offersIn(newDraft({ subTopics: ['pendingEnforcement'] }), 'pendingEnforcement')).toEqual([
    'objection',
    'attachments',
  ]);
});

test('a clause that has been added is no longer offered', () => {
  const draft = withBundledClause(
    newDraft({ subTopics: ['pendingEnforcement'] }),
    'pendingEnforcement.objection',
  );

  expect(offersIn(draft, 'pendingEnforcement')).toEqual(['attachments']);
});

test('neither acceleration nor a penalty is offered against the tenant of a home', () => {
  expect(offersIn(arrears('konut'), 'paymentDefault')).toEqual([]);
});

test('both are offered against the tenant of other premises', () => {
  expect(offersIn(arrears('diğer'), 'paymentDefault')).toEqual(['acceleration', 'penalty']);
});

test('no penalty is offered against an employee', () => {
  const draft = newDraft({ type: 'labour', subTopics: ['employerClaims', 'instalments', 'paymentDefault'] });

  expect(offersIn(draft, 'paymentDefault')).toEqual(['acceleration']);
});

test('joint liability is not offered with one debtor', () => {
  expect(offersIn(arrears('konut'), 'totalDebt')).toEqual(['alreadyPaid']);
});

test('taking joint liability withdraws the offer of its opposite', () => {
  const draft = newDraft({ subTopics: ['lumpSum'] }, { debtor: ['kemal', 'zeynep'] });

  expect(offersIn(withBundledClause(draft, 'totalDebt.jointLiability'), 'totalDebt')).toEqual([
    'alreadyPaid',
  ]);
});
