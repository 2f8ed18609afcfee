import {keepPreviousData} from '@tanstack/react-query';

import type {BookId} from '@/lib/scripture/books';
import {useToday} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {listReadChapters, loadCurrentStreak} from './chapterReads';

/** Queries the numbers of the chapters of `book` that were ever read. */
export function useReadChapters(book: BookId) {
  return useDatabaseQuery(['readChapters', book], database =>
    listReadChapters(database, book),
  );
}

/** Queries the length of the current streak in days. */
export function useCurrentStreak() {
  const today = useToday();
  return useDatabaseQuery(
    ['currentStreak', today],
    database => loadCurrentStreak(database, today),
    {placeholderData: keepPreviousData},
  );
}
