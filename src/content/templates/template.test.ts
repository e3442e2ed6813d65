import { fromEditableText, toEditableText } from '../../documents/notation/editableText';
import { parseTokens } from '../../documents/notation/tokens';
import { fold } from '../../domain/turkishText';
import {
  AGREEMENT_SETS,
  CLAUSE_SETS,
  clausesOf,
  findSubTopic,
  PLACEHOLDERS,
  placeholderOf,
  SUB_TOPICS,
  withBases,
} from './catalogue';
import { FREE_PLACEHOLDERS } from './freePlaceholders';
import { impliedKeys } from './impliedPlaceholders';

// The rules of the notation, held over every bundled clause. A failure lists the offenders.

const clauses = CLAUSE_SETS.flatMap(({ key }) => clausesOf(key));
const payments = clauses.flatMap(({ pay }) => pay ?? []);
const declaredKeys = CLAUSE_SETS.flatMap(({ placeholders }) => Object.keys(placeholders));

const piecesOf = ({ text }) => parseTokens(text).flatMap((token) => token.pieces ?? token);
const slotsOf = (clause) => piecesOf(clause).filter(({ type }) => type === 'slot');
const shownKeys = (clause) => [...slotsOf(clause).map(({ key }) => key), ...(clause.asks ?? [])];
const repeatsIn = (words) => words.filter((word, index) => words.indexOf(word) < index);
const clausesWhere = (isFaulty) => clauses.filter(isFaulty).map(({ originKey }) => originKey);

function keysNamedBy(clause) {
  const { when = [], asks = [], pay } = clause;
  const paymentKeys = pay ? [...pay.amounts, ...(pay.deductions ?? []), pay.payer, pay.payee] : [];
  return [...[...piecesOf(clause), ...when].map(({ key }) => key), ...asks, ...paymentKeys].filter(Boolean);
}

describe('placeholders', () => {
  test('every key that a clause or a default names is declared', () => {
    const defaults = [...PLACEHOLDERS.values()].flatMap(({ defaultFrom }) => defaultFrom ?? []);

    expect([...clauses.flatMap(keysNamedBy), ...defaults].filter((key) => !PLACEHOLDERS.has(key))).toEqual(
      [],
    );
  });

  test('every declared key is used', () => {
    const used = new Set(clauses.flatMap(keysNamedBy));

    expect(declaredKeys.filter((key) => !used.has(key))).toEqual([]);
  });

  test('a key is declared once, and not also implied by a payment', () => {
    const implied = new Set(payments.flatMap((payment) => Object.values(impliedKeys(payment))));

    expect(repeatsIn([...declaredKeys, ...implied])).toEqual([]);
  });

  test('no two labels are the same, in any letter case', () => {
    const labels = [...PLACEHOLDERS.values(), ...Object.values(FREE_PLACEHOLDERS)].map(({ label }) =>
      fold(label),
    );

    expect(repeatsIn(labels)).toEqual([]);
  });

  test('a default comes from a placeholder of the same kind', () => {
    const mismatched = [...PLACEHOLDERS].filter(
      ([, { kind, defaultFrom }]) => defaultFrom && placeholderOf(defaultFrom).kind !== kind,
    );

    expect(mismatched).toEqual([]);
  });
});

