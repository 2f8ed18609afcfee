import * as Clipboard from 'expo-clipboard';
import {router, useIsFocused} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {IconButton} from '@/components/Button';
import {Icon, type IconName} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {useBackButton} from '@/components/Overlay';
import {useBottomInset} from '@/components/Screen';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {Touchable} from '@/components/Touchable';
import {parsePassage} from '@/lib/scripture/passage';
import {useDatabaseMutation} from '@/services/storage';
import {MOTION_DURATION_MS, RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {BookmarkSheet} from '../../marks/BookmarkSheet';
import {HIGHLIGHT_PALETTE} from '../../marks/highlightPalette';
import {saveHighlights, type ChapterMarks} from '../../marks/markRepository';
import {HIGHLIGHT_COLORS, type Bookmark} from '../../marks/markSchemas';
import type {Chapter} from '../../text/chapter';
import {
  formatVerses,
  getRangeInChapter,
  isInRange,
  serializeVerses,
} from '../../text/verseRanges';
import {createQuotation, formatQuotation} from './quotation';
import {ShareSheet} from './ShareSheet';
import {Swatch} from './Swatch';

interface SelectionBarProps {
  chapter: Chapter;
  abbreviation: string;
  /** Ascending and not empty. */
  verses: number[];
  marks: ChapterMarks;
  onStudy(): void;
  onClear(): void;
}

function HighlightSwatches({
  chapter: {book, chapter},
  verses,
  marks,
  onClear,
}: SelectionBarProps) {
  const {t} = useTranslation('bible');
  const {mutate} = useDatabaseMutation(saveHighlights, {onSuccess: onClear});
  return (
    <Row justify="space-between" style={styles.swatches}>
      {HIGHLIGHT_COLORS.map(color => {
        const isApplied = verses.every(verse =>
          marks.highlights.some(
            highlight => highlight.verse === verse && highlight.color === color,
          ),
        );
        return (
          <Swatch
            key={color}
            label={t(
              `selection.${isApplied ? 'removeHighlight' : 'highlight'}`,
              {
                color: t(`marks.colors.${color}`),
              },
            )}
            fill={HIGHLIGHT_PALETTE[color].light}
            icon={isApplied ? 'close' : undefined}
            iconColor="onHeaderButton"
            onPress={() =>
              mutate({book, chapter, verses, color: isApplied ? null : color})
            }
          />
        );
      })}
    </Row>
  );
}

interface ActionButtonProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

function ActionButton({label, icon, isDisabled, onPress}: ActionButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.action}>
      <Icon name={icon} size={22} />
      <ThemedText
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.1}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

export function SelectionBar(props: SelectionBarProps) {
  const {chapter, abbreviation, verses, marks, onStudy, onClear} = props;
  const {t} = useTranslation('bible');
  const {colors} = useTheme();
  const showToast = useToast();
  const bottomInset = useBottomInset();
  const [bookmarkTarget, setBookmarkTarget] = useState<Bookmark | string>();
  const [isSharing, setIsSharing] = useState(false);
  useBackButton(onClear, useIsFocused());

  const reference = serializeVerses(chapter, verses);
  const quotation = createQuotation(chapter, verses, abbreviation);
  const enclosingBookmark = marks.bookmarks.find(bookmark => {
    const passage = parsePassage(bookmark.reference);
    const range = passage && getRangeInChapter(passage, chapter);
    return verses.every(verse => isInRange(range, verse));
  });

  async function copyQuotation() {
    await Clipboard.setStringAsync(formatQuotation(quotation));
    showToast({message: t('selection.copied')});
    onClear();
  }

  return (
    <View style={[styles.container, {bottom: bottomInset + SPACING.md}]}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[
          styles.bar,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <Row style={styles.titleRow}>
          <ThemedText
            role="heading"
            aria-live="polite"
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {formatVerses(chapter, verses)}
          </ThemedText>
          <IconButton
            label={t('selection.clear')}
            icon="close"
            onPress={onClear}
          />
        </Row>
        <HighlightSwatches {...props} />
        <Row>
          <ActionButton
            label={t('selection.bookmark')}
            icon={enclosingBookmark ? 'bookmark' : 'bookmark-outline'}
            onPress={() => setBookmarkTarget(enclosingBookmark ?? reference)}
          />
          <ActionButton
            label={t('selection.journal')}
            icon="create-outline"
            onPress={() => {
              onClear();
              router.push({pathname: '/entry/new', params: {reference}});
            }}
          />
          <ActionButton
            label={t('selection.study')}
            icon="library-outline"
            onPress={onStudy}
          />
          <ActionButton
            label={t('selection.copy')}
            icon="copy-outline"
            isDisabled={!quotation.text}
            onPress={copyQuotation}
          />
          <ActionButton
            label={t('selection.share')}
            icon="share-outline"
            isDisabled={!quotation.text}
            onPress={() => setIsSharing(true)}
          />
        </Row>
      </Animated.View>
      {bookmarkTarget && (
        <BookmarkSheet
          target={bookmarkTarget}
          onClose={() => setBookmarkTarget(undefined)}
          onChanged={onClear}
        />
      )}
      {isSharing && (
        <ShareSheet quotation={quotation} onClose={() => setIsSharing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 440,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 24px rgba(10, 13, 26, 0.18)',
  },
  titleRow: {paddingLeft: 10},
  title: {flex: 1},
  swatches: {paddingHorizontal: 10, paddingTop: 2, paddingBottom: SPACING.sm},
  action: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
