import type { WorkAction } from '@insurance/domain/work-items';
import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { CircleCheck, Inbox } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { Link, useLocation, useRoute } from 'wouter';
import { KeyHint, useShortcut } from '../../ui/shortcuts.tsx';
import { Blank } from '../../ui/states.tsx';
import { addressOf, useListInAddress } from './addresses.ts';
import { hasDrafts } from './drafts.ts';
import { ItemPanes } from './ItemPanes.tsx';
import styles from './page.module.css';
import type { Item } from './queries.ts';
import { QueuePane } from './QueuePane.tsx';
import { useTexts } from './texts.ts';
import { useQueue } from './use-queue.ts';

const confirmationMs = 8000;

export function WorkPage({ clerkId }: { clerkId: string }) {
  const t = useTexts();
  const [, navigate] = useLocation();
  const openId = useRoute('/items/:id')[1]?.id;
  const list = useListInAddress();
  const queue = useQueue(list);
  const [latest, setLatest] = useState<{ item: Item; action: WorkAction }>();

  // A confirmation that stayed would be taken for that of a later write.
  useEffect(() => {
    const timer = setTimeout(() => setLatest(undefined), confirmationMs);
    return () => clearTimeout(timer);
  }, [latest]);

  const rows = queue.data?.nodes ?? [];
  const position = rows.findIndex(({ id }) => id === openId);
  const next = rows[position + 1];
  const previous = rows[position - 1];
  useShortcut('j', () => {
    if (next) navigate(addressOf(list, next.id));
    else if (queue.data?.hasMore) queue.showMore();
  });
  useShortcut('k', () => {
    if (previous) navigate(addressOf(list, previous.id));
  });

  useWindowEvent('beforeunload', (event) => {
    if (hasDrafts(clerkId)) event.preventDefault();
  });

  // The answer to a write can come after the clerk has gone on to something else.
  const openNow = useRef(openId);
  useEffect(() => {
    openNow.current = openId;
  }, [openId]);

  function onPerformed(item: Item, action: WorkAction) {
    setLatest({ item, action });
    if (openNow.current !== item.id) return;
    if (action === 'REOPEN' || action === 'START_REVIEW')
      navigate(addressOf('NEEDS_ACTION', item.id), { replace: true });
    else navigate(addressOf(list, (next ?? previous)?.id));
  }

  return (
    <main className={styles.page} data-open={Boolean(openId)}>
      <QueuePane queue={queue} openId={openId} clerkId={clerkId} />
      {openId ? (
        <ItemPanes
          key={openId}
          id={openId}
          clerkId={clerkId}
          queueAddress={addressOf(list)}
          onPerformed={onPerformed}
        />
      ) : (
        <div className={styles.item}>
          <title>{`${t(list)} · ${t('queue')}`}</title>
          <Blank icon={Inbox} title={t('choose')} hint={t('chooseHint')}>
            {next && (
              <Button component={Link} href={addressOf(list, next.id)}>
                {t('openFirst')}
                <KeyHint keys="J" />
              </Button>
            )}
          </Blank>
        </div>
      )}
      <div role="status" className={styles.receipt}>
        {latest && (
          <p key={`${latest.item.id} ${latest.item.version}`}>
            <CircleCheck size={18} />
            <span>{t(`after${latest.action}`, { name: latest.item.customer.name })}</span>
            {latest.item.id !== openId && (
              <Link href={addressOf(list, latest.item.id)}>{t('view')}</Link>
            )}
          </p>
        )}
      </div>
    </main>
  );
}
