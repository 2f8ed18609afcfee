import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';

export function playSelectionHaptic(): void {
  // On Android, selectionAsync runs the vibrator even with the system's touch feedback off.
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
