import {DAY_MS, HOUR_MS} from '@contracts/time';

export const USER_ID = 'user-1';
export const INITIAL_NOW = Date.parse('2027-03-08T09:00Z');
export const DURATION_DAYS_BY_PLAN = {
  'first-fast': 3,
  'water-3': 3,
  'esther-3': 3,
  'daniel-7': 7,
};
/** Zones without daylight saving time. */
export const UTC_OFFSET_HOURS_BY_ZONE = {
  UTC: 0,
  'Asia/Tokyo': 9,
  'Pacific/Honolulu': -10,
};

const CHECK_IN_HOUR = 20;

function getPlannedEndAt({startAt, planId, pauseStartTimes}) {
  const dayCount = DURATION_DAYS_BY_PLAN[planId] + pauseStartTimes.length;
  return startAt + dayCount * DAY_MS;
}

/**
 * The rules of the specification, written without the app's code.
 * A method that changes a fast returns whether the rules accept the change.
 */
export class FastModel {
  now = INITIAL_NOW;
  timeZone = 'UTC';
  shareInFeed = true;
  openFast = null;
  endedFasts = [];

  get hasStarted() {
    return this.openFast !== null && this.openFast.startAt <= this.now;
  }

  get isElapsed() {
    return this.openFast !== null && getPlannedEndAt(this.openFast) <= this.now;
  }

  startFast(fast) {
    return !this.openFast && this.setOpenFast({...fast, pauseStartTimes: []});
  }

  moveStart(startAt) {
    if (!this.openFast) return false;
    const fast = {...this.openFast, startAt, pauseStartTimes: []};
    for (const time of this.openFast.pauseStartTimes) {
      if (time >= startAt && time < getPlannedEndAt(fast)) {
        fast.pauseStartTimes.push(time);
      }
    }
    return this.setOpenFast(fast);
  }

  pauseFast() {
    if (!this.hasStarted) return false;
    const {pauseStartTimes} = this.openFast;
    const isAccepted =
      pauseStartTimes.length < 2 &&
      pauseStartTimes.every(time => time + DAY_MS <= this.now);
    if (isAccepted) pauseStartTimes.push(this.now);
    return isAccepted;
  }

  updateFast(changes) {
    if (this.openFast) Object.assign(this.openFast, changes);
    return this.openFast !== null;
  }

  endFast() {
    if (!this.hasStarted) return false;
    const endedAt = Math.min(this.now, getPlannedEndAt(this.openFast));
    this.endedFasts.push({startAt: this.openFast.startAt, endedAt});
    this.openFast = null;
    return true;
  }

  cancelFast() {
    return this.openFast !== null && !this.hasStarted && this.deleteFast();
  }

  /** Deleting a missing fast is no error. */
  deleteFast() {
    this.openFast = null;
    return true;
  }

  listFasts() {
    return this.openFast
      ? [...this.endedFasts, {startAt: this.openFast.startAt, endedAt: null}]
      : this.endedFasts;
  }

  /** The start, a daily check-in outside pauses, and the completion. */
  listNotificationTimes() {
    if (!this.openFast || this.isElapsed) return [];
    const {startAt, pauseStartTimes} = this.openFast;
    const endAt = getPlannedEndAt(this.openFast);
    const utcHour = CHECK_IN_HOUR - UTC_OFFSET_HOURS_BY_ZONE[this.timeZone];
    const previousMidnight = startAt - (startAt % DAY_MS) - DAY_MS;
    const times = [startAt];
    for (
      let time = previousMidnight + utcHour * HOUR_MS;
      time < endAt;
      time += DAY_MS
    ) {
      if (time >= startAt) times.push(time);
    }
    const isPaused = time =>
      pauseStartTimes.some(start => start <= time && time < start + DAY_MS);
    return [...times.filter(time => time > this.now && !isPaused(time)), endAt];
  }

  /** All that the server may know: at most one fast, without any private text. */
  listPresences() {
    const fast = this.openFast;
    if (fast?.userId !== USER_ID || this.isElapsed) return [];
    const isShared = fast.isShared && this.shareInFeed;
    if (!isShared && !fast.groupId) return [];
    return [
      {
        planId: fast.planId,
        startAt: fast.startAt,
        durationDays: DURATION_DAYS_BY_PLAN[fast.planId],
        pauseStartTimes: fast.pauseStartTimes,
        restIntervals: [],
        groupId: fast.groupId,
        isShared,
        message: isShared ? fast.feedMessage : null,
      },
    ];
  }

  private setOpenFast(fast) {
    const endAt = getPlannedEndAt(fast);
    const isAccepted =
      fast.startAt <= this.now + 30 * DAY_MS &&
      endAt > this.now &&
      this.endedFasts.every(
        other => other.endedAt <= fast.startAt || other.startAt >= endAt,
      );
    if (isAccepted) this.openFast = fast;
    return isAccepted;
  }
}
