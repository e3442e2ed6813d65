import { isLandline, numberToDial, spacedPhone } from './dialling';

test.each([
  ['0500 000 00 01', '05000000001'],
  ['02120000000 dahili 12', '02120000000'],
  ['+49300000000', '+49300000000'],
])('%s is dialled as %s', (phone, number) => {
  expect(numberToDial(phone)).toBe(number);
});

test.each([
  ['02120000000', true],
  ['08500000000', true],
  ['4440000', true],
  ['05000000001', false],
  ['+49300000000', false],
])('whether %s is a landline', (phone, expected) => {
  expect(isLandline(phone)).toBe(expected);
});

test.each([
  ['05000000001', '0500 000 00 01'],
  ['0049300000000', '0049300000000'],
  ['05000000001@example.com', '05000000001@example.com'],
])('%s is shown as %s', (phone, shown) => {
  expect(spacedPhone(phone)).toBe(shown);
});
