import {setAudioModeAsync} from 'expo-audio';

/**
 * Lets the app's audio, including speech, play with the iOS silent switch on and the screen locked.
 * `doNotMix` makes the system pause playback for a call, and lock-screen controls require it.
 */
export function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}
