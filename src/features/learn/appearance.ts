import type {IconName} from '@/components/Icon';
import type {Article, ArticleId} from '@/content/articles/types';
import type {Tone} from '@/styles/themes';

export const SECTION_TONES: Record<Article['section'], Tone> = {
  basics: 'primary',
  health: 'rose',
  practice: 'amber',
};

export const ARTICLE_ICONS: Record<ArticleId, IconName> = {
  'what-is-fasting': 'sunny',
  'types-of-fasts': 'compass',
  'spiritual-benefits': 'book',
  safety: 'shield-checkmark',
  'breaking-a-fast': 'restaurant',
  preparing: 'calendar',
  'praying-when-hungry': 'heart',
  'daniel-foods': 'leaf',
  'fasting-without-giving-up-food': 'moon',
  'fasting-as-a-church': 'people',
};
