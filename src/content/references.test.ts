import path from 'node:path';

import {parsePassage} from '@/lib/scripture/passage';
import {encodeVerseId} from '@/lib/scripture/verseId';
import {openTestConnection} from '@test/database';

import mediaCatalog from '../../media/catalog.json';
import {ARTICLES} from './articles/catalog';
import {DAILY_VERSES} from './dailyVerses';
import {MOOD_PASSAGES} from './moodPassages';
import {FAST_PLANS} from './plans/catalog';
import {READING_PLANS} from './readingPlans';

const REFERENCES_BY_SOURCE = {
  'plan basis': FAST_PLANS.map(plan => plan.scriptureBasis),
  'plan card': FAST_PLANS.map(plan => plan.cardReference),
  'plan reading': FAST_PLANS.flatMap(plan => plan.days.map(day => day.reading)),
  'plan benefit': FAST_PLANS.flatMap(plan =>
    plan.benefits.map(benefit => benefit.reference),
  ),
  'daily verse': DAILY_VERSES,
  'mood passage': Object.values(MOOD_PASSAGES).flat(),
  'article link': ARTICLES.flatMap(({body}) =>
    [...body.matchAll(/\(\/passage\/([^)]*)\)/g)].map(match => match[1]),
  ),
  'reading plan chapter': READING_PLANS.flatMap(plan => plan.days.flat()),
  'track passage': mediaCatalog.items.flatMap(item => item.reference ?? []),
};

describe.each([
  ['WEB', 'assets/bibles/web.sqlite'],
  ['KJV', 'media/bibles/kjv.sqlite'],
])('%s', (_name, relativePath) => {
  let verseIds;

  beforeAll(async () => {
    const connection = openTestConnection(
      path.resolve(__dirname, '../..', relativePath),
    );
    const rows = await connection.getAll(
      "SELECT id FROM verses WHERE text != ''",
    );
    verseIds = new Set(rows.map(row => row.id));
    await connection.close();
  });

  /** Both ends of the passage must have text. */
  function isResolved(reference) {
    const passage = parsePassage(reference);
    if (!passage) {
      return false;
    }
    const {book, startChapter, startVerse, endChapter, endVerse} = passage;
    return [
      {book, chapter: startChapter, verse: startVerse ?? 1},
      {book, chapter: endChapter, verse: endVerse ?? 1},
    ].every(verse => verseIds.has(encodeVerseId(verse)));
  }

  it.each(Object.entries(REFERENCES_BY_SOURCE))(
    'resolves every %s',
    (_source, references) => {
      expect(references).not.toHaveLength(0);
      expect(references.filter(reference => !isResolved(reference))).toEqual(
        [],
      );
    },
  );

  it('does not resolve a range that ends after its chapter', () => {
    expect(isResolved('John.3.35-John.3.37')).toBe(false);
  });
});
