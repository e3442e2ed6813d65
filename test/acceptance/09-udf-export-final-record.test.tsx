import { chooseOutcome, generate, openPicker, sharedText } from '../support/recordSteps';

async function exportFinalRecord() {
  const { app } = await openPicker();
  await chooseOutcome('Anlaşma');
  await generate();
  return { text: await sharedText(app), shared: app.services.fileExchange.shared };
}

test('one tap shares a generated final record as a .udf', async () => {
  expect((await exportFinalRecord()).shared).toMatchObject([{ name: '2027-41_son-tutanak_v1.udf' }]);
});

test('the shared final record opens outside the app, from its title to its signatures', async () => {
  expect((await exportFinalRecord()).text).toMatch(
    /^DAVA ŞARTI ARABULUCULUK\nSON TUTANAK \(ANLAŞMA\)\n.*\t: 2027\/41\n.*ANLAŞMAYA VARMIŞ.*\nb\) ecrimisil\n.*\nPaydaş 1\n.*\nPaydaş 2\n.*\nSelin Timsal\nSicil no: 12345\n/s,
  );
});
