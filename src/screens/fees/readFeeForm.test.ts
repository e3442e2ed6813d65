import { BLANK_FEE_CASE } from '../../domain/fees/feeCase';
import { readFeeForm } from './readFeeForm';
import { typedFee, UNNAMED_TYPED_PAYER } from './typedFee';

const read = (fields) => readFeeForm({ ...typedFee(BLANK_FEE_CASE), agreedAmount: '100.000', ...fields });
const readShare = (share) => read({ payers: [{ ...UNNAMED_TYPED_PAYER, share }] });

test('a sum of zero does not pass for an agreement that is not about money', () => {
  expect(read({ agreedAmount: '0' }).errors).toEqual({ agreedAmount: 'Tutar sıfırdan büyük olmalı.' });
});

test('an eviction needs its rent, and no other sum', () => {
  expect(read({ type: 'rent', eviction: true, agreedAmount: '' }).errors).toEqual({
    evictionYearlyRent: 'Bir yıllık kirayı yazın.',
  });
});

test('a serial file needs no sum', () => {
  expect(read({ serial: true, agreedAmount: '' }).errors).toEqual({});
});

test('a field that is not shown blocks nothing', () => {
  expect(read({ outcome: 'noAgreement', agreedAmount: '-5' }).feeCase).not.toBeNull();
});

test.each([
  ['3', '', 180],
  [' 2 ', '45', 165],
  ['2,5', '', 150],
  ['2.5', '', 150],
  ['0', '40', 40],
])('"%s" hours and "%s" minutes are %d minutes', (hours, minutes, total) => {
  expect(read({ outcome: 'noAgreement', hours, minutes }).feeCase.minutes).toBe(total);
});

test.each([
  ['hours', '', '0 ile 999'],
  ['hours', '-1', '0 ile 999'],
  ['hours', '2,30', '0 ile 999'],
  ['minutes', '60', '0 ile 59'],
  ['partyCount', '1', '2 ile 1000'],
  ['partyCount', '1001', '2 ile 1000'],
  ['mediators', 'iki', '1 ile 10'],
  ['unreachedCount', '', '0 ile 1000'],
])('%s of "%s" is refused with its range', (name, text, range) => {
  expect(read({ outcome: 'noAgreement', [name]: text })).toMatchObject({
    errors: { [name]: `${range} arasında bir tam sayı yazın.` },
    feeCase: null,
  });
});

test('more parties cannot be unreached than there are', () => {
  expect(read({ outcome: 'noAgreement', unreachedCount: '3' }).errors).toEqual({
    unreachedCount: 'Taraf sayısından fazla olamaz.',
  });
});

test("the party count cannot leave out one of the file's parties", () => {
  const payers = ['a', 'b', 'c'].map((partyId) => ({ ...UNNAMED_TYPED_PAYER, partyId }));

  expect(read({ payers, partyCount: '2' }).errors).toEqual({
    partyCount: 'Dosyada 3 taraf var; daha azı yazılamaz.',
  });
});

test.each([
  ['', null],
  ['%', null],
  ['0', 0],
  ['%12,5', 1250],
  ['12.5 %', 1250],
])('a share of "%s" is read as %s', (share, shareBp) => {
  expect(readShare(share).feeCase.payers[0].shareBp).toBe(shareBp);
});

test.each(['-10', '101', '33,333', 'yarısı'])('a share of "%s" is refused', (share) => {
  expect(readShare(share)).toMatchObject({ faultyShares: [0], feeCase: null });
});
