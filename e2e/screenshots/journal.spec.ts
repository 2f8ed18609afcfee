import {upsertJournalDraft} from '@/features/journal/data/draftRepository';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {
  createJournalDraft,
  createJournalEntry,
  insertJournalEntries,
} from '@test/fixtures/journal';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {seedAndVisit} from '../support/journal';

const NOW = '2027-01-10T15:00:00Z';
const FAST = createFast({startAt: Date.parse('2027-01-08T12:00Z')});
const LONGEST_TITLE =
  'For everyone at the shelter this winter, and for the volunteers who cook so late';
const LONGEST_BODY = ''.padEnd(10_000, 'Give them warmth and rest tonight. ');
const ENTRIES = [
  createJournalEntry({
    id: 'prayer',
    body: 'I reach for food when I am anxious. Teach me to reach for you first.',
    promptId: 'day-005',
    fastId: FAST.id,
    verseRefs: ['Ps.63.1'],
    createdAt: Date.parse('2027-01-10T13:00Z'),
  }),
  createJournalEntry({
    id: 'answered',
    type: 'answered',
    title: 'Work for my brother',
    body: 'Please open a door for him, and keep him from losing heart while he waits.',
    answerNote:
      'He starts on Monday. Thank you for the months that taught us to wait.',
    answeredAt: Date.parse('2027-01-08T17:00Z'),
    verseRefs: ['Phil.4.6'],
    createdAt: Date.parse('2027-01-02T13:00Z'),
  }),
  createJournalEntry({
    id: 'untitled',
    type: 'reflection',
    title: '',
    body: 'What would it mean to begin slowly?',
    createdAt: Date.parse('2026-12-31T13:00Z'),
  }),
  createJournalEntry({
    id: 'longest',
    title: LONGEST_TITLE,
    body: LONGEST_BODY,
    createdAt: Date.parse('2026-12-20T13:00Z'),
  }),
];

async function openJournal(page, path, drafts = []) {
  await openApp(page, '/journal', {now: NOW});
  await seedAndVisit(page, path, async transaction => {
    await insertFasts(transaction, [FAST]);
    await insertJournalEntries(transaction, ENTRIES);
    for (const draft of drafts) {
      await upsertJournalDraft(transaction, draft);
    }
  });
}

test('journal empty', async ({page}) => {
  await openApp(page, '/journal', {now: NOW});
  await page.getByText('A quiet place to write').waitFor();
  await captureScreen(page, 'journal/empty');
});

test('journal list', async ({page}) => {
  await openJournal(page, '/journal', [createJournalDraft()]);
  await page.getByText('For a quiet heart').waitFor();
  await captureScreen(page, 'journal/list', {fullHeight: 1300});
  await pressControl(page, 'Filter by fast');
  await captureScreen(page, 'journal/fast-filter');
  await pressControl(page, /^Daniel Fast/, 'radio');
  await page.getByLabel('Search your journal').fill('zebra');
  await page.getByText('No entries found').waitFor();
  await captureScreen(page, 'journal/no-match');
});

test('journal loading and error', async ({page}) => {
  await openJournal(page, '/journal');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Prayers', 'radio');
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'journal/error');
  await setControls(page, {databaseMode: 'normal'});
  await pressControl(page, 'All', 'radio');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, /^For a quiet heart/);
  await captureScreen(page, 'journal/entry-loading');
});

test('journal list loading', async ({page}) => {
  await openApp(page, '/');
  await setControls(page, {databaseMode: 'readsHang'});
  await page.getByRole('tab', {name: /Journal/}).click();
  await page.getByLabel('Search your journal').waitFor();
  await captureScreen(page, 'journal/loading');
});

test('journal entry', async ({page}) => {
  await openJournal(page, '/entry/prayer');
  await page.getByText(/God, you are my God/).waitFor();
  await captureScreen(page, 'journal/entry');
  await pressControl(page, 'Mark as answered');
  await captureScreen(page, 'journal/answer-sheet');
  await visitPath(page, '/entry/answered');
  await page.getByText(/In nothing be anxious/).waitFor();
  await captureScreen(page, 'journal/entry-answered');
  await visitPath(page, '/entry/longest');
  await page.getByText(LONGEST_TITLE).waitFor();
  await captureScreen(page, 'journal/entry-longest');
});

test('journal editor', async ({page}) => {
  await openJournal(page, '/entry/new', [createJournalDraft()]);
  await page.getByLabel('Your entry').waitFor();
  await captureScreen(page, 'journal/editor-new');
  await pressControl(page, 'Add a verse');
  await page.getByLabel('Bible reference').fill('ps 63:1');
  await page.getByText(/God, you are my God/).waitFor();
  await captureScreen(page, 'journal/reference-sheet');
  await visitPath(page, '/entry/edit/prayer');
  await page.getByText(/God, you are my God/).waitFor();
  await captureScreen(page, 'journal/editor');
  // The height that a keyboard leaves on this phone.
  await page.setViewportSize({width: 390, height: 508});
  await page.screenshot({path: 'screenshots/journal/editor.keyboard.png'});
  await page.setViewportSize({width: 390, height: 844});
  await page.getByLabel('Title').fill(LONGEST_TITLE);
  await page.getByLabel('Your entry').fill(`${LONGEST_BODY} Amen.`);
  await page.getByText('Draft saved').waitFor();
  await captureScreen(page, 'journal/editor-over-limit');
});

test('journal draft failure', async ({page}) => {
  await openApp(page, '/entry/new');
  await page.getByLabel('Your entry').waitFor();
  await setControls(page, {databaseMode: 'writesFail'});
  await page.getByLabel('Your entry').fill('Teach me to wait.');
  await page.getByText(/^This draft could not be saved/).waitFor();
  await captureScreen(page, 'journal/editor-draft-failed');
});

test('journal locked', async ({page}) => {
  await page.addInitScript(() =>
    localStorage.setItem('device:isJournalLockEnabled', 'true'),
  );
  await openApp(page, '/journal');
  await captureScreen(page, 'journal/locked');
});
