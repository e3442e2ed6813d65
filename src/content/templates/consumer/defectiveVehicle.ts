import type { Payment, SubTopic } from '../template';
import { consumerBase } from './consumerBase';

const pay: Payment = {
  debt: 'ayıplı araç alacağı',
  amounts: ['vehicleAmount'],
  payer: 'trader',
  payee: 'consumer',
};

export const defectiveVehicle: SubTopic = {
  key: 'defectiveVehicle',
  name: 'Ayıplı araç',
  base: consumerBase,
  claims: ['araçtaki ayıp nedeniyle seçimlik hakkın kullanılması'],
  articles: 'TKHK 8, 11; KTK 20; İİK 24',
  conflicts: ['goodsRefund', 'goodsRepairReplace'],
  placeholders: {
    vehiclePlate: { kind: 'text', label: 'Aracın plakası' },
    chassisNo: { kind: 'text', label: 'Şasi numarası' },
    mileage: { kind: 'count', label: 'Aracın kilometresi' },
    vehicleRemedy: {
      kind: 'choice',
      label: 'Ayıplı araçta çözüm yolu',
      options: ['dönme', 'indirim', 'onarım', 'değişim'],
    },
    vehicleRemedyDetails: {
      kind: 'text',
      label: 'Yapılacak onarım veya verilecek araç',
      hint: 'Onarımda yapılacak işlemi; değişimde aracın marka, model, yıl, donanım ve kilometresini yazın.',
    },
    vehicleRemedyDate: { kind: 'date', label: 'Aracın tüketiciye teslim tarihi' },
    vehicleValue: {
      kind: 'money',
      label: 'Teslim edilecek aracın değeri',
      hint: 'Ayıpsız aracın bugünkü değeri.',
    },
    vehicleAmount: { kind: 'money', label: 'Araç için ödenecek tutar' },
    vehicleNotary: { kind: 'text', label: 'Devrin yapılacağı noterlik', hint: 'Örnek: İzmir 5. Noterliği' },
    notaryDate: { kind: 'date', label: 'Noterde devir tarihi' },
    notaryCostBearer: { kind: 'party', label: 'Noter ve tescil giderini ödeyen', defaultFrom: 'trader' },
  },
  clauses: [
    {
      key: 'vehicle',
      title: 'Araç, ayıp ve çözüm yolu',
      text:
        'Bu anlaşmaya konu olan {{vehiclePlate}} plakalı ve {{chassisNo}} şasi numaralı araç, bu belgenin ' +
        'tarihinde {{mileage}} kilometrededir. Araçtaki ayıp şudur: {{defectDescription}}. Taraflar bu ayıptan ' +
        'doğan uyuşmazlığın {{vehicleRemedy}} yoluyla çözülmesinde anlaşmıştır.',
    },
    {
      key: 'rescission',
      title: 'Araç satışından dönme ve bedel iadesi',
      when: [{ key: 'vehicleRemedy', is: ['dönme'] }],
      text:
        'Aracın satışına ilişkin sözleşme dönmeyle ortadan kalkmıştır. {{defectiveVehiclePayer.titled}}, araç ' +
        'için iade edilecek {{vehicleAmount}} tutarındaki bedeli, kullanım karşılığı veya başka bir adla kesinti ' +
        'yapmaksızın {{defectiveVehiclePayee.dative}} {{defectiveVehicleTerms}} ödemeyi kabul ve taahhüt eder.',
      pay,
    },
    {
      key: 'reduction',
      title: 'Araç bedelinden indirim',
      when: [{ key: 'vehicleRemedy', is: ['indirim'] }],
      text:
        'Araç {{consumer|tüketicide|tüketicilerde}} kalır. {{defectiveVehiclePayer.titled}}, ayıbın araçta yol ' +
        'açtığı değer eksikliği için kararlaştırılan {{vehicleAmount}} tutarındaki indirim bedelini ' +
        '{{defectiveVehiclePayee.dative}} {{defectiveVehicleTerms}} ödemeyi kabul ve taahhüt eder. Araçtaki ' +
        'başka ayıplardan doğan haklar saklıdır.',
      pay,
    },
    {
      key: 'repair',
      title: 'Aracın ücretsiz onarımı',
      when: [{ key: 'vehicleRemedy', is: ['onarım'] }],
      text:
        'Araçta yapılacak onarım şudur: {{vehicleRemedyDetails}}. {{remedyParties.titled}}, parça, servis ve ' +
        'çekici giderlerini karşılayarak bu onarımı yapmayı ve aracı ayıbı giderilmiş olarak en geç ' +
        '{{vehicleRemedyDate}} tarihine kadar {{remedyPlace}} adresinde {{consumer.dative}} teslim etmeyi kabul ' +
        've taahhüt eder. Ayıbın yinelenmesinden ve garantiden doğan haklar saklıdır.',
    },
    {
      key: 'replacement',
      title: 'Aracın ayıpsız misliyle değiştirilmesi',
      when: [{ key: 'vehicleRemedy', is: ['değişim'] }],
      text:
        'Ayıplı aracın yerine verilecek araç şudur: {{vehicleRemedyDetails}}. {{remedyParties.titled}}, ' +
        'fiyat farkı istemeksizin, vergi ve tescil giderlerini de karşılayarak bu aracı en geç ' +
        '{{vehicleRemedyDate}} tarihine kadar {{consumer.titled}} {{consumer|adına|adlarına}} tescil ' +
        'ettirmeyi ve {{remedyPlace}} adresinde {{consumer|ona|onlara}} ayıpsız olarak teslim etmeyi kabul ' +
        've taahhüt eder.',
    },
    {
      key: 'value',
      title: 'Teslim edilecek aracın değeri',
      when: [{ key: 'vehicleRemedy', is: ['onarım', 'değişim'] }],
      text:
        '{{consumer|Tüketiciye|Tüketicilere}} teslim edilecek aracın ayıpsız değeri {{vehicleValue}} ' +
        'olarak belirlenmiştir. Araç teslim edilmez ve icra sırasında teslim ' +
        '{{remedyParties|borçlusunun|borçlularının}} elinde bulunamazsa bu değer ' +
        '{{remedyParties|ondan|onlardan müteselsilen}} tahsil edilir.',
    },
    {
      key: 'damages',
      title: 'Araç için ek tazminat',
      optional: true,
      when: [{ key: 'vehicleRemedy', is: ['onarım', 'değişim'] }],
      text:
        '{{defectiveVehiclePayer.titled}}, {{vehicleRemedy}} yoluyla giderilemeyen değer ve kullanım kaybı için ' +
        'kararlaştırılan {{vehicleAmount}} tutarındaki tazminatı ayrıca {{defectiveVehiclePayee.dative}} ' +
        '{{defectiveVehicleTerms}} ödemeyi kabul ve taahhüt eder.',
      pay,
    },
    {
      key: 'notaryTransfer',
      title: 'Ayıplı aracın noterde devri',
      when: [{ key: 'vehicleRemedy', is: ['dönme', 'değişim'] }],
      text:
        '{{consumer.titled}}, {{vehiclePlate}} plakalı aracı rehin, haciz ve tedbirden arınmış, vergi ve ' +
        'trafik cezası borçları ödenmiş olarak {{notaryDate}} tarihinde {{vehicleNotary}} nezdinde ' +
        'devretmeyi ve aynı gün anahtarları ve belgeleriyle birlikte {{trader|devralanın|devralanların}} ' +
        'bu belgede yazılı adresinde teslim etmeyi; {{trader.titled}} ise aracı aynı gün devir ve teslim ' +
        'almayı kabul ve taahhüt eder. Bu devrin noter ve tescil giderlerini {{notaryCostBearer.titled}} ' +
        'karşılar.',
      note:
        'Devri, bedelin ödendiği veya yeni aracın teslim edildiği güne koyun; iki borç birbirinden ' +
        'bağımsız icraya konabilir. Araçta kredi rehni varsa devirden önce kaldırılmalıdır.',
    },
  ],
};
