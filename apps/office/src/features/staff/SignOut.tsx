import { ActionIcon, Button, Group, Stack } from '@mantine/core';
import { LogOut } from 'lucide-react';
import { useState } from 'react';
import { write, type Failure } from '../../api/client.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Notice } from '../../ui/marks.tsx';
import { signOutMutation } from './queries.ts';
import { useTexts } from './texts.ts';

export function SignOut({
  hasDrafts,
  onSignedOut,
}: {
  hasDrafts: () => boolean;
  onSignedOut: () => void;
}) {
  const t = useTexts();
  const [obstacle, setObstacle] = useState<'drafts' | Failure>();
  const stay = () => setObstacle(undefined);

  async function signOut() {
    const { failure } = await write(signOutMutation, {});
    if (failure) setObstacle(failure);
    else onSignedOut();
  }

  return (
    <>
      <ActionIcon
        aria-label={t('signOut')}
        title={t('signOut')}
        onClick={() => {
          if (hasDrafts()) setObstacle('drafts');
          else void signOut();
        }}
      >
        <LogOut size={20} />
      </ActionIcon>
      <Dialog title={t('signOut')} opened={Boolean(obstacle)} onClose={stay}>
        <Stack>
          {obstacle === 'drafts' ? (
            <p>{t('draftsWarning')}</p>
          ) : (
            obstacle && (
              <Notice tone="danger">
                {t('stillSignedIn')} {t(obstacle)}
              </Notice>
            )
          )}
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={stay}>
              {t('stay')}
            </Button>
            <Button onClick={() => void signOut()}>{t('signOut')}</Button>
          </Group>
        </Stack>
      </Dialog>
    </>
  );
}
