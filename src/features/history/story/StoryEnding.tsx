import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {Section} from '@/components/Section';
import {CompletionCard} from '@/features/fasting/completion/CompletionCard';
import {ReflectionCard} from '@/features/fasting/completion/ReflectionCard';
import {EntryCard} from '@/features/journal/list/EntryCard';
import {JournalLockGate} from '@/features/journal/lock/JournalLockGate';
import {SPACING} from '@/styles/tokens';

import type {FastStory} from '../data/story';

/** What came of the fast: the prayers since answered, the reflection and the share card. */
export function StoryEnding({fast, entries}: FastStory) {
  const {t} = useTranslation('history');
  const answeredEntries = entries.filter(entry => entry.type === 'answered');
  return (
    <Column gap="md" style={{paddingTop: SPACING.md}}>
      {answeredEntries.length > 0 && (
        <Section title={t('story.answered')}>
          <JournalLockGate>
            {answeredEntries.map(entry => (
              <EntryCard key={entry.id} entry={entry} />
            ))}
          </JournalLockGate>
        </Section>
      )}
      {fast.endedAt !== null && (
        <>
          <ReflectionCard fast={fast} />
          <CompletionCard fast={fast} />
        </>
      )}
    </Column>
  );
}
