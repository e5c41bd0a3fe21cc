import { countDays, type Day } from './calendar.ts';
import { dateOf } from './wall-clock.ts';

/** Amounts are net of insurance tax. */
export type Tariff =
  | { perDayCents: number; minimumCents: number }
  /** Twelve prices, for a start in January first. */
  | { byStartMonthCents: number[] };

function netPrice(tariff: Tariff, { start, end }: { start: Day; end: Day }) {
  if ('perDayCents' in tariff) {
    return Math.max(tariff.minimumCents, tariff.perDayCents * countDays(start, end));
  }
  const price = tariff.byStartMonthCents[dateOf(start).month - 1];
  if (price === undefined) throw new RangeError('A tariff by start month needs twelve prices');
  return price;
}

/** The tax is rounded half up, once, and the gross price is the sum. */
export function priceOf(tariff: Tariff, taxPercent: number, period: { start: Day; end: Day }) {
  const netCents = netPrice(tariff, period);
  const taxCents = Math.round((netCents * taxPercent) / 100);
  return { netCents, taxPercent, taxCents, grossCents: netCents + taxCents };
}

export type Price = ReturnType<typeof priceOf>;
