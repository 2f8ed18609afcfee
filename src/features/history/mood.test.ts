import {HOUR_MS} from '@contracts/time';
import {createCompletedFast} from '@test/fixtures/fasts';

import {findMoodExtremes, getDayMoods, getTypicalDayMoods} from './mood';

const START_AT = Date.parse('2027-01-04T18:00-05:00');

/** `moodsByHour` maps hours since the start to a mood. */
function createFastCheckIns(moodsByHour, fields = {}) {
  return {
    fast: createCompletedFast({
      planId: 'water-3',
      startAt: START_AT,
      ...fields,
    }),
    checkIns: Object.entries(moodsByHour).map(([hour, mood]) => ({
      at: START_AT + Number(hour) * HOUR_MS,
      mood,
    })),
  };
}

describe('getDayMoods', () => {
  it('averages the check-ins of each 24 h day', () => {
    expect(getDayMoods(createFastCheckIns({1: 2, 23: 5, 50: 4}))).toEqual([
      {day: 1, mood: 3.5},
      {day: 3, mood: 4},
    ]);
  });

  it('does not count paused time toward the day', () => {
    const pauseStartTimes = [START_AT + HOUR_MS];

    expect(getDayMoods(createFastCheckIns({30: 2}, {pauseStartTimes}))).toEqual(
      [{day: 1, mood: 2}],
    );
  });

  it('counts a check-in after a corrected end for the last day', () => {
    const {fast, checkIns} = createFastCheckIns({60: 4});
    const endedAt = START_AT + 48 * HOUR_MS;

    expect(getDayMoods({fast: {...fast, endedAt}, checkIns})).toEqual([
      {day: 2, mood: 4},
    ]);
  });
});

describe('getTypicalDayMoods', () => {
  it('weighs each fast equally', () => {
    const fasts = [{1: 1, 2: 1, 3: 1}, {1: 4}, {1: 4}];

    expect(
      getTypicalDayMoods(fasts.map(moods => createFastCheckIns(moods))),
    ).toEqual([{day: 1, mood: 3}]);
  });

  it('omits a day with check-ins in fewer than three fasts', () => {
    const fasts = [{1: 2, 30: 5}, {1: 2, 30: 5}, {1: 2}];

    expect(
      getTypicalDayMoods(fasts.map(moods => createFastCheckIns(moods))),
    ).toEqual([{day: 1, mood: 2}]);
  });
});

describe('findMoodExtremes', () => {
  const toDayMoods = moods =>
    moods.map((mood, index) => ({day: index + 1, mood}));

  it('returns the earliest lowest and highest days', () => {
    expect(findMoodExtremes(toDayMoods([3, 2, 5, 2, 5]))).toEqual({
      lowest: {day: 2, mood: 2},
      highest: {day: 3, mood: 5},
    });
  });

  it('returns null for moods that round to the same tenth', () => {
    expect(findMoodExtremes(toDayMoods([3.01, 2.98]))).toBeNull();
  });
});
