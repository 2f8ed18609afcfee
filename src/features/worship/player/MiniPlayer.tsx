import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {ProgressBar} from '@/components/ProgressBar';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {useDownloadState} from '@/services/downloads/useDownloads';
import {CONTENT_COLUMN, RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {ArtworkTile} from '../artwork/Artwork';
import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import {getByline, type Track} from '../tracks';
import {PlayButton} from './PlayButton';

const MAX_FONT_MULTIPLIER = 1.3;

/** The bar above the tabs. It takes no space while there is no track. */
export function MiniPlayer() {
  const styles = useStyles();
  const track = usePlayerState(state => state.track);
  return (
    track && (
      <View style={styles.container}>
        <MiniPlayerCard track={track} />
      </View>
    )
  );
}

export function MiniPlayerCard({track}: {track: Track}) {
  const {t} = useTranslation('worship');
  const styles = useStyles();
  const player = usePlayer();
  const hasPlaybackFailed = usePlayerState(({status}) => status === 'failed');
  const download = useDownloadState(track);
  const failure =
    (download.status === 'failed' && t('mini.downloadFailed')) ||
    (hasPlaybackFailed && t('mini.playbackFailed'));
  const subtitle =
    failure ||
    (download.status === 'downloading'
      ? t('mini.downloading')
      : getByline(track));
  return (
    <View style={styles.card}>
      <Row gap="sm">
        <Touchable
          label={t('mini.open', {title: track.title, subtitle})}
          onPress={() => router.navigate('/worship/player')}
          hitSlop={SPACING.xs}
          style={styles.summary}>
          <ArtworkTile trackId={track.id} size={44} />
          <Column isFlexible>
            <ThemedText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
              {track.title}
            </ThemedText>
            <ThemedText
              variant="caption"
              color={failure ? 'rose' : 'textTertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
              {subtitle}
            </ThemedText>
          </Column>
        </Touchable>
        <PlayButton size={40} />
        <IconButton
          label={t('mini.stop')}
          icon="close"
          onPress={() => player.stop()}
        />
      </Row>
      <View style={styles.progress}>
        <MiniProgress durationSec={track.durationSec} />
      </View>
    </View>
  );
}

function MiniProgress({durationSec}: {durationSec: number}) {
  const {t} = useTranslation('worship');
  const positionSec = usePlayerState(state => Math.floor(state.positionSec));
  return (
    <ProgressBar
      label={t('player.position')}
      fraction={Math.min(1, positionSec / durationSec)}
      height={3}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  card: {
    gap: 6,
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
    paddingBottom: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 12px rgba(15, 23, 42, 0.08)',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  progress: {paddingLeft: SPACING.xs, paddingRight: SPACING.sm},
}));
