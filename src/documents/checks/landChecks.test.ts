import fc from 'fast-check';
import { beside, draftOf, warnings } from '../../../test/support/checkedDrafts';

describe('the owners', () => {
  const owned = (...rows) =>
    draftOf('coownership', ['auctionSale'], {
      owners: rows.map(([asset, party, share]) => ({ asset, party, share })),
    });

  test('pass when their shares make a whole', () => {
    expect(
      beside('commonProperty.owners', owned(['Arsa', 'kemal', '1/3'], ['Arsa', 'zeynep', '4/6'])),
    ).toEqual(['reassurance C25']);
  });

  test.each(['1/3', '3/4'])('of 1/2 and %s warn', (share) => {
    expect(warnings('C25', owned(['Arsa', 'kemal', '1/2'], ['Arsa', 'zeynep', share]))).toEqual([
      'commonProperty.owners: Payların toplamı bir tam etmiyor: Arsa.',
    ]);
  });

  test('are counted for each asset apart', () => {
    expect(warnings('C25', owned(['Arsa', 'kemal', '1/2'], ['Daire', 'zeynep', '1/2']))).toHaveLength(2);
  });

  test('own one asset however its name is typed', () => {
    expect(warnings('C25', owned(['Zeytinlik', 'kemal', '1/2'], [' ZEYTİNLİK', 'zeynep', '1/2']))).toEqual(
      [],
    );
  });

  test.each([null, 'elif'])('warn when one is %j, who is no party of the file', (owner) => {
    expect(warnings('C25', owned(['Arsa', 'kemal', '1/2'], ['Arsa', owner, '1/2']))).toEqual([
      'commonProperty.owners: Malik listesindeki bir satırda dosyanın taraflarından biri seçilmedi.',
    ]);
  });

  test('of inherited farmland are counted too', () => {
    const owners = [{ asset: 'Tarla', party: 'kemal', share: '1/2' }];
    expect(warnings('C25', draftOf('agricultural', ['farmlandSuccession'], { owners }))).toEqual([
      'farmlandSuccession.heirs: Payların toplamı bir tam etmiyor: Tarla.',
    ]);
  });

  test('get a note until they are listed', () => {
    expect(beside('commonProperty.owners', owned())).toEqual(['note C25']);
  });
});

describe('dividing land', () => {
  const PERMISSION =
    'commonProperty.property: Taşınmaz tarım arazisi; işlem izne bağlıysa iznin alındığını doğrulayın.';
  const divided = (landClass, area, origin = 'yeni parsel') =>
    draftOf('coownership', ['partitionInKind'], { landClass, lots: [{ asset: 'A', origin, area }] });

  describe.each([
    ['mutlak', 20_000, '20.000'],
    ['marjinal', 20_000, '20.000'],
    ['özel ürün', 20_000, '20.000'],
    ['dikili', 5_000, '5.000'],
    ['örtü altı', 3_000, '3.000'],
  ])('of the class %s', (landClass, smallest, inFigures) => {
    test('into lots of the smallest size needs only the Ministry’s permission', () => {
      expect(warnings('C26', divided(landClass, smallest))).toEqual([PERMISSION]);
    });

    test('into smaller lots warns again', () => {
      expect(warnings('C26', divided(landClass, smallest - 0.5))).toEqual([
        PERMISSION,
        `partitionInKind.allocation: Yeni oluşan parsellerden en az biri ${inFigures} metrekareden küçük.`,
      ]);
    });
  });

  test('may hand over a small parcel that already exists', () => {
    expect(warnings('C26', divided('mutlak', 900, 'mevcut parsel'))).toEqual([PERMISSION]);
  });

  test('into large lots is not called safe, since the district’s size may be larger', () => {
    expect(beside('partitionInKind.allocation', divided('mutlak', 50_000))).toContain('note C26');
  });

  test('that is not farmland passes', () => {
    expect(warnings('C26', divided('tarım dışı', 300))).toEqual([]);
  });
});

describe('a contract-farming penalty', () => {
  const penalty = (refusalPenaltyAmount, refusedValue = 100_000) =>
    draftOf('agricultural', ['refusalPenalty'], { refusalPenaltyAmount, refusedValue });

  test.each([19_999.99, 50_000.01])('of %d on 100.000 warns', (amount) => {
    expect(warnings('C27', penalty(amount))).toEqual([
      'refusalPenalty.penalty: Ceza koşulu 20.000,00 TL ile 50.000,00 TL arasında değil.',
    ]);
  });

  test.each([20_000, 50_000])('of %d on 100.000 passes', (amount) => {
    expect(beside('refusalPenalty.penalty', penalty(amount))).toContain('reassurance C27');
  });

  test('is never rounded into or out of the band', () => {
    const kurus = fc.integer({ min: 1, max: 30 });
    const isExact = fc.property(kurus, kurus, (amount, value) => {
      const isOutside = amount * 5 < value || amount * 2 > value;
      expect(warnings('C27', penalty(amount / 100, value / 100))).toHaveLength(isOutside ? 1 : 0);
    });
    fc.assert(isExact, { seed: 5488 });
  });
});
