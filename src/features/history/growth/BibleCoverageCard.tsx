import {useTranslation} from 'react-i18next';

import {Column, Row} from '@/components/Layout';
import {ProgressBar} from '@/components/ProgressBar';
import {ThemedText} from '@/components/ThemedText';

import type {BibleCoverage} from '../data/overview';
import {InsightCard} from '../InsightCard';

const TESTAMENTS = ['old', 'new'] as const;

export function BibleCoverageCard({coverage}: {coverage: BibleCoverage}) {
  const {t} = useTranslation('growth');
  const {whole, finishedBookCount} = coverage;
  const percent = Math.floor((100 * whole.readCount) / whole.chapterCount);
  const sentences = [
    t('bible.chapters', {...whole}),
    percent > 0 && t('bible.percent', {percent}),
    finishedBookCount > 0 && t('bible.books', {count: finishedBookCount}),
  ];
  return (
    <InsightCard
      icon="library"
      tone="sky"
      title={t('bible.title')}
      sentence={sentences.filter(Boolean).join(' ')}>
      {TESTAMENTS.map(testament => {
        const {readCount, chapterCount} = coverage[testament];
        const label = t(`bible.${testament}`);
        return (
          <Column key={testament} gap="sm">
            <Row justify="space-between" isWrapping>
              <ThemedText variant="label">{label}</ThemedText>
              <ThemedText variant="caption" color="textTertiary" isTabular>
                {t('bible.fraction', {readCount, chapterCount})}
              </ThemedText>
            </Row>
            <ProgressBar
              label={label}
              fraction={readCount / chapterCount}
              height={8}
              color="sky"
            />
          </Column>
        );
      })}
    </InsightCard>
  );
}
