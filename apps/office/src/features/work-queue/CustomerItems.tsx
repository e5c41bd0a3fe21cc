import { useCallback } from 'react';
import { Link } from 'wouter';
import { pick, read } from '../../api/client.ts';
import { usePages } from '../../api/use-pages.ts';
import { useFormats } from '../../ui/i18n.ts';
import { Aside, Table } from '../../ui/Page.tsx';
import { Missing, ShowMore } from '../../ui/states.tsx';
import { addressOf } from './addresses.ts';
import { summaryOf } from './kinds.tsx';
import { customerItemsQuery } from './queries.ts';
import { StateTag } from './StateTag.tsx';
import { useTexts } from './texts.ts';

export function CustomerItems({ customerId }: { customerId: string }) {
  const t = useTexts();
  const format = useFormats();
  const items = usePages(
    useCallback(
      async (after: string | null) =>
        pick(
          await read(customerItemsQuery, { customerId, after }),
          (data) => data.customer?.workItems,
        ),
      [customerId],
    ),
  );
  if (!items.data) return <Missing live={items} />;
  if (items.data.nodes.length === 0) return <Aside>{t('noItems')}</Aside>;
  return (
    <>
      <Table
        label={t('queue')}
        rows={items.data.nodes}
        columns={[
          [
            t('subject'),
            (row) => <Link href={addressOf(row.state, row.id)}>{summaryOf(row).subject}</Link>,
          ],
          [t('state'), ({ state }) => <StateTag state={state} />],
          [t('sinceHeading'), ({ since }) => format.dayOf(since)],
        ]}
      />
      <ShowMore pages={items} />
    </>
  );
}
