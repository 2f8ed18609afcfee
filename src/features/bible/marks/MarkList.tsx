import type {ListRenderItem} from '@shopify/flash-list';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {QueryContent} from '@/components/QueryContent';
import {ListScreen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SectionLabel} from '@/components/Section';
import {useSetting} from '@/services/storage';

import {
  FIRST_READING_POSITION,
  READING_POSITION_SETTING,
  resumeReading,
} from '../reader/readingPosition';
import {createMarkSearch, type SearchableMark} from './markSearch';
import {useMarkVerseTexts} from './useMarkVerseTexts';

export const MARK_KINDS = ['bookmarks', 'highlights'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** The props that the screen gives to the list of either kind. */
export interface MarkTabProps {
  header: ReactElement;
  searchText: string;
  onChangeSearchText(searchText: string): void;
}

interface MarkListProps<Mark> extends MarkTabProps {
  kind: MarkKind;
  query: UseQueryResult<Mark[]>;
  keyExtractor(mark: Mark): string;
  renderItem: ListRenderItem<Mark>;
  /** Narrows the list besides the search. `control` is drawn below the search field. */
  filter?: {control: ReactNode; isMatch(mark: Mark): boolean; clear(): void};
}

function useMarkSearch<Mark extends SearchableMark>(
  marks: Mark[] | undefined,
  searchText: string,
) {
  const verseTextsQuery = useMarkVerseTexts(marks ?? [], {
    isEnabled: marks !== undefined && searchText !== '',
  });
  const {data: verseTexts, isPending} = verseTextsQuery;
  const searchMarks = useMemo(
    () => createMarkSearch(marks ?? [], verseTexts),
    [marks, verseTexts],
  );
  // A search without the verses would briefly report that nothing matches.
  const appliedText = useDeferredValue(isPending ? '' : searchText);
  const searchResults = useMemo(
    () => searchMarks(appliedText),
    [searchMarks, appliedText],
  );
  return {searchResults, verseTextsQuery};
}

export function MarkList<Mark extends SearchableMark>({
  kind,
  query,
  searchText,
  onChangeSearchText,
  filter,
  ...listProps
}: MarkListProps<Mark>) {
  const {t} = useTranslation(['bible', 'common']);
  const markCount = query.data?.length ?? 0;
  const {searchResults, verseTextsQuery} = useMarkSearch(
    query.data,
    searchText,
  );
  const marks = filter ? searchResults.filter(filter.isMatch) : searchResults;

  function showAllMarks() {
    onChangeSearchText('');
    filter?.clear();
  }

  return (
    <ListScreen
      {...listProps}
      data={marks}
      ListHeaderComponent={
        markCount === 0 ? null : (
          <Column gap="md">
            <SearchField
              label={t(`marks.search.${kind}.label`)}
              placeholder={t('marks.search.placeholder')}
              value={searchText}
              onChangeText={onChangeSearchText}
            />
            {filter?.control}
            {searchText !== '' && verseTextsQuery.isError && (
              <Banner
                icon="alert-circle"
                tone="rose"
                message={t('marks.search.versesFailed')}
                action={{
                  label: t('common:tryAgain'),
                  onPress: () => void verseTextsQuery.refetch(),
                }}
              />
            )}
            {marks.length > 0 && marks.length < markCount && (
              <SectionLabel>
                {t(`marks.search.${kind}.matchCount`, {
                  matchCount: marks.length,
                  markCount,
                })}
              </SectionLabel>
            )}
          </Column>
        )
      }
      ListEmptyComponent={
        <QueryContent query={query}>
          {() =>
            markCount === 0 ? (
              <NoMarks kind={kind} />
            ) : (
              <EmptyContent
                icon="search"
                title={t(`marks.search.${kind}.noMatchTitle`)}
                message={t(`marks.search.${kind}.noMatchMessage`)}
                action={{
                  label: t('marks.search.showAll'),
                  onPress: showAllMarks,
                }}
              />
            )
          }
        </QueryContent>
      }
    />
  );
}

function NoMarks({kind}: {kind: MarkKind}) {
  const {t} = useTranslation('bible');
  const [position] = useSetting(READING_POSITION_SETTING);
  const key = kind === 'bookmarks' ? 'noBookmarks' : 'noHighlights';
  return (
    <EmptyContent
      icon={kind === 'bookmarks' ? 'bookmark' : 'color-wand'}
      title={t(`marks.${key}.title`)}
      message={t(`marks.${key}.message`)}
      action={{
        label: t(position ? 'home.continueReading' : 'marks.startReading'),
        onPress: () => resumeReading(position ?? FIRST_READING_POSITION),
      }}
    />
  );
}
