import { type Paper, PDF_TYPE } from './paper';

/** A browser can print a page but not save it, so the pages are drawn and then bound as a PDF. */
export async function makePdf(paper: Paper): Promise<File> {
  const { drawPdf } = await import('./draw-pdf.web');
  return new File([await drawPdf(paper)], `${paper.fileName}.pdf`, { type: PDF_TYPE });
}

/** The browser's PDFs are made in memory. */
export function deletePdfs(): void {}
