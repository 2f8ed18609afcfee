import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {SqlReader} from '@/lib/database/types';
import {reloadQueries} from '@/lib/queryClient';
import type {MediaItem} from '@contracts/mediaCatalog';

import {useServices} from '../ServicesContext';
import type {MediaStore, Services} from '../types';
import {useIsOnline} from '../useIsOnline';
import {DownloadManager, type Transfer} from './DownloadManager';

/** `uri` is null unless the item is installed. */
export type CatalogItem = MediaItem & {uri: string | null};

export type DownloadState =
  Transfer | {status: 'notInstalled'} | {status: 'installed'; uri: string};

const managersByClient = new WeakMap<QueryClient, DownloadManager>();

/** Returns the key of a query of the media files. Every installation and removal invalidates it. */
export function getMediaQueryKey(...parts: unknown[]): QueryKey {
  return ['media', ...parts];
}

const CATALOG_QUERY_KEY = getMediaQueryKey('catalog');

function getDownloadManager(queryClient: QueryClient, services: Services) {
  const manager =
    managersByClient.get(queryClient) ??
    new DownloadManager(services, () => {
      // An unmounted screen would otherwise first render the result from before the change.
      queryClient.removeQueries({
        queryKey: getMediaQueryKey(),
        type: 'inactive',
      });
      return reloadQueries(queryClient, getMediaQueryKey());
    });
  managersByClient.set(queryClient, manager);
  return manager;
}

/** Returns the app's one manager, which lives as long as the QueryClient. */
export function useDownloadManager(): DownloadManager {
  return getDownloadManager(useQueryClient(), useServices());
}

async function loadCatalog(mediaStore: MediaStore): Promise<CatalogItem[]> {
  const items = await mediaStore.list();
  return Promise.all(
    items.map(async item => ({
      ...item,
      uri: await mediaStore.localPath(item.remotePath),
    })),
  );
}

/** Queries the last known catalog, without a request. */
export function useMediaCatalog() {
  const {mediaStore} = useServices();
  return useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => loadCatalog(mediaStore),
  });
}

/** Requests the catalog on mount and on reconnection. A failure leaves the last known one. */
export function useCatalogRefresh(): void {
  const {mediaStore} = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['mediaCatalogRefresh'],
    queryFn: async () => {
      await mediaStore.list({shouldRefresh: true});
      await reloadQueries(queryClient, CATALOG_QUERY_KEY);
      return null;
    },
    enabled: useIsOnline(),
    staleTime: 0,
  });
}

export function useDownloadState({remotePath}: MediaItem): DownloadState {
  const transfer = useStore(
    useDownloadManager().transferStore,
    transfers => transfers[remotePath],
  );
  const uri = useMediaCatalog().data?.find(
    item => item.remotePath === remotePath,
  )?.uri;
  if (uri) {
    return {status: 'installed', uri};
  }
  return transfer ?? {status: 'notInstalled'};
}

/** Queries a translation or topic file. `keyParts` must hold every value that `read` depends on. */
export function useMediaDatabaseQuery<Value>(
  itemId: string,
  keyParts: unknown[],
  read: (database: SqlReader) => Promise<Value>,
  options?: {enabled: boolean},
) {
  const {databases} = useDownloadManager();
  return useQuery({
    ...options,
    queryKey: getMediaQueryKey('database', itemId, ...keyParts),
    queryFn: () => databases.read(itemId, read),
  });
}
