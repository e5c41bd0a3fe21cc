import { Button, CopyButton, Group, Stack, TextInput } from '@mantine/core';
import type { Credentials } from './queries.ts';
import { useTexts } from './texts.ts';

export function TemporaryPassword({
  email,
  password,
  onDone,
}: Credentials & { onDone: () => void }) {
  const t = useTexts();
  return (
    <Stack>
      <p>{t('temporaryHint')}</p>
      <TextInput
        readOnly
        label={t('passwordFor', { email })}
        value={password}
        styles={{ input: { fontFamily: 'monospace' } }}
        onFocus={({ target }) => target.select()}
        data-autofocus
      />
      <Group justify="end" gap="xs">
        <CopyButton value={password}>
          {({ copied, copy }) => (
            <Button variant="default" onClick={copy}>
              {t(copied ? 'copied' : 'copy')}
            </Button>
          )}
        </CopyButton>
        <Button onClick={onDone}>{t('done')}</Button>
      </Group>
    </Stack>
  );
}
