import {BOOKS} from '@/lib/scripture/books';
import {parsePassage} from '@/lib/scripture/passage';
import {openTestConnection} from '@test/database';

import {findReadingPlan, READING_PLANS} from './readingPlans';

const web = openTestConnection('assets/bibles/web.sqlite');

test('has plans from 7 to 365 days', () => {
  expect(READING_PLANS.map(plan => plan.days.length)).toEqual([
    7, 14, 21, 30, 40, 90, 365,
  ]);
});

test('refers only to chapters that exist', () => {
  const references = READING_PLANS.flatMap(plan => plan.days.flat());
  expect(references.filter(osis => !parsePassage(osis))).toEqual([]);
});

test.each([
  ['mark', 'Mark.16'],
  ['john', 'John.21'],
  ['psalms', 'Ps.150'],
  ['gospels', 'John.21'],
  ['new-testament', 'Rev.22'],
])('ends %s at %s', (id, expected) => {
  expect(findReadingPlan(id).days.flat().at(-1)).toBe(expected);
});

test('covers every chapter once in whole-bible', () => {
  expect(findReadingPlan('whole-bible').days.flat()).toEqual(
    BOOKS.flatMap(book =>
      Array.from(
        {length: book.chapterCount},
        (_, index) => `${book.id}.${index + 1}`,
      ),
    ),
  );
});

test.each(READING_PLANS)(
  'keeps each day of $id between half and twice the mean length',
  async ({days}) => {
    const rows = await web.getAll(
      "SELECT book || '.' || chapter AS osis, sum(length(text)) AS length FROM verses GROUP BY osis",
    );
    const lengthByChapter = new Map(rows.map(row => [row.osis, row.length]));
    const dayLengths = days.map(day =>
      day.reduce((total, osis) => total + lengthByChapter.get(osis), 0),
    );
    const meanLength =
      dayLengths.reduce((total, length) => total + length) / days.length;

    expect(
      dayLengths.filter(
        length => length < meanLength / 2 || length > meanLength * 2,
      ),
    ).toEqual([]);
  },
);
