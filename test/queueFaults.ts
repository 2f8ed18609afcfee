import AsyncStorage from '@react-native-async-storage/async-storage';

export const SAVE_FAILED_TEXT = /^That could not be saved/;

/** Fails the next write of AsyncStorage. Go offline first, or a background write can take the failure. */
export function failNextQueueWrite() {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('database or disk is full'));
}
