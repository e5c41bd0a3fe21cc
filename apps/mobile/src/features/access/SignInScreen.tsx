import { signInForm } from '@insurance/domain/access-forms';
import { publicClient, request } from '../../api/client';
import { startSession, useSession } from '../../session/session';
import { Submit } from '../../ui/forms/Submit';
import { TextField } from '../../ui/forms/TextField';
import { useForm } from '../../ui/forms/use-form';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SignIn } from './operations';
import { OwnDeviceField } from './OwnDeviceField';
import { useAccessTexts } from './texts';

export function SignInScreen() {
  const t = useAccessTexts();
  const expired = useSession((session) => session.status === 'signedOut' && session.expired);
  const form = useForm(signInForm, { login: '', password: '', rememberDevice: false }, (input) =>
    startSession(input, async () => (await request(publicClient, SignIn, { input })).signIn),
  );
  const field = { control: form.control, onSubmit: form.submit };

  return (
    <Screen title={t('signIn')}>
      {expired && <Notice tone="info" text={t('expired')} />}
      <TextField {...field} name="login" kind="login" label={t('login')} />
      <TextField {...field} name="password" kind="password" label={t('password')} />
      <OwnDeviceField control={form.control} />
      <Submit form={form} label={t('signIn')} />
    </Screen>
  );
}
