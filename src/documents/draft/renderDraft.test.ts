import {
  clauseIn,
  newDraft,
  printedClause,
  shownIn,
  unfilledIn,
  withOwnClause,
  withoutClause,
  withValues,
} from '../../../test/support/agreements';
import { renderAgreement } from '../agreement/renderAgreement';
import { clausesUsing } from './renderDraft';

const TWO_TENANTS = [
  ['kemal', 'applicant', 'kiraya veren'],
  ['zeynep', 'respondent', 'kiracı'],
  ['taslak', 'respondent', 'kiracı'],
];

/** A rent draft that holds this one clause. */
const draftOf = (text, values = {}, parties = undefined) =>
  withOwnClause({ ...newDraft({}, values, parties), clauses: [] }, text);
const print = (...args) => printedClause(draftOf(...args));

describe('segments for the editor', () => {
  test('a clause is text, filled values and blanks', () => {
    expect(clauseIn(draftOf('{{tenant}}, {{dueDate}} günü öder.')).lines).toEqual([
      {
        type: 'paragraph',
        segments: [
          { type: 'value', key: 'tenant', text: 'Zeynep Numune' },
          { type: 'text', text: ', ' },
          { type: 'blank', key: 'dueDate', label: 'Ödeme tarihi' },
          { type: 'text', text: ' günü öder.' },
        ],
      },
    ]);
  });

  test('a tap on a computed sum edits what it is computed from', () => {
    const [line] = clauseIn(draftOf('{{outstandingAmount}}', { totalAmount: 1000 })).lines;

    expect(line.segments).toEqual([
      { type: 'value', key: 'totalAmount', text: '1.000,00 TL (bin Türk lirası)' },
    ]);
  });

  test('a placeholder of a part that is left out is offered beside the clause', () => {
    expect(clauseIn(draftOf('Ödenir[[ ({{dueDate}})]].')).asides).toEqual([
      { key: 'dueDate', label: 'Ödeme tarihi', filled: false, optional: true },
    ]);
  });
});

