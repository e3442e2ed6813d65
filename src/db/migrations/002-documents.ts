export const DOCUMENTS = `
  CREATE TABLE documents (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, fileId TEXT NOT NULL, data TEXT NOT NULL);
  CREATE INDEX documentsByFile ON documents (fileId);

  CREATE TABLE draftClauses (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    documentId TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX draftClausesByFile ON draftClauses (fileId);
  CREATE INDEX draftClausesByDocument ON draftClauses (documentId);

  CREATE TABLE draftValues (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    documentId TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX draftValuesByFile ON draftValues (fileId);
  CREATE INDEX draftValuesByDocument ON draftValues (documentId);

  CREATE TABLE documentVersions (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    documentId TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX documentVersionsByFile ON documentVersions (fileId);
  CREATE INDEX documentVersionsByDocument ON documentVersions (documentId);

  -- The bytes come last, so that reading the other columns never walks through them.
  CREATE TABLE versionParts (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    versionId TEXT NOT NULL,
    position INTEGER NOT NULL,
    data TEXT NOT NULL,
    bytes BLOB NOT NULL
  );
  CREATE INDEX versionPartsByFile ON versionParts (fileId);
  CREATE INDEX versionPartsByVersion ON versionParts (versionId, position);
`;
