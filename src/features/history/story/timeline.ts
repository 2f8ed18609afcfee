import type {CheckIn} from '@/features/fasting/types';
import type {JournalEntry} from '@/features/journal/data/entry';
import type {ChapterReference} from '@/lib/scripture/books';
import {serializePassage, type Passage} from '@/lib/scripture/passage';

import type {FastStory} from '../data/story';
import {getNearestFastDay} from '../mood';

export interface TimelineDay {
  day: number;
  /** OSIS references. */
  readings: string[];
  checkIns: CheckIn[];
  entries: JournalEntry[];
  /** OSIS references. */
  highlights: string[];
}

function isContinuation(previous: Passage, next: Passage): boolean {
  if (previous.book !== next.book) return false;
  return previous.endVerse === null
    ? next.startChapter === previous.endChapter + 1
    : next.startChapter === previous.endChapter &&
        next.startVerse === previous.endVerse + 1;
}

/** Joins consecutive chapters, or consecutive verses, into one OSIS range. */
function joinReferences(
  references: (ChapterReference & {verse?: number})[],
): string[] {
  const passages: Passage[] = [];
  for (const {book, chapter, verse = null} of references) {
    const end = {endChapter: chapter, endVerse: verse};
    const passage = {book, startChapter: chapter, startVerse: verse, ...end};
    const previous = passages.at(-1);
    if (previous && isContinuation(previous, passage)) {
      Object.assign(previous, end);
    } else {
      passages.push(passage);
    }
  }
  return [...new Set(passages.map(serializePassage))];
}

/** Returns the days of the fast that have a record, in order. */
export function buildTimeline(story: FastStory): TimelineDay[] {
  function addDays<Item>(items: Item[], getTime: (item: Item) => number) {
    return items.map(item => ({
      item,
      day: getNearestFastDay(story.fast, getTime(item)),
    }));
  }
  const reads = addDays(story.chapterReads, read => read.readAt);
  const checkIns = addDays(story.checkIns, checkIn => checkIn.at);
  const entries = addDays(story.entries, entry => entry.createdAt);
  const highlights = addDays(story.highlights, mark => mark.createdAt);
  const records = [...reads, ...checkIns, ...entries, ...highlights];

  const days = [...new Set(records.map(record => record.day))];
  return days
    .sort((first, second) => first - second)
    .map(day => {
      function selectItems<Item>(list: {item: Item; day: number}[]): Item[] {
        return list.filter(record => record.day === day).map(({item}) => item);
      }
      return {
        day,
        readings: joinReferences(selectItems(reads)),
        checkIns: selectItems(checkIns),
        entries: selectItems(entries),
        highlights: joinReferences(selectItems(highlights)),
      };
    });
}
