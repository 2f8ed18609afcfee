import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {Database} from 'node-sqlite3-wasm';

import {BOOKS, type Book} from '@/lib/scripture/books';

import {partitionByLength} from './partitionByLength';
import {WEB_SOURCE} from './sources';

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../src/content/readingPlanSchedules.json',
);

const SCHEDULES: Record<
  string,
  {dayCount: number; includesBook: (book: Book) => boolean}
> = {
  mark: {dayCount: 14, includesBook: book => book.id === 'Mark'},
  psalms: {dayCount: 30, includesBook: book => book.id === 'Ps'},
  gospels: {
    dayCount: 40,
    includesBook: book => book.section === 'gospels' && book.id !== 'Acts',
  },
  newTestament: {dayCount: 90, includesBook: book => book.testament === 'new'},
  wholeBible: {dayCount: 365, includesBook: () => true},
};

const database = new Database(WEB_SOURCE.filePath, {readOnly: true});
const chapterRows = database.all(
  'SELECT book, sum(length(text)) AS length FROM verses GROUP BY book, chapter ORDER BY min(id)',
);
database.close();

const schedules = Object.entries(SCHEDULES).map(
  ([name, {dayCount, includesBook}]) => {
    const books = BOOKS.filter(includesBook);
    const chapterLengths = chapterRows
      .filter(row => books.some(book => book.id === row.book))
      .map(row => Number(row.length));
    return [name, partitionByLength(chapterLengths, dayCount)];
  },
);
writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(Object.fromEntries(schedules), null, 2),
);
