import {createJournalDraft, createJournalEntry} from '@test/fixtures/journal';

import {buildListItems} from './listItems';

test('groups entries by the month in timeZone, after the drafts', () => {
  const entries = [
    '2027-01-09T12:00Z',
    '2027-01-01T05:00Z',
    '2027-01-01T04:59Z',
  ].map((time, index) =>
    createJournalEntry({id: String(index), createdAt: Date.parse(time)}),
  );
  const items = buildListItems(
    [createJournalDraft()],
    entries,
    'America/New_York',
  );
  expect(items.map(item => item.key)).toEqual([
    'draft:draft-1',
    'month:2027-01-01',
    'entry:0',
    'entry:1',
    'month:2026-12-01',
    'entry:2',
  ]);
});
