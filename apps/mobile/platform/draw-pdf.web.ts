import { PDFDocument, type PDFFont, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE } from '@fob/documents';
import { type Band, breakIntoPages } from './page-breaks';
import { openPageFrame } from './page-frame.web';
import { pictureOf } from './page-picture.web';
import type { Paper } from './paper';

/** 192 dots to the inch. */
const SCALE = 2;
const POINTS_PER_PX = 72 / 96;

interface Phrase {
  text: string;
  box: DOMRect;
}

function pagesOf(page: Document): Band[][] {
  const boxOf = (element: Element): DOMRect => element.getBoundingClientRect();
  let top = PAGE.marginPx as number;
  const blocks = [...page.querySelectorAll('header, section, tr, footer')].map((element) => {
    const block = {
      top,
      bottom: Math.ceil(boxOf(element).bottom),
      isRow: element.matches('tbody tr'),
    };
    top = block.bottom;
    return block;
  });
  const head = page.querySelector('thead');
  const heading = head
    ? { top: Math.ceil(boxOf(head).top), bottom: Math.ceil(boxOf(head).bottom) }
    : undefined;
  return breakIntoPages(blocks, heading, PAGE.heightPx - 2 * PAGE.marginPx);
}

/** What a standard PDF font can spell, with its place. */
function latinPhrases(page: Document): Phrase[] {
  const walker = page.createTreeWalker(page.body, NodeFilter.SHOW_TEXT);
  const range = page.createRange();
  const phrases: Phrase[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = (node.textContent ?? '')
      .replace(/\s/g, ' ')
      .replace(/[^ -~]/g, '')
      .trim();
    range.selectNodeContents(node);
    if (text) phrases.push({ text, box: range.getBoundingClientRect() });
  }
  return phrases;
}

/** Each band, with how far down its page it goes. */
function placed(bands: Band[]): (Band & { y: number })[] {
  let y = PAGE.marginPx as number;
  return bands.map((band) => {
    const place = { ...band, y };
    y += band.bottom - band.top;
    return place;
  });
}

function drawSheet(picture: HTMLImageElement, bands: Band[]): string {
  const canvas = document.createElement('canvas');
  canvas.width = PAGE.widthPx * SCALE;
  canvas.height = PAGE.heightPx * SCALE;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The page could not be drawn');
  pen.scale(SCALE, SCALE);
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, PAGE.widthPx, PAGE.heightPx);
  for (const { top, bottom, y } of placed(bands)) {
    pen.drawImage(picture, 0, top, PAGE.widthPx, bottom - top, 0, y, PAGE.widthPx, bottom - top);
  }
  return canvas.toDataURL('image/jpeg', 0.85);
}

/** Unseen text over the picture, so that numbers and amounts can be searched for and copied. */
function addText(sheet: PDFPage, font: PDFFont, phrases: Phrase[], bands: Band[]): void {
  for (const { top, bottom, y } of placed(bands)) {
    for (const { text, box } of phrases) {
      const middle = (box.top + box.bottom) / 2;
      if (middle < top || middle >= bottom) continue;
      const size = Math.min(12, (box.width * POINTS_PER_PX) / font.widthOfTextAtSize(text, 1));
      const baseline = (PAGE.heightPx - (y + middle - top + 5)) * POINTS_PER_PX;
      sheet.drawText(text, { font, size, x: box.left * POINTS_PER_PX, y: baseline, opacity: 0 });
    }
  }
}

export async function drawPdf({ html, subject }: Paper): Promise<Uint8Array<ArrayBuffer>> {
  const { frame, page } = await openPageFrame(html);
  try {
    const pdf = await PDFDocument.create();
    pdf.setTitle(subject);
    const font = await pdf.embedFont(StandardFonts.Helvetica);
    const [picture, phrases] = [await pictureOf(page), latinPhrases(page)];
    const size = { width: PAGE.widthPx * POINTS_PER_PX, height: PAGE.heightPx * POINTS_PER_PX };
    for (const bands of pagesOf(page)) {
      const sheet = pdf.addPage([size.width, size.height]);
      sheet.drawImage(await pdf.embedJpg(drawSheet(picture, bands)), size);
      addText(sheet, font, phrases, bands);
    }
    return new Uint8Array(await pdf.save());
  } finally {
    frame.remove();
  }
}
