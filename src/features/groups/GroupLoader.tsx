import {useLocalSearchParams} from 'expo-router';
import type {ComponentType, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyContent} from '@/components/EmptyContent';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {CardSkeleton} from '@/components/Skeleton';
import {GuestInvitation} from '@/features/account/GuestInvitation';
import {useAccount} from '@/features/account/useAccount';
import type {Group} from '@contracts/groups';
import {idSchema} from '@contracts/identifiers';

import {useGroup} from './data/useGroups';
import {returnToGroupList} from './navigation';
import {OfflineContent} from './SyncStatus';

export interface LoadedGroupProps {
  group: Group;
  userId: string;
  isOffline: boolean;
  updatedAt?: number;
}

interface GroupLoaderProps {
  Content: ComponentType<LoadedGroupProps>;
}

/** Renders `Content` for the route's `groupId`, and every state in which there is no group. */
export function GroupLoader({Content}: GroupLoaderProps) {
  const member = useAccount();
  const groupId = idSchema.safeParse(useLocalSearchParams().groupId).data;
  if (!groupId) return <NotFoundScreen />;
  if (!member) {
    return (
      <FallbackScreen>
        <GuestInvitation />
      </FallbackScreen>
    );
  }
  return (
    <MemberGroupLoader
      Content={Content}
      groupId={groupId}
      userId={member.userId}
    />
  );
}

function MemberGroupLoader({
  Content,
  groupId,
  userId,
}: GroupLoaderProps & {groupId: string; userId: string}) {
  const {t} = useTranslation('groups');
  const {group, isGone, refresh, ...status} = useGroup(groupId);
  if (group) return <Content {...status} group={group} userId={userId} />;
  if (isGone) {
    return (
      <FallbackScreen>
        <EmptyContent
          icon="people"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{label: t('unavailable.action'), onPress: returnToGroupList}}
        />
      </FallbackScreen>
    );
  }
  return (
    <FallbackScreen>
      {status.isOffline ? (
        <OfflineContent subject="group" onRetry={refresh} />
      ) : (
        <CardSkeleton />
      )}
    </FallbackScreen>
  );
}

function FallbackScreen({children}: PropsWithChildren) {
  const {t} = useTranslation('groups');
  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} titleStyle="compact" hasBackButton />
      }>
      {children}
    </Screen>
  );
}
