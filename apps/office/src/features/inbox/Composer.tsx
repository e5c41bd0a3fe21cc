import { problemsOf } from '@insurance/domain/fields';
import { replyForm } from '@insurance/domain/inbox-forms';
import { messageRules } from '@insurance/domain/inbox-rules';
import { stateAfter } from '@insurance/domain/work-items';
import { Button, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { useRef, useState } from 'react';
import { pick, write } from '../../api/client.ts';
import type { ItemWork } from '../../api/item-work.ts';
import { KeyHint, useShortcut } from '../../ui/shortcuts.tsx';
import styles from './inbox.module.css';
import { replyMutation } from './queries.ts';
import { useTexts } from './texts.ts';

const replyActions = ['REPLY_AND_CLOSE', 'REPLY'] as const;

export function Composer({ work }: { work: ItemWork }) {
  const t = useTexts();
  const field = useRef<HTMLTextAreaElement>(null);
  const [mistake, setMistake] = useState<'required' | 'tooLong'>();
  useShortcut('r', () => {
    field.current?.focus();
    field.current?.setSelectionRange(work.draft.length, work.draft.length);
  });

  const offered = replyActions.filter((action) => stateAfter(work.state, action));
  if (offered.length === 0)
    return <p className={styles.closed}>{t(work.draft ? 'closedWithDraft' : 'closed')}</p>;

  function send(action: (typeof replyActions)[number]) {
    const { data, error } = replyForm.safeParse({ body: work.draft });
    if (error) {
      setMistake(problemsOf(error)[0]?.code === 'TOO_LONG' ? 'tooLong' : 'required');
      field.current?.focus();
      return;
    }
    const input = {
      id: work.idFor(data.body),
      body: data.body,
      close: action === 'REPLY_AND_CLOSE',
    };
    void work.perform(
      action,
      async (item) =>
        pick(await write(replyMutation, { input: { ...item, ...input } }), ({ reply }) => reply),
      { sendsDraft: true },
    );
  }

  return (
    <div className={styles.composer}>
      <Textarea
        ref={field}
        label={t('reply')}
        placeholder={t('placeholder', { name: work.customerName })}
        autosize
        minRows={3}
        maxRows={10}
        value={work.draft}
        readOnly={Boolean(work.pending)}
        error={mistake && t(mistake, { max: messageRules.bodyMaxLength })}
        errorProps={{ role: 'alert' }}
        onChange={({ target }) => {
          work.setDraft(target.value);
          setMistake(undefined);
        }}
        onKeyDown={(event) =>
          getHotkeyHandler([
            ['mod+Enter', () => send('REPLY')],
            ['mod+shift+Enter', () => send('REPLY_AND_CLOSE')],
            ['Escape', () => field.current?.blur()],
          ])(event)
        }
      />
      <div className={styles.actions}>
        <span>{work.draft && t('draftKept')}</span>
        {offered.map((action) => (
          <Button
            key={action}
            variant={action === 'REPLY' ? 'filled' : 'default'}
            loading={work.pending === action}
            onClick={() => send(action)}
          >
            {t(action)}
            {action === 'REPLY' && <KeyHint keys="Ctrl ↵" />}
          </Button>
        ))}
      </div>
    </div>
  );
}
