import {randomUUID} from 'expo-crypto';
import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Banner} from '@/components/Banner';
import {findPrompt} from '@/content/prompts';
import {useOpenFast} from '@/features/fasting/data/useFasts';

import {ENTRY_TYPES, referenceSchema} from '../data/entry';
import {useDrafts} from '../data/useJournal';
import {EntryLoader} from '../EntryLoader';
import {getEditorHref} from '../navigation';
import {EntryEditor} from './EntryEditor';

/** An invalid parameter is ignored, so that an outdated link still opens the editor. */
const paramsSchema = z.object({
  promptId: z
    .string()
    .refine(id => findPrompt(id) !== undefined)
    .nullable()
    .catch(null),
  reference: referenceSchema.nullable().catch(null),
  type: z.enum(ENTRY_TYPES).nullable().catch(null),
});

/** Every visit has its own id, so it never overwrites another draft. */
export function NewEntryScreen() {
  const {t} = useTranslation('journal');
  const {promptId, reference, type} = paramsSchema.parse(
    useLocalSearchParams(),
  );
  const [id] = useState(randomUUID);
  const openFastQuery = useOpenFast();
  const latestDraft = useDrafts().data?.find(draft => draft.id !== id);
  return (
    <EntryLoader query={openFastQuery}>
      {openFast => (
        <EntryEditor
          id={id}
          initialContent={{
            title: '',
            body: '',
            type: type ?? (promptId || reference ? 'reflection' : 'prayer'),
            promptId,
            fastId: openFast?.id ?? null,
            verseRefs: reference ? [reference] : [],
          }}
          savedContent={null}
          hasInitialDraft={false}
          notice={
            latestDraft && (
              <Banner
                icon="pencil"
                tone="sky"
                message={t('drafts.unfinished')}
                action={{
                  label: t('drafts.continue'),
                  onPress: () => router.replace(getEditorHref(latestDraft.id)),
                }}
              />
            )
          }
        />
      )}
    </EntryLoader>
  );
}
