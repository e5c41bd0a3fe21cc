import { Button, Divider, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { write, type Answer } from '../../api/client.ts';
import { Notice } from '../../ui/marks.tsx';
import { useSubmit } from '../../ui/use-form.ts';
import {
  outcomeOf,
  resetSecondFactorMutation,
  resetStaffPasswordMutation,
  setStaffDisabledMutation,
  type Credentials,
  type Member,
} from './queries.ts';
import type { Saved } from './StaffForm.tsx';
import { useTexts } from './texts.ts';

const writes = {
  resetPassword: (id) => outcomeOf(write(resetStaffPasswordMutation, { id })),
  resetFactor: (id) => outcomeOf(write(resetSecondFactorMutation, { id })),
  disable: (id) => outcomeOf(write(setStaffDisabledMutation, { id, disabled: true })),
  enable: (id) => outcomeOf(write(setStaffDisabledMutation, { id, disabled: false })),
} satisfies Record<string, (id: string) => Promise<Answer<Saved>>>;
type Action = keyof typeof writes;

interface AccessActionsProps {
  member: Member;
  onDone: (credentials?: Credentials | null) => void;
}

/** Each says what it will do, and is confirmed in a second step. */
export function AccessActions({ member, onDone }: AccessActionsProps) {
  const t = useTexts();
  const [chosen, setChosen] = useState<Action>();
  const { submit, pending, messageAt } = useSubmit();
  const offered: Action[] = member.disabled
    ? ['enable']
    : ['resetPassword', 'resetFactor', 'disable'];

  async function perform(action: Action) {
    const outcome = await submit<Saved>(() => writes[action](member.id));
    if (outcome) onDone(outcome.credentials);
  }
  const trouble = messageAt('') ?? messageAt('id');

  return (
    <Stack gap="xs">
      <Divider mb="xs" color="var(--divider)" />
      {chosen ? (
        <>
          <Notice tone="warning">{t(`${chosen}Effect`, { name: member.name })}</Notice>
          {trouble && <Notice tone="danger">{trouble}</Notice>}
          <Group justify="end" gap="xs">
            <Button variant="default" autoFocus onClick={() => setChosen(undefined)}>
              {t('cancel')}
            </Button>
            <Button loading={pending} onClick={() => void perform(chosen)}>
              {t(chosen)}
            </Button>
          </Group>
        </>
      ) : (
        offered.map((action) => (
          <Button key={action} variant="default" onClick={() => setChosen(action)}>
            {t(action)}
          </Button>
        ))
      )}
    </Stack>
  );
}
