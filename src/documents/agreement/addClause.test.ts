import {
  newDraft,
  printedClause,
  shownIn,
  withBundledClause,
  withText,
  withValues,
} from '../../../test/support/agreements';

const neighboursOf = (originKey, draft) => {
  const shown = shownIn(withBundledClause(draft, originKey));
  return [shown[shown.indexOf(originKey) - 1], shown[shown.indexOf(originKey) + 1]];
};

const security = newDraft({ type: 'other', subTopics: ['security'] });

test('an optional clause takes its place in its sub-topic', () => {
  expect(neighboursOf('totalDebt.alreadyPaid', newDraft({ subTopics: ['lumpSum'] }))).toEqual([
    'totalDebt.total',
    'lumpSum.payment',
  ]);
});

test("another sub-topic's clause goes after the last term", () => {
  expect(neighboursOf('paymentDefault.penalty', security)).toEqual(['security.return', 'scope.settled']);
});

test('adding a branch makes its unmade choice', () => {
  expect(withBundledClause(security, 'security.mortgage').values).toEqual({
    securityKind: { kind: 'choice', option: 'ipotek' },
  });
});

test('a branch added against a made choice shows beside the chosen one', () => {
  const draft = withBundledClause(withValues(security, { securityKind: 'rehin' }), 'security.mortgage');

  expect(shownIn(draft).filter((originKey) => /mortgage|pledge/.test(originKey))).toEqual([
    'security.mortgage',
    'security.pledge',
  ]);
});

test('adding a clause that the draft holds keeps its edits', () => {
  const edited = withText(security, 'security.mortgage', 'İpotek birinci derecede kurulur.');

  expect(printedClause(withBundledClause(edited, 'security.mortgage'), 'security.mortgage')).toBe(
    'İpotek birinci derecede kurulur.',
  );
});
