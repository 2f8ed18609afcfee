import {useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {useBottomInset} from '@/components/Screen';
import type {ChapterReference} from '@/lib/scripture/books';
import {CONTENT_COLUMN, SPACING} from '@/styles/tokens';

import type {Chapter} from '../text/chapter';
import {ChapterFooter, ChapterTitle, ExpandButton} from './ChapterEnds';
import {getLineHeight} from './preferences/readerPreferences';
import {HeadingText} from './typesetting/BlockText';
import {
  buildChapterRows,
  collapseLeadingRows,
  type ChapterRow,
} from './typesetting/chapterRows';
import type {Typesetting} from './typesetting/RunSpan';
import {VerseRow} from './typesetting/VerseRow';
import {useVerseScroll, type VerseScrollOptions} from './useVerseScroll';

const BATCH_ROW_COUNT = 10;
/** The next batch mounts when less than this many screens of text remain below the viewport. */
const MOUNT_AHEAD_SCREEN_COUNT = 2;
/** The footer's least height. With no more than this below the viewport, the last verse is visible. */
const FOOTER_HEIGHT = 140;
/** Lets the last verse scroll above the selection bar, which covers the footer. */
const SELECTION_BAR_CLEARANCE = 60;

interface ChapterListProps extends VerseScrollOptions {
  chapter: Chapter;
  language: string;
  typesetting: Typesetting;
  hasSelectionBar: boolean;
  /** While false, a list that opens far into its chapter collapses the earlier rows. Read on mount. */
  isExpanded: boolean;
  onExpand(): void;
  /** Receives the scroll position, from 0 to 1. */
  scrollFraction: SharedValue<number>;
  /** Also called for a chapter that fits on the screen. */
  onEndReached(): void;
  onOpenChapter(chapter: ChapterReference): void;
}

/**
 * Mounts rows in batches ahead of the scroll position and keeps them. A virtualized list only
 * estimates the height of the rows above a verse, so it cannot scroll to that verse reliably.
 */
export function ChapterList({
  chapter,
  language,
  typesetting,
  hasSelectionBar,
  isExpanded,
  onExpand,
  scrollFraction,
  onEndReached,
  onOpenChapter,
  ...scrollOptions
}: ChapterListProps) {
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ScrollView>(null);
  const metrics = useRef({offsetY: 0, viewportHeight: 0, contentHeight: 0});
  const [openingVerse] = useState(isExpanded ? 1 : scrollOptions.topVerse);
  const rows = useMemo(
    () => collapseLeadingRows(buildChapterRows(chapter.blocks), openingVerse),
    [chapter, openingVerse],
  );
  const {topRowIndex, followedRowIndex, setRowHeight, setScrollOffset} =
    useVerseScroll(
      scrollViewRef,
      rows,
      getLineHeight(typesetting.preferences),
      scrollOptions,
    );
  const [rowCount, setRowCount] = useState(topRowIndex + BATCH_ROW_COUNT);
  // Speech continues while the screen is locked, when no scroll event mounts its rows.
  if (followedRowIndex >= rowCount) {
    setRowCount(followedRowIndex + BATCH_ROW_COUNT);
  }
  const mountedFraction = Math.min(1, rowCount / rows.length);
  const collapsedFraction =
    rows[0]?.type === 'collapsed'
      ? (rows[0].verse - 1) / chapter.verses.length
      : 0;
  useEffect(() => () => scrollFraction.set(0), [scrollFraction]);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    metrics.current = {...metrics.current, ...change};
    const {offsetY, viewportHeight, contentHeight} = metrics.current;
    if (viewportHeight === 0 || contentHeight === 0) return;

    const maxOffset = contentHeight / mountedFraction - viewportHeight;
    const offsetFraction =
      maxOffset > 0 ? Math.min(1, Math.max(0, offsetY / maxOffset)) : 0;
    scrollFraction.set(
      collapsedFraction + (1 - collapsedFraction) * offsetFraction,
    );
    const heightBelow = contentHeight - viewportHeight - offsetY;
    if (mountedFraction === 1) {
      if (heightBelow <= FOOTER_HEIGHT + bottomInset) onEndReached();
    } else if (heightBelow < viewportHeight * MOUNT_AHEAD_SCREEN_COUNT) {
      setRowCount(rowCount + BATCH_ROW_COUNT);
    }
  }

  function renderRow(row: ChapterRow) {
    if (row.type === 'title') {
      return <ChapterTitle chapter={chapter} onOpenChapter={onOpenChapter} />;
    }
    if (row.type === 'collapsed') {
      return <ExpandButton lastVerse={row.verse - 1} onPress={onExpand} />;
    }
    if (row.type === 'heading') {
      return <HeadingText block={row} typesetting={typesetting} />;
    }
    return (
      <VerseRow
        row={row}
        chapter={chapter}
        language={language}
        typesetting={typesetting}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="chapter-list"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      contentContainerStyle={{
        ...CONTENT_COLUMN,
        paddingHorizontal: SPACING.xxl,
        paddingBottom:
          bottomInset + (hasSelectionBar ? SELECTION_BAR_CLEARANCE : 0),
      }}
      onLayout={({nativeEvent}) =>
        updateMetrics({viewportHeight: nativeEvent.layout.height})
      }
      onContentSizeChange={(_width, contentHeight) =>
        updateMetrics({contentHeight})
      }
      onScroll={({nativeEvent: {contentOffset, contentSize}}) => {
        setScrollOffset(contentOffset.y);
        updateMetrics({
          offsetY: contentOffset.y,
          contentHeight: contentSize.height,
        });
      }}>
      {rows.slice(0, rowCount).map((row, index) => (
        <View
          key={index}
          testID="chapter-row"
          onLayout={({nativeEvent}) =>
            setRowHeight(index, nativeEvent.layout.height)
          }>
          {renderRow(row)}
        </View>
      ))}
      {mountedFraction === 1 && (
        <ChapterFooter chapter={chapter} onOpenChapter={onOpenChapter} />
      )}
    </ScrollView>
  );
}
