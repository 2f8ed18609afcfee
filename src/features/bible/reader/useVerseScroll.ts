import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  findVerseAt,
  locateVerse,
  type ChapterRow,
} from './typesetting/chapterRows';

const SCROLL_REST_MS = 200;
/** Lines left above a verse that is scrolled to, which absorb the error of its estimated position. */
const CONTEXT_LINE_COUNT = 1.5;

export interface VerseScrollOptions {
  /** The list returns to it when a row above it is laid out, as on opening or a change of font. */
  topVerse: number;
  /** The list scrolls to each new value. */
  followedVerse: number | null;
  /** Called with the top verse when scrolling comes to rest. */
  onScrollToVerse(verse: number): void;
}

/** Converts between verse numbers and the scroll offset, from the measured height of each row. */
export function useVerseScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  rows: ChapterRow[],
  lineHeight: number,
  {topVerse, followedVerse, onScrollToVerse}: VerseScrollOptions,
) {
  const rowHeights = useRef<number[]>([]);
  const restTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();
  const contextHeight = lineHeight * CONTEXT_LINE_COUNT;
  const topRowIndex = locateVerse(rows, topVerse)?.rowIndex ?? 0;
  const followedRowIndex =
    locateVerse(rows, followedVerse ?? topVerse)?.rowIndex ?? 0;

  /** Does nothing until every row up to that of `verse` has been measured. */
  function scrollToVerse(verse: number, animated: boolean) {
    const location = locateVerse(rows, verse);
    if (!location) return;
    let verseTop = 0;
    for (let index = 0; index <= location.rowIndex; index++) {
      const height = rowHeights.current[index];
      if (height === undefined) return;
      verseTop += height * (index < location.rowIndex ? 1 : location.fraction);
    }
    const y = verse === 1 ? 0 : Math.max(0, verseTop - contextHeight);
    scrollViewRef.current?.scrollTo({y, animated});
  }

  function setRowHeight(rowIndex: number, height: number) {
    // A screen that is covered by another can report a height of 0.
    if (height === 0 || rowHeights.current[rowIndex] === height) return;
    rowHeights.current[rowIndex] = height;
    if (topVerse > 1 && rowIndex <= topRowIndex) scrollToVerse(topVerse, false);
  }

  function reportTopVerse(offsetY: number) {
    // Slightly below where scrollToVerse puts a verse, so that reopening a position keeps it.
    let remainingHeight = offsetY > 0 ? offsetY + contextHeight + 2 : 0;
    for (const [index, row] of rows.entries()) {
      const height = rowHeights.current[index] ?? 0;
      if (remainingHeight < height) {
        onScrollToVerse(findVerseAt(row, remainingHeight / height));
        return;
      }
      remainingHeight -= height;
    }
  }

  function setScrollOffset(offsetY: number) {
    clearTimeout(restTimeoutId.current);
    restTimeoutId.current = setTimeout(
      () => reportTopVerse(offsetY),
      SCROLL_REST_MS,
    );
  }

  const followVerse = useEffectEvent((verse: number) =>
    scrollToVerse(verse, !isMotionReduced),
  );
  useEffect(() => {
    if (followedVerse !== null) followVerse(followedVerse);
  }, [followedVerse]);

  useEffect(() => () => clearTimeout(restTimeoutId.current), []);

  return {topRowIndex, followedRowIndex, setRowHeight, setScrollOffset};
}
