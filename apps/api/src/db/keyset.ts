import { sql, type SelectQueryBuilder } from 'kysely';
import type { Slots } from './reads.ts';

/** A page of a list that is ordered by an instant and then by id. */
export interface Keyset {
  /** The last row of the page before; null on the first page. */
  afterInstant: string | null;
  afterId: string | null;
  limit: number;
}

/** Orders and limits a query, and adds the `sortedAt` column from which cursors are made. */
export function paged<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: { by: `${Table & string}.${string}`; direction?: 'asc' | 'desc' },
  page: Slots<Keyset>,
) {
  const { by, direction = 'desc' } = order;
  const instant = sql.ref<string>(by);
  const id = sql.ref(by.replace(/\..*/, '.id'));
  const [beyond, start] = direction === 'desc' ? ['<', 'infinity'] : ['>', '-infinity'];
  return query
    .select(instant.as('sortedAt'))
    .where(
      sql<boolean>`(${instant}, ${id}) ${sql.raw(beyond)}
        (coalesce(${page.afterInstant}::timestamptz, ${sql.lit(start)}), ${page.afterId}::uuid)`,
    )
    .orderBy(instant, direction)
    .orderBy(id, direction)
    .limit(page.limit);
}
