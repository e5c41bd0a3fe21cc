import type { Line } from '../text-file.ts';
import { identifier, words } from './fields.ts';

const header = { addressee: [40, 69], agent: [86, 95] } as const;

const legalForms = ['GmbH', 'mbH', 'AG', 'KG', 'OHG', 'UG', 'GbR', 'eG', 'e.K.', 'e.V.', 'Co.'];
const fixedSpellings = new Map(
  [...legalForms, 'und', 'von', 'am'].map((word) => [word.toUpperCase(), word]),
);

const capitalised = (word: string) =>
  fixedSpellings.get(word) ??
  word.replace(/(?<=\p{L})\p{L}+/gu, (letters) => letters.toLowerCase());

/** Host systems write "SOMMERFELD,KATRIN", and customers should read "Katrin Sommerfeld". */
function tidyName(written: string) {
  const spaced = written.replace(/ ?, ?/g, ', ');
  const isShouted = !/[a-z]/.test(spaced);
  const parts = spaced.split(' ').map((word) => (isShouted ? capitalised(word) : word));
  const isFirm = parts.some((word) => ['&', 'und', ...legalForms].includes(word));
  return isFirm ? parts.join(' ') : parts.join(' ').replace(/^([^, ]+), ([^,]+)$/, '$2 $1');
}

/** The agent to whom a delivery is addressed. */
export function addresseeOf(line: Line) {
  const name = words(line, header.addressee);
  return { number: identifier(line, header.agent), name: name && tidyName(name) };
}

export type Addressee = ReturnType<typeof addresseeOf>;
