import {useEffect, useState, type PropsWithChildren} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import Animated, {FadeInDown, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {THEMES} from '@/styles/themes';
import {
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_PADDING,
  SPACING,
} from '@/styles/tokens';
import {ThemeContext} from '@/styles/useTheme';

import type {Action} from './Banner';
import {Icon} from './Icon';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: Action;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 84;

/** `useToast()` returns a function that shows a toast in place of the current one. */
const [ToastContext, useToast] =
  createRequiredContext<(toast: ToastContent) => void>('ToastContext');

export {useToast};

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, showToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => showToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {toast && <Toast {...toast} onDismiss={() => showToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({
  message,
  isError,
  action,
  onDismiss,
}: ToastContent & {onDismiss(): void}) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={THEMES.dark}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={[
          styles.toast,
          !action && styles.passive,
          {marginBottom: insets.bottom + BOTTOM_OFFSET},
        ]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'rose' : 'emerald'}
        />
        <ThemedText variant="label" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <Touchable
            label={action.label}
            hitSlop={SPACING.lg}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}>
            <ThemedText variant="label" color="primary">
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: THEMES.dark.colors.primaryTint,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  passive: {pointerEvents: 'none'},
  message: {flex: 1},
});
