import {i18n} from '@/i18n/i18n';
import {getBook} from '@/lib/scripture/books';
import {formatReference} from '@/lib/scripture/passage';

import type {InvalidReference} from '../reference';

export function formatReferenceError(error: InvalidReference): string {
  switch (error.reason) {
    case 'notReference':
    case 'multiplePassages':
      return i18n.t(`bibleSearch:referenceError.${error.reason}`);
    case 'chapterMissing':
      return i18n.t('bibleSearch:referenceError.chapterMissing', {
        example: formatReference(`${error.book}.1`),
      });
    case 'chapterOutOfRange':
      return i18n.t('bibleSearch:referenceError.chapterOutOfRange', {
        book: getBook(error.book).name,
        count: error.chapterCount,
      });
    case 'verseOutOfRange':
      return i18n.t('bibleSearch:referenceError.verseOutOfRange', {
        chapter: formatReference(`${error.book}.${error.chapter}`),
        verseCount: error.verseCount,
      });
  }
}
