import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { sum } from '@trace/domain/values/quantity';
import PDFDocument from 'pdfkit';

export const INK = { text: '#111111', muted: '#5C6470', line: '#D5D9DE', good: '#1B6B45', bad: '#B3261E' };
export const [MARGIN, WIDTH] = [48, 499];

const font = (weight: string): string =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`,
  );

/** A4 pages that are written from top to bottom, and turn by themselves. */
export interface Pages {
  pdf: PDFKit.PDFDocument;
  say: (text: string, size?: number, color?: string, face?: 'regular' | 'strong') => void;
  /** `room` is what must fit under it on the same page. */
  heading: (text: string, room?: number) => void;
  table: (widths: number[], rows: string[][], header?: string[]) => void;
  /** Labels with their values. Those without one are left out. */
  facts: (rows: [string, string | null | undefined | false][]) => void;
  finish: (footerOf: (page: number, count: number) => string) => Promise<Buffer>;
}

export function openPages(title: string, language: string): Pages {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    font: font('400Regular'),
    info: { Title: title },
    lang: language,
  });
  pdf.registerFont('regular', font('400Regular')).registerFont('strong', font('600SemiBold'));

  function makeRoom(height: number): void {
    if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
  }
  function say(text: string, size = 9.5, color = INK.text, face = 'regular'): void {
    pdf.font(face).fontSize(size).fillColor(color).text(text, MARGIN, pdf.y, { width: WIDTH });
  }
  function heading(text: string, room = 60): void {
    pdf.y += 16;
    makeRoom(room);
    say(text, 12, INK.text, 'strong');
    pdf.y += 4;
  }
  function table(widths: number[], rows: string[][], header?: string[]): void {
    for (const row of header ? [header, ...rows] : rows) {
      pdf
        .font('regular')
        .fontSize(9)
        .fillColor(row === header ? INK.muted : INK.text);
      const room = (column: number): { width: number } => ({ width: (widths[column] as number) - 8 });
      const height = Math.max(...row.map((cell, column) => pdf.heightOfString(cell, room(column)))) + 7;
      makeRoom(height);
      const top = pdf.y;
      row.forEach((cell, column) =>
        pdf.text(cell, MARGIN + sum(widths.slice(0, column), Number), top + 3, room(column)),
      );
      pdf
        .moveTo(MARGIN, top + height)
        .lineTo(MARGIN + WIDTH, top + height)
        .lineWidth(0.5)
        .stroke(INK.line);
      pdf.y = top + height;
    }
  }
  const facts: Pages['facts'] = (rows) =>
    table(
      [150, 349],
      rows.filter((row): row is [string, string] => Boolean(row[1])),
    );

  const finish: Pages['finish'] = (footerOf) => {
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      pdf
        .font('regular')
        .fontSize(8)
        .fillColor(INK.muted)
        .text(footerOf(page + 1, count), MARGIN, pdf.page.height - 34, { lineBreak: false });
    }
    pdf.end();
    return buffer(pdf);
  };
  return { pdf, say, heading, table, facts, finish };
}
