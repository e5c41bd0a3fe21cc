import { Button } from '@mantine/core';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { pick, read } from '../../api/client.ts';
import { subjectOf, type ItemWork } from '../../api/item-work.ts';
import { readPages } from '../../api/pages.ts';
import { useLive } from '../../api/use-live.ts';
import { useFormats } from '../../ui/i18n.ts';
import { Initials, Tag } from '../../ui/marks.tsx';
import { Stale } from '../../ui/states.tsx';
import { Attachments } from '../files/index.ts';
import styles from './inbox.module.css';
import { olderMessagesQuery, type Conversation, type Message } from './queries.ts';
import { useTexts } from './texts.ts';

function Entry({ message, work }: { message: Message; work: ItemWork }) {
  const t = useTexts();
  const format = useFormats();
  const { sentAt, receipt } = message;
  const ours = message.sender === 'AGENCY';
  const name = ours ? (message.authorName ?? t('agency')) : work.customerName;
  const isNew = Date.parse(sentAt) > Date.parse(work.seenUntil);
  return (
    <li className={styles.entry} data-ours={ours} data-new={isNew}>
      <Initials name={name} ours={ours} size={13} />
      <div className={styles.content}>
        <p className={styles.byline}>
          <strong>{name}</strong>
          <time dateTime={sentAt}>
            {format.dayOf(sentAt)}, {format.timeOf(sentAt)}
          </time>
          {isNew && <Tag tone="warning">{t('new')}</Tag>}
        </p>
        {receipt && (
          <p className={styles.receipt}>
            <Tag tone="info">{t(receipt.category)}</Tag>
            {receipt.contractNumber && t('forContract', { number: receipt.contractNumber })}
          </p>
        )}
        {message.body && (
          <p className={styles.body} dir="auto">
            {message.body}
          </p>
        )}
        <Attachments files={message.attachments} />
      </div>
    </li>
  );
}

export function Timeline({ item, work }: { item: Conversation; work: ItemWork }) {
  const t = useTexts();
  const { id } = item;
  const { nodes: latest, pageInfo } = subjectOf(item.conversation).messages;
  const [count, setCount] = useState(0);
  const older = useLive(
    useCallback(
      () =>
        readPages({ count, after: pageInfo.endCursor }, async (after) =>
          pick(
            await read(olderMessagesQuery, { id, after }),
            (data) => data.workItem?.thread?.messages,
          ),
        ),
      [count, id, pageInfo.endCursor],
    ),
  );

  const pane = useRef<HTMLDivElement>(null);
  const list = useRef<HTMLOListElement>(null);
  const onNewMessage = useEffectEvent(() => {
    const newest = list.current?.lastElementChild;
    // A message that is taller than the pane is read from its beginning.
    const fits = (newest?.clientHeight ?? 0) <= (pane.current?.clientHeight ?? 0);
    newest?.scrollIntoView({ block: fits ? 'nearest' : 'start' });
    work.noteArrived(latest.map((message) => message.id));
  });
  const newestId = latest[0]?.id;
  useEffect(() => onNewMessage(), [newestId]);

  return (
    <div
      ref={pane}
      className={styles.timeline}
      role="group"
      aria-label={t('messages')}
      tabIndex={0}
    >
      <div>
        <Stale live={older} />
        {pageInfo.hasNextPage && older.data?.hasMore && (
          <Button
            variant="subtle"
            fullWidth
            mb="md"
            aria-busy={older.loading}
            onClick={() => setCount(count + 1)}
          >
            {t('older')}
          </Button>
        )}
        <ol ref={list}>
          {[...latest, ...(older.data?.nodes ?? [])].reverse().map((message) => (
            <Entry key={message.id} message={message} work={work} />
          ))}
        </ol>
      </div>
    </div>
  );
}
