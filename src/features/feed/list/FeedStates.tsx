import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {LoadError} from '@/components/QueryContent';
import {CardSkeleton} from '@/components/Skeleton';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import type {FeedState} from './useFeedPosts';

export function OfflineBanner({updatedAt}: {updatedAt: number}) {
  const {t} = useTranslation('feed');
  const formatTimestamp = useFormatTimestamp();
  return (
    <Banner
      icon="cloud-offline"
      title={t('list.savedTitle')}
      message={t('list.saved', {
        time: formatTimestamp(updatedAt, 'monthDayTime'),
      })}
    />
  );
}

/** What the feed shows in place of posts. */
export function EmptyFeed({feed}: {feed: FeedState}) {
  const {t} = useTranslation(['feed', 'common']);
  switch (feed.status) {
    case 'loading':
      return <CardSkeleton />;
    case 'denied':
      return <LoadError onRetry={feed.refresh} />;
    case 'offline':
      return (
        <EmptyContent
          icon="cloud-offline"
          tone="amber"
          title={t('list.offlineTitle')}
          message={t('list.offlineMessage')}
          action={{label: t('common:tryAgain'), onPress: feed.refresh}}
        />
      );
    case 'live':
      return feed.hasMore ? (
        <FeedFooter feed={feed} />
      ) : (
        <EmptyContent
          icon="earth"
          tone="sky"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{
            label: t('list.emptyAction'),
            onPress: () => router.navigate('/plans'),
          }}
        />
      );
  }
}

export function FeedFooter({feed}: {feed: FeedState}) {
  const {t} = useTranslation(['feed', 'common']);
  if (feed.status !== 'live') return null;
  return (
    <Column style={{paddingTop: SPACING.lg}}>
      {!feed.hasMore && (
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {t('list.end')}
        </ThemedText>
      )}
      {feed.hasMore &&
        (feed.hasPageError ? (
          <Banner
            icon="alert-circle"
            tone="rose"
            message={t('list.loadMoreFailed')}
            action={{label: t('common:tryAgain'), onPress: feed.loadMore}}
          />
        ) : (
          <Button
            label={t('list.loadMore')}
            variant="ghost"
            isBusy={feed.isLoadingMore}
            onPress={feed.loadMore}
          />
        ))}
    </Column>
  );
}
