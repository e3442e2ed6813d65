import { openTestApp } from '../../test/support/testApp';
import { SYNCED_TABLES } from './syncedTables';

test('every table whose rows are stamped is synced and backed up', async () => {
  const { db } = await openTestApp();

  const stamped = await db.all(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name IN ('id', 'updatedAt', 'data')
     GROUP BY tables.name HAVING count(*) = 3`,
  );

  expect(SYNCED_TABLES.map(({ name }) => name).sort()).toEqual(stamped.map(({ name }) => name).sort());
});
