import {useTranslation} from 'react-i18next';

import {playSelectionHaptic} from '@/components/haptics';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';

import {Swatch} from '../reader/selection/Swatch';
import {HIGHLIGHT_PALETTE} from './highlightPalette';
import type {HighlightColor} from './markSchemas';

interface ColorFilterProps {
  colors: readonly HighlightColor[];
  selectedColors: readonly HighlightColor[];
  onChange(selectedColors: HighlightColor[]): void;
}

export function ColorFilter({
  colors,
  selectedColors,
  onChange,
}: ColorFilterProps) {
  const {t} = useTranslation('bible');
  return (
    <Row gap="md" isWrapping>
      <ThemedText variant="label" color="textSecondary">
        {t('marks.colorFilter.title')}
      </ThemedText>
      <Row gap="md">
        {colors.map(color => {
          const isSelected = selectedColors.includes(color);
          return (
            <Swatch
              key={color}
              role="checkbox"
              label={t('marks.colorFilter.option', {
                color: t(`marks.colors.${color}`),
              })}
              aria-checked={isSelected}
              fill={HIGHLIGHT_PALETTE[color].light}
              icon={isSelected ? 'checkmark' : undefined}
              iconColor="onHeaderButton"
              onPress={() => {
                playSelectionHaptic();
                onChange(
                  isSelected
                    ? selectedColors.filter(otherColor => otherColor !== color)
                    : [...selectedColors, color],
                );
              }}
            />
          );
        })}
      </Row>
    </Row>
  );
}
