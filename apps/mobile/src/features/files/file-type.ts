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

function jpegEnds(content: Uint8Array, view: DataView) {
  // The segments before the picture are skipped, as they hold a preview with an end of its own.
  let at = 2;
  while (at + 4 <= content.length && content[at] === 0xff && content[at + 1] !== 0xda) {
    at += content[at + 1] === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  for (at = content.indexOf(0xff, at); at >= 0; at = content.indexOf(0xff, at + 1)) {
    if (content[at + 1] === 0xd9) return true;
  }
  return false;
}

function pngEnds(content: Uint8Array, view: DataView) {
  for (let at = 8; at + 12 <= content.length; at += 12 + view.getUint32(at)) {
    if (String.fromCharCode(...content.subarray(at + 4, at + 8)) === 'IEND') return true;
  }
  return false;
}

/** Shrinking such a photo would fill its missing part with grey, and the server could not tell. */
export function isCutShort(content: Uint8Array) {
  const view = new DataView(content.buffer, content.byteOffset, content.length);
  const mime = typeOf(content);
  if (mime === 'image/jpeg') return !jpegEnds(content, view);
  return mime === 'image/png' && !pngEnds(content, view);
}
