import { calculated } from '../../../test/support/fees';

const CONSUMER = { kind: 'precondition', type: 'consumer' };

test.each([
  [{}, []],
  [{ scenario: 'vatOnTop' }, ['vatOnTop']],
  [{ outcome: 'noAgreement', minutes: 90 }, []],
  [{ outcome: 'noAgreement', minutes: 150 }, ['partOfAnHour']],
  [{ outcome: 'noAgreement', kind: 'precondition' }, ['ministrysReceipt']],
  [CONSUMER, ['ministrysReceipt', 'consumerCap', 'consumerWaived']],
  [{ ...CONSUMER, consumerPaysRest: true }, ['ministrysReceipt', 'consumerCap']],
  [{ serial: true }, ['serialIsFlat']],
  [{ type: 'rent', eviction: true, evictionYearlyRent: 600_000_00 }, ['oneBase']],
  [{ nonMonetary: true, minutes: 150 }, []],
  [{ nonMonetary: true, minutes: 360 }, ['nonMonetaryByTime']],
  [{ mediators: 2 }, ['onceForAllMediators']],
  [{ mediators: 2, agreedAmount: 500_000_00 }, []],
])('%j rests on the readings %j', (fields, readings) => {
  expect(calculated({ scenario: 'vatInside', ...fields }).readings).toEqual(readings);
});
