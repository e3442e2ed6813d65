import { calculated } from '../../../test/support/fees';
import { UNNAMED_PAYER } from '../../domain/fees/feeCase';
import { breakdownText } from './breakdownText';

test('the text gives the whole working', () => {
  const payers = [
    { ...UNNAMED_PAYER, name: 'Elif Örnek' },
    { ...UNNAMED_PAYER, name: 'Deneme A.Ş.', withholds: true },
  ];

  expect(breakdownText(calculated({ payers }), '2027/41')).toBe(`Arabuluculuk ücreti hesap dökümü
Dosya no: 2027/41
İşçi–işveren · Anlaşma · 2 taraf

Ücrete esas tutar
• Anlaşılan tutar: 100.000,00 TL (Tarife md. 5/2)

Tarifeye göre ücret
• 1. dilim: 7.000,00 TL (100.000,00 TL × %7 · Tarife md. 5/2)
• Tabana tamamlama: 5.000,00 TL (Taban 12.000,00 TL · Tarife md. 6/1)
• Asgari ücret: 12.000,00 TL

Kim öder
• Taraflar: 12.000,00 TL (Tarife md. 3/1)

Makbuz: Elif Örnek
Ücret payı 6.000,00 TL
• Brüt ücret: 6.000,00 TL
• KDV %20: +1.200,00 TL
• Tahsil edilecek: 7.200,00 TL

Makbuz: Deneme A.Ş.
Ücret payı 6.000,00 TL
• Brüt ücret: 6.000,00 TL
• Stopaj %20: −1.200,00 TL
• Net ücret: 4.800,00 TL
• KDV %20: +1.200,00 TL
• Tahsil edilecek: 6.000,00 TL

Genel toplam
KDV hariç, stopaj dahil
• Brüt ücret (taban uygulandı): 12.000,00 TL
• KDV %20: +2.400,00 TL
• Stopaj %20: −1.200,00 TL
• Tahsil edilecek toplam: 13.200,00 TL

2027 Yılı Arabuluculuk Asgari Ücret Tarifesi (29.12.2026 tarihli ve 33475 sayılı Resmî Gazete), bitiş tarihi 07.01.2027 olduğu için uygulandı (md. 7).
Tarife, tutarlara KDV’nin dahil olup olmadığını belirtmez. KDV ücrete eklendi.`);
});

const IN_2026 = { endDay: '2026-06-15' };
const FAILED = { kind: 'precondition', outcome: 'noAgreement' };

test.each([
  [
    'Tahliye: bir yıllık kiranın yarısı: 300.000,00 TL (600.000,00 TL ÷ 2 · Tarife md. 5/4)',
    { type: 'rent', eviction: true, evictionYearlyRent: 600_000_00 },
  ],
  ['12.000,00 TL altındaki anlaşmada ücret: 9.000,00 TL (Tarife md. 6/3)', { agreedAmount: 5_000_00 }],
  ['Birden çok arabulucu için %50 artış: 3.500,00 TL (Tarife md. 3/3)', { mediators: 2 }],
  ['1. dilim: 9.000,00 TL (100.000,00 TL × %9 · Tarife md. 3/3)', { ...IN_2026, mediators: 2 }],
  ['Seri uyuşmazlıkta dosya başına ücret: 6.000,00 TL (Tarife md. 7/4)', { ...IN_2026, serial: true }],
  [
    'Saat ücreti (en az iki saat): 4.520,00 TL (120 dakika, saati 2.260,00 TL · Tarife md. 7/3)',
    { ...IN_2026, ...FAILED },
  ],
  [
    'İki saati aşan süre: 1.000,00 TL (30 dakika, saati 2.000,00 TL · Tarife md. 5/3)',
    { ...FAILED, minutes: 150 },
  ],
  [
    'Ulaşılan ek taraflar: 600,00 TL (2 × 300,00 TL · Tarife md. 5/5)',
    { ...FAILED, payers: Array(4).fill(UNNAMED_PAYER) },
  ],
  ['Adalet Bakanlığı: 6.000,00 TL (7036 md. 3/14)', FAILED],
  ['Adalet Bakanlığı: 6.000,00 TL (6325 md. 18/A-13)', { ...FAILED, type: 'rent' }],
  ['Adalet Bakanlığı: 3.000,00 TL (6502 md. 73/A-3)', { kind: 'precondition', type: 'consumer' }],
  ['Damga vergisi (binde 9,48): −47,40 TL', FAILED],
  ['Makbuz: 60 tarafın her biri', { payers: Array(60).fill(UNNAMED_PAYER) }],
])('where it applies, it says "%s"', (line, fields) => {
  expect(breakdownText(calculated(fields))).toContain(line);
});

test("a party's name stays text", () => {
  const payers = [{ ...UNNAMED_PAYER, name: '$t(fees.title) {{name}} & Co', withholds: true }, UNNAMED_PAYER];

  expect(breakdownText(calculated({ payers }))).toContain('Makbuz: $t(fees.title) {{name}} & Co');
});