describe('clause text', () => {
  test('no notation is left open or misspelt', () => {
    const hasStrayMarks = (clause) => piecesOf(clause).some(({ text = '' }) => /[{}[\]|]/.test(text));
    const isUnbalanced = ({ text }) => text.split('[[').length !== text.split(']]').length;

    expect(clausesWhere((clause) => hasStrayMarks(clause) || isUnbalanced(clause))).toEqual([]);
  });

  test('no suffix hangs on a placeholder', () => {
    expect(clausesWhere(({ text }) => /\{\{[\w.]+\}\}(\[\[|\]\])?['’\p{L}]/u.test(text))).toEqual([]);
  });

  test('no clause of an agreement stands in for a case ending with “tarafına” or “adlı”', () => {
    const hasFrame = ({ text }) => /\}\} (tarafına|adlı \{\{)/.test(text);
    const agreementClauses = AGREEMENT_SETS.flatMap(({ key }) => clausesOf(key));

    expect(agreementClauses.filter(hasFrame).map(({ originKey }) => originKey)).toEqual([]);
  });

  test('no rate or sum is written into a clause', () => {
    expect(clausesWhere(({ text }) => /%|₺|[yY]üzde |\d\s*(TL|lira)/.test(text))).toEqual([]);
  });

  test('a table stands alone on its line', () => {
    const isTable = ({ kind, several }) => kind === 'items' || kind === 'plan' || several;
    const linesOf = ({ text }) => text.replace(/\[\[|\]\]/g, '').split('\n');
    const hasInlineTable = (clause) =>
      slotsOf(clause).some(
        ({ key, view }) => !view && isTable(placeholderOf(key)) && !linesOf(clause).includes(`{{${key}}}`),
      );

    expect(clausesWhere(hasInlineTable)).toEqual([]);
  });

  test('a total is taken only of a list with amounts', () => {
    const hasAmounts = (key) => placeholderOf(key).columns?.some((column) => column.key === 'amount');

    expect(
      clausesWhere((clause) => slotsOf(clause).some(({ key, view }) => view === 'total' && !hasAmounts(key))),
    ).toEqual([]);
  });

  test('every clause comes back unchanged from the form that the mediator edits', () => {
    expect(clausesWhere(({ text }) => fromEditableText(toEditableText(text)) !== text)).toEqual([]);
  });
});

describe('structure', () => {
  test('no two sets or clauses share a key', () => {
    expect(
      repeatsIn([...CLAUSE_SETS.map(({ key }) => key), ...clauses.map(({ originKey }) => originKey)]),
    ).toEqual([]);
  });

  test('a condition names only options that its choice has', () => {
    const isImpossible = ({ key, is = [] }) =>
      is.some((option) => !placeholderOf(key).options?.includes(option));

    expect(clausesWhere(({ when = [] }) => when.some(isImpossible))).toEqual([]);
  });

  test('whichever option is chosen, some clause stays from which the choice can be changed', () => {
    const deadEnds = SUB_TOPICS.flatMap((subTopic) => {
      const seeded = withBases([subTopic])
        .flatMap((set) => set.clauses)
        .filter(({ optional }) => !optional);
      const choices = seeded
        .flatMap(({ when = [] }) => when)
        .filter(({ key, is }) => is && !placeholderOf(key).computed);
      const isShownBeside = (key) =>
        seeded.some(
          (clause) =>
            shownKeys(clause).includes(key) && !clause.when?.some((condition) => condition.key === key),
        );
      const hasClauseFor = (key, option) =>
        choices.some((choice) => choice.key === key && choice.is.includes(option));

      return choices
        .filter(
          ({ key }) =>
            !isShownBeside(key) && !placeholderOf(key).options.every((option) => hasClauseFor(key, option)),
        )
        .map(({ key }) => `${subTopic.key}: ${key}`);
    });

    expect(deadEnds).toEqual([]);
  });

  test('a pay clause leaves its day and account to its terms', () => {
    expect(
      clausesWhere((clause) => clause.pay && !shownKeys(clause).includes(impliedKeys(clause.pay).terms)),
    ).toEqual([]);
  });

  test('clauses that share the keys of a payment state the same payment', () => {
    const distinct = [...new Set(payments.map((payment) => JSON.stringify(payment)))];

    expect(repeatsIn(distinct.map((payment) => JSON.parse(payment).key))).toEqual([]);
  });

  test('each part of a sum is printed or asked, since only then does it count', () => {
    const shown = new Set(clauses.flatMap(shownKeys));
    const parts = payments.flatMap(({ amounts, deductions = [] }) => [
      ...(amounts.length > 1 ? amounts : []),
      ...deductions,
    ]);

    expect(parts.filter((key) => !shown.has(key))).toEqual([]);
  });

  test('a claim is tied only to an option that its choice has', () => {
    const unknown = SUB_TOPICS.flatMap(({ claimByOption }) => claimByOption ?? []).flatMap(
      ({ key, claims }) =>
        Object.keys(claims).filter((option) => !placeholderOf(key).options?.includes(option)),
    );

    expect(unknown).toEqual([]);
  });

  test('conflicts are mutual', () => {
    const oneSided = SUB_TOPICS.flatMap(({ key, conflicts }) =>
      conflicts
        .filter((other) => !findSubTopic(other)?.conflicts.includes(key))
        .map((other) => `${key}: ${other}`),
    );

    expect(oneSided).toEqual([]);
  });
});

test('a likely answer is a sum for a sum, and a party’s address for a text', () => {
  const pairs = [...PLACEHOLDERS.values()].flatMap(({ kind, oftenFrom }) =>
    oftenFrom ? `${kind} from ${placeholderOf(oftenFrom).kind}` : [],
  );

  expect(new Set(pairs)).toEqual(new Set(['money from money', 'text from party']));
});
