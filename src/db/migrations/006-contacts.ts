export const CONTACTS = `
  CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    fileId TEXT NOT NULL,
    day TEXT NOT NULL,
    time TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX contactsByFile ON contacts (fileId, day, time);

  CREATE INDEX partiesByName ON parties (searchName, fileId);
  CREATE INDEX representativesByName ON representatives (searchName, fileId);
`;
