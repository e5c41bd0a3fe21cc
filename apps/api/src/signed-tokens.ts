import { errors, jwtVerify, SignJWT } from 'jose';
import { secondsAfter, type Services } from './services.ts';

type Signer = Pick<Services, 'keys' | 'clock'>;

/** A kind of signed token. Its audience keeps it from passing for any other kind. */
export function tokenKind<Claims extends { sub: string }>(audience: string) {
  return {
    sign: ({ keys, clock }: Signer, claims: Claims, validSeconds: number) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(secondsAfter(clock(), validSeconds))
        .sign(keys.signing),

    /** The claims, or null for a token that is altered, expired or of another kind. */
    async verify({ keys, clock }: Signer, token: string): Promise<Claims | null> {
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: clock() };
        return (await jwtVerify<Claims>(token, keys.signing, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
