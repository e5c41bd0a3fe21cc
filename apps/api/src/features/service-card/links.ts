import { createHmac, timingSafeEqual } from 'node:crypto';

export const checkPath = '/card/';

interface Signable {
  id: string;
  linkKey: string;
}

/** The card's random id and its signature. Shorter than a JWT, so the QR code stays coarse. */
export function linkToken({ id, linkKey }: Signable) {
  const idBytes = Buffer.from(id.replaceAll('-', ''), 'hex');
  const signature = createHmac('sha256', linkKey).update(idBytes).digest().subarray(0, 17);
  return Buffer.concat([idBytes, signature]).toString('base64url');
}

/** The card that a token claims to be for, in a form that PostgreSQL reads as a UUID. */
export const claimedCardId = (token: string) =>
  /^[\w-]{44}$/.test(token) ? Buffer.from(token, 'base64url').toString('hex', 0, 16) : null;

export const isTokenOf = (card: Signable, token: string) =>
  timingSafeEqual(Buffer.from(linkToken(card)), Buffer.from(token));
