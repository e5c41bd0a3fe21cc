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
