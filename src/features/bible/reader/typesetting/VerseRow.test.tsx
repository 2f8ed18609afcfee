import {act} from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import {findVerse, selectVerses} from '@test/reader';
import {pressControl, renderApp} from '@test/renderApp';

import {BlockText} from './BlockText';

jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn()}));
jest.mock('./BlockText', () => ({
  ...jest.requireActual('./BlockText'),
  BlockText: jest.fn(() => null),
}));

/** Returns the verses whose text `action` renders. */
async function listRenderedVerses(action) {
  BlockText.mockClear();
  await action();
  const verses = BlockText.mock.calls.map(([{block}]) => block.runs[0].verse);
  return [...new Set(verses)];
}

beforeEach(async () => {
  await renderApp({url: '/passage/Ps.119'});
  await findVerse(1);
});

test('a selection renders only the selected verse', async () => {
  expect(await listRenderedVerses(() => selectVerses(3))).toEqual([3]);
});

test('a read-aloud step renders only the previous and the next verse', async () => {
  await pressControl('Read aloud');
  const [, {onStart}] = Speech.speak.mock.calls[1];

  expect(await listRenderedVerses(() => act(async () => onStart()))).toEqual([
    1, 2,
  ]);
});
