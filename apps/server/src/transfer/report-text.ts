import { describeReason } from '@fob/domain';
import {
  IMPORT_PROBLEMS,
  type ImportChange,
  type ImportProblem,
  type ImportProblemCode,
  type ImportReport,
  type NamedTable,
} from '@fob/protocol';

const NAMED: Record<NamedTable, string> = {
  categories: 'categories',
  brands: 'brands',
  units: 'units',
  taxRates: 'tax rates',
  priceGroups: 'price groups',
  routes: 'routes',
};

const OPTION_HINTS: Partial<Record<ImportProblemCode, string>> = {
  missing_column: "--map 'Their column=%{field}'",
  repeated_field: "--map 'Their column=' leaves one out",
  wrong_encoding: '--encoding',
};

function problemText(problem: ImportProblem): string {
  if (problem.code === 'refused') return describeReason(problem.reason, 'en');
  const hint = OPTION_HINTS[problem.code];
  const template = IMPORT_PROBLEMS[problem.code] + (hint ? ` (${hint})` : '');
  return template.replace(/%\{(\w+)\}/g, (_, name: string) => String(problem.params?.[name]));
}

function problemLine(problem: ImportProblem): string {
  const { row, column } = problem;
  const place = [row !== undefined && `row ${row}`, column !== undefined && `column "${column}"`];
  return `${place.filter(Boolean).join(', ') || 'file'}: ${problemText(problem)}`;
}

function changeLine({ row, action, label, fields }: ImportChange): string {
  const details = fields.map(
    ({ field, before, after }) => `${field} ${before || '(none)'} -> ${after}`,
  );
  return action === 'add'
    ? `  add ${label}`
    : `  change ${label} (row ${row}): ${details.join(', ')}`;
}

/** A file's text must not drive the terminal. */
function printable(lines: string[]): string[] {
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' '));
}

/** How the columns were understood, and what is wrong: for standard error. */
export function findingLines({ columns, problems, problemCount }: ImportReport): string[] {
  const guessed = columns.filter(({ heading, field }) => field && heading.toLowerCase() !== field);
  const unused = columns.filter(({ heading, field }) => !field && heading !== '');
  const lines = problems.map(problemLine);
  if (unused.length > 0)
    lines.unshift(`Columns left out: ${unused.map(({ heading }) => heading).join(', ')}`);
  if (guessed.length > 0)
    lines.unshift(
      `Columns: ${guessed.map(({ heading, field }) => `${heading}=${field}`).join(', ')}`,
    );
  if (problemCount > problems.length)
    lines.push(`… and ${problemCount - problems.length} more problems`);
  return printable(lines);
}

/** What was done, or would be: for standard output. */
export function resultLines({ outcome, rows, created, changes }: ImportReport): string[] {
  const preview = outcome === 'previewed';
  const unlisted = rows.added + rows.changed - changes.length;
  const counts = `${rows.added} added, ${rows.changed} changed, ${rows.unchanged} unchanged, ${rows.invalid} skipped`;
  return printable([
    ...(preview ? changes.map(changeLine) : []),
    ...(preview && unlisted > 0 ? [`  … and ${unlisted} more`] : []),
    ...Object.entries(created).map(
      ([table, names]) => `New ${NAMED[table as NamedTable]}: ${names.join(', ')}`,
    ),
    preview ? `Dry run, nothing saved: ${counts}.` : `Imported: ${counts}.`,
  ]);
}
