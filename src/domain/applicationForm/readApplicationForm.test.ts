import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fold, lowerTr, upperTr } from '../turkishText';
import { MAX_FORM_LENGTH, readApplicationForm } from './readApplicationForm';

const fixture = (name) => readFileSync(join(__dirname, '../../../test/fixtures', name), 'utf8');
const FORM = fixture('application-form.txt');
const FORM_WITH_SUB_HEADINGS = fixture('application-form-sub-headings.txt');

const read = (text) => readApplicationForm(text).form;
const PARTY = ['KARŞI TARAF BİLGİLERİ', 'Adı Soyadı: CAN ÖRNEK'];
const withHead = (...lines) => read([...lines, ...PARTY].join('\n'));
const withDetails = (...lines) => read([...PARTY, 'BAŞVURU BİLGİLERİ', ...lines].join('\n'));

test('a form with a heading for each party is read whole', () => {
  const nothing = { idNumber: '', address: '', phones: [], email: '', note: '', flagged: false };
  expect(read(FORM)).toEqual({
    bureau: 'Örnekkent',
    applicationNo: '2027/58',
    applicationDate: '2027-01-05',
    proposedType: 'labour',
    typeAsWritten: '[İşçi Alacakları (Nispi)]',
    subject: 'Kıdem tazminatı ve yıllık izin ücreti',
    claims: [],
    parties: [
      {
        ...nothing,
        role: 'applicant',
        entityType: 'person',
        name: 'İPEK IŞIKÇI',
        idNumber: '10000000078',
        address: 'ÇINAR MAH. 12 SK. NO:7 İÇ KAPI NO:3 MERKEZ/ÖRNEKKENT',
        phones: ['05000000011'],
      },
      {
        ...nothing,
        role: 'respondent',
        entityType: 'company',
        name: 'KURGU DOKUMA SAN. VE TİC. LTD. ŞTİ.',
        address: 'FABRİKALAR CAD. NO:40 MERKEZ/ÖRNEKKENT',
        phones: ['02000000013'],
      },
      {
        ...nothing,
        role: 'respondent',
        entityType: 'person',
        name: 'ÜMİT SÖĞÜTLÜ',
        note: 'TC YOK',
        flagged: true,
      },
    ],
    lawyers: [
      {
        name: 'ÇAĞRI GÜNEŞLİ',
        bar: '',
        barNo: '',
        address: '',
        phones: ['05000000012'],
        email: '',
        partyIndexes: [0],
      },
    ],
    unreadLines: [],
  });
});

test('a form with sub-headings is read whole', () => {
  expect(read(FORM_WITH_SUB_HEADINGS)).toMatchObject({
    bureau: 'İkizdereli Batı',
    applicationNo: '2026/9120',
    applicationDate: '2026-12-28',
    proposedType: 'rent',
    parties: [
      { role: 'applicant', name: 'Nazlı Yıldırımlı', idNumber: '20000000046', email: 'nazli@example.com' },
      { role: 'applicant', name: 'Şevket Yıldırımlı', address: '', note: 'ÖLÜ' },
      {
        role: 'respondent',
        entityType: 'company',
        name: 'Hayal Gıda',
        phones: ['05000000023', '02000000024'],
      },
    ],
    lawyers: [
      {
        name: 'Özge Irmaklı',
        bar: 'İkizdereli',
        barNo: '4321',
        phones: ['05000000022'],
        partyIndexes: [0, 1],
      },
    ],
    unreadLines: [],
  });
});

