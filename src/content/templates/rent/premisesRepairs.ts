import type { SubTopic } from '../template';
import { lease } from './lease';

export const premisesRepairs: SubTopic = {
  key: 'premisesRepairs',
  name: 'Kiralananda ayıp, onarım ve masraflar',
  shortName: 'Ayıp ve onarım',
  base: lease,
  claims: ['kiralanandaki ayıpların giderilmesi'],
  articles: 'TBK 301, 305, 306, 307, 321; İİK 30',
  conflicts: [],
  placeholders: {
    repairWorks: {
      kind: 'items',
      label: 'Kiraya verenin yapacağı onarımlar',
      columns: [
        { key: 'defect', label: 'Ayıp', kind: 'text' },
        { key: 'work', label: 'Yapılacak iş', kind: 'text' },
        { key: 'lastDay', label: 'Son gün', kind: 'date' },
      ],
    },
    setOffMonths: {
      kind: 'text',
      label: 'Masrafın düşüleceği kira ayları',
      hint: 'Örnek: Mart 2027 ve Nisan 2027',
    },
    reducedRent: { kind: 'money', label: 'İndirimli aylık kira' },
    tenantOutlay: { kind: 'money', label: 'Kiracının yaptığı masraf' },
    outlayMode: {
      kind: 'choice',
      label: 'Kiracının masrafının karşılanması',
      options: ['ödeme', 'kiradan mahsup'],
    },
    reductionFrom: { kind: 'date', label: 'Kira indiriminin ilk günü' },
    reductionTo: { kind: 'date', label: 'Kira indiriminin son günü' },
  },
  clauses: [
    {
      key: 'repairs',
      title: 'Kiralanandaki ayıpların giderilmesi',
      text:
        '{{landlord.titled}}, kiralananın aşağıda gösterilen ' +
        '{{repairWorks|ayıbını|ayıplarından her birini}}, karşısında yazılı işi son gününe kadar tekniğine ' +
        'uygun biçimde yaptırarak gidermeyi ve malzeme ile işçilik giderini karşılamayı kabul ve taahhüt ' +
        'eder:\n' +
        '{{repairWorks}}',
      note:
        'İşi yeri, ölçüsü ve malzemesiyle yazın. Süresinde yapılmayan işin giderini icra dairesi bu tanıma ' +
        'göre bilirkişiye hesaplatır (İİK 30).',
    },
    {
      key: 'access',
      title: 'Onarım için kiralanana giriş',
      text:
        '{{tenant.titled}}, onarım bitinceye kadar {{landlord|kiraya verenin|kiraya verenlerin}} ve işi ' +
        'yapacak kişilerin kiralanana girip çalışmasına şu gün ve saatlerde izin vermeyi kabul ve taahhüt ' +
        'eder: {{accessTimes}}.',
    },
    {
      key: 'reduction',
      title: 'Ayıp sebebiyle kira indirimi',
      text:
        'Kiralanan için ödenecek aylık bedel, {{reductionFrom}} ile {{reductionTo}} tarihleri arasında, bu ' +
        'günler dahil, ayıp sebebiyle {{reducedRent}} olarak uygulanır. İndirim bu sürenin sonunda ' +
        'kendiliğinden kalkar ve sonraki artışların hesabında dikkate alınmaz.',
      optional: true,
    },
    {
      key: 'outlayRefund',
      title: 'Kiracının masrafının ödenmesi',
      text:
        '{{premisesRepairsPayer.titled}}, {{tenant|kiracının|kiracıların}} kiralananda yaptırdığı onarım ve ' +
        'iyileştirmelerin karşılığı olarak {{premisesRepairsTotal}} tutarını {{premisesRepairsPayee.dative}} ' +
        '{{premisesRepairsTerms}} ödemeyi kabul ve taahhüt eder. Karşılığı ödenen iyileştirmeler kiralananda ' +
        'kalır.',
      optional: true,
      pay: {
        debt: 'kiralanana yapılan masraf',
        amounts: ['tenantOutlay'],
        payer: 'landlord',
        payee: 'tenant',
      },
      when: [{ key: 'outlayMode', is: ['ödeme'] }],
    },
    {
      key: 'outlaySetOff',
      title: 'Kiracının masrafının kiradan mahsubu',
      text:
        '{{tenant.titled}} tarafından kiralananın onarımı ve iyileştirilmesi için yapılan {{tenantOutlay}} ' +
        'tutarındaki masraf, tükeninceye kadar sırasıyla şu ayların kirasından düşülür: {{setOffMonths}}. ' +
        'Bu ayların kirası, düşülen tutar kadar ödenmiş sayılır; kiradan düşülen masraf ayrıca istenemez.',
      optional: true,
      when: [{ key: 'outlayMode', is: ['kiradan mahsup'] }],
    },
  ],
};
