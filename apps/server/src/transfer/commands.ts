import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  type Actor,
  type ColumnChoice,
  EXPORT_NAMES,
  type ExportName,
  type ExportTable,
  fieldNamed,
  type Office,
  openExport,
  QueryError,
  readFacts,
  templateOf,
} from '@fob/office';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProgress,
} from '@fob/protocol';
import { Argument, type Command, Option } from 'commander';
import { requireCompany, withExistingBooks } from '../storage/existing';
import { UsageError } from '../usage-error';
import { findingLines, resultLines } from './report-text';

interface ImportFlags {
  company: string;
  map?: string[];
  encoding?: string;
  dryRun?: true;
  skipInvalid?: true;
}

function choiceOf(kind: ImportKind, mapping: string): ColumnChoice {
  const at = mapping.lastIndexOf('=');
  if (at < 0) throw new UsageError(`--map takes 'Their column=field', not '${mapping}'.`);
  const name = mapping.slice(at + 1).trim();
  const field = name === '' ? null : fieldNamed(kind, name);
  if (field === undefined) {
    throw new UsageError(
      `"${name}" is not a field of ${kind}. Use ${IMPORT_FIELDS[kind].join(', ')}.`,
    );
  }
  return { column: mapping.slice(0, at), field };
}

/** Reads one byte past the limit at most, which is enough for the import to refuse the file. */
function readUpToLimit(path: string): Promise<Buffer> {
  const stream = createReadStream(path, { end: IMPORT_LIMITS.fileBytes, highWaterMark: 2 ** 20 });
  return buffer(stream).catch((error: Error) => {
    throw new UsageError(`${path} cannot be read: ${error.message}`);
  });
}

/** The command line has no sign-in, so its imports are booked in the name of an admin. */
async function adminOf(office: Office, companyId: string): Promise<Actor> {
  const users = await readFacts(office, companyId, (facts) => facts.all('users'));
  const admins = users.filter(({ role, active }) => role === 'admin' && active);
  const [id] = admins.map((admin) => admin.id).sort();
  if (id === undefined) throw new UsageError('The company has no active admin.');
  return { companyId, id, role: 'admin' };
}

function showProgress({ stage, rowsDone, rowCount }: ImportProgress): void {
  const share = rowCount > 0 ? ` ${Math.floor((100 * rowsDone) / rowCount)}%` : '';
  rewriteLine(`${stage}…${share}`);
}

function rewriteLine(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.clearLine(1);
  process.stderr.write(text);
}

async function runImport(
  kind: ImportKind,
  path: string,
  { company, map = [], ...flags }: ImportFlags,
): Promise<void> {
  const choices = map.map((mapping) => choiceOf(kind, mapping));
  const bytes = await readUpToLimit(path);
  // Loaded here, so that the other commands start without the file formats.
  const { importFile } = await import('./import-file');
  const report = await withExistingBooks(async (office) => {
    await requireCompany(office, company);
    const options = { ...flags, kind, choices, fileName: basename(path), onProgress: showProgress };
    return importFile(office, await adminOf(office, company), bytes, options);
  });
  rewriteLine('');
  for (const line of findingLines(report)) console.error(line);
  if (report.outcome === 'refused') {
    const { invalid } = report.rows;
    const advice =
      invalid > 0 ? ` Invalid rows: ${invalid}. Correct them, or use --skip-invalid.` : '';
    throw new UsageError(`Nothing was imported.${advice}`);
  }
  for (const line of resultLines(report)) console.log(line);
}

async function print(table: ExportTable, format: ExportFormat): Promise<void> {
  if (format === 'xlsx' && process.stdout.isTTY) {
    throw new UsageError(`A workbook is not text. Send it to a file: > ${table.name}.xlsx`);
  }
  const { writeTable } = await import('./formats/write-table');
  await pipeline(writeTable(table, format), process.stdout, { end: false }).catch(
    (error: NodeJS.ErrnoException) => {
      // A reader such as `head` has seen enough.
      if (error.code !== 'EPIPE') throw error;
    },
  );
}

async function runExport(
  name: ExportName,
  {
    company,
    format,
    ...days
  }: { company: string; format: ExportFormat; from?: string; to?: string },
): Promise<void> {
  await withExistingBooks(async (office) => {
    await requireCompany(office, company);
    const table = await openExport(office, company, name, days).catch((error: unknown) => {
      if (!(error instanceof QueryError)) throw error;
      throw new UsageError(
        '--from and --to take a day such as 2027-01-31, and only for dated lists.',
      );
    });
    await print(table, format);
  });
}

export function addTransferCommands(program: Command): void {
  const company = (): Option =>
    new Option('--company <id>', 'see `company list`').makeOptionMandatory();
  const format = (): Option =>
    new Option('--format <format>').choices(EXPORT_FORMATS).default('csv');
  program
    .command('import')
    .description('import a CSV or XLSX file: all of its rows, or none')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .argument('<file>')
    .addOption(company())
    .option(
      '--map <column=field>',
      'what a column holds; no field leaves it out; repeatable',
      (mapping, earlier: string[] = []) => [...earlier, mapping],
    )
    .option('--encoding <name>', 'of a CSV file without a byte-order mark (default: utf-8)')
    .option('--dry-run', 'show what would change, and save nothing')
    .option('--skip-invalid', 'import the valid rows, and list the others')
    .action(runImport);
  program
    .command('export')
    .description('write a list or the journal to standard output')
    .addArgument(new Argument('<kind>').choices(EXPORT_NAMES))
    .addOption(company())
    .addOption(format())
    .option('--from <day>', 'the first day, for dated lists')
    .option('--to <day>', 'the last day, for dated lists')
    .action(runExport);
  program
    .command('template')
    .description('write the headings of an import to standard output')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .addOption(new Option('--format <format>').choices(['csv', 'xlsx']).default('csv'))
    .action((kind: ImportKind, flags: { format: ExportFormat }) =>
      print(templateOf(kind), flags.format),
    );
}
