import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';

import {playSelectionHaptic} from './haptics';

test("a selection uses the platform's own touch feedback", () => {
  playSelectionHaptic();

  expect(
    Platform.select({
      ios: Haptics.selectionAsync,
      android: Haptics.performAndroidHapticsAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});
