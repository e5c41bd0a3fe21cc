import { expect, test } from 'vitest';
import { storedName } from './file-names.ts';

test.each([
  ['Ärztliches Attest (2).pdf', 'application/pdf', 'Ärztliches Attest (2).pdf'],
  ['A\u0308rztin.PDF', 'application/pdf', 'Ärztin.PDF'],
  ['IMG_5195.HEIC', 'image/jpeg', 'IMG_5195.jpg'],
  ['Scan 06.01.2027', 'image/png', 'Scan 06.01.2027.png'],
  ['Rechnung 12/2026', 'application/pdf', 'Rechnung 12-2026.pdf'],
  ['Brief.html', 'application/pdf', 'Brief.html.pdf'],
  [' Zwei\r\nZeilen\u202e.jpeg ', 'image/jpeg', 'Zwei Zeilen.jpeg'],
  ['', 'image/jpeg', 'file.jpg'],
  [`${'🚗'.repeat(200)}.pdf`, 'application/pdf', `${'🚗'.repeat(160)}.pdf`],
])('name %#: %j holding %s', (given, mime, expected) => {
  expect(storedName(given, mime)).toBe(expected);
});
