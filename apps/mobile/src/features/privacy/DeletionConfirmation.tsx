import { create } from 'zustand';
import { useSession } from '../../session/session';
import { Notice } from '../../ui/Notice';
import { usePrivacyTexts } from './texts';

/** The request ends the sign-in, so its confirmation waits on Welcome until the next one. */
export const useJustRequested = create(() => false);

useSession.subscribe((now, before) => {
  if (now.status === 'signedIn' && before.status !== 'signedIn')
    useJustRequested.setState(false, true);
});

export function DeletionConfirmation() {
  const t = usePrivacyTexts();
  return useJustRequested() && <Notice tone="success" text={t('requested')} />;
}
