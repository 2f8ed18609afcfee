import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card, RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {openPassage} from '@/components/openPassage';
import {Section} from '@/components/Section';
import {PassageText} from '@/features/bible/PassageText';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {formatReference} from '@/lib/scripture/passage';
import {SPACING} from '@/styles/tokens';

import type {JournalEntry} from '../data/entry';
import {useLinkedFast} from '../data/useJournal';
import {useEntryLabels} from '../useEntryLabels';

const MAX_PASSAGE_LINE_COUNT = 8;

/** The passages and the fast that `entry` is linked to. */
export function EntryLinks({entry}: {entry: JournalEntry}) {
  const {t} = useTranslation('journal');
  const {formatFastDay} = useEntryLabels();
  const fast = useLinkedFast(entry.fastId);
  return (
    <>
      {entry.verseRefs.length > 0 && (
        <Section title={t('entry.scripture')}>
          {entry.verseRefs.map(reference => (
            <Card key={reference}>
              <PassageText
                reference={reference}
                variant="prose"
                numberOfLines={MAX_PASSAGE_LINE_COUNT}
              />
              <Button
                label={t('entry.read')}
                accessibleLabel={t('entry.readReference', {
                  reference: formatReference(reference),
                })}
                icon="book-outline"
                variant="tinted"
                isCompact
                onPress={() => openPassage(reference)}
                style={{alignSelf: 'flex-start', marginTop: SPACING.xs}}
              />
            </Card>
          ))}
        </Section>
      )}
      {fast && (
        <Section title={t('entry.linkedFast')}>
          <RowGroup>
            <ListRow
              {...PLAN_APPEARANCE[fast.planId]}
              title={formatFastDay(fast, entry.createdAt)}
              onPress={() =>
                router.push(
                  fast.endedAt === null
                    ? '/fast'
                    : {
                        pathname: '/history/[fastId]',
                        params: {fastId: fast.id},
                      },
                )
              }
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
