/** It holds timestamps rather than counting ticks, so time in the background counts. */
export interface Countdown {
  durationMs: number;
  endsAt: number;
  pausedAt: number | null;
}

export function startCountdown(durationMs: number, now: number): Countdown {
  return {durationMs, endsAt: now + durationMs, pausedAt: null};
}

export function pauseCountdown(countdown: Countdown, now: number): Countdown {
  return {...countdown, pausedAt: countdown.pausedAt ?? now};
}

export function resumeCountdown(countdown: Countdown, now: number): Countdown {
  return {
    ...countdown,
    endsAt: now + getRemainingMs(countdown, now),
    pausedAt: null,
  };
}

export function getRemainingMs(
  {durationMs, endsAt, pausedAt}: Countdown,
  now: number,
): number {
  return Math.max(0, Math.min(durationMs, endsAt - (pausedAt ?? now)));
}
