import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ChipGroup} from '@/components/Chip';
import {playSelectionHaptic} from '@/components/haptics';
import {Column, Row} from '@/components/Layout';
import {SwitchRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {useSetting} from '@/services/storage';
import {RADIUS, SPACING} from '@/styles/tokens';
import {FONTS} from '@/styles/typography';
import {useTheme} from '@/styles/useTheme';

import {useChapter} from '../../text/useChapter';
import {BUNDLED_TRANSLATION} from '../../translations/translation';
import {BlockText} from '../typesetting/BlockText';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  READER_PREFERENCES_SETTING,
  readerPreferencesSchema,
  type ReaderPreferences,
} from './readerPreferences';
import {getReaderTheme} from './readerThemes';
import {useReaderAppearance} from './useReaderAppearance';

/** It has both narration and words of Jesus. */
const PREVIEW_VERSE = {book: 'John', chapter: 14, verse: 6} as const;
const OPTIONS = readerPreferencesSchema.shape;

/** Its height is fixed, so that the controls stay under the finger as the text grows. */
function Preview() {
  const appearance = useReaderAppearance();
  const {colors} = appearance.theme;
  const {data} = useChapter(BUNDLED_TRANSLATION.id, PREVIEW_VERSE);
  const runs = (data?.status === 'ready' ? data.value.blocks : [])
    .flatMap(block => ('runs' in block ? block.runs : []))
    .filter(run => run.verse === PREVIEW_VERSE.verse);
  return (
    <View
      style={[
        styles.preview,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}>
      <BlockText
        block={{type: 'paragraph', runs}}
        typesetting={{...appearance, getVerseState: () => ({})}}
      />
    </View>
  );
}

function Field({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <ThemedText variant="label" color="textSecondary">
        {label}
      </ThemedText>
      <View style={styles.fieldControl}>{children}</View>
    </Row>
  );
}

interface ThemePickerProps {
  value: ReaderPreferences['theme'];
  onChange(theme: ReaderPreferences['theme']): void;
}

function ThemePicker({value, onChange}: ThemePickerProps) {
  const {t} = useTranslation('bible');
  const {colors, scheme} = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('preferences.theme')} gap="sm">
      {OPTIONS.theme.options.map(name => {
        const themeColors = getReaderTheme(name, scheme).colors;
        const textProps = {
          isCentered: true,
          maxFontSizeMultiplier: 1.2,
        };
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`preferences.themes.${name}`)}
            aria-checked={name === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(name);
            }}
            style={[
              styles.themeTile,
              {
                backgroundColor: themeColors.background,
                borderColor: name === value ? colors.primary : colors.border,
              },
            ]}>
            <ThemedText
              {...textProps}
              variant="subheading"
              style={{fontFamily: FONTS.serif, color: themeColors.text}}>
              {t('preferences.specimen')}
            </ThemedText>
            <ThemedText
              {...textProps}
              variant="footnote"
              style={{color: themeColors.textSecondary}}>
              {t(`preferences.themes.${name}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

function PreferenceControls() {
  const {t} = useTranslation('bible');
  const [preferences, savePreferences] = useSetting(READER_PREFERENCES_SETTING);
  const {fontSize} = preferences;

  function updatePreferences(change: Partial<ReaderPreferences>) {
    savePreferences({...preferences, ...change});
  }

  return (
    <Column gap="md">
      <ThemePicker
        value={preferences.theme}
        onChange={theme => updatePreferences({theme})}
      />
      <Field label={t('preferences.size')}>
        <Row gap="sm">
          <IconButton
            label={t('preferences.smaller')}
            icon="remove-circle-outline"
            color="primary"
            isDisabled={fontSize <= MIN_FONT_SIZE}
            onPress={() => updatePreferences({fontSize: fontSize - 1})}
          />
          <ThemedText variant="bodyStrong" aria-live="polite" isTabular>
            {fontSize}
          </ThemedText>
          <IconButton
            label={t('preferences.larger')}
            icon="add-circle-outline"
            color="primary"
            isDisabled={fontSize >= MAX_FONT_SIZE}
            onPress={() => updatePreferences({fontSize: fontSize + 1})}
          />
        </Row>
      </Field>
      <Field label={t('preferences.font')}>
        <ChipGroup
          label={t('preferences.font')}
          options={OPTIONS.font.options.map(value => ({
            value,
            label: t(`preferences.fonts.${value}`),
          }))}
          value={preferences.font}
          onChange={font => updatePreferences({font})}
        />
      </Field>
      <Field label={t('preferences.lineSpacing')}>
        <ChipGroup
          label={t('preferences.lineSpacing')}
          options={OPTIONS.lineSpacing.options.map(value => ({
            value,
            label: t(`preferences.lineSpacings.${value}`),
          }))}
          value={preferences.lineSpacing}
          onChange={lineSpacing => updatePreferences({lineSpacing})}
        />
      </Field>
      <Field label={t('preferences.speechSpeed')}>
        <ChipGroup
          label={t('preferences.speechSpeed')}
          options={OPTIONS.speechSpeed.unwrap().options.map(value => ({
            value,
            label: t(`preferences.speechSpeeds.${value}`),
          }))}
          value={preferences.speechSpeed}
          onChange={speechSpeed => updatePreferences({speechSpeed})}
        />
      </Field>
      <RowGroup>
        <SwitchRow
          title={t('preferences.redLetters')}
          value={preferences.hasRedLetters}
          onChange={hasRedLetters => updatePreferences({hasRedLetters})}
        />
        <SwitchRow
          title={t('preferences.keepAwake')}
          value={preferences.shouldKeepAwake}
          onChange={shouldKeepAwake => updatePreferences({shouldKeepAwake})}
        />
      </RowGroup>
    </Column>
  );
}

export function PreferencesSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('bible');
  return (
    <Sheet title={t('preferences.title')} onClose={onClose}>
      <Preview />
      <PreferenceControls />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 150,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  fieldControl: {maxWidth: '100%'},
  themeTile: {
    flex: 1,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
