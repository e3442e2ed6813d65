import { sampleParty, sampleRepresentative, sampleSession } from '../../../dev/samples/sampleDossier';
import {
  newDraft,
  printedClause,
  shownIn,
  unfilledIn,
  withBundledClause,
  withFile,
  withOwnClause,
  withText,
  withValues,
} from '../../../test/support/agreements';

const withDossier = (draft, changes) => ({ ...draft, dossier: { ...draft.dossier, ...changes } });
const withSigning = (draft, methods) => ({
  ...draft,
  values: { ...draft.values, signing: { kind: 'signing', methods } },
});

describe('the enforceability clause', () => {
  const lawyers = [
    sampleRepresentative({ name: 'Deniz', partyIds: ['kemal'] }),
    sampleRepresentative({ name: 'Ece', partyIds: ['zeynep'] }),
  ];
  const represented = withDossier(newDraft({ type: 'other', subTopics: ['security'] }), {
    representatives: lawyers,
    sessions: [],
  });
  const signedByAll = withSigning(represented, { Deniz: 'hand', Ece: 'electronic' });
  const statementsIn = (draft) => shownIn(draft).filter((originKey) => originKey.startsWith('annotation.'));

  test('asks for an annotation while nobody has said that the lawyers sign', () => {
    expect(statementsIn(represented)).toEqual(['annotation.onRequest']);
  });

  test('needs none once every party and every lawyer signs', () => {
    expect(statementsIn(signedByAll)).toEqual(['annotation.signedByAll']);
  });

  test('asks for one again when a party without a lawyer joins the file, even after it was reworded', () => {
    const reworded = withText(signedByAll, 'annotation.signedByAll', 'Şerh gerekmez.');
    const parties = [...reworded.dossier.parties, sampleParty(['orhan', 'signer', 'kefil'], 2)];

    expect(statementsIn(withDossier(reworded, { parties }))).toEqual(['annotation.onRequest']);
  });

  test("does not take an employee's signature for the employer's own", () => {
    const employee = sampleRepresentative({ name: 'Can', kind: 'authorisedEmployee', partyIds: ['zeynep'] });
    const draft = withDossier(represented, { representatives: [...lawyers, employee] });

    expect(
      statementsIn(withSigning(draft, { Deniz: 'hand', Ece: 'hand', Can: 'hand', zeynep: 'none' })),
    ).toEqual(['annotation.onRequest']);
  });

  test('makes it compulsory when the security becomes a mortgage', () => {
    expect(statementsIn(withValues(signedByAll, { securityKind: 'ipotek' }))).toEqual([
      'annotation.conveyance',
    ]);
  });

  test("advises one when the mediator's own clause speaks of land", () => {
    expect(statementsIn(withOwnClause(signedByAll, 'Borçlu dairesini TAPUDA devreder.'))).toEqual([
      'annotation.advised',
    ]);
  });

  test('follows a clause on the international convention', () => {
    expect(statementsIn(withBundledClause(signedByAll, 'extraTerms.international'))).toEqual([
      'annotation.international',
    ]);
  });

  test('follows a change of type without reseeding', () => {
    expect(statementsIn(withFile(signedByAll, { type: 'rent' }))).toEqual(['annotation.compulsory']);
  });

  test('names the court of a pending suit', () => {
    expect(printedClause(withFile(represented, { suitNo: '2026/418' }), 'annotation.onRequest')).toContain(
      'davanın görüldüğü mahkeme',
    );
  });

  test('names no place for an estate that lists no parcel', () => {
    const draft = newDraft({ type: 'coownership', subTopics: ['estatePartition'] });

    expect(printedClause(draft, 'annotation.compulsory')).toContain('yetkili sulh hukuk mahkemesi');
  });

  test("names the mediator's court when only movables are shared", () => {
    const draft = newDraft({ type: 'coownership', subTopics: ['movablesPartition'] });

    expect(printedClause(draft, 'annotation.compulsory')).toContain(
      'arabulucunun görev yaptığı yer (İzmir) sulh hukuk mahkemesi',
    );
  });
});

