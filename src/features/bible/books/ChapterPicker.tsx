import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {SwitchRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {
  getBook,
  type BookId,
  type ChapterReference,
  type VerseReference,
} from '@/lib/scripture/books';
import {defineSetting} from '@/lib/settings/setting';
import {useSetting} from '@/services/storage';

import {useReadChapters} from '../habit/useChapterReads';
import {useChapter} from '../text/useChapter';
import {formatChapter} from '../text/verseRanges';
import {BibleContent} from '../translations/BibleContent';
import {useChosenTranslation} from '../translations/useTranslations';
import {NumberGrid} from './NumberGrid';

const VERSE_STEP_SETTING = defineSetting(
  'device',
  'hasVerseStep',
  z.boolean(),
  false,
);

interface VerseGridProps {
  chapter: ChapterReference;
  onPress(verse: number): void;
}

function VerseGrid({chapter, onPress}: VerseGridProps) {
  const {t} = useTranslation('bible');
  const {translationId} = useChosenTranslation();
  const query = useChapter(translationId, chapter);
  return (
    <Section title={t('books.verses', {chapter: formatChapter(chapter)})}>
      <BibleContent itemId={translationId} query={query}>
        {({verses}) => (
          <NumberGrid
            cells={verses.map(({verse: number}) => ({
              number,
              label: t('books.verse', {number}),
            }))}
            onPress={onPress}
          />
        )}
      </BibleContent>
    </Section>
  );
}

interface ChapterPickerProps {
  book: BookId;
  /** The chapter whose verses are shown. The parent holds it, to reset its scroll position. */
  chapter: number | null;
  onChangeChapter(chapter: number | null): void;
  /** Its chapter is outlined if it lies in `book`. */
  position: ChapterReference | null;
  /** `verse` is 1 if the user chose only a chapter. */
  onChoose(position: VerseReference): void;
}

/** The chapters of a book and then, if the user has turned that step on, the verses of one. */
export function ChapterPicker({
  book,
  chapter,
  onChangeChapter,
  position,
  onChoose,
}: ChapterPickerProps) {
  const {t} = useTranslation('bible');
  const [hasVerseStep, setHasVerseStep] = useSetting(VERSE_STEP_SETTING);
  const readChapters = new Set(useReadChapters(book).data);

  if (chapter !== null) {
    return (
      <Column gap="md">
        <Button
          label={t('books.backToChapters')}
          icon="arrow-back"
          variant="tinted"
          isCompact
          onPress={() => onChangeChapter(null)}
          style={{alignSelf: 'flex-start'}}
        />
        <VerseGrid
          chapter={{book, chapter}}
          onPress={verse => onChoose({book, chapter, verse})}
        />
      </Column>
    );
  }

  const cells = Array.from({length: getBook(book).chapterCount}, (_, index) => {
    const number = index + 1;
    const isRead = readChapters.has(number);
    return {
      number,
      label: t(isRead ? 'books.readChapter' : 'books.chapter', {number}),
      isRead,
      isCurrent: position?.book === book && position.chapter === number,
    };
  });
  return (
    <Column gap="lg">
      <RowGroup>
        <SwitchRow
          title={t('books.chooseVerse')}
          value={hasVerseStep}
          onChange={setHasVerseStep}
        />
      </RowGroup>
      <NumberGrid
        cells={cells}
        onPress={number =>
          hasVerseStep
            ? onChangeChapter(number)
            : onChoose({book, chapter: number, verse: 1})
        }
      />
    </Column>
  );
}
