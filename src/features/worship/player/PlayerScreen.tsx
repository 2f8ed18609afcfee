import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {DownloadStatus} from '@/components/DownloadStatus';
import {EmptyContent} from '@/components/EmptyContent';
import {Column} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {PassageText} from '@/features/bible/PassageText';
import {formatReference} from '@/lib/scripture/passage';
import {
  useDownloadManager,
  useDownloadState,
} from '@/services/downloads/useDownloads';
import {SPACING} from '@/styles/tokens';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import type {Track} from '../tracks';
import {PlayerHeader} from './PlayerHeader';
import {SeekBar} from './SeekBar';
import {TransportControls} from './TransportControls';

export function PlayerScreen() {
  const {t} = useTranslation('worship');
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
    <Screen
      isHeaderScrolling
      header={<PlayerHeader track={track} />}
      footer={
        <>
          <SeekBar durationSec={track.durationSec} />
          <TransportControls />
        </>
      }>
      <TrackNotice track={track} />
      <TrackText track={track} />
    </Screen>
  );
}

/** The download's progress, or the reason why `track` is not playing. */
function TrackNotice({track}: {track: Track}) {
  const {t} = useTranslation(['worship', 'common', 'downloads']);
  const player = usePlayer();
  const downloads = useDownloadManager();
  const {status} = useDownloadState(track);
  const hasPlaybackFailed = usePlayerState(state => state.status === 'failed');
  const retryAction = {
    label: t('common:tryAgain'),
    onPress: () => player.resume(),
  };
  if (status === 'downloading' || status === 'failed') {
    const action =
      status === 'failed'
        ? retryAction
        : {
            label: t('downloads:cancelDownload'),
            onPress: () => downloads.cancelDownload(track),
          };
    return (
      <Card style={{gap: SPACING.md}}>
        <DownloadStatus item={track} />
        <Button {...action} variant="tinted" isCompact />
      </Card>
    );
  }
  return (
    hasPlaybackFailed && (
      <Banner
        icon="alert-circle"
        tone="rose"
        message={t('player.playbackFailed')}
        action={retryAction}
      />
    )
  );
}

function TrackText({track}: {track: Track}) {
  const {t} = useTranslation('worship');
  return (
    <Column gap="lg">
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
