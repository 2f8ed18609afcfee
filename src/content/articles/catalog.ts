import {BREAKING_A_FAST_ARTICLE} from './breakingAFast';
import {DANIEL_FOODS_ARTICLE} from './danielFoods';
import {FASTING_AS_A_CHURCH_ARTICLE} from './fastingAsAChurch';
import {FASTING_WITHOUT_GIVING_UP_FOOD_ARTICLE} from './fastingWithoutGivingUpFood';
import {PRAYING_WHEN_HUNGRY_ARTICLE} from './prayingWhenHungry';
import {PREPARING_ARTICLE} from './preparing';
import {SAFETY_ARTICLE} from './safety';
import {SPIRITUAL_BENEFITS_ARTICLE} from './spiritualBenefits';
import type {Article} from './types';
import {TYPES_OF_FASTS_ARTICLE} from './typesOfFasts';
import {WHAT_IS_FASTING_ARTICLE} from './whatIsFasting';

/** Grouped by section, in reading order. */
export const ARTICLES: readonly Article[] = [
  WHAT_IS_FASTING_ARTICLE,
  TYPES_OF_FASTS_ARTICLE,
  SPIRITUAL_BENEFITS_ARTICLE,
  SAFETY_ARTICLE,
  BREAKING_A_FAST_ARTICLE,
  PREPARING_ARTICLE,
  PRAYING_WHEN_HUNGRY_ARTICLE,
  DANIEL_FOODS_ARTICLE,
  FASTING_WITHOUT_GIVING_UP_FOOD_ARTICLE,
  FASTING_AS_A_CHURCH_ARTICLE,
];

export function findArticle(id: string): Article | undefined {
  return ARTICLES.find(article => article.id === id);
}
