import {useFocusEffect} from 'expo-router';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useAudioFocus} from '@/services/audioFocus';
import {useSetting} from '@/services/storage';

import type {Chapter} from '../text/chapter';
import {
  READER_PREFERENCES_SETTING,
  SPEECH_RATES,
} from './preferences/readerPreferences';
import {speakVerses} from './speakVerses';

/** Speaks `chapter` in `language` until it ends or changes, or the screen loses focus. */
export function useReadAloud(chapter: Chapter | null, language: string) {
  const {t} = useTranslation('bible');
  const showToast = useToast();
  const [{speechSpeed}] = useSetting(READER_PREFERENCES_SETTING);
  const rate = SPEECH_RATES[speechSpeed];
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
  function listVersesFrom(firstVerse: number) {
    return (chapter?.verses ?? []).filter(
      ({verse, text}) => verse >= firstVerse && text,
    );
  }

  function replaceSpeech(verses: Chapter['verses']) {
    cancelSpeech.current?.();
    cancelSpeech.current = speakVerses(
      verses,
      {language, rate},
      {
        onVerseStart: setSpokenVerse,
        onEnd: stopReading,
        onError: () => {
          stopReading();
          showToast({message: t('speech.failed'), isError: true});
        },
      },
    );
  }

  function startReading(firstVerse: number) {
    stopReading();
    const verses = listVersesFrom(firstVerse);
    if (!verses[0]) return;
    requestFocus();
    setSpokenVerse(verses[0].verse);
    replaceSpeech(verses);
  }

  // A queued utterance keeps its rate, so a new rate needs a new queue.
  const restartSpokenVerse = useEffectEvent(() => {
    if (spokenVerse !== null) replaceSpeech(listVersesFrom(spokenVerse));
  });
  useEffect(() => restartSpokenVerse(), [rate]);

  return {spokenVerse, startReading, stopReading};
}
