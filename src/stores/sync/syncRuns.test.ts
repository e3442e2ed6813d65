import { givenFile, openTestApp } from '../../../test/support/testApp';
import { noNetwork, workingNetwork } from '../../../test/sync-server/directServer';
import { join, statusOf } from '../../../test/sync/phones';
import { ServerRefusal } from '../../sync/protocol';
import { keepInSync, syncNow } from './syncRuns';

let phone;
let line;
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await openTestApp();
  line = phone.services.syncServer;
});

afterEach(() => {
  stop?.();
  jest.useRealTimers();
});

async function requestsWithin(milliseconds, act) {
  line.requests = [];
  await act();
  await jest.advanceTimersByTimeAsync(milliseconds);
  return line.requests;
}

const launch = () => void (stop = keepInSync(phone));

test('while sync is off, nothing that the mediator does makes a network call', async () => {
  const requests = await requestsWithin(60_000, async () => {
    launch();
    await givenFile(phone);
    phone.services.lifecycle.become('background');
    phone.services.lifecycle.become('active');
    await syncNow(phone);
  });

  expect(requests).toEqual([]);
});

describe('with sync on', () => {
  beforeEach(() => join(phone));

  test('a run starts at launch', async () => {
    expect(await requestsWithin(0, launch)).toEqual(['GET']);
  });

  test('several calls at once share one run', async () => {
    expect(
      await requestsWithin(0, () => Promise.all([syncNow(phone), syncNow(phone), syncNow(phone)])),
    ).toEqual(['GET']);
  });

  test.each([
    ['no answer', noNetwork, /^Sunucuya ulaşılamadı/],
    [
      'a refusal',
      () => Promise.reject(new ServerRefusal(503, 'Try later')),
      /^Sunucu şu anda hizmet veremiyor/,
    ],
  ])('%s is put into words', async (_failure, network, words) => {
    line.network = network;

    await syncNow(phone);

    expect(statusOf(phone).failure).toMatch(words);
  });

  test('a phone whose secure store has lost the code says so', async () => {
    await phone.services.secrets.setItem('recoveryCode', null);

    await syncNow(phone);

    expect(statusOf(phone).failure).toMatch(/^Kurtarma kodu bu telefonda bulunamadı/);
  });

  test('the time of the last sync moves only when a run succeeds', async () => {
    phone.services.clock.set(new Date('2027-02-01T06:00:00Z'));
    line.network = noNetwork;
    await syncNow(phone);
    expect(statusOf(phone).syncedAt).toMatch(/^2027-01/);

    line.network = workingNetwork;
    await syncNow(phone);
    expect(statusOf(phone).syncedAt).toBe('2027-02-01T06:00:00.000Z');
  });

  describe('and the app running', () => {
    beforeEach(() => requestsWithin(0, launch));

    test('a run starts on return to the app', async () => {
      expect(await requestsWithin(0, () => phone.services.lifecycle.become('active'))).toEqual(['GET']);
    });

    test('changes within five seconds go in one run', async () => {
      expect(await requestsWithin(4_999, () => givenFile(phone))).toEqual([]);
      expect(await requestsWithin(60_000, () => givenFile(phone, { fileNo: '2027/50' }))).toEqual([
        'GET',
        'PUT',
      ]);
    });

    test('a change is sent at once when the app is left', async () => {
      await givenFile(phone);

      expect(await requestsWithin(0, () => phone.services.lifecycle.become('background'))).toEqual([
        'GET',
        'PUT',
      ]);
    });
  });
});
