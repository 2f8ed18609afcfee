import {Stack} from 'expo-router';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '@/styles/useTheme';

/** The root stack, and the stack inside each tab. Screens draw their own headers. */
export function StackLayout() {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: {backgroundColor: colors.background},
      }}
    />
  );
}
