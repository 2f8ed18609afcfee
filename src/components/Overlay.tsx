import {Portal, PortalHost, PortalProvider} from '@gorhom/portal';
import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {MOTION_DURATION_MS} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {useAnnouncement} from './useAnnouncement';

const HOST_NAME = 'overlays';

/** The open overlays, bottom first. Screen readers reach only the last one. */
const [OverlayIdsContext, useOverlayIds] =
  createRequiredContext<[string[], Dispatch<SetStateAction<string[]>>]>(
    'OverlayIdsContext',
  );

export function OverlayProvider({children}: PropsWithChildren) {
  const overlayIdsState = useState<string[]>([]);
  return (
    <OverlayIdsContext value={overlayIdsState}>
      <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
    </OverlayIdsContext>
  );
}

/**
 * Draws every Overlay above `children`. Overlays are plain views, not native modals, since iOS
 * refuses to present a modal or a share sheet while another modal is closing.
 */
export function OverlayHost({children}: PropsWithChildren) {
  const [overlayIds] = useOverlayIds();
  return (
    <>
      <View
        style={{flex: 1}}
        collapsable={false}
        aria-hidden={overlayIds.length > 0}>
        {children}
      </View>
      <PortalHost name={HOST_NAME} />
    </>
  );
}

/** Calls `onBack` for Android's back button instead of leaving the screen, while `isEnabled`. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

interface OverlayProps extends PropsWithChildren {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/** `children` render at the OverlayHost, so they read only the contexts above it. */
export function Overlay({role, label, onRequestClose, children}: OverlayProps) {
  const {colors} = useTheme();
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useOverlayIds();
  useBackButton(onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  // A screen reader announces a native modal by itself, but not a plain view.
  useAnnouncement(label);

  return (
    <Portal hostName={HOST_NAME}>
      <Animated.View
        // PortalHost adds no keys, so one overlay would take over the state of another.
        key={overlayId}
        role={role}
        aria-hidden={overlayIds.slice(0, -1).includes(overlayId)}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}
