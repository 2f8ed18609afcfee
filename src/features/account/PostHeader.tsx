import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {findPlan} from '@/content/plans/catalog';
import type {FeedPost} from '@contracts/feed';

import {Avatar} from './Avatar';
import {findCountry} from './profile/countries';

interface PostHeaderProps extends Pick<
  FeedPost,
  'displayName' | 'country' | 'planId' | 'day'
> {
  trailing?: ReactNode;
}

/** The public part of a post apart from its message. The feed and its previews share it. */
export function PostHeader({
  displayName,
  country,
  planId,
  day,
  trailing,
}: PostHeaderProps) {
  const {t} = useTranslation('account');
  // A newer version of the app can post a plan that this one lacks.
  const plan = findPlan(planId);
  const details = [
    findCountry(country)?.name,
    plan?.title,
    plan
      ? t('post.dayOfTotal', {day, total: plan.durationDays})
      : t('post.day', {day}),
  ];
  return (
    <Row gap="md">
      <Avatar displayName={displayName} />
      <Column isFlexible>
        <ThemedText variant="bodyStrong">{displayName}</ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {details.filter(Boolean).join(' · ')}
        </ThemedText>
      </Column>
      {trailing}
    </Row>
  );
}
