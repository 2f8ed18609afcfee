import {
  getMonthStart,
  toLocalDate,
  type LocalDate,
} from '@/lib/dates/localDate';

import type {JournalDraft, JournalEntry} from '../data/entry';

export type ListItem =
  | {kind: 'draft'; key: string; draft: JournalDraft}
  | {kind: 'month'; key: string; monthStart: LocalDate}
  | {kind: 'entry'; key: string; entry: JournalEntry};

/** Returns `drafts`, then `entries` (newest first) with a heading before each local month. */
export function buildListItems(
  drafts: readonly JournalDraft[],
  entries: readonly JournalEntry[],
  timeZone: string,
): ListItem[] {
  const items = drafts.map((draft): ListItem => ({
    kind: 'draft',
    key: `draft:${draft.id}`,
    draft,
  }));
  let previousMonthStart: LocalDate | null = null;
  for (const entry of entries) {
    const monthStart = getMonthStart(toLocalDate(entry.createdAt, timeZone));
    if (monthStart !== previousMonthStart) {
      items.push({kind: 'month', key: `month:${monthStart}`, monthStart});
      previousMonthStart = monthStart;
    }
    items.push({kind: 'entry', key: `entry:${entry.id}`, entry});
  }
  return items;
}
