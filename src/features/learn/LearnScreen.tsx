import {useTranslation} from 'react-i18next';

import {HeaderProgress} from '@/components/HeaderProgress';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ARTICLES} from '@/content/articles/catalog';

import {ArticleCard} from './ArticleCard';
import {useIsArticleRead} from './useArticleReads';

const SECTIONS = [...new Set(ARTICLES.map(article => article.section))];

export function LearnScreen() {
  const {t} = useTranslation('learn');
  const isArticleRead = useIsArticleRead();
  const readCount = ARTICLES.filter(({id}) => isArticleRead(id)).length;
  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} eyebrow={t('eyebrow')} hasBackButton>
          <HeaderProgress
            label={t('progress', {readCount, articleCount: ARTICLES.length})}
            fraction={readCount / ARTICLES.length}
          />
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
