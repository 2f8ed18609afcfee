import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useReducedMotion, type SharedValue} from 'react-native-reanimated';

import {
  findVerseAt,
  locateVerse,
  type ChapterRow,
} from './typesetting/chapterRows';

const SCROLL_REST_MS = 200;
/** Lines left above a verse that is scrolled to, which absorb the error of its estimated position. */
const CONTEXT_LINE_COUNT = 1.5;

export interface VerseScrollOptions {
  /** Read once, when the list has loaded. */
  initialVerse: number;
  /** The list scrolls to each new value. */
  followedVerse: number | null;
  /** Receives the scroll position, from 0 to 1. */
  scrollFraction: SharedValue<number>;
  /** Called with the top verse when scrolling comes to rest. */
  onScrollToVerse(verse: number): void;
}

/** Converts between verse numbers and the scroll offset of a FlashList of `rows`. */
export function useVerseScroll(
  rows: ChapterRow[],
  lineHeight: number,
  options: VerseScrollOptions,
) {
  const {initialVerse, followedVerse, scrollFraction, onScrollToVerse} =
    options;
  const listRef = useRef<FlashListRef<ChapterRow>>(null);
  const restTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isPositioned, setIsPositioned] = useState(initialVerse <= 1);
  const isMotionReduced = useReducedMotion();
  const contextHeight = lineHeight * CONTEXT_LINE_COUNT;

  function scrollToVerse(verse: number, animated: boolean) {
    const list = listRef.current;
    const location = locateVerse(rows, verse);
    const layout = location && list?.getLayout(location.rowIndex);
    if (!list || !layout) return;
    const verseTop = layout.y + layout.height * location.fraction;
    list.scrollToOffset({
      offset: Math.max(0, list.getFirstItemOffset() + verseTop - contextHeight),
      animated,
    });
  }

  async function handleLoad() {
    const location = isPositioned ? null : locateVerse(rows, initialVerse);
    if (location) {
      // A row's layout is an estimate until the row has been on screen.
      await listRef.current?.scrollToIndex({index: location.rowIndex});
      scrollToVerse(initialVerse, false);
    }
    setIsPositioned(true);
  }

  function reportTopVerse(offsetY: number) {
    const list = listRef.current;
    if (!list) return;
    // Slightly below where scrollToVerse puts a verse, so that reopening a position keeps it.
    const probeY = offsetY - list.getFirstItemOffset() + contextHeight + 4;
    for (const [index, row] of rows.entries()) {
      const layout = list.getLayout(index);
      if (layout && probeY < layout.y + layout.height) {
        onScrollToVerse(findVerseAt(row, (probeY - layout.y) / layout.height));
        return;
      }
    }
  }

  function handleScroll({
    nativeEvent: {contentOffset, contentSize, layoutMeasurement},
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const maxOffset = Math.max(
      1,
      contentSize.height - layoutMeasurement.height,
    );
    scrollFraction.set(Math.min(1, Math.max(0, contentOffset.y / maxOffset)));
    clearTimeout(restTimeoutId.current);
    restTimeoutId.current = setTimeout(
      () => reportTopVerse(contentOffset.y),
      SCROLL_REST_MS,
    );
  }

  const followVerse = useEffectEvent((verse: number) =>
    scrollToVerse(verse, !isMotionReduced),
  );
  useEffect(() => {
    if (followedVerse !== null) followVerse(followedVerse);
  }, [followedVerse]);

  useEffect(
    () => () => {
      clearTimeout(restTimeoutId.current);
      scrollFraction.set(0);
    },
    [scrollFraction],
  );

  return {listRef, isPositioned, handleLoad, handleScroll};
}
