import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {z} from 'zod';
import {useStore} from 'zustand';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {defineSetting} from '@/lib/settings/setting';
import {useAudioFocus} from '@/services/audioFocus';
import {
  useDownloadManager,
  useMediaCatalog,
} from '@/services/downloads/useDownloads';
import {useServices} from '@/services/ServicesContext';
import {useSetting} from '@/services/storage';

import {Player} from './Player';
import {isLoaded, type PlayerState} from './playerState';
import {TrackFiles} from './TrackFiles';

export const PRAYER_SPEEDS = [0.75, 0.9, 1, 1.25, 1.5] as const;
export const PRAYER_SPEED_SETTING = defineSetting(
  'device',
  'prayerSpeed',
  z.literal(PRAYER_SPEEDS),
  1,
);

const [PlayerContext, usePlayer] =
  createRequiredContext<Player>('PlayerContext');

export {usePlayer};

/** Returns `select(state)`, and renders again only when that result changes. */
export function usePlayerState<Value>(
  select: (state: PlayerState) => Value,
): Value {
  return useStore(usePlayer().store, select);
}

export function PlayerProvider({children}: PropsWithChildren) {
  const {mediaStore, clock} = useServices();
  const downloads = useDownloadManager();
  const [player] = useState(
    () => new Player(new TrackFiles(mediaStore, downloads), clock),
  );
  const [prayerSpeed] = useSetting(PRAYER_SPEED_SETTING);
  const hasLoadedTrack = useStore(player.store, isLoaded);
  const requestFocus = useEffectEvent(useAudioFocus(() => player.pause()));

  useEffect(() => player.setPrayerSpeed(prayerSpeed), [player, prayerSpeed]);

  useEffect(() => {
    // The status also covers playback that the lock screen starts.
    const unsubscribe = player.store.subscribe((state, previousState) => {
      if (state.status === 'playing' && previousState.status !== 'playing') {
        requestFocus();
      }
    });
    return () => {
      unsubscribe();
      player.release();
    };
  }, [player]);

  return (
    <PlayerContext value={player}>
      {children}
      {hasLoadedTrack && <RemovedTrackObserver />}
    </PlayerContext>
  );
}

/** Separate from the provider so that the catalog is not read at launch. */
function RemovedTrackObserver() {
  const player = usePlayer();
  const {data: catalog} = useMediaCatalog();
  useEffect(() => {
    void player.stopIfRemoved();
  }, [player, catalog]);
  return null;
}
