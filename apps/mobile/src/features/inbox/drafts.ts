import { useSession } from '../../session/session';

interface Draft {
  subject: string;
  body: string;
}

/**
 * What was typed and not yet sent, by conversation. It waits through leaving the screen and
 * through an expired sign-in, and goes when the customer signs out or another signs in.
 */
export const drafts = new Map<string, Draft>();

let owner: string | undefined;
function follow(session: ReturnType<typeof useSession.getState>) {
  if (session.status === 'signedOut' && session.expired) return;
  const customerId = session.status === 'signedIn' ? session.customerId : undefined;
  if (customerId !== owner) drafts.clear();
  owner = customerId;
}
follow(useSession.getState());
useSession.subscribe(follow);
