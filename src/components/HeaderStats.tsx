import {createThemedStyles} from '@/styles/useTheme';

import {Column, Row} from './Layout';
import {ThemedText} from './ThemedText';

/** Two or three figures side by side in a ScreenHeader. */
export function HeaderStats({
  stats,
}: {
  stats: readonly {value: string; label: string}[];
}) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {stats.map(({value, label}, index) => (
        <Column
          key={label}
          accessible
          isFlexible
          style={[styles.stat, index > 0 && styles.dividedStat]}>
          <ThemedText
            variant="heading"
            color="onHeader"
            isCentered
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}>
            {value}
          </ThemedText>
          <ThemedText
            variant="footnote"
            color="onHeaderSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}>
            {label}
          </ThemedText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  stat: {paddingHorizontal: 4},
  dividedStat: {borderLeftWidth: 1, borderLeftColor: colors.headerControl},
}));
