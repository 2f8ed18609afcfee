import {useEffect, useEffectEvent, useId} from 'react';

const focusListeners = new Set<(ownerId: string) => void>();

/**
 * Keeps the app's sources of sound from playing over each other. Call the returned function
 * before playing: it runs `onFocusLost` of every other caller of this hook.
 */
export function useAudioFocus(onFocusLost: () => void): () => void {
  const sourceId = useId();
  const handleFocusLost = useEffectEvent(onFocusLost);

  useEffect(() => {
    function handleFocusChange(ownerId: string) {
      if (ownerId !== sourceId) {
        handleFocusLost();
      }
    }
    focusListeners.add(handleFocusChange);
    return () => {
      focusListeners.delete(handleFocusChange);
    };
  }, [sourceId]);

  return () => focusListeners.forEach(listener => listener(sourceId));
}
