// The mediator's rows have no foreign keys, because sync can bring a child before its file.
export const FILES = `
  CREATE TABLE ledger (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    restores INTEGER NOT NULL DEFAULT 0,
    unsent INTEGER NOT NULL DEFAULT 1,
    serverStamp TEXT,
    PRIMARY KEY (tableName, id)
  ) WITHOUT ROWID;
  CREATE INDEX ledgerUnsent ON ledger (tableName, deleted, id) WHERE unsent;

  CREATE TABLE files (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    status TEXT NOT NULL,
    kind TEXT NOT NULL,
    type TEXT NOT NULL,
    fileNoKey TEXT NOT NULL,
    bureauKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    runningDeadline TEXT,
    statusSince TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX filesInListOrder
    ON files (status, runningDeadline IS NULL, runningDeadline, statusSince DESC, id, kind, type, searchText);
  CREATE INDEX filesByNumber ON files (fileNoKey);
  CREATE INDEX filesByDeadline ON files (runningDeadline) WHERE runningDeadline IS NOT NULL;

  -- A trigger, so that no way out of the trash, such as "Geri al", can forget to count.
  CREATE TRIGGER countRestores AFTER UPDATE OF status ON files
  WHEN old.status = 'trashed' AND new.status <> 'trashed'
  BEGIN
    UPDATE ledger SET restores = restores + 1 WHERE tableName = 'files' AND id = new.id;
  END;

  CREATE TABLE parties (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    searchName TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX partiesByFile ON parties (fileId, searchName);

  CREATE TABLE representatives (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    searchName TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX representativesByFile ON representatives (fileId, searchName);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    day TEXT NOT NULL,
    time TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX sessionsByFile ON sessions (fileId, day, time);
  CREATE INDEX sessionsByDay ON sessions (day, time);

  CREATE TABLE profile (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, data TEXT NOT NULL);

  CREATE TABLE unsavedForms (
    formKey TEXT PRIMARY KEY,
    fileId TEXT REFERENCES files (id) ON DELETE CASCADE,
    data TEXT NOT NULL
  );
`;
