import { withAbsent, withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { sampleParty } from '../../../dev/samples/sampleDossier';
import { printedRecord } from '../../../test/support/records';

const rent = recordDossier('precondition', 'rent');
const consumer = recordDossier('precondition', 'consumer');
const coowners = recordDossier('precondition', 'coownership');

const finalRecord = (dossier, outcome, answers = {}) =>
  printedRecord('finalRecord', dossier, { outcome, answers });

describe('an agreement', () => {
  test('bars a suit on each claim by name', () => {
    expect(finalRecord(rent, 'agreement')).toMatch(
      /ANLAŞMAYA VARMIŞ.*\na\) kira alacağı\nb\) gecikme faizi\n\n.*18\/5.*dava açılamaz/,
    );
  });

  test('does not give away the agreed sum', () => {
    const dossier = recordDossier('precondition', 'rent', { agreedAmount: 4_500_000 });

    expect(finalRecord(dossier, 'agreement')).not.toContain('45.000');
  });

  test('does not give away a surety', () => {
    const parties = [...rent.parties, sampleParty(['orhan', 'signer', 'kefil'], 3)];

    expect(finalRecord({ ...rent, parties }, 'agreement')).not.toMatch(/Orhan|kefil/);
  });
});

describe('a partial agreement', () => {
  test('presumes no claim to be agreed', () => {
    expect(finalRecord(rent, 'partialAgreement')).toContain(
      'VARILMIŞTIR:\n……………… (Üzerinde anlaşılan talepler)',
    );
  });

  test('lists what was and what was not agreed', () => {
    const answers = { settledClaims: [{ claim: 'gecikme faizi' }], openMatters: [{ claim: 'kira alacağı' }] };

    expect(finalRecord(rent, 'partialAgreement', answers)).toMatch(
      /VARILMIŞTIR:\na\) gecikme faizi\n\n.*VARILAMAMIŞTIR:\na\) kira alacağı\n\n/,
    );
  });

  test('leaves every claim open for a party who did not join it', () => {
    expect(finalRecord(coowners, 'partialAgreement', { agreeingParties: ['kemal', 'elif'] })).toContain(
      'Hasan Farazi yönünden aşağıdaki taleplerin hiçbiri hakkında anlaşmaya VARILAMAMIŞTIR:\na) ortaklığın giderilmesi\nb) ecrimisil',
    );
  });

  test('does not shorten the list of a full agreement that replaces it', () => {
    expect(finalRecord(rent, 'agreement', { settledClaims: [{ claim: 'gecikme faizi' }] })).toContain(
      'a) kira alacağı\nb) gecikme faizi',
    );
  });
});

describe('absence from the first meeting', () => {
  const absence = (dossier, absences) =>
    finalRecord(withAbsent(dossier, absences), 'noAgreement', { preconditionGround: 'Taraf gelmedi' });

  test('names the absent party', () => {
    expect(absence(rent, { zeynep: 'absent' })).toContain(
      '\nZeynep Numune, davet edildiği ilk toplantıya katılmamıştır.',
    );
  });

  test('is headed as no agreement without talks', () => {
    expect(absence(rent, { zeynep: 'absent' })).toContain('Sonuç\t: GÖRÜŞME YAPILMADAN ANLAŞAMAMA');
  });

  test('gives no length to talks that were not held', () => {
    expect(absence(rent, { zeynep: 'absent' })).not.toContain('dakika');
  });

  test('costs one side half', () => {
    expect(absence(rent, { zeynep: 'absent' })).toMatch(
      /18\/A-11.*giderlerinin yarısından.*ücretinin yarısına/,
    );
  });

  test('leaves each side its own costs where both stayed away', () => {
    expect(absence(rent, { kemal: 'absent', zeynep: 'absent' })).toContain('kendi üzerlerinde bırakılır');
  });

  test('is not held against a party who was never reached', () => {
    expect(absence(coowners, { elif: 'absent', hasan: 'notReached' })).toContain(
      '\nElif Misal, davet edildiği',
    );
  });

  test('is not held against a consumer', () => {
    expect(absence(consumer, { zeynep: 'absent' })).not.toContain('yarısından');
  });

  test('is held against the business in a consumer file', () => {
    expect(absence(consumer, { taslak: 'absent' })).toContain('yarısından');
  });
});

