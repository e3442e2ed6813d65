import { newDraft, withBundledClause, withOwnClause, withText } from '../../../test/support/agreements';
import { AGREEMENT_SETS } from '../../content/templates/catalogue';
import { renderAgreement } from '../agreement/renderAgreement';
import { fromEditableText, toEditableText } from '../notation/editableText';
import { learnClauses } from './learnClauses';

const LANDLORD = { name: 'Zorbaz İnşaat Sanayi ve Ticaret A.Ş.', entityType: 'company' };
const TENANT = {
  name: 'Ahmet Yılmaz',
  idNumber: '12345678950',
  address: 'Cumhuriyet Mah. Çınar Sok. No: 3 Urla/İzmir',
  phones: ['05321234567'],
  email: 'ahmet.yilmaz@example.com',
};

function evictionBetween(landlord = LANDLORD, tenant = TENANT) {
  const draft = newDraft(
    { subTopics: ['eviction'] },
    { premisesAddress: 'Erzene Mah. 372/5 Sok. No: 14 Bornova' },
  );
  const parties = draft.dossier.parties.map((party, index) => ({ ...party, ...[landlord, tenant][index] }));
  return { ...draft, dossier: { ...draft.dossier, parties } };
}

const lessonsOf = (draft) => learnClauses(draft.document, draft);

/** A clause as the mediator typed it, and as the next mediator's editor would show it. */
function learned(typed, draft = evictionBetween()) {
  return toEditableText(lessonsOf(withOwnClause(draft, fromEditableText(typed)))[0].text);
}

function learnedTitle(title) {
  const draft = withOwnClause(evictionBetween(), 'Aidat ödenir.');
  const clauses = draft.clauses.map((row) => (row.id === 'own' ? { ...row, title } : row));
  return lessonsOf({ ...draft, clauses })[0].title;
}

describe('which clauses an agreement teaches', () => {
  const originsTaughtBy = (draft) => lessonsOf(draft).map(({ originKey }) => originKey);

  test('none that it was seeded with and that nobody touched', () => {
    expect(lessonsOf(evictionBetween())).toEqual([]);
  });

  test('a seeded clause that was reworded', () => {
    const draft = withText(evictionBetween(), 'eviction.keys', 'Anahtarlar kapıcıya bırakılır.');

    expect(originsTaughtBy(draft)).toEqual(['eviction.keys']);
  });

  test('an optional clause that the mediator chose', () => {
    const draft = withBundledClause(evictionBetween(), 'eviction.movingContribution');

    expect(originsTaughtBy(draft)).toEqual(['eviction.movingContribution']);
  });

  test('the terms that were typed freely in a file with no sub-topic', () => {
    const draft = newDraft({ subTopics: [] }, { agreedTerms: 'Zeynep Numune 500 TL öder.' });

    expect(lessonsOf(draft)[0].text.split('\n')[1]).toBe('{{tenant}} {{money#1}} öder.');
  });

  test('no clause of a branch that the agreement does not show', () => {
    expect(lessonsOf(withText(evictionBetween(), 'lease.otherLease', 'Kiralanan bir tarladır.'))).toEqual([]);
  });

  test('never the enforceability clause, even reworded', () => {
    const shown = `annotation.${renderAgreement(evictionBetween()).enforceability}`;

    expect(lessonsOf(withText(evictionBetween(), shown, 'Bu belge şerh gerektirmez.'))).toEqual([]);
  });
});

