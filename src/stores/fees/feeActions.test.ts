import { givenSavedFee } from '../../../test/support/fees';
import { sync, twoPhones, valuesOf } from '../../../test/sync/phones';
import { feeCalculations } from '../../db/feeCalculations';
import { feePayments } from '../../db/feePayments';
import { recordPayment } from './feeActions';

test('a fee that is saved on two phones stays one calculation: the later', async () => {
  const { first, second, file } = await twoPhones();
  await givenSavedFee(first, file.id, { agreedAmount: 100_000_00 });
  second.services.clock.advanceDays(1);
  await givenSavedFee(second, file.id, { agreedAmount: 500_000_00 });

  await sync(first, second, first);

  expect(await valuesOf(first, feeCalculations, 'figures')).toMatchObject([{ fee: 35_000_00 }]);
});

test('"paid" ticks that are made on two phones both survive', async () => {
  const { first, second, file } = await twoPhones();
  await recordPayment(first, file.id, 'kemal', 7_200_00);
  await recordPayment(second, file.id, 'zeynep', 7_200_00);

  await sync(first, second, first);

  expect(await valuesOf(first, feePayments, 'payerKey')).toEqual(['kemal', 'zeynep']);
});
