import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {Touchable} from '@/components/Touchable';
import {useIsOnline} from '@/services/useIsOnline';
import {SPACING} from '@/styles/tokens';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import {ModeButton} from './ModeButton';
import {PlayButton} from './PlayButton';
import {SleepTimerControl} from './SleepTimerControl';

const NEXT_REPEAT_MODE = {off: 'all', all: 'one', one: 'off'} as const;
const SKIP_ICONS = {
  previous: 'play-skip-back',
  next: 'play-skip-forward',
} as const;

export function TransportControls() {
  const {t} = useTranslation('worship');
  const player = usePlayer();
  const repeatMode = usePlayerState(state => state.repeatMode);
  return (
    <Row justify="space-between">
      <ModeButton
        label={t(`repeat.${repeatMode}`)}
        icon="repeat"
        caption={
          repeatMode === 'off' ? undefined : t(`repeat.${repeatMode}Short`)
        }
        onPress={() => player.setRepeatMode(NEXT_REPEAT_MODE[repeatMode])}
      />
      <SkipButton direction="previous" />
      <PlayButton size={64} />
      <SkipButton direction="next" />
      <SleepTimerControl />
    </Row>
  );
}

function SkipButton({direction}: {direction: keyof typeof SKIP_ICONS}) {
  const {t} = useTranslation('worship');
  const player = usePlayer();
  const isOnline = useIsOnline();
  return (
    <Touchable
      label={t(`player.${direction}`)}
      onPress={() => player.skip(direction, isOnline)}
      style={{padding: SPACING.md}}>
      <Icon name={SKIP_ICONS[direction]} size={26} color="text" />
    </Touchable>
  );
}
