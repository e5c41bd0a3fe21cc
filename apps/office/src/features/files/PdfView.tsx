import { Button, Loader, PasswordInput } from '@mantine/core';
import { FileLock, FileX } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Blank } from '../../ui/states.tsx';
import styles from './files.module.css';
import type { PdfState } from './pdfjs.ts';
import { useTexts } from './texts.ts';
import { Tools } from './Tools.tsx';

function Unlock({ wrong, unlock }: Extract<PdfState, { is: 'locked' }>) {
  const t = useTexts();
  const [password, setPassword] = useState('');
  return (
    <Blank icon={FileLock} title={t('locked')} hint={t('lockedHint')}>
      <form
        className={styles.unlock}
        onSubmit={(event) => {
          event.preventDefault();
          unlock(password);
        }}
      >
        <PasswordInput
          autoFocus
          autoComplete="off"
          label={t('password')}
          value={password}
          error={wrong && t('passwordWrong')}
          errorProps={{ role: 'alert' }}
          onChange={({ target }) => setPassword(target.value)}
        />
        <Button type="submit">{t('unlock')}</Button>
      </form>
    </Blank>
  );
}

export function PdfView(props: { url: string; name: string; onBroke: () => void }) {
  const { url, name } = props;
  const t = useTexts();
  const container = useRef<HTMLDivElement>(null);
  const [state, setState] = useState<PdfState>({ is: 'loading' });
  const broke = useEffectEvent(props.onBroke);

  useEffect(() => {
    const showing = new AbortController();
    const { signal } = showing;
    async function show() {
      const [{ showPdf }, response] = await Promise.all([
        import('./pdfjs.ts'),
        fetch(url, { signal }),
      ]);
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      const bytes = await response.arrayBuffer();
      if (container.current && !signal.aborted) showPdf(container.current, bytes, signal, setState);
    }
    show().catch(() => signal.aborted || broke());
    return () => showing.abort();
  }, [url]);

  return (
    <>
      <div className={styles.stage}>
        <div
          ref={container}
          className={styles.pdf}
          role="document"
          aria-label={name}
          tabIndex={state.is === 'shown' ? 0 : -1}
        >
          <div className="pdfViewer" />
        </div>
        {state.is !== 'shown' && (
          <div className={styles.cover}>
            {state.is === 'loading' && <Loader m="auto" role="status" aria-label={t('opening')} />}
            {state.is === 'locked' && <Unlock {...state} />}
            {state.is === 'unreadable' && (
              <Blank icon={FileX} title={t('unreadable')} hint={t('unreadableHint')} />
            )}
          </div>
        )}
      </div>
      {state.is === 'shown' && (
        <Tools onZoom={state.zoom} onTurn={state.turn}>
          {t(state.pages === 1 ? 'onePage' : 'pages', { pages: state.pages })}
        </Tools>
      )}
    </>
  );
}
