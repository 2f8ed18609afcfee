import {useLocalSearchParams} from 'expo-router';

import {NotFoundScreen} from '@/components/NotFoundScreen';
import {useDatabaseQuery} from '@/services/storage';

import {findEntryRecords} from '../data/entryRepository';
import {EntryLoader} from '../EntryLoader';
import {EntryEditor} from './EntryEditor';

/** Edits a saved entry or continues a draft. A draft takes precedence over its entry. */
export function EditEntryScreen() {
  const {entryId} = useLocalSearchParams<{entryId: string}>();
  const query = useDatabaseQuery(
    ['journalEditor', entryId],
    database => findEntryRecords(database, entryId),
    // The form reads its values once, so it must never start from a cached copy.
    {gcTime: 0},
  );
  return (
    <EntryLoader query={query}>
      {({entry, draft}) => {
        const content = draft ?? entry;
        return content ? (
          <EntryEditor
            id={entryId}
            initialContent={content}
            savedContent={entry}
            hasInitialDraft={draft !== null}
          />
        ) : (
          <NotFoundScreen />
        );
      }}
    </EntryLoader>
  );
}
