import { phoneWithAgreement } from '../../../test/support/versions';
import { plainText } from '../../documents/plainText';
import { readVersionBody } from './versionBody';

test('a version that is asked for twice is read once', async () => {
  const { app, versions } = await phoneWithAgreement('İlk');

  expect(await readVersionBody(app, versions[0].id)).toBe(await readVersionBody(app, versions[0].id));
});

test('the next version gets its own text', async () => {
  const { app, versions } = await phoneWithAgreement('İlk', 'İkinci');
  await readVersionBody(app, versions[0].id);

  expect(plainText(await readVersionBody(app, versions[1].id))).toBe('İkinci');
});
