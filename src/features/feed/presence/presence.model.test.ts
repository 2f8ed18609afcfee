import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import {findOpenFast} from '@/features/fasting/data/fastQueries';
import {isFastRefusal} from '@/features/fasting/data/FastRefusal';
import {
  addCheckIn,
  correctFast,
  deleteFast,
  endFast,
  pauseFast,
  settleElapsedFast,
  startFast,
  updateFast,
} from '@/features/fasting/data/fastRepository';
import {ActionQueue} from '@/lib/server/ActionQueue';
import {HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';

import {getDesiredPresence, getPresenceVersion} from './desiredPresence';
import {queuePresence} from './queuePresence';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const USER_ID = 'user-1';
const PRIVATE_TEXT = 'private text';

/** The server's rule: the highest revision of each fast wins. */
function applyRequest(requestsByFastId, request) {
  if (
    request.revision >= (requestsByFastId.get(request.fastId)?.revision ?? 0)
  ) {
    requestsByFastId.set(request.fastId, request);
  }
}

/** The real repository, queue and presence code, driven as PresenceSync drives them. */
class PhoneModel {
  now = Date.UTC(2027, 0, 10);
  member = {userId: USER_ID, profile: {shareInFeed: true}};
  isOnline = true;
  /** The open fast after the last write. */
  fast = null;
  serverRequests = new Map();

  constructor(database) {
    this.database = database;
    this.launch();
  }

  launch() {
    this.queue?.stop();
    this.sentVersion = undefined;
    this.queue = new ActionQueue(USER_ID, async ({request}) =>
      applyRequest(this.serverRequests, request),
    );
    this.setOnline(this.isOnline);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.queue[isOnline ? 'start' : 'stop']();
  }

  async write(repositoryFunction, input) {
    await this.database
      .write(transaction => repositoryFunction(transaction, input, this.now))
      .catch(error => {
        if (!isFastRefusal(error)) throw error;
      });
    this.fast = await findOpenFast(this.database);
  }

  async runStep({type, hours, isOn, groupId, message, userId}) {
    const id = this.fast?.id ?? 'none';
    const startAt = this.now + hours * HOUR_MS;
    const steps = {
      start: () =>
        this.write(startFast, {
          planId: 'esther-3',
          timeZone: 'UTC',
          startAt: Math.min(startAt, this.now + 2 * HOUR_MS),
          intention: PRIVATE_TEXT,
          nonFoodSubject: PRIVATE_TEXT,
          isShared: isOn,
          feedMessage: message,
          groupId,
          userId,
        }),
      pause: () => this.write(pauseFast, id),
      checkIn: () =>
        this.write(addCheckIn, {fastId: id, mood: 3, note: PRIVATE_TEXT}),
      correct: () => this.write(correctFast, {id, startAt}),
      edit: () =>
        this.write(updateFast, {id, isShared: isOn, feedMessage: message}),
      link: () => this.write(updateFast, {id, groupId}),
      end: () => this.write(endFast, {id, endAnswer: 'ended_early'}),
      delete: () => this.write(deleteFast, id),
      settle: () =>
        this.write(transaction => settleElapsedFast(transaction, this.now)),
      changeProfile: () => (this.member.profile.shareInFeed = isOn),
      changeClock: () => (this.now = startAt),
      changeNetwork: () => this.setOnline(isOn),
      restart: () => this.launch(),
    };
    await steps[type]();
  }

  /** With `shouldCrash`, the app dies between its record and its queue, then launches again. */
  async observeFast(shouldCrash) {
    const {fast} = this;
    const version = getPresenceVersion(fast, this.member, this.now);
    const update = {
      userId: USER_ID,
      presence: getDesiredPresence(fast, this.member, this.now),
      now: this.now,
    };
    if (shouldCrash) {
      const enqueue = () => Promise.reject(new Error('crash'));
      await queuePresence({...update, enqueue}).catch(() => undefined);
      this.launch();
    }
    if (version !== this.sentVersion) {
      this.sentVersion = version;
      await queuePresence({
        ...update,
        enqueue: (...args) => this.queue.enqueue(...args),
      });
    }
    await new Promise(resolve => setImmediate(resolve));
  }

  /** Returns the fasts that the server will show once the queue is sent. */
  async listEventualFasts() {
    await this.queue.load();
    const requests = new Map(this.serverRequests);
    for (const {action} of this.queue.store.getState()) {
      applyRequest(requests, action.request);
    }
    return [...requests.values()]
      .filter(({fast}) => fast !== null)
      .map(({fastId, fast}) => ({fastId, ...fast}));
  }

  listExpectedFasts() {
    const {fast} = this;
    if (fast?.userId !== USER_ID || this.now >= fast.plannedEndAt) return [];
    const isShared = fast.isShared && this.member.profile.shareInFeed;
    if (!isShared && !fast.groupId) return [];
    return [
      {
        fastId: fast.id,
        planId: 'esther-3',
        startAt: fast.startAt,
        durationDays: 3,
        pauseStartTimes: fast.pauseStartTimes,
        restIntervals: [],
        groupId: fast.groupId,
        isShared,
        message: isShared ? fast.feedMessage : null,
      },
    ];
  }
}

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...[
      'start',
      'start',
      'start',
      'pause',
      'checkIn',
      'correct',
      'edit',
      'link',
      'end',
      'delete',
    ],
    ...[
      'settle',
      'changeProfile',
      'changeClock',
      'changeClock',
      'changeNetwork',
      'restart',
    ],
  ),
  hours: fc.constantFrom(-50, -1, 0, 0, 1, 25, 80),
  isOn: fc.constantFrom(true, true, false),
  groupId: fc.constantFrom(null, null, 'group-1', 'group-2'),
  message: fc.constantFrom(null, 'Pray for us', 'Thank you'),
  userId: fc.constantFrom(USER_ID, USER_ID, USER_ID, 'user-2', null),
  shouldCrash: fc.constantFrom(false, false, false, true),
});

test('the queued presence matches the open fast after every step of 1,000 random sequences', async () => {
  const database = await createTestDatabase();
  let publishedStepCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 8, maxLength: 20}),
      async steps => {
        await AsyncStorage.clear();
        // The storage mock would otherwise keep the arguments of every call.
        jest.clearAllMocks();
        await database.write(transaction =>
          transaction.run('DELETE FROM fasts'),
        );
        const phone = new PhoneModel(database);
        for (const step of steps) {
          await phone.runStep(step);
          await phone.observeFast(step.shouldCrash);
          const expectedFasts = phone.listExpectedFasts();
          expect(await phone.listEventualFasts()).toEqual(expectedFasts);
          publishedStepCount += expectedFasts.length;
        }
        phone.queue.stop();
      },
    ),
    {numRuns: 1000, seed: 20270110},
  );

  expect(publishedStepCount).toBeGreaterThan(1000);
}, 600_000);
