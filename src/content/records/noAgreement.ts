import { FILE_KINDS, GROUNDS, type FileKind, type Ground } from '../../domain/caseFile';
import type { ClauseSet, ClauseTemplate } from '../templates/template';
import {
  chosen,
  empty,
  filled,
  groundIs,
  IN_CONSUMER,
  IN_PRECONDITION,
  onlyWhen,
  outcomeIs,
} from './conditions';
import { GROUND_KEYS, GROUND_NAMES, GROUNDS_BY_KIND } from './grounds';
import { CONSUMER_EXEMPTION, HALF_COSTS_RULE, OWN_COSTS_RULE } from './preconditionRules';
import { WITHDRAWAL_NOTICE } from './withdrawal';

const STATEMENTS: Record<Ground, string> = {
  talksFailed:
    'Yapılan görüşmeler sonunda anlaşma sağlanamamıştır. Arabulucu, görüşmelere katılan taraflara danıştıktan ' +
    'sonra daha fazla çaba gösterilmesinin gereksiz olduğunu tespit etmiş ve faaliyet 6325 sayılı Kanun’un ' +
    '17/1-b maddesi uyarınca sona ermiştir.',
  absence:
    '{{absentParties}}, davet {{absentParties|edildiği|edildikleri}} ilk toplantıya katılmamıştır. Bu sebeple ' +
    '{{absentParties|kendisiyle|kendileriyle}} görüşme yapılamamış ve faaliyet sona erdirilmiştir.',
  notReached:
    'Başvurulan yollara rağmen {{unreachedParties}} adlı {{unreachedParties|tarafa|taraflara}} ulaşılamamış ' +
    've faaliyet bu sebeple sona erdirilmiştir.',
  respondentWithdrew: `${WITHDRAWAL_NOTICE} Faaliyet, 6325 sayılı Kanun’un 17/1-c maddesi uyarınca sona ermiştir.`,
  endedTogether:
    'Taraflar, {{processEndDate}} tarihinde sürece birlikte son vermiş ve faaliyet 6325 sayılı Kanun’un 17/1-ç ' +
    'maddesi uyarınca sona ermiştir.',
  periodOver:
    'Görevlendirme tarihinden itibaren işleyen {{periodWeeks}} haftalık süre[[, {{grantedWeeks}} haftalık ' +
    'uzatmayla birlikte,]] {{statutoryDeadline}} tarihinde dolmuştur. Bu süre içinde anlaşmaya ' +
    'varılamadığından faaliyet, {{periodReferences}} uyarınca arabulucu tarafından resen sona erdirilmiştir.',
  unfit:
    'Uyuşmazlığın arabuluculuğa elverişli olmadığı tespit edilmiş ve faaliyet 6325 sayılı Kanun’un 17/1-d ' +
    'maddesi uyarınca sona ermiştir. Gerekçe: {{unfitnessGround}}.',
  mistakenEntry:
    'Başvurunun sehven kaydedildiği anlaşılmış ve faaliyet bu sebeple sona erdirilmiştir. Kayıttaki hata: ' +
    '{{entryMistake}}.',
  duplicateEntry:
    'Aynı taraflar ve aynı uyuşmazlık için daha önce {{earlierFile}} numaralı dosyada başvuru yapıldığı ' +
    'anlaşılmış ve faaliyet mükerrer kayıt sebebiyle sona erdirilmiştir.',
};

const groundOptions = (kind: FileKind) => GROUNDS_BY_KIND[kind].map((ground) => GROUND_NAMES[ground]);

const grounds = GROUNDS.map((ground): ClauseTemplate => ({
  key: ground,
  title: 'Sona erme sebebi',
  when: [groundIs(ground)],
  text: STATEMENTS[ground],
}));

const claims = FILE_KINDS.map((kind): ClauseTemplate => ({
  key: `${kind}Claims`,
  title: 'Talepler',
  when: [chosen('fileKind', kind), empty('unpaidGround')],
  asks: [GROUND_KEYS[kind]],
  text: 'Aşağıdaki {{disputedClaims|talep|taleplerin hiçbiri}} hakkında ANLAŞMAYA VARILAMAMIŞTIR:\n{{disputedClaims}}',
}));

/** A record of a mistaken entry must not read as one that lets the applicant sue. */
const claimsNotTakenUp: ClauseTemplate = {
  key: 'claimsNotTakenUp',
  title: 'Talepler',
  when: [filled('unpaidGround')],
  text: 'Süreç, aşağıdaki {{disputedClaims|talep|talepler}} yönünden bu sebeple sona ermiştir:\n{{disputedClaims}}',
};

/** The record states the rule. Whether an excuse is valid, and so whether the rule bites, is for the court. */
const absenceRules: ClauseTemplate[] = [
  {
    key: 'halfCosts',
    title: 'Katılmamanın sonucu',
    when: [chosen('absenceRule', 'halfCosts')],
    text: `{{absenceReferences}} uyarınca, ${HALF_COSTS_RULE}.`,
  },
  {
    key: 'ownCosts',
    title: 'Katılmamanın sonucu',
    when: [chosen('absenceRule', 'ownCosts')],
    text: `{{absenceReferences}} uyarınca, her ${OWN_COSTS_RULE}.`,
  },
  {
    key: 'excuse',
    title: 'Mazeret',
    when: [filled('excusedParties'), filled('absenceRule')],
    text: 'Bildirilen mazeretin geçerli olup olmadığını mahkeme değerlendirir.',
  },
  { key: 'consumer', title: 'Tüketici', when: [IN_CONSUMER], asks: ['consumer'], text: CONSUMER_EXEMPTION },
];

export const noAgreement: ClauseSet = {
  key: 'noAgreement',
  placeholders: {
    preconditionGround: {
      kind: 'choice',
      label: 'Anlaşamama sebebi',
      options: groundOptions('precondition'),
    },
    voluntaryGround: { kind: 'choice', label: 'Anlaşamamanın sebebi', options: groundOptions('voluntary') },
    unreachedParties: { kind: 'party', label: 'Ulaşılamayan taraf' },
    unfitnessGround: {
      kind: 'text',
      label: 'Elverişli olmama gerekçesi',
      options: ['tarafların uyuşmazlık konusu üzerinde serbestçe tasarruf edememesi'],
    },
    entryMistake: { kind: 'text', label: 'Kayıttaki hata' },
    earlierFile: { kind: 'text', label: 'Önceki başvurunun dosya numarası' },
    endingGround: { kind: 'choice', label: 'Sona erme hâli', options: GROUNDS, computed: true },
    statutoryDeadline: { kind: 'date', label: 'Yasal sürenin son günü', computed: true },
    grantedWeeks: { kind: 'count', label: 'Kullanılan uzatma (hafta)', computed: true },
    absentParties: { kind: 'party', label: 'İlk toplantıya gelmeyen taraflar', computed: true },
    excusedParties: { kind: 'party', label: 'Mazeret bildiren taraflar', computed: true },
    unpaidGround: { kind: 'choice', label: 'Ücret ödenmeyen hâl', options: GROUNDS, computed: true },
    absenceRule: {
      kind: 'choice',
      label: 'Katılmama kuralı',
      options: ['halfCosts', 'ownCosts'],
      computed: true,
    },
    absenceReferences: { kind: 'text', label: 'Katılmama kuralının dayanağı', computed: true },
  },
  clauses: onlyWhen(outcomeIs('noAgreement'), [
    ...grounds,
    ...claims,
    claimsNotTakenUp,
    ...onlyWhen(IN_PRECONDITION, onlyWhen(groundIs('absence'), absenceRules)),
  ]),
};
