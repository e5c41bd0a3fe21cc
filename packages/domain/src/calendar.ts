import { DateTime } from 'luxon';

/** A calendar day, YYYY-MM-DD. Days stay strings, so no time zone can shift them, and they sort. */
export type Day = string;

export const isDay = (text: string) =>
  /^(?!0000)\d{4}-\d{2}-\d{2}$/.test(text) && DateTime.fromISO(text, { zone: 'utc' }).isValid;

export function dayAt(instant: Date, timeZone: string): Day {
  const day = DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
  if (day === null) throw new RangeError(`Unknown time zone: ${timeZone}`);
  return day;
}

/** For arithmetic: UTC has no clock changes, so each of its days is 24 hours long. */
export const dateOf = (day: Day) => DateTime.fromISO(day, { zone: 'utc' });
export const toDay = (date: DateTime): Day => date.toISODate() ?? '';

export const addDays = (day: Day, days: number) => toDay(dateOf(day).plus({ days }));

/** Counts both the first day and the last. */
export const countDays = (first: Day, last: Day) =>
  dateOf(last).diff(dateOf(first), 'days').days + 1;

export const startOfDay = (day: Day, timeZone: string) =>
  DateTime.fromISO(day, { zone: timeZone }).toJSDate();
