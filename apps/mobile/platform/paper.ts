/** A document that is ready to leave the app. */
export interface Paper {
  html: string;
  /** Without an extension. */
  fileName: string;
  subject: string;
  /** A few lines of plain text. */
  summary: string;
}

/**
 * - `done`: handed to the system or to another app, or cancelled there.
 * - `saved`: it could not be shared, so the PDF was saved as a file.
 */
export type Handover = 'done' | 'saved' | 'noPrinter';

export const PDF_TYPE = 'application/pdf';
