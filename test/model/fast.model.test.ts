import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import {settleElapsedFast} from '@/features/fasting/data/fastRepository';
import {createTestDatabase} from '@test/database';

import {commandArbitrary, runCommand} from './commands';
import {FastModel} from './FastModel';
import {assertInvariants} from './invariants';
import {TestPhone} from './TestPhone';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SEQUENCE_COUNT = 1000;
const TEST_TIMEOUT_MS = 600_000;

async function resetStorage(database) {
  await AsyncStorage.clear();
  // The storage mock would otherwise keep the arguments of every call.
  jest.clearAllMocks();
  await database.write(transaction => transaction.run('DELETE FROM fasts'));
}

async function runStep(model, phone, command) {
  const result = await runCommand(model, phone, command);
  expect(result.isAcceptedByPhone).toBe(result.isAcceptedByModel);
  if (command.shouldCrash) await phone.crashWhileQueueing();
  await phone.runObservers();
  await assertInvariants(model, phone);

  // FastingLifecycle completes an elapsed fast only after the observers have seen it.
  if (model.isElapsed) {
    model.endFast();
    await phone.writeFast(transaction =>
      settleElapsedFast(transaction, phone.now),
    );
    await phone.runObservers();
    await assertInvariants(model, phone);
  }
}

test(
  'keeps at most one open fast, with its notifications and queued presence, through 1,000 random sequences',
  async () => {
    const database = await createTestDatabase();
    let publishedStepCount = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, {minLength: 10, maxLength: 24, size: 'max'}),
        async commands => {
          await resetStorage(database);
          const model = new FastModel();
          const phone = new TestPhone(database);
          for (const command of commands) {
            await runStep(model, phone, command);
            publishedStepCount += model.listPresences().length;
          }
          phone.queue.stop();
        },
      ),
      {numRuns: SEQUENCE_COUNT, seed: 20270110},
    );

    // Guards against weights under which the sequences rarely publish a fast.
    expect(publishedStepCount).toBeGreaterThan(SEQUENCE_COUNT);
  },
  TEST_TIMEOUT_MS,
);
