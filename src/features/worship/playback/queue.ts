import type {Track} from '../tracks';

export type RepeatMode = 'off' | 'all' | 'one';

/** Returns the other tracks of `track`'s kind in the order that skipping reaches them, wrapping at the ends. */
export function listSkipTargets(
  tracks: readonly Track[],
  track: Track,
  direction: 'next' | 'previous',
): Track[] {
  const queue = tracks.filter(({kind}) => kind === track.kind);
  const index = queue.findIndex(({id}) => id === track.id);
  const targets = [
    ...queue.slice(index + 1),
    ...queue.slice(0, Math.max(0, index)),
  ];
  return direction === 'next' ? targets : targets.reverse();
}

/**
 * Returns the tracks that may start when `track` finishes, in order of preference.
 * Without repeat, hymns continue to the end of the list and a prayer is followed by silence.
 */
export function listSuccessors(
  tracks: readonly Track[],
  track: Track,
  repeatMode: RepeatMode,
): Track[] {
  if (repeatMode === 'one') {
    return [track];
  }
  if (repeatMode === 'all') {
    return [...listSkipTargets(tracks, track, 'next'), track];
  }
  if (track.kind === 'prayer') {
    return [];
  }
  const hymns = tracks.filter(({kind}) => kind === 'music');
  return hymns.slice(hymns.findIndex(({id}) => id === track.id) + 1);
}
