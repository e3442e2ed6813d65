import type { SubTopic } from '../template';
import { commonProperty } from './commonProperty';

export const useArrangement: SubTopic = {
  key: 'useArrangement',
  name: 'Ortaklığın sürdürülmesi ve kullanım düzeni',
  shortName: 'Kullanım düzeni',
  base: commonProperty,
  claims: ['ortak malın kullanımının ve yönetiminin düzenlenmesi'],
  articles: 'TMK 689, 693, 694, 695, 698',
  conflicts: ['partitionInKind', 'privateSale', 'auctionSale', 'condoConversion'],
  placeholders: {
    useAllocation: {
      kind: 'items',
      label: 'Kullanım düzeni',
      columns: [
        { key: 'party', label: 'Kullanacak malik', kind: 'party' },
        { key: 'use', label: 'Kullanacağı bölüm veya dönem', kind: 'text' },
      ],
    },
    propertyManager: { kind: 'party', label: 'Ortak malı yönetecek malik' },
    incomeCostRule: {
      kind: 'text',
      label: 'Ortak gelir ve giderlerin paylaşımı',
      options: [
        'bütün gelir ve giderler maliklere payları oranında aittir',
        'her malik kullandığı yerin gelirini alır ve giderini öder, diğer giderlere payı oranında katılır',
      ],
    },
    noPartitionUntil: { kind: 'date', label: 'Paylaşma istenmeyecek sürenin sonu' },
  },
  clauses: [
    {
      key: 'use',
      title: 'Kullanım düzeni',
      text:
        'Malikler, ortaklığı sürdürmek ve ortak malvarlığından aşağıdaki düzene göre yararlanmak konusunda ' +
        'oybirliğiyle anlaşmıştır:\n{{useAllocation}}\nHer malik, bu belgenin tarihinden başlayarak, başkasına ' +
        'ayrılan bölümde veya dönemde onun kullanımına engel olmamayı kabul ve taahhüt eder. Bu düzen taksim ' +
        'değildir; payları değiştirmez ve paylaşma isteme hakkını kendiliğinden sınırlamaz.',
    },
    {
      key: 'management',
      title: 'Yönetim, gelir ve giderler',
      text:
        '{{propertyManager.titled}}, ortak malvarlığının olağan yönetim işlerini yürütmeyi ve her takvim ' +
        'yılının hesabını ertesi yılın ocak ayı içinde diğer maliklere yazılı olarak vermeyi kabul ve ' +
        'taahhüt eder. Gelir ve giderler şöyle paylaşılır: {{incomeCostRule}}.\n' +
        'Her malikin, malı korumak için zorunlu veya ivedi olan işleri yapma yetkisi saklıdır.',
    },
    {
      key: 'noPartition',
      title: 'Paylaşma isteminin ertelenmesi',
      text:
        'Malikler, {{noPartitionUntil}} tarihine kadar paylaşma istememeyi ve ortaklığın giderilmesi ' +
        'davası açmamayı kabul ve taahhüt eder. Bu sınırlama o tarihte kendiliğinden kalkar. Taşınmazlar ' +
        'için 4721 sayılı Türk Medeni Kanunu’nun 698. maddesinin aradığı resmî şekildeki sözleşme ayrıca ' +
        'yapılır.',
      optional: true,
    },
    {
      key: 'registerNote',
      title: 'Kullanım düzeninin tapuya şerhi',
      text:
        'Malikler, kullanım ve yönetim düzeninin sonradan pay edinenleri de bağlaması için tapu kütüğüne ' +
        'şerh edilmesini kabul eder ve bu düzene ilişkin anlaşmadaki imzalarını başvurudan önce notere ' +
        'onaylatmayı taahhüt eder. {{registrationApplicant.titled}}, bu şerh için en geç ' +
        '{{registrationDate}} tarihinde tapu müdürlüğüne başvurmayı üstlenir.',
      optional: true,
      note:
        'İmzalar noterce onaylanmadan düzen tapuya şerh edilemez; şerh edilmeyen düzen sonraki paydaşları ' +
        'bağlamaz (TMK 689, 695).',
    },
  ],
};
