import {useTranslation} from 'react-i18next';
import type {TextStyle} from 'react-native';

import {Icon} from '@/components/Icon';
import {TextSpan} from '@/components/ThemedText';
import {FONTS} from '@/styles/typography';

import {HIGHLIGHT_PALETTE} from '../../marks/highlightPalette';
import type {HighlightColor} from '../../marks/markSchemas';
import type {TextRun} from '../../text/chapter';
import {READER_FONTS} from '../preferences/readerPreferences';
import type {ReaderAppearance} from '../preferences/useReaderAppearance';

export interface VerseState {
  highlight?: HighlightColor;
  hasBookmark?: boolean;
  isSelected?: boolean;
  isSpoken?: boolean;
  isInPassage?: boolean;
}

export interface Typesetting extends ReaderAppearance {
  getVerseState(verse: number): VerseState;
  onPressVerse?(verse: number): void;
  onPressFootnote?(verse: number): void;
}

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NARROW_NO_BREAK_SPACE = '\u202f';

/** Text has no vertical alignment on a phone, so numbers use Inter's superscript glyphs. Lora lacks most. */
function formatVerseNumber(verse: number): string {
  const digits = [...String(verse)].map(
    digit => SUPERSCRIPT_DIGITS[Number(digit)],
  );
  return digits.join('') + NARROW_NO_BREAK_SPACE;
}

function getRunStyle(
  run: TextRun,
  {highlight, isSelected, isSpoken}: VerseState,
  {preferences, theme}: ReaderAppearance,
): TextStyle {
  const {colors, scheme} = theme;
  // Red text has too little contrast on a highlight.
  const isRed = run.isWordsOfJesus && preferences.hasRedLetters && !highlight;
  const color = isRed ? theme.wordsOfJesus : colors.text;
  return {
    color,
    ...(run.isSupplied && {fontFamily: READER_FONTS[preferences.font].italic}),
    ...(run.isOmitted && {
      fontFamily: READER_FONTS[preferences.font].italic,
      fontSize: preferences.fontSize * 0.85,
      color: colors.textSecondary,
    }),
    ...(highlight && {backgroundColor: HIGHLIGHT_PALETTE[highlight][scheme]}),
    ...((isSpoken || (isSelected && !highlight)) && {
      backgroundColor: colors.primaryTint,
    }),
    ...(isSelected && {
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
      textDecorationColor: color,
    }),
  };
}

interface PartProps {
  verse: number;
  typesetting: Typesetting;
}

export function VerseNumber({verse, typesetting}: PartProps) {
  const {preferences, theme, getVerseState} = typesetting;
  const {hasBookmark, isInPassage} = getVerseState(verse);
  return (
    <TextSpan
      style={{
        fontFamily: FONTS.semibold,
        fontSize: preferences.fontSize * 0.95,
        color: theme.colors[isInPassage ? 'primary' : 'textTertiary'],
      }}>
      {hasBookmark && (
        <Icon
          name="bookmark"
          size={preferences.fontSize * 0.7}
          color="primary"
        />
      )}
      {formatVerseNumber(verse)}
    </TextSpan>
  );
}

export function FootnoteMarker({verse, typesetting}: PartProps) {
  return (
    <TextSpan
      suppressHighlighting
      onPress={() => typesetting.onPressFootnote?.(verse)}
      style={{
        fontFamily: FONTS.regular,
        color: typesetting.theme.colors.primary,
      }}>
      *
    </TextSpan>
  );
}

function OmissionNote({footnotes}: Pick<TextRun, 'footnotes'>) {
  const {t} = useTranslation('bible');
  return `[${footnotes.join(' ') || t('reader.omitted')}]`;
}

interface RunSpanProps {
  run: TextRun;
  typesetting: Typesetting;
}

/** A run with its verse number and footnote marker, for use inside a Text. */
export function RunSpan({run, typesetting}: RunSpanProps) {
  const {verse, footnotes} = run;
  const {getVerseState, onPressVerse} = typesetting;
  return (
    <>
      {run.isVerseStart && (
        <VerseNumber verse={verse} typesetting={typesetting} />
      )}
      <TextSpan
        suppressHighlighting
        onPress={onPressVerse && (() => onPressVerse(verse))}
        style={getRunStyle(run, getVerseState(verse), typesetting)}>
        {run.isOmitted && <OmissionNote footnotes={footnotes} />}
        {run.text}
      </TextSpan>
      {footnotes.length > 0 && !run.isOmitted && (
        <FootnoteMarker verse={verse} typesetting={typesetting} />
      )}
    </>
  );
}
