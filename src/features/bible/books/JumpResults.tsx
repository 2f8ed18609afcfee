import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {BOOKS, type Book, type BookId} from '@/lib/scripture/books';
import {formatReference} from '@/lib/scripture/passage';

import {openReader} from '../reader/readingPosition';
import {findReferenceError, parseOsisReference} from '../reference';
import {formatReferenceError} from '../search/formatReferenceError';
import {BookGrid} from './BookList';

export function openBook(book: BookId): void {
  router.push(`/bible/book/${book}`);
}

/** Returns the books whose name contains `text`, or that `text` abbreviates. */
function findBooks(text: string): Book[] {
  const namePart = text.trim().replace(/\s+/g, ' ').toLowerCase();
  const error = findReferenceError(text);
  return BOOKS.filter(
    ({id, name}) =>
      name.toLowerCase().includes(namePart) ||
      (error?.reason === 'chapterMissing' && error.book === id),
  );
}

/** Opens the passage that `text` names, or else the only book that it matches. */
export function submitJump(text: string): void {
  const reference = parseOsisReference(text);
  const [book, ...otherBooks] = findBooks(text);
  if (reference) openReader(reference);
  else if (book && otherBooks.length === 0) openBook(book.id);
}

export function JumpResults({text}: {text: string}) {
  const {t} = useTranslation('bible');
  const reference = parseOsisReference(text);
  if (reference) {
    return (
      <RowGroup>
        <ListRow
          icon="book"
          title={t('jump.open', {reference: formatReference(reference)})}
          onPress={() => openReader(reference)}
        />
      </RowGroup>
    );
  }
  const books = findBooks(text);
  if (books.length > 0) {
    return <BookGrid books={books} onPress={openBook} />;
  }
  const error = findReferenceError(text);
  return (
    <Column gap="md">
      {error && (
        <Banner
          icon="information-circle"
          message={formatReferenceError(error)}
        />
      )}
      {error?.reason === 'notReference' && (
        <RowGroup>
          <ListRow
            icon="search"
            title={t('jump.searchFor', {text: text.trim()})}
            onPress={() =>
              router.push({pathname: '/bible-search', params: {query: text}})
            }
          />
        </RowGroup>
      )}
    </Column>
  );
}
