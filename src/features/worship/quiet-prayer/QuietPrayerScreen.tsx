import {useState} from 'react';

import {useRefreshClock, useToday} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {MINUTE_MS} from '@contracts/time';

import type {Track} from '../tracks';
import {startCountdown, type Countdown} from './countdown';
import {QuietPrayerEnd} from './QuietPrayerEnd';
import {QuietPrayerSetup} from './QuietPrayerSetup';
import {QuietPrayerTimer} from './QuietPrayerTimer';
import {getQuietVerse} from './verses';

type Step =
  | {name: 'setup'}
  | {name: 'timer'; countdown: Countdown; hymn: Track | null}
  | {name: 'end'};

export function QuietPrayerScreen() {
  const {clock} = useServices();
  const refreshClock = useRefreshClock();
  // Held in state so that the verse does not change at midnight.
  const [reference] = useState(getQuietVerse(useToday()));
  const [step, setStep] = useState<Step>({name: 'setup'});

  function startTimer(minutes: number, hymn: Track | null) {
    refreshClock();
    setStep({
      name: 'timer',
      countdown: startCountdown(minutes * MINUTE_MS, clock.getNow()),
      hymn,
    });
  }

  switch (step.name) {
    case 'setup':
      return <QuietPrayerSetup reference={reference} onStart={startTimer} />;
    case 'timer':
      return (
        <QuietPrayerTimer
          reference={reference}
          countdown={step.countdown}
          hymn={step.hymn}
          onChange={countdown => {
            refreshClock();
            setStep({...step, countdown});
          }}
          onEnd={() => setStep({name: 'end'})}
        />
      );
    case 'end':
      return <QuietPrayerEnd reference={reference} />;
  }
}
