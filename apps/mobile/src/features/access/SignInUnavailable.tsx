import { useSignInUnavailable } from '../../session/unavailable';
import { Text } from '../../ui/Text';
import { useAccessTexts } from './texts';

/** For an app that has opened on its stored sign-in, which the server has yet to renew. */
export function SignInUnavailable() {
  const t = useAccessTexts();
  if (!useSignInUnavailable()) return null;
  return (
    <Text size="small" colour="muted">
      {t('unavailableSignedIn')}
    </Text>
  );
}
