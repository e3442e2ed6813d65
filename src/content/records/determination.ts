import type { ClauseSet } from '../templates/template';
import { filled } from './conditions';

export const determination: ClauseSet = {
  key: 'determination',
  placeholders: {
    mediatorName: { kind: 'text', label: 'Arabulucunun adı', computed: true },
    mediatorRegistryNo: { kind: 'text', label: 'Arabulucunun sicil numarası', computed: true },
    impartialityDisclosure: {
      kind: 'text',
      label: 'Tarafsızlığa ilişkin açıklama',
      hint: 'Örnek: Arabulucu, başvurucunun vekiliyle 2019 yılına kadar aynı büroda çalışmıştır.',
    },
  },
  clauses: [
    {
      key: 'choice',
      title: 'Arabulucunun seçilmesi',
      text:
        'Yukarıda adları yazılı taraflar, gösterilen uyuşmazlığın çözümü için kendi istekleriyle arabulucuya ' +
        'başvurmak konusunda anlaşmış; arabulucular siciline {{mediatorRegistryNo}} numarayla kayıtlı ' +
        '{{mediatorName}} adlı arabulucuyu birlikte seçmiştir.',
    },
    {
      key: 'pendingSuit',
      title: 'Görülmekte olan dava',
      when: [filled('suitCourt')],
      text:
        'Uyuşmazlık hakkında {{suitCourt}} nezdinde {{suitDocketNo}} esas sayılı dava görülmektedir. Taraflar ' +
        'birlikte arabulucuya başvuracaklarını mahkemeye beyan ederse yargılama, 6325 sayılı Kanun’un 15/5. ' +
        'maddesi uyarınca üç ayı geçmemek üzere ertelenir.',
    },
    {
      key: 'impartiality',
      title: 'Tarafsızlık açıklaması',
      optional: true,
      text:
        'Arabulucu, 6325 sayılı Kanun’un 9/2. maddesi uyarınca, tarafsızlığından şüphe edilmesine yol ' +
        'açabilecek şu hâli taraflara açıklamıştır: {{impartialityDisclosure}}. Taraflar, bu açıklamaya rağmen ' +
        'arabulucunun görevi üstlenmesini birlikte talep etmiştir.',
    },
    {
      key: 'acceptance',
      title: 'Görevin kabulü',
      text: 'Arabulucu; özenle, tarafsız biçimde ve şahsen yerine getirmek üzere görevi kabul etmiştir.',
    },
  ],
};
