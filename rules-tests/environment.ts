import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch} from 'firebase/firestore';

import {EMPTY_ACCOUNT} from '../functions/src/lib/documents';

/** `guest` is signed out; each other role is also its user id. */
const ROLES = [
  'guest',
  'stranger',
  'owner',
  'deleted',
  'suspended',
  'member',
  'leader',
  'removed',
];

export function createProfileData(userId) {
  return {
    id: userId,
    displayName: 'Ruth',
    country: 'US',
    shareInFeed: true,
    createdAt: 1,
  };
}

const ACCOUNT_DOCUMENTS = {
  ...Object.fromEntries(ROLES.map(role => [`accounts/${role}`, EMPTY_ACCOUNT])),
  'accounts/deleted': {...EMPTY_ACCOUNT, deletedAt: 1},
  'accounts/suspended': {...EMPTY_ACCOUNT, isSuspended: true},
};

/**
 * Gives the test file a project of its own, which no trigger watches, holding
 * `documents` by path and an account for each role.
 */
export function setUpRulesProject(documents) {
  let environment;
  const clients = new Map();

  async function insertDocuments(documentsByPath) {
    await environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [documentPath, data] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, documentPath), data);
      }
      return batch.commit();
    });
  }

  function getClient(role) {
    if (!clients.has(role)) {
      const context =
        role === 'guest'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients.set(role, context.firestore());
    }
    return clients.get(role);
  }

  /** Adds one test per role: `operation` succeeds for `allowedRoles` and is denied for the rest. */
  function testAccess(title, allowedRoles, operation) {
    describe(title, () => {
      for (const role of ROLES) {
        const isAllowed = allowedRoles.includes(role);
        test(`is ${isAllowed ? 'allowed' : 'denied'} for ${role}`, async () => {
          const result = operation(getClient(role), role);
          await (isAllowed ? assertSucceeds(result) : assertFails(result));
        });
      }
    });
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        rules: readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8'),
      },
    });
    await insertDocuments({...ACCOUNT_DOCUMENTS, ...documents});
  });
  afterAll(() => environment.cleanup());

  return {getClient, insertDocuments, testAccess};
}

export function getRolesExcept(...excludedRoles) {
  return ROLES.filter(role => !excludedRoles.includes(role));
}
