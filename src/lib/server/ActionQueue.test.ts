import AsyncStorage from '@react-native-async-storage/async-storage';

import {ActionQueue, MAX_QUEUE_LENGTH} from './ActionQueue';
import {STALL_FAILURE_COUNT} from './sendOrder';
import {ServerError} from './serverError';
import {awaitRequest} from './timeout';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const createPray = postId => ({type: 'pray', request: {postId}});
const [FIRST, SECOND, THIRD] = ['first', 'second', 'third'].map(createPray);
const JOIN = {type: 'joinGroupByCode', request: {code: 'ABCDEF'}};
const settlePromises = () => jest.advanceTimersByTimeAsync(0);

function createQueue({userId = 'user-a', isRunning = true} = {}) {
  const send = jest.fn().mockResolvedValue(undefined);
  const onOutcome = jest.fn();
  const queue = new ActionQueue(userId, send);
  queue.subscribeToOutcomes(onOutcome);
  if (isRunning) {
    queue.start();
  }
  const getSentActions = () => send.mock.calls.map(([action]) => action);
  return {queue, send, onOutcome, getSentActions};
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

test('sends nothing while stopped, then each action once and in order', async () => {
  const {queue, send, getSentActions} = createQueue({isRunning: false});
  await Promise.all([queue.enqueue(FIRST), queue.enqueue(SECOND)]);
  expect(send).not.toHaveBeenCalled();

  queue.start();
  queue.start();
  await jest.runAllTimersAsync();
  expect(getSentActions()).toEqual([FIRST, SECOND]);
});

test('repeats after a restart the action that was in flight', async () => {
  const {queue, send} = createQueue();
  send.mockReturnValue(new Promise(() => {}));
  await queue.enqueue(FIRST);

  const restarted = createQueue();
  await settlePromises();
  expect(restarted.getSentActions()).toEqual([FIRST]);
});

test('does not repeat a sent action after a restart', async () => {
  await createQueue().queue.enqueue(FIRST);
  await settlePromises();

  const restarted = createQueue();
  await settlePromises();
  expect(restarted.send).not.toHaveBeenCalled();
});

test('does not send the actions of another user', async () => {
  await createQueue({isRunning: false}).queue.enqueue(FIRST);

  const other = createQueue({userId: 'user-b'});
  await settlePromises();
  expect(other.send).not.toHaveBeenCalled();
});

test('replaces the queued action that has the same key', async () => {
  const {queue} = createQueue({isRunning: false});
  await queue.enqueue(FIRST, {key: 'fast'});
  await queue.enqueue(SECOND);
  await queue.enqueue(THIRD, {key: 'fast'});

  expect(queue.store.getState().map(({action}) => action)).toEqual([
    SECOND,
    THIRD,
  ]);
});

test('sends the replacement of an action in flight', async () => {
  const {queue, send, getSentActions} = createQueue();
  send.mockImplementationOnce(() => queue.enqueue(SECOND, {key: 'fast'}));
  await queue.enqueue(FIRST, {key: 'fast'});
  await settlePromises();

  expect(getSentActions()).toEqual([FIRST, SECOND]);
});

test.each(['network', 'timeout', 'contention'])(
  'retries after %s, before any later action of its category',
  async reason => {
    const {queue, send, getSentActions} = createQueue({isRunning: false});
    send.mockRejectedValueOnce(new ServerError(reason));
    await queue.enqueue(FIRST);
    await queue.enqueue(SECOND);
    queue.start();
    await jest.advanceTimersByTimeAsync(499);
    expect(getSentActions()).toEqual([FIRST]);

    await jest.runAllTimersAsync();
    expect(getSentActions()).toEqual([FIRST, FIRST, SECOND]);
  },
);

test('an action that keeps failing does not delay another category', async () => {
  const {queue, send} = createQueue();
  send.mockImplementation(async ({type}) => {
    if (type === 'pray') throw new ServerError('network');
  });
  await queue.enqueue(FIRST);
  await settlePromises();

  expect(await queue.submit(JOIN)).toMatchObject({status: 'sent'});
});

describe('an action that fails with a retryable error forever', () => {
  function createFailingQueue(failingAction) {
    const result = createQueue();
    result.send.mockImplementation(async ({request}) => {
      if (JSON.stringify(request) === JSON.stringify(failingAction.request)) {
        throw new ServerError('network');
      }
    });
    return result;
  }
  const listQueuedActions = queue =>
    queue.store.getState().map(({action}) => action);

  test('lets the later actions of its category pass, and stays queued', async () => {
    const {queue} = createFailingQueue(FIRST);
    await Promise.all(
      [FIRST, SECOND, THIRD].map(action => queue.enqueue(action)),
    );
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listQueuedActions(queue)).toEqual([FIRST]);
  });

  test('is sent once the server accepts it', async () => {
    const {queue, send, onOutcome} = createFailingQueue(FIRST);
    await queue.enqueue(FIRST);
    await jest.advanceTimersByTimeAsync(600_000);
    send.mockResolvedValue(undefined);
    await jest.runAllTimersAsync();

    expect(onOutcome.mock.calls).toMatchObject([
      [{action: FIRST, result: {status: 'sent'}}],
    ]);
  });

  test('counts its failures across restarts', async () => {
    const {queue} = createQueue({isRunning: false});
    await Promise.all([queue.enqueue(FIRST), queue.enqueue(SECOND)]);
    let restartedQueue;
    for (let index = 0; index < STALL_FAILURE_COUNT; index += 1) {
      restartedQueue = createFailingQueue(FIRST).queue;
      await settlePromises();
      restartedQueue.stop();
    }

    expect(listQueuedActions(restartedQueue)).toEqual([FIRST]);
  });

  test('cannot undo an action that overtook it', async () => {
    const [enableSharing, disableSharing] = [true, false].map(shareInFeed => ({
      type: 'updateProfile',
      request: {country: null, shareInFeed},
    }));
    const {queue} = createFailingQueue(enableSharing);
    await queue.enqueue(enableSharing);
    await queue.enqueue(disableSharing);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listQueuedActions(queue)).toEqual([]);
  });

  test('ends the wait of submit, also under contention', async () => {
    const {queue, send} = createQueue();
    send.mockRejectedValue(new ServerError('contention'));
    const result = queue.submit(JOIN);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({status: 'pending'});
  });

  test('delays another category by one attempt, however many have stalled', async () => {
    const entries = [FIRST, SECOND, JOIN].map(action => ({
      key: null,
      action,
      failureCount: STALL_FAILURE_COUNT,
    }));
    await AsyncStorage.setItem('actionQueue:user-a', JSON.stringify(entries));
    const {send, getSentActions} = createQueue();
    send.mockRejectedValue(new ServerError('timeout'));
    await settlePromises();

    expect(getSentActions()).toEqual([FIRST, JOIN, SECOND]);
  });
});

