import type { Day } from './calendar.ts';

export const entryKinds = ['CHARGE', 'PAYMENT', 'REFUND'] as const;
export type EntryKind = (typeof entryKinds)[number];

/** Entries in their order, in runs of one month each. `month` is its first day. */
export function byMonth<Entry extends { date: Day }>(entries: readonly Entry[]) {
  const months = new Map<Day, Entry[]>();
  for (const entry of entries) {
    const month = `${entry.date.slice(0, 7)}-01`;
    months.set(month, [...(months.get(month) ?? []), entry]);
  }
  return [...months].map(([month, inMonth]) => ({ month, entries: inMonth }));
}
