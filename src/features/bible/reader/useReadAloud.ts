import {useFocusEffect} from 'expo-router';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useAudioFocus} from '@/services/audioFocus';

import type {Chapter} from '../text/chapter';
import {speakVerses} from './speakVerses';

/** Speaks `chapter` in `language` until it ends or changes, or the screen loses focus. */
export function useReadAloud(chapter: Chapter | null, language: string) {
  const {t} = useTranslation('bible');
  const showToast = useToast();
  const [spokenVerse, setSpokenVerse] = useState<number | null>(null);
  const cancelSpeech = useRef<() => void>(null);
  const stopReading = useCallback(() => {
    cancelSpeech.current?.();
    cancelSpeech.current = null;
    setSpokenVerse(null);
  }, []);
  const requestFocus = useAudioFocus(stopReading);
  useFocusEffect(useCallback(() => stopReading, [stopReading]));
  useEffect(() => stopReading, [chapter, stopReading]);

  /** Skips the verses that the translation omits. */
  function startReading(firstVerse: number) {
    stopReading();
    const verses = chapter?.verses.filter(
      ({verse, text}) => verse >= firstVerse && text,
    );
    if (!verses?.[0]) return;
    requestFocus();
    setSpokenVerse(verses[0].verse);
    cancelSpeech.current = speakVerses(verses, language, {
      onVerseStart: setSpokenVerse,
      onEnd: stopReading,
      onError: () => {
        stopReading();
        showToast({message: t('speech.failed'), isError: true});
      },
    });
  }

  return {spokenVerse, startReading, stopReading};
}
