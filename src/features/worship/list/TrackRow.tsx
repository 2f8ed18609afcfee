import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {DownloadButton} from '@/components/DownloadButton';
import {DownloadStatus, formatFileSize} from '@/components/DownloadStatus';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {Touchable} from '@/components/Touchable';
import {useDownloadState} from '@/services/downloads/useDownloads';
import {SPACING} from '@/styles/tokens';

import {ArtworkTile} from '../artwork/Artwork';
import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import {formatPlaybackTime, type Track} from '../tracks';

/** Keeps the longest word of a title on one line at a screen width of 320. */
const MAX_FONT_MULTIPLIER = 1.4;
/** Below this screen width, the artwork shrinks to leave room for the title. */
const NARROW_WIDTH = 360;

export function TrackRow({track, isOnline}: {track: Track; isOnline: boolean}) {
  const {t} = useTranslation('worship');
  const showToast = useToast();
  const {width} = useWindowDimensions();
  const player = usePlayer();
  const {status} = useDownloadState(track);
  const isCurrent = usePlayerState(state => state.track?.id === track.id);
  const isPlaying = usePlayerState(
    state => isCurrent && state.status === 'playing',
  );
  const isInstalled = status === 'installed';
  const isUnavailable = !isInstalled && !isOnline;
  const note =
    (isPlaying && t('row.playing')) ||
    (isInstalled && t('row.downloaded')) ||
    (isUnavailable && t('row.needsConnection')) ||
    formatFileSize(track.sizeBytes);
  const details = [formatPlaybackTime(track.durationSec), note];

  function openTrack() {
    if (isUnavailable) {
      showToast({message: t('row.offlineToast'), isError: true});
      return;
    }
    if (isCurrent) {
      player.resume();
    } else {
      player.playTrack(track);
    }
    router.navigate('/worship/player');
  }

  return (
    <Column gap="md" style={styles.row}>
      <Row gap="sm">
        <Touchable
          label={[track.title, ...details].join(', ')}
          onPress={openTrack}
          style={styles.summary}>
          <View style={isUnavailable && styles.unavailable}>
            <ArtworkTile
              trackId={track.id}
              size={width < NARROW_WIDTH ? 40 : 56}
            />
          </View>
          <Column isFlexible style={styles.text}>
            <ThemedText
              variant="bodyStrong"
              color={isCurrent ? 'primary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
              {track.title}
            </ThemedText>
            <Row gap="xs">
              {isInstalled && (
                <Icon
                  name={isPlaying ? 'volume-medium' : 'checkmark-circle'}
                  size={14}
                  color={isPlaying ? 'primary' : 'emerald'}
                />
              )}
              <ThemedText
                variant="caption"
                color="textTertiary"
                maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
                style={styles.details}>
                {details.join(' · ')}
              </ThemedText>
            </Row>
          </Column>
        </Touchable>
        {!isUnavailable && <DownloadButton item={track} />}
      </Row>
      {status === 'failed' && isOnline && <DownloadStatus item={track} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {padding: SPACING.md},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {gap: 2},
  details: {flexShrink: 1},
  unavailable: {opacity: 0.4},
});
