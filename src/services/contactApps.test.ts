import fc from 'fast-check';
import { Linking, Platform } from 'react-native';
import { linkedContactApps } from './contactApps';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() }, Platform: {} }));

const openedUrl = () => Linking.openURL.mock.lastCall[0];

test('a foreign number is dialled with its plus', async () => {
  await linkedContactApps.call('+49300000000');

  expect(openedUrl()).toBe('tel:+49300000000');
});

test.each([
  ['ios', 'sms:05000000001&body=A%20%26%20B'],
  ['android', 'sms:05000000001?body=A%20%26%20B'],
])('a text message opens in the spelling that %s reads', async (system, url) => {
  Platform.OS = system;
  await linkedContactApps.text('05000000001', 'A & B');

  expect(openedUrl()).toBe(url);
});

test('an e-mail address cannot add a hidden recipient', async () => {
  await linkedContactApps.mail('a@example.com?bcc=b@example.com', '', '');

  expect(openedUrl()).toBe('mailto:a@example.com%3Fbcc%3Db%40example.com?subject=&body=');
});

test("an e-mail's lines end as mail programs expect", async () => {
  await linkedContactApps.mail('a@example.com', '', 'bir\niki');

  expect(openedUrl()).toBe('mailto:a@example.com?subject=&body=bir%0D%0Aiki');
});

test('any subject and line of text arrive as they were written', async () => {
  const line = fc.string({ unit: fc.constantFrom(...'aİş &?=#%+/<>"\'😀') });
  await fc.assert(
    fc.asyncProperty(line, line, async (subject, body) => {
      await linkedContactApps.mail('a@example.com', subject, body);

      expect(Object.fromEntries(new URL(openedUrl()).searchParams)).toEqual({ subject, body });
    }),
    { seed: 1 },
  );
});
