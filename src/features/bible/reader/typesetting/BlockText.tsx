import {StyleSheet, View} from 'react-native';

import {ThemedText, type ThemedTextProps} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';
import {MAX_SCALED_FONT_SIZE} from '@/styles/typography';

import type {TextBlock} from '../../text/chapter';
import {getLineHeight, READER_FONTS} from '../preferences/readerPreferences';
import {splitWords, type HeadingBlock} from './chapterRows';
import {
  FootnoteMarker,
  RunSpan,
  VerseNumber,
  type Typesetting,
} from './RunSpan';

const GUTTER_WIDTH = 22;
const POETRY_INDENT = 15;

interface BlockProps<Block> {
  block: Block;
  typesetting: Typesetting;
}

function ScriptureText({
  typesetting: {preferences},
  style,
  ...textProps
}: ThemedTextProps & {typesetting: Typesetting}) {
  return (
    <ThemedText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / preferences.fontSize}
      {...textProps}
      style={[
        {
          fontFamily: READER_FONTS[preferences.font].regular,
          fontSize: preferences.fontSize,
          lineHeight: getLineHeight(preferences),
        },
        style,
      ]}
    />
  );
}

/**
 * Text has no first-line indent, so each word is a flex item. The first item is a gutter for the
 * verse number, which is pulled into the padding that indents the wrapped lines.
 */
function PoetryLine({
  block: {indent, runs},
  typesetting,
}: BlockProps<Extract<TextBlock, {type: 'poetry'}>>) {
  const wrappedIndent = GUTTER_WIDTH + Math.max(2, indent + 1) * POETRY_INDENT;
  const [firstRun] = runs;
  const words = splitWords(
    runs.map(run => (run === firstRun ? {...run, isVerseStart: false} : run)),
  );
  return (
    <View style={[styles.poetryLine, {paddingLeft: wrappedIndent}]}>
      <ScriptureText
        typesetting={typesetting}
        style={{
          marginLeft: -wrappedIndent,
          minWidth: GUTTER_WIDTH + indent * POETRY_INDENT,
        }}>
        {firstRun?.isVerseStart && (
          <VerseNumber verse={firstRun.verse} typesetting={typesetting} />
        )}
      </ScriptureText>
      {words.map((wordRuns, wordIndex) => (
        <ScriptureText key={wordIndex} typesetting={typesetting}>
          {wordRuns.map((run, runIndex) => (
            <RunSpan
              key={runIndex}
              // A phone may leave a trailing space out of a Text's width, but never a no-break space.
              run={{...run, text: run.text.replaceAll(' ', '\u00a0')}}
              typesetting={typesetting}
            />
          ))}
        </ScriptureText>
      ))}
    </View>
  );
}

export function BlockText({block, typesetting}: BlockProps<TextBlock>) {
  if (block.type === 'poetry') {
    return <PoetryLine block={block} typesetting={typesetting} />;
  }
  const {italic} = READER_FONTS[typesetting.preferences.font];
  return (
    <ScriptureText
      typesetting={typesetting}
      style={
        block.type === 'selah' && {fontFamily: italic, textAlign: 'right'}
      }>
      {block.runs.map((run, runIndex) => (
        <RunSpan key={runIndex} run={run} typesetting={typesetting} />
      ))}
    </ScriptureText>
  );
}

export function HeadingText({block, typesetting}: BlockProps<HeadingBlock>) {
  const {preferences} = typesetting;
  const marker = block.footnotes.length > 0 && (
    <FootnoteMarker verse={block.verse} typesetting={typesetting} />
  );
  if (block.kind === 'section' || block.kind === 'speaker') {
    return (
      <ThemedText
        role="heading"
        variant="overline"
        color="textTertiary"
        isCentered={block.kind === 'section'}
        style={styles.sectionHeading}>
        {block.text}
        {marker}
      </ThemedText>
    );
  }
  return (
    <ScriptureText
      typesetting={typesetting}
      color="textSecondary"
      isCentered
      style={[
        styles.title,
        {
          fontFamily: READER_FONTS[preferences.font].italic,
          fontSize: preferences.fontSize * 0.85,
          lineHeight: getLineHeight(preferences) * 0.8,
        },
      ]}>
      {block.text}
      {marker}
    </ScriptureText>
  );
}

const styles = StyleSheet.create({
  poetryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Poetry wraps sooner than prose, so it takes part of the right margin.
    marginRight: -SPACING.md,
    pointerEvents: 'box-none',
  },
  sectionHeading: {paddingTop: SPACING.xxl, paddingBottom: SPACING.sm},
  title: {paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
});
