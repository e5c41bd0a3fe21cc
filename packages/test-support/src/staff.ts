import { TOTP } from 'otpauth';
import { graphqlClient } from './clients.ts';

export const ownPassword = 'eigenes-passwort-7';

/** What an authenticator app shows, `steps` half-minutes from now. */
export const authenticatorCode = (secret: string, steps = 0) =>
  new TOTP({ secret: secret.replaceAll(' ', '') }).generate({
    timestamp: Date.now() + steps * 30_000,
  });

interface Answer {
  secondStep: { needsNewPassword: boolean; enrolment: { secret: string } | null } | null;
  problems: { code: string; path: string[] }[];
}

/** One request to sign in. `office` is a signed-in client if it set the cookie. */
export async function trySignIn(url: string, input: Record<string, string | undefined>) {
  const endpoint = `${url}/office/graphql`;
  const { headers, data } = await graphqlClient(endpoint, { origin: url }).raw(
    `mutation ($input: SignInInput!) { signIn(input: $input) {
      secondStep { needsNewPassword enrolment { secret } } problems { code path }
    } }`,
    { input },
  );
  const cookie = headers.get('set-cookie')?.split(';')[0];
  const office = cookie ? graphqlClient(endpoint, { origin: url, cookie }) : null;
  return { ...(data as { signIn: Answer }).signIn, office };
}

/** The first sign-in with a temporary password, which `ownPassword` replaces. */
export async function enrol(url: string, credentials: { email: string; password: string }) {
  const secret = (await trySignIn(url, credentials)).secondStep?.enrolment?.secret ?? '';
  const code = authenticatorCode(secret);
  const { office, problems } = await trySignIn(url, {
    ...credentials,
    code,
    newPassword: ownPassword,
  });
  if (!office) throw new Error(`Sign-in refused: ${JSON.stringify(problems)}`);
  return Object.assign(office, { secret, code });
}
