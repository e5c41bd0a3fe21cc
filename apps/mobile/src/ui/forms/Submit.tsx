import { useOnline } from '../../api/transport';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { FailureNotice } from './FailureNotice';
import { useProblemTexts } from './texts';
import type { Failure } from './use-action';

interface Props {
  form: { submit: () => void; busy: boolean; failure: Failure | null };
  label: string;
}

/** Why a form cannot be sent, or why sending it failed. */
export function SubmitNotice({ failure }: { failure: Failure | null }) {
  const t = useProblemTexts();
  const online = useOnline();
  if (failure || online) return <FailureNotice failure={failure} />;
  return <Notice tone="warning" text={t('offline')} />;
}

export function Submit({ form, label }: Props) {
  const online = useOnline();
  return (
    <Stack gap="m">
      <SubmitNotice failure={form.failure} />
      <Button label={label} onPress={form.submit} busy={form.busy} disabled={!online} />
    </Stack>
  );
}
