import type { SubTopic } from '../template';
import { neighbouring } from './neighbouring';
import { WORK_COLUMNS } from './workColumns';

export const condoDamage: SubTopic = {
  key: 'condoDamage',
  name: 'Su sızıntısı ve bağımsız bölüm zararı',
  shortName: 'Su sızıntısı ve zarar',
  base: neighbouring,
  claims: ['zararın kaynağının onarılması', 'bağımsız bölümdeki zararın tazmini'],
  articles: 'KMK 18, 19, 20, 23; İİK 30',
  conflicts: [],
  placeholders: {
    damageSource: {
      kind: 'text',
      label: 'Zararın kaynağı',
      hint: 'Örnek: 9 numaralı bağımsız bölümün banyo giderindeki kaçak',
    },
    sourceWorks: { kind: 'items', label: 'Zararın kaynağındaki onarımlar', columns: WORK_COLUMNS },
    unitDamageItems: {
      kind: 'items',
      label: 'Bağımsız bölümdeki zararlar',
      columns: [
        { key: 'damage', label: 'Zarar', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'damage',
      title: 'Bağımsız bölümdeki zarar ve kaynağı',
      text:
        'Taraflar zararın kaynağını şöyle saptamıştır: {{damageSource}}. Bu sebeple ' +
        '{{affectedParty.titled}}, bağımsız {{affectedParty|bölümünde|bölümlerinde}} aşağıdaki zarara ' +
        'uğramıştır:\n' +
        '{{unitDamageItems}}',
      note:
        'Kaynak çatı veya ana boru gibi bir ortak yer ya da tesisse onarım ortak giderdir (KMK 20); ' +
        'yöneticiyi de taraf olarak ekleyin.',
    },
    {
      key: 'sourceRepair',
      title: 'Zararın kaynağının onarılması',
      text:
        'Aşağıda onarımı yapacağı gösterilen taraf, üstlendiği işi zararın yinelenmesini önleyecek ' +
        'biçimde, tekniğine uygun olarak son gününe kadar bitirmeyi kabul ve taahhüt eder:\n' +
        '{{sourceWorks}}\n' +
        'Açılan duvar, tavan ve döşemenin kapatılması onarıma dahildir. Onarımın giderini, tabloda başkası ' +
        'gösterilmedikçe onarımı yapacak taraf karşılar.',
    },
    {
      key: 'access',
      title: 'Bağımsız bölümlere giriş',
      text:
        'Taraflar; inceleme, onarım ve onarım sonrası kontrol için, maliki oldukları veya kullandıkları ' +
        'bağımsız bölümlere şu gün ve saatlerde girilmesine izin vermeyi ve çalışmalara katlanmayı kabul ' +
        've taahhüt eder: {{accessTimes}}.',
      note:
        'Bölümde oturanlar da girişe izin vermek zorundadır (KMK 23); ancak belge, onu imzalamayan kişiye ' +
        'karşı icraya konulamaz.',
    },
    {
      key: 'compensation',
      title: 'Bağımsız bölümdeki zararın tazmini',
      text:
        '{{condoDamagePayer.titled}}, bağımsız bölümde bu belgenin tarihine kadar oluşan zararın tazminatı ' +
        'olarak {{condoDamageTotal}} tutarını {{condoDamagePayee.dative}} {{condoDamageTerms}} ödemeyi kabul ve ' +
        'taahhüt eder. Bu ödeme, zararın kaynağını onarma borcunu ortadan kaldırmaz.',
      pay: {
        debt: 'bağımsız bölüm zararı',
        amounts: ['unitDamageItems'],
        payer: 'responsibleParty',
        payee: 'affectedParty',
      },
    },
  ],
};
