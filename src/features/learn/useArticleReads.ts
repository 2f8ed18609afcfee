import type {ArticleId} from '@/content/articles/types';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';

import {
  deleteArticleRead,
  listArticleReads,
  upsertArticleRead,
} from './articleReadRepository';

/** Articles are bundled, so they stay readable, without markers, while this query loads or fails. */
export function useIsArticleRead(): (articleId: ArticleId) => boolean {
  const {data: reads = []} = useDatabaseQuery(
    ['articleReads'],
    listArticleReads,
  );
  return articleId => reads.some(read => read.articleId === articleId);
}

export function useSetArticleRead(
  articleId: ArticleId,
): (isRead: boolean) => void {
  return useDatabaseMutation((transaction, isRead: boolean, now) =>
    isRead
      ? upsertArticleRead(transaction, {articleId, readAt: now, updatedAt: now})
      : deleteArticleRead(transaction, articleId),
  ).mutate;
}
