import type { ClauseSet } from '../template';

export const commercialBase: ClauseSet = {
  key: 'commercialBase',
  placeholders: {
    contractDescription: {
      kind: 'text',
      label: 'Ticari ilişkinin konusu',
      hint: 'Örnek: ambalaj malzemesi tedariki',
    },
    contractDate: { kind: 'date', label: 'Sözleşme tarihi' },
    vatBasis: { kind: 'choice', label: 'Tutarlarda KDV', options: ['KDV dahil', 'KDV hariç'] },
    signatories: {
      kind: 'items',
      label: 'Şirketler adına imzalayanlar',
      columns: [
        { key: 'party', label: 'Temsil edilen', kind: 'party' },
        { key: 'name', label: 'İmzalayan', kind: 'text' },
        {
          key: 'authority',
          label: 'Yetkinin dayanağı',
          kind: 'text',
          options: ['imza sirküleri', 'vekâletname', 'yönetim kurulu kararı', 'ticaret sicili yetki belgesi'],
        },
      ],
    },
  },
  clauses: [
    {
      key: 'relationship',
      title: 'Ticari ilişki',
      text:
        'Uyuşmazlık, konusu {{contractDescription}} olan ticari ilişkiden doğmuştur.[[ Bu ilişkinin ' +
        'dayandığı sözleşme {{contractDate}} tarihlidir.]]\n' +
        'Tarafların birbirine ödeyeceği tutarlardan katma değer vergisine tabi olanlar, bu belgede ' +
        '{{vatBasis}} olarak yazılmıştır.',
      note:
        'Tutarlar KDV hariç yazılırsa belgede görünmeyen vergi bu belgeyle tahsil edilemez. Vergi de ' +
        'tahsil edilecekse tutarları KDV dahil yazın.',
    },
    {
      key: 'signatories',
      title: 'Temsil ve imza yetkisi',
      when: [{ key: 'legalEntityParties', filled: true }],
      text:
        'Bu belgeyi tüzel kişi adına imzalayan {{signatories|kişi ve yetkisinin|kişiler ve yetkilerinin}} ' +
        'dayanağı aşağıda gösterilmiştir:\n' +
        '{{signatories}}\n' +
        'Adı {{signatories|geçen|geçenler}}, bu anlaşmayı yapma yetkisinin imza tarihinde sürdüğünü beyan ' +
        'eder.',
      note:
        'İmza sirkülerinde birlikte imza veya tutar sınırı olup olmadığına bakın; birlikte imzada her ' +
        'yetkiliyi ayrı satıra yazın.',
    },
  ],
};
