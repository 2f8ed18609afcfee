import {router, useLocalSearchParams} from 'expo-router';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type NativeScrollEvent} from 'react-native';

import {Button} from '@/components/Button';
import {Badge} from '@/components/Chip';
import {Column, Row} from '@/components/Layout';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {ScreenFrame, useBottomInset} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {ARTICLES, findArticle} from '@/content/articles/catalog';
import type {Article} from '@/content/articles/types';
import {CONTENT_COLUMN, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {SECTION_TONES} from './appearance';
import {ArticleBody} from './ArticleBody';
import {ArticleCard} from './ArticleCard';
import {getReadingMinutes} from './readingTime';
import {useIsArticleRead, useSetArticleRead} from './useArticleReads';

/** About the height of the button and the card below the article's last line. */
const END_THRESHOLD = 240;

export function ArticleScreen() {
  const {articleId} = useLocalSearchParams<{articleId: string}>();
  const article = findArticle(articleId);
  return article ? (
    <ArticleView key={article.id} article={article} />
  ) : (
    <NotFoundScreen />
  );
}

function ArticleView({article}: {article: Article}) {
  const {t} = useTranslation('learn');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isRead = useIsArticleRead()(article.id);
  const setIsRead = useSetArticleRead(article.id);
  const hasReachedEndRef = useRef(false);
  const nextArticle = ARTICLES[ARTICLES.indexOf(article) + 1];

  // It marks once per visit, so that scrolling does not undo "Mark as unread".
  function markReadAtEnd({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    const remainingHeight =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (remainingHeight <= END_THRESHOLD && !hasReachedEndRef.current) {
      hasReachedEndRef.current = true;
      if (!isRead) {
        setIsRead(true);
      }
    }
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t(`sections.${article.section}`)}
          titleStyle="centered"
          hasBackButton
        />
      }>
      <ScrollView
        aria-label={article.title}
        scrollEventThrottle={100}
        onScroll={event => markReadAtEnd(event.nativeEvent)}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottomInset + SPACING.xxl},
        ]}>
        <Column gap="md" style={styles.heading}>
          <Row gap="sm" isWrapping>
            <Badge
              label={t('readingTime', {
                minutes: getReadingMinutes(article.body),
              })}
              icon="time"
              tone={SECTION_TONES[article.section]}
            />
            {isRead && (
              <Badge label={t('read')} icon="checkmark-circle" tone="emerald" />
            )}
          </Row>
          <ThemedText role="heading" variant="title">
            {article.title}
          </ThemedText>
          <ThemedText variant="quote" color="textSecondary">
            {article.summary}
          </ThemedText>
        </Column>
        <ArticleBody markdown={article.body} />
        <Button
          label={t(isRead ? 'markUnread' : 'markRead')}
          icon={isRead ? 'checkmark-circle' : 'ellipse-outline'}
          variant={isRead ? 'secondary' : 'tinted'}
          onPress={() => setIsRead(!isRead)}
        />
        {nextArticle ? (
          <Section title={t('next')}>
            <ArticleCard article={nextArticle} navigationMethod="replace" />
          </Section>
        ) : (
          <Button
            label={t('allArticles')}
            onPress={() => router.dismissTo('/learn')}
          />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {...CONTENT_COLUMN, gap: SPACING.xxl, padding: SPACING.xxl},
  heading: {
    paddingBottom: SPACING.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
