import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  getMediaQueryKey,
  useDownloadManager,
  useMediaDatabaseQuery,
} from '@/services/downloads/useDownloads';

import {
  countSearchResults,
  searchVerses,
  type SearchQuery,
} from '../text/search';

export function useVerseSearch(
  translationId: string,
  {text, testament}: SearchQuery,
) {
  const {databases} = useDownloadManager();
  const pagesQuery = useInfiniteQuery({
    queryKey: getMediaQueryKey('search', translationId, text, testament),
    queryFn: ({pageParam: cursor}) =>
      databases.read(translationId, database =>
        searchVerses(database, {text, testament, cursor}),
      ),
    initialPageParam: null as number | null,
    getNextPageParam: page =>
      page.status === 'ready' ? page.value.nextCursor : null,
    placeholderData: keepPreviousData,
    // Each keystroke makes a new query, whose pages are cheap to load again.
    gcTime: 0,
  });
  const pages = pagesQuery.data?.pages;
  const results = useMemo(
    () =>
      (pages ?? []).flatMap(page =>
        page.status === 'ready' ? page.value.results : [],
      ),
    [pages],
  );
  const isSettled = pagesQuery.isSuccess && !pagesQuery.isPlaceholderData;
  // The count reads every match, so it waits for the first page.
  const {data: count} = useMediaDatabaseQuery(
    translationId,
    ['searchCount', text, testament],
    database => countSearchResults(database, {text, testament}),
    {enabled: isSettled && results.length > 0},
  );

  return {
    /** The state of the first page, for BibleContent. */
    firstPageQuery: {
      data: pages?.[0],
      isError: pagesQuery.isError,
      refetch: pagesQuery.refetch,
    },
    results,
    resultCount: count?.status === 'ready' ? count.value : undefined,
    isSettled,
    hasNextPageFailed: pagesQuery.isFetchNextPageError,
    loadNextPage: () => {
      if (pagesQuery.hasNextPage && !pagesQuery.isFetching) {
        void pagesQuery.fetchNextPage();
      }
    },
  };
}
