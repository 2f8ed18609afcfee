import {
  getNextChapter,
  type BookId,
  type ChapterReference,
} from '@/lib/scripture/books';

import schedules from './readingPlanSchedules.json';

export interface ReadingPlan {
  id: string;
  title: string;
  summary: string;
  /** The OSIS chapter references of each day, such as `Gen.1`. */
  days: string[][];
}

/** Assigns consecutive chapters, from the start of `firstBook`, to days of the given chapter counts. */
function assignChapters(
  firstBook: BookId,
  chapterCounts: number[],
): string[][] {
  let next: ChapterReference | null = {book: firstBook, chapter: 1};
  return chapterCounts.map(chapterCount => {
    const references: string[] = [];
    while (next && references.length < chapterCount) {
      references.push(`${next.book}.${next.chapter}`);
      next = getNextChapter(next);
    }
    return references;
  });
}

export const READING_PLANS: readonly ReadingPlan[] = [
  {
    id: 'fasting-in-the-bible',
    title: 'Fasting in the Bible',
    summary:
      'Spend a week with Moses, Jehoshaphat, Esther, Daniel, the prophets, Jesus and the early church as they fast.',
    days: [
      ['Exod.34'],
      ['2Chr.20'],
      ['Ezra.8', 'Esth.4'],
      ['Dan.9', 'Dan.10'],
      ['Isa.58', 'Joel.2'],
      ['Matt.4', 'Matt.6'],
      ['Acts.13'],
    ],
  },
  {
    id: 'mark',
    title: 'Meet Jesus in Mark',
    summary:
      'The shortest Gospel in two weeks. A good place to begin if the Bible is new to you.',
    days: assignChapters('Mark', schedules.mark),
  },
  {
    id: 'john',
    title: 'John in 21 Days',
    summary:
      'One chapter of John’s Gospel each day, the length of a three-week fast.',
    days: assignChapters('John', Array<number>(21).fill(1)),
  },
  {
    id: 'psalms',
    title: 'Psalms in a Month',
    summary:
      'Pray through all 150 psalms: praise, lament, confession and trust.',
    days: assignChapters('Ps', schedules.psalms),
  },
  {
    id: 'gospels',
    title: 'The Gospels in 40 Days',
    summary:
      'Follow Jesus through Matthew, Mark, Luke and John, during Lent or any forty days.',
    days: assignChapters('Matt', schedules.gospels),
  },
  {
    id: 'new-testament',
    title: 'The New Testament in 90 Days',
    summary: 'Matthew to Revelation in about ten minutes a day.',
    days: assignChapters('Matt', schedules.newTestament),
  },
  {
    id: 'whole-bible',
    title: 'The Bible in a Year',
    summary:
      'Genesis to Revelation, in daily readings of about the same length.',
    days: assignChapters('Gen', schedules.wholeBible),
  },
];

export function findReadingPlan(id: string): ReadingPlan | undefined {
  return READING_PLANS.find(plan => plan.id === id);
}
