import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Chip';
import type {IconName} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {
  getDaysDone,
  getFastProgress,
  type FastPhase,
} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import {useClockValue} from '@/services/ClockProvider';
import type {Tone} from '@/styles/themes';
import {SPACING} from '@/styles/tokens';

/** `ended_early` has no warning color, because it is not a failure. */
const PHASE_APPEARANCE: Record<FastPhase, {icon: IconName; tone: Tone}> = {
  scheduled: {icon: 'calendar', tone: 'primary'},
  active: {icon: 'flame', tone: 'amber'},
  paused: {icon: 'pause', tone: 'amber'},
  completed: {icon: 'checkmark-circle', tone: 'emerald'},
  ended_early: {icon: 'leaf', tone: 'sky'},
};

export function useFastStatus(fast: Fast) {
  const {t} = useTranslation('history');
  const {phase, daysDone} = useClockValue(({now}) => ({
    phase: getFastProgress(fast, now).phase,
    daysDone: getDaysDone(fast, now),
  }));
  return {
    phase,
    daysDone,
    phaseLabel: t(`phases.${phase}`),
    answerLabel: fast.endAnswer && t(`endAnswers.${fast.endAnswer}`),
  };
}

/** The fast's status, and beside it the user's answer from the end sheet and `detail`. */
export function FastStatus({fast, detail}: {fast: Fast; detail?: string}) {
  const {phase, phaseLabel, answerLabel} = useFastStatus(fast);
  return (
    <Row isWrapping style={{columnGap: SPACING.md, rowGap: SPACING.xs}}>
      <Badge {...PHASE_APPEARANCE[phase]} label={phaseLabel} />
      {[answerLabel, detail].filter(Boolean).map(text => (
        <ThemedText key={text} variant="caption" color="textTertiary">
          {text}
        </ThemedText>
      ))}
    </Row>
  );
}
