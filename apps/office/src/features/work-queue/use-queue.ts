import type { WorkState } from '@insurance/domain/work-items';
import { useCallback, useState } from 'react';
import { pick, read } from '../../api/client.ts';
import { readPages } from '../../api/pages.ts';
import { useLive } from '../../api/use-live.ts';
import { countsQuery, queueQuery } from './queries.ts';

export type Queue = ReturnType<typeof useQueue>;

export function useQueue(list: WorkState) {
  const [wanted, setWanted] = useState({ list, count: 1 });
  const count = wanted.list === list ? wanted.count : 1;

  const load = useCallback(async () => {
    const [counts, rows] = await Promise.all([
      read(countsQuery, {}),
      readPages({ count, after: null }, async (after) =>
        pick(await read(queueQuery, { state: list, after }), (data) => data.queue),
      ),
    ]);
    return counts.failure ? counts : pick(rows, (page) => ({ ...page, list, counts: counts.data }));
  }, [list, count]);

  const live = useLive(load, { poll: true });
  return {
    ...live,
    list,
    // The rows of the list shown before must not stand under this one's name.
    data: live.data?.list === list ? live.data : undefined,
    counts: live.data?.counts,
    showMore: () => setWanted({ list, count: count + 1 }),
  };
}