describe('printing', () => {
  test.each([
    ['{{dueDate}}', { dueDate: '2027-03-31' }, '31.03.2027'],
    ['{{totalAmount}}', { totalAmount: 45_000 }, '45.000,00 TL (kırk beş bin Türk lirası)'],
    ['{{agreedAnnualRate}}', { agreedAnnualRate: 12.5 }, '%12,5'],
    [
      '{{creditorIban}}',
      { creditorIban: 'kemal' },
      'TR80 9999 9000 0000 0000 0000 01 (Örnek Bankası, Kemal Misal)',
    ],
    ['{{debtorParts.total}}', { debtorParts: [{ amount: 0.1 }, { amount: 0.2 }] }, '0,30 TL (otuz kuruş)'],
    [
      '{{mortgagedParcel}}',
      { mortgagedParcel: { share: '1/2' } },
      'İzmir ili, Urla ilçesi, Örnek Mahallesi, 123 ada, 4 parsel (arsa, 450 m², 1/2 pay) olarak tapuya kayıtlı',
    ],
  ])('%s with %j is "%s"', (text, values, printed) => {
    expect(print(text, values)).toBe(printed);
  });

  test('an unfilled placeholder is a dotted blank with its label', () => {
    expect(print('En geç {{dueDate}} günü.')).toBe('En geç ……………… (Ödeme tarihi) günü.');
  });

  test('notation typed into a value stays text', () => {
    expect(print('{{reservedRights}}', { reservedRights: '{{tenant}} [[x]]' })).toBe('{{tenant}} [[x]]');
  });

  test('one party takes the singular', () => {
    expect(print('{{tenant|Kiracı|Kiracılar}} {{tenant}}')).toBe('Kiracı Zeynep Numune');
  });

  test('two parties take the plural', () => {
    expect(print('{{tenant|Kiracı|Kiracılar}} {{tenant}}', {}, TWO_TENANTS)).toBe(
      'Kiracılar Zeynep Numune ve Taslak Pazarlama Ltd. Şti.',
    );
  });

  test('a capacity is capitalised only at the start of a sentence', () => {
    expect(print('{{landlord.titled}} ile {{tenant.titled}} anlaştı. {{tenant.titled}} öder.')).toBe(
      'Kiraya veren Kemal Misal ile kiracı Zeynep Numune anlaştı. Kiracı Zeynep Numune öder.',
    );
  });

  test('a capacity that two parties share is said once, in the plural', () => {
    expect(print('{{debtor.titled}}', { debtor: ['zeynep', 'kemal', 'taslak'] }, TWO_TENANTS)).toBe(
      'Kiracılar Zeynep Numune ve Taslak Pazarlama Ltd. Şti. ile kiraya veren Kemal Misal',
    );
  });

  test('the dative ending goes on the capacity, and the names follow it', () => {
    expect(print('Anahtar {{tenant.dative}} verilir.', {}, TWO_TENANTS)).toBe(
      'Anahtar kiracılara (Zeynep Numune ve Taslak Pazarlama Ltd. Şti.) verilir.',
    );
  });

  test('a party with no capacity takes the dative as a taraf', () => {
    expect(print('{{creditor.dative}} ödenir.', { creditor: 'kemal' }, [['kemal', 'applicant', null]])).toBe(
      'Kemal Misal adlı tarafa ödenir.',
    );
  });

  test('a name that ends in a full stop also ends the sentence', () => {
    expect(print('Borçlu: {{debtor}}.', { debtor: 'taslak' }, TWO_TENANTS)).toBe(
      'Borçlu: Taslak Pazarlama Ltd. Şti.',
    );
  });

  test('an optional paragraph that is empty leaves no empty line', () => {
    expect(print('Bir.\n[[Vade {{dueDate}}.]]\nİki.')).toBe('Bir.\nİki.');
  });

  test('an optional part prints once it is filled', () => {
    expect(print('Ödenir[[ ({{dueDate}})]].', { dueDate: '2027-03-31' })).toBe('Ödenir (31.03.2027).');
  });

  test('a half-filled optional part prints what was typed beside a blank', () => {
    expect(print('Ödenir[[ ({{dueDate}}, {{paidDate}})]].', { dueDate: '2027-03-31' })).toBe(
      'Ödenir (31.03.2027, ……………… (İmzadan önceki ödemenin tarihi)).',
    );
  });

  test('a plan is a table with its total', () => {
    const plan = [
      { day: '2027-01-31', amount: 500 },
      { day: '2027-02-28', amount: 500.01 },
    ];

    expect(print('{{plan}}', { plan }).split('\n')).toEqual([
      '| Taksit | Vade | Tutar |',
      '| 1 | 31.01.2027 | 500,00 TL |',
      '| 2 | 28.02.2027 | 500,01 TL |',
      '| Toplam |  | 1.000,01 TL |',
    ]);
  });

  test('a list whose optional column nobody fills is lettered', () => {
    const releasedClaims = ['ücret', 'prim', 'yol', 'yemek'].map((claim) => ({ claim }));

    expect(print('{{releasedClaims}}', { releasedClaims })).toBe('a) ücret\nb) prim\nc) yol\nç) yemek');
  });

  test('a list with a missing amount prints a blank there, and no total', () => {
    const debtorParts = [{ party: 'zeynep', amount: 5 }, { party: 'kemal' }];

    expect(print('{{debtorParts}}', { debtorParts }).split('\n').at(-1)).toBe(
      '| Kemal Misal | ……………… (Payına düşen tutar) |',
    );
  });

  test('lira and euros are never added together', () => {
    const items = ['TRY', 'EUR'].map((currency) => ({ amount: { kind: 'money', amount: 100, currency } }));
    const draft = { ...draftOf('{{debtorParts.total}}'), values: { debtorParts: { kind: 'items', items } } };

    expect(printedClause(draft)).toBe('1,00 TL (bir Türk lirası) ve 1,00 EUR (bir avro)');
  });
});

