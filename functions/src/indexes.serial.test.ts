import {Query} from 'firebase-admin/firestore';

import {hasIndexForQuery} from '@test/emulator/indexes';

import {deleteUserData} from './accounts/deleteUserData';
import {countPrays} from './feed/counts';
import {firestore} from './lib/firestore';
import {runMaintenance} from './maintenance';
import {listCases} from './moderation/review';

const FEED_QUERY = {
  collectionId: 'feedPosts',
  scope: 'COLLECTION',
  equalityFields: ['hidden'],
  orderedFields: [
    {fieldPath: 'createdAt', order: 'DESCENDING'},
    {fieldPath: 'expiresAt', order: 'DESCENDING'},
  ],
};

function addOrder(shape, fieldPath, direction = 'asc') {
  const order = direction === 'asc' ? 'ASCENDING' : 'DESCENDING';
  const others = shape.orderedFields.filter(
    field => field.fieldPath !== fieldPath,
  );
  return {...shape, orderedFields: [...others, {fieldPath, order}]};
}

function addFilter(shape, fieldPath, operator) {
  return /[<>]/.test(operator)
    ? addOrder(shape, fieldPath)
    : {...shape, equalityFields: [...shape.equalityFields, fieldPath]};
}

/** Returns the shape of every query that `operation` builds. */
async function recordQueryShapes(operation) {
  const shapes = new Map();
  const createShape = (collectionId, scope) => ({
    collectionId,
    scope,
    equalityFields: [],
    orderedFields: [],
  });
  const recordCalls = (target, methodName, getShape) => {
    const method = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(function (...args) {
      const query = method.apply(this, args);
      shapes.set(
        query,
        getShape(
          shapes.get(this) ?? createShape(this.id, 'COLLECTION'),
          ...args,
        ),
      );
      return query;
    });
  };
  recordCalls(Query.prototype, 'where', addFilter);
  recordCalls(Query.prototype, 'orderBy', addOrder);
  recordCalls(firestore, 'collectionGroup', (_shape, id) =>
    createShape(id, 'COLLECTION_GROUP'),
  );

  await operation();
  return [...shapes.values()];
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['the schedule', () => runMaintenance()],
  ['account deletion', () => deleteUserData('unknown')],
  ['the pray count', () => countPrays('unknown')],
  ['the case list', () => listCases('hidden')],
])('every query of %s has an index', async (_description, operation) => {
  const shapes = await recordQueryShapes(operation);

  expect(shapes).not.toEqual([]);
  expect(shapes.filter(shape => !hasIndexForQuery(shape))).toEqual([]);
});

test('the feed query has an index', () => {
  expect(hasIndexForQuery(FEED_QUERY)).toBe(true);
});

test('a query with another filter has no index', () => {
  expect(hasIndexForQuery({...FEED_QUERY, equalityFields: ['country']})).toBe(
    false,
  );
});
