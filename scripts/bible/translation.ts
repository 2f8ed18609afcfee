import {isBookId, type VerseReference} from '@/lib/scripture/books';
import {expandLigatures} from '@/lib/scripture/fileFormat';
import {encodeVerseId} from '@/lib/scripture/verseId';

import {ChapterBuilder, type VerseContent} from './ChapterBuilder';
import {tokenizeOsis} from './osisTokens';
import type {TranslationSource} from './sources';
import {insertRows, writeDatabase} from './sqlite';
import {exportSwordModule} from './sword';

export interface SourceVerse extends VerseReference, VerseContent {
  /** The module's name for the chapter, such as "I Samuel 3". */
  chapterKey: string;
}

const STRONGS_TAG = /<\/?w\b[^>]*>/g;
const VERSE_KEY = / (\d+):(\d+)$/;
const CHAPTER_START = /<chapter [^>]*osisID="(\w+)\./;

/** Returns the verses of the 66 books, in canonical order. */
export function readTranslation(source: TranslationSource): SourceVerse[] {
  const entries = exportSwordModule(source).flatMap(({key, markup}) =>
    source.repairEntry({key, markup: markup.replace(STRONGS_TAG, '')}),
  );
  const verses: SourceVerse[] = [];
  let book = '';
  let builder = new ChapterBuilder();

  for (const {key, markup} of entries) {
    const [, chapter = 0, verse = 0] = (VERSE_KEY.exec(key) ?? []).map(Number);
    // Chapter 0 holds a book's introduction, and verse 0 the start of a chapter.
    if (chapter === 0) continue;
    if (verse === 0) {
      book = CHAPTER_START.exec(markup)?.[1] ?? '';
      builder = new ChapterBuilder();
    }
    if (!isBookId(book)) continue;

    const content = builder.buildVerse(tokenizeOsis(markup));
    const chapterKey = key.replace(/:\d+$/, '');
    if (verse > 0) verses.push({chapterKey, book, chapter, verse, ...content});
  }
  return verses;
}

export function writeTranslation(
  source: TranslationSource,
  verses: SourceVerse[],
): void {
  writeDatabase(source.filePath, database => {
    database.exec(`
      CREATE TABLE verses (
        id INTEGER PRIMARY KEY,
        book TEXT NOT NULL,
        chapter INTEGER NOT NULL,
        verse INTEGER NOT NULL,
        text TEXT NOT NULL,
        layout TEXT
      );
      CREATE VIRTUAL TABLE verse_search USING fts5(
        text, content = 'verses', content_rowid = 'id', columnsize = 0,
        tokenize = '${source.tokenizer}'
      );
    `);
    insertRows(
      database,
      'INSERT INTO verses VALUES (?, ?, ?, ?, ?, ?)',
      verses.map(row => [
        encodeVerseId(row),
        row.book,
        row.chapter,
        row.verse,
        row.text,
        row.layout.length > 0 ? JSON.stringify(row.layout) : null,
      ]),
    );
    insertRows(
      database,
      'INSERT INTO verse_search (rowid, text) VALUES (?, ?)',
      verses.map(row => [encodeVerseId(row), expandLigatures(row.text)]),
    );
    database.exec(
      "INSERT INTO verse_search (verse_search) VALUES ('optimize')",
    );
  });
}
