import {hasIndexForQuery} from '@test/emulator/indexes';

import {createFeedQuery, createPraysQuery} from './feedQuery';

// Each constraint becomes its part of a QueryShape.
jest.mock('firebase/firestore', () => ({
  collection: (_firestore, collectionId) => collectionId,
  documentId: () => '__name__',
  where: (field, operator) => (operator === '>' ? {} : {equalityField: field}),
  orderBy: (fieldPath, direction) => ({
    orderedField: {
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    },
  }),
  limit: () => ({}),
  query: (collectionId, ...constraints) => ({
    collectionId,
    scope: 'COLLECTION',
    equalityFields: constraints.flatMap(
      ({equalityField}) => equalityField ?? [],
    ),
    orderedFields: constraints.flatMap(({orderedField}) => orderedField ?? []),
  }),
}));

test('the feed query has an index', () => {
  const shape = createFeedQuery(null, 0);
  // Every index ends with the document id, in the direction of its last field.
  const [lastField, idField] = shape.orderedFields.slice(-2);
  expect(idField).toEqual({fieldPath: '__name__', order: lastField.order});
  expect(
    hasIndexForQuery({
      ...shape,
      orderedFields: shape.orderedFields.slice(0, -1),
    }),
  ).toBe(true);
});

test('the prays query has an index', () => {
  expect(hasIndexForQuery(createPraysQuery(null, 'user-1', ['post-1']))).toBe(
    true,
  );
});
