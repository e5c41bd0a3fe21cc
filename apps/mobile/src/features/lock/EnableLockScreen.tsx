import { passwordForm } from '@insurance/domain/access-forms';
import type { ScreenProps } from '../../routes';
import { enableLock } from '../../session/lock-password';
import { Submit } from '../../ui/forms/Submit';
import { TextField } from '../../ui/forms/TextField';
import { useForm } from '../../ui/forms/use-form';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLockTexts } from './texts';

export function EnableLockScreen({ navigation }: ScreenProps<'EnableLock'>) {
  const t = useLockTexts();
  const form = useForm(passwordForm, { password: '' }, async ({ password }) => {
    const problems = await enableLock(password, t('prompt'));
    if (problems.length === 0) navigation.goBack();
    return problems;
  });
  return (
    <Screen title={t('toggle')}>
      <Text colour="muted">{t('enableBody')}</Text>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('password')}
        onSubmit={form.submit}
      />
      <Text size="small" colour="muted">
        {t('everyone')}
      </Text>
      <Submit form={form} label={t('enable')} />
    </Screen>
  );
}
