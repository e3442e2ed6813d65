import { readApplicationForm } from './readApplicationForm';

const HEADING = 'KARŞI TARAF BİLGİLERİ';
const read = (...lines) => readApplicationForm([HEADING, ...lines].join('\n')).form;
const named = (...lines) => read('Adı Soyadı: CAN ÖRNEK', ...lines);
const partyWith = (...lines) => named(...lines).parties[0];

describe('where a party begins', () => {
  const namesAndNumbers = (...lines) => read(...lines).parties.map(({ name, idNumber }) => name + idNumber);

  test.each([
    [
      'before each name',
      ['TC Kimlik No: 1', 'Adı Soyadı: A', 'TC Kimlik No: 2', 'Adı Soyadı: B'],
      ['A1', 'B2'],
    ],
    [
      'after each name',
      ['Adı Soyadı: A', 'TC Kimlik No: 1', 'Adı Soyadı: B', 'TC Kimlik No: 2'],
      ['A1', 'B2'],
    ],
    ['after the first name only', ['Adı Soyadı: A', 'TC Kimlik No: 1', 'Adı Soyadı: B'], ['A1', 'B']],
    [
      'before the second name only',
      ['Adı Soyadı: A', 'Adres: X', 'TC Kimlik No: 2', 'Adı Soyadı: B'],
      ['A', 'B2'],
    ],
  ])('a second name starts a party, with the identity line %s', (_title, lines, expected) => {
    expect(namesAndNumbers(...lines)).toEqual(expected);
  });

  test('a numbered heading starts a party', () => {
    expect(namesAndNumbers('TC Kimlik No: 1', `2. ${HEADING}:`, 'Adı Soyadı: B')).toEqual(['1', 'B']);
  });

  test.each(['KARŞI TARAF', 'B) KARŞI TARAF BİLGİLERİ', 'Karşı Tarafın Bilgileri:', 'DİĞER TARAF BİLGLERİ'])(
    'the retyped heading %s still starts the other side',
    (heading) => {
      const { parties } = read('BAŞVURUCU BİLGİLERİ', 'Adı Soyadı: A', 'Adres: X', heading, 'Adı Soyadı: B');

      expect(parties.map(({ role }) => role)).toEqual(['applicant', 'respondent']);
    },
  );

  test('there is no limit on parties', () => {
    expect(read(...Array(700).fill(`${HEADING}\tAdı Soyadı: A`)).parties).toHaveLength(700);
  });
});

describe('who the party is', () => {
  test.each([
    ['Adı Soyadı: KURGU TEL A.Ş.', 'company'],
    ['Ünvanı: Kurgu', 'company'],
    ['Kurum Adı: Örnekkent Belediye Başkanlığı', 'publicBody'],
    ['Kurum Adı: Örnekkent Belediyesi Personel Ltd. Şti.', 'company'],
    ['Kurum Adı: ÖSKİ\nDetsis No: 10000001', 'publicBody'],
    ['Adı Soyadı: ASLI AŞ', 'person'],
  ])('%j is a %s', (lines, entityType) => {
    expect(read(lines).parties[0].entityType).toBe(entityType);
  });

  test.each([
    ['CAN ÖRNEK (T.C. 10000000078)', 'CAN ÖRNEK', '10000000078'],
    ['CAN ÖRNEK 10000000078', 'CAN ÖRNEK', '10000000078'],
    ['KURGU A.Ş. (VKN: 5320000004)', 'KURGU A.Ş.', '5320000004'],
    ['KURGU A.Ş. - Vergi No:3320000004', 'KURGU A.Ş.', '3320000004'],
  ])('%s is a name and its number, which is no phone', (value, name, idNumber) => {
    expect(read(`Adı Soyadı: ${value}`).parties[0]).toMatchObject({ name, idNumber, phones: [] });
  });

  test("a company's name goes on over a wrapped line", () => {
    expect(read('Adı Soyadı: KURGU SANAYİ VE', 'TİCARET LTD. ŞTİ. (TEL: 000)').parties[0].name).toBe(
      'KURGU SANAYİ VE TİCARET LTD. ŞTİ.',
    );
  });

  test('a tax number keeps its leading zeros', () => {
    expect(partyWith('VKN: 000 000 0019').idNumber).toBe('0000000019');
  });

  test("a company's second number goes into its note, without a flag", () => {
    expect(partyWith('Vergi No: 0000000019', 'Mersis No: 0000000001900017')).toMatchObject({
      note: 'Mersis No: 0000000001900017',
      flagged: false,
    });
  });

  test('an identity that is no number is shown as unread', () => {
    expect(named('TC Kimlik No: 123******01').unreadLines).toEqual(['TC Kimlik No: 123******01']);
  });
});

