import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Icon} from '@/components/Icon';
import {Sheet} from '@/components/Sheet';
import {useClockValue} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {MINUTE_MS} from '@contracts/time';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import type {SleepTimer} from '../playback/playerState';
import {ModeButton} from './ModeButton';

const SLEEP_MINUTES = [5, 15, 30, 60];

/** Returns a short and a full description of the sleep timer, or null when none is running. */
function useSleepTimerText() {
  const {t} = useTranslation('worship');
  const sleepTimer = usePlayerState(state => state.sleepTimer);
  // The ticker's `now` can be a second old, which rounding up alone would show as an extra minute.
  const count = useClockValue(({now}) =>
    sleepTimer?.type === 'timed'
      ? Math.ceil((sleepTimer.endsAt - now - 1000) / MINUTE_MS)
      : 0,
  );
  if (sleepTimer?.type === 'endOfTrack') {
    return {short: t('sleep.endShort'), full: t('sleep.stopsAtEnd')};
  }
  return count > 0
    ? {short: t('minutesShort', {count}), full: t('sleep.stopsIn', {count})}
    : null;
}

export function SleepTimerControl() {
  const {t} = useTranslation('worship');
  const {clock} = useServices();
  const player = usePlayer();
  const timerText = useSleepTimerText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTimer(sleepTimer: SleepTimer | null) {
    player.setSleepTimer(sleepTimer);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ModeButton
        label={[t('sleep.title'), timerText?.full].filter(Boolean).join(', ')}
        icon={timerText ? 'moon' : 'moon-outline'}
        caption={timerText?.short}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('sleep.title')}
          subtitle={timerText?.full ?? t('sleep.subtitle')}
          onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {SLEEP_MINUTES.map(count => (
              <ListRow
                key={count}
                title={t('minutes', {count})}
                trailing={<Icon name="moon-outline" color="textTertiary" />}
                onPress={() =>
                  selectTimer({
                    type: 'timed',
                    endsAt: clock.getNow() + count * MINUTE_MS,
                  })
                }
              />
            ))}
            <ListRow
              title={t('sleep.endOfTrack')}
              trailing={
                <Icon name="musical-note-outline" color="textTertiary" />
              }
              onPress={() => selectTimer({type: 'endOfTrack'})}
            />
          </RowGroup>
          {timerText && (
            <Button
              label={t('sleep.turnOff')}
              variant="secondary"
              onPress={() => selectTimer(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
