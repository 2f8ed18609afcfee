export const BIBLE_MIGRATION = `
CREATE TABLE chapterReads (
  localDate TEXT NOT NULL,
  book TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  translation TEXT NOT NULL,
  readAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (localDate, book, chapter)
) STRICT;
CREATE INDEX chapterReadsByChapter ON chapterReads (book, chapter, readAt);

CREATE TABLE highlights (
  book TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  verse INTEGER NOT NULL,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (book, chapter, verse)
) STRICT;

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY NOT NULL,
  reference TEXT NOT NULL,
  note TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX bookmarksByReference ON bookmarks (reference);

CREATE TABLE readingPlanProgress (
  planId TEXT PRIMARY KEY NOT NULL,
  startedAt INTEGER NOT NULL,
  doneDays TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
`;
