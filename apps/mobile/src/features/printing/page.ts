import { html } from './html';
import type { Html } from './html';

const POINTS_PER_MM = 72 / 25.4;

/** A roll's margins leave the 48 mm or 72 mm that its print head covers. */
const PAPERS = {
  '58mm': { widthMm: 58, heightMm: 210, marginMm: 5, fontSizePt: 9 },
  '80mm': { widthMm: 80, heightMm: 210, marginMm: 4, fontSizePt: 10 },
  A5: { widthMm: 148, heightMm: 210, marginMm: 11, fontSizePt: 10 },
  A4: { widthMm: 210, heightMm: 297, marginMm: 16, fontSizePt: 11 },
  'A4 landscape': { widthMm: 297, heightMm: 210, marginMm: 12, fontSizePt: 9 },
};

export type Paper = keyof typeof PAPERS;

export interface Page {
  /** Names the print job and the PDF. It is not printed. */
  title: string;
  /** May use `h1`, `p` and `table`, the classes `number` and `center`, and a `style` of its own. */
  body: Html;
  paper: Paper;
}

/** Returns expo-print's layout options, in points. iOS reads `margins`, and Android reads `@page`. */
export function getPaperLayout(paper: Paper) {
  const { widthMm, heightMm, marginMm } = PAPERS[paper];
  const margin = Math.round(marginMm * POINTS_PER_MM);
  return {
    width: Math.round(widthMm * POINTS_PER_MM),
    height: Math.round(heightMm * POINTS_PER_MM),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

// Only A4 lists are numbered, because the slips of one job go to different customers.
// prettier-ignore
const PAGE_NUMBER_STYLE = html`<style>
  @page { @bottom-center { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; vertical-align: top; padding-top: 2mm; } }
</style>`;

export function isRollPaper(paper: Paper): boolean {
  return paper === '58mm' || paper === '80mm';
}

function renderStyle(paper: Paper): Html {
  const { widthMm, heightMm, marginMm, fontSizePt } = PAPERS[paper];
  // prettier-ignore
  return html`<style>
    @page { size: ${widthMm}mm ${heightMm}mm; margin: ${marginMm}mm; }
    body { margin: 0; color: #000; font: ${fontSizePt}pt/1.45 sans-serif; overflow-wrap: anywhere; }
    h1 { margin: 0 0 0.4em; font-size: 1.6em; text-align: center; }
    p { margin: 0.3em 0; }
    table { width: 100%; border-collapse: collapse; font: inherit; }
    th, td { padding: 0.3em 0.5em; border: 0.5pt solid #000; text-align: left; vertical-align: top; }
    th { background: #eee; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    tr { break-inside: avoid; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .center { text-align: center; }
  </style>`;
}

/** Returns a complete HTML document. */
export function renderPage({ title, body, paper }: Page): string {
  return html`<!doctype html>
    <html lang="zh-CN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderStyle(paper)} ${paper.startsWith('A4') && PAGE_NUMBER_STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
