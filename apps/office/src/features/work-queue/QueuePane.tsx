import { workStates } from '@insurance/domain/work-items';
import { CheckCheck } from 'lucide-react';
import { Link } from 'wouter';
import { Blank, Missing, ShowMore, Stale } from '../../ui/states.tsx';
import { useNow } from '../../ui/use-now.ts';
import { addressOf } from './addresses.ts';
import { storedDraft } from './drafts.ts';
import styles from './queue.module.css';
import { QueueRow } from './QueueRow.tsx';
import { useTexts } from './texts.ts';
import type { Queue } from './use-queue.ts';

export function QueuePane({
  queue,
  openId,
  clerkId,
}: {
  queue: Queue;
  openId?: string;
  clerkId: string;
}) {
  const t = useTexts();
  const now = useNow(30_000);
  const { list, data, counts } = queue;
  return (
    <section className={styles.queue} aria-label={t('queue')}>
      <div className={styles.heading}>
        <h1>{t('queue')}</h1>
        <span>{t(list === 'DONE' ? 'latestFirst' : 'longestFirst')}</span>
      </div>
      <nav className={styles.lists}>
        {workStates.map((state) => (
          <Link key={state} href={addressOf(state, openId)} aria-current={state === list}>
            {t(state)} <span>{counts?.[state]}</span>
          </Link>
        ))}
      </nav>
      <Stale live={queue} />
      <div key={list} className={styles.rows}>
        {!data && <Missing live={queue} />}
        {data?.nodes.length === 0 && (
          <Blank icon={CheckCheck} title={t(`empty${list}`)} hint={t(`empty${list}Hint`)} />
        )}
        <ul>
          {data?.nodes.map((row) => (
            <QueueRow
              key={row.id}
              row={row}
              now={now}
              isOpen={row.id === openId}
              hasDraft={row.id !== openId && Boolean(storedDraft(clerkId, row.id))}
            />
          ))}
        </ul>
        <ShowMore pages={queue} />
      </div>
    </section>
  );
}
