import {act, screen, waitFor} from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';

import {openPassage} from '@/components/openPassage';
import {findVerse, scrollChapter} from '@test/reader';
import {pressControl, renderApp, restartApp} from '@test/renderApp';

import {READER_THEMES} from './preferences/readerThemes';

jest.mock('expo-keep-awake');

function findChapterButton(chapter) {
  return screen.findByRole('button', {name: `${chapter}, choose a chapter`});
}

/** The typeset text is hidden from screen readers, which read each verse's control. */
function findTypesetText(text) {
  return screen.findByText(text, {includeHiddenElements: true});
}

test('an omitted verse shows its note and the next verse keeps its number', async () => {
  await renderApp({url: '/passage/Acts.8.37'});

  expect(await findTypesetText(/^\[TR adds/)).toBeOnTheScreen();
  expect(await findVerse(38)).toHaveAccessibleName(/He commanded the chariot/);
});

test('an omitted verse without a note says that it has no text', async () => {
  await renderApp({url: '/passage/Rom.16.26'});

  expect(await findVerse(26)).toHaveAccessibleName(/has no text/);
});

test('a passage beyond the first batch of rows is mounted on opening', async () => {
  await renderApp({url: '/passage/Ps.119.25'});

  expect(await findVerse(25)).toHaveAccessibleName(/laid low in the dust/);
});

test('opening far into a chapter mounts only the nearby verses', async () => {
  await renderApp({url: '/passage/Ps.119.170'});

  await findVerse(170);

  expect(screen.queryByLabelText(/^Verse 150\./)).toBeNull();
});

test('the collapsed verses are shown on request', async () => {
  await renderApp({url: '/passage/Ps.119.41'});

  await pressControl(/^Show verses 1–/);

  expect(await findVerse(1)).toBeOnTheScreen();
});

test('an invalid verse parameter opens the chapter at its start', async () => {
  await renderApp({url: '/bible/read/Ruth.2?verse=-3'});

  await pressControl('Back');

  expect(
    await screen.findByRole('button', {name: 'Continue reading, Ruth 2'}),
  ).toBeVisible();
});

test('a reference that does not exist shows the not-found screen', async () => {
  await renderApp({url: '/passage/John.22'});

  expect(await screen.findByText('There is nothing here')).toBeVisible();
});

test('the next chapter of Malachi 4 is Matthew 1', async () => {
  await renderApp({url: '/passage/Mal.4'});

  await pressControl('Next chapter, Matthew 1');

  expect(await findChapterButton('Matthew 1')).toBeVisible();
});

test('the previous chapter of Matthew 1 is Malachi 4', async () => {
  await renderApp({url: '/passage/Matt.1'});

  await pressControl('Go to Malachi 4');

  expect(await findChapterButton('Malachi 4')).toBeVisible();
});

test('the passage picker goes to a chapter of another book', async () => {
  await renderApp({url: '/passage/Gen.1'});

  await pressControl('Genesis 1, choose a chapter');
  await pressControl('All books');
  await pressControl(/^Ruth/);
  await pressControl('Chapter 2');

  expect(await findChapterButton('Ruth 2')).toBeVisible();
});

test('reading continues at the top verse after a restart', async () => {
  const services = await renderApp({url: '/bible/read/Ps.119'});
  await findVerse(1);
  await scrollChapter(300);
  await screen.findByLabelText('Continue reading, Psalm 119:2', {
    includeHiddenElements: true,
  });

  await restartApp(services, '/bible');

  expect(
    await screen.findByRole('button', {name: 'Continue reading, Psalm 119:2'}),
  ).toBeVisible();
});

test('looking up a verse keeps the reading position', async () => {
  await renderApp({url: '/bible/read/Ruth.2'});
  await pressControl('Back');

  await act(async () => openPassage('John.3.1'));
  await findVerse(1);
  await pressControl('Back');

  expect(
    await screen.findByRole('button', {name: 'Continue reading, Ruth 2'}),
  ).toBeVisible();
});

test('the preview follows the red letter preference', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Reading preferences');
  const {wordsOfJesus, colors} = READER_THEMES.paper;
  expect(await screen.findByText(/^“I am the way/)).toHaveStyle({
    color: wordsOfJesus,
  });

  await pressControl('Words of Jesus in red', 'switch');

  await waitFor(() =>
    expect(screen.getByText(/^“I am the way/)).toHaveStyle({
      color: colors.text,
    }),
  );
});

test('the theme preference applies to the chapter after a restart', async () => {
  const services = await renderApp({url: '/passage/Ps.117'});
  await pressControl('Reading preferences');
  await pressControl('Night', 'radio');
  await screen.findByRole('radio', {name: 'Night', checked: true});

  await restartApp(services, '/passage/Ruth.1');

  expect(await findTypesetText(/^In the days when the judges/)).toHaveStyle({
    color: READER_THEMES.night.colors.text,
  });
});

test('the screen stays on only with the keep awake preference', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Reading preferences');
  expect(KeepAwake.useKeepAwake).not.toHaveBeenCalled();

  await pressControl('Keep the screen on', 'switch');

  await waitFor(() => expect(KeepAwake.useKeepAwake).toHaveBeenCalled());
});
