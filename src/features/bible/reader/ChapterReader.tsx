import {useIsFocused} from 'expo-router';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {playSelectionHaptic} from '@/components/haptics';
import {KeepAwake} from '@/components/KeepAwake';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import type {VerseReference} from '@/lib/scripture/books';
import {parsePassage} from '@/lib/scripture/passage';
import {useDatabaseQuery} from '@/services/storage';
import {useIsForeground} from '@/services/useIsForeground';
import {CONTENT_COLUMN, SPACING} from '@/styles/tokens';

import {loadChapterMarks} from '../marks/markRepository';
import {StudySheet} from '../study/StudySheet';
import {useChapter} from '../text/useChapter';
import {isInRange, type VerseRange} from '../text/verseRanges';
import {BibleContent} from '../translations/BibleContent';
import {BUNDLED_TRANSLATION} from '../translations/translation';
import {useChosenTranslation} from '../translations/useTranslations';
import {ChapterList} from './ChapterList';
import {useReaderAppearance} from './preferences/useReaderAppearance';
import {ReaderHeader} from './ReaderHeader';
import {SelectionBar} from './selection/SelectionBar';
import type {Typesetting} from './typesetting/RunSpan';
import {useChapterReadTimer} from './useChapterReadTimer';
import {useReadAloud} from './useReadAloud';
import {useSaveChapterRead} from './useSaveChapterRead';

const SKELETON_WIDTHS = ['100%', '96%', '100%', '92%', '98%', '60%'] as const;

function ChapterSkeleton() {
  return (
    <Skeleton>
      {[...SKELETON_WIDTHS, ...SKELETON_WIDTHS].map((width, index) => (
        <SkeletonBlock key={index} width={width} height={18} />
      ))}
    </Skeleton>
  );
}

interface ChapterReaderProps {
  /** `verse` is the one at the top of the screen. */
  position: VerseReference;
  /** Each change scrolls to `position`. */
  jumpCount: number;
  passageRange: VerseRange | null;
  onScrollToVerse(verse: number): void;
  onJump(position: VerseReference): void;
}

/** Holds the state that lasts for one chapter: selection, speech and reading time. */
export function ChapterReader({
  position,
  jumpCount,
  passageRange,
  onScrollToVerse,
  onJump,
}: ChapterReaderProps) {
  const appearance = useReaderAppearance();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const scrollFraction = useSharedValue(0);
  const [selectedVerses, setSelectedVerses] = useState<number[]>([]);
  const [studyVerses, setStudyVerses] = useState<number[] | null>(null);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  const {translationId, translation = BUNDLED_TRANSLATION} =
    useChosenTranslation();
  const query = useChapter(translationId, position);
  const chapter = query.data?.status === 'ready' ? query.data.value : null;
  const {data: marks = {highlights: [], bookmarks: []}} = useDatabaseQuery(
    ['chapterMarks', position.book, position.chapter],
    database => loadChapterMarks(database, position),
  );
  const {spokenVerse, startReading, stopReading} = useReadAloud(
    chapter,
    translation.language,
  );

  const hasReadLongEnough = useChapterReadTimer(
    isFocused && isForeground && chapter !== null,
  );
  useSaveChapterRead(hasReadLongEnough && hasReachedEnd, {
    ...position,
    translation: translationId,
  });

  const highlightsByVerse = new Map(
    marks.highlights.map(({verse, color}) => [verse, color]),
  );
  const bookmarkedVerses = marks.bookmarks.map(
    ({reference}) => parsePassage(reference)?.startVerse,
  );
  const typesetting: Typesetting = {
    ...appearance,
    getVerseState: verse => ({
      highlight: highlightsByVerse.get(verse),
      hasBookmark: bookmarkedVerses.includes(verse),
      isSelected: selectedVerses.includes(verse),
      isSpoken: verse === spokenVerse,
      isInPassage: isInRange(passageRange, verse),
    }),
    onPressVerse: verse => {
      playSelectionHaptic();
      setSelectedVerses(verses =>
        verses.includes(verse)
          ? verses.filter(selectedVerse => selectedVerse !== verse)
          : [...verses, verse].sort((first, second) => first - second),
      );
    },
    onPressFootnote: verse => setStudyVerses([verse]),
  };

  const isSpeaking = spokenVerse !== null;
  function toggleSpeech() {
    if (isSpeaking) {
      stopReading();
    } else {
      startReading(selectedVerses[0] ?? position.verse);
      setSelectedVerses([]);
    }
  }

  return (
    <>
      {isFocused && (appearance.preferences.shouldKeepAwake || isSpeaking) && (
        <KeepAwake />
      )}
      <ReaderHeader
        position={position}
        scrollFraction={scrollFraction}
        isSpeaking={isSpeaking}
        onToggleSpeech={chapter ? toggleSpeech : undefined}
        onJump={onJump}
      />
      {chapter ? (
        <ChapterList
          key={`${translationId} ${jumpCount} ${isExpanded}`}
          chapter={chapter}
          language={translation.language}
          typesetting={typesetting}
          topVerse={position.verse}
          followedVerse={spokenVerse}
          scrollFraction={scrollFraction}
          hasSelectionBar={selectedVerses.length > 0}
          isExpanded={isExpanded}
          onExpand={() => setIsExpanded(true)}
          onScrollToVerse={onScrollToVerse}
          onEndReached={() => setHasReachedEnd(true)}
          onOpenChapter={nextChapter => onJump({...nextChapter, verse: 1})}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          <BibleContent
            itemId={translationId}
            query={query}
            skeleton={<ChapterSkeleton />}>
            {() => null}
          </BibleContent>
        </ScrollView>
      )}
      {chapter && selectedVerses.length > 0 && (
        <SelectionBar
          chapter={chapter}
          abbreviation={translation.abbreviation}
          verses={selectedVerses}
          marks={marks}
          onStudy={() => setStudyVerses(selectedVerses)}
          onClear={() => setSelectedVerses([])}
        />
      )}
      {studyVerses && (
        <StudySheet
          chapter={position}
          verses={studyVerses}
          onClose={() => setStudyVerses(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.xxl},
});
