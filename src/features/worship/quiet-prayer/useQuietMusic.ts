import {useEffect} from 'react';

import {usePlayer} from '../playback/PlayerProvider';
import type {Track} from '../tracks';
import type {Countdown} from './countdown';

/** Plays hymns from `hymn` on while `countdown` runs. Without a `hymn`, it silences the player. */
export function useQuietMusic(
  hymn: Track | null,
  {endsAt, pausedAt}: Countdown,
): void {
  const player = usePlayer();

  useEffect(() => {
    if (!hymn) {
      player.pause();
      return undefined;
    }
    player.setRepeatMode('all');
    if (player.store.getState().track?.id !== hymn.id) {
      player.playTrack(hymn);
    }
    return () => player.stop();
  }, [player, hymn]);

  useEffect(() => {
    if (!hymn) {
      return;
    }
    if (pausedAt === null) {
      // The sleep timer ends the music on time even if the user locks the screen.
      player.setSleepTimer({type: 'timed', endsAt});
      player.resume();
    } else {
      player.pause();
    }
  }, [player, hymn, endsAt, pausedAt]);
}
