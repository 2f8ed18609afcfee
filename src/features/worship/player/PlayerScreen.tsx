import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {DownloadStatus} from '@/components/DownloadStatus';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {Screen, useBottomInset} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {PassageText} from '@/features/bible/PassageText';
import {formatReference} from '@/lib/scripture/passage';
import {
  useDownloadManager,
  useDownloadState,
} from '@/services/downloads/useDownloads';
import {CONTENT_COLUMN, RADIUS, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import type {Track} from '../tracks';
import {PlayerHeader} from './PlayerHeader';
import {SeekBar} from './SeekBar';
import {TransportControls} from './TransportControls';

export function PlayerScreen() {
  const {t} = useTranslation('worship');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const track = usePlayerState(state => state.track);
  if (!track) {
    return (
      <Screen header={<ScreenHeader title={t('player.title')} hasBackButton />}>
        <EmptyContent
          icon="headset"
          title={t('player.emptyTitle')}
          message={t('player.emptyMessage')}
          action={{
            label: t('player.browse'),
            onPress: () => router.dismissTo('/worship'),
          }}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.frame}>
      {/* The key scrolls each new track to its top. */}
      <Screen
        key={track.id}
        isHeaderScrolling
        header={<PlayerHeader track={track} />}>
        <TrackNotice track={track} />
        <TrackText track={track} />
      </Screen>
      <View style={[styles.panel, {paddingBottom: bottomInset + SPACING.sm}]}>
        <View style={styles.controls}>
          <SeekBar durationSec={track.durationSec} />
          <TransportControls />
        </View>
      </View>
    </View>
  );
}

/** The download's progress, or the reason why `track` is not playing. */
function TrackNotice({track}: {track: Track}) {
  const {t} = useTranslation(['worship', 'common', 'downloads']);
  const player = usePlayer();
  const downloads = useDownloadManager();
  const download = useDownloadState(track);
  const hasPlaybackFailed = usePlayerState(state => state.status === 'failed');
  if (download.status === 'downloading') {
    return (
      <Card style={{gap: SPACING.md}}>
        <DownloadStatus item={track} />
        <Button
          label={t('downloads:cancelDownload')}
          variant="tinted"
          isCompact
          onPress={() => downloads.cancelDownload(track)}
        />
      </Card>
    );
  }
  if (download.status !== 'failed' && !hasPlaybackFailed) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle"
      tone="rose"
      message={
        download.status === 'failed'
          ? t(`downloads:failure.${download.reason}`)
          : t('player.playbackFailed')
      }
      action={{label: t('common:tryAgain'), onPress: () => player.resume()}}
    />
  );
}

function TrackText({track}: {track: Track}) {
  const {t} = useTranslation('worship');
  return (
    <Column gap="lg" style={{paddingTop: SPACING.sm}}>
      {track.kind === 'prayer' ? (
        track.paragraphs.map((paragraph, index) => (
          <ThemedText key={index} variant="scripture">
            {paragraph}
          </ThemedText>
        ))
      ) : (
        <Column gap="sm">
          <ThemedText role="heading" variant="overline" color="textTertiary">
            {t('player.meditation')}
          </ThemedText>
          <ThemedText variant="prose">{track.meditation}</ThemedText>
        </Column>
      )}
      <Card style={{gap: SPACING.md}}>
        <ThemedText role="heading" variant="overline" color="primary">
          {t('player.scripture')}
        </ThemedText>
        <PassageText reference={track.reference} variant="prose" />
        <Button
          label={t('player.readInBible')}
          accessibleLabel={t('player.readPassage', {
            reference: formatReference(track.reference),
          })}
          icon="book-outline"
          variant="tinted"
          isCompact
          onPress={() => openPassage(track.reference)}
        />
      </Card>
      <ThemedText variant="caption" color="textTertiary">
        {track.credit}
      </ThemedText>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  panel: {
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  controls: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
}));
