import { TARIFFS } from '../src/content/tariffs';
import { calculateFee } from '../src/domain/fees/calculateFee';
import cases from './fixtures/fee-cases.json';

test.each(cases)('$name', ({ input, expected }) => {
  const result = calculateFee(input, TARIFFS);

  expect('error' in result ? result : result.figures).toStrictEqual(expected);
});
