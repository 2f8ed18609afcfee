import {findReadingPlan} from '@/content/readingPlans';
import {createTestDatabase} from '@test/database';
import {insertChapterRead} from '@test/fixtures/bibleLibrary';

import {
  listPlanProgress,
  loadPlanProgress,
  readingPlanProgressRowSchema,
  restartPlan,
  setDayDone,
  startPlan,
} from './progressRepository';

/** Day 3 is Ezra 8 and Esther 4. */
const PLAN = findReadingPlan('fasting-in-the-bible');
const OTHER_PLAN = findReadingPlan('john');

let database;
let now;

beforeEach(async () => {
  database = await createTestDatabase();
  now = Date.parse('2027-01-10T12:00Z');
});

/** Runs `task` one minute after the preceding write. */
function writeNext(task, input) {
  now += 60_000;
  return database.write(transaction => task(transaction, input, now));
}

function readChapter(chapter) {
  return writeNext(
    (transaction, _input, readAt) =>
      insertChapterRead(transaction, chapter, new Date(readAt).toISOString()),
    null,
  );
}

function setDay(day, isDone = true, plan = PLAN) {
  return writeNext(setDayDone, {plan, day, isDone});
}

function loadProgress() {
  return loadPlanProgress(database, PLAN);
}

it('starts a plan when a day is checked', async () => {
  await setDay(1);

  expect(await loadProgress()).toMatchObject({isStarted: true, currentDay: 2});
});

it('stays on a skipped day', async () => {
  await setDay(2);

  expect((await loadProgress()).currentDay).toBe(1);
});

it('keeps the progress when a started plan is started again', async () => {
  await setDay(1);
  await writeNext(startPlan, PLAN);

  expect((await loadProgress()).doneDays).toEqual([1]);
});

it('lists the plan with the latest read first', async () => {
  await writeNext(startPlan, OTHER_PLAN);
  await writeNext(startPlan, PLAN);
  await readChapter('John.1');

  expect((await listPlanProgress(database))[0].plan).toBe(OTHER_PLAN);
});

it('does not count a read from before the start', async () => {
  await readChapter('Exod.34');
  await writeNext(startPlan, PLAN);

  expect((await loadProgress()).doneDays).toEqual([]);
});

describe('reading in a started plan', () => {
  beforeEach(() => writeNext(startPlan, PLAN));

  it('does not finish a day with a chapter left', async () => {
    await readChapter('Ezra.8');

    expect((await loadProgress()).doneDays).toEqual([]);
  });

  it('finishes a day whose reads surround a change to another day', async () => {
    await readChapter('Ezra.8');
    await setDay(1);
    await readChapter('Esth.4');

    expect((await loadProgress()).doneDays).toEqual([1, 3]);
  });

  it('keeps a day that reading finished when another is checked', async () => {
    await readChapter('Exod.34');
    await setDay(2);

    expect((await loadProgress()).doneDays).toEqual([1, 2]);
  });

  it('lets a day that reading finished be unchecked', async () => {
    await readChapter('Exod.34');
    await setDay(1, false);

    expect((await loadProgress()).doneDays).toEqual([]);
  });

  it('discards earlier reads on a restart', async () => {
    await readChapter('Exod.34');
    await writeNext(restartPlan, PLAN);

    expect(await loadProgress()).toMatchObject({
      doneDays: [],
      readChapters: [],
    });
  });
});

describe('readingPlanProgressRowSchema', () => {
  async function loadRow() {
    await setDay(1);
    return database.getFirst('SELECT * FROM readingPlanProgress');
  }

  it('accepts a stored row', async () => {
    const row = await loadRow();

    expect(readingPlanProgressRowSchema.parse(row)).toEqual(row);
  });

  it.each(['', '[1', '{}', '[0]', '["1"]'])(
    'rejects doneDays %j',
    async doneDays => {
      const row = {...(await loadRow()), doneDays};

      expect(readingPlanProgressRowSchema.safeParse(row).success).toBe(false);
    },
  );
});
