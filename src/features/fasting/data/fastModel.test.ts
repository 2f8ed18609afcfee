import fc from 'fast-check';

import {getPlan} from '@/content/plans/catalog';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {FakePushService} from '@test/fakes/FakePushService';

import {listNotifications} from '../notifications/listNotifications';
import {NotificationScheduler} from '../notifications/NotificationScheduler';
import {NOTIFICATION_SETTING} from '../notifications/notificationSettings';
import {findOpenFast} from './fastQueries';
import {isFastRefusal} from './FastRefusal';
import {
  addCheckIn,
  cancelFast,
  correctFast,
  endFast,
  pauseFast,
  settleElapsedFast,
  startFast,
} from './fastRepository';

jest.mock('expo-crypto', () => require('node:crypto'));

const INITIAL_NOW = Date.parse('2027-03-08T09:00Z');
const TEST_TIMEOUT_MS = 600_000;
const TIME_ZONE = 'UTC';
const CHECK_IN_OFFSET_MS = 20 * HOUR_MS;

/** The rules of the specification, written without the app's interval code. */
class FastModel {
  openFast = null;
  endedFasts = [];

  getPlannedEndAt({startAt, durationDays, pauseStartTimes}) {
    return startAt + (durationDays + pauseStartTimes.length) * DAY_MS;
  }

  /** Returns whether the rules accept `fast` as the open fast. */
  setOpenFast(fast, now) {
    const endAt = this.getPlannedEndAt(fast);
    const isAccepted =
      fast.startAt <= now + 30 * DAY_MS &&
      endAt > now &&
      this.endedFasts.every(
        other => other.endedAt <= fast.startAt || other.startAt >= endAt,
      );
    if (isAccepted) this.openFast = fast;
    return isAccepted;
  }

  moveStart(startAt, now) {
    const fast = {...this.openFast, startAt, pauseStartTimes: []};
    for (const pauseStartAt of this.openFast.pauseStartTimes) {
      if (pauseStartAt >= startAt && pauseStartAt < this.getPlannedEndAt(fast))
        fast.pauseStartTimes.push(pauseStartAt);
    }
    return this.setOpenFast(fast, now);
  }

  pauseFast(now) {
    const {startAt, pauseStartTimes} = this.openFast;
    const isAccepted =
      startAt <= now &&
      pauseStartTimes.length < 2 &&
      pauseStartTimes.every(time => time + DAY_MS <= now);
    if (isAccepted) pauseStartTimes.push(now);
    return isAccepted;
  }

  endFast(endedAt) {
    this.endedFasts.push({startAt: this.openFast.startAt, endedAt});
    this.openFast = null;
  }

  settleFast(now) {
    if (this.openFast && this.getPlannedEndAt(this.openFast) <= now)
      this.endFast(this.getPlannedEndAt(this.openFast));
  }

  listFasts() {
    const openFasts = this.openFast
      ? [{startAt: this.openFast.startAt, endedAt: null}]
      : [];
    return [...this.endedFasts, ...openFasts];
  }

  listNotificationTimes(now) {
    if (!this.openFast) return [];
    const {startAt, pauseStartTimes} = this.openFast;
    const endAt = this.getPlannedEndAt(this.openFast);
    const times = [startAt];
    for (
      let time = startAt - (startAt % DAY_MS) + CHECK_IN_OFFSET_MS;
      time < endAt;
      time += DAY_MS
    ) {
      if (time >= startAt) times.push(time);
    }
    const isPaused = time =>
      pauseStartTimes.some(
        pauseStartAt => pauseStartAt <= time && time < pauseStartAt + DAY_MS,
      );
    return [...times.filter(time => time > now && !isPaused(time)), endAt];
  }
}

const createOffsetArbitrary = (minHours, maxHours) =>
  fc.integer({min: minHours, max: maxHours}).map(hours => hours * HOUR_MS);
const commandArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('start'),
    planId: fc.constantFrom('first-fast', 'water-3', 'daniel-7'),
    offsetMs: fc.oneof(
      fc.constant(0),
      createOffsetArbitrary(-100, 30),
      createOffsetArbitrary(715, 725),
    ),
  }),
  fc.record({
    type: fc.constantFrom('edit', 'moveClock'),
    offsetMs: createOffsetArbitrary(-60, 100),
  }),
  fc.record({
    type: fc.constant('moveClock'),
    offsetMs: createOffsetArbitrary(1, 30),
  }),
  fc.record({
    type: fc.constantFrom('pause', 'pause', 'checkIn', 'end', 'restart'),
  }),
);

async function runSequence(database, commands) {
  await database.write(transaction => transaction.run('DELETE FROM fasts'));
  const model = new FastModel();
  const pushService = new FakePushService();
  let scheduler = new NotificationScheduler(pushService);
  let now = INITIAL_NOW;
  let storedFast = null;
  // One comparison per sequence, because each `expect` call is slow.
  const actualTrace = [];
  const expectedTrace = [];

  async function recordOutcome(isExpectedToSucceed, write, input) {
    const isAccepted = await database
      .write(transaction => write(transaction, input, now))
      .then(
        () => true,
        error => (isFastRefusal(error) ? false : Promise.reject(error)),
      );
    actualTrace.push({isAccepted});
    expectedTrace.push({isAccepted: isExpectedToSucceed});
  }

  async function runCommand({type, planId, offsetMs}) {
    const id = storedFast?.id;
    const hasStarted = model.openFast?.startAt <= now;
    if (type === 'moveClock') {
      now += offsetMs;
    } else if (type === 'restart') {
      scheduler = new NotificationScheduler(pushService);
    } else if (type === 'start') {
      const fast = {
        startAt: now + offsetMs,
        durationDays: getPlan(planId).durationDays,
        pauseStartTimes: [],
      };
      await recordOutcome(
        !model.openFast && model.setOpenFast(fast, now),
        startFast,
        {planId, startAt: fast.startAt, timeZone: TIME_ZONE},
      );
    } else if (!model.openFast) {
      await recordOutcome(false, pauseFast, 'missing');
    } else if (type === 'edit') {
      const startAt = model.openFast.startAt + offsetMs;
      await recordOutcome(model.moveStart(startAt, now), correctFast, {
        id,
        startAt,
      });
    } else if (type === 'pause') {
      await recordOutcome(model.pauseFast(now), pauseFast, id);
    } else if (type === 'checkIn') {
      await recordOutcome(hasStarted, addCheckIn, {
        fastId: id,
        mood: 3,
        note: '',
      });
    } else if (hasStarted) {
      model.endFast(now);
      await recordOutcome(true, endFast, {id, endAnswer: 'ended_early'});
    } else {
      model.openFast = null;
      await recordOutcome(true, cancelFast, id);
    }
  }

  for (const command of commands) {
    await runCommand(command);
    // FastingLifecycle does these two things after every change.
    storedFast = await findOpenFast(database);
    if (storedFast && storedFast.plannedEndAt <= now) {
      await database.write(transaction => settleElapsedFast(transaction, now));
      storedFast = await findOpenFast(database);
    }
    const input = {
      fast: storedFast,
      settings: NOTIFICATION_SETTING.defaultValue,
      timeZone: TIME_ZONE,
      now,
    };
    // The model checks only times, so the keys stay untranslated.
    await scheduler.applyNotifications(listNotifications(input, key => key));

    model.settleFast(now);
    actualTrace.push({
      fasts: await database.getAll(
        'SELECT startAt, endedAt FROM fasts ORDER BY rowid',
      ),
      fireTimes: pushService.pending.map(({fireAt}) => fireAt).sort(),
    });
    expectedTrace.push({
      fasts: model.listFasts(),
      fireTimes: model.listNotificationTimes(now),
    });
  }
  expect(actualTrace).toEqual(expectedTrace);
}

it(
  'keeps at most one open fast, and its notifications, through 1,000 random sequences',
  async () => {
    const database = await createTestDatabase();
    await fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, {minLength: 6, maxLength: 14}),
        commands => runSequence(database, commands),
      ),
      {seed: 20270110, numRuns: 1000},
    );
  },
  TEST_TIMEOUT_MS,
);
