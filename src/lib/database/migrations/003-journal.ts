export const JOURNAL_MIGRATION = `
CREATE TABLE journalEntries (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  promptId TEXT,
  fastId TEXT REFERENCES fasts (id) ON DELETE SET NULL,
  verseRefs TEXT NOT NULL,
  answeredAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  title TEXT NOT NULL,
  answerNote TEXT NOT NULL,
  body TEXT NOT NULL,
  CHECK ((type = 'answered') = (answeredAt IS NOT NULL))
) STRICT;
CREATE INDEX journalEntriesByCreatedAt ON journalEntries (createdAt, id);
CREATE INDEX journalEntriesByType ON journalEntries (type, createdAt, id);
CREATE INDEX journalEntriesByFast ON journalEntries (fastId, createdAt, id);

CREATE TABLE journalDrafts (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  promptId TEXT,
  fastId TEXT REFERENCES fasts (id) ON DELETE SET NULL,
  verseRefs TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE articleReads (
  articleId TEXT PRIMARY KEY NOT NULL,
  readAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
`;