describe('where a value comes from', () => {
  test("the mediator's value comes before the file's", () => {
    expect(print('{{agreementPlace}}', { agreementPlace: 'Urla' })).toBe('Urla');
  });

  test('what the file filled in can be cleared', () => {
    expect(unfilledIn(draftOf('{{agreementPlace}}', { agreementPlace: '' }))).toEqual(['agreementPlace']);
  });

  test('a caller can hand in what it knows', () => {
    const known = { mediatorFee: { kind: 'money', amount: 12_000_00, currency: 'TRY' } };

    expect(printedClause({ ...draftOf('{{mediatorFee}}'), known })).toBe(
      '12.000,00 TL (on iki bin Türk lirası)',
    );
  });

  test('a party that has left the file leaves a blank', () => {
    expect(unfilledIn(draftOf('{{tenant}}', { tenant: 'murat' }))).toEqual(['tenant']);
  });

  test('a free blank belongs to its own clause', () => {
    const draft = withOwnClause(draftOf('{{date#1}}'), '{{date#1}}', 'second');
    const values = { [clauseIn(draft).fields[0].key]: { kind: 'date', day: '2027-03-31' } };

    expect(['own', 'second'].map((id) => printedClause({ ...draft, values }, id))).toEqual([
      '31.03.2027',
      '……………… (Tarih)',
    ]);
  });
});

describe('unfilled placeholders', () => {
  const security = newDraft({ type: 'other', subTopics: ['security'] });

  test('they come once each, in reading order', () => {
    expect(
      unfilledIn(draftOf('{{paidDate}} {{tenant}} {{dueDate}} {{paidDate}}[[ {{penaltyAmount}}]]')),
    ).toEqual(['paidDate', 'dueDate']);
  });

  test('computed ones give way to their inputs', () => {
    expect(unfilledIn(draftOf('{{rentArrearsTotal}} {{rentArrearsTerms}}'))).toEqual([
      'arrearsItems',
      'rentArrearsDueDate',
      'rentArrearsIban',
    ]);
  });

  test('the other half of a half-filled optional part is unfilled', () => {
    expect(unfilledIn(draftOf('[[{{paidDate}} günü {{paidAmount}}]]', { paidAmount: 5 }))).toEqual([
      'paidDate',
    ]);
  });

  test('a parcel with no number is unfilled', () => {
    expect(unfilledIn(draftOf('{{mortgagedParcel}}', { mortgagedParcel: { parcel: '' } }))).toEqual([
      'mortgagedParcel',
    ]);
  });

  test('a thing that a clause only refers to is still asked', () => {
    expect(unfilledIn(draftOf('{{commonParcels|Taşınmaz|Taşınmazlar}} satılır.'))).toEqual(['commonParcels']);
  });

  test('an unmade choice is asked even when no shown clause prints it', () => {
    expect(unfilledIn(withoutClause(security, 'security.undertaking'))).toContain('securityKind');
  });

  test('the choices and blanks of another branch are not asked', () => {
    const unfilled = unfilledIn(withValues(security, { securityKind: 'nakit' }));

    expect(unfilled.filter((key) => /surety|mortgage/.test(key))).toEqual([]);
  });

  test('a value is counted in each clause that uses it', () => {
    const agreement = renderAgreement(withValues(security, { securityKind: 'ipotek' }));

    expect(clausesUsing('securityAmount', agreement).map(({ title }) => title)).toEqual([
      'Teminat',
      'İpotek',
    ]);
  });
});

describe('conditions', () => {
  const securityClauses = (values) =>
    shownIn(newDraft({ type: 'other', subTopics: ['security'] }, values)).filter((key) =>
      key.startsWith('security.'),
    );

  test('no branch shows before its choice is made', () => {
    expect(securityClauses({})).toEqual(['security.undertaking', 'security.return']);
  });

  test('a branch follows its choice', () => {
    expect(securityClauses({ securityKind: 'ipotek' })).toEqual([
      'security.undertaking',
      'security.mortgage',
      'security.return',
    ]);
  });

  test('a value left behind by another branch is not among those in use', () => {
    const draft = newDraft(
      { type: 'other', subTopics: ['security'] },
      { securityKind: 'nakit', mortgageRank: 1 },
    );

    expect(renderAgreement(draft).values.mortgageRank).toBeUndefined();
  });
});
