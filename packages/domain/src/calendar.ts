// Home needs these for its first paint, so they do without luxon. For more, see wall-clock.ts.

/** A calendar day, YYYY-MM-DD. Days stay strings, so no time zone can shift them, and they sort. */
export type Day = string;

// A day is parsed as UTC, which has no clock changes: each of its days is this long.
const dayMs = 86_400_000;
const dayOf = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export const isDay = (text: string) =>
  /^(?!0000)\d{4}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dayOf(Date.parse(text)) === text;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown time zone. */
export function dayAt(instant: Date, timeZone: string): Day {
  const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const formatter =
    formatters.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...parts, timeZone });
  formatters.set(timeZone, formatter);
  const [month, day, year = ''] = formatter.format(instant).match(/\d+/g) ?? [];
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

export const addDays = (day: Day, days: number) => dayOf(Date.parse(day) + days * dayMs);

/** The same day of a later month or, where that month lacks it, the first of the month after. */
export function addMonths(day: Day, months: number) {
  const date = new Date(day);
  const wanted = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== wanted) date.setUTCDate(1);
  return dayOf(date.getTime());
}

/** Counts both the first day and the last. */
export const countDays = (first: Day, last: Day) =>
  (Date.parse(last) - Date.parse(first)) / dayMs + 1;
