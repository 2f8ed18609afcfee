import type {BottomTabBarProps} from 'expo-router/js-tabs';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {playSelectionHaptic} from '@/components/haptics';
import {Icon} from '@/components/Icon';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {
  CONTENT_COLUMN,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

export const TABS = [
  {routeName: 'index', labelKey: 'tabs.home', icon: 'home'},
  {routeName: 'plans', labelKey: 'tabs.plans', icon: 'compass'},
  {routeName: 'bible', labelKey: 'tabs.bible', icon: 'book'},
  {routeName: 'journal', labelKey: 'tabs.journal', icon: 'create'},
  {routeName: 'community', labelKey: 'tabs.community', icon: 'people'},
] as const;

/** It takes its own space below the screens, so neither it nor `children` covers any content. */
export function TabBar({
  state,
  navigation,
  insets,
  children,
}: PropsWithChildren<BottomTabBarProps>) {
  const {t} = useTranslation();
  const styles = useStyles();

  function renderTab({routeName, labelKey, icon}: (typeof TABS)[number]) {
    const route = state.routes.find(({name}) => name === routeName);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'primary' : 'textTertiary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        label={t(labelKey)}
        aria-selected={isSelected}
        onPress={() => {
          playSelectionHaptic();
          // The selected tab's stack returns to its first screen on this event.
          navigation.emit({
            type: 'tabPress',
            target: route?.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(routeName);
          }
        }}
        style={styles.tab}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
        <ThemedText
          variant="footnote"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}>
          {t(labelKey)}
        </ThemedText>
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      {children}
      <View
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, SPACING.sm)},
        ]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(renderTab)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {backgroundColor: colors.background},
  bar: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  tabs: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 56,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: {fontSize: 11, letterSpacing: -0.2},
}));
