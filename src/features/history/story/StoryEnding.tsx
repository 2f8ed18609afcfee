import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column} from '@/components/Layout';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {CompletionCard} from '@/features/fasting/completion/CompletionCard';
import {ReflectionSheet} from '@/features/fasting/completion/ReflectionSheet';
import type {Fast} from '@/features/fasting/types';
import {EntryCard} from '@/features/journal/list/EntryCard';
import {JournalLockGate} from '@/features/journal/lock/JournalLockGate';
import {SPACING} from '@/styles/tokens';

import type {FastStory} from '../data/story';

/** What came of the fast: the prayers since answered, the reflection and the share card. */
export function StoryEnding({fast, entries}: FastStory) {
  const {t} = useTranslation(['history', 'fasting']);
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
        <Section title={t('fasting:reflection.title')}>
          <JournalLockGate>
            <ReflectionCard fast={fast} />
          </JournalLockGate>
        </Section>
      )}
      {fast.status === 'completed' && (
        <Section title={t('fasting:card.title')}>
          <CompletionCard fast={fast} />
        </Section>
      )}
    </Column>
  );
}

function ReflectionCard({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const [isEditing, setIsEditing] = useState(false);
  const hasReflection = fast.reflection !== '';
  return (
    <Card style={{gap: SPACING.md}}>
      {hasReflection ? (
        <ThemedText variant="prose">{fast.reflection}</ThemedText>
      ) : (
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('reflection.question')}
        </ThemedText>
      )}
      <Button
        label={t(hasReflection ? 'reflection.edit' : 'reflection.write')}
        icon="create-outline"
        variant="tinted"
        isCompact
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReflectionSheet fast={fast} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
