import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useUndoToast} from '@/components/useUndoToast';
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
import type {JournalDraft, JournalEntry} from './entry';
import {
  listJournalEntries,
  restoreEntryRecords,
  type EntryCursor,
  type EntryFilter,
  type EntryRecords,
} from './entryRepository';

export const PAGE_SIZE = 30;

interface JournalPage {
  drafts: JournalDraft[];
  entries: JournalEntry[];
}

function mergePages({pages}: {pages: JournalPage[]}): JournalPage {
  return {
    drafts: pages.flatMap(page => page.drafts),
    entries: pages.flatMap(page => page.entries),
  };
}

/**
 * `data` holds the entries of every loaded page, and the drafts if `filter` is empty. One query
 * loads both, so a saved draft becomes its entry without an empty list in between.
 */
export function useJournalPages(filter: EntryFilter) {
  const {database} = useStorage();
  const isFiltered = Object.values(filter).some(Boolean);
  return useInfiniteQuery({
    queryKey: getDatabaseQueryKey('journalPages', filter),
    queryFn: async ({pageParam: cursor}: {pageParam: EntryCursor | null}) => ({
      drafts: isFiltered || cursor ? [] : await listJournalDrafts(database),
      entries: await listJournalEntries(database, {
        ...filter,
        cursor,
        limit: PAGE_SIZE,
      }),
    }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.entries[PAGE_SIZE - 1],
    select: mergePages,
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
  const {t} = useTranslation('journal');
  const showUndoToast = useUndoToast(restoreEntryRecords, {
    message,
    failureMessage: t('restoreFailed'),
  });
  return useDatabaseMutation(deleteRecords, {
    onSuccess: records => {
      // The second tap of a double tap deletes nothing, and must not replace the first one's Undo.
      if (records.entry || records.draft) {
        showUndoToast(records);
      }
    },
  }).mutate;
}
