import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {z} from 'zod';

import {useToast} from '@/components/Toast';
import {useActionQueue} from '@/features/account/useActionQueue';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import type {Action} from '@/lib/server/actions';
import {
  readCachedDocuments,
  saveCachedDocuments,
} from '@/lib/server/serverCache';
import {ServerError} from '@/lib/server/serverError';
import {useServices} from '@/services/ServicesContext';
import {useStorage} from '@/services/storage';
import {praySchema, type FeedPost, type ReportReason} from '@contracts/feed';

import {FEED_PAGE_SIZE} from './feedPages';
import {createPraysQuery} from './feedQuery';

const MAX_RECORD_COUNT = 500;

const actionRecordSchema = z.object({
  type: z.enum(['pray', 'report']),
  postId: z.string(),
  /** The post's count just before the action. */
  prayCount: z.int(),
});

/** The prays and reports made on this phone. Like the saved feed, they last until sign-out. */
function useActionRecords(userId: string) {
  const {clock} = useServices();
  const {database} = useStorage();
  const queryClient = useQueryClient();
  const queue = useActionQueue();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const address = {userId, cacheKey: 'postActions'};
  const recordsQuery = queryOptions({
    queryKey: [address],
    queryFn: async () =>
      (await readCachedDocuments(database, address, actionRecordSchema))
        ?.documents ?? [],
  });
  const {data: records = []} = useQuery(recordsQuery);

  const {mutate: sendAction} = useMutation({
    mutationFn: async ({
      action,
      post,
    }: {
      action: Action<'pray' | 'report'>;
      post: FeedPost;
    }) => {
      const record = {
        type: action.type,
        postId: post.id,
        prayCount: post.prayCount,
      };
      await queryClient.ensureQueryData(recordsQuery);
      await queue.enqueue(action, {key: `${action.type}:${post.id}`});
      const documents = queryClient.setQueryData(
        recordsQuery.queryKey,
        (previous = []) => [record, ...previous].slice(0, MAX_RECORD_COUNT),
      );
      await saveCachedDocuments(database, address, {
        documents: documents ?? [],
        updatedAt: clock.getNow(),
      });
    },
    meta: {isErrorHandled: error => error instanceof ServerError},
    onError: error => {
      if (error instanceof ServerError) {
        showToast({message: getErrorMessage(error.reason), isError: true});
      }
    },
  });
  return {records, sendAction};
}

/** The member's prays and reports on `posts`. Both show at once and are sent through the queue. */
export function usePostActions(userId: string, posts: FeedPost[]) {
  const {records, sendAction} = useActionRecords(userId);
  const postIds = posts.slice(0, FEED_PAGE_SIZE).map(({id}) => id);
  // Adds the prays made on another phone or before a sign-out.
  const {documents: serverPrays = []} = useLiveDocuments({
    cacheKey: postIds.length > 0 ? 'prays' : null,
    sourceKey: postIds.join(),
    createSource: firestore => createPraysQuery(firestore, userId, postIds),
    schema: praySchema,
  });

  const sendPray = useCallback(
    (post: FeedPost) =>
      sendAction({post, action: {type: 'pray', request: {postId: post.id}}}),
    [sendAction],
  );

  return {
    reportedPostIds: new Set(
      records.filter(({type}) => type === 'report').map(({postId}) => postId),
    ),
    getPrayState: (post: FeedPost) => {
      const record = records.find(
        ({type, postId}) => type === 'pray' && postId === post.id,
      );
      return {
        hasPrayed:
          !!record || serverPrays.some(({postId}) => postId === post.id),
        // A lower bound instead of an increment, so that the server's recount never adds it twice.
        prayCount: Math.max(post.prayCount, record ? record.prayCount + 1 : 0),
      };
    },
    sendPray,
    sendReport: (post: FeedPost, reason: ReportReason, onQueued: () => void) =>
      sendAction(
        {post, action: {type: 'report', request: {postId: post.id, reason}}},
        {onSuccess: onQueued},
      ),
  };
}
