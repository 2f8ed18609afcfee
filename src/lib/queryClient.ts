import {MutationCache, QueryClient, type QueryKey} from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Returns true for an error that the caller shows itself, such as beside a field. */
      isErrorHandled?: (error: Error) => boolean;
    };
  }
}

/** `onUnhandledError` runs for every failed mutation whose `meta` does not claim the error. */
export function createQueryClient(onUnhandledError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorHandled?.(error)) {
          onUnhandledError();
        }
      },
    }),
    defaultOptions: {
      // Most data is local. The default networkMode would pause it while the phone is offline.
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Resolves when every mounted query under `queryKey` holds data that was read after this call. */
export async function reloadQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // Invalidation alone does not restart a query whose first load is still in flight.
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
}
