import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { type Sheet, UnreadableFile } from '@fob/office';
import { IMPORT_LIMITS } from '@fob/protocol';
import Papa from 'papaparse';
import { unguardFormula } from './formula-guard';
import { refuse, RowCollector } from './row-collector';

const SEPARATORS = [',', ';', '\t', '|'];
/** Twice a spreadsheet's last row, since some programs save every empty one. */
const MAX_LINES = 2 * 1024 * 1024;
const MAX_LINE_CHARS = 1024 * 1024;
const SAMPLE_LINES = 100;
const SAMPLE_CHARS = 64 * 1024;

/** How many of a row's cells are headings that the import knows. */
export type HeadingScore = (cells: string[]) => number;

/**
 * The separator that shows the most known headings, else the most columns. Papa's own guess counts
 * cells alone, which title rows and decimal commas mislead.
 */
function findSeparator(text: string, score: HeadingScore): string {
  const sample = text.slice(0, SAMPLE_CHARS);
  const trials = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: 'greedy',
      preview: SAMPLE_LINES,
    })
      .data.slice(0, IMPORT_LIMITS.titleRows)
      .map((cells) => cells.slice(0, IMPORT_LIMITS.columns));
    const widths = rows.map((cells) => cells.length).sort((a, b) => a - b);
    const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
    const [known, width] = rows
      .map((cells) => [score(cells), cells.length] as const)
      .reduce((best, row) => (row[0] > best[0] ? row : best), [0, usualWidth]);
    return { delimiter, known, width };
  });
  trials.sort((a, b) => b.known - a.known || b.width - a.width);
  return trials[0]?.delimiter ?? ',';
}

/** Papa takes the quotes in `a, "b, c"` literally, so the spaces before them go first. */
function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Papa would spend seconds on millions of empty lines, or on one endless line. */
function checkLines(text: string): void {
  for (let start = 0, count = 1; start < text.length; count++) {
    const next = text.indexOf('\n', start) + 1 || text.length;
    if (count > MAX_LINES) refuse('too_many_rows', IMPORT_LIMITS.rows);
    if (next - start > MAX_LINE_CHARS) refuse('too_many_columns', IMPORT_LIMITS.columns);
    start = next;
  }
}

export function readCsv(bytes: Uint8Array, encodingLabel: string, score: HeadingScore): Sheet {
  const encoding = normalizeEncoding(encodingLabel);
  if (encoding === null || encoding === 'replacement') {
    throw new UnreadableFile({ code: 'unknown_encoding', params: { value: encodingLabel } });
  }
  // Papa takes one kind of line end for a whole file, and edited files mix them.
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  checkLines(text);
  const separator = findSeparator(text, score);
  const collector = new RowCollector();
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    // The fast mode splits the whole text into lines before the first can be refused.
    fastMode: false,
    step: ({ data, errors }) => {
      const row = { number: ++number, cells: data.map(unguardFormula) };
      collector.add(errors.length > 0 ? { ...row, brokenQuotes: true } : row);
    },
  });
  return { rows: collector.rows, text: { separator, encoding: getBOMEncoding(bytes) ?? encoding } };
}
