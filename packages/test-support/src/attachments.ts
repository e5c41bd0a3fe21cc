import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** A plain picture, in the format that its name ends in. */
export async function picture(name: string, width = 320, height = 240) {
  const image = sharp({ create: { width, height, channels: 3, background: '#c8553d' } });
  return { name, content: await image.toFormat(name.endsWith('png') ? 'png' : 'jpeg').toBuffer() };
}

/** Noise does not compress, so this comes to over 15 MB. It lies on its side, as phones save it. */
export async function hugePhoto(name: string) {
  const raw = { width: 3400, height: 2550, channels: 3 } as const;
  const content = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { name, content };
}

export const pdfFile = (name: string, filling = '') => ({
  name,
  content: Buffer.from(`%PDF-1.4\n% ${name}${filling}\n%%EOF\n`),
});

/** One file of each accepted type. The HEIC photo poses as a JPEG, and needs SAMPLES_DIR. */
export async function eachAcceptedType() {
  const samples = process.env.SAMPLES_DIR;
  const files = [
    pdfFile('Ärztliches Attest (2).pdf'),
    await picture('a.jpg'),
    await picture('b.png'),
  ];
  if (samples) {
    files.push({ name: 'photo.jpg', content: readFileSync(join(samples, 'photos/small.heif')) });
  }
  return files;
}
