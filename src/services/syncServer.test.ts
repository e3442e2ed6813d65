import { releaseSyncServer } from './syncServer';

test.each([undefined, '', 'http://127.0.0.1:8080'])(
  'a release with the address %j offers no sync',
  (address) => {
    expect(releaseSyncServer(address)).toBeNull();
  },
);

test('a release with an https address offers sync', () => {
  expect(releaseSyncServer('https://127.0.0.1:8443')).not.toBeNull();
});
