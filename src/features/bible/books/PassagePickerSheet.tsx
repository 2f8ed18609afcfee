import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {getBook, type BookId, type VerseReference} from '@/lib/scripture/books';

import {BookList} from './BookList';
import {ChapterPicker} from './ChapterPicker';

interface PassagePickerSheetProps {
  position: VerseReference;
  onChoose(position: VerseReference): void;
  onClose(): void;
}

export function PassagePickerSheet({
  position,
  onChoose,
  onClose,
}: PassagePickerSheetProps) {
  const {t} = useTranslation('bible');
  const [book, setBook] = useState<BookId | null>(position.book);
  const [chapter, setChapter] = useState<number | null>(null);
  // The keys reset the scroll position between the steps.
  if (book === null) {
    return (
      <Sheet key="books" title={t('books.pickerTitle')} onClose={onClose}>
        <BookList
          initialTestament={getBook(position.book).testament}
          onPress={setBook}
        />
      </Sheet>
    );
  }
  return (
    <Sheet key={chapter} title={getBook(book).name} onClose={onClose}>
      {chapter === null && (
        <Button
          label={t('books.allBooks')}
          icon="library-outline"
          variant="tinted"
          onPress={() => setBook(null)}
        />
      )}
      <ChapterPicker
        book={book}
        chapter={chapter}
        onChangeChapter={setChapter}
        position={position}
        onChoose={onChoose}
      />
    </Sheet>
  );
}
