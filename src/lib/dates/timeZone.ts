import {UTCDateMini} from '@date-fns/utc/date/mini';
import moment from 'moment-timezone/moment-timezone';

import {MINUTE_MS} from '@contracts/time';

import timeZones from './timeZones.json';

// The app carries its own zone data because Hermes rejects valid zones, such as Asia/Kolkata.
moment.tz.load(timeZones);

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Returns wall-clock time minus UTC at `timestamp`. */
function getZoneOffsetMs(timestamp: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(
      `timeZone must be an IANA time zone, received ${timeZone}`,
    );
  }
  return -zone.utcOffset(timestamp) * MINUTE_MS;
}

/** Returns a Date whose fields, local and UTC alike, read the wall clock of `timeZone`. */
export function toWallClock(timestamp: number, timeZone: string): Date {
  return new UTCDateMini(timestamp + getZoneOffsetMs(timestamp, timeZone));
}

/** The inverse of `toWallClock`, for a `YYYY-MM-DDTHH:mm` string. */
export function parseWallClock(dateTime: string, timeZone: string): number {
  return moment.tz(dateTime, 'YYYY-MM-DDTHH:mm', timeZone).valueOf();
}
