import {Stack} from 'expo-router';

import {useTheme} from '@/styles/useTheme';

/** The root stack, and the stack inside each tab. Screens draw their own headers. */
export function StackLayout() {
  const {colors} = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: {backgroundColor: colors.background},
      }}
    />
  );
}