describe('the address', () => {
  test.each([
    ['ÇINAR SK. NO:5 TEL:05000000001', 'ÇINAR SK. NO:5', ['05000000001']],
    [
      'ÇINAR SK. NO:5 Tel : 0200 000 00 02 Cep Tel : 0500 000 00 01',
      'ÇINAR SK. NO:5',
      ['02000000002', '05000000001'],
    ],
    ['ÇINAR SK. NO: 5 0200 000 00 02 - 0500 000 00 01', 'ÇINAR SK. NO: 5', ['02000000002', '05000000001']],
    ['ÇINAR SK. 5/2 06100 5000000001', 'ÇINAR SK. 5/2 06100', ['05000000001']],
    ['ÇINAR SK. (TEL: 000-05000000001)', 'ÇINAR SK.', ['05000000001']],
    ['TEL SK. OTEL: 5 35000', 'TEL SK. OTEL: 5 35000', []],
    ['KÖLN/ALMANYA +49 221 0000012', 'KÖLN/ALMANYA', ['+492210000012']],
    ['. Cep Tel :', '', []],
  ])('%s is parted from its phones', (value, address, phones) => {
    expect(partyWith(`Adres:${value}`)).toMatchObject({ address, phones });
  });

  test.each([
    ['ÖLÜ', '', 'ÖLÜ'],
    ['ADRESİ BİLİNMİYOR (VEFAT ETMİŞ)', '', 'ADRESİ BİLİNMİYOR; VEFAT ETMİŞ'],
    ['(ÖLÜ) ÇINAR SK. NO:5 - TC YOK', 'ÇINAR SK. NO:5', 'ÖLÜ; TC YOK'],
    ['ÇINAR KÖYÜ (TAPU KAYDINDA ALİ OĞLU) MERKEZ', 'ÇINAR KÖYÜ MERKEZ', 'TAPU KAYDINDA ALİ OĞLU'],
    ['ÖLÜDENİZ MAH. TAPU SK. GÖLÜ APT.', 'ÖLÜDENİZ MAH. TAPU SK. GÖLÜ APT.', ''],
  ])("%s is parted from the clerk's remarks", (value, address, note) => {
    expect(partyWith(`Adres: ${value}`)).toMatchObject({ address, note });
  });

  test('goes on over a wrapped line', () => {
    expect(partyWith('Adres: ÇINAR SK.', 'İÇ KAPI NO:2 MERKEZ').address).toBe(
      'ÇINAR SK. İÇ KAPI NO:2 MERKEZ',
    );
  });

  test.each([
    ['Adres:', 'ÇINAR SK.'],
    ['Adres: ÇINAR SK.', 'Baba Adı: ALİ'],
    ['Adres: ÇINAR SK.', 'Sayfa 1/2'],
    ['Adres: ÇINAR SK.', 'Bu belge güvenli elektronik imza ile imzalanmıştır.'],
    ['Adres: ÇINAR SK.', 'Vergi Dairesi / No: Konak / 4560000013'],
    ['Adres: ÇINAR SK. 05000000001', 'akşam aranmalı'],
    ['Adres: ÇINAR SK.', 'Adres: İŞ YERİ'],
  ])('%s does not take the line %s', (address, next) => {
    expect(named(address, next).unreadLines).toEqual([next]);
  });

  test("is never the bureau's from a page's footer", () => {
    const footer = ['Adres: Örnekkent Adliyesi', 'Ayrıntılı Bilgi İçin: 02000000099'];
    expect(partyWith(...footer, 'Adres: ÇINAR SK.')).toMatchObject({ address: 'ÇINAR SK.', phones: [] });
  });
});

describe('a contact line', () => {
  test('gives its phones and the e-mail address after them', () => {
    expect(partyWith('Telefon Numarası: 5000000001;02000000002-can-1@example.com')).toMatchObject({
      phones: ['05000000001', '02000000002'],
      email: 'can-1@example.com',
    });
  });

  test('is also shown as unread where it says more', () => {
    expect(named('Cep Tel: 05000000001 (oğlu)').unreadLines).toEqual(['Cep Tel: 05000000001 (oğlu)']);
  });
});

describe('lawyers', () => {
  test.each(['Av.', 'Av. (TEL: 000)', 'YOK', 'Yoktur.', 'BİLİNMİYOR', '-'])('%s is no lawyer', (value) => {
    expect(named(`Vekili: ${value}`).lawyers).toEqual([]);
  });

  test('two on one line each keep their own contacts', () => {
    expect(
      named('Vekili: Av. ECE AVCI av.ece@example.com, Av.ALİ KURGU (TEL: 05000000002)').lawyers,
    ).toMatchObject([
      { name: 'ECE AVCI', phones: [], email: 'av.ece@example.com' },
      { name: 'ALİ KURGU', phones: ['05000000002'], email: '' },
    ]);
  });

  test('a further title is no part of a name', () => {
    const { lawyers } = named('Vekili: Arb. Av. ECE AVCI & Stj. Av. ALİ KURGU');

    expect(lawyers.map(({ name }) => name)).toEqual(['ECE AVCI', 'ALİ KURGU']);
  });

  test("a second address, and the phone under it, are the lawyer's", () => {
    expect(named('Adres: EV', 'Vekili: Av. ECE AVCI', 'Adres: BÜRO', 'Tel: 05000000002')).toMatchObject({
      parties: [{ address: 'EV', phones: [] }],
      lawyers: [{ address: 'BÜRO', phones: ['05000000002'] }],
    });
  });

  test("an address that may be the party's or the lawyer's is shown for checking", () => {
    expect(named('Vekili: Av. ECE AVCI', 'Adres: ÇINAR SK.').unreadLines).toEqual(['Adres: ÇINAR SK.']);
  });

  test('namesakes with different bar numbers are two people', () => {
    const party = (barNo) => [
      'Adı Soyadı: A',
      'Vekili: Av. ECE AVCI',
      `Baro Sicil Numarası: İzmir - ${barNo}`,
    ];
    expect(read(...party(1), ...party(2), ...party(1)).lawyers).toMatchObject([
      { bar: 'İzmir', barNo: '1', partyIndexes: [0, 2] },
      { bar: 'İzmir', barNo: '2', partyIndexes: [1] },
    ]);
  });

  test('namesakes on opposite sides are two people', () => {
    const party = ['Adı Soyadı: A', 'Vekili: Av. ECE AVCI'];
    expect(read(...party, 'BAŞVURUCU BİLGİLERİ', ...party).lawyers).toHaveLength(2);
  });
});
