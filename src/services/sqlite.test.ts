import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

test('a second start of the app keeps the first one’s connection', async () => {
  await openExpoSqlite();
  await openExpoSqlite();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
