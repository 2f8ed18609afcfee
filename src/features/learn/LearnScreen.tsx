import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {ProgressBar} from '@/components/ProgressBar';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {ARTICLES} from '@/content/articles/catalog';

import {ArticleCard} from './ArticleCard';
import {useIsArticleRead} from './useArticleReads';

const SECTIONS = [...new Set(ARTICLES.map(article => article.section))];

export function LearnScreen() {
  const {t} = useTranslation('learn');
  const isArticleRead = useIsArticleRead();
  const readCount = ARTICLES.filter(({id}) => isArticleRead(id)).length;
  const progressText = t('progress', {
    readCount,
    articleCount: ARTICLES.length,
  });
  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} eyebrow={t('eyebrow')} hasBackButton>
          <Column gap="sm">
            <ProgressBar
              label={progressText}
              fraction={readCount / ARTICLES.length}
              color="ringProgress"
              trackColor="headerControl"
            />
            <ThemedText
              variant="caption"
              color="onHeaderSecondary"
              maxFontSizeMultiplier={1.3}>
              {progressText}
            </ThemedText>
          </Column>
        </ScreenHeader>
      }>
      {SECTIONS.map(section => (
        <Section key={section} title={t(`sections.${section}`)}>
          {ARTICLES.filter(article => article.section === section).map(
            article => (
              <ArticleCard key={article.id} article={article} />
            ),
          )}
        </Section>
      ))}
    </Screen>
  );
}
