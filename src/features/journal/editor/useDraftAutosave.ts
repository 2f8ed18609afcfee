import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {UseFormSubscribe} from 'react-hook-form';
import {AppState} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';

import {reloadQueries} from '@/lib/queryClient';
import {useServices} from '@/services/ServicesContext';
import {getDatabaseQueryKey, useStorage} from '@/services/storage';

import {deleteJournalDraft, upsertJournalDraft} from '../data/draftRepository';
import type {EntryContent} from '../data/entry';
import {needsDraft} from './editorForm';

const DEBOUNCE_MS = 300;
/** The most typing that a crash can lose. */
const MAX_WAIT_MS = 1000;

export type DraftStatus = 'none' | 'saved' | 'failed';

interface AutosaveOptions {
  id: string;
  savedContent: EntryContent | null;
  hasInitialDraft: boolean;
  subscribe: UseFormSubscribe<EntryContent>;
}

/**
 * Stores the form as the draft `id` while it changes. It writes to the database directly, because
 * a database mutation would reload every mounted query on each pause in typing.
 */
export function useDraftAutosave({
  id,
  savedContent,
  hasInitialDraft,
  subscribe,
}: AutosaveOptions) {
  const {clock} = useServices();
  const {database} = useStorage();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<DraftStatus>(
    hasInitialDraft ? 'saved' : 'none',
  );

  async function writeDraft(content: EntryContent) {
    const isNeeded = needsDraft(content, savedContent);
    try {
      await database.write(transaction =>
        isNeeded
          ? upsertJournalDraft(transaction, {
              ...content,
              id,
              updatedAt: clock.getNow(),
            })
          : deleteJournalDraft(transaction, id),
      );
      setStatus(isNeeded ? 'saved' : 'none');
    } catch {
      setStatus('failed');
    }
  }

  const scheduleWrite = useDebouncedCallback(writeDraft, DEBOUNCE_MS, {
    maxWait: MAX_WAIT_MS,
  });

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: ({values}) => void scheduleWrite(values),
    });
    // The system can end an app that has left the foreground without notice.
    const subscription = AppState.addEventListener(
      'change',
      () => void scheduleWrite.flush(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
      // The database runs calls in order, so the reloaded queries see this write.
      void scheduleWrite.flush();
      void reloadQueries(queryClient, getDatabaseQueryKey());
    };
  }, [queryClient, scheduleWrite, subscribe]);

  /** Call it before saving or discarding, so that no pending write recreates the draft. */
  function flushDraft() {
    void scheduleWrite.flush();
  }

  return {draftStatus: status, flushDraft};
}