describe('a party who was not reached', () => {
  const dossier = withAbsent(coowners, { elif: 'notReached', hasan: 'notReached' });
  const ground = { preconditionGround: 'Tarafa ulaşılamadı' };
  const contacts = dossier.parties.map(({ id, name }) => ({
    person: { id, name, kind: null, partyIds: [id] },
    day: '2026-12-29',
    time: '11:00',
    means: 'call',
    target: '',
    result: 'noAnswer',
    remark: '',
  }));

  test('is not said to have been sought in any way that nobody entered', () => {
    expect(finalRecord(dossier, 'noAgreement', ground)).toContain(
      '| Elif Misal | ……………… (Tarih, yol ve sonuç) |',
    );
  });

  test("has the mediator's account, or else the contact log's, and a party who came has none", () => {
    const answers = { ...ground, contactAttempts: [{ party: 'hasan', account: 'Mektup iade edildi.' }] };

    expect(finalRecord({ ...dossier, contacts }, 'noAgreement', answers)).toMatch(
      /sonuç \|\n\| Elif Misal \| 29.12.2026 saat 11:00: .*\n\| Hasan Farazi \| Mektup iade edildi. \|\n\n/,
    );
  });

  test('faces no sanction', () => {
    expect(finalRecord(dossier, 'noAgreement', ground)).not.toContain('yargılama gider');
  });
});

describe('no agreement', () => {
  test('states no ground until the mediator has chosen one', () => {
    expect(finalRecord(rent, 'noAgreement')).not.toMatch(/17\/1-|sona erdirilmiştir/);
  });

  test('leaves a dotted blank for the ground in its heading', () => {
    expect(finalRecord(rent, 'noAgreement')).toContain('Sonuç\t: ANLAŞAMAMA, ……………… (SEBEBİ)');
  });

  test('does not say unasked that the mediator made a proposal', () => {
    expect(finalRecord(rent, 'noAgreement', { preconditionGround: 'Görüşme sonuçsuz' })).not.toContain(
      'öneri',
    );
  });

  test('names a sole respondent who withdrew, whoever an earlier draft named', () => {
    const answers = { preconditionGround: 'Karşı taraf çekildi', withdrawingParty: 'kemal' };

    expect(finalRecord(rent, 'noAgreement', answers)).toMatch(/\nZeynep Numune, .*çekildiğini/);
  });

  test('gives the deadline and its extension when the period ran out', () => {
    const extended = recordDossier('precondition', 'commercial', { extended: true });

    expect(finalRecord(extended, 'noAgreement', { preconditionGround: 'Süre doldu' })).toContain(
      '6 haftalık süre, 2 haftalık uzatmayla birlikte, 22.02.2027 tarihinde dolmuştur',
    );
  });

  test('is not the result of a duplicate entry', () => {
    expect(finalRecord(rent, 'noAgreement', { preconditionGround: 'Mükerrer kayıt' })).not.toMatch(
      /ANLAŞAMAMA|VARILAMAMIŞTIR/,
    );
  });
});

describe('lack of authority', () => {
  test("the objection is never put in the applicant's mouth", () => {
    expect(finalRecord(coowners, 'lackOfAuthority', { venueObjector: 'kemal' })).toContain(
      'Karşı taraf ……………… (Büronun yetkisine itiraz eden),',
    );
  });

  test('the bureau is not said to lack authority before a court has ruled', () => {
    expect(finalRecord(rent, 'lackOfAuthority', { venueStage: 'Mahkemeye gönderilecek' })).not.toMatch(
      /YETKİSİZ|yetkisiz/,
    );
  });
});

test.each([
  ['while attendance is unknown', withFirstSession(rent, { attendance: {} }), 'noAgreement', {}],
  [
    'after a withdrawal before them',
    rent,
    'withdrawal',
    { withdrawalStage: 'müzakerelere başlanmadan önce' },
  ],
  ['after an objection to the bureau', rent, 'lackOfAuthority', {}],
])('talks are given no length %s', (_, dossier, outcome, answers) => {
  expect(finalRecord(dossier, outcome, answers)).not.toContain('dakika');
});

test('after a rejected objection, the record says why the assignment is later than the first meeting', () => {
  const reassigned = recordDossier('precondition', 'rent', { assignmentDate: '2027-01-20' });

  expect(finalRecord(reassigned, 'agreement', { venueObjectionDate: '2027-01-07' })).toContain(
    '07.01.2027 tarihinde yapılan itirazın reddi üzerine arabulucu yeniden görevlendirilmiş',
  );
});

test('two phone numbers print whole and apart', () => {
  const parties = rent.parties.map((party) => ({
    ...party,
    phones: ['+90 500 000 00 01', '02320000002'],
  }));

  expect(finalRecord({ ...rent, parties }, 'agreement')).toContain(
    'Telefon\t: +90 500 000 00 01, 0232 000 00 02',
  );
});

test('no city is printed that the mediator has not entered', () => {
  expect(finalRecord({ ...rent, profile: { ...rent.profile, city: '' } }, 'agreement')).toContain(
    'Düzenlendiği yer\t: ……………… (Yer)',
  );
});
