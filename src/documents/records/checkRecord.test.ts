import { withAbsent, withFirstSession } from '../../../dev/samples/records/sampleRecord';
import { recordDossier } from '../../../dev/samples/records/sampleRecords';
import { warningsOn } from '../../../test/support/records';
import { absenceOf, attendanceOf } from './meeting';

const rentWith = (changes) => recordDossier('precondition', 'rent', changes);
const rent = rentWith({});
const tenantAway = withAbsent(rent, { zeynep: 'absent' });
const reinstatement = recordDossier('precondition', 'labour', { subTopics: ['reinstatement'] });
const inPerson = attendanceOf(true, []);
const agreedOn = { outcome: 'agreement', day: '2027-01-07', recordDay: '2027-01-07', sentToMinistry: false };

const noAgreement = (preconditionGround, answers = {}) => ({
  outcome: 'noAgreement',
  answers: { preconditionGround, ...answers },
});
const claims = (...names) => names.map((claim) => ({ claim }));
const partial = (settled, open) => ({
  outcome: 'partialAgreement',
  answers: { settledClaims: settled, openMatters: open },
});

test.each([
  ['Dosyada oturum yok', { ...rent, sessions: [] }, { outcome: 'agreement' }],
  ['katılımı girilmemiş', withFirstSession(rent, { attendance: {} }), { outcome: 'agreement' }],
  [
    'telekonferansla katılan işaretlenmedi',
    withFirstSession(rent, { mode: 'mixed' }),
    { outcome: 'agreement' },
  ],
  [
    'A.Ş. adına kimin katıldığı belli değil',
    withFirstSession(reinstatement, { attendance: { hasan: inPerson, ornek: inPerson } }),
    noAgreement('Görüşme sonuçsuz'),
  ],
  [
    'üç komisyon üyesi',
    {
      ...reinstatement,
      parties: [reinstatement.parties[0], { ...reinstatement.parties[1], entityType: 'publicBody' }],
    },
    noAgreement('Görüşme sonuçsuz'),
  ],
  [
    'mazeret yazılmadı',
    withFirstSession(rent, { attendance: { kemal: inPerson, zeynep: absenceOf('excused') } }),
    noAgreement('Taraf gelmedi'),
  ],
  ['hatırlatmaları durur', rent, { outcome: 'agreement', today: '2027-01-06' }],
  [
    'en az bir başvurucu',
    recordDossier('precondition', 'coownership', { claims: ['ecrimisil'] }),
    {
      outcome: 'partialAgreement',
      answers: { settledClaims: claims('ecrimisil'), agreeingParties: ['elif', 'hasan'] },
    },
  ],
  ['bürosu yazılı değil', rentWith({ bureau: '' }), { outcome: 'agreement' }],
  ['başvuru tarihi yazılı değil', rentWith({ applicationDate: null }), { outcome: 'agreement' }],
  ['Zeynep Numune hiçbir toplantıya katılmadığı', tenantAway, { outcome: 'agreement' }],
  ['görüşme yapıldığı yazılıyor', tenantAway, noAgreement('Görüşme sonuçsuz')],
  [
    'Zeynep Numune toplantıya katılmadığı hâlde imzalayanlar',
    tenantAway,
    {
      ...noAgreement('Taraf gelmedi'),
      values: { signing: { kind: 'signing', methods: { zeynep: 'hand' } } },
    },
  ],
  [
    'hiçbir toplantıya davet edilmemiş',
    withAbsent(rent, { zeynep: 'notInvited' }),
    noAgreement('Birlikte bitirdiler'),
  ],
  ['katılmayan bir taraf yok', rent, noAgreement('Taraf gelmedi')],
  ['ulaşılamadığı yazılıyor', rent, noAgreement('Tarafa ulaşılamadı', { unreachedParties: 'zeynep' })],
  ['henüz dolmadı; son gün 18.01.2027', rent, noAgreement('Süre doldu')],
  ['Yasal süre 18.01.2027 günü doldu', rent, { ...noAgreement('Birlikte bitirdiler'), today: '2027-01-19' }],
  ['görevlendirmeden önce', rent, noAgreement('Birlikte bitirdiler', { processEndDate: '2026-12-27' })],
  [
    '“Sürecin bittiği tarih”, belgenin',
    rent,
    noAgreement('Birlikte bitirdiler', { processEndDate: '2027-01-08' }),
  ],
  [
    'Toplantı, belgenin düzenlenme tarihinden sonra',
    rent,
    noAgreement('Birlikte bitirdiler', { recordDate: '2027-01-06' }),
  ],
  ['sonucu yazılı değil: gecikme faizi', rent, partial(claims('kira alacağı'), [])],
  [
    'hem anlaşılan hem anlaşılamayan',
    rent,
    partial(claims('kira alacağı'), claims('KİRA ALACAĞI', 'gecikme faizi')),
  ],
  [
    'bu tutanaktakilerle aynı değil',
    rent,
    { outcome: 'agreement', known: { settledClaims: claims('kira alacağı') } },
  ],
  [
    'işe iadenin zorunlu unsurları eksik',
    reinstatement,
    { outcome: 'agreement', known: { restartDate: '2027-02-01' } },
  ],
  [
    'karşı tarafın çekilmesi “Anlaşamama”',
    rent,
    { outcome: 'withdrawal', answers: { withdrawingParty: 'zeynep' } },
  ],
  [
    'en geç ilk toplantıda',
    rent,
    { outcome: 'lackOfAuthority', today: '2027-01-11', answers: { venueObjectionDate: '2027-01-08' } },
  ],
])('a final record warns: %s', (words, dossier, options) => {
  expect(warningsOn('finalRecord', dossier, options)).toEqual([expect.stringContaining(words)]);
});

test('a reinstatement with its date and both sums gets no warning', () => {
  const known = { restartDate: '2027-02-01', idlePeriodPay: 120_000, nonRestartCompensation: 240_000 };

  expect(warningsOn('finalRecord', reinstatement, { outcome: 'agreement', known })).toEqual([]);
});

test.each([
  ['invitationLetter', '(06.01.2027) geçmiş', withFirstSession(rent, { day: '2027-01-06' })],
  ['invitationLetter', 'yeri yazılı değil', withFirstSession(rent, { place: '' })],
  [
    'informationRecord',
    'süreci başlatmaz',
    withAbsent(recordDossier('voluntary', 'rent'), { zeynep: 'absent' }),
  ],
  ['firstSessionRecord', 'bu türde oluşturulamaz', recordDossier('voluntary', 'rent')],
  ['receiptCoverLetter', 'henüz oluşturulmadı', rent],
  ['receiptCoverLetter', 'ücret ödemez', rentWith({ ending: agreedOn })],
])('%s warns: %s', (type, words, dossier) => {
  expect(warningsOn(type, dossier)).toEqual([expect.stringContaining(words)]);
});
