import type { SubTopic } from '../template';
import { employment } from './employment';

export const employerClaims: SubTopic = {
  key: 'employerClaims',
  name: 'İşveren alacakları',
  base: employment,
  claims: ['işverenin iş ilişkisinden doğan alacakları'],
  articles: '4857 md. 17; TBK 144, 400, 407, 420, 439; İİK 24',
  conflicts: [],
  placeholders: {
    employerItems: {
      kind: 'items',
      label: 'İşverenin alacak kalemleri',
      columns: [
        {
          key: 'claim',
          label: 'Alacak kalemi',
          kind: 'text',
          options: ['ihbar tazminatı', 'avans iadesi', 'eğitim gideri', 'zarar tazminatı'],
        },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    wageSetOff: { kind: 'money', label: 'Ücretle takas edilen tutar' },
    employerBalance: {
      kind: 'money',
      label: 'İşverene ödenecek bakiye',
      hint: 'İşverenin alacaklarının toplamından, varsa takas edilen tutarı düşün.',
    },
    employerProperty: {
      kind: 'items',
      label: 'İşverene geri verilecek eşya',
      hint: 'Eşyayı marka, model ve seri numarasıyla yazın.',
      columns: [
        { key: 'asset', label: 'Eşya', kind: 'text' },
        { key: 'value', label: 'Değer', kind: 'money' },
        { key: 'date', label: 'Son gün', kind: 'date' },
      ],
    },
  },
  clauses: [
    {
      key: 'items',
      title: 'İşverenin alacakları',
      text:
        '{{employee.titled}}, iş ilişkisi nedeniyle {{employer|işverene|işverenlere}} karşı doğan ' +
        'aşağıdaki {{employerItems|borcu|borçları}} kabul eder:\n' +
        '{{employerItems}}',
    },
    {
      key: 'payment',
      title: 'İşveren alacağının ödenmesi',
      pay: { debt: 'işveren alacağı', amounts: ['employerBalance'], payer: 'employee', payee: 'employer' },
      text:
        '{{employerClaimsPayer.titled}}, işveren alacağının ödenecek bakiyesi olan {{employerBalance}} tutarını ' +
        '{{employerClaimsPayee.dative}} {{employerClaimsTerms}} ödemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'setOff',
      title: 'Ücretle takasa rıza',
      optional: true,
      text:
        '{{employee.titled}}, işveren alacağının {{wageSetOff}} tutarındaki kısmının doğmuş ücret ' +
        'alacağıyla takas edilmesine açıkça rıza gösterir. Her iki alacak bu tutar kadar sona ermiştir. Bu ' +
        'belgede ödeneceği yazılı tutarlar takastan sonra kalandır; bunlardan yeniden indirim yapılamaz.',
      note:
        'Ücret, kural olarak ancak işçinin takas hakkı doğduktan sonra verdiği rızayla takas edilebilir ' +
        '(TBK 144, 407). Takas edilen tutarı, işverene ödenecek bakiyeden ve ücret kalemlerinden düşün.',
    },
    {
      key: 'property',
      title: 'İşverene ait eşyanın geri verilmesi',
      optional: true,
      text:
        '{{employee.titled}}, aşağıdaki eşyayı karşısında yazılı son güne kadar işyerinde ' +
        '{{employer|işverene|işverenlere}} geri vermeyi kabul ve taahhüt eder. İcra sırasında bulunamayan ' +
        'eşyanın tabloda yazılı değeri tahsil edilir.\n' +
        '{{employerProperty}}',
    },
  ],
};
