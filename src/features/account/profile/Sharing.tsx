import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Card} from '@/components/Card';
import {SwitchRow} from '@/components/ListRow';
import {ThemedText} from '@/components/ThemedText';
import type {PlanId} from '@/content/plans/types';

import {PostHeader} from '../PostHeader';
import type {ProfileFields} from '../session/authRequests';

const EXAMPLE_PLAN_ID: PlanId = 'daniel-7';

export function SharingRow(props: {
  value: boolean;
  onChange(value: boolean): void;
}) {
  const {t} = useTranslation('account');
  return (
    <SwitchRow
      icon="people"
      tone="emerald"
      title={t('sharing.title')}
      subtitle={t('sharing.subtitle')}
      {...props}
    />
  );
}

/** The post that `profile` would have in the feed during an example fast. */
export function SharingPreview({profile}: {profile: ProfileFields}) {
  const {t} = useTranslation('account');
  if (!profile.shareInFeed) {
    return (
      <Banner icon="eye-off" tone="primary" message={t('sharing.offMessage')} />
    );
  }
  return (
    <Card style={{borderStyle: 'dashed'}}>
      <ThemedText variant="footnote" color="textTertiary">
        {t('sharing.previewTitle')}
      </ThemedText>
      <PostHeader
        displayName={profile.displayName.trim() || t('sharing.previewName')}
        country={profile.country}
        planId={EXAMPLE_PLAN_ID}
        day={1}
      />
    </Card>
  );
}
