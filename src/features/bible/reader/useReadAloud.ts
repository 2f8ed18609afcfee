import {useFocusEffect} from 'expo-router';
import * as Speech from 'expo-speech';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useAudioFocus} from '@/services/audioFocus';

import type {Chapter} from '../text/chapter';

/** Speaks one verse at a time in `language`, until the chapter ends or the screen loses focus. */
export function useReadAloud(verses: Chapter['verses'], language: string) {
  const {t} = useTranslation('bible');
  const showToast = useToast();
  const [spokenVerse, setSpokenVerse] = useState<number | null>(null);
  const stopReading = useCallback(() => setSpokenVerse(null), []);
  const requestFocus = useAudioFocus(stopReading);
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  /** Skips the verses that the translation omits. */
  function speakFrom(firstVerse: number) {
    const next = verses.find(({verse, text}) => verse >= firstVerse && text);
    setSpokenVerse(next?.verse ?? null);
  }

  const handleDone = useEffectEvent(() => speakFrom((spokenVerse ?? 0) + 1));
  const handleError = useEffectEvent(() => {
    stopReading();
    showToast({message: t('speech.failed'), isError: true});
  });

  const spokenText = verses.find(({verse}) => verse === spokenVerse)?.text;
  useEffect(() => {
    if (!spokenText) return undefined;
    let isSpeaking = true;
    // The callbacks of an utterance that was stopped can arrive after the next one has started.
    function createCallback(handleEnd: () => void) {
      return () => {
        if (!isSpeaking) return;
        isSpeaking = false;
        handleEnd();
      };
    }
    Speech.speak(spokenText, {
      language,
      onDone: createCallback(() => handleDone()),
      onStopped: createCallback(stopReading),
      onError: createCallback(() => handleError()),
    });
    return () => {
      if (isSpeaking) void Speech.stop();
      isSpeaking = false;
    };
  }, [spokenVerse, spokenText, language, stopReading]);

  return {
    spokenVerse,
    stopReading,
    startReading(firstVerse: number) {
      requestFocus();
      speakFrom(firstVerse);
    },
  };
}
