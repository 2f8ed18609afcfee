import type {ReactNode} from 'react';

import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

interface HeaderPillProps {
  /** The accessible name. */
  label: string;
  text: ReactNode;
  icon?: ReactNode;
  onPress(): void;
}

/** A ScreenHeader action whose text grows only as much as the title beside it. */
export function HeaderPill({label, text, icon, onPress}: HeaderPillProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={styles.pill}>
      {icon}
      <ThemedText
        variant="bodyStrong"
        color="onHeader"
        isTabular
        maxFontSizeMultiplier={1.15}>
        {text}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    minHeight: 40,
    minWidth: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
}));
