import type { SubTopic } from '../template';
import { neighbouring } from './neighbouring';

export const condoDues: SubTopic = {
  key: 'condoDues',
  name: 'Aidat ve ortak gider alacağı',
  shortName: 'Aidat alacağı',
  base: neighbouring,
  claims: ['aidat ve ortak gider alacağı'],
  articles: 'KMK 20, 22, 35, 37, 38',
  conflicts: [],
  placeholders: {
    duesItems: {
      kind: 'items',
      label: 'Ödenmemiş aidat ve ortak giderler',
      columns: [
        { key: 'period', label: 'Dönem', kind: 'text' },
        { key: 'basis', label: 'İşletme projesi veya kurul kararı', kind: 'text' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
    delayCompensation: {
      kind: 'choice',
      label: 'İşlemiş gecikme tazminatı',
      options: ['dahil', 'vazgeçildi'],
    },
    managerAuthority: {
      kind: 'text',
      label: 'Yöneticiye yetki veren karar',
      hint: 'Örnek: kat malikleri kurulunun 12.12.2026 tarihli ve 4 sayılı kararı',
    },
    tenantDuesPart: { kind: 'money', label: 'Aidatın kiracıya düşen kısmı' },
  },
  clauses: [
    {
      key: 'dues',
      title: 'Ortak gider borcu',
      text:
        '{{responsibleProperty}} taşınmaza düşen ve ödenmemiş olan ortak gider ve avans payları (aidat), ' +
        'dönemleri ve dayanaklarıyla şöyledir:\n' +
        '{{duesItems}}\n' +
        'Tabloda yer almayan dönemlerin payları bu anlaşmanın dışındadır.',
    },
    {
      key: 'payment',
      title: 'Ortak gider borcunun ödenmesi',
      text:
        '{{condoDuesPayer.titled}}, ortak gider borcunun toplamı olan {{condoDuesTotal}} tutarını, kat malikleri ' +
        'adına hareket eden {{condoDuesPayee.dative}} {{condoDuesTerms}} ödemeyi kabul ve taahhüt eder.',
      pay: {
        debt: 'ortak gider borcu',
        amounts: ['duesItems'],
        payer: 'responsibleParty',
        payee: 'affectedParty',
      },
      asks: ['delayCompensation'],
      note: 'Yöneticinin kişisel hesabını değil, yönetim adına açılmış hesabı yazın.',
    },
    {
      key: 'delayIncluded',
      title: 'İşlemiş gecikme tazminatı',
      text:
        'Ortak gider borcu için bu belgenin tarihine kadar işlemiş gecikme tazminatı, ödenecek toplamın ' +
        'içindedir; ayrıca istenemez.',
      when: [{ key: 'delayCompensation', is: ['dahil'] }],
    },
    {
      key: 'delayWaived',
      title: 'İşlemiş gecikme tazminatından vazgeçme',
      text:
        '{{condoDuesPayee.titled}}, ortak gider borcu için bu belgenin tarihine kadar işlemiş gecikme ' +
        'tazminatından kat malikleri adına vazgeçmiştir.',
      when: [{ key: 'delayCompensation', is: ['vazgeçildi'] }],
      note: 'Alacak kat maliklerinindir; kurul kararı vazgeçme yetkisini de açıkça içermelidir.',
    },
    {
      key: 'laterDelay',
      title: 'Ortak gider borcunda yeni gecikme',
      text:
        'Ortak gider borcunun bu belgedeki vadesinde ödenmeyen kısmına, gecikilen günler için 634 sayılı ' +
        'Kat Mülkiyeti Kanunu’nun 20. maddesindeki gecikme tazminatı uygulanır. Bu tazminat, ortak gider ' +
        'borcu bakımından temerrüt faizinin yerini alır.',
    },
    {
      key: 'authority',
      title: 'Kat malikleri adına anlaşma yetkisi',
      text:
        '{{condoDuesPayee.titled}}, kat malikleri adına arabuluculuğa katılma ve bu anlaşmayı yapma ' +
        'yetkisini şu karardan almaktadır: {{managerAuthority}}.',
      note:
        'Karar defterinin ilgili sayfasının örneğini belgeye ekleyin. Yöneticinin aidat toplama görevi, ' +
        'sulh olma yetkisini kendiliğinden içermez (KMK 35, 38).',
    },
    {
      key: 'tenantPart',
      title: 'Ortak gider borcunun kiracıya düşen kısmı',
      text:
        'Bağımsız bölümü kiracı olarak kullanan {{tenant}}, ortak gider borcunun {{tenantDuesPart}} ' +
        'tutarındaki kısmını, kat malikiyle birlikte müteselsilen sorumlu olarak, bu borç için belirlenen ' +
        'vadede aynı hesaba ödemeyi kabul ve taahhüt eder.\n' +
        '634 sayılı Kat Mülkiyeti Kanunu’nun 22. maddesi uyarınca bu sorumluluk ödenmesi gereken kira ' +
        'miktarıyla sınırlıdır. Yapılan ödeme hem ortak gider borcundan hem kira borcundan düşülür.',
      optional: true,
      note: 'Kiracı belgeye taraf olup imzalamadıkça bu madde onu bağlamaz.',
    },
  ],
};
