import type { Locale } from '@fob/domain';

/**
 * A piece of text. `figure` marks an amount, quantity or code, which is kept on one line and, in Urdu
 * and Arabic, apart from the words around it.
 */
export interface Cell {
  text: string;
  figure?: true;
  /** A smaller second line. */
  note?: string;
}

export interface Fact {
  label: string;
  value: Cell;
}

export interface Party {
  name: string;
  lines: Fact[];
}

export interface Column {
  label: string;
  figure?: true;
}

export interface Total extends Fact {
  /** The figure that the document is about. */
  strong?: true;
}

/** A document with its words and figures settled, and no layout: for a page or a paper roll alike. */
export interface TradeDocument {
  locale: Locale;
  title: string;
  /** Empty for a statement. */
  number: string;
  /** ASCII letters, digits and dashes, without an extension. */
  fileName: string;
  /** Stamps such as "Copy" and "Void". */
  marks: string[];
  issuer: Party & { logo?: string };
  shop: Party;
  facts: Fact[];
  /** The first column that is not a figure describes the row. */
  table?: { columns: Column[]; rows: Cell[][] };
  totals: Total[];
  /** Previous and new balance, or ageing. */
  account: Fact[];
  notes: string[];
  /** The text of a QR code. */
  qr?: string;
}
