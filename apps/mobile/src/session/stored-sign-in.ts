import type { DeviceResult } from '../device/result';
import { secrets } from '../device/secrets';

export interface StoredSignIn {
  customerId: string;
  /** Null in a browser, which has it in a cookie. */
  refreshToken: string | null;
  ownDevice: boolean;
}

/** `ending` is a sign-in that the customer has left, and that the server has yet to hear of. */
type Slot = 'sign-in' | 'ending';

export async function readSignIn(slot: Slot): Promise<DeviceResult<StoredSignIn | null>> {
  const stored = await secrets.read(slot);
  if (stored.status !== 'ok') return stored;
  return { status: 'ok', value: stored.value ? (JSON.parse(stored.value) as StoredSignIn) : null };
}

export const storeSignIn = (slot: Slot, signIn: StoredSignIn) =>
  secrets.write(slot, JSON.stringify(signIn), { lasting: signIn.ownDevice || slot === 'ending' });

export const forgetSignIn = (slot: Slot) => secrets.remove(slot);
