import { ActionIcon, Switch } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Keyboard } from 'lucide-react';
import { Dialog } from '../../ui/Dialog.tsx';
import { Keys, useSingleKeys } from '../../ui/shortcuts.tsx';
import styles from './page.module.css';
import { useTexts } from './texts.ts';

const shortcuts = [
  ['keyNext', 'J'],
  ['keyPrevious', 'K'],
  ['keyReply', 'R'],
  ['CLOSE', 'E'],
  ['keySend', 'Ctrl ↵'],
  ['keySendAndClose', 'Ctrl ⇧ ↵'],
  ['keyLeave', 'Esc'],
] as const;

export function ShortcutHelp() {
  const t = useTexts();
  const [opened, { open, close }] = useDisclosure();
  const [enabled, setEnabled] = useSingleKeys();
  return (
    <>
      <ActionIcon aria-label={t('shortcuts')} title={t('shortcuts')} onClick={open}>
        <Keyboard size={20} />
      </ActionIcon>
      <Dialog title={t('shortcuts')} opened={opened} onClose={close}>
        <ul className={styles.shortcuts}>
          {shortcuts.map(([text, keys]) => (
            <li key={text}>
              {t(text)} <Keys keys={keys} />
            </li>
          ))}
        </ul>
        <Switch
          size="md"
          py="md"
          label={t('singleKeys')}
          checked={enabled}
          onChange={({ target }) => setEnabled(target.checked)}
        />
      </Dialog>
    </>
  );
}