describe.each([
  ['headings', FORM],
  ['sub-headings', FORM_WITH_SUB_HEADINGS],
])('the form with %s reads the same', (_name, form) => {
  test.each([
    ['with spaces for tabs', (text) => text.replaceAll('\t', '    ')],
    ['with no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['with blank lines', (text) => text.replaceAll('\n', '\n \n')],
    ['with Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['with a byte-order mark', (text) => `\uFEFF${text}`],
    ['with control characters', (text) => text.replaceAll('\n', '\0\n')],
    ['with decomposed letters', (text) => text.normalize('NFD')],
    ['with a title above it', (text) => `Konu: Yeni görevlendirme\nArabulucu Portal\n\n${text}`],
    ['with two fields on a line', (text) => text.replace(/\n(?=BAŞVURU TARİHİ|Adres\t)/g, '\t')],
    ['with wrapped phones', (text) => text.replaceAll(' (TEL', '\n(TEL').replace('Cep Tel', 'Cep\nTel')],
    ['as a table with no colons', (text) => text.replace(/^([^\t\n]+\t+):/gm, '$1')],
    ['with each colon on a new line', (text) => text.replaceAll('\t:', '\n:')],
  ])('%s', (_title, change) => {
    expect(read(change(form))).toEqual(read(form));
  });

  test.each([
    ['capitals', upperTr],
    ['small letters', lowerTr],
    ['capitals made without Turkish rules', (text) => text.toUpperCase()],
    ['small letters made without Turkish rules', (text) => text.toLowerCase()],
  ])('in %s, which its names then keep', (_title, change) => {
    expect(fold(JSON.stringify(read(change(form))))).toBe(fold(JSON.stringify(read(form))));
  });
});

describe('the head', () => {
  test.each(['05.01.2027', '5/1/2027', '05-01-27', '2027-01-05T09:40', '5 Ocak 2027 Salı', '05 OCA 2027'])(
    '%s is the fifth of January',
    (spelling) => {
      expect(withHead(`Başvuru Tarihi: ${spelling}`).applicationDate).toBe('2027-01-05');
    },
  );

  test('a day that does not exist is shown as unread', () => {
    expect(withHead('Başvuru Tarihi: 30/02/2027')).toMatchObject({
      applicationDate: null,
      unreadLines: ['Başvuru Tarihi: 30/02/2027'],
    });
  });

  test('a number of another shape is shown as unread', () => {
    expect(withHead('Başvuru No: 58')).toMatchObject({ applicationNo: '', unreadLines: ['Başvuru No: 58'] });
  });

  test('no bureau is guessed', () => {
    expect(withHead('T.C.', 'ÖRNEKKENT', 'ARABULUCULUK BAŞVURU FORMU')).toMatchObject({
      bureau: '',
      unreadLines: ['ÖRNEKKENT'],
    });
  });
});

describe('the details', () => {
  test.each([
    ['İş Hukuku', 'labour'],
    ['İşçi ile İşveren İlişkisinden Kaynaklanan', 'labour'],
    ['İş Yeri Kira İlişkisi', 'rent'],
    ['Kat Mülkiyetinden Kaynaklanan', 'rent'],
    ['Ticari Dava Şartı', 'commercial'],
    ['TÜKETİCİ', 'consumer'],
    ['[Ortaklığın Giderilmesi (Miras Nedenli)]', 'coownership'],
    ['Mal Rejiminin Tasfiyesi', 'family'],
    ['Tarımsal Üretim Sözleşmesi', 'agricultural'],
    ['Sözleşme İlişkisinden Doğan Alacak', null],
    ['Ticari / Tüketici', null],
  ])('%s proposes %s', (words, type) => {
    expect(withDetails(`Uyuşmazlık Türü: ${words}`).proposedType).toBe(type);
  });

  test("the file's type outranks the suit's", () => {
    expect(withDetails('Dava Türü: Kira', 'Dosya Türü: Ticari').proposedType).toBe('commercial');
  });

  test('free text goes on over wrapped lines', () => {
    expect(withDetails('Başvuru Konusu Müracaat Durumu: Kıdem ve', 'ihbar tazminatı').subject).toBe(
      'Kıdem ve ihbar tazminatı',
    );
  });

  test('a line that ends in a lone X is a claim', () => {
    expect(withDetails('Kıdem tazminatı\tX', 'Ek IX').claims).toEqual(['Kıdem tazminatı']);
  });

  test('the name under the signature is no party', () => {
    expect(withDetails('Başvurucu', 'Adı Soyadı: İPEK IŞIKÇI')).toMatchObject({
      parties: [{ name: 'CAN ÖRNEK' }],
      unreadLines: [],
    });
  });
});

test('a second form in the same text adds no party', () => {
  expect(read(FORM + FORM_WITH_SUB_HEADINGS)).toMatchObject({
    parties: { length: 3 },
    unreadLines: expect.arrayContaining(['Kurum Adı : Hayal Gıda']),
  });
});

test.each([
  ['nothing', ''],
  ['prose', 'Yarın saat 14:00’te arabuluculuk başvuru formu gelecek.'],
  ['a record', 'ARABULUCULUK SON TUTANAĞI\nBaşvuru No: 2027/58\nBAŞVURUCU\nAdı Soyadı: İPEK IŞIKÇI'],
])('%s is not a form', (_title, text) => {
  expect(readApplicationForm(text)).toEqual({ ok: false, reason: 'notAForm' });
});

test('a text over the limit is refused', () => {
  expect(readApplicationForm(FORM.padEnd(MAX_FORM_LENGTH + 1))).toEqual({ ok: false, reason: 'tooLong' });
});

test('no text makes the reader throw or hang, and its result is plain data', () => {
  const both = FORM + FORM_WITH_SUB_HEADINGS;
  const piece = fc.oneof(
    fc.constantFrom(...both.split(/(?<=\n)/)),
    fc.constantFrom(...both.split(/(?<=[\s:])/)),
    fc.string({ unit: 'binary' }),
  );
  const repeated = fc
    .tuple(piece, fc.constantFrom(1, 1, 1, 2, 100))
    .map(([text, times]) => text.repeat(times));
  fc.assert(
    fc.property(fc.array(repeated, { size: 'medium' }), (pieces) => {
      const reading = readApplicationForm(pieces.join(''));
      expect(JSON.parse(JSON.stringify(reading))).toEqual(reading);
    }),
    { seed: 1, numRuns: 200 },
  );
});
