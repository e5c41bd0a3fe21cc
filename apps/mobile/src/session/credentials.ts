import { publicClient, request, type Authorise } from '../api/client';
import { graphql } from '../api/graphql';
import { storeSignIn, type StoredSignIn } from './stored-sign-in';
import { useSignInUnavailable } from './unavailable';

const Refresh = graphql(`
  mutation Refresh($input: RefreshInput!) {
    refresh(input: $input) {
      tokens {
        customerId
        accessToken
        refreshToken
      }
    }
  }
`);

class SignInEnded extends Error {}

/**
 * The tokens of one sign-in. Once it is closed they touch nothing, so a slow refresh cannot harm
 * the sign-in that follows.
 */
export function createCredentials(
  initial: StoredSignIn,
  firstAccessToken: string | undefined,
  onRefused: () => void,
) {
  let stored = initial;
  let accessToken = firstAccessToken;
  let refreshing: Promise<string> | undefined;
  let closed = false;

  // Only the server's refusal ends the sign-in. A network failure throws, and changes nothing.
  async function refresh() {
    const input = { refreshToken: stored.refreshToken };
    const answer = await request(publicClient, Refresh, { input }).catch((error: unknown) => {
      if (!closed) useSignInUnavailable.setState(true, true);
      throw error;
    });
    if (closed) throw new SignInEnded();
    useSignInUnavailable.setState(false, true);
    const { tokens } = answer.refresh;
    // In a browser, another tab may have signed someone else in.
    if (tokens?.customerId !== stored.customerId) {
      onRefused();
      throw new SignInEnded();
    }
    if (tokens.refreshToken) {
      stored = { ...stored, refreshToken: tokens.refreshToken };
      await storeSignIn('sign-in', stored);
    }
    return (accessToken = tokens.accessToken);
  }

  function validToken(refused?: string) {
    if (closed) throw new SignInEnded();
    if (accessToken !== undefined && accessToken !== refused) return accessToken;
    return (refreshing ??= refresh().finally(() => (refreshing = undefined)));
  }

  const authorise: Authorise = async (send) => {
    const token = await validToken();
    const reply = await send({ authorization: `Bearer ${token}` });
    if (reply.status !== 401) return reply;
    return send({ authorization: `Bearer ${await validToken(token)}` });
  };

  return {
    authorise,
    close: () => {
      closed = true;
      return stored;
    },
  };
}
