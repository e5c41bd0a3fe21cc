import { useHotkeys, useLocalStorage } from '@mantine/hooks';
import { useTexts } from './texts.ts';
import styles from './ui.module.css';

/** Speech input types letters, so keys without a modifier can be switched off (WCAG 2.1.4). */
export const useSingleKeys = () =>
  useLocalStorage({ key: 'office.singleKeys', defaultValue: true, getInitialValueInEffect: false });

/** A letter that acts outside fields and dialogs. Holding it down acts once. */
export function useShortcut(letter: string, act: () => void) {
  const [enabled] = useSingleKeys();
  function onKey(event: KeyboardEvent) {
    if (event.repeat || document.querySelector('[role=dialog]')) return;
    event.preventDefault();
    act();
  }
  useHotkeys(enabled ? [[letter, onKey, { preventDefault: false }]] : []);
}

export function Keys({ keys }: { keys: string }) {
  const t = useTexts();
  return <kbd className={styles.key}>{keys.replace('Ctrl', t('control'))}</kbd>;
}

/** The key on a button. It is no part of the button's name. */
export function KeyHint({ keys }: { keys: string }) {
  const [enabled] = useSingleKeys();
  if (keys.length === 1 && !enabled) return null;
  return (
    <span aria-hidden className={styles.hint}>
      <Keys keys={keys} />
    </span>
  );
}