describe('a party’s name becomes the placeholder of their capacity', () => {
  test.each([
    ["AHMET YILMAZ'ın borcu", "[Kiracı]'nın borcu"],
    ["Anahtar Yılmaz'a verilir.", "Anahtar [Kiracı]'ya verilir."],
    ['Borç ahmet yilmazın borcudur.', 'Borç [Kiracı]’nın borcudur.'],
    ['Borcu Ahmet Bey öder.', 'Borcu [Kiracı] öder.'],
    ['Borcu A. Yılmaz öder.', 'Borcu [Kiracı] öder.'],
    ['Senet yılmazca imzalanır.', 'Senet [Kiracı]’ca imzalanır.'],
    ['ZORBAZİNŞAAT ADINA ÖDENİR.', '[Kiraya veren] ADINA ÖDENİR.'],
    ['Borcu Ahmet\u00A0Yıl\u200Bmaz öder.', 'Borcu [Kiracı] öder.'],
    ['Zorbaz İnşaat San. ve Tic. A.Ş.’ye ödenir.', '[Kiraya veren]’e ödenir.'],
    ['Zorbaz İnşaat Sanayi ve Ticaret A.Ş. tarafından ödenir.', '[Kiraya veren] tarafından ödenir.'],
    ['Ödenir.‹ Yılmaz [Tarih] günü çıkar.›', 'Ödenir.‹ [Kiracı] [Tarih] günü çıkar.›'],
    ['Borcu [Kiracı: Yılmaz / Yılmazlar] öder.', 'Borcu [Kiracı] öder.'],
  ])('%s', (typed, expected) => {
    expect(learned(typed)).toBe(expected);
  });

  test('one of two tenants becomes a party to choose, and so does the surname that they share', () => {
    const draft = newDraft({ subTopics: ['eviction'] }, {}, [
      ['kemal', 'applicant', 'kiraya veren'],
      ['zeynep', 'respondent', 'kiracı'],
      ['murat', 'respondent', 'kiracı'],
    ]);

    expect(learned('Murat Numune çıkar, Zeynep kalır; Numune ailesi ve MURAT öder.', draft)).toBe(
      '[Taraf] çıkar, [Taraf 2] kalır; [Taraf 3] ailesi ve [Taraf] öder.',
    );
  });

  test('a surname goes when a suffix softens its last letter', () => {
    const draft = evictionBetween(LANDLORD, { name: 'Tayfur Çolak' });

    expect(learned('Depozito çolağa ödenir.', draft)).toBe('Depozito [Kiracı]’ya ödenir.');
  });

  test('a word that may or may not be the surname goes, and is not filled in', () => {
    const draft = evictionBetween(LANDLORD, { name: 'Tayfur Doğan' });

    expect(learned('Anahtarı doğan getirir.', draft)).toBe('Anahtarı [Metin] getirir.');
  });

  test('a surname that is also a word stays where it is that word', () => {
    const draft = evictionBetween({ name: 'Nuri Türk' }, { name: 'Ferit Ay' });

    expect(learned("Her ay borcu Ay öder; Türk Borçlar Kanunu uyarınca türk'e verilir.", draft)).toBe(
      "Her ay borcu [Kiracı] öder; Türk Borçlar Kanunu uyarınca [Kiraya veren]'e verilir.",
    );
  });
});

describe('the name of someone who is not in the file becomes a blank', () => {
  test.each([
    ['Nazife taşınmazda kalır.', '[Ad] taşınmazda kalır.'],
    ['Tayfur, taşınmazda kalır.', '[Ad], taşınmazda kalır.'],
    ['Bedel tuncayın hesabına ödenir.', 'Bedel [Ad]’ın hesabına ödenir.'],
    ['Kiracının kızı sofiya da çıkar.', 'Kiracının kızı [Ad] da çıkar.'],
    ['Anahtar tayfur beye verilir.', 'Anahtar [Ad] beye verilir.'],
    ['Borcu kefil cuma demir öder.', 'Borcu kefil [Ad] öder.'],
    ["Anahtar Demirok'a verilir.", "Anahtar [Ad]'a verilir."],
    ['Tayfur Özkara kefildir. Özkara senet verir.', '[Ad] kefildir. [Ad 2] senet verir.'],
    ['Bursa 2. Noterliğine başvurulur.', '[Ad] [Numara]. Noterliğine başvurulur.'],
  ])('%s', (typed, expected) => {
    expect(learned(typed)).toBe(expected);
  });
});

