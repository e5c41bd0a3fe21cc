import type { WorkAction } from '@insurance/domain/work-items';
import { Button } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { Notice } from '../../ui/marks.tsx';
import { ItemHeader } from './ItemHeader.tsx';
import { summaryOf, viewOf } from './kinds.tsx';
import styles from './page.module.css';
import type { Item } from './queries.ts';
import { useTexts } from './texts.ts';
import { useItemWork } from './use-item-work.ts';

export type OnPerformed = (item: Item, action: WorkAction) => void;

interface OpenItemProps {
  clerkId: string;
  item: Item;
  fileButton: ReactNode;
  onPerformed: OnPerformed;
}

export function OpenItem({ clerkId, item, fileButton, onPerformed }: OpenItemProps) {
  const t = useTexts();
  const { work, changed, setback, acknowledge } = useItemWork(clerkId, item, (action) =>
    onPerformed(item, action),
  );
  const { timeline, composer } = viewOf(item, work);

  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus({ preventScroll: true }), []);

  const heldBack = changed && setback === 'heldBack';
  const acknowledgeButton = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    if (heldBack) acknowledgeButton.current?.focus();
  }, [heldBack]);

  const hasNews = summaryOf(item).updatedAt !== work.seenUntil;
  const news = hasNews ? t('changedNews') : t('changedState', { state: t(item.state) });

  return (
    <>
      <title>{`${summaryOf(item).subject} · ${t('queue')}`}</title>
      <ItemHeader item={item} work={work} headingRef={heading}>
        {fileButton}
      </ItemHeader>
      {timeline}
      <div className={styles.notices}>
        {setback && !heldBack && (
          <Notice tone={setback === 'arrived' ? 'success' : 'danger'}>{t(setback)}</Notice>
        )}
        {changed && (
          <Notice
            tone="warning"
            action={
              <Button
                ref={acknowledgeButton}
                variant="default"
                onClick={() => {
                  acknowledge();
                  heading.current?.focus({ preventScroll: true });
                }}
              >
                {t('acknowledge')}
              </Button>
            }
          >
            {heldBack && <strong>{t('heldBack')} </strong>}
            {news}
          </Notice>
        )}
      </div>
      {composer}
    </>
  );
}
