import {toFastRow} from '@/features/fasting/data/rows';
import {createBackupJson} from '@test/fixtures/backup';
import {createCheckIn, createCompletedFast} from '@test/fixtures/fasts';
import {createJournalDraft, createJournalEntry} from '@test/fixtures/journal';

import {parseBackup} from './backupFile';

const START_AT = Date.parse('2026-11-02T12:00:00Z');
const FAST = toFastRow(createCompletedFast({startAt: START_AT}));
const JSON_TEXT = createBackupJson({
  fasts: [FAST],
  journalEntries: [createJournalEntry({body: 'Oración\npor José 🙏'})],
});

function getProblem(text: string) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error.problem;
  }
}

function replaceFields(fields: object) {
  return JSON.stringify({...JSON.parse(JSON_TEXT), ...fields});
}

const INDENTED_TEXT = JSON.stringify(JSON.parse(JSON_TEXT), null, '\t');

test.each([
  ['a byte-order mark', `\uFEFF${JSON_TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['CR line ends', INDENTED_TEXT.replaceAll('\n', '\r')],
  ['decomposed accents', JSON_TEXT.normalize('NFD')],
  [
    'a space in exportedAt',
    replaceFields({exportedAt: '2027-01-09 17:00:00Z'}),
  ],
  [
    'a compact offset in exportedAt',
    replaceFields({exportedAt: '2027-01-09T18:00:00+0100'}),
  ],
])('parses the same with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(JSON_TEXT));
});

test.each([
  ['empty', ' \n'],
  ['damaged', JSON_TEXT.slice(0, -40)],
  ['damaged', replaceFields({tables: {fasts: []}})],
  ['damaged', replaceFields({version: '1'})],
  ['damaged', replaceFields({exportedAt: 'yesterday'})],
  ['foreign', '{"version": 1, "notes": []}'],
  ['foreign', '[]'],
  ['foreign', 'date,mood\n2027-01-01,3'],
  ['newerVersion', replaceFields({version: 2, tables: null})],
  ['encoding', Buffer.from(JSON_TEXT.replace('🙏', ''), 'latin1').toString()],
])('refuses with reason %s (case %#)', (reason, text) => {
  expect(getProblem(text)).toEqual({reason});
});

test('names the table, index and field of an invalid record', () => {
  const text = createBackupJson({
    fasts: [FAST, {...FAST, timeZone: 'Nowhere'}],
  });

  expect(getProblem(text)).toEqual({
    reason: 'invalidRecord',
    table: 'fasts',
    index: 1,
    field: 'timeZone',
  });
});

test.each([
  ['seconds', START_AT / 1000],
  ['microseconds', START_AT * 1000],
])('refuses a timestamp in %s', (_unit, at) => {
  const text = createBackupJson({
    checkIns: [createCheckIn({fastId: FAST.id, at})],
  });

  expect(getProblem(text)).toEqual({
    reason: 'timestampUnit',
    table: 'checkIns',
    index: 0,
    field: 'at',
  });
});

test('accepts a duration that equals a timestamp in seconds', () => {
  const fast = {...FAST, fastingMs: START_AT / 1000};

  expect(getProblem(createBackupJson({fasts: [fast]}))).toBeNull();
});

test('accepts a timestamp from a clock that was reset to the epoch', () => {
  const entry = createJournalEntry({createdAt: 60_000});

  expect(getProblem(createBackupJson({journalEntries: [entry]}))).toBeNull();
});

test('keeps a replacement character that the user typed', () => {
  const entry = createJournalEntry({body: 'a \uFFFD b'});

  const {tables} = parseBackup(createBackupJson({journalEntries: [entry]}));

  expect(tables.journalEntries).toEqual([entry]);
});

test('drops unknown fields, which would otherwise become column names', () => {
  const text = createBackupJson({fasts: [{...FAST, extraColumn: 1}]});

  expect(parseBackup(text).tables.fasts).toEqual([FAST]);
});

describe('without private text', () => {
  const nonFoodFast = {
    ...FAST,
    id: 'non-food',
    intention: 'SECRET',
    reflection: 'SECRET',
    nonFoodSubject: 'SECRET',
  };
  const text = createBackupJson(
    {
      fasts: [FAST, nonFoodFast],
      checkIns: [
        createCheckIn({fastId: FAST.id, at: START_AT, note: 'SECRET'}),
      ],
      journalEntries: [createJournalEntry({title: 'SECRET'})],
      journalDrafts: [createJournalDraft({body: 'SECRET'})],
      bookmarks: [
        {
          id: '7b0c7a52-51c4-4d0e-9d55-0f6f0f1f7a10',
          reference: 'Isa.58.6',
          note: 'SECRET',
          createdAt: 1,
          updatedAt: 1,
        },
      ],
    },
    {hasPrivateText: false},
  );

  test('holds none of it', () => {
    expect(text).not.toContain('SECRET');
  });

  test('still distinguishes a non-food fast from a food fast', () => {
    expect(
      parseBackup(text).tables.fasts.map(fast => fast.nonFoodSubject),
    ).toEqual([null, '']);
  });
});
