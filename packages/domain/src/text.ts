/** Text with line breaks, without the control characters that pasting brings along. */
export const cleanText = (typed: string) =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .normalize('NFC')
    .trim();

export const cleanLine = (typed: string) => cleanText(typed).replace(/\s+/g, ' ');

/** Numbers and codes compare without regard to spaces, invisible characters and letter case. */
export const compact = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Cc}\p{Cf}]/gu, '')
    .toUpperCase();
