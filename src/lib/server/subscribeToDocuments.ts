import {
  DocumentReference,
  onSnapshot,
  type Firestore,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type {z} from 'zod';

import {getBackoffDelayMs} from './backoff';
import type {Connect} from './connection';
import {parseItems} from './parseItems';
import {toServerError} from './serverError';

/** Firestore also sets `fromCache` for a moment while online, so only a lasting gap counts. */
const SYNC_TIMEOUT_MS = 10_000;

export type CreateSource = (
  firestore: Firestore,
  userId: string,
) => Query | DocumentReference;

interface SubscriptionOptions<Item> {
  connect: Connect;
  /** Runs again for each retry. */
  createSource: CreateSource;
  schema: z.ZodType<Item>;
  /** Receives the valid documents of each server snapshot. A missing document gives none. */
  onDocuments(documents: Item[]): void;
  /** The server has stopped answering. `onDocuments` runs again when it is back. */
  onOffline?(): void;
  /** The rules refused the read. The subscription has ended. */
  onDenied?(): void;
}

function listenToSource(
  source: Query | DocumentReference,
  onData: (data: unknown[], metadata: SnapshotMetadata) => void,
  onError: (error: unknown) => void,
) {
  // Without this option, a server snapshot that equals the cached one is not delivered.
  const options = {includeMetadataChanges: true};
  if (source instanceof DocumentReference) {
    return onSnapshot(
      source,
      options,
      snapshot =>
        onData(snapshot.exists() ? [snapshot.data()] : [], snapshot.metadata),
      onError,
    );
  }
  return onSnapshot(
    source,
    options,
    ({docs, metadata}) =>
      onData(
        docs.map(document => document.data()),
        metadata,
      ),
    onError,
  );
}

/** Listens to a query or document, and retries errors with backoff. Returns the function that stops it. */
export function subscribeToDocuments<Item>({
  connect,
  createSource,
  schema,
  onDocuments,
  onOffline,
  onDenied,
}: SubscriptionOptions<Item>): () => void {
  let isStopped = false;
  let retryCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function startSyncTimeout() {
    timeoutId ??= setTimeout(() => onOffline?.(), SYNC_TIMEOUT_MS);
  }

  function handleData(data: unknown[], {fromCache}: SnapshotMetadata) {
    if (fromCache) {
      startSyncTimeout();
      return;
    }
    cancelTimeout();
    retryCount = 0;
    onDocuments(parseItems(data, schema));
  }

  function handleError(error: unknown) {
    cancelTimeout();
    if (isStopped) {
      return;
    }
    if (toServerError(error).reason === 'permission_denied') {
      onDenied?.();
      return;
    }
    timeoutId = setTimeout(startListening, getBackoffDelayMs(retryCount++));
    onOffline?.();
  }

  function startListening() {
    cancelTimeout();
    startSyncTimeout();
    connect()
      .then(({firestore, userId}) => {
        if (!isStopped) {
          const source = createSource(firestore, userId);
          stopListening = listenToSource(source, handleData, handleError);
        }
      })
      .catch(handleError);
  }

  startListening();
  return () => {
    isStopped = true;
    cancelTimeout();
    stopListening?.();
  };
}
