const TAUGHT_BY = ['parties', 'representatives', 'documents', 'draftClauses', 'draftValues'];
const EVENTS = [
  ['Insert', 'new'],
  ['Update', 'new'],
  ['Delete', 'old'],
];

const ROW_TRIGGERS = TAUGHT_BY.flatMap((table) =>
  EVENTS.map(
    ([event, row]) => `
      CREATE TRIGGER ${table}TeachOn${event} AFTER ${event} ON ${table}
      WHEN (SELECT status FROM files WHERE id = ${row}.fileId) = 'archived'
      BEGIN
        INSERT INTO filesToLearn (fileId) VALUES (${row}.fileId) ON CONFLICT DO NOTHING;
      END;`,
  ),
);

// Only suggestionMarks is synced. Each phone works the rest out from its own archive.
export const SUGGESTIONS = `
  CREATE TABLE suggestionMarks (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    wordingKey TEXT NOT NULL,
    kind TEXT NOT NULL,
    markedAt TEXT NOT NULL,
    data TEXT NOT NULL
  );

  CREATE TABLE wordings (
    id INTEGER PRIMARY KEY,
    wordingKey TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    groupId INTEGER,
    letters TEXT NOT NULL,
    titleLetters TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX wordingsByGroup ON wordings (groupId, titleLetters, letters);

  CREATE TABLE wordingGroups (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    fileCount INTEGER NOT NULL,
    archivedAt TEXT NOT NULL
  );
  CREATE INDEX wordingGroupsByUse ON wordingGroups (type, fileCount);

  CREATE TABLE learnedClauses (
    fileId TEXT NOT NULL,
    wordingId INTEGER NOT NULL REFERENCES wordings (id),
    archivedAt TEXT NOT NULL,
    titleLetters TEXT NOT NULL,
    clause TEXT NOT NULL,
    PRIMARY KEY (fileId, wordingId)
  );
  CREATE INDEX learnedClausesByWording ON learnedClauses (wordingId, archivedAt, fileId);

  CREATE TABLE wordingChunks (
    type TEXT NOT NULL,
    chunk TEXT NOT NULL,
    place INTEGER NOT NULL,
    wordingId INTEGER NOT NULL REFERENCES wordings (id) ON DELETE CASCADE,
    letterCount INTEGER NOT NULL,
    PRIMARY KEY (type, chunk, place, wordingId)
  ) WITHOUT ROWID;
  CREATE INDEX wordingChunksByWording ON wordingChunks (wordingId);

  -- Triggers fill it, so that no write is missed: not sync's, nor the last one before the app is killed.
  CREATE TABLE filesToLearn (turn INTEGER PRIMARY KEY, fileId TEXT NOT NULL UNIQUE);
  INSERT INTO filesToLearn (fileId) SELECT id FROM files WHERE status = 'archived' ORDER BY statusSince;

  CREATE TRIGGER filesTeachOnInsert AFTER INSERT ON files
  WHEN new.status = 'archived' AND EXISTS (SELECT 1 FROM documents WHERE fileId = new.id)
  BEGIN
    INSERT INTO filesToLearn (fileId) VALUES (new.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER filesTeachOnUpdate AFTER UPDATE ON files WHEN 'archived' IN (old.status, new.status)
  BEGIN
    INSERT INTO filesToLearn (fileId) VALUES (new.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER filesTeachOnDelete AFTER DELETE ON files WHEN old.status = 'archived'
  BEGIN
    INSERT INTO filesToLearn (fileId) VALUES (old.id) ON CONFLICT DO NOTHING;
  END;
  ${ROW_TRIGGERS.join('')}
`;
