import {useIsFocused, useLocalSearchParams} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {NotFoundScreen} from '@/components/NotFoundScreen';
import type {VerseReference} from '@/lib/scripture/books';
import {parsePassage, type Passage} from '@/lib/scripture/passage';
import {useSetting} from '@/services/storage';
import {ThemeContext} from '@/styles/useTheme';

import {verseReferenceSchema} from '../marks/markSchemas';
import {getRangeInChapter, serializeChapter} from '../text/verseRanges';
import {ChapterReader} from './ChapterReader';
import {useReaderAppearance} from './preferences/useReaderAppearance';
import {READING_POSITION_SETTING} from './readingPosition';

interface ReaderProps {
  passage: Passage;
  initialVerse: number;
  /** A look-up leaves "Continue reading" unchanged until the user goes to another passage. */
  isLookup: boolean;
}

function Reader({passage, initialVerse, isLookup}: ReaderProps) {
  const {theme} = useReaderAppearance();
  const isFocused = useIsFocused();
  const [, savePosition] = useSetting(READING_POSITION_SETTING);
  const [position, setPosition] = useState<VerseReference>({
    book: passage.book,
    chapter: passage.startChapter,
    verse: initialVerse,
  });
  const [jumpCount, setJumpCount] = useState(0);

  const shouldSavePosition = !isLookup || jumpCount > 0;
  useEffect(() => {
    if (shouldSavePosition) savePosition(position);
  }, [shouldSavePosition, position, savePosition]);

  return (
    <ThemeContext value={theme}>
      {isFocused && (
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      )}
      <View style={{flex: 1, backgroundColor: theme.colors.background}}>
        <ChapterReader
          key={serializeChapter(position)}
          position={position}
          jumpCount={jumpCount}
          passageRange={getRangeInChapter(passage, position)}
          onScrollToVerse={verse =>
            setPosition(current =>
              current.verse === verse ? current : {...current, verse},
            )
          }
          onJump={nextPosition => {
            setPosition(nextPosition);
            setJumpCount(jumpCount + 1);
          }}
        />
      </View>
    </ThemeContext>
  );
}

export function ReaderScreen({isAboveTabs}: {isAboveTabs?: boolean}) {
  const {reference, verse} = useLocalSearchParams();
  const passage = parsePassage(String(reference));
  if (!passage) {
    return <NotFoundScreen />;
  }
  const position = verseReferenceSchema.safeParse({
    book: passage.book,
    chapter: passage.startChapter,
    verse: Number(verse),
  });
  return (
    <Reader
      key={`${reference} ${verse}`}
      passage={passage}
      initialVerse={passage.startVerse ?? position.data?.verse ?? 1}
      isLookup={!!isAboveTabs && passage.startVerse !== null}
    />
  );
}

/** The reader that `openPassage` opens above any screen. */
export function PassageScreen() {
  return <ReaderScreen isAboveTabs />;
}
