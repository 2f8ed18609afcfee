import {statSync} from 'node:fs';

import {BOOKS} from '@/lib/scripture/books';
import {BIBLE_FORMAT_VERSION} from '@/lib/scripture/fileFormat';
import {openTestConnection} from '@test/database';

import catalog from '../../media/catalog.json';
import {describeMediaFile} from '../media/catalog';
import {KJV_SOURCE, REINA_VALERA_SOURCE, WEB_SOURCE} from './sources';

const web = openTestConnection(WEB_SOURCE.filePath);
const kjv = openTestConnection(KJV_SOURCE.filePath);
const reinaValera = openTestConnection(REINA_VALERA_SOURCE.filePath);

async function selectText(database, osis) {
  const row = await database.getFirst(
    'SELECT text FROM verses WHERE book = ? AND chapter = ? AND verse = ?',
    osis.split('.'),
  );
  return row.text;
}

describe.each([
  {...WEB_SOURCE, database: web, verseCount: 31_105},
  {...KJV_SOURCE, database: kjv, verseCount: 31_102},
  {...REINA_VALERA_SOURCE, database: reinaValera, verseCount: 31_102},
])('$moduleName', ({filePath, database, verseCount}) => {
  test('has the 66 books and their chapters', async () => {
    const rows = await database.getAll(
      'SELECT book, count(DISTINCT chapter) AS chapterCount FROM verses GROUP BY book ORDER BY min(id)',
    );
    expect(rows).toEqual(
      BOOKS.map(({id, chapterCount}) => ({book: id, chapterCount})),
    );
  });

  test(`has ${verseCount} verses`, async () => {
    expect(
      await database.getFirst('SELECT count(*) AS verseCount FROM verses'),
    ).toEqual({verseCount});
  });

  test('has no markup in its text or notes', async () => {
    const rows = await database.getAll('SELECT text, layout FROM verses');
    expect(
      rows.filter(row => /[<>\\¶|{}]|&\w+;/.test(row.text + row.layout)),
    ).toEqual([]);
  });

  test('has no extra or missing space next to punctuation', async () => {
    const rows = await database.getAll('SELECT text FROM verses');
    expect(
      rows.filter(row =>
        /^ | $| {2}| [,.;:?!)”]|[,;:?!”]\p{L}/u.test(row.text),
      ),
    ).toEqual([]);
  });

  test('has the current format version', async () => {
    expect(await database.getFirst('PRAGMA user_version')).toEqual({
      user_version: BIBLE_FORMAT_VERSION,
    });
  });

  test('passes the SQLite integrity check', async () => {
    expect(await database.getFirst('PRAGMA integrity_check')).toEqual({
      integrity_check: 'ok',
    });
  });

  test('is at most 10 MB', () => {
    expect(statSync(filePath).size).toBeLessThanOrEqual(10_000_000);
  });
});

test.each([
  ['Gen.1.1', /^In the beginning, God created the heavens and the earth\.$/],
  ['Ps.3.1', /^Yahweh, how my adversaries have increased! Many/],
  ['Acts.8.37', /^$/],
  ['Acts.8.38', /^He commanded the chariot/],
  ['Rom.14.23', /not of faith is sin\.$/],
  ['Rom.14.24', /^Now to him .* long ages,$/],
  ['Rom.14.26', /^to the only wise God/],
  ['Rev.22.21', /with all the saints\. Amen\.$/],
])('WEB %s matches %s', async (osis, pattern) => {
  expect(await selectText(web, osis)).toMatch(pattern);
});

test('drops the USFM marker from KJV Exodus 6:3', async () => {
  expect(await selectText(kjv, 'Exod.6.3')).toContain(
    'by my name JEHOVAH was I',
  );
});

test('separates supplied words in Reina-Valera Genesis 2:12', async () => {
  expect(await selectText(reinaValera, 'Gen.2.12')).toContain(
    'allí también bdelio',
  );
});

test('keeps a supplied pronoun attached to its verb in Reina-Valera Luke 11:3', async () => {
  expect(await selectText(reinaValera, 'Luke.11.3')).toContain('dánoslo hoy');
});

test.each(['kjv', 'rv1909', 'nave'])(
  'lists the size and checksum of %s in the catalog',
  id => {
    const item = catalog.items.find(candidate => candidate.id === id);
    expect(item).toMatchObject(describeMediaFile(item.remotePath));
  },
);
