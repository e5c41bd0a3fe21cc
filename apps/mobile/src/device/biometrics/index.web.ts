import { attempt } from '../result';
import type { Biometrics } from './types';

// WebAuthn with the device's own authenticator. No server takes part: the lock only needs to know
// that the device has verified its user.

const random = () => crypto.getRandomValues(new Uint8Array(32));
const toHandle = (id: ArrayBuffer) => btoa(String.fromCharCode(...new Uint8Array(id)));
const toId = (handle: string) => Uint8Array.from(atob(handle), (each) => each.charCodeAt(0));

const es256 = -7;
const rs256 = -257;

function hasVerifiedUser({ response }: PublicKeyCredential) {
  const data = new Uint8Array((response as AuthenticatorAssertionResponse).authenticatorData);
  const [flags = 0] = data.subarray(32);
  return (flags & 0b100) !== 0;
}

async function available() {
  // WebAuthn needs a host name.
  if (/^[\d.]+$|:/.test(location.hostname)) return false;
  const answer = await attempt(() =>
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  );
  return answer.status === 'ok' && answer.value;
}

let request: AbortController | undefined;

/** A browser takes one request at a time, and one that nobody answered would block the next. */
function nextSignal() {
  request?.abort();
  return (request = new AbortController()).signal;
}

export const biometrics: Biometrics = {
  available,

  async enrol(name) {
    const created = await attempt(() =>
      navigator.credentials.create({
        signal: nextSignal(),
        publicKey: {
          challenge: random(),
          rp: { name: location.hostname },
          user: { id: random(), name, displayName: name },
          pubKeyCredParams: [es256, rs256].map((alg) => ({ type: 'public-key', alg })),
          authenticatorSelection: {
            authenticatorAttachment: 'platform',
            userVerification: 'required',
            residentKey: 'discouraged',
          },
        },
      }),
    );
    if (created.status !== 'ok' || !created.value) return { status: 'cancelled' };
    return { status: 'ok', value: toHandle((created.value as PublicKeyCredential).rawId) };
  },

  async scan(handle) {
    // By design, a browser reports a deleted credential just as it does a cancel.
    if (!(await available())) return { status: 'ok', value: 'enrolmentChanged' };
    const asserted = await attempt(() =>
      navigator.credentials.get({
        signal: nextSignal(),
        publicKey: {
          challenge: random(),
          allowCredentials: [{ type: 'public-key', id: toId(handle), transports: ['internal'] }],
          userVerification: 'required',
        },
      }),
    );
    const credential = asserted.status === 'ok' ? asserted.value : null;
    return credential && hasVerifiedUser(credential as PublicKeyCredential)
      ? { status: 'ok', value: 'recognised' }
      : { status: 'cancelled' };
  },

  forget: () => attempt(() => request?.abort()),
};
