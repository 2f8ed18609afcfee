import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';

import {IconButton} from '@/components/Button';
import {LoadError, QueryContent} from '@/components/QueryContent';
import {ListScreen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SectionLabel} from '@/components/Section';
import {formatLocalDate} from '@/lib/dates/format';
import {useTimeZone, useToday} from '@/services/ClockProvider';

import type {EntryFilter} from '../data/entryRepository';
import {useJournalPages} from '../data/useJournal';
import {useJournalLock} from '../lock/JournalLockProvider';
import {LockedScreen} from '../lock/LockedScreen';
import {openNewEntry} from '../navigation';
import {DraftCard, EntryCard} from './EntryCard';
import {JournalEmpty} from './JournalEmpty';
import {JournalFilters} from './JournalFilters';
import {buildListItems, type ListItem} from './listItems';

const NO_FILTER: Required<EntryFilter> = {
  searchText: '',
  type: null,
  fastId: null,
};
const SEARCH_DEBOUNCE_MS = 150;

function JournalItem({item, searchText}: {item: ListItem; searchText: string}) {
  const currentYear = useToday().slice(0, 4);
  switch (item.kind) {
    case 'draft':
      return <DraftCard draft={item.draft} />;
    case 'entry':
      return <EntryCard entry={item.entry} searchText={searchText} />;
    case 'month':
      return (
        <SectionLabel>
          {formatLocalDate(
            item.monthStart,
            item.monthStart.startsWith(currentYear) ? 'month' : 'monthYear',
          )}
        </SectionLabel>
      );
  }
}

export function JournalScreen() {
  const {t} = useTranslation('journal');
  const {isLocked} = useJournalLock();
  const timeZone = useTimeZone();
  const [inputFilter, setInputFilter] = useState(NO_FILTER);
  const [searchText] = useDebounce(
    inputFilter.searchText.trim(),
    SEARCH_DEBOUNCE_MS,
  );
  const filter = {...inputFilter, searchText};
  const query = useJournalPages(filter);
  const {data} = query;

  // Stable `items` and `renderItem` keep a keystroke in the search field from rendering the cards.
  const items = useMemo(
    () => (data ? buildListItems(data.drafts, data.entries, timeZone) : []),
    [data, timeZone],
  );
  const renderItem = useCallback(
    ({item}: {item: ListItem}) => (
      <JournalItem item={item} searchText={searchText} />
    ),
    [searchText],
  );

  if (isLocked) {
    return <LockedScreen isTab />;
  }

  const {
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    isPlaceholderData,
    fetchNextPage,
  } = query;
  const isFiltered = [inputFilter.searchText, ...Object.values(filter)].some(
    Boolean,
  );
  const isJournalEmpty =
    data?.entries.length === 0 && !isFiltered && !isPlaceholderData;

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('title')}
          eyebrow={t('eyebrow')}
          icon="create"
          actions={
            <IconButton
              label={t('newEntry')}
              icon="add"
              variant="header"
              onPress={() => openNewEntry()}
            />
          }
        />
      }
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      onEndReached={() => {
        if (hasNextPage && !isFetching) {
          void fetchNextPage();
        }
      }}
      ListHeaderComponent={
        isJournalEmpty ? null : (
          <JournalFilters
            filter={inputFilter}
            onChange={changes => setInputFilter({...inputFilter, ...changes})}
          />
        )
      }
      ListEmptyComponent={
        <QueryContent query={query}>
          {() =>
            !isPlaceholderData && (
              <JournalEmpty
                filter={filter}
                onClearFilter={() => setInputFilter(NO_FILTER)}
              />
            )
          }
        </QueryContent>
      }
      ListFooterComponent={
        isFetchNextPageError ? <LoadError onRetry={fetchNextPage} /> : null
      }
    />
  );
}
