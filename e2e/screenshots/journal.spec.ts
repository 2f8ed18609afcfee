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
import {
  captureErrorAndLoading,
  captureNotFound,
  captureSheet,
} from '../support/captureStates';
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
    verseRefs: ['2Thess.3.13-2Thess.3.16', 'Song.2.11-Song.2.12'],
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
  await page.getByText(/^Daniel Fast, day/).waitFor();
  await captureScreen(page, 'journal/list', {fullHeight: 1300});
  await pressControl(page, 'Filter by fast');
  await page.getByRole('radio', {name: /^Daniel Fast/}).waitFor();
  await captureScreen(page, 'journal/fast-filter');
  await pressControl(page, /^Daniel Fast/, 'radio');
  await page.getByLabel('Search your journal').fill('zebra');
  await page.getByText('No entries found').waitFor();
  await captureScreen(page, 'journal/no-match');
  await pressControl(page, 'Show all entries');
  await page.getByLabel('Search your journal').fill('shelter');
  await page.getByText(LONGEST_TITLE).waitFor();
  await page.getByText('For a quiet heart').waitFor({state: 'hidden'});
  await captureScreen(page, 'journal/list-longest');
});

test('journal list failure and loading', async ({page}) => {
  await openApp(page);
  await captureErrorAndLoading(page, 'journal/list', () =>
    pressControl(page, /Journal/, 'tab'),
  );
});

test('journal entry failure and loading', async ({page}) => {
  await openJournal(page, '/journal');
  await page.getByText(/^Daniel Fast, day/).waitFor();
  await captureErrorAndLoading(page, 'journal/entry', () =>
    pressControl(page, /^For a quiet heart/),
  );
});

test('journal editor failure and loading', async ({page}) => {
  await openJournal(page, '/entry/prayer');
  await page.getByText(/God, you are my God/).waitFor();
  await captureErrorAndLoading(page, 'journal/editor', () =>
    pressControl(page, 'Edit entry'),
  );
});

test('journal deleted entry', async ({page}) => {
  await openJournal(page, '/journal');
  await pressControl(page, /^For a quiet heart/);
  await pressControl(page, 'Delete entry');
  await page.getByText('Entry deleted').waitFor();
  await captureScreen(page, 'journal/entry-deleted');
  await captureNotFound(page, 'journal/entry', '/entry/prayer');
  await captureNotFound(page, 'journal/editor', '/entry/edit/prayer');
});

test('journal entry', async ({page}) => {
  await openJournal(page, '/entry/prayer', [
    createJournalDraft({id: 'untitled'}),
  ]);
  await page.getByText(/God, you are my God/).waitFor();
  await captureScreen(page, 'journal/entry');
  await pressControl(page, 'Mark as answered');
  await captureSheet(page, 'journal/answer-sheet', 'An answered prayer');
  await visitPath(page, '/entry/answered');
  await page.getByText(/In nothing be anxious/).waitFor();
  await captureScreen(page, 'journal/entry-answered');
  await visitPath(page, '/entry/longest');
  await page.getByText(LONGEST_TITLE).waitFor();
  await captureScreen(page, 'journal/entry-longest');
  await visitPath(page, '/entry/untitled');
  await page.getByText(/^You have unfinished changes/).waitFor();
  await captureScreen(page, 'journal/entry-with-draft');
});

test('journal new entry', async ({page}) => {
  await openJournal(page, '/entry/new', [createJournalDraft()]);
  await page.getByText('You have an unfinished draft.').waitFor();
  await page.getByLabel(/^Linked fast/).waitFor();
  await captureScreen(page, 'journal/editor-new');
  await pressControl(page, /^Linked fast/);
  await page.getByRole('radio', {name: 'No fast'}).waitFor();
  await captureScreen(page, 'journal/fast-picker');
  await pressControl(page, 'Close');
  await pressControl(page, 'Add a verse');
  await page.getByLabel('Bible reference').fill('John 22');
  await pressControl(page, 'Add');
  await page.getByText('John has 21 chapters.').waitFor();
  await captureScreen(page, 'journal/reference-refused');
  await page.getByLabel('Bible reference').fill('ps 63:1');
  await page.getByText(/God, you are my God/).waitFor();
  await captureScreen(page, 'journal/reference-sheet');
});

test('journal editor', async ({page}) => {
  await openJournal(page, '/entry/edit/prayer');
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
  await page.getByText('Your journal is locked').waitFor();
  await captureScreen(page, 'journal/locked');
});
