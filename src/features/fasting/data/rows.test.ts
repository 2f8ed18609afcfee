import {createCompletedFast} from '@test/fixtures/fasts';

import {fastRowSchema, fromFastRow, toFastRow} from './rows';

const fast = createCompletedFast({
  planId: 'lent',
  startAt: Date.parse('2027-02-20'),
  eatingWindow: {start: '12:00', end: '18:00'},
  reflection: 'Grateful',
  isShared: true,
});

it('round-trips a fast through its row', () => {
  expect(fromFastRow(fastRowSchema.parse(toFastRow(fast)))).toEqual(fast);
});

it.each([
  ['planId', 'unknown'],
  ['durationDays', 41],
  ['pauseStartTimes', '[1,'],
  ['pauseStartTimes', '[1,2,3]'],
  ['timeZone', 'Mars/Olympus'],
  ['eatingWindowStart', '25:00'],
  ['endedAt', null],
  ['endedAt', 0],
])('rejects a row whose %s is %j', (column, value) => {
  const {error} = fastRowSchema.safeParse({
    ...toFastRow(fast),
    [column]: value,
  });
  expect(error.issues[0].path).toEqual([column]);
});
