import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';

import {getArticleHref} from './hrefs';

const ARTICLE_APPEARANCE = {
  preparing: {icon: 'school', tone: 'sky'},
  'praying-when-hungry': {icon: 'school', tone: 'sky'},
  'daniel-foods': {icon: 'leaf', tone: 'emerald'},
  'fasting-without-giving-up-food': {icon: 'phone-portrait', tone: 'primary'},
  'breaking-a-fast': {icon: 'restaurant', tone: 'emerald'},
} as const;

/** A row for a RowGroup, which opens an article of Learn. */
export function ArticleRow({id}: {id: keyof typeof ARTICLE_APPEARANCE}) {
  const {t} = useTranslation('fasting');
  return (
    <ListRow
      {...ARTICLE_APPEARANCE[id]}
      title={t(`articles.${id}`)}
      onPress={() => router.push(getArticleHref(id))}
    />
  );
}
