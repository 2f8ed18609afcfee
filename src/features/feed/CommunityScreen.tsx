import {router, useLocalSearchParams} from 'expo-router';
import {doc} from 'firebase/firestore';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {GuestInvitation} from '@/features/account/GuestInvitation';
import {useAccount} from '@/features/account/useAccount';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import {FASTING_COUNT_PATH} from '@contracts/collections';
import {fastingCountSchema} from '@contracts/feed';

import {CommunityHeader} from './CommunityHeader';
import {FeedView} from './list/FeedView';

interface CommunityScreenProps {
  /** Draws the whole screen under `header`, for a member only. */
  GroupsView: ComponentType<{header: ReactNode}>;
}

export function CommunityScreen({GroupsView}: CommunityScreenProps) {
  const {t} = useTranslation('feed');
  const member = useAccount();
  const params = useLocalSearchParams<{view?: string}>();
  const countState = useLiveDocuments({
    cacheKey: FASTING_COUNT_PATH,
    createSource: firestore => doc(firestore, FASTING_COUNT_PATH),
    schema: fastingCountSchema,
  });

  if (!member) {
    return (
      <Screen
        header={
          <ScreenHeader
            icon="people"
            eyebrow={t('header.guestEyebrow')}
            title={t('title')}
          />
        }>
        <GuestInvitation />
      </Screen>
    );
  }

  const view = params.view === 'groups' ? 'groups' : 'feed';
  const header = (
    <CommunityHeader
      fastingCount={
        countState.documents && (countState.documents[0]?.fastingCount ?? 0)
      }
      isOffline={countState.status === 'offline'}
      view={view}
      onChangeView={nextView => router.setParams({view: nextView})}
    />
  );
  return view === 'groups' ? (
    <GroupsView header={header} />
  ) : (
    <FeedView key={member.userId} header={header} userId={member.userId} />
  );
}
