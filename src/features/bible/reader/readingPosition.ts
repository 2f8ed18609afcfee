import {router} from 'expo-router';

import type {VerseReference} from '@/lib/scripture/books';
import {defineSetting} from '@/lib/settings/setting';

import {verseReferenceSchema} from '../marks/markSchemas';
import {serializeChapter} from '../text/verseRanges';

/** The verse at the top of the reader when the user last read, or null before the first time. */
export const READING_POSITION_SETTING = defineSetting(
  'preference',
  'readingPosition',
  verseReferenceSchema.nullable(),
  null,
);

/** Where a user who has not read yet is invited to start. */
export const FIRST_READING_POSITION: VerseReference = {
  book: 'John',
  chapter: 1,
  verse: 1,
};

/** Opens the reader inside the Bible tab. `verse` sets the scroll position without marking a passage. */
export function openReader(reference: string, verse?: number): void {
  router.push({
    pathname: '/bible/read/[reference]',
    params: verse ? {reference, verse} : {reference},
  });
}

export function resumeReading(position: VerseReference): void {
  openReader(serializeChapter(position), position.verse);
}
