import { passwordForm } from '@insurance/domain/access-forms';
import { useOnline } from '../../api/transport';
import { unlockWithPassword } from '../../session/lock-password';
import { signInAgain } from '../../session/session';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FailureNotice } from '../../ui/forms/FailureNotice';
import { TextField } from '../../ui/forms/TextField';
import { useForm } from '../../ui/forms/use-form';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLockTexts } from './texts';

export function UnlockScreen() {
  const t = useLockTexts();
  const online = useOnline();
  const { control, submit, busy, failure } = useForm(
    passwordForm,
    { password: '' },
    ({ password }) => unlockWithPassword(password),
  );
  return (
    <Screen title={t('unlockWithPassword')}>
      {!online && !failure && <Notice tone="info" text={t('offline')} />}
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t('password')}
        onSubmit={submit}
      />
      <FailureNotice failure={failure} />
      <Button label={t('prompt')} onPress={submit} busy={busy} />
      {online && (
        <Section title={t('forgot')}>
          <Text colour="muted">{t('forgotBody')}</Text>
          <Button kind="secondary" label={t('signInAgain')} onPress={signInAgain} />
        </Section>
      )}
    </Screen>
  );
}
