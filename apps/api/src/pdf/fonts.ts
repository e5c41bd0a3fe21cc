import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// The fonts built into PDF lack letters such as Ş, Ł and ř.
const fontFile = (weight: string) =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));

async function openFonts() {
  const { create } = await import('fontkit');
  // PDFKit takes an opened font wherever it takes a path, which its published types do not say.
  const open = (weight: string) => create(readFileSync(fontFile(weight))) as unknown as string;
  return { regular: open('400Regular'), strong: open('600SemiBold') };
}

let opened: ReturnType<typeof openFonts> | undefined;

/** Decoding a font's tables costs more than the rest of a letter, so it is done once. */
export const fonts = () => (opened ??= openFonts());
