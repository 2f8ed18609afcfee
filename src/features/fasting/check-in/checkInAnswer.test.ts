import {MOOD_PASSAGES} from '@/content/moodPassages';
import {createCheckIn, createFast} from '@test/fixtures/fasts';

import {getCheckInAnswer} from './checkInAnswer';

const fast = createFast({startAt: Date.parse('2027-01-10')});
const createCheckIns = moods =>
  moods.map(mood => createCheckIn({fastId: fast.id, at: fast.startAt, mood}));

it('uses every passage of a mood before it repeats one', () => {
  const references = MOOD_PASSAGES[2].map(
    (_, count) =>
      getCheckInAnswer(fast, 2, createCheckIns(Array(count).fill(2))).reference,
  );
  expect(references.sort()).toEqual([...MOOD_PASSAGES[2]].sort());
});

it.each([
  {mood: 1, earlierMoods: [1], isExpected: true},
  {mood: 1, earlierMoods: [], isExpected: false},
  {mood: 1, earlierMoods: [3, 1], isExpected: false},
  {mood: 2, earlierMoods: [1, 1], isExpected: false},
])(
  'shouldOfferUnwell is $isExpected for mood $mood after $earlierMoods',
  ({mood, earlierMoods, isExpected}) => {
    expect(
      getCheckInAnswer(fast, mood, createCheckIns(earlierMoods))
        .shouldOfferUnwell,
    ).toBe(isExpected);
  },
);
