import FileLock from 'lucide-react-native/icons/file-lock';
import { useId, useState } from 'react';
import { Button } from '../../../ui/Button';
import { Field, Input } from '../../../ui/forms/Field';
import { Notice } from '../../../ui/Notice';
import { Scroll } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/states';
import { useViewerTexts } from './texts';

interface Props {
  /** The password that did not open it. */
  refused: string | undefined;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ refused, onSubmit }: Props) {
  const t = useViewerTexts();
  const id = useId();
  const [typed, setTyped] = useState(refused ?? '');
  const isWrong = typed === refused;
  return (
    <Scroll>
      <EmptyState glyph={FileLock} title={t('locked')} body={t('lockedBody')}>
        <Stack gap="l" style={{ alignSelf: 'stretch' }}>
          <Field id={id} label={t('password')}>
            <Input
              fieldId={id}
              aria-label={t('password')}
              invalid={isWrong}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => onSubmit(typed)}
              secureTextEntry
              autoFocus={refused !== undefined}
              autoCapitalize="none"
              autoComplete="off"
            />
          </Field>
          {isWrong && <Notice tone="danger" text={t('wrongPassword')} />}
          <Button label={t('open')} onPress={() => onSubmit(typed)} />
        </Stack>
      </EmptyState>
    </Scroll>
  );
}
