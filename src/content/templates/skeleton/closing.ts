import type { ClauseSet } from '../template';

export const closing: ClauseSet = {
  key: 'closing',
  placeholders: {
    agreementDate: { kind: 'date', label: 'Belgenin düzenlendiği tarih' },
    agreementPlace: { kind: 'text', label: 'Belgenin düzenlendiği yer' },
    copyCount: { kind: 'count', label: 'Nüsha sayısı' },
    annexes: {
      kind: 'items',
      label: 'Belgenin ekleri',
      columns: [{ key: 'annex', label: 'Ek', kind: 'text' }],
    },
  },
  clauses: [
    {
      key: 'copies',
      title: 'Nüshalar ve imza',
      asks: ['agreementPlace'],
      text:
        'Bu belge {{agreementDate}} tarihinde {{copyCount}} nüsha olarak düzenlenmiş; okunup içeriğinin ' +
        'tarafların iradesine uygun olduğu görüldükten sonra aşağıda adı yazılı kişilerce imzalanmıştır. Bir ' +
        'nüsha arabulucuda kalır, diğerleri taraflara verilir.[[ Aşağıdaki {{annexes|ek|ekler}} bu belgenin ' +
        'ayrılmaz parçasıdır:\n{{annexes}}]]',
    },
  ],
};
