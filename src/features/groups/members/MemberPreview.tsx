import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {CardSkeleton} from '@/components/Skeleton';
import {ThemedText} from '@/components/ThemedText';
import type {Group} from '@contracts/groups';

import {getGroupHref} from '../navigation';
import type {ListedMember} from './memberList';
import {MemberMenu} from './MemberMenu';
import {MemberRow} from './MemberRow';

const PREVIEW_COUNT = 5;

interface MemberPreviewProps {
  group: Group;
  userId: string;
  members?: ListedMember[];
  isOffline: boolean;
}

/** The first members, and a row that opens the whole list when there are more. */
export function MemberPreview({
  group,
  userId,
  members,
  isOffline,
}: MemberPreviewProps) {
  const {t} = useTranslation('groups');
  const [managedMember, setManagedMember] = useState<ListedMember | null>(null);
  return (
    <Section title={t('members.title')}>
      {!members && !isOffline && <CardSkeleton cardCount={1} />}
      {!members && isOffline && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('offline.members')}
        </ThemedText>
      )}
      {members && (
        <RowGroup>
          {members.length > PREVIEW_COUNT && (
            <ListRow
              icon="search"
              title={t('members.seeAll', {count: members.length})}
              onPress={() => router.push(getGroupHref(group.id, 'members'))}
            />
          )}
          {members.slice(0, PREVIEW_COUNT).map(member => (
            <MemberRow
              key={member.userId}
              member={member}
              userId={userId}
              leaderId={group.leaderId}
              onManage={setManagedMember}
            />
          ))}
        </RowGroup>
      )}
      {managedMember && (
        <MemberMenu
          groupId={group.id}
          member={managedMember}
          onClose={() => setManagedMember(null)}
        />
      )}
    </Section>
  );
}
