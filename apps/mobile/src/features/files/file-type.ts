import type { acceptedMimes } from '@insurance/domain/file-rules';

const signatures: [(typeof acceptedMimes)[number], RegExp][] = [
  ['application/pdf', /^(\xef\xbb\xbf)?%PDF/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG/],
  ['image/heic', /^[^]{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/],
];

export const headLength = 12;

/** Which accepted type a file is, by its first bytes. It spares an upload; the server decides. */
export function typeOf(content: Uint8Array) {
  const head = String.fromCharCode(...content.subarray(0, headLength));
  return signatures.find(([, signature]) => signature.test(head))?.[0];
}
