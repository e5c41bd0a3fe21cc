import { DateTime } from 'luxon';
import type { Day } from './calendar.ts';

export interface WallClock {
  day: Day;
  /** HH:MM */
  time: string;
}

/** What a clock shows at an instant: in `timeZone`, or else where the device is. */
export function wallClockAt(instant: Date, timeZone?: string): WallClock {
  const iso = DateTime.fromJSDate(instant, { zone: timeZone }).toISO();
  if (iso === null) throw new RangeError(`Unknown time zone: ${timeZone}`);
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

/** The reverse. Null where the day or the time is incomplete or does not exist in the calendar. */
export function instantAt({ day, time }: WallClock, timeZone?: string): Date | null {
  const moment = DateTime.fromISO(`${day}T${time}`, { zone: timeZone });
  return moment.isValid ? moment.toJSDate() : null;
}

/** For arithmetic on days, in UTC, where no clock changes. */
export const dateOf = (day: Day) => DateTime.fromISO(day, { zone: 'utc' });
export const toDay = (date: DateTime): Day => date.toISODate() ?? '';

export const startOfDay = (day: Day, timeZone: string) =>
  DateTime.fromISO(day, { zone: timeZone }).toJSDate();
