import {
  getRemainingMs,
  pauseCountdown,
  resumeCountdown,
  startCountdown,
} from './countdown';

const countdown = startCountdown(180_000, 1000);

test('subtracts the time since the start', () => {
  expect(getRemainingMs(countdown, 61_000)).toBe(120_000);
});

test('returns 0 after the end', () => {
  expect(getRemainingMs(countdown, 999_000)).toBe(0);
});

test('never exceeds the duration when the clock moves back', () => {
  expect(getRemainingMs(countdown, 0)).toBe(180_000);
});

test('does not count time during a pause', () => {
  const paused = pauseCountdown(countdown, 61_000);
  expect(getRemainingMs(resumeCountdown(paused, 500_000), 510_000)).toBe(
    110_000,
  );
});
