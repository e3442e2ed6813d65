import { sampleParty } from '../../../dev/samples/sampleDossier';
import {
  clauseIn,
  newDraft,
  printedClause,
  unfilledIn,
  withBundledClause,
  withoutClause,
  withText,
  withValues,
} from '../../../test/support/agreements';
import { renderAgreement, valuesToStore } from './renderAgreement';

const SUMS = {
  arrearsItems: [{ period: 'Kasım 2026', item: 'kira bedeli', amount: 45_000 }],
  damageItems: [{ place: 'mutfak', damage: 'kırık tezgâh', amount: 5_000 }],
  depositRefund: 20_000,
};

const rentDraft = (...subTopics) => newDraft({ subTopics }, SUMS);
const valueIn = (draft, key) => renderAgreement(draft).valueOf(key);
const coveredIn = (draft) =>
  renderAgreement(draft)
    .debts.filter(({ covered }) => covered)
    .map(({ payment }) => payment.key);

describe('with no lump sum or instalments', () => {
  test('a pay clause has its own day and account', () => {
    const draft = withValues(rentDraft('rentArrears'), {
      rentArrearsDueDate: '2027-02-15',
      rentArrearsIban: 'kemal',
    });

    expect(printedClause(draft, 'rentArrears.payment')).toContain(
      'en geç 15.02.2027 tarihine kadar TR80 9999 9000 0000 0000 0000 01 (Örnek Bankası, Kemal Misal) hesabına',
    );
  });
});

describe('instalments', () => {
  const draft = rentDraft('rentArrears', 'depositReturn', 'premisesDamage', 'instalments');

  test('cover the debts from the debtor to the creditor, and not those the other way', () => {
    expect(coveredIn(draft)).toEqual(['rentArrears', 'premisesDamage']);
  });

  test('total the debts that they cover', () => {
    expect(valueIn(draft, 'totalAmount').amount).toBe(50_000_00);
  });

  test('say which debts the total is made of', () => {
    expect(printedClause(draft, 'totalDebt.total')).toContain(
      'bu belgenin 4. maddesindeki birikmiş kira borcu (45.000,00 TL) ve ',
    );
  });

  test('are pointed to by a covered clause', () => {
    const { number } = clauseIn(draft, 'instalments.plan');

    expect(printedClause(draft, 'rentArrears.payment')).toContain(
      `bu belgenin ${number}. maddesinde gösterilen taksitlerle`,
    );
  });

  test("leave only an uncovered debt's own due date to ask", () => {
    expect(unfilledIn(draft).filter((key) => key.endsWith('DueDate'))).toEqual([
      'depositReturnDueDate',
      'feeDueDate',
    ]);
  });

  test('follow the debtor and creditor that the mediator picks', () => {
    expect(coveredIn(withValues(draft, { debtor: 'kemal', creditor: 'zeynep' }))).toEqual(['depositReturn']);
  });

  describe('whose account has been entered', () => {
    const account = { kind: 'iban', iban: 'TR80', bank: '', holder: '' };
    const stored = valuesToStore(renderAgreement(draft), 'creditorIban', account);
    const entered = { ...draft, values: { ...draft.values, ...stored } };

    test('keep their debtor, though a larger debt then runs the other way', () => {
      expect(valueIn(withValues(entered, { depositRefund: 90_000 }), 'debtor').partyIds).toEqual(['zeynep']);
    });

    test('still cover their debts after a second tenant joins the file', () => {
      const parties = [...entered.dossier.parties, sampleParty(['murat', 'respondent', 'kiracı'], 2)];

      expect(coveredIn({ ...entered, dossier: { ...entered.dossier, parties } })).toEqual([
        'rentArrears',
        'premisesDamage',
      ]);
    });
  });

  test('do not cover a clause rewritten with a day of its own', () => {
    expect(coveredIn(withText(draft, 'premisesDamage.compensation', 'Kiracı hasarı yarın öder.'))).toEqual([
      'rentArrears',
    ]);
  });

  test('do not cover a debt in another currency', () => {
    const damageItems = {
      kind: 'items',
      items: [{ amount: { kind: 'money', amount: 100_00, currency: 'EUR' } }],
    };

    expect(coveredIn({ ...draft, values: { ...draft.values, damageItems } })).toEqual(['rentArrears']);
  });

  test('cover nothing once their clause is deleted', () => {
    expect(coveredIn(withoutClause(draft, 'instalments.plan'))).toEqual([]);
  });
});

describe('a lump sum', () => {
  const alone = newDraft(
    { type: 'other', subTopics: ['lumpSum'], agreedAmount: 100_000_00 },
    { paidAmount: 30_000, dueDate: '2027-01-29' },
  );

  test("with no pay clause is a debt of its own, for the file's agreed amount", () => {
    expect(renderAgreement(alone).debts).toMatchObject([
      { payerIds: ['zeynep'], payeeIds: ['kemal'], amount: { amount: 100_000_00 }, dueDay: '2027-01-29' },
    ]);
  });

  test('does not promise the agreed amount again beside a debt that it does not cover', () => {
    const draft = newDraft({ subTopics: ['rentArrears', 'lumpSum'], agreedAmount: 45_000_00 }, SUMS);

    expect(
      valueIn(withText(draft, 'rentArrears.payment', 'Kiracı yarın öder.'), 'totalAmount'),
    ).toBeUndefined();
  });

  test('is less what was paid before signing', () => {
    expect(printedClause(withBundledClause(alone, 'totalDebt.alreadyPaid'), 'lumpSum.payment')).toContain(
      '70.000,00 TL (yetmiş bin Türk lirası)',
    );
  });

  test('is not reduced by a payment whose clause is not in the agreement', () => {
    expect(printedClause(alone, 'lumpSum.payment')).toContain('100.000,00 TL (yüz bin Türk lirası)');
  });

  test('is unfilled, not negative, when more was paid than owed', () => {
    const overpaid = withValues(withBundledClause(alone, 'totalDebt.alreadyPaid'), { paidAmount: 200_000 });

    expect(unfilledIn(overpaid)).toContain('totalAmount');
  });
});

describe('a list with a debt in each row', () => {
  const owners = [
    ['kemal', 'applicant', 'paydaş'],
    ['elif', 'respondent', 'paydaş'],
    ['hasan', 'respondent', 'paydaş'],
  ];
  const buyoutPayments = [
    { payer: 'kemal', payee: 'elif', amount: 900 },
    { payer: 'kemal', payee: 'hasan', iban: 'hasan', amount: 100 },
  ];
  const buyout = (...shared) =>
    newDraft(
      { type: 'coownership', subTopics: ['shareBuyout', ...shared] },
      { buyoutPayments, shareBuyoutDueDate: '2027-02-15' },
      owners,
    );

  test('has only the row between debtor and creditor covered', () => {
    expect(renderAgreement(buyout('instalments')).debts).toMatchObject([
      { payeeIds: ['elif'], covered: true },
      { payeeIds: ['hasan'], covered: false },
    ]);
  });

  test('gives the other rows their own day', () => {
    expect(printedClause(buyout('instalments'), 'shareBuyout.price')).toContain(
      'taksitlerle, diğer ödemeler bakımından en geç 15.02.2027 tarihine kadar tabloda gösterilen hesaba',
    );
  });
});
