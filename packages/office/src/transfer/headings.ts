import {
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportColumn,
  type ImportField,
  type ImportKind,
  type ImportProblem,
  REQUIRED_FIELDS,
} from '@fob/protocol';
import { type Sheet, type SheetRow, textOf } from './sheet';
import { USUAL_HEADINGS } from './usual-headings';
import { cleanText, wordKey, wordKeys } from './words';

const SAMPLES_PER_COLUMN = 3;
const SAMPLE_CHARS = 80;
const HEADING_CHARS = 200;

/** The user's word on one column, named by its heading or its position. Null leaves it out. */
export interface ColumnChoice {
  column: string | number;
  field: ImportField | null;
}

export interface Layout {
  columns: ImportColumn[];
  dataRows: SheetRow[];
  problems: ImportProblem[];
}

/** A lower rank is a surer guess. */
interface Guess {
  field: ImportField;
  rank: number;
}

export function fieldNamed(kind: ImportKind, name: string): ImportField | undefined {
  return IMPORT_FIELDS[kind].find((field) => wordKey(field) === wordKey(name));
}

function sameHeading(a: string, b: string): boolean {
  return wordKey(a) === '' ? a.trim() === b.trim() : wordKey(a) === wordKey(b);
}

/** Finds a file's row of headings, and what each column holds. */
export class Headings {
  private readonly guesses = new Map<string, Guess>();

  constructor(
    private readonly kind: ImportKind,
    private readonly choices: ColumnChoice[] = [],
  ) {
    for (const [field, usual] of Object.entries(USUAL_HEADINGS[kind]) as [ImportField, string][]) {
      wordKeys(`${field}|${usual}`).forEach((key, rank) => {
        if (rank === 0 || !this.guesses.has(key)) this.guesses.set(key, { field, rank });
      });
    }
  }

  /** How many of these cells read as headings. */
  score(cells: string[]): number {
    const chosen = (cell: string): boolean =>
      this.choices.some(({ column }) => typeof column === 'string' && sameHeading(column, cell));
    return cells.filter((cell) => this.guess(cell) ?? chosen(cell)).length;
  }

  layout({ rows, text }: Sheet): Layout {
    const header = this.headerOf(rows);
    if (!header) return { columns: [], dataRows: [], problems: [{ code: 'empty_file' }] };
    const headings = header.cells.map((cell) => cleanText(textOf(cell).slice(0, HEADING_CHARS)));
    const dataRows = rows.slice(rows.indexOf(header) + 1);
    const problems: ImportProblem[] = [];
    const fields = this.assign(headings, problems);
    const missing = REQUIRED_FIELDS[this.kind].filter((field) => !fields.includes(field));
    if (
      text &&
      missing.length > 0 &&
      header.cells.some((cell) => /[\0\ufffd]/.test(textOf(cell)))
    ) {
      problems.push({ code: 'wrong_encoding', params: { encoding: text.encoding } });
    } else {
      problems.push(
        ...missing.map((field) => ({ code: 'missing_column' as const, params: { field } })),
      );
    }
    if (header.brokenQuotes) problems.unshift({ code: 'broken_quotes' });
    const columns = headings.map((heading, index) => ({
      heading,
      field: fields[index] ?? null,
      samples: samplesOf(dataRows, index),
    }));
    return {
      columns,
      dataRows,
      problems: problems.map((found) => ({ ...found, row: header.number })),
    };
  }

  /** "Price (Rs)" is tried whole, and then without its brackets. */
  private guess(heading: string): Guess | undefined {
    const whole = this.guesses.get(wordKey(heading));
    const bare = whole ? undefined : this.guesses.get(wordKey(heading.replace(/[([].*/, '')));
    return whole ?? (bare && { field: bare.field, rank: bare.rank + 0.5 });
  }

  /** Titles come first in many files. The headings are the best-known row, else the first widest. */
  private headerOf(rows: SheetRow[]): SheetRow | undefined {
    const candidates = rows.slice(0, IMPORT_LIMITS.titleRows).map((row) => {
      const cells = row.cells.map(textOf).filter((cell) => cell.trim() !== '');
      return { row, known: this.score(cells), filled: cells.length };
    });
    candidates.sort((a, b) => b.known - a.known || (a.known === 0 ? b.filled - a.filled : 0));
    return candidates[0]?.row;
  }

  private assign(headings: string[], problems: ImportProblem[]): (ImportField | null)[] {
    const guesses = headings.map((heading) => this.guess(heading));
    for (const { column, field } of this.choices) {
      const named = headings.flatMap((heading, index) =>
        (typeof column === 'number' ? index === column : sameHeading(column, heading))
          ? [index]
          : [],
      );
      if (named.length === 0) problems.push({ code: 'no_such_column', params: { value: column } });
      for (const index of named) guesses[index] = field ? { field, rank: -1 } : undefined;
    }
    return guesses.map((guess, index) => {
      if (!guess) return null;
      const { field, rank } = guess;
      if (guesses.some((other) => other?.field === field && other.rank < rank)) return null;
      const first = guesses.findIndex((other) => other?.field === field && other.rank === rank);
      if (first < index) {
        const params = { field, other: headings[first] ?? '' };
        problems.push({ code: 'repeated_field', column: headings[index] ?? '', params });
      }
      return field;
    });
  }
}

function samplesOf(rows: SheetRow[], index: number): string[] {
  return rows
    .slice(0, IMPORT_LIMITS.titleRows)
    .map(({ cells }) => textOf(cells[index]).trim().slice(0, SAMPLE_CHARS))
    .filter((sample) => sample !== '')
    .slice(0, SAMPLES_PER_COLUMN);
}
