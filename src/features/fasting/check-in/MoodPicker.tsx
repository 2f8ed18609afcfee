import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {playSelectionHaptic} from '@/components/haptics';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {MOOD_APPEARANCE} from '../appearance';
import {MOODS, type Mood} from '../types';

const NARROW_WINDOW_WIDTH = 375;

interface MoodPickerProps {
  value: Mood | undefined;
  onChange(mood: Mood): void;
}

export function MoodPicker({value, onChange}: MoodPickerProps) {
  const {t} = useTranslation('fasting');
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  // Evens out the tiles' widths within one row, while large text can still widen and wrap them.
  const labelMinWidth = width < NARROW_WINDOW_WIDTH ? 43 : 54;
  return (
    <Row
      role="radiogroup"
      aria-label={t('checkIn.moodLabel')}
      isWrapping
      style={styles.group}>
      {MOODS.map(mood => {
        const {icon, tone} = MOOD_APPEARANCE[mood];
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            label={t(`moods.${mood}`)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(mood);
            }}
            style={[
              styles.option,
              {
                borderColor: colors[isSelected ? tone : 'border'],
                backgroundColor:
                  colors[isSelected ? (`${tone}Tint` as const) : 'surface'],
              },
            ]}>
            <Icon name={icon} size={26} color={tone} />
            <ThemedText
              variant="footnote"
              isCentered
              maxFontSizeMultiplier={1.6}
              style={{minWidth: labelMinWidth}}
              color={isSelected ? 'text' : 'textSecondary'}>
              {t(`moods.${mood}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.xs},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 1,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
