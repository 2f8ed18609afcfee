import {HOUR_MS} from '@contracts/time';
import {
  createCompletedFast,
  createFast,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';

const NOON_TO_SIX = {start: '12:00', end: '18:00'};
const startAt = parseLocalTimestamp('2027-01-30 18:00');

describe('fastingMs', () => {
  it('is 72 h for a completed 3-day water fast', () => {
    expect(createCompletedFast({planId: 'water-3', startAt}).fastingMs).toBe(
      72 * HOUR_MS,
    );
  });

  it('excludes each eating window', () => {
    expect(
      createCompletedFast({startAt, eatingWindow: NOON_TO_SIX}).fastingMs,
    ).toBe(7 * 18 * HOUR_MS);
  });

  it('excludes the rest of an overnight window that opened before startAt', () => {
    const fast = createFast({
      startAt: parseLocalTimestamp('2027-01-30 01:00'),
      endedAt: parseLocalTimestamp('2027-01-30 05:00'),
      eatingWindow: {start: '22:00', end: '02:00'},
    });
    expect(fast.fastingMs).toBe(3 * HOUR_MS);
  });

  it('does not subtract a window that falls in a pause', () => {
    const fast = createCompletedFast({
      startAt,
      eatingWindow: NOON_TO_SIX,
      pauseStartTimes: [parseLocalTimestamp('2027-01-31 15:00')],
    });
    expect(fast.fastingMs).toBe(7 * 18 * HOUR_MS);
  });
});
