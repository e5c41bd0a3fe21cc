import { Button } from '@mantine/core';
import { useState } from 'react';
import { write } from '../../api/client.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Notice } from '../../ui/marks.tsx';
import styles from './documents.module.css';
import { retractMutation, type ListedDocument } from './queries.ts';
import { useTexts } from './texts.ts';

interface RetractProps {
  document: ListedDocument;
  onClose: (retracted: boolean) => void;
}

export function RetractDialog({ document: { id, title, read, file }, onClose }: RetractProps) {
  const t = useTexts();
  const [state, setState] = useState<'pending' | 'failed'>();

  async function retract() {
    setState('pending');
    const { failure } = await write(retractMutation, {
      input: { id, customerId: file.customerId },
    });
    // The only refusal is that it is gone already, which is what was wanted.
    if (failure) setState('failed');
    else onClose(true);
  }

  return (
    <Dialog opened title={t('retractTitle')} onClose={() => onClose(false)}>
      <div className={styles.form}>
        <p>{t('retractHint', { title })}</p>
        {read && <Notice tone="warning">{t('alreadyRead')}</Notice>}
        {state === 'failed' && <Notice tone="danger">{t('notRetracted')}</Notice>}
        <div className={styles.actions}>
          <Button variant="default" onClick={() => onClose(false)}>
            {t('cancel')}
          </Button>
          <Button loading={state === 'pending'} onClick={() => void retract()}>
            {t('retract')}
          </Button>
        </div>
      </div>
    </Dialog>
  );
}
