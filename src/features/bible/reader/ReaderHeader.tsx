import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import type {VerseReference} from '@/lib/scripture/books';
import {
  CONTENT_COLUMN,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {PassagePickerSheet} from '../books/PassagePickerSheet';
import {formatChapter, getChapterBookName} from '../text/verseRanges';
import {TranslationPickerSheet} from '../translations/TranslationPickerSheet';
import {useChosenTranslation} from '../translations/useTranslations';
import {PreferencesSheet} from './preferences/PreferencesSheet';

const MAX_FONT_SCALE = 1.2;
/** A narrower screen omits the search button and the chevron, to leave room for the book's name. */
const MIN_FULL_HEADER_WIDTH = 360;

interface ReaderHeaderProps {
  position: VerseReference;
  scrollFraction: SharedValue<number>;
  isSpeaking: boolean;
  /** Undefined while there is no text to speak. */
  onToggleSpeech?(): void;
  onJump(position: VerseReference): void;
}

export function ReaderHeader({
  position,
  scrollFraction,
  isSpeaking,
  onToggleSpeech,
  onJump,
}: ReaderHeaderProps) {
  const {t} = useTranslation(['bible', 'common']);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;
  const {translation} = useChosenTranslation();
  const [openSheet, setOpenSheet] = useState<
    'passage' | 'translation' | 'preferences' | null
  >(null);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: scrollFraction.get()}],
  }));
  const closeSheet = () => setOpenSheet(null);
  const pillStyle = [
    styles.pill,
    isNarrow && styles.narrowPill,
    {backgroundColor: colors.surface, borderColor: colors.border},
  ];

  return (
    <View style={{paddingTop: insets.top}}>
      <Row style={styles.bar}>
        <IconButton
          label={t('common:back')}
          icon="chevron-back"
          color="text"
          onPress={navigateBack}
        />
        <Row isFlexible style={styles.pills}>
          <Touchable
            label={t('reader.chooseChapter', {
              chapter: formatChapter(position),
            })}
            hitSlop={{top: 5, bottom: 5}}
            onPress={() => setOpenSheet('passage')}
            style={[pillStyle, styles.shrinking]}>
            <ThemedText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.shrinking}>
              {getChapterBookName(position)}
            </ThemedText>
            <ThemedText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {position.chapter}
            </ThemedText>
            {!isNarrow && <Icon name="chevron-down" size={14} color="text" />}
          </Touchable>
          {translation && (
            <Touchable
              label={t('reader.chooseTranslation', {
                translation: translation.abbreviation,
              })}
              hitSlop={{top: 5, bottom: 5}}
              onPress={() => setOpenSheet('translation')}
              style={pillStyle}>
              <ThemedText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {translation.abbreviation}
              </ThemedText>
            </Touchable>
          )}
        </Row>
        <IconButton
          label={t(isSpeaking ? 'speech.stop' : 'speech.start')}
          icon={isSpeaking ? 'stop-circle' : 'volume-medium-outline'}
          color={isSpeaking ? 'primary' : 'text'}
          isDisabled={!onToggleSpeech}
          onPress={() => onToggleSpeech?.()}
        />
        {!isNarrow && (
          <IconButton
            label={t('home.search')}
            icon="search"
            color="text"
            onPress={() => router.push('/bible-search')}
          />
        )}
        <IconButton
          label={t('reader.preferences')}
          icon="text"
          color="text"
          onPress={() => setOpenSheet('preferences')}
        />
      </Row>
      <View style={{backgroundColor: colors.border}}>
        <Animated.View
          style={[
            styles.progress,
            {backgroundColor: colors.primary},
            progressStyle,
          ]}
        />
      </View>

      {openSheet === 'passage' && (
        <PassagePickerSheet
          position={position}
          onClose={closeSheet}
          onChoose={nextPosition => {
            closeSheet();
            onJump(nextPosition);
          }}
        />
      )}
      {openSheet === 'translation' && (
        <TranslationPickerSheet onClose={closeSheet} />
      )}
      {openSheet === 'preferences' && <PreferencesSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...CONTENT_COLUMN, padding: SPACING.sm, paddingBottom: SPACING.md},
  pills: {gap: 6},
  pill: {
    minHeight: 38,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  narrowPill: {paddingHorizontal: SPACING.sm},
  shrinking: {flexShrink: 1},
  progress: {height: 2, transformOrigin: 'left'},
});
