import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {MIN_TOUCH_TARGET, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import {isLoaded} from '../playback/playerState';
import {formatPlaybackTime} from '../tracks';

export function SeekBar({durationSec}: {durationSec: number}) {
  const {t} = useTranslation('worship');
  const {colors} = useTheme();
  const player = usePlayer();
  const isEnabled = usePlayerState(isLoaded);
  const positionSec = usePlayerState(state => Math.floor(state.positionSec));
  // `startSec` keeps the slider's `value` constant during a drag, or playback would pull the thumb back.
  const [drag, setDrag] = useState<{
    startSec: number;
    currentSec: number;
  } | null>(null);
  const shownSec = drag?.currentSec ?? positionSec;
  return (
    <Column>
      <Slider
        accessible
        role="slider"
        // The native slider does not translate `aria-label` or `aria-valuetext` as View does.
        accessibilityLabel={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        accessibilityValue={{
          text: t('player.positionValue', {
            position: formatPlaybackTime(shownSec),
            duration: formatPlaybackTime(durationSec),
          }),
        }}
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        disabled={!isEnabled}
        step={1}
        tapToSeek
        onSlidingStart={() =>
          setDrag({startSec: positionSec, currentSec: positionSec})
        }
        // A screen reader changes the value without a drag.
        onValueChange={currentSec =>
          drag ? setDrag({...drag, currentSec}) : player.seekTo(currentSec)
        }
        onSlidingComplete={targetSec => {
          player.seekTo(targetSec);
          setDrag(null);
        }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.switchTrack}
        thumbTintColor={colors.primary}
        thumbSize={16}
        style={{height: MIN_TOUCH_TARGET, marginVertical: -SPACING.md}}
      />
      <Row justify="space-between" aria-hidden style={{pointerEvents: 'none'}}>
        <TimeLabel text={formatPlaybackTime(shownSec)} />
        <TimeLabel
          text={`−${formatPlaybackTime(durationSec - Math.floor(shownSec))}`}
        />
      </Row>
    </Column>
  );
}

function TimeLabel({text}: {text: string}) {
  return (
    <ThemedText
      variant="footnote"
      color="textTertiary"
      isTabular
      maxFontSizeMultiplier={1.3}>
      {text}
    </ThemedText>
  );
}
