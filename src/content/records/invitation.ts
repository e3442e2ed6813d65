import type { ClauseSet } from '../templates/template';
import { filled, IN_CONSUMER, IN_LABOUR } from './conditions';
import { CONSUMER_EXEMPTION, HALF_COSTS_RULE, OWN_COSTS_RULE, PRECONDITION_RULES } from './preconditionRules';

const APPLICATION = '{{bureauName}} nezdinde[[ {{applicationDate}} tarihinde]]';
const ASSIGNMENT =
  'başvuru üzerine, arabulucular siciline {{mediatorRegistryNo}} numarayla kayıtlı arabulucu olarak ' +
  '{{assignmentDate}} tarihinde görevlendirildim.';

/**
 * All of a file's letters share one draft. Each `invited…` placeholder holds those whom a letter goes to, so a letter
 * has the clauses for its own addressee, and the draft has those for all of them.
 */
export const invitation: ClauseSet = {
  key: 'invitation',
  placeholders: {
    invitedApplicants: { kind: 'party', label: 'Davet edilen başvurucu', computed: true },
    invitedRespondents: { kind: 'party', label: 'Davet edilen karşı taraf', computed: true },
    invitedClients: { kind: 'party', label: 'Davet edilen avukatın müvekkili', computed: true },
    invitedCompanies: { kind: 'party', label: 'Davet edilen şirket', computed: true },
    invitedPublicBodies: { kind: 'party', label: 'Davet edilen idare', computed: true },
    invitedUnderSanction: { kind: 'party', label: 'Katılmama kuralına tabi davetli', computed: true },
    applicantParties: { kind: 'party', label: 'Başvuruyu yapan taraf', computed: true },
    bureauName: { kind: 'text', label: 'Arabuluculuk bürosunun adı', computed: true },
    applicationDate: { kind: 'date', label: 'Büroya başvuru tarihi', computed: true },
    assignmentDate: { kind: 'date', label: 'Görevlendirme tarihi', computed: true },
    meetingArrangements: { kind: 'text', label: 'İlk toplantının zamanı ve yeri', computed: true },
    periodWeeks: { kind: 'count', label: 'Yasal süre (hafta)', computed: true },
    extensionWeeks: { kind: 'count', label: 'En uzun uzatma (hafta)', computed: true },
    periodReferences: { kind: 'text', label: 'Yasal sürenin dayanağı', computed: true },
  },
  clauses: [
    {
      key: 'toApplicant',
      title: 'Giriş (başvurucuya)',
      when: [filled('invitedApplicants')],
      text: `Yukarıda gösterilen uyuşmazlık için ${APPLICATION} yaptığınız ${ASSIGNMENT}`,
    },
    {
      key: 'toRespondent',
      title: 'Giriş (karşı tarafa)',
      when: [filled('invitedRespondents')],
      text:
        'Karşı taraf olarak gösterildiğiniz yukarıdaki uyuşmazlık için {{applicantParties}} tarafından ' +
        `${APPLICATION} yapılan ${ASSIGNMENT}`,
    },
    {
      key: 'toLawyer',
      title: 'Giriş (avukata)',
      when: [filled('invitedClients')],
      text:
        '{{invitedClients|Müvekkiliniz|Müvekkilleriniz}} {{invitedClients}}, yukarıda gösterilen uyuşmazlığın ' +
        `tarafıdır. Bu uyuşmazlık için {{applicantParties}} tarafından ${APPLICATION} yapılan ${ASSIGNMENT}`,
    },
    {
      key: 'meeting',
      title: 'Davet',
      text:
        'Sizi, {{meetingArrangements}} yapılacak ilk toplantıya davet ediyorum. Bu zaman size uygun değilse, ' +
        'başka bir zaman belirleyebilmemiz için toplantıdan önce benimle iletişime geçmenizi rica ederim.',
    },
    {
      key: 'mediation',
      title: 'Arabuluculuk nedir',
      text:
        'Arabuluculuk, tarafların tarafsız ve bağımsız bir arabulucunun yardımıyla kendi çözümlerini aradığı ' +
        'bir süreçtir. Arabulucu karar vermez; anlaşıp anlaşmamak tarafların iradesine bağlıdır. Görüşmeler ' +
        'gizlidir; ileri sürülen teklif ve kabuller davada delil olarak kullanılamaz. Bu yol, uyuşmazlığın daha ' +
        'kısa sürede, daha az masrafla ve ilişkiler korunarak çözülmesine imkân verir.',
    },
    {
      key: 'whoAttends',
      title: 'Katılım ve belgeler',
      text:
        'Taraflar toplantıya bizzat, kanuni temsilcileri veya avukatları aracılığıyla ya da onlarla birlikte ' +
        'katılabilir. Katılanların kimlik belgesini, kanuni temsilcilerin temsil belgesini, avukatların ise ' +
        'alternatif uyuşmazlık çözüm yollarına başvurma yetkisini içeren vekâletnameyi hazır bulundurması ' +
        'gerekir.',
    },
    {
      key: 'company',
      title: 'Şirketin temsili (şirkete)',
      when: [filled('invitedCompanies')],
      text: 'Tüzel kişi adına katılacak yetkilinin imza sirkülerini veya yetki belgesini sunması gerekir.',
    },
    {
      key: 'publicBody',
      title: 'İdarenin temsili (idareye)',
      when: [filled('invitedPublicBodies')],
      text:
        'İdareyi, 6325 sayılı Kanun’un 15/8. maddesi uyarınca, üst yöneticinin belirlediği iki üye ile hukuk ' +
        'birimi amirinden veya onun belirleyeceği bir avukat ya da hukuk müşavirinden oluşan komisyon temsil ' +
        'eder. Komisyon üyelerinin görevlendirme yazısını sunması gerekir.',
    },
    {
      key: 'authorisedEmployee',
      title: 'İşverenin temsili',
      when: [IN_LABOUR],
      text:
        'İşverenin yazılı belgeyle yetkilendirdiği çalışanı da işvereni temsil edebilir ve son tutanağı ' +
        'imzalayabilir; bu durumda yetki belgesinin sunulması gerekir.',
    },
    ...PRECONDITION_RULES,
    {
      key: 'sanction',
      title: 'Katılmamanın sonucu',
      when: [filled('invitedUnderSanction')],
      text: `{{absenceReferences}} uyarınca, ${HALF_COSTS_RULE}. Her ${OWN_COSTS_RULE}.`,
    },
    {
      key: 'consumerExemption',
      title: 'Tüketicinin katılmaması',
      when: [IN_CONSUMER],
      asks: ['consumer'],
      text: CONSUMER_EXEMPTION,
    },
    {
      key: 'closing',
      title: 'Kapanış',
      asks: ['recordDate'],
      text: 'Bu davet ve bilgilendirme, {{recordReferences}} uyarınca yapılmıştır.\nSaygılarımla.',
    },
  ],
};
