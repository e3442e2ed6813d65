export const SYNC = `
  CREATE TABLE syncState (data TEXT NOT NULL);
  INSERT INTO syncState VALUES ('{}');

  CREATE TABLE unreadableRecords (label TEXT PRIMARY KEY, databaseVersion INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE trashArrivals (
    fileId TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
    arrivedAt TEXT NOT NULL
  );
`;
