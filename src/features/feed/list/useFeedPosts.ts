import {useMutation} from '@tanstack/react-query';
import {getDocsFromServer} from 'firebase/firestore';
import {useState} from 'react';

import {useSession} from '@/features/account/useAccount';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import {parseItems} from '@/lib/server/parseItems';
import {awaitRequest} from '@/lib/server/timeout';
import {useServices} from '@/services/ServicesContext';
import type {FeedPost} from '@contracts/feed';

import {
  appendPage,
  EMPTY_FEED,
  feedItemSchema,
  mergeFirstPage,
} from './feedPages';
import {createFeedQuery} from './feedQuery';

/**
 * Listens to the first page and fetches older ones on request. Older pages are not live,
 * so a new first page drops them unless `isScrolled`.
 */
export function useFeedPosts(userId: string, isScrolled: boolean) {
  const {clock} = useServices();
  const session = useSession();
  const {documents: firstPage, ...liveState} = useLiveDocuments({
    cacheKey: 'feed',
    createSource: firestore => createFeedQuery(firestore, clock.getNow()),
    schema: feedItemSchema,
  });
  const [feed, setFeed] = useState(EMPTY_FEED);
  const [mergedPage, setMergedPage] = useState<typeof firstPage>();
  if (firstPage !== mergedPage) {
    setMergedPage(firstPage);
    setFeed(mergeFirstPage(isScrolled ? feed : EMPTY_FEED, firstPage ?? []));
  }

  const pageRequest = useMutation({
    meta: {isErrorHandled: () => true},
    mutationFn: async (cursor: FeedPost) => {
      const {firestore} = await awaitRequest(session.connect(userId));
      const {docs} = await awaitRequest(
        getDocsFromServer(createFeedQuery(firestore, clock.getNow(), cursor)),
      );
      return parseItems(
        docs.map(document => document.data()),
        feedItemSchema,
      );
    },
    onSuccess: (page, cursor) =>
      setFeed(current => appendPage(current, cursor, page)),
  });

  return {
    ...liveState,
    ...feed,
    isLoadingMore: pageRequest.isPending,
    hasPageError: pageRequest.isError,
    loadMore: () => {
      const cursor = feed.posts.at(-1);
      const canLoad = feed.hasMore && liveState.status === 'live';
      if (cursor && canLoad && !pageRequest.isPending)
        pageRequest.mutate(cursor);
    },
  };
}

export type FeedState = ReturnType<typeof useFeedPosts>;
