import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useToast} from '@/components/Toast';
import {useActionQueue} from '@/features/account/useActionQueue';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import type {Action} from '@/lib/server/actions';
import {ServerError} from '@/lib/server/serverError';
import {praySchema, type FeedPost, type ReportReason} from '@contracts/feed';

import {FEED_PAGE_SIZE} from './feedPages';
import {createPraysQuery} from './feedQuery';
import {useActionRecords} from './useActionRecords';

/** Returns a function that queues a pray or report, then records it. */
function useSendAction(userId: string) {
  const queue = useActionQueue();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {addRecord} = useActionRecords(userId);
  return useMutation({
    mutationFn: async ({
      action,
      post,
    }: {
      action: Action<'pray' | 'report'>;
      post: FeedPost;
    }) => {
      const {type} = action;
      await queue.enqueue(action, {key: `${type}:${post.id}`});
      await addRecord({type, postId: post.id, prayCount: post.prayCount});
    },
    meta: {isErrorHandled: error => error instanceof ServerError},
    onError: error => {
      if (error instanceof ServerError) {
        showToast({message: getErrorMessage(error.reason), isError: true});
      }
    },
  }).mutate;
}

/** The member's prays and reports on `posts`. Both show at once and are sent through the queue. */
export function usePostActions(userId: string, posts: FeedPost[]) {
  const sendAction = useSendAction(userId);
  const {data: records = []} = useQuery(useActionRecords(userId).recordsQuery);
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
