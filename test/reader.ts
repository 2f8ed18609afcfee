import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from './renderApp';

const VIEWPORT = {width: 390, height: 700};
const ROW_HEIGHT = 100;

function getVersePattern(verse: number) {
  return new RegExp(`^Verse ${verse}\\.`);
}

export function findVerse(verse: number) {
  return screen.findByRole('checkbox', {name: getVersePattern(verse)});
}

export async function selectVerses(...verses: number[]) {
  for (const verse of verses) {
    await pressControl(getVersePattern(verse), 'checkbox');
  }
}

/** Jest has no layout pass, so this reports the size of the viewport and of each mounted row. */
export async function layOutChapter() {
  const list = await screen.findByTestId('chapter-list');
  const rows = screen.getAllByTestId('chapter-row');
  const contentHeight = rows.length * ROW_HEIGHT;
  await act(async () => {
    for (const row of rows) {
      fireEvent(row, 'layout', {nativeEvent: {layout: {height: ROW_HEIGHT}}});
    }
    fireEvent(list, 'layout', {nativeEvent: {layout: VIEWPORT}});
    fireEvent(list, 'contentSizeChange', VIEWPORT.width, contentHeight);
  });
  return {list, contentHeight};
}

/** Scrolls to `offsetY`, or as far as the mounted rows allow. Returns the content's height. */
export async function scrollChapter(offsetY: number) {
  const {list, contentHeight} = await layOutChapter();
  const maxOffsetY = Math.max(0, contentHeight - VIEWPORT.height);
  await act(async () =>
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: {x: 0, y: Math.min(offsetY, maxOffsetY)},
        contentSize: {...VIEWPORT, height: contentHeight},
      },
    }),
  );
  return contentHeight;
}

/** Scrolls until no more rows mount. */
export async function scrollToChapterEnd() {
  let previousHeight;
  let contentHeight = await scrollChapter(Infinity);
  while (contentHeight !== previousHeight) {
    previousHeight = contentHeight;
    contentHeight = await scrollChapter(Infinity);
  }
}
