import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {ListRow} from '@/components/ListRow';
import {LoadError} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {CardSkeleton} from '@/components/Skeleton';
import {useToday} from '@/services/ClockProvider';
import {MAX_MEMBER_COUNT} from '@contracts/groups';

import {useGroups} from '../data/useGroups';
import {CreateGroupSheet} from '../forms/CreateGroupSheet';
import {JoinSheet} from '../join/JoinSheet';
import {partitionGroups} from '../schedule';
import {OfflineContent, SyncStatus} from '../SyncStatus';
import {GroupCard} from './GroupCard';

/** The Groups half of the Community tab. */
export function GroupsView({header}: {header: ReactNode}) {
  const {t} = useTranslation('groups');
  const {status, documents, updatedAt, refresh} = useGroups();
  const [sheet, setSheet] = useState<'join' | 'create' | null>(null);
  const {currentGroups, finishedGroups} = partitionGroups(
    documents ?? [],
    useToday(),
  );
  const isOffline = status === 'offline';
  const openJoinSheet = () => setSheet('join');
  const openCreateSheet = () => setSheet('create');

  return (
    <>
      <Screen header={header}>
        <SyncStatus
          groupId={null}
          isOffline={isOffline}
          updatedAt={updatedAt}
        />
        {[...currentGroups, ...finishedGroups].map(group => (
          <GroupCard key={group.id} group={group} />
        ))}
        {!documents && status === 'loading' && <CardSkeleton cardCount={1} />}
        {documents?.length === 0 ? (
          <EmptyContent
            icon="people"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', {count: MAX_MEMBER_COUNT})}
            action={{label: t('list.join'), onPress: openJoinSheet}}>
            <Button
              label={t('list.create')}
              variant="secondary"
              onPress={openCreateSheet}
            />
          </EmptyContent>
        ) : (
          <RowGroup>
            <ListRow
              icon="keypad"
              title={t('list.join')}
              onPress={openJoinSheet}
            />
            <ListRow
              icon="add"
              tone="emerald"
              title={t('list.create')}
              onPress={openCreateSheet}
            />
          </RowGroup>
        )}
        {!documents && isOffline && (
          <OfflineContent subject="groups" onRetry={refresh} />
        )}
        {status === 'denied' && <LoadError onRetry={refresh} />}
      </Screen>
      {sheet === 'join' && <JoinSheet onClose={() => setSheet(null)} />}
      {sheet === 'create' && (
        <CreateGroupSheet onClose={() => setSheet(null)} />
      )}
    </>
  );
}
