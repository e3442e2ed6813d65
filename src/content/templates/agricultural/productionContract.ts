import type { ClauseSet } from '../template';

/** The base of the contract-farming sub-topics. */
export const productionContract: ClauseSet = {
  key: 'productionContract',
  placeholders: {
    producer: { kind: 'party', label: 'Üretici', capacities: ['üretici'] },
    buyer: { kind: 'party', label: 'Alıcı', capacities: ['alıcı'] },
    productionContractNo: {
      kind: 'text',
      label: 'Üretim sözleşmesinin kayıt numarası',
      hint: 'Bakanlığın kayıt sistemindeki numara. Sözleşme kayıtlı değilse boş bırakın.',
    },
    product: { kind: 'text', label: 'Sözleşme konusu ürün', hint: 'Örnek: sanayilik domates' },
    season: { kind: 'text', label: 'Üretim dönemi', hint: 'Örnek: 2026 veya 2026–2027' },
    productionSite: {
      kind: 'text',
      label: 'Üretim yeri',
      hint: 'İl, ilçe, mahalle veya köy ile ada ve parseli ya da işletme numarasını yazın.',
    },
    contractQuantity: {
      kind: 'text',
      label: 'Sözleşmedeki ürün miktarı',
      hint: 'Birim fiyatın ölçü birimiyle yazın. Fiyat kilogram başınaysa: 400.000 kg',
    },
    unitPrice: { kind: 'money', label: 'Sözleşmedeki birim fiyat' },
  },
  clauses: [
    {
      key: 'contract',
      title: 'Tarımsal üretim sözleşmesi',
      text:
        '{{producer|Üretici|Üreticiler}} {{producer}} ile {{buyer|alıcı|alıcılar}} {{buyer}} arasındaki ' +
        'uyuşmazlık, {{contractDate}} tarihli[[ ve {{productionContractNo}} kayıt numaralı]] tarımsal ' +
        'üretim sözleşmesinden doğmuştur. Sözleşmenin konusu, {{season}} üretim döneminde ' +
        '{{contractQuantity}} {{product}} üretilmesi ve {{unitPrice}} birim fiyatla satılmasıdır. Üretim ' +
        'yeri: {{productionSite}}.',
      note:
        '5488 sayılı Kanun’un 13. maddesi yalnız sözleşmeli üretimi kapsar. Önceden yapılmış bir üretim ' +
        'sözleşmesi yoksa uyuşmazlık olağan bir satıştır; dosyanın türünü gözden geçirin.',
    },
  ],
};
