import * as Speech from 'expo-speech';

import {enablePlaybackMode} from '@/services/audioMode';

import type {Chapter} from '../text/chapter';

interface SpeechListeners {
  onVerseStart(verse: number): void;
  /** Called after the last verse, or when the system stops the speech. */
  onEnd(): void;
  onError(): void;
}

/**
 * Queues all `verses` in the native synthesizer, which then needs no JavaScript to continue while
 * the screen is locked. Returns a function that stops the speech and every later listener call.
 */
export function speakVerses(
  verses: Chapter['verses'],
  voiceOptions: Pick<Speech.SpeechOptions, 'language' | 'rate'>,
  {onVerseStart, onEnd, onError}: SpeechListeners,
): () => void {
  let isCancelled = false;

  // The callbacks of a stopped utterance can arrive after another call has queued its verses.
  function createCallback(callback: () => void) {
    return () => {
      if (!isCancelled) callback();
    };
  }

  function enqueueVerses() {
    for (const [index, {verse, text}] of verses.entries()) {
      Speech.speak(text, {
        ...voiceOptions,
        onStart: createCallback(() => onVerseStart(verse)),
        onDone: index === verses.length - 1 ? createCallback(onEnd) : undefined,
        onStopped: createCallback(onEnd),
        onError: createCallback(onError),
      });
    }
  }

  enablePlaybackMode()
    .then(createCallback(enqueueVerses))
    .catch(createCallback(onError));

  return () => {
    isCancelled = true;
    void Speech.stop();
  };
}
