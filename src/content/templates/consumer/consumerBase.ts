import { CAPACITIES_BY_TYPE } from '../../../domain/capacity';
import type { ClauseSet } from '../template';

export const consumerBase: ClauseSet = {
  key: 'consumerBase',
  placeholders: {
    consumer: { kind: 'party', label: 'Tüketici', capacities: ['tüketici'] },
    businessParties: {
      kind: 'party',
      label: 'Tüketicinin karşısındaki taraflar',
      capacities: CAPACITIES_BY_TYPE.consumer.filter((capacity) => capacity !== 'tüketici'),
    },
    // Not all of the business parties, or a lender or an importer in the file would undertake the seller's duties.
    trader: {
      kind: 'party',
      label: 'Satıcı veya sağlayıcı',
      capacities: ['satıcı', 'sağlayıcı', 'paket tur düzenleyicisi'],
      defaultFrom: 'businessParties',
    },
    purchaseDescription: {
      kind: 'text',
      label: 'Alınan mal veya hizmet',
      hint: 'Malı marka, model ve seri numarasıyla; hizmeti kapsamıyla yazın.',
    },
    purchaseDate: { kind: 'date', label: 'Tüketici sözleşmesinin tarihi' },
    purchaseRef: {
      kind: 'text',
      label: 'Fatura veya sipariş numarası',
      hint: 'Fatura veya sipariş yoksa sözleşmenin numarası.',
    },
    pricePaid: {
      kind: 'money',
      label: 'Tüketicinin ödediği bedel',
      hint: 'Bugüne kadar ödenen toplam. Yazılmayacaksa boş bırakın.',
    },
  },
  clauses: [
    {
      key: 'purchase',
      title: 'Tüketici işlemi',
      text:
        '{{consumer.titled}} ile {{businessParties.titled}} arasındaki uyuşmazlık, konusu ' +
        '{{purchaseDescription}} olan {{purchaseDate}} tarihli sözleşmeden doğmuştur[[ (belge no: ' +
        '{{purchaseRef}})]].[[ {{consumer|Tüketici|Tüketiciler}}, bu belgenin tarihine kadar sözleşme için ' +
        '{{pricePaid}} ödemiştir.]]',
    },
  ],
};
