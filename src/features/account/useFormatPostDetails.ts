import {useTranslation} from 'react-i18next';

import {findPlan} from '@/content/plans/catalog';
import type {FeedPost} from '@contracts/feed';

import {findCountry} from './profile/countries';

export type PostDetails = Pick<FeedPost, 'country' | 'planId' | 'day'>;

/** Returns a function that words the line under the name in a post. */
export function useFormatPostDetails() {
  const {t} = useTranslation('account');
  return ({country, planId, day}: PostDetails): string => {
    // A newer version of the app can post a plan that this one lacks.
    const plan = findPlan(planId);
    const details = [
      findCountry(country)?.name,
      plan?.title,
      plan
        ? t('post.dayOfTotal', {day, total: plan.durationDays})
        : t('post.day', {day}),
    ];
    return details.filter(Boolean).join('\u00a0· ');
  };
}
