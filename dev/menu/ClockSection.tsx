import {Button} from '@/components/Button';
import {Row} from '@/components/Layout';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {useCurrentMinute, useFormatTimestamp} from '@/services/ClockProvider';

import {devControls} from '../services/devControls';

const CLOCK_STEPS = [
  {label: '−1 day', durationMs: -DAY_MS},
  {label: '+1 hour', durationMs: HOUR_MS},
  {label: '+1 day', durationMs: DAY_MS},
  {label: '+7 days', durationMs: 7 * DAY_MS},
];

function advanceClock(durationMs: number) {
  devControls.setState(({clockOffsetMs}) => ({
    clockOffsetMs: clockOffsetMs + durationMs,
  }));
}

export function ClockSection() {
  const now = useCurrentMinute();
  const formatTimestamp = useFormatTimestamp();
  return (
    <Section title="Clock">
      <ThemedText variant="bodyStrong">
        {formatTimestamp(now, 'longDateTime')}
      </ThemedText>
      <Row gap="sm" isWrapping>
        {CLOCK_STEPS.map(({label, durationMs}) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            isCompact
            onPress={() => advanceClock(durationMs)}
          />
        ))}
        <Button
          label="Real time"
          variant="secondary"
          isCompact
          onPress={() => devControls.setState({clockOffsetMs: 0})}
        />
      </Row>
    </Section>
  );
}
