import {i18n} from '@/i18n/i18n';
import {formatTimestamp} from '@/lib/dates/format';
import {toLocalDate, toLocalTime} from '@/lib/dates/localDate';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createFast, parseLocalTimestamp} from '@test/fixtures/fasts';

import {listNotifications} from './listNotifications';
import {NOTIFICATION_SETTING} from './notificationSettings';

const NOW = parseLocalTimestamp('2027-01-10 09:00');
const NOON_TO_SIX = {start: '12:00', end: '18:00'};

function listForFast(
  fast,
  {now = NOW, timeZone = 'America/New_York', ...settings} = {},
) {
  return listNotifications(
    {
      fast,
      now,
      timeZone,
      settings: {...NOTIFICATION_SETTING.defaultValue, ...settings},
    },
    i18n.getFixedT(null, 'notifications'),
  );
}

const getKind = ({id}) => id.split('-')[0];

function formatEntry(notification) {
  const date = toLocalDate(notification.fireAt, 'America/New_York');
  const time = toLocalTime(notification.fireAt, 'America/New_York');
  return `${getKind(notification)} ${date} ${time}`;
}

it('lists the start, each check-in and the completion of a scheduled fast', () => {
  const fast = createFast({
    planId: 'water-3',
    startAt: parseLocalTimestamp('2027-01-11 06:00'),
  });
  expect(listForFast(fast).map(formatEntry)).toEqual([
    'start 2027-01-11 06:00',
    'checkIn 2027-01-11 20:00',
    'checkIn 2027-01-12 20:00',
    'checkIn 2027-01-13 20:00',
    'completion 2027-01-14 06:00',
  ]);
});

it('lists the opening and closing of the eating window', () => {
  const notifications = listForFast(
    createFast({startAt: NOW, eatingWindow: NOON_TO_SIX}),
  );
  expect(notifications.slice(0, 2).map(formatEntry)).toEqual([
    'windowOpen 2027-01-10 12:00',
    'windowClose 2027-01-10 18:00',
  ]);
});

it('names the day, the time and the reading', () => {
  const [notification] = listForFast(createFast({startAt: NOW - 2 * DAY_MS}));
  expect(notification).toMatchObject({
    title: 'Day 3 of 7: how are you?',
    body: expect.stringMatching(/8:00\u00a0PM.*Daniel 3/),
  });
});

it('holds no private text', () => {
  const fast = createFast({
    startAt: NOW + HOUR_MS,
    intention: 'secret',
    nonFoodSubject: 'secret',
  });
  expect(JSON.stringify(listForFast(fast))).not.toContain('secret');
});

it('lists nothing during a pause and moves the completion by a day', () => {
  const fast = createFast({
    planId: 'water-3',
    startAt: NOW - 2 * DAY_MS,
    pauseStartTimes: [NOW],
  });
  expect(listForFast(fast).map(formatEntry)).toEqual([
    'checkIn 2027-01-11 20:00',
    'completion 2027-01-12 09:00',
  ]);
});

it.each([
  ['isStartEnabled', 'start'],
  ['isCheckInEnabled', 'checkIn'],
  ['isEatingWindowEnabled', 'windowOpen'],
  ['isCompletionEnabled', 'completion'],
])('omits a kind when %s is false', (setting, kind) => {
  const fast = createFast({startAt: NOW + HOUR_MS, eatingWindow: NOON_TO_SIX});
  expect(listForFast(fast, {[setting]: false}).map(getKind)).not.toContain(
    kind,
  );
});

it('limits a 40-day fast with a window to 60, ending with a refill reminder and the completion', () => {
  const notifications = listForFast(
    createFast({
      planId: 'wilderness-40',
      startAt: NOW,
      eatingWindow: NOON_TO_SIX,
    }),
  );
  expect(notifications).toHaveLength(60);
  expect(notifications.slice(-2).map(getKind)).toEqual([
    'refill',
    'completion',
  ]);
});

it('lists one reminder at 03:30 when DST skips 02:30', () => {
  const now = parseLocalTimestamp('2027-03-12 12:00');
  const entries = listForFast(createFast({startAt: now}), {
    now,
    checkInTime: '02:30',
  }).map(formatEntry);
  expect(entries.filter(entry => entry.includes('2027-03-14'))).toEqual([
    'checkIn 2027-03-14 03:30',
  ]);
});

it('lists one reminder when DST repeats 01:30', () => {
  const now = parseLocalTimestamp('2027-11-05 12:00');
  const entries = listForFast(createFast({startAt: now}), {
    now,
    checkInTime: '01:30',
  }).map(formatEntry);
  expect(entries.filter(entry => entry.includes('2027-11-07'))).toEqual([
    'checkIn 2027-11-07 01:30',
  ]);
});

describe('the reading reminder', () => {
  it('is off by default', () => {
    expect(listForFast(null)).toEqual([]);
  });

  it('repeats daily without a fast and ends with a refill reminder', () => {
    expect(listForFast(null, {isReadingEnabled: true}).map(getKind)).toEqual([
      ...Array(59).fill('reading'),
      'refill',
    ]);
  });
});

describe.each([
  ['2027-02-10', '2027-03-28'],
  ['2028-03-01', '2028-04-16'],
])('Lent from %s', (ashWednesday, easter) => {
  const fast = createFast({
    planId: 'lent',
    startAt: parseLocalTimestamp(`${ashWednesday} 00:00`),
  });
  const notifications = listForFast(fast, {now: fast.startAt - DAY_MS});
  const checkIns = notifications.filter(
    notification => getKind(notification) === 'checkIn',
  );

  it('lists one check-in for each of the 40 days', () => {
    expect(checkIns.map(({title}) => title)).toEqual(
      Array.from(
        {length: 40},
        (_, index) => `Day ${index + 1} of 40: how are you?`,
      ),
    );
  });

  it('lists each check-in at 20:00 on a day other than Sunday', () => {
    const times = checkIns.map(({fireAt}) =>
      formatTimestamp(fireAt, 'weekdayTime', 'America/New_York'),
    );
    expect(new Set(times)).toEqual(
      new Set(
        ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map(
          weekday => `${weekday}, 8:00\u00a0PM`,
        ),
      ),
    );
  });

  it('lists the completion at midnight before Easter', () => {
    expect(notifications.at(-1).fireAt).toBe(
      parseLocalTimestamp(`${easter} 00:00`),
    );
  });
});
