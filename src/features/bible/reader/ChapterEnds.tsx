import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button, IconButton} from '@/components/Button';
import {Icon, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {
  getNextChapter,
  getPreviousChapter,
  type ChapterReference,
} from '@/lib/scripture/books';
import {SPACING} from '@/styles/tokens';
import {FONTS} from '@/styles/typography';
import {useTheme} from '@/styles/useTheme';

import {useReadChapters} from '../habit/useChapterReads';
import {formatChapter, getChapterBookName} from '../text/verseRanges';

interface ChapterEndProps {
  chapter: ChapterReference;
  onOpenChapter(chapter: ChapterReference): void;
}

export function ChapterTitle({chapter, onOpenChapter}: ChapterEndProps) {
  const {t} = useTranslation('bible');

  function renderArrow(target: ChapterReference | null, icon: IconName) {
    return (
      <View style={styles.arrow}>
        {target && (
          <IconButton
            label={t('reader.goToChapter', {chapter: formatChapter(target)})}
            icon={icon}
            color="textTertiary"
            onPress={() => onOpenChapter(target)}
          />
        )}
      </View>
    );
  }

  return (
    <Row style={styles.title}>
      {renderArrow(getPreviousChapter(chapter), 'chevron-back')}
      <Column
        accessible
        role="heading"
        aria-label={formatChapter(chapter)}
        isFlexible>
        <ThemedText
          variant="overline"
          color="textTertiary"
          maxFontSizeMultiplier={1.4}
          isCentered>
          {getChapterBookName(chapter)}
        </ThemedText>
        <ThemedText variant="display" isCentered style={styles.chapterNumber}>
          {chapter.chapter}
        </ThemedText>
      </Column>
      {renderArrow(getNextChapter(chapter), 'chevron-forward')}
    </Row>
  );
}

interface ExpandButtonProps {
  /** The last verse that is collapsed. */
  lastVerse: number;
  onPress(): void;
}

export function ExpandButton({lastVerse, onPress}: ExpandButtonProps) {
  const {t} = useTranslation('bible');
  return (
    <Column align="center" style={styles.expand}>
      <Button
        label={t('reader.showEarlierVerses', {lastVerse})}
        icon="arrow-up"
        variant="tinted"
        isCompact
        onPress={onPress}
      />
    </Column>
  );
}

export function ChapterFooter({chapter, onOpenChapter}: ChapterEndProps) {
  const {t} = useTranslation('bible');
  const {colors} = useTheme();
  const isRead = useReadChapters(chapter.book).data?.includes(chapter.chapter);
  const previousChapter = getPreviousChapter(chapter);
  const nextChapter = getNextChapter(chapter);
  const ruleStyle = [styles.rule, {backgroundColor: colors.border}];
  return (
    <Column gap="xl" style={styles.footer}>
      <Row gap="sm" style={styles.ruleRow}>
        <View style={ruleStyle} />
        {isRead && (
          <>
            <Icon name="checkmark-circle" size={18} color="emerald" />
            <ThemedText variant="label" color="textSecondary">
              {t('reader.read')}
            </ThemedText>
            <View style={ruleStyle} />
          </>
        )}
      </Row>
      <Row gap="md" align="stretch" isWrapping>
        {previousChapter && (
          <Button
            label={formatChapter(previousChapter)}
            accessibleLabel={t('reader.previousChapter', {
              chapter: formatChapter(previousChapter),
            })}
            icon="arrow-back"
            variant="ghost"
            onPress={() => onOpenChapter(previousChapter)}
            style={styles.button}
          />
        )}
        {nextChapter && (
          <Button
            label={formatChapter(nextChapter)}
            accessibleLabel={t('reader.nextChapter', {
              chapter: formatChapter(nextChapter),
            })}
            icon="arrow-forward"
            variant="tinted"
            onPress={() => onOpenChapter(nextChapter)}
            style={styles.button}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {paddingTop: SPACING.xxl, paddingBottom: SPACING.md},
  arrow: {width: 40},
  chapterNumber: {fontFamily: FONTS.serif, fontSize: 48, lineHeight: 60},
  expand: {paddingTop: SPACING.xl, paddingBottom: SPACING.md},
  footer: {paddingVertical: SPACING.xxl},
  ruleRow: {minHeight: 20},
  rule: {flex: 1, height: 1},
  button: {flexGrow: 1, maxWidth: '100%'},
});
