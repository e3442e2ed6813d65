import type { ClauseSet } from '../template';

/** The base of the sub-topics between a landlord and a tenant. */
export const lease: ClauseSet = {
  key: 'lease',
  placeholders: {
    landlord: { kind: 'party', label: 'Kiraya veren', capacities: ['kiraya veren', 'yeni malik'] },
    tenant: { kind: 'party', label: 'Kiracı', capacities: ['kiracı', 'ortakçı'] },
    premisesAddress: {
      kind: 'text',
      label: 'Kiralananın adresi',
      oftenFrom: 'tenant',
      hint: 'İcra memurunun bulabileceği açıklıkta, kapı ve daire numarasıyla yazın.',
    },
    leaseKind: { kind: 'choice', label: 'Kiralananın türü', options: ['konut', 'çatılı işyeri', 'diğer'] },
    leaseStartDate: { kind: 'date', label: 'Kira başlangıç tarihi' },
    currentRent: { kind: 'money', label: 'Mevcut aylık kira' },
    leaseEndDate: { kind: 'date', label: 'Kiranın sona erme tarihi' },
    rentDay: { kind: 'count', label: 'Aylık bedelin ödeme günü', hint: 'Ayın kaçıncı günü? Örnek: 5' },
    rentIban: { kind: 'iban', label: 'Aylık bedelin ödeneceği hesap' },
    accessTimes: { kind: 'text', label: 'Giriş gün ve saatleri', hint: 'Örnek: hafta içi 09.00–18.00' },
  },
  clauses: [
    {
      key: 'lease',
      title: 'Kira ilişkisi',
      text:
        '{{landlord|Kiraya veren|Kiraya verenler}} {{landlord}} ile {{tenant|kiracı|kiracılar}} {{tenant}} ' +
        'arasındaki uyuşmazlık, {{premisesAddress}} adresindeki taşınmaza (kiralanan) ilişkin ' +
        '{{leaseStartDate}} başlangıç tarihli kira sözleşmesinden doğmuştur. Bu anlaşmadan önce uygulanan ' +
        'son aylık kira bedeli {{currentRent}} tutarındadır.',
      asks: ['leaseKind'],
      note:
        'Sözleşmedeki bütün kiracılar ve kiraya verenler belgeye taraf olmalıdır. Kiralananı sonradan ' +
        'edinen kişi kiraya veren olarak yazılır (TBK 310).',
    },
    {
      key: 'homeOrBusinessLease',
      title: 'Kiralananın kullanım amacı',
      text:
        'Kiralanan {{leaseKind}} olarak kiraya verilmiştir; kira ilişkisi, 6098 sayılı Türk Borçlar ' +
        'Kanunu’nun konut ve çatılı işyeri kiralarına ilişkin hükümlerine tabidir.',
      when: [{ key: 'leaseKind', is: ['konut', 'çatılı işyeri'] }],
    },
    {
      key: 'otherLease',
      title: 'Kiralananın niteliği',
      text:
        'Kiralanan konut veya çatılı işyeri niteliğinde değildir; kira ilişkisi, 6098 sayılı Türk Borçlar ' +
        'Kanunu’nun kira sözleşmesine ilişkin genel hükümlerine tabidir.',
      when: [{ key: 'leaseKind', is: ['diğer'] }],
    },
  ],
};
