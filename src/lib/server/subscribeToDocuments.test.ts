import {onSnapshot} from 'firebase/firestore';
import {z} from 'zod';

import {subscribeToDocuments} from './subscribeToDocuments';

// The emulator cannot emit a listener error or a cached snapshot on demand.
jest.mock('firebase/firestore', () => ({
  DocumentReference: class {},
  onSnapshot: jest.fn(),
}));

async function startSubscription() {
  const handlers = {
    onDocuments: jest.fn(),
    onOffline: jest.fn(),
    onDenied: jest.fn(),
  };
  const stop = subscribeToDocuments({
    connect: async () => ({}),
    createSource: () => ({}),
    schema: z.object({name: z.string()}),
    ...handlers,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {...handlers, stop};
}

function emitSnapshot(documents, {fromCache = false} = {}) {
  const [, , onNext] = onSnapshot.mock.lastCall;
  onNext({
    docs: documents.map(data => ({data: () => data})),
    metadata: {fromCache},
  });
}

function emitError(code) {
  const [, , , onError] = onSnapshot.mock.lastCall;
  onError({code});
}

beforeEach(() => {
  jest.useFakeTimers();
  onSnapshot.mockReset();
});

afterEach(() => jest.clearAllTimers());

test('skips an invalid document', async () => {
  const {onDocuments} = await startSubscription();
  emitSnapshot([{name: 7}, {name: 'Ruth'}]);
  expect(onDocuments).toHaveBeenCalledWith([{name: 'Ruth'}]);
});

test('ignores an empty cached snapshot', async () => {
  const {onDocuments} = await startSubscription();
  emitSnapshot([], {fromCache: true});
  expect(onDocuments).not.toHaveBeenCalled();
});

test('reports offline when no server snapshot follows a cached one', async () => {
  const {onOffline} = await startSubscription();
  emitSnapshot([]);
  emitSnapshot([], {fromCache: true});
  await jest.runAllTimersAsync();
  expect(onOffline).toHaveBeenCalledTimes(1);
});

test('stays online when a server snapshot follows a cached one', async () => {
  const {onOffline} = await startSubscription();
  emitSnapshot([], {fromCache: true});
  emitSnapshot([]);
  await jest.runAllTimersAsync();
  expect(onOffline).not.toHaveBeenCalled();
});

test('reports offline on a listener error, and listens again after a delay', async () => {
  const {onOffline} = await startSubscription();
  emitError('unavailable');
  await jest.advanceTimersByTimeAsync(499);
  expect(onOffline).toHaveBeenCalled();
  expect(onSnapshot).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(501);
  expect(onSnapshot).toHaveBeenCalledTimes(2);
});

test('ends on permission-denied', async () => {
  const {onDenied} = await startSubscription();
  emitError('permission-denied');
  await jest.runAllTimersAsync();
  expect(onDenied).toHaveBeenCalled();
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

test('cancels a scheduled retry when stopped', async () => {
  const {stop} = await startSubscription();
  emitError('unavailable');
  stop();
  await jest.runAllTimersAsync();
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});
