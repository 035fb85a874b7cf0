/**
 * - `number` and `amount`: decimal text with a dot, so that no float ever rounds it.
 * - `day`: `YYYY-MM-DD`. `time`: `YYYY-MM-DD HH:MM`, in the company's time zone.
 * - `flag`: `yes` or `no`.
 */
export type ExportType = 'text' | 'number' | 'amount' | 'day' | 'time' | 'flag';

export interface ExportColumn {
  heading: string;
  type: ExportType;
  /** Of use to a program and only in a reader's way, so left out of spreadsheets. */
  jsonOnly?: true;
}

/** An export before it has a file format. An empty cell is the empty string. */
export interface ExportTable {
  name: string;
  columns: ExportColumn[];
  /** Read from the books as they are asked for, so that memory does not grow with the export. */
  batches: AsyncIterable<string[][]> | Iterable<string[][]>;
}
