/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { reloadAppAsync } from 'expo';
import { createTestServices } from '../../test/support/testServices';
import { travelTo } from '../../test/support/timeZones';
import { reloadOnNewTimeZone } from './reloadOnNewTimeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['Europe/Istanbul', 0],
  ['Europe/Berlin', 1],
])('an app that was started in Istanbul and is returned to in %s reloads %i times', (zone, reloads) => {
  const { lifecycle } = createTestServices();
  travelTo('Europe/Istanbul');
  reloadOnNewTimeZone(lifecycle);

  travelTo(zone);
  lifecycle.become('background');
  lifecycle.become('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(reloads);
});