describe('the scope', () => {
  const file = { type: 'labour', subTopics: ['severanceNotice'] };
  const claims = ['kıdem tazminatı', 'fazla çalışma ücreti'];

  test("lists the file's claims one by one", () => {
    expect(printedClause(newDraft({ ...file, claims }), 'scope.settled')).toContain(
      ':\na) kıdem tazminatı\nb) fazla çalışma ücreti\n6325',
    );
  });

  test('does not list an open matter as settled', () => {
    const draft = newDraft(
      { ...file, claims },
      { agreementExtent: 'kısmi anlaşma', openMatters: [{ claim: 'FAZLA ÇALIŞMA ÜCRETİ' }] },
    );

    expect(printedClause(draft, 'scope.settled')).toContain(':\na) kıdem tazminatı\n6325');
  });

  test('asks for the open matters of a file that ended in a partial agreement', () => {
    const ending = { outcome: 'partialAgreement', day: '2027-01-05', sentToMinistry: false };

    expect(unfilledIn(newDraft({ ...file, ending }))).toContain('openMatters');
  });

  test("does not bar an employee's usual claim that the table leaves out", () => {
    const draft = newDraft(file, { severanceItems: [{ item: 'kıdem tazminatı', amount: 90_000 }] });

    expect(printedClause(draft, 'scope.settled')).not.toContain('ihbar');
  });
});

describe('the costs', () => {
  const consumer = newDraft({ type: 'consumer' });

  test("say that the Ministry pays the consumer's share in a precondition file", () => {
    expect(printedClause(consumer, 'costs.consumerShare')).toContain(
      'Adalet Bakanlığı bütçesinden karşılanır',
    );
  });

  test('stop saying so when the file becomes voluntary', () => {
    expect(shownIn(withFile(consumer, { kind: 'voluntary' }))).not.toContain('costs.consumerShare');
  });
});

test("an employee's release starts with each claim and its amount", () => {
  const severanceItems = [
    { item: 'kıdem tazminatı', amount: 90_000 },
    { item: 'ihbar tazminatı', amount: 30_000 },
  ];
  const draft = newDraft({ type: 'labour', subTopics: ['severanceNotice', 'release'] }, { severanceItems });

  expect(printedClause(draft, 'release.release')).toContain(
    '| kıdem tazminatı | 90.000,00 TL |\n| ihbar tazminatı | 30.000,00 TL |',
  );
});

test('a released claim keeps its period and its net or gross mark', () => {
  const wageItems = [{ item: 'ücret', period: 'Temmuz 2026', basis: 'net', amount: 40_000 }];
  const draft = newDraft({ type: 'labour', subTopics: ['unpaidWages', 'release'] }, { wageItems });

  expect(printedClause(draft, 'release.release')).toContain('| ücret (Temmuz 2026, net) | 40.000,00 TL |');
});

test('two sums that one clause pays are released one by one', () => {
  const sums = { idlePeriodPay: 160_000, nonRestartCompensation: 200_000 };
  const draft = newDraft({ type: 'labour', subTopics: ['noReinstatement', 'release'] }, sums);

  expect(printedClause(draft, 'release.release')).toContain(
    '| 160.000,00 TL |\n| işe başlatmama tazminatı | 200.000,00 TL |',
  );
});

test('a release does not start with the duty to vacate', () => {
  expect(unfilledIn(newDraft({ subTopics: ['eviction', 'release'] }))).toContain('releasedClaims');
});

test('late severance pay is proposed the highest deposit interest', () => {
  const draft = newDraft({ type: 'labour', subTopics: ['severanceNotice', 'paymentDefault'] });

  expect(shownIn(draft)).toContain('paymentDefault.depositInterest');
});

test('a party for whom nobody signs is said not to be bound', () => {
  expect(printedClause(withSigning(newDraft(), { zeynep: 'none' }), 'opening.subject')).toContain(
    'imzalamayan Zeynep Numune anlaşmanın tarafı değildir',
  );
});

describe('a party whom the final record leaves outside the agreement', () => {
  const draft = {
    ...newDraft({ type: 'labour' }, {}, [
      ['hasan', 'applicant', 'işçi'],
      ['kemal', 'respondent', 'alt işveren'],
      ['zeynep', 'respondent', 'asıl işveren'],
    ]),
    known: { partiesOutside: { kind: 'party', partyIds: ['zeynep'] } },
  };

  test('is not presumed to sign it', () => {
    expect(printedClause(draft, 'opening.subject')).toContain('imzalamayan Zeynep Numune');
  });

  test('is given no share of the fee', () => {
    expect(printedClause(draft, 'costs.fee')).toContain('Hasan Farazi ve Kemal Misal tarafından eşit olarak');
  });
});

test('a voluntary process is not dated from a session that one side missed', () => {
  const came = (presence) => ({ presence, representativeIds: [] });
  const sessions = [sampleSession({ kemal: came('inPerson'), zeynep: came('absent') })];
  const draft = withDossier(newDraft({ kind: 'voluntary' }), { sessions });

  expect(printedClause(draft, 'legalBasis.voluntary')).not.toContain('tarihinde başlamış');
});
