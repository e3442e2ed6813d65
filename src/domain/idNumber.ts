import { sum } from './money';

type IdNumberProblem = 'shape' | 'checkDigit';

function isNationalId(digits: number[]): boolean {
  const weighted = digits.slice(0, 9).map((digit, index) => digit * (index % 2 === 0 ? 7 : 9));
  return digits[0] !== 0 && sum(weighted) % 10 === digits[9] && sum(digits.slice(0, 10)) % 10 === digits[10];
}

function isTaxNumber(digits: number[]): boolean {
  const weighted = digits.slice(0, 9).map((digit, index) => {
    const shifted = (digit + 9 - index) % 10;
    return shifted === 9 ? 9 : (shifted * 2 ** (9 - index)) % 9;
  });
  return (10 - (sum(weighted) % 10)) % 10 === digits[9];
}

/** Only ever a warning: bureaus' own forms carry wrong numbers, and a foreigner has a passport number. */
export function idNumberProblem(idNumber: string): IdNumberProblem | null {
  const digits = [...idNumber].map(Number);
  if (/^\d{11}$/.test(idNumber)) return isNationalId(digits) ? null : 'checkDigit';
  if (/^\d{10}$/.test(idNumber)) return isTaxNumber(digits) ? null : 'checkDigit';
  const isEmptyMersisOrDetsis = /^(\d{16}|\d{8})?$/.test(idNumber);
  return isEmptyMersisOrDetsis ? null : 'shape';
}
