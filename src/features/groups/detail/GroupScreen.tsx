import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {useTimeZone, useToday} from '@/services/ClockProvider';
import {MAX_MEMBER_COUNT} from '@contracts/groups';

import {ScheduleSheet} from '../forms/ScheduleSheet';
import {NoteSheet, RenameSheet} from '../forms/TextSheets';
import {GroupLoader, type LoadedGroupProps} from '../GroupLoader';
import {InviteCard} from '../invite/InviteCard';
import {MemberPreview} from '../members/MemberPreview';
import {useListedMembers} from '../members/useListedMembers';
import {buildGroupFast} from '../schedule';
import {SyncStatus} from '../SyncStatus';
import {FastAction} from './FastAction';
import {GroupHeader} from './GroupHeader';
import {GroupMenu, type LeaderSheet} from './GroupMenu';
import {GroupPlan} from './GroupPlan';
import {GroupStartFlow} from './GroupStartFlow';
import {NoteCard} from './NoteCard';

export function GroupScreen() {
  return <GroupLoader Content={GroupContent} />;
}

function GroupContent({group, userId, ...status}: LoadedGroupProps) {
  const {t} = useTranslation('groups');
  const {members, fastingCount, isOffline} = useListedMembers(group, userId);
  const [sheet, setSheet] = useState<LeaderSheet | 'menu' | 'start' | null>(
    null,
  );
  const groupFast = buildGroupFast(group, useTimeZone());
  const {note} = group;
  const isLeader = userId === group.leaderId;
  const memberCount = group.memberIds.length;
  const isAfterFirstDay = useToday() > group.startDate;
  // Once the fast is under way, a leader comes for the day's reading and the members.
  const isInviteCardFirst =
    isLeader &&
    memberCount < MAX_MEMBER_COUNT &&
    (!isAfterFirstDay || memberCount === 1);
  const sheetProps = {group, onClose: () => setSheet(null)};

  return (
    <>
      <Screen
        isHeaderScrolling
        header={
          <GroupHeader
            group={group}
            groupFast={groupFast}
            fastingCount={fastingCount}
            onOpenMenu={() => setSheet('menu')}
          />
        }
        footer={
          groupFast && (
            <FastAction
              group={group}
              groupFast={groupFast}
              userId={userId}
              onStart={() => setSheet('start')}
              onSetNextFast={() => setSheet('schedule')}
            />
          )
        }>
        <SyncStatus {...status} groupId={group.id} />
        {isInviteCardFirst && <InviteCard group={group} />}
        {note && (
          <NoteCard
            note={note}
            authorName={
              members?.find(member => member.userId === note.authorId)
                ?.displayName
            }
            onEdit={isLeader ? () => setSheet('note') : undefined}
          />
        )}
        {groupFast ? (
          <GroupPlan groupFast={groupFast} startDate={group.startDate} />
        ) : (
          <Banner
            icon="arrow-up-circle"
            title={t('unknownPlan.title')}
            message={t('unknownPlan.message')}
          />
        )}
        {isLeader && !note && memberCount > 1 && (
          <RowGroup>
            <ListRow
              icon="megaphone"
              tone="amber"
              title={t('menu.note')}
              subtitle={t('form.noteSubtitle')}
              onPress={() => setSheet('note')}
            />
          </RowGroup>
        )}
        <MemberPreview
          group={group}
          userId={userId}
          members={members}
          isOffline={isOffline}
        />
        {!isInviteCardFirst && <InviteCard group={group} />}
      </Screen>
      {sheet === 'menu' && (
        <GroupMenu {...sheetProps} isLeader={isLeader} onOpenSheet={setSheet} />
      )}
      {sheet === 'note' && <NoteSheet {...sheetProps} />}
      {sheet === 'rename' && <RenameSheet {...sheetProps} />}
      {sheet === 'schedule' && <ScheduleSheet {...sheetProps} />}
      {sheet === 'start' && groupFast && (
        <GroupStartFlow {...sheetProps} groupFast={groupFast} />
      )}
    </>
  );
}
