import { errors, jwtVerify, SignJWT } from 'jose';
import { secondsAfter, type Services } from './services.ts';

type Signer = Pick<Services, 'keys' | 'clock'>;

/** A kind of signed token. Its audience keeps it from passing for any other kind. */
export function tokenKind<Claims extends { sub: string }>(audience: string) {
  return {
    async sign({ keys, clock }: Signer, claims: Claims, validSeconds: number) {
      const key = keys.current(clock());
      return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256', kid: key.id })
        .setAudience(audience)
        .setExpirationTime(secondsAfter(clock(), validSeconds))
        .sign(await key.signing);
    },

    /** The claims, or null for a token that is altered, expired or of another kind. */
    async verify({ keys, clock }: Signer, token: string): Promise<Claims | null> {
      function keyFor({ kid }: { kid?: string }) {
        const key = keys.verifying(kid, clock());
        if (!key) throw new errors.JWKSNoMatchingKey();
        return key.signing;
      }
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: clock() };
        return (await jwtVerify<Claims>(token, keyFor, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
