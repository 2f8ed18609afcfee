import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipGroup} from '@/components/Chip';
import {EmptyContent} from '@/components/EmptyContent';
import {ListScreen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SearchField} from '@/components/SearchField';
import {CardSkeleton} from '@/components/Skeleton';
import {RADIUS} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';
import type {GroupRemoval} from '@contracts/groups';

import {useGroupRemovals} from '../data/useGroups';
import {GroupLoader, type LoadedGroupProps} from '../GroupLoader';
import {OfflineContent, SyncStatus} from '../SyncStatus';
import {filterByName, type ListedMember} from './memberList';
import {MemberMenu} from './MemberMenu';
import {MemberRow} from './MemberRow';
import {RemovalRow} from './RemovalRow';
import {useListedMembers} from './useListedMembers';

const MEMBER_FILTERS = ['all', 'fasting'] as const;
const LEADER_FILTERS = [...MEMBER_FILTERS, 'removed'] as const;
type Filter = (typeof LEADER_FILTERS)[number];
type Person = ListedMember | GroupRemoval;

export function MembersScreen() {
  return <GroupLoader Content={MembersContent} />;
}

function MembersContent({group, userId, ...status}: LoadedGroupProps) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const isLeader = userId === group.leaderId;
  const {members, isOffline, refresh} = useListedMembers(group, userId);
  const removals = useGroupRemovals(group.id, isLeader).documents;
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<Filter>('all');
  const [managedMember, setManagedMember] = useState<ListedMember | null>(null);

  const filters: readonly Filter[] = isLeader ? LEADER_FILTERS : MEMBER_FILTERS;
  // Leadership can pass on while `removed` is chosen.
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const peopleByFilter: Record<Filter, Person[] | undefined> = {
    all: members,
    fasting: members?.filter(({fastingDay}) => fastingDay !== null),
    removed: removals,
  };
  const people = filterByName(peopleByFilter[filter] ?? [], searchText);

  function renderEmptyContent() {
    if (!peopleByFilter[filter]) {
      return isOffline ? (
        <OfflineContent subject="members" onRetry={refresh} />
      ) : (
        <CardSkeleton />
      );
    }
    const cause = filter === 'all' || searchText.trim() ? 'search' : filter;
    return (
      <EmptyContent
        icon={cause === 'search' ? 'search' : 'people'}
        title={t(`members.empty.${cause}.title`)}
        message={t(`members.empty.${cause}.message`)}
        action={{
          label: t('members.showEveryone'),
          onPress: () => {
            setSearchText('');
            setChosenFilter('all');
          },
        }}
      />
    );
  }

  return (
    <>
      <ListScreen
        header={
          <ScreenHeader
            eyebrow={group.name}
            title={t('memberCount', {count: group.memberIds.length})}
            titleStyle="compact"
            hasBackButton
          />
        }
        ListHeaderComponent={
          <>
            <SearchField
              label={t('members.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipGroup
              label={t('members.filter')}
              options={filters.map(value => ({
                value,
                label: t(`members.filters.${value}`),
              }))}
              isScrollable
              value={filter}
              onChange={setChosenFilter}
            />
            <SyncStatus {...status} groupId={group.id} />
          </>
        }
        ListEmptyComponent={renderEmptyContent()}
        ItemSeparatorComponent={null}
        data={people}
        keyExtractor={person => person.userId}
        renderItem={({item: person, index}) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === people.length - 1 && styles.lastRow,
            ]}>
            {'removedAt' in person ? (
              <RemovalRow groupId={group.id} removal={person} />
            ) : (
              <MemberRow
                member={person}
                userId={userId}
                leaderId={group.leaderId}
                onManage={setManagedMember}
              />
            )}
          </View>
        )}
      />
      {managedMember && (
        <MemberMenu
          groupId={group.id}
          member={managedMember}
          onClose={() => setManagedMember(null)}
        />
      )}
    </>
  );
}

// The virtualized rows together draw one card.
const useStyles = createThemedStyles(({colors}) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
