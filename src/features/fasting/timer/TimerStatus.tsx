import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {
  useCurrentMinute,
  useFormatTimestamp,
  useTimeZone,
} from '@/services/ClockProvider';

import {useFastStage} from '../data/useFasts';
import {formatDuration} from '../durationFormat';
import {getEatingWindowState} from '../eatingWindow';
import type {EatingWindow, Fast} from '../types';

/** What applies right now: a pause, a rest day or the eating window. */
export function TimerStatus({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {phase, resumeAt} = useFastStage(fast);
  if (resumeAt !== null) {
    const kind = fast.seasonStartAt === null ? 'paused' : 'resting';
    return (
      <Banner
        icon={kind === 'paused' ? 'pause-circle' : 'sunny'}
        tone="sky"
        title={t(`status.${kind}.title`)}
        message={t(`status.${kind}.message`, {
          time: formatTimestamp(resumeAt, 'weekdayTime'),
        })}
      />
    );
  }
  if (phase !== 'active' || !fast.eatingWindow) return null;
  return <EatingWindowStatus eatingWindow={fast.eatingWindow} />;
}

function EatingWindowStatus({eatingWindow}: {eatingWindow: EatingWindow}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const currentMinute = useCurrentMinute();
  const timeZone = useTimeZone();
  const {isOpen, changeAt} = getEatingWindowState(
    eatingWindow,
    currentMinute,
    timeZone,
  );
  const state = isOpen ? 'open' : 'closed';
  return (
    <RowGroup>
      <ListRow
        icon={isOpen ? 'restaurant' : 'moon'}
        tone={isOpen ? 'emerald' : 'primary'}
        title={t(`eatingWindow.${state}.title`)}
        subtitle={t(`eatingWindow.${state}.subtitle`, {
          time: formatTimestamp(changeAt, 'time'),
          duration: formatDuration(changeAt - currentMinute, t),
        })}
      />
    </RowGroup>
  );
}
