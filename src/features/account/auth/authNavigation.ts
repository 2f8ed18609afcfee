import {useFocusEffect, useLocalSearchParams} from 'expo-router';
import {useCallback} from 'react';
import {z} from 'zod';

import {navigateBack} from '@/components/ScreenHeader';

import {useAccount} from '../useAccount';

/** Returns the address that the user typed on the previous account screen, or an empty string. */
export function useEmailParam(): string {
  return z.string().catch('').parse(useLocalSearchParams().email);
}

/** Sign-in and sign-up replace each other, so one step back is the screen that opened either. */
export function useReturnWhenSignedIn(): void {
  const isSignedIn = useAccount() !== null;
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        navigateBack();
      }
    }, [isSignedIn]),
  );
}
