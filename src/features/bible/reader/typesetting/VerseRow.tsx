import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '@/components/Touchable';
import {RADIUS} from '@/styles/tokens';

import type {Chapter} from '../../text/chapter';
import {getLineHeight} from '../preferences/readerPreferences';
import {BlockText} from './BlockText';
import type {TextRow, VerseExtent} from './chapterRows';
import type {Typesetting} from './RunSpan';

function getExtentStyle(startFraction: number, endFraction: number) {
  return {
    top: `${startFraction * 100}%`,
    bottom: `${(1 - endFraction) * 100}%`,
  } as const;
}

interface VerseRowProps {
  row: TextRow;
  chapter: Chapter;
  language: string;
  typesetting: Typesetting;
}

/** Screen readers cannot focus a nested Text, so each verse has a control of its own behind the text. */
function VerseControl({
  extent: {verse, startFraction, endFraction},
  row,
  chapter,
  language,
  typesetting,
}: VerseRowProps & {extent: VerseExtent}) {
  const {t} = useTranslation('bible');
  const {highlight, hasBookmark, isSelected} = typesetting.getVerseState(verse);
  const omissionNote = row.blocks
    .flatMap(block => block.runs)
    .find(run => run.verse === verse)
    ?.footnotes.join(' ');
  const text =
    chapter.verses.find(item => item.verse === verse)?.text ||
    omissionNote ||
    t('reader.omitted');
  const label = [
    t('reader.verseLabel', {verse, text}),
    highlight &&
      t('reader.highlighted', {color: t(`marks.colors.${highlight}`)}),
    hasBookmark && t('reader.bookmarked'),
  ];
  return (
    <Touchable
      role="checkbox"
      label={label.filter(Boolean).join(' ')}
      accessibilityLanguage={language}
      aria-checked={!!isSelected}
      onPress={() => typesetting.onPressVerse?.(verse)}
      onAccessibilityTap={() => typesetting.onPressVerse?.(verse)}
      style={[styles.control, getExtentStyle(startFraction, endFraction)]}
    />
  );
}

export function VerseRow(props: VerseRowProps) {
  const {row, typesetting} = props;
  const {preferences, theme, getVerseState} = typesetting;
  const passageExtents = row.extents.filter(
    extent => getVerseState(extent.verse).isInPassage,
  );
  const passageStart = passageExtents[0];
  const passageEnd = passageExtents.at(-1);
  const paddingTop = row.hasSpaceAbove ? getLineHeight(preferences) / 2 : 0;
  return (
    <View style={{paddingTop}}>
      <View>
        {row.extents
          .filter(extent => extent.isVerseStart)
          .map(extent => (
            <VerseControl key={extent.verse} extent={extent} {...props} />
          ))}
        {passageStart && passageEnd && (
          <View
            style={[
              styles.passageRule,
              getExtentStyle(
                passageStart.startFraction,
                passageEnd.endFraction,
              ),
              {backgroundColor: theme.colors.primary},
            ]}
          />
        )}
        <View aria-hidden style={styles.text}>
          {row.blocks.map((block, index) => (
            <BlockText key={index} block={block} typesetting={typesetting} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {position: 'absolute', left: 0, right: 0, minHeight: 8},
  passageRule: {
    position: 'absolute',
    left: -13,
    width: 3,
    borderRadius: RADIUS.pill,
    opacity: 0.55,
  },
  text: {pointerEvents: 'box-none'},
});
