import fc from 'fast-check';

import {getFastingDay, getFastingIntervals} from '@contracts/fastingIntervals';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {parseLocalTimestamp} from '@test/fixtures/fasts';

import {getDaysDone, getFastProgress} from './progress';

const START_AT = parseLocalTimestamp('2027-01-11 18:00');

function createTiming(fields = {}) {
  return {
    startAt: START_AT,
    durationDays: 7,
    pauseStartTimes: [],
    endedAt: null,
    ...fields,
  };
}

describe('getFastProgress', () => {
  it('returns day 3 when startAt is 50 h before now', () => {
    expect(
      getFastProgress(createTiming(), START_AT + 50 * HOUR_MS),
    ).toMatchObject({
      phase: 'active',
      currentDay: 3,
      elapsedMs: 50 * HOUR_MS,
      remainingMs: 118 * HOUR_MS,
    });
  });

  it('returns 25 h and day 2 in Europe/Paris from Jul 1 12:00 to Jul 2 13:00', () => {
    const startAt = parseLocalTimestamp('2027-07-01 12:00', 'Europe/Paris');
    const now = parseLocalTimestamp('2027-07-02 13:00', 'Europe/Paris');
    expect(getFastProgress(createTiming({startAt}), now)).toMatchObject({
      elapsedMs: 25 * HOUR_MS,
      currentDay: 2,
    });
  });

  it('returns scheduled before startAt', () => {
    expect(getFastProgress(createTiming(), START_AT - 1)).toMatchObject({
      phase: 'scheduled',
      currentDay: 1,
      elapsedMs: 0,
    });
  });

  it('returns completed on day 7 of 7 when now is 30 days after startAt', () => {
    expect(
      getFastProgress(createTiming(), START_AT + 30 * DAY_MS),
    ).toMatchObject({
      phase: 'completed',
      currentDay: 7,
      elapsedMs: 7 * DAY_MS,
      remainingMs: 0,
    });
  });

  it('ends an hour later on the wall clock when DST starts during the fast', () => {
    const startAt = parseLocalTimestamp('2027-03-10 00:00');
    expect(getFastProgress(createTiming({startAt}), startAt).plannedEndAt).toBe(
      parseLocalTimestamp('2027-03-17 01:00'),
    );
  });

  it('stops at 1 h elapsed during a pause that began 1 h after startAt', () => {
    const fast = createTiming({pauseStartTimes: [START_AT + HOUR_MS]});
    expect(getFastProgress(fast, START_AT + 6 * HOUR_MS)).toMatchObject({
      phase: 'paused',
      currentDay: 1,
      elapsedMs: HOUR_MS,
      resumeAt: START_AT + 25 * HOUR_MS,
    });
  });

  it('resumes exactly 24 h after the pause began', () => {
    const fast = createTiming({pauseStartTimes: [START_AT + HOUR_MS]});
    expect(getFastProgress(fast, START_AT + 25 * HOUR_MS).phase).toBe('active');
  });

  it('returns ended_early for a fast that ended during a pause', () => {
    const fast = createTiming({
      pauseStartTimes: [START_AT + HOUR_MS],
      endedAt: START_AT + 2 * HOUR_MS,
    });
    expect(getFastProgress(fast, START_AT + 9 * DAY_MS)).toMatchObject({
      phase: 'ended_early',
      elapsedMs: HOUR_MS,
    });
  });
});

describe('getFastProgress properties', () => {
  const OPTIONS = {seed: 20270110, numRuns: 500};
  const nowArbitrary = fc.integer({
    min: START_AT - DAY_MS,
    max: START_AT + 45 * DAY_MS,
  });
  const fastArbitrary = fc.constantFrom(3, 7, 21, 40).chain(durationDays =>
    fc
      .array(fc.nat(durationDays * DAY_MS - 1), {maxLength: 2})
      .map(elapsedOffsets =>
        createTiming({
          durationDays,
          pauseStartTimes: elapsedOffsets
            .sort((first, second) => first - second)
            .map((offset, index) => START_AT + offset + index * DAY_MS),
        }),
      ),
  );

  it('extends plannedEndAt by 24 h for each pause', () => {
    fc.assert(
      fc.property(fastArbitrary, nowArbitrary, (fast, now) => {
        expect(getFastProgress(fast, now).plannedEndAt).toBe(
          START_AT + (fast.durationDays + fast.pauseStartTimes.length) * DAY_MS,
        );
      }),
      OPTIONS,
    );
  });

  it('derives currentDay from the time since startAt minus paused time', () => {
    fc.assert(
      fc.property(fastArbitrary, nowArbitrary, (fast, now) => {
        const pausedMs = fast.pauseStartTimes
          .map(pauseStartAt =>
            Math.min(DAY_MS, Math.max(0, now - pauseStartAt)),
          )
          .reduce((totalMs, durationMs) => totalMs + durationMs, 0);
        const day =
          Math.floor(Math.max(0, now - START_AT - pausedMs) / DAY_MS) + 1;
        expect(getFastProgress(fast, now).currentDay).toBe(
          Math.min(day, fast.durationDays),
        );
      }),
      OPTIONS,
    );
  });

  it('splits the duration into elapsedMs and remainingMs', () => {
    fc.assert(
      fc.property(fastArbitrary, nowArbitrary, (fast, now) => {
        const {elapsedMs, remainingMs} = getFastProgress(fast, now);
        expect(elapsedMs + remainingMs).toBe(fast.durationDays * DAY_MS);
      }),
      OPTIONS,
    );
  });

  it('never decreases elapsedMs as now advances', () => {
    fc.assert(
      fc.property(
        fastArbitrary,
        nowArbitrary,
        fc.nat(2 * DAY_MS),
        (fast, now, stepMs) => {
          expect(
            getFastProgress(fast, now + stepMs).elapsedMs,
          ).toBeGreaterThanOrEqual(getFastProgress(fast, now).elapsedMs);
        },
      ),
      OPTIONS,
    );
  });

  it('ignores now once endedAt is set', () => {
    fc.assert(
      fc.property(
        fastArbitrary,
        fc.nat(45 * DAY_MS),
        nowArbitrary,
        (openFast, durationMs, now) => {
          const fast = {...openFast, endedAt: START_AT + durationMs};
          expect(getFastProgress(fast, now)).toEqual(
            getFastProgress(fast, fast.endedAt),
          );
        },
      ),
      OPTIONS,
    );
  });

  it('agrees with the day that the server shows', () => {
    fc.assert(
      fc.property(fastArbitrary, nowArbitrary, (fast, now) => {
        const {phase, currentDay} = getFastProgress(fast, now);
        expect(getFastingDay(getFastingIntervals(fast), now)).toBe(
          phase === 'active' ? currentDay : null,
        );
      }),
      OPTIONS,
    );
  });
});

describe('getDaysDone', () => {
  it('returns durationDays for a completed fast', () => {
    expect(getDaysDone(createTiming(), START_AT + 7 * DAY_MS)).toBe(7);
  });

  it('counts only whole days of a fast that ended early', () => {
    const endedAt = START_AT + 71 * HOUR_MS;
    expect(getDaysDone(createTiming({endedAt}), endedAt)).toBe(2);
  });
});
