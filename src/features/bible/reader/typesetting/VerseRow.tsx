import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';

import {Touchable} from '@/components/Touchable';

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

/** Marks the verses of the opened passage with a rule in the margin. */
function PassageRule({row, typesetting}: VerseRowProps) {
  const {preferences, theme, getVerseState} = typesetting;
  const extents = row.extents.filter(
    extent => getVerseState(extent.verse).isInPassage,
  );
  const [first] = extents;
  const last = extents.at(-1);
  if (!first || !last) {
    return null;
  }
  const halfLine = getLineHeight(preferences) / 2;
  const continuesRule =
    !first.isVerseStart || getVerseState(first.verse - 1).isInPassage;
  // The rule covers the whole line in which a verse starts or ends, and the gap between two rows.
  const extendsUp =
    first.startFraction > 0 || (continuesRule && row.hasSpaceAbove);
  return (
    <View
      style={[
        styles.passageRule,
        getExtentStyle(first.startFraction, last.endFraction),
        {backgroundColor: theme.colors.primary},
        extendsUp && {marginTop: -halfLine},
        last.endFraction < 1 && {marginBottom: -halfLine},
      ]}
    />
  );
}

/** A tap or a spoken verse renders only the rows whose verses changed state. */
function arePropsEqual(previous: VerseRowProps, next: VerseRowProps): boolean {
  return (
    previous.row === next.row &&
    previous.language === next.language &&
    previous.typesetting.preferences === next.typesetting.preferences &&
    previous.typesetting.theme === next.typesetting.theme &&
    next.row.extents.every(({verse}) =>
      shallow(
        previous.typesetting.getVerseState(verse),
        next.typesetting.getVerseState(verse),
      ),
    )
  );
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps) {
  const {row, typesetting} = props;
  const halfLine = getLineHeight(typesetting.preferences) / 2;
  return (
    <View style={row.hasSpaceAbove && {marginTop: halfLine}}>
      {row.extents
        .filter(extent => extent.isVerseStart)
        .map(extent => (
          <VerseControl key={extent.verse} extent={extent} {...props} />
        ))}
      <PassageRule {...props} />
      <View aria-hidden style={styles.text}>
        {row.blocks.map((block, index) => (
          <BlockText key={index} block={block} typesetting={typesetting} />
        ))}
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  control: {position: 'absolute', left: 0, right: 0},
  passageRule: {
    position: 'absolute',
    left: -13,
    width: 3,
    opacity: 0.55,
  },
  text: {pointerEvents: 'box-none'},
});
