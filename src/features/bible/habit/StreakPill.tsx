import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/Icon';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {useCurrentStreak} from './useChapterReads';

/** For the `actions` of a ScreenHeader. */
export function StreakPill() {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const styles = useStyles();
  const {data: dayCount} = useCurrentStreak();
  return (
    <Touchable
      label={dayCount === undefined ? t('title') : t('pill', {count: dayCount})}
      hitSlop={SPACING.xs}
      onPress={() => router.push('/streak')}
      style={styles.pill}>
      <Icon
        name={dayCount ? 'flame' : 'flame-outline'}
        size={18}
        color={dayCount ? 'ringProgress' : 'onHeaderSecondary'}
      />
      <ThemedText
        variant="bodyStrong"
        color="onHeader"
        isTabular
        maxFontSizeMultiplier={1.3}>
        {dayCount}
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
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
}));
