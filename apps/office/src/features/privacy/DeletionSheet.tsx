import { Button, Checkbox, Stack } from '@mantine/core';
import { useState } from 'react';
import { pick, write } from '../../api/client.ts';
import { subjectOf, type ItemWork } from '../../api/item-work.ts';
import { Facts } from '../../ui/Facts.tsx';
import { useFormats } from '../../ui/i18n.ts';
import styles from '../../ui/sheet.module.css';
import { completeMutation, type DeletionItem } from './queries.ts';
import { useTexts } from './texts.ts';

/** It cannot be undone, so it has no key. */
export function DeletionSheet({ item, work }: { item: DeletionItem; work: ItemWork }) {
  const t = useTexts();
  const format = useFormats();
  const { requestedAt, dueAt, erasedAt, conversations } = subjectOf(item.deletion);
  // Held as what goes, so that a conversation that arrives meanwhile is kept.
  const [erasing, setErasing] = useState(() =>
    conversations.filter(({ hasReceipt }) => !hasReceipt).map(({ id }) => id),
  );
  const [understood, setUnderstood] = useState(false);
  const ids = conversations.map(({ id }) => id);
  const isOpen = work.state !== 'DONE';

  const complete = () =>
    void work.perform('CLOSE', async (seen) =>
      pick(
        await write(completeMutation, { input: { ...seen, eraseThreadIds: erasing } }),
        (data) => data.completeDeletion,
      ),
    );

  return (
    <>
      <section className={styles.facts} aria-label={t('subject')} tabIndex={0}>
        <Facts
          facts={[
            [t('requested'), format.dayOf(requestedAt)],
            [t(erasedAt ? 'erased' : 'due'), format.dayOf(erasedAt ?? dueAt)],
            [t('goes'), isOpen ? t('goesWhat') : null],
            [t('stays'), t('staysWhat')],
          ]}
        />
        {isOpen && (
          <Checkbox.Group
            label={t('keep')}
            description={t('keepHint')}
            value={ids.filter((id) => !erasing.includes(id))}
            onChange={(kept) => setErasing(ids.filter((id) => !kept.includes(id)))}
          >
            <Stack mt="sm">
              {conversations.map(({ id, subject, updatedAt }) => (
                <Checkbox key={id} value={id} label={`${subject} · ${format.dayOf(updatedAt)}`} />
              ))}
            </Stack>
          </Checkbox.Group>
        )}
      </section>
      {isOpen && (
        <div className={styles.actions}>
          <Checkbox
            label={t('understood')}
            checked={understood}
            onChange={({ target }) => setUnderstood(target.checked)}
          />
          <Button disabled={!understood} loading={work.pending === 'CLOSE'} onClick={complete}>
            {t('erase')}
          </Button>
        </div>
      )}
    </>
  );
}
