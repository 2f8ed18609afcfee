import type {ChapterReference} from '@/lib/scripture/books';
import {useMediaDatabaseQuery} from '@/services/downloads/useDownloads';

import {loadChapter} from './chapter';

export function useChapter(
  translationId: string,
  {book, chapter}: ChapterReference,
) {
  return useMediaDatabaseQuery(
    translationId,
    ['chapter', book, chapter],
    database => loadChapter(database, {book, chapter}),
  );
}
