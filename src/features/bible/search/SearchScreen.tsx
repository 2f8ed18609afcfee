import type {FlashListRef} from '@shopify/flash-list';
import {useLocalSearchParams} from 'expo-router';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDebounce} from 'use-debounce';

import {Button} from '@/components/Button';
import {ChipGroup} from '@/components/Chip';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {LoadError} from '@/components/QueryContent';
import {ListScreen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SearchField} from '@/components/SearchField';
import {SectionLabel} from '@/components/Section';
import {CardSkeleton} from '@/components/Skeleton';
import type {Testament} from '@/lib/scripture/books';
import {useSetting} from '@/services/storage';

import {HeaderPill} from '../HeaderPill';
import {findReferenceError, parseOsisReference} from '../reference';
import type {SearchResult} from '../text/search';
import {BibleContent} from '../translations/BibleContent';
import {TranslationPickerSheet} from '../translations/TranslationPickerSheet';
import {useChosenTranslation} from '../translations/useTranslations';
import {formatReferenceError} from './formatReferenceError';
import {PassageCard} from './PassageCard';
import {addRecentSearch, RECENT_SEARCHES_SETTING} from './recentSearches';
import {SearchResultCard} from './SearchResultCard';
import {SearchSuggestions} from './SearchSuggestions';
import {useVerseSearch} from './useVerseSearch';

const DEBOUNCE_MS = 200;
const TESTAMENTS = [null, 'old', 'new'] as const;

/** Returns why `text` is refused, unless it reads as ordinary words, such as "mercy" or "Job". */
function getReferenceMessage(text: string): string | null {
  const error = findReferenceError(text);
  return error &&
    error.reason !== 'notReference' &&
    error.reason !== 'chapterMissing'
    ? formatReferenceError(error)
    : null;
}

export function SearchScreen() {
  const {t} = useTranslation('bibleSearch');
  const initialText = String(useLocalSearchParams().query ?? '');
  const [typedText, setTypedText] = useState(initialText);
  const [testament, setTestament] = useState<Testament | null>(null);
  const [text] = useDebounce(typedText.trim(), DEBOUNCE_MS);
  const {translationId, translation} = useChosenTranslation();
  const {
    firstPageQuery,
    results,
    resultCount,
    isSettled,
    hasNextPageFailed,
    loadNextPage,
  } = useVerseSearch(translationId, {text, testament});
  const [reference, referenceMessage] = useMemo(
    () =>
      text === ''
        ? [null, null]
        : [parseOsisReference(text), getReferenceMessage(text)],
    [text],
  );
  const isReference = reference !== null || referenceMessage !== null;

  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [text, testament, translationId]);

  const [recentSearches, saveRecentSearches] = useSetting(
    RECENT_SEARCHES_SETTING,
  );
  const openResult = useCallback(
    (resultReference: string) => {
      saveRecentSearches(addRecentSearch(recentSearches, text));
      openPassage(resultReference);
    },
    [recentSearches, saveRecentSearches, text],
  );

  function submitSearch() {
    saveRecentSearches(addRecentSearch(recentSearches, typedText));
    const typedReference = parseOsisReference(typedText);
    if (typedReference) {
      openPassage(typedReference);
    }
  }

  function renderEmptyList() {
    if (text === '') {
      return (
        <SearchSuggestions
          language={translation?.language}
          onChoose={suggestion => {
            Keyboard.dismiss();
            setTypedText(suggestion);
          }}
        />
      );
    }
    if (reference) {
      return null;
    }
    if (referenceMessage) {
      return (
        <EmptyContent
          icon="book"
          tone="amber"
          title={t('refusedReference')}
          message={referenceMessage}
        />
      );
    }
    if (!isSettled) {
      return <CardSkeleton />;
    }
    return (
      <EmptyContent
        icon="search"
        title={t('noResults.title')}
        message={t('noResults.message')}>
        {testament && (
          <Button
            label={t('noResults.searchAll')}
            onPress={() => setTestament(null)}
          />
        )}
      </EmptyContent>
    );
  }

  return (
    <ListScreen
      ref={listRef}
      header={
        <ScreenHeader
          title={t('title')}
          hasBackButton
          actions={<TranslationButton />}>
          <SearchField
            label={t('fieldLabel')}
            placeholder={t('placeholder')}
            value={typedText}
            onChangeText={setTypedText}
            onSubmitEditing={submitSearch}
            autoFocus={initialText === ''}
          />
        </ScreenHeader>
      }
      data={results}
      keyExtractor={({book, chapter, verse}) => `${book}.${chapter}.${verse}`}
      renderItem={({item}) => (
        <SearchResultCard result={item} onOpen={openResult} />
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        text === '' ? null : (
          <Column gap="md">
            {reference && (
              <PassageCard reference={reference} onOpen={openResult} />
            )}
            {!isReference && (
              <ChipGroup
                label={t('testament.label')}
                options={TESTAMENTS.map(value => ({
                  value,
                  label: t(`testament.${value ?? 'all'}`),
                }))}
                value={testament}
                onChange={setTestament}
                isScrollable
              />
            )}
            {results.length > 0 && (
              <SectionLabel>
                {resultCount === undefined
                  ? t('results')
                  : t('resultCount', {count: resultCount})}
              </SectionLabel>
            )}
          </Column>
        )
      }
      ListEmptyComponent={
        <BibleContent itemId={translationId} query={firstPageQuery}>
          {renderEmptyList}
        </BibleContent>
      }
      ListFooterComponent={
        hasNextPageFailed ? <LoadError onRetry={loadNextPage} /> : null
      }
    />
  );
}

function TranslationButton() {
  const {t} = useTranslation('bibleSearch');
  const {translation} = useChosenTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!translation) {
    return null;
  }
  const {abbreviation} = translation;
  return (
    <>
      <HeaderPill
        label={t('changeTranslation', {abbreviation})}
        text={abbreviation}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <TranslationPickerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
