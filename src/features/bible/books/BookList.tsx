import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PressableCard} from '@/components/Card';
import {ChipGroup} from '@/components/Chip';
import {Column, Row} from '@/components/Layout';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {
  BOOKS,
  type Book,
  type BookId,
  type Testament,
} from '@/lib/scripture/books';
import {useDatabaseQuery} from '@/services/storage';
import {RADIUS, SPACING} from '@/styles/tokens';

import {countReadChapters} from './readChapterCounts';

const TESTAMENTS = ['old', 'new'] as const;
/** Just under half, so that a rounding error cannot wrap the second cell. */
const CELL_WIDTH = '49.9%';

interface BookGridProps {
  books: readonly Book[];
  onPress(book: BookId): void;
}

export function BookGrid({books, onPress}: BookGridProps) {
  const {t} = useTranslation('bible');
  const {data: readCounts} = useDatabaseQuery(
    ['readChapterCounts'],
    countReadChapters,
  );
  return (
    <Row align="stretch" isWrapping style={styles.grid}>
      {books.map(({id, name, chapterCount}) => {
        const readCount = readCounts?.[id];
        const caption = readCount
          ? t('books.readCount', {readCount, chapterCount})
          : t('books.chapterCount', {count: chapterCount});
        return (
          <View key={id} style={styles.cell}>
            <PressableCard
              label={`${name}, ${caption}`}
              onPress={() => onPress(id)}
              style={styles.book}>
              <ThemedText variant="bodyStrong">{name}</ThemedText>
              <ThemedText
                variant="caption"
                color={readCount ? 'emerald' : 'textTertiary'}>
                {caption}
              </ThemedText>
            </PressableCard>
          </View>
        );
      })}
      {books.length % 2 === 1 && <View style={styles.emptyCell} />}
    </Row>
  );
}

interface BookListProps {
  initialTestament: Testament;
  onPress(book: BookId): void;
}

/** The books of one testament by section, under a switch between the testaments. */
export function BookList({initialTestament, onPress}: BookListProps) {
  const {t} = useTranslation('bible');
  const [testament, setTestament] = useState(initialTestament);
  const books = BOOKS.filter(book => book.testament === testament);
  const sections = [...new Set(books.map(book => book.section))];
  return (
    <Column gap="md">
      <ChipGroup
        label={t('books.testament')}
        options={TESTAMENTS.map(value => ({
          value,
          label: t(`books.testaments.${value}`),
        }))}
        value={testament}
        onChange={setTestament}
      />
      {sections.map(section => (
        <Section key={section} title={t(`books.sections.${section}`)}>
          <BookGrid
            books={books.filter(book => book.section === section)}
            onPress={onPress}
          />
        </Section>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -SPACING.xs},
  // Two to a row. A name that needs more room, as at a large font scale, takes the whole row.
  cell: {
    flexGrow: 1,
    minWidth: CELL_WIDTH,
    maxWidth: '100%',
    padding: SPACING.xs,
  },
  emptyCell: {width: CELL_WIDTH},
  book: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
