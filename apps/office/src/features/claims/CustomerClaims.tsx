import { Button } from '@mantine/core';
import { useCallback, useState } from 'react';
import { Link } from 'wouter';
import { pick, read } from '../../api/client.ts';
import { readPages } from '../../api/pages.ts';
import { useLive } from '../../api/use-live.ts';
import { useFormats } from '../../ui/i18n.ts';
import { Missing } from '../../ui/states.tsx';
import styles from './claims.module.css';
import { ClaimStateTag } from './ClaimStateTag.tsx';
import { customerClaimsQuery } from './queries.ts';
import { useTexts } from './texts.ts';

/** A customer's claims in their file, each leading to its item. */
export function CustomerClaims({ customerId }: { customerId: string }) {
  const t = useTexts();
  const format = useFormats();
  const [count, setCount] = useState(1);
  const live = useLive(
    useCallback(
      () =>
        readPages({ count, after: null }, async (after) =>
          pick(
            await read(customerClaimsQuery, { customerId, after }),
            ({ customer }) => customer?.claims,
          ),
        ),
      [count, customerId],
    ),
  );

  return (
    <section className={styles.file}>
      <h3>{t('claims')}</h3>
      {!live.data && <Missing live={live} />}
      {live.data?.nodes.length === 0 && <p className={styles.muted}>{t('none')}</p>}
      <ul>
        {live.data?.nodes.map((claim) => (
          <li key={claim.id}>
            <Link href={`/items/${claim.workItemId}`}>
              <strong>{claim.number}</strong>
              <ClaimStateTag state={claim.state} />
              <span className={styles.muted}>
                {format.dayOf(claim.occurredAt)} · {claim.contractNumber}
              </span>
            </Link>
          </li>
        ))}
      </ul>
      {live.data?.hasMore && (
        <Button variant="subtle" aria-busy={live.loading} onClick={() => setCount(count + 1)}>
          {t('more')}
        </Button>
      )}
    </section>
  );
}
