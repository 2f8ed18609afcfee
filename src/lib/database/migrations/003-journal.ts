/** Returns a table of the space-separated words in the `searchText` of a trigger's `row`. */
function getWordTableSql(row: 'NEW' | 'OLD'): string {
  return `json_each('[' || replace(json_quote(${row}.searchText), ' ', '","') || ']')`;
}

// Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
const ADD_WORDS_SQL = `
  INSERT INTO journalWords
    SELECT value, 1, NEW.createdAt, NEW.createdAt FROM ${getWordTableSql('NEW')} WHERE TRUE
    ON CONFLICT DO UPDATE SET
      entryCount = entryCount + 1,
      minCreatedAt = min(minCreatedAt, NEW.createdAt),
      maxCreatedAt = max(maxCreatedAt, NEW.createdAt);`;

// A word is private text, so it is deleted with its last entry. A range that is too wide is harmless.
const REMOVE_WORDS_SQL = `
  DELETE FROM journalWords
    WHERE word IN (SELECT value FROM ${getWordTableSql('OLD')}) AND entryCount = 1;
  UPDATE journalWords SET entryCount = entryCount - 1
    WHERE word IN (SELECT value FROM ${getWordTableSql('OLD')});`;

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

CREATE TABLE journalWords (
  word TEXT PRIMARY KEY NOT NULL,
  entryCount INTEGER NOT NULL,
  minCreatedAt INTEGER NOT NULL,
  maxCreatedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER journalWordsInsert AFTER INSERT ON journalEntries BEGIN${ADD_WORDS_SQL}
END;
CREATE TRIGGER journalWordsDelete AFTER DELETE ON journalEntries BEGIN${REMOVE_WORDS_SQL}
END;
CREATE TRIGGER journalWordsUpdate AFTER UPDATE OF searchText, createdAt ON journalEntries BEGIN${REMOVE_WORDS_SQL}${ADD_WORDS_SQL}
END;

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