test('submit returns pending after the first timeout in any category', async () => {
  const {queue, send} = createQueue();
  send.mockImplementation(() => awaitRequest(new Promise(() => {}), 1000));
  await queue.enqueue(FIRST);
  const result = queue.submit(JOIN);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toEqual({status: 'pending'});
});

test('starts sending once a failed read of the storage succeeds', async () => {
  await createQueue({isRunning: false}).queue.enqueue(FIRST);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  const {getSentActions} = createQueue();
  await jest.runAllTimersAsync();

  expect(getSentActions()).toEqual([FIRST]);
});

test('drops a refused action and reports it', async () => {
  const {queue, send, onOutcome} = createQueue();
  send.mockRejectedValue(new ServerError('group_full'));
  await queue.enqueue(FIRST);
  await jest.runAllTimersAsync();

  expect(onOutcome.mock.calls).toEqual([
    [
      {
        action: FIRST,
        result: {status: 'refused', reason: 'group_full'},
        isAwaited: false,
      },
    ],
  ]);
});

test('submit waits through contention', async () => {
  const {queue, send} = createQueue();
  send.mockRejectedValueOnce(new ServerError('contention'));
  const result = queue.submit(FIRST);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({status: 'sent'});
});

test('submit returns pending on a network error, and listeners get the later outcome', async () => {
  const {queue, send, onOutcome} = createQueue();
  send.mockRejectedValueOnce(new ServerError('network'));
  expect(await queue.submit(FIRST)).toEqual({status: 'pending'});

  await jest.runAllTimersAsync();
  expect(onOutcome).toHaveBeenCalledWith(
    expect.objectContaining({isAwaited: false}),
  );
});

test('submit returns pending while stopped', async () => {
  const {queue} = createQueue({isRunning: false});
  expect(await queue.submit(FIRST)).toEqual({status: 'pending'});
});

test('rejects a new action when full, and keeps the earlier ones', async () => {
  const {queue} = createQueue({isRunning: false});
  for (let index = 0; index < MAX_QUEUE_LENGTH; index += 1) {
    await queue.enqueue(createPray(`post-${index}`));
  }

  await expect(queue.enqueue(FIRST)).rejects.toMatchObject({
    reason: 'queue_full',
  });
  expect(queue.store.getState()).toHaveLength(MAX_QUEUE_LENGTH);
});

test('does not send an action that could not be stored', async () => {
  const {queue, send} = createQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(queue.enqueue(FIRST)).rejects.toThrow('disk full');
  await jest.runAllTimersAsync();
  expect(send).not.toHaveBeenCalled();
});

test('never queues account deletion', async () => {
  const action = {type: 'deleteAccount', request: {}};
  await expect(createQueue().queue.enqueue(action)).rejects.toThrow(
    'action.request must match',
  );
});

test('skips an invalid stored entry', async () => {
  const entries = [
    {key: null, action: {type: 'pray', request: {postId: 7}}},
    {key: null, action: FIRST},
  ];
  await AsyncStorage.setItem('actionQueue:user-a', JSON.stringify(entries));
  const {getSentActions} = createQueue();
  await settlePromises();

  expect(getSentActions()).toEqual([FIRST]);
});

test('keeps working when the stored JSON is damaged', async () => {
  await AsyncStorage.setItem('actionQueue:user-a', '[{"key"');
  expect(await createQueue().queue.submit(FIRST)).toMatchObject({
    status: 'sent',
  });
});
