import {i18n} from '@/i18n/i18n';
import {HOUR_MS, MINUTE_MS} from '@contracts/time';

import {formatClock, formatDuration} from './durationFormat';

it.each([
  [0, '00:00:00'],
  [960 * HOUR_MS - 1, '959:59:59'],
])('formatClock formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

it.each([
  [109.5 * HOUR_MS, '4\u00a0d 13\u00a0h'],
  [48 * HOUR_MS, '2\u00a0d'],
  [3 * HOUR_MS, '3\u00a0h'],
  [90 * MINUTE_MS, '1\u00a0h 30\u00a0min'],
  [MINUTE_MS, '1\u00a0min'],
  [MINUTE_MS - 1, '< 1\u00a0min'],
])('formatDuration formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs, i18n.getFixedT(null, 'fasting'))).toBe(
    expectedText,
  );
});
