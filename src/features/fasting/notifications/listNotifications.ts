import type {TFunction} from 'i18next';

import {getPlan} from '@/content/plans/catalog';
import {formatTimestamp} from '@/lib/dates/format';
import {
  addLocalDays,
  listLocalDates,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '@/lib/dates/localDate';
import {formatReference} from '@/lib/scripture/passage';
import type {LocalNotification} from '@/services/types';
import {findCurrentInterval} from '@contracts/fastingIntervals';

import {listEatingIntervals} from '../eatingWindow';
import {getCompletionHref} from '../hrefs';
import {getPlanDay} from '../planRules';
import {getFastDay, getFastProgress, listUnpausedIntervals} from '../progress';
import type {Fast} from '../types';
import type {NotificationSettings} from './notificationSettings';

// iOS drops pending notifications beyond 64.
const MAX_PENDING_COUNT = 60;

interface NotificationInput {
  /** The open fast. */
  fast: Fast | null;
  settings: NotificationSettings;
  timeZone: string;
  now: number;
}

interface Reminder {
  kind:
    | 'start'
    | 'checkIn'
    | 'windowOpen'
    | 'windowClose'
    | 'completion'
    | 'reading'
    | 'refill';
  fireAt: number;
}

function listDailyTimestamps(
  time: LocalTime,
  startAt: number,
  lastDate: LocalDate,
  timeZone: string,
): number[] {
  return listLocalDates(toLocalDate(startAt, timeZone), lastDate).map(date =>
    toTimestamp(date, time, timeZone),
  );
}

/** Returns the reminders that fall in the fast's unpaused time. */
function listFastReminders(
  fast: Fast,
  {settings, timeZone, now}: NotificationInput,
): Reminder[] {
  const range = {
    startAt: Math.max(fast.startAt, now),
    endAt: fast.plannedEndAt,
  };
  const reminders: Reminder[] = [];
  if (settings.isStartEnabled) {
    reminders.push({kind: 'start', fireAt: fast.startAt});
  }
  if (settings.isCheckInEnabled) {
    const lastDate = toLocalDate(range.endAt, timeZone);
    for (const fireAt of listDailyTimestamps(
      settings.checkInTime,
      range.startAt,
      lastDate,
      timeZone,
    )) {
      reminders.push({kind: 'checkIn', fireAt});
    }
  }
  if (settings.isEatingWindowEnabled && fast.eatingWindow) {
    for (const {startAt, endAt} of listEatingIntervals(
      fast.eatingWindow,
      range,
      timeZone,
    )) {
      reminders.push(
        {kind: 'windowOpen', fireAt: startAt},
        {kind: 'windowClose', fireAt: endAt},
      );
    }
  }
  const intervals = listUnpausedIntervals(fast);
  return reminders.filter(({fireAt}) => findCurrentInterval(intervals, fireAt));
}

function listReadingReminders({
  fast,
  settings,
  timeZone,
  now,
}: NotificationInput): Reminder[] {
  if (!settings.isReadingEnabled) return [];
  // This reminder has no end date. Listing more than fit makes the schedule end with a refill reminder.
  const lastDate = addLocalDays(
    toLocalDate(now, timeZone),
    MAX_PENDING_COUNT + 1,
  );
  return listDailyTimestamps(settings.readingTime, now, lastDate, timeZone)
    .filter(fireAt => !fast || getFastProgress(fast, fireAt).phase !== 'paused')
    .map(fireAt => ({kind: 'reading', fireAt}));
}

/** Of the fast, the text holds only the day and its reading. */
function getContent(
  {kind, fireAt}: Reminder,
  {fast, timeZone}: NotificationInput,
  t: TFunction<'notifications'>,
): Pick<LocalNotification, 'title' | 'body' | 'href'> {
  // Android can deliver late, so the text names the time.
  const time = formatTimestamp(fireAt, 'time', timeZone);
  if (kind === 'reading') {
    return {
      title: t('reading.title'),
      body: t('reading.body', {time}),
      href: '/bible',
    };
  }
  if (kind === 'refill' || !fast) {
    return {title: t('refill.title'), body: t('refill.body'), href: '/'};
  }
  const day = getFastDay(fast, fireAt);
  const reading = formatReference(
    getPlanDay(getPlan(fast.planId), day).reading,
  );
  const values = {time, day, total: fast.durationDays, reading};
  const timerHref = kind === 'checkIn' ? '/fast?sheet=checkIn' : '/fast';
  return {
    title: t(`${kind}.title`, values),
    body: t(`${kind}.body`, values),
    href: kind === 'completion' ? getCompletionHref(fast.id) : timerHref,
  };
}

function compareFireAt(first: Reminder, second: Reminder): number {
  return first.fireAt - second.fireAt;
}

/** Returns every notification that should be pending at `now`, earliest first. */
export function listNotifications(
  input: NotificationInput,
  t: TFunction<'notifications'>,
): LocalNotification[] {
  const {fast, settings, now} = input;
  const completions: Reminder[] =
    fast && settings.isCompletionEnabled && fast.plannedEndAt > now
      ? [{kind: 'completion', fireAt: fast.plannedEndAt}]
      : [];
  const reminders = [
    ...(fast ? listFastReminders(fast, input) : []),
    ...listReadingReminders(input),
  ]
    .filter(({fireAt}) => fireAt > now)
    .sort(compareFireAt);

  const capacity = MAX_PENDING_COUNT - completions.length;
  const isTruncated = reminders.length > capacity;
  const pendingReminders = reminders
    .slice(0, capacity)
    .map((reminder, index): Reminder =>
      isTruncated && index === capacity - 1
        ? {...reminder, kind: 'refill'}
        : reminder,
    );

  return [...pendingReminders, ...completions]
    .sort(compareFireAt)
    .map(reminder => ({
      id: `${reminder.kind}-${reminder.fireAt}`,
      fireAt: reminder.fireAt,
      ...getContent(reminder, input, t),
    }));
}
