import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {
  createCompletedFast,
  createFast,
  insertFasts,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';

import {findFast, findOpenFast, listCheckIns} from './fastQueries';
import {
  addCheckIn,
  addPastFast,
  cancelFast,
  correctFast,
  deleteFast,
  endFast,
  pauseFast,
  settleElapsedFast,
  startFast,
  updateFast,
} from './fastRepository';

jest.mock('expo-crypto', () => require('node:crypto'));

const NOW = parseLocalTimestamp('2027-01-12 09:00');
const DANIEL = {planId: 'daniel-7', timeZone: 'America/New_York'};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function runWrite(write, input, now = NOW) {
  return database.write(transaction => write(transaction, input, now));
}

async function insertFast(fast) {
  await runWrite(transaction => insertFasts(transaction, [fast]), null);
  return fast;
}

describe('startFast', () => {
  it('stores one fast for two concurrent calls', async () => {
    const [first, second] = await Promise.allSettled([
      runWrite(startFast, DANIEL),
      runWrite(startFast, DANIEL),
    ]);
    expect(second.reason).toMatchObject({
      reason: 'alreadyOpen',
      otherFastId: first.value.id,
    });
  });

  it('is backed by a unique index on the open fast', async () => {
    await runWrite(startFast, DANIEL);
    await expect(
      insertFast(createFast({startAt: NOW + 20 * DAY_MS})),
    ).rejects.toThrow(/UNIQUE/);
  });

  it('accepts a start exactly 30 days ahead', async () => {
    const fast = await runWrite(startFast, {
      ...DANIEL,
      startAt: NOW + 30 * DAY_MS,
    });
    expect(fast.status).toBe('active');
  });

  it.each([
    ['startTooLate', NOW + 30 * DAY_MS + 1],
    ['startTooEarly', NOW - 7 * DAY_MS],
  ])('refuses with %s', async (reason, startAt) => {
    await expect(
      runWrite(startFast, {...DANIEL, startAt}),
    ).rejects.toMatchObject({reason});
  });

  it('refuses a backdated start that overlaps a past fast, and names that fast', async () => {
    const pastFast = await insertFast(
      createCompletedFast({startAt: NOW - 8 * DAY_MS}),
    );
    await expect(
      runWrite(startFast, {...DANIEL, startAt: NOW - 2 * DAY_MS}),
    ).rejects.toMatchObject({reason: 'overlap', otherFastId: pastFast.id});
  });

  it('moves a start in the minute of the previous end to that end', async () => {
    const endedAt = NOW - HOUR_MS + 30_000;
    await insertFast(createFast({startAt: NOW - DAY_MS, endedAt}));
    const fast = await runWrite(startFast, {...DANIEL, startAt: NOW - HOUR_MS});
    expect(fast.startAt).toBe(endedAt);
  });

  it('completes an elapsed fast first', async () => {
    const {id} = await insertFast(createFast({startAt: NOW - 8 * DAY_MS}));
    await runWrite(startFast, DANIEL);
    expect(await findFast(database, id)).toMatchObject({status: 'completed'});
  });

  it.each([{planId: 'water-3'}, {planId: 'esther-3'}, {nonFoodSubject: 'TV'}])(
    'stores no eating window with %j',
    async options => {
      const fast = await runWrite(startFast, {
        ...DANIEL,
        ...options,
        eatingWindow: {start: '12:00', end: '18:00'},
      });
      expect(fast.eatingWindow).toBeNull();
    },
  );

  it('schedules Lent for the start of Ash Wednesday', async () => {
    const fast = await runWrite(startFast, {...DANIEL, planId: 'lent'});
    expect(fast.startAt).toBe(parseLocalTimestamp('2027-02-10 00:00'));
  });
});

describe('pauseFast', () => {
  it('refuses a pause during a pause', async () => {
    const {id} = await insertFast(
      createFast({startAt: NOW - DAY_MS, pauseStartTimes: [NOW - HOUR_MS]}),
    );
    await expect(runWrite(pauseFast, id)).rejects.toMatchObject({
      reason: 'pauseUnavailable',
    });
  });

  it('refuses a third pause', async () => {
    const {id} = await runWrite(startFast, DANIEL);
    await runWrite(pauseFast, id);
    await runWrite(pauseFast, id, NOW + DAY_MS);
    await expect(
      runWrite(pauseFast, id, NOW + 2 * DAY_MS),
    ).rejects.toMatchObject({reason: 'pauseUnavailable'});
  });

  it('refuses a pause of a scheduled fast', async () => {
    const {id} = await insertFast(createFast({startAt: NOW + HOUR_MS}));
    await expect(runWrite(pauseFast, id)).rejects.toMatchObject({
      reason: 'pauseUnavailable',
    });
  });
});

describe('ending', () => {
  it('stores ended_early before plannedEndAt, beside the answer "completed"', async () => {
    const {id} = await insertFast(createFast({startAt: NOW - DAY_MS}));
    await runWrite(endFast, {id, endAnswer: 'completed'});
    expect(await findFast(database, id)).toMatchObject({
      status: 'ended_early',
      endAnswer: 'completed',
      endedAt: NOW,
      unpausedMs: DAY_MS,
    });
  });

  it('settles at plannedEndAt when the app opens 30 days later', async () => {
    const {id, plannedEndAt} = await runWrite(startFast, DANIEL);
    await database.write(transaction =>
      settleElapsedFast(transaction, NOW + 30 * DAY_MS),
    );
    expect(await findFast(database, id)).toMatchObject({
      status: 'completed',
      endedAt: plannedEndAt,
      isCompletionSeen: false,
    });
  });

  it('deletes a cancelled scheduled fast', async () => {
    const {id} = await insertFast(createFast({startAt: NOW + HOUR_MS}));
    await runWrite(cancelFast, id);
    expect(await findFast(database, id)).toBeNull();
  });

  it('refuses to cancel a fast that has started', async () => {
    const {id} = await runWrite(startFast, DANIEL);
    await expect(runWrite(cancelFast, id)).rejects.toMatchObject({
      reason: 'alreadyStarted',
    });
  });
});

describe('correctFast', () => {
  it('turns an elapsed fast into 18 h ended early', async () => {
    const {id} = await insertFast(
      createFast({
        planId: 'water-3',
        startAt: parseLocalTimestamp('2027-01-11 18:00'),
      }),
    );
    const endedAt = parseLocalTimestamp('2027-01-12 12:00');
    const fast = await runWrite(
      correctFast,
      {id, endedAt},
      parseLocalTimestamp('2027-01-15 09:00'),
    );
    expect(fast).toMatchObject({
      status: 'ended_early',
      fastingMs: 18 * HOUR_MS,
    });
  });

  it('keeps the id and check-ins when the start moves', async () => {
    const {id} = await insertFast(createFast({startAt: NOW - HOUR_MS}));
    await runWrite(addCheckIn, {fastId: id, mood: 3, note: ''});
    await runWrite(correctFast, {id, startAt: NOW - 25 * HOUR_MS});
    expect(await findOpenFast(database)).toMatchObject({
      id,
      startAt: NOW - 25 * HOUR_MS,
    });
    expect(await listCheckIns(database, id)).toHaveLength(1);
  });

  it('drops a pause that began after the new end', async () => {
    const {id} = await insertFast(
      createFast({
        startAt: NOW - 5 * DAY_MS,
        pauseStartTimes: [NOW - 4 * DAY_MS, NOW - DAY_MS],
      }),
    );
    const fast = await runWrite(correctFast, {id, endedAt: NOW - 2 * DAY_MS});
    expect(fast.pauseStartTimes).toEqual([NOW - 4 * DAY_MS]);
  });

  it('treats the minute of plannedEndAt as completed', async () => {
    const {id} = await insertFast(
      createFast({startAt: NOW - 7 * DAY_MS - 30_000, endedAt: NOW - DAY_MS}),
    );
    const fast = await runWrite(correctFast, {id, endedAt: NOW - 60_000});
    expect(fast.status).toBe('completed');
  });

  it('refuses a start of Lent before Ash Wednesday', async () => {
    const startAt = parseLocalTimestamp('2027-02-10 00:00');
    const {id} = await insertFast(createFast({planId: 'lent', startAt}));
    await expect(
      runWrite(correctFast, {id, startAt: startAt - HOUR_MS}),
    ).rejects.toMatchObject({reason: 'outsideSeason'});
  });
});

describe('addPastFast', () => {
  it.each([
    ['endBeforeStart', NOW - 3 * DAY_MS],
    ['endInFuture', NOW + HOUR_MS],
  ])('refuses with %s', async (reason, endedAt) => {
    await expect(
      runWrite(addPastFast, {...DANIEL, startAt: NOW - 2 * DAY_MS, endedAt}),
    ).rejects.toMatchObject({reason});
  });

  it('refuses a start before 1971, which the import would reject', async () => {
    const startAt = Date.UTC(1970, 1, 1);
    await expect(
      runWrite(addPastFast, {...DANIEL, startAt, endedAt: startAt + DAY_MS}),
    ).rejects.toMatchObject({reason: 'startBeforeMinimum'});
  });

  it('refuses an overlap with the open fast', async () => {
    const {id} = await insertFast(createFast({startAt: NOW - DAY_MS}));
    await expect(
      runWrite(addPastFast, {
        ...DANIEL,
        startAt: NOW - 3 * DAY_MS,
        endedAt: NOW - HOUR_MS,
      }),
    ).rejects.toMatchObject({reason: 'overlap', otherFastId: id});
  });

  it('caps the end at plannedEndAt', async () => {
    const fast = await runWrite(addPastFast, {
      ...DANIEL,
      startAt: NOW - 9 * DAY_MS,
      endedAt: NOW,
    });
    expect(fast).toMatchObject({
      status: 'completed',
      endedAt: NOW - 2 * DAY_MS,
    });
  });
});

describe('check-ins', () => {
  it('stores a note with SQL syntax as text', async () => {
    const {id} = await runWrite(startFast, DANIEL);
    const note = "'); DROP TABLE fasts; --";
    await runWrite(addCheckIn, {fastId: id, mood: 4, note});
    expect(await listCheckIns(database, id)).toMatchObject([{note}]);
  });

  it('refuses a check-in before the start', async () => {
    const {id} = await insertFast(createFast({startAt: NOW + HOUR_MS}));
    await expect(
      runWrite(addCheckIn, {fastId: id, mood: 3, note: ''}),
    ).rejects.toMatchObject({reason: 'notStarted'});
  });

  it('are deleted with their fast', async () => {
    const {id} = await runWrite(startFast, DANIEL);
    await runWrite(addCheckIn, {fastId: id, mood: 3, note: ''});
    await runWrite(deleteFast, id);
    expect(await listCheckIns(database, id)).toEqual([]);
  });
});

it('increases updatedAt after the clock moves back', async () => {
  const {id, updatedAt} = await runWrite(startFast, DANIEL);
  const fast = await runWrite(updateFast, {id, isShared: true}, NOW - DAY_MS);
  expect(fast.updatedAt).toBeGreaterThan(updatedAt);
});
