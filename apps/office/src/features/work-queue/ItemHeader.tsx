import { canMoveByHand, stateAfter } from '@insurance/domain/work-items';
import { Button } from '@mantine/core';
import { Check, RotateCcw } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import { pick, write } from '../../api/client.ts';
import type { ItemWork } from '../../api/item-work.ts';
import { useFormats } from '../../ui/i18n.ts';
import { KeyHint, useShortcut } from '../../ui/shortcuts.tsx';
import { guardedCloseOf, summaryOf } from './kinds.tsx';
import styles from './page.module.css';
import { moveMutation, type Item } from './queries.ts';
import { StateTag } from './StateTag.tsx';
import { useTexts } from './texts.ts';

const moves = ['REOPEN', 'CLOSE'] as const;

interface ItemHeaderProps {
  item: Item;
  work: ItemWork;
  headingRef: Ref<HTMLHeadingElement>;
  children: ReactNode;
}

export function ItemHeader({ item, work, headingRef, children }: ItemHeaderProps) {
  const t = useTexts();
  const format = useFormats();
  const possible = moves.filter(
    (action) => canMoveByHand(item.kind) && stateAfter(item.state, action),
  );

  const move = (action: (typeof moves)[number]) =>
    void work.perform(action, async (seen) =>
      pick(await write(moveMutation, { input: { ...seen, action } }), (data) => data.moveWorkItem),
    );
  const guardedClose =
    possible.includes('CLOSE') && guardedCloseOf(item, work, () => move('CLOSE'));
  const offered = possible.filter((action) => action !== 'CLOSE' || !guardedClose);
  useShortcut('e', () => {
    if (offered.includes('CLOSE')) move('CLOSE');
  });

  return (
    <header className={styles.header}>
      <div className={styles.title}>
        <h2 ref={headingRef} tabIndex={-1}>
          {summaryOf(item).subject}
        </h2>
        <p>
          <StateTag state={item.state} />
          {t('since', { day: format.dayOf(item.since), time: format.timeOf(item.since) })}
        </p>
      </div>
      <div className={styles.moves}>
        {children}
        {offered.map((action) => (
          <Button
            key={action}
            variant="default"
            loading={work.pending === action}
            onClick={() => move(action)}
            leftSection={action === 'CLOSE' ? <Check size={16} /> : <RotateCcw size={16} />}
          >
            {t(action)}
            {action === 'CLOSE' && <KeyHint keys="E" />}
          </Button>
        ))}
        {guardedClose}
      </div>
    </header>
  );
}
