import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { palettes } from '@insurance/tokens';
import type { Insurer } from '../config.ts';
import type { PostalAddress } from '../ports.ts';

export type Block =
  | { paragraph: string }
  | { heading: string }
  | { emphasis: string }
  | { rows: [label: string, value: string][] };

export interface Letter {
  recipient: PostalAddress;
  date: string;
  subject: string;
  blocks: Block[];
}

const mm = (millimetres: number) => (millimetres * 72) / 25.4;

// The fonts built into PDF lack letters such as Ş, Ł and ř.
const font = (weight: string) =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));

const countryNames = new Intl.DisplayNames('de', { type: 'region' });

function addressLines({ name, street, postcode, city, country }: PostalAddress, home: string) {
  const abroad = country === home ? null : countryNames.of(country)?.toUpperCase();
  return [name, street, [postcode, city].join(' ').trim(), abroad].filter(Boolean).join('\n');
}

/** A tagged A4 letter whose address shows in a window envelope (DIN 5008, form B). */
export async function renderLetter(insurer: Insurer, letter: Letter): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const [left, width] = [mm(25), mm(165)];
  const { text: ink, muted } = palettes.light;
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: mm(20), bottom: mm(20), left, right: mm(20) },
    pdfVersion: '1.7',
    tagged: true,
    lang: 'de-DE',
    displayTitle: true,
    info: { Title: letter.subject, Author: insurer.name },
    font: font('400Regular'),
  });
  pdf.registerFont('regular', font('400Regular')).registerFont('strong', font('600SemiBold'));
  const root = pdf.struct('Document');
  pdf.addStructure(root);

  const style = (name: string, size: number, colour = ink) =>
    pdf.font(name).fontSize(size).fillColor(colour);
  const tagged = (tag: string, draw: () => void) => root.add(pdf.struct(tag, {}, draw));

  tagged('P', () => style('strong', 18, insurer.brand.light).text(insurer.name, left, mm(20)));
  tagged('P', () => {
    const sender = [insurer.name, insurer.address].filter(Boolean).join(' · ');
    style('regular', 6.5, muted).text(sender, left, mm(56), { width: mm(80) });
    style('regular', 10).text(addressLines(letter.recipient, insurer.country), left, mm(63), {
      width: mm(80),
    });
  });
  tagged('P', () => pdf.text(letter.date, left, mm(95), { width, align: 'right' }));
  tagged('H1', () => style('strong', 13).text(letter.subject, left, mm(105), { width }).moveDown());

  for (const block of letter.blocks) {
    if ('rows' in block) {
      for (const [label, value] of block.rows) {
        tagged('P', () => {
          const top = pdf.y;
          const labelEnd = style('regular', 10, muted).text(label, left, top, { width: mm(75) }).y;
          style('regular', 10).text(value, left + mm(80), top, { width: width - mm(80) });
          pdf.y = Math.max(pdf.y, labelEnd) + 4;
        });
      }
    } else if ('heading' in block) {
      tagged('H2', () => style('strong', 11).text(block.heading, left, pdf.y, { width }));
    } else if ('emphasis' in block) {
      tagged('P', () => style('strong', 24).text(block.emphasis, left, pdf.y, { width }));
    } else {
      tagged('P', () => style('regular', 10).text(block.paragraph, left, pdf.y, { lineGap: 3 }));
    }
    pdf.y += 10;
  }
  root.end();
  pdf.end();
  return buffer(pdf);
}
