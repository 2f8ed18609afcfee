import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {View} from 'react-native';

import {useBottomInset} from '@/components/Screen';
import type {ChapterReference} from '@/lib/scripture/books';
import {CONTENT_COLUMN, SPACING} from '@/styles/tokens';

import type {Chapter} from '../text/chapter';
import {ChapterFooter, ChapterTitle} from './ChapterEnds';
import {getLineHeight} from './preferences/readerPreferences';
import {HeadingText} from './typesetting/BlockText';
import {buildChapterRows} from './typesetting/chapterRows';
import type {Typesetting} from './typesetting/RunSpan';
import {VerseRow} from './typesetting/VerseRow';
import {useVerseScroll, type VerseScrollOptions} from './useVerseScroll';

/** Lets the last verse scroll above the selection bar, which covers the footer. */
const SELECTION_BAR_CLEARANCE = 120;

interface ChapterListProps extends VerseScrollOptions {
  chapter: Chapter;
  language: string;
  typesetting: Typesetting;
  hasSelectionBar: boolean;
  /** Also called for a chapter that fits on the screen. */
  onEndReached(): void;
  onOpenChapter(chapter: ChapterReference): void;
}

export function ChapterList({
  chapter,
  language,
  typesetting,
  hasSelectionBar,
  onEndReached,
  onOpenChapter,
  ...scrollOptions
}: ChapterListProps) {
  const bottomInset = useBottomInset();
  const rows = useMemo(() => buildChapterRows(chapter.blocks), [chapter]);
  const {listRef, isPositioned, handleLoad, handleScroll} = useVerseScroll(
    rows,
    getLineHeight(typesetting.preferences),
    scrollOptions,
  );
  return (
    <View style={[CONTENT_COLUMN, {flex: 1, opacity: isPositioned ? 1 : 0}]}>
      <FlashList
        ref={listRef}
        testID="chapter-list"
        data={rows}
        getItemType={row => row.type}
        renderItem={({item: row}) => (
          <View style={{paddingHorizontal: SPACING.xxl}}>
            {row.type === 'heading' ? (
              <HeadingText block={row} typesetting={typesetting} />
            ) : (
              <VerseRow
                row={row}
                chapter={chapter}
                language={language}
                typesetting={typesetting}
              />
            )}
          </View>
        )}
        ListHeaderComponent={<ChapterTitle chapter={chapter} />}
        ListFooterComponent={
          <ChapterFooter chapter={chapter} onOpenChapter={onOpenChapter} />
        }
        contentContainerStyle={{
          paddingBottom:
            bottomInset + (hasSelectionBar ? SELECTION_BAR_CLEARANCE : 0),
        }}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.02}
      />
    </View>
  );
}
