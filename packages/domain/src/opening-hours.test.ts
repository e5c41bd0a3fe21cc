import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openingRows } from './opening-hours.ts';

const morning = (weekday) => ({ weekday, opens: '09:00', closes: '12:00' });
const afternoon = (weekday) => ({ weekday, opens: '14:00', closes: '18:00' });

test('like days are joined, but not across a closed one', () => {
  expect(openingRows([afternoon(5), ...[1, 2, 4, 5].map(morning)])).toEqual([
    { firstDay: 1, lastDay: 2, times: '09:00–12:00' },
    { firstDay: 4, lastDay: 4, times: '09:00–12:00' },
    { firstDay: 5, lastDay: 5, times: '09:00–12:00, 14:00–18:00' },
  ]);
});

test('the rows say exactly what the periods say, in whatever order those come', () => {
  const all = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) => [morning(weekday), afternoon(weekday)]);
  fc.assert(
    fc.property(fc.shuffledSubarray(all), (periods) => {
      const rows = openingRows(periods);
      const shown = all.filter(({ weekday, opens }) =>
        rows.some(
          (row) => row.firstDay <= weekday && weekday <= row.lastDay && row.times.includes(opens),
        ),
      );
      expect(new Set(shown)).toEqual(new Set(periods));
    }),
    { seed: 1 },
  );
});
