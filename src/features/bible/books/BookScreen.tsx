import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {HeaderProgress} from '@/components/HeaderProgress';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {getBook, isBookId, type BookId} from '@/lib/scripture/books';
import {useSetting} from '@/services/storage';

import {useReadChapters} from '../habit/useChapterReads';
import {
  READING_POSITION_SETTING,
  resumeReading,
} from '../reader/readingPosition';
import {ChapterPicker} from './ChapterPicker';

function BookContent({book}: {book: BookId}) {
  const {t} = useTranslation('bible');
  const [position] = useSetting(READING_POSITION_SETTING);
  const [chapter, setChapter] = useState<number | null>(null);
  const {name, section, chapterCount} = getBook(book);
  const readCount = useReadChapters(book).data?.length ?? 0;
  return (
    <Screen
      key={chapter}
      header={
        <ScreenHeader
          eyebrow={t(`books.sections.${section}`)}
          title={name}
          hasBackButton>
          <HeaderProgress
            label={t('books.readCount', {readCount, chapterCount})}
            fraction={readCount / chapterCount}
          />
        </ScreenHeader>
      }>
      <ChapterPicker
        book={book}
        chapter={chapter}
        onChangeChapter={setChapter}
        position={position}
        onChoose={resumeReading}
      />
    </Screen>
  );
}

export function BookScreen() {
  const book = String(useLocalSearchParams().book);
  return isBookId(book) ? <BookContent book={book} /> : <NotFoundScreen />;
}
