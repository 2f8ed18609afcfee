import {isDeepStrictEqual} from 'node:util';

import indexConfig from '../../firestore.indexes.json';

export interface QueryShape {
  collectionId: string;
  scope: 'COLLECTION' | 'COLLECTION_GROUP';
  equalityFields: string[];
  /** The `orderBy` fields, then any range field that they omit. */
  orderedFields: {fieldPath: string; order: 'ASCENDING' | 'DESCENDING'}[];
}

/** Returns whether Firestore can run the query with firestore.indexes.json. The emulator never checks. */
export function hasIndexForQuery({
  collectionId,
  scope,
  equalityFields,
  orderedFields,
}: QueryShape): boolean {
  const fields = [
    ...equalityFields.map(fieldPath => ({fieldPath, order: 'ASCENDING'})),
    ...orderedFields,
  ];
  if (fields.length > 1 && orderedFields.length > 0) {
    return indexConfig.indexes.some(index =>
      isDeepStrictEqual(index, {
        collectionGroup: collectionId,
        queryScope: scope,
        fields,
      }),
    );
  }
  // Single-field indexes are automatic, but only within one collection.
  return (
    scope === 'COLLECTION' ||
    fields.every(({fieldPath}) =>
      indexConfig.fieldOverrides.some(
        override =>
          override.collectionGroup === collectionId &&
          override.fieldPath === fieldPath &&
          override.indexes.some(({queryScope}) => queryScope === scope),
      ),
    )
  );
}
