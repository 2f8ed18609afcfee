import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {findFast} from '@/features/fasting/data/fastQueries';
import type {Fast} from '@/features/fasting/types';
import type {SqlWriter} from '@/lib/database/types';
import {
  getDatabaseQueryKey,
  useDatabaseMutation,
  useDatabaseQuery,
  useStorage,
} from '@/services/storage';

import {listJournalDrafts} from './draftRepository';
import {
  listJournalEntries,
  restoreEntryRecords,
  type EntryCursor,
  type EntryFilter,
  type EntryRecords,
} from './entryRepository';

export const PAGE_SIZE = 30;

/** `data` is the entries of every loaded page. */
export function useEntryPages(filter: EntryFilter) {
  const {database} = useStorage();
  return useInfiniteQuery({
    queryKey: getDatabaseQueryKey('journalEntries', filter),
    queryFn: ({pageParam}: {pageParam: EntryCursor | null}) =>
      listJournalEntries(database, {
        ...filter,
        cursor: pageParam,
        limit: PAGE_SIZE,
      }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage[PAGE_SIZE - 1],
    select: data => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function useDrafts() {
  return useDatabaseQuery(['journalDrafts'], listJournalDrafts);
}

/** Returns null while the fast loads, and when `fastId` is null or no longer exists. */
export function useLinkedFast(fastId: string | null): Fast | null {
  const {data} = useDatabaseQuery(
    ['journalFast', fastId],
    async database => (fastId === null ? null : findFast(database, fastId)),
    {enabled: fastId !== null},
  );
  return data ?? null;
}

/** Returns a function that runs `deleteRecords`, then shows `message` with an Undo action. */
export function useUndoableDelete(
  deleteRecords: (transaction: SqlWriter) => Promise<EntryRecords>,
  message: string,
): () => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const restoration = useDatabaseMutation(restoreEntryRecords);
  return useDatabaseMutation(deleteRecords, {
    onSuccess: records =>
      showToast({
        message,
        action: {label: t('undo'), onPress: () => restoration.mutate(records)},
      }),
  }).mutate;
}
