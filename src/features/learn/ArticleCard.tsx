import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {PressableCard} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {Article} from '@/content/articles/types';

import {ARTICLE_ICONS, SECTION_TONES} from './appearance';
import {getReadingMinutes} from './readingTime';
import {useIsArticleRead} from './useArticleReads';

interface ArticleCardProps {
  article: Article;
  /** `replace` keeps Back from stepping through every article read in sequence. */
  navigationMethod?: 'push' | 'replace';
}

export function ArticleCard({
  article,
  navigationMethod = 'push',
}: ArticleCardProps) {
  const {t} = useTranslation('learn');
  const isRead = useIsArticleRead()(article.id);
  const readingTime = t('readingTime', {
    minutes: getReadingMinutes(article.body),
  });
  return (
    <PressableCard
      label={[article.title, readingTime, isRead && t('read')]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={article.summary}
      onPress={() =>
        router[navigationMethod]({
          pathname: '/learn/[articleId]',
          params: {articleId: article.id},
        })
      }>
      <Row gap="md" align="flex-start">
        <IconTile
          name={ARTICLE_ICONS[article.id]}
          tone={SECTION_TONES[article.section]}
        />
        <Column gap="xs" isFlexible>
          <ThemedText variant="bodyStrong">{article.title}</ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {article.summary}
          </ThemedText>
          <Row
            gap="sm"
            justify="space-between"
            isWrapping
            style={{minHeight: 24}}>
            <ThemedText variant="caption" color="textTertiary">
              {readingTime}
            </ThemedText>
            {isRead && (
              <Badge label={t('read')} tone="emerald" icon="checkmark-circle" />
            )}
          </Row>
        </Column>
      </Row>
    </PressableCard>
  );
}
