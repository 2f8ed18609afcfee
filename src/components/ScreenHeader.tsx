import {LinearGradient} from 'expo-linear-gradient';
import {router} from 'expo-router';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_COLUMN, RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {IconButton} from './Button';
import {IconTile, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {MountainBackdrop} from './MountainBackdrop';
import {ThemedText} from './ThemedText';

/** Goes to Home when a link or a notification opened the first screen of the history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface HeaderGradientProps extends PropsWithChildren {
  /** Draws the mountain backdrop at this height. */
  mountainHeight?: number;
  style?: StyleProp<ViewStyle>;
}

/** The brand's gradient, for a header or a full-screen moment. Use the `onHeader` colors on it. */
export function HeaderGradient({
  mountainHeight,
  style,
  children,
}: HeaderGradientProps) {
  const {headerGradient} = useTheme();
  return (
    <LinearGradient
      colors={headerGradient}
      start={{x: 0.3, y: 0}}
      end={{x: 0.8, y: 1}}
      style={style}>
      {mountainHeight !== undefined && (
        <MountainBackdrop height={mountainHeight} />
      )}
      {children}
    </LinearGradient>
  );
}

interface ScreenHeaderProps extends PropsWithChildren {
  title: ReactNode;
  /** A small line above the title. */
  eyebrow?: ReactNode;
  /** The tile of a tab's first screen. */
  icon?: IconName;
  hasBackButton?: boolean;
  /** IconButtons of the `header` variant. */
  actions?: ReactNode;
  /** `compact` suits a long title; `centered` suits a header whose children are the subject. */
  titleStyle?: 'large' | 'compact' | 'centered';
  mountainHeight?: number;
}

const TITLE_VARIANTS = {
  large: 'title',
  compact: 'heading',
  centered: 'bodyStrong',
} as const;

export function ScreenHeader({
  title,
  eyebrow,
  icon,
  hasBackButton,
  actions,
  titleStyle = 'large',
  mountainHeight,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentered = titleStyle === 'centered';
  return (
    <HeaderGradient
      mountainHeight={mountainHeight}
      style={[styles.header, {paddingTop: insets.top + SPACING.md}]}>
      <Column gap="lg" style={styles.content}>
        <Row gap="md" style={styles.titleRow}>
          {hasBackButton && (
            <IconButton
              label={t('back')}
              icon="chevron-back"
              variant="header"
              onPress={navigateBack}
            />
          )}
          {icon && <IconTile name={icon} tone="header" size={48} />}
          <Column isFlexible>
            {!!eyebrow && (
              <ThemedText
                variant="label"
                color="onHeaderSecondary"
                isCentered={isCentered}
                maxFontSizeMultiplier={1.3}>
                {eyebrow}
              </ThemedText>
            )}
            <ThemedText
              role="heading"
              variant={TITLE_VARIANTS[titleStyle]}
              color="onHeader"
              isCentered={isCentered}
              maxFontSizeMultiplier={1.15}>
              {title}
            </ThemedText>
          </Column>
          {(!!actions || isCentered) && (
            <Row gap="sm" style={styles.actions}>
              {actions}
            </Row>
          )}
        </Row>
        {children}
      </Column>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING},
  titleRow: {minHeight: 48},
  // As wide as the back button, which keeps a centered title centered.
  actions: {minWidth: 40},
});
