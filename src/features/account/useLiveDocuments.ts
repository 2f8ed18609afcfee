import {useIsFocused} from 'expo-router';
import {useEffect, useEffectEvent, useState} from 'react';
import type {z} from 'zod';

import {
  deleteCachedDocuments,
  readCachedDocuments,
  saveCachedDocuments,
} from '@/lib/server/serverCache';
import {
  subscribeToDocuments,
  type CreateSource,
} from '@/lib/server/subscribeToDocuments';
import {useServices} from '@/services/ServicesContext';
import {useStorage} from '@/services/storage';
import {useIsForeground} from '@/services/useIsForeground';
import {useIsOnline} from '@/services/useIsOnline';

import {useAccount, useSession} from './useAccount';

interface LiveOptions<Item> {
  /** Names the saved copy, in the form of a path. Null turns the hook off. */
  cacheKey: string | null;
  /** Subscribes again, keeping the documents, when it changes. `createSource` is not compared. */
  sourceKey?: string | number;
  createSource: CreateSource;
  /** Must be a constant, and accept its own output after a JSON round trip. */
  schema: z.ZodType<Item>;
}

interface LiveState<Item> {
  /** Under `loading` and `offline`, `documents` is the saved copy. */
  status: 'loading' | 'live' | 'offline' | 'denied';
  /** Undefined without a copy. A source that is one document gives zero items or one. */
  documents?: Item[];
  /** When the server sent `documents`, in epoch ms. */
  updatedAt?: number;
}

interface LiveDocuments<Item> extends LiveState<Item> {
  /** True from `refresh` until the server answers or counts as offline. */
  isRefreshing: boolean;
  refresh(): void;
}

/** The cache is an optimization, so its failure must not hide live data. */
const ignoreCacheError = () => null;

/** Listens to Firestore while a member has the calling screen in front, and keeps a copy for offline use. */
export function useLiveDocuments<Item>({
  cacheKey,
  sourceKey,
  createSource,
  schema,
}: LiveOptions<Item>): LiveDocuments<Item> {
  const {clock} = useServices();
  const {database} = useStorage();
  const session = useSession();
  const userId = useAccount()?.userId;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const createCurrentSource = useEffectEvent(createSource);
  const [refreshCount, setRefreshCount] = useState(0);
  // `stateKey` keeps the documents of another account or cacheKey from showing for one render.
  const stateKey = `${userId}:${cacheKey}`;
  const [state, setState] = useState<
    LiveState<Item> & {stateKey?: string; refreshCount?: number}
  >({status: 'loading'});

  useEffect(() => {
    if (!userId || cacheKey === null || !isFocused || !isForeground) {
      return undefined;
    }
    const address = {userId, cacheKey};
    let shouldApplyCache = true;

    function updateState(changes: Partial<typeof state>) {
      setState(previous => ({
        ...(previous.stateKey === stateKey ? previous : {status: 'loading'}),
        ...changes,
        stateKey,
      }));
    }

    void readCachedDocuments(database, address, schema)
      .catch(ignoreCacheError)
      .then(cached => {
        if (shouldApplyCache) {
          updateState({...cached, ...(!isOnline && {status: 'offline'})});
        }
      });

    const unsubscribe =
      isOnline &&
      subscribeToDocuments({
        connect: () => session.connect(userId),
        createSource: firestore => createCurrentSource(firestore, userId),
        schema,
        onDocuments: documents => {
          const snapshot = {documents, updatedAt: clock.getNow()};
          shouldApplyCache = false;
          updateState({...snapshot, status: 'live', refreshCount});
          // A snapshot can arrive between sign-out and this effect's cleanup.
          if (session.isSignedInAs(userId)) {
            saveCachedDocuments(database, address, snapshot).catch(
              ignoreCacheError,
            );
          }
        },
        onOffline: () => updateState({status: 'offline', refreshCount}),
        onDenied: () => {
          shouldApplyCache = false;
          setState({status: 'denied', stateKey, refreshCount});
          deleteCachedDocuments(database, address).catch(ignoreCacheError);
        },
      });
    return () => {
      shouldApplyCache = false;
      if (unsubscribe) {
        unsubscribe();
      }
    };
  }, [
    cacheKey,
    clock,
    database,
    isFocused,
    isForeground,
    isOnline,
    refreshCount,
    schema,
    session,
    sourceKey,
    stateKey,
    userId,
  ]);

  const {status, documents, updatedAt}: LiveState<Item> =
    state.stateKey === stateKey ? state : {status: 'loading'};
  return {
    status,
    documents,
    updatedAt,
    isRefreshing: isOnline && refreshCount > (state.refreshCount ?? 0),
    refresh: () => setRefreshCount(count => count + 1),
  };
}
