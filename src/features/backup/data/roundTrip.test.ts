import fc from 'fast-check';

import {FAST_PLANS} from '@/content/plans/catalog';
import {saveChapterRead} from '@/features/bible/habit/chapterReads';
import {
  saveBookmark,
  saveHighlights,
} from '@/features/bible/marks/markRepository';
import {upsertJournalDraft} from '@/features/journal/data/draftRepository';
import {upsertArticleRead} from '@/features/learn/articleReadRepository';
import {READING_PLANS} from '@/content/readingPlans';
import {setDayDone} from '@/features/reading-plans/progressRepository';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {createBackupJson, dumpTables} from '@test/fixtures/backup';
import {createCheckIn, createFast, insertFasts} from '@test/fixtures/fasts';
import {
  createJournalDraft,
  createJournalEntry,
  insertJournalEntries,
} from '@test/fixtures/journal';
import {insertSampleData} from '@test/fixtures/sampleData';

import {parseBackup} from './backupFile';
import {mergeTables} from './mergeTables';
import {countRows, readTables} from './tables';
import {deleteAllRows} from './writeTables';

const NOW = Date.parse('2027-01-10T15:00:00Z');
const PROPERTY_OPTIONS = {seed: 20_270_110, numRuns: 40};

// Forms store text trimmed and in NFC.
const textArbitrary = fc
  .oneof(
    fc.string({unit: 'grapheme', maxLength: 6}),
    fc.constantFrom(
      "'); DROP TABLE fasts; --",
      '"\\u0041"\r\n\t?',
      '123',
      'null',
    ),
  )
  .map(text => text.trim().normalize('NFC'));

/** The values for one record of every table. */
const recordArbitrary = fc.record({
  planId: fc.constantFrom(...FAST_PLANS.map(({id}) => id)),
  timeZone: fc.constantFrom('America/New_York', 'Asia/Kolkata', 'UTC'),
  eatingWindow: fc.constantFrom(null, {start: '22:00', end: '04:00'}),
  nonFoodSubject: fc.option(textArbitrary, {freq: 2}),
  hasPause: fc.boolean(),
  hourCount: fc.integer({min: 2, max: 1200}),
  entryType: fc.constantFrom('prayer', 'reflection', 'answered'),
  verseRefs: fc.subarray(['Isa.58.6', 'Dan.10.2-Dan.10.3']),
  chapter: fc.integer({min: 1, max: 150}),
  bookmarkId: fc.uuid({version: 4}),
  text: textArbitrary,
});

async function insertRecords(transaction, values, index: number) {
  const {text, hourCount, hasPause, chapter, verseRefs, planId} = values;
  // 1 March is in Lent from 2015 to 2018, and a year apart no two fasts overlap.
  const startAt = Date.UTC(2015 + index, 2, 1, 12);
  const fast = createFast({
    planId,
    timeZone: values.timeZone,
    eatingWindow: values.eatingWindow,
    nonFoodSubject: values.nonFoodSubject,
    startAt,
    endedAt: startAt + hourCount * HOUR_MS,
    pauseStartTimes: hasPause && planId !== 'lent' ? [startAt + HOUR_MS] : [],
    intention: text,
    reflection: text,
  });
  const fastId = fast.id;
  await insertFasts(
    transaction,
    [fast],
    [createCheckIn({fastId, at: startAt, note: text})],
  );
  await insertJournalEntries(transaction, [
    createJournalEntry({
      id: `entry-${index}`,
      type: values.entryType,
      title: text,
      body: text,
      answerNote: text,
      fastId,
      verseRefs,
    }),
  ]);
  await upsertJournalDraft(
    transaction,
    createJournalDraft({
      id: `draft-${index}`,
      body: ` ${text}\n`,
      fastId,
      verseRefs,
    }),
  );
  await saveChapterRead(
    transaction,
    {book: 'Ps', chapter, translation: 'kjv'},
    startAt,
    values.timeZone,
  );
  await saveHighlights(
    transaction,
    {book: 'Ps', chapter, verses: [1, 2], color: 'blue'},
    startAt,
  );
  await saveBookmark(
    transaction,
    {id: values.bookmarkId, reference: `Ps.${chapter}.1`, note: text},
    startAt,
  );
  await setDayDone(
    transaction,
    {plan: READING_PLANS[index % 2], day: index + 1, isDone: true},
    startAt + DAY_MS,
  );
  await upsertArticleRead(transaction, {
    articleId: `article-${index}`,
    readAt: startAt,
    updatedAt: startAt,
  });
}

async function exportJson(database, hasPrivateText = true) {
  return createBackupJson(await readTables(database), {hasPrivateText});
}

function importJson(database, json: string) {
  return database.write(transaction =>
    mergeTables(transaction, parseBackup(json).tables, NOW),
  );
}

async function assertForRandomData(check) {
  const database = await createTestDatabase();
  await fc.assert(
    fc.asyncProperty(
      fc.array(recordArbitrary, {minLength: 1, maxLength: 4}),
      async records => {
        await database.write(async transaction => {
          await deleteAllRows(transaction);
          for (const [index, values] of records.entries())
            await insertRecords(transaction, values, index);
        });
        await check(database, await dumpTables(database));
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('export, wipe and import restore every record', () =>
  assertForRandomData(async (database, expectedRows) => {
    const json = await exportJson(database);
    await database.write(deleteAllRows);
    expect(countRows(await readTables(database))).toBe(0);

    await importJson(database, json);

    expect(await dumpTables(database)).toEqual(expectedRows);
  }));

test('importing an export of the same data changes nothing, with or without private text', () =>
  assertForRandomData(async (database, expectedRows) => {
    await importJson(database, await exportJson(database, true));
    await importJson(database, await exportJson(database, false));

    expect(await dumpTables(database)).toEqual(expectedRows);
  }));

test('a full file restores the text that an earlier import lacked', () =>
  assertForRandomData(async (database, expectedRows) => {
    const fullJson = await exportJson(database, true);
    const partialJson = await exportJson(database, false);
    await database.write(deleteAllRows);

    await importJson(database, partialJson);
    await importJson(database, fullJson);

    expect(await dumpTables(database)).toEqual(expectedRows);
  }));

test('tables larger than one batch are restored whole', async () => {
  const source = await createTestDatabase();
  const target = await createTestDatabase();
  await source.write(transaction =>
    insertSampleData(transaction, {now: NOW, timeZone: 'UTC', scale: 0.6}),
  );

  await importJson(target, await exportJson(source));

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});