describe('a detail becomes a blank, whoever it belongs to', () => {
  test.each(
    [
      ['[Ad]', ['Mehmet Yılmaz', 'Yıldıray Ay', 'mehmet kocabıyık', 'Kuşadası']],
      [
        '[Adres]',
        [
          'Atatürk Cad. 1203/5 Sokak Güneş Sitesi B Blok Kat: 2 Daire: 4 Karşıyaka',
          'çınar sokak no 3 urla',
          'fevzi çakmak mah. daire 18 gebze/kocaeli',
        ],
      ],
      [
        '[Numara]',
        [
          '98765432150',
          '987 654 321 50',
          '2026/123',
          '35 ABC 123',
          '34 M 1234',
          '07-ABC-55',
          'WVWZZZ1JZXW000001',
        ],
      ],
      [
        '[IBAN]',
        ['TR12 0001 0002 0003 0004 0005 06', 'tr120001000200030004000506', 'DE89 3704 0044 0532 0130 00'],
      ],
      ['[Telefon]', ['0533 222 11 00', '+90 (533) 222-11-00', '(0232) 444 55 66', '5332221100']],
      ['[E-posta]', ['Muhasebe@zorbaz.example.com']],
      [
        '[Tutar]',
        [
          '45.000,00 TL (kırk beş bin Türk lirası)',
          '45.000.-TL',
          '₺500',
          '45 bin lira',
          'kırkbeşbin TL',
          '100 Euro',
          '1.250 TL 50 kuruş',
          '45.000',
        ],
      ],
      [
        '[Tarih]',
        [
          '15.03.2027',
          '1/3/27',
          '2027-03-15',
          '15 MART 2027',
          'on beş mart',
          'Mart 2027',
          'Mayıs 20',
          '20.06',
          '30/06',
          "Mart ayının 15'i",
          'iki bin yirmi yedi yılı mart ayının on beşi',
        ],
      ],
      ['[Metin]', ['2026 yılı Ekim, Kasım ve Aralık']],
      ['[Oran]', ['%25', '% 1,5', 'yüzde yirmi beş']],
    ].flatMap(([blank, spellings]) => spellings.map((typed) => [typed, blank])),
  )('%s becomes %s', (typed, blank) => {
    expect(learned(`Belgede ${typed} yazılıdır.`)).toBe(`Belgede ${blank} yazılıdır.`);
  });

  test('a sum in gold loses its figure', () => {
    expect(learned('Kiracı 10 çeyrek altın verir.')).toBe('Kiracı [Numara] çeyrek altın verir.');
  });

  test('a worker’s length of service and days of leave lose their figures', () => {
    expect(learned('7 yıl 3 aylık kıdem ve 14 gün yıllık izin 30 gün içinde ödenir.')).toBe(
      '[Numara] yıl [Numara 2] aylık kıdem ve [Numara 3] gün yıllık izin 30 gün içinde ödenir.',
    );
  });

  test('two dates get two blanks, and a repeated date gets one', () => {
    expect(learned('01.02.2027 ile 01.03.2027 arasında, ilki 01.02.2027 günü ödenir.')).toBe(
      '[Tarih] ile [Tarih 2] arasında, ilki [Tarih] günü ödenir.',
    );
  });

  test('a new blank never shares a value with one that the clause has', () => {
    expect(learned('[Tarih] günü başlar, 01.03.2027 günü biter.')).toBe(
      '[Tarih] günü başlar, [Tarih 2] günü biter.',
    );
  });

  test('a placeholder’s value that was typed again becomes that placeholder', () => {
    expect(learned('Anahtar erzene mah 372/5 sok no:14 bornova adresinde verilir.')).toBe(
      'Anahtar [Kiralananın adresi] adresinde verilir.',
    );
  });
});

describe('what points to nobody stays', () => {
  test.each([
    "6098 sayılı Türk Borçlar Kanunu'nun 344/1. maddesi uygulanır.",
    "2004 sayılı İİK'nın 38. ve 269. maddeleri ile 6325 sayılı Kanun md. 18/A-3 saklıdır.",
    'TBK m. 352/1, TTK 1530 ve 1475 s. Kanun 14 üncü maddesi saklıdır.',
    '4857 sayılı İş K. 17, 1475 sk 14. md, 193 sayılı GVK 25/7 ve Türk Borçlar Kanunu 315 uygulanır.',
    'KİRACI, DAİREYİ BOYALI VE TEMİZ TESLİM EDECEK, KOMBİ VE KLİMAYI SÖKMEYECEKTİR.',
    'İşbu Protokol uyarınca daire 15 gün veya 100 iş günü içinde, Ramazan Bayramı dışında boşaltılır.',
    'Ancak, 6100 sayılı Hukuk Muhakemeleri Kanunu ile Avukatlık Asgari Ücret Tarifesi saklıdır.',
    'Her ayın 5. günü, saat 09.00-18.00 arasında, 30 gün veya 180 gün içinde 1/2 pay için ödenir.',
    'Kombi bakımı Kiracı tarafından Pazartesi günü yaptırılır. Çatı onarılır; KDV ve TÜFE farkı istenmez.',
  ])('%s', (typed) => {
    expect(learned(typed)).toBe(typed);
  });

  test('every word of every bundled clause', () => {
    const texts = AGREEMENT_SETS.flatMap(({ clauses }) => clauses.map(({ text }) => text));
    const draft = evictionBetween();
    const clauses = texts.map((text, position) => ({
      id: `${position}`,
      position,
      title: '',
      text,
      originKey: null,
    }));

    expect(lessonsOf({ ...draft, clauses }).map(({ text }) => text)).toEqual(texts);
  });

  test('a plain title', () => {
    expect(learnedTitle('Aidat Borcu')).toBe('Aidat Borcu');
  });
});

test.each(['Yılmaz’ın borcu', '15.03.2027 ödemesi'])('the title %s is dropped', (title) => {
  expect(learnedTitle(title)).toBe('');
});
