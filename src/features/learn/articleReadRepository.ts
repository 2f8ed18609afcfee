import {z} from 'zod';

import type {SqlReader, SqlWriter} from '@/lib/database/types';
import {idSchema} from '@contracts/identifiers';
import {epochMsSchema} from '@contracts/time';

export const articleReadSchema = z.object({
  articleId: idSchema,
  readAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

export type ArticleRead = z.infer<typeof articleReadSchema>;

export function listArticleReads(database: SqlReader): Promise<ArticleRead[]> {
  return database.getAll<ArticleRead>(
    'SELECT * FROM articleReads ORDER BY articleId',
  );
}

export async function upsertArticleRead(
  transaction: SqlWriter,
  {articleId, readAt, updatedAt}: ArticleRead,
): Promise<void> {
  await transaction.run(
    'INSERT OR REPLACE INTO articleReads (articleId, readAt, updatedAt) VALUES (?, ?, ?)',
    [articleId, readAt, updatedAt],
  );
}

export async function deleteArticleRead(
  transaction: SqlWriter,
  articleId: string,
): Promise<void> {
  await transaction.run('DELETE FROM articleReads WHERE articleId = ?', [
    articleId,
  ]);
}
