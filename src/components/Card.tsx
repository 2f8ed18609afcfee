import {Children, Fragment, type PropsWithChildren} from 'react';
import {View, type ViewProps} from 'react-native';

import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** `label` replaces the card's text for screen readers, so it must say what the card shows. */
export function PressableCard({style, ...touchableProps}: TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.card, styles.padded, style]}
    />
  );
}

/** A card of ListRow or SwitchRow children, with a divider between them. */
export function RowGroup({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  padded: {padding: SPACING.lg, gap: SPACING.sm},
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
