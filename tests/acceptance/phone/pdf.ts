import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import type { Phone } from './phone';

export interface Pdf {
  name: string;
  size: number;
  /** The text of each page, on one line. */
  pages: string[];
}

export async function readPdf(name: string, bytes: Uint8Array): Promise<Pdf> {
  const { text } = await extractText(new Uint8Array(bytes));
  return { name, size: bytes.length, pages: text.map((page) => page.replace(/\s+/g, ' ')) };
}

/** Presses a button that shares a PDF, in a browser that has no share sheet and so saves it. */
export async function savedPdf(phone: Phone, button: string | RegExp): Promise<Pdf> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return readPdf(download.suggestedFilename(), await readFile(await download.path()));
}
