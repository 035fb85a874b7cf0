import type { TableName } from '@fob/domain';
import {
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProblem,
  type ImportProgress,
  type ImportReport,
  NAMED_TABLES,
} from '@fob/protocol';
import { type Books, companyOf, factsOf, readBooks } from '../books/books';
import type { CompanyWrite } from '../books/company-write';
import { changedSince, type Head, readHead } from '../books/head';
import { writeCompany } from '../write-company';
import type { Actor, Office } from '../office';
import { type Entry, EntryReader } from './entries';
import { groupBy } from './group-by';
import { type ColumnChoice, Headings, type Layout } from './headings';
import { planPacks, planPrices, planProducts, planStock } from './kinds/catalog';
import { planCustomers } from './kinds/customers';
import { planSchemes } from './kinds/schemes';
import { Plan } from './plan';
import { type Sheet, textOf } from './sheet';

const ROWS_PER_WRITE = 5000;
const TOKEN_CHARS = 8;

export interface ImportOptions<K extends ImportKind = ImportKind> {
  kind: K;
  /** For the audit trail. */
  fileName: string;
  choices?: ColumnChoice[];
  dryRun?: boolean;
  skipInvalid?: boolean;
  onProgress?(progress: ImportProgress): void;
}

/** A file's rows once their cells are read, before the books are asked about them. */
interface Reading<K extends ImportKind> {
  layout: Layout;
  entries: Entry<K>[];
  problems: ImportProblem[];
  refused: { row: number; name: string }[];
}

interface Planner<K extends ImportKind> {
  /** Besides the named tables. A plan stands for as long as these do not change. */
  reads: TableName[];
  plan(plan: Plan, entries: Entry<K>[], refused: Reading<K>['refused']): Promise<void>;
}

const PLANNERS: { [K in ImportKind]: Planner<K> } = {
  products: { reads: ['products'], plan: planProducts },
  customers: { reads: ['customers', 'ledger'], plan: planCustomers },
  prices: { reads: ['products'], plan: planPrices },
  packs: { reads: ['products'], plan: planPacks },
  schemes: { reads: ['products', 'schemes'], plan: planSchemes },
  stock: { reads: ['products', 'stockLevels'], plan: planStock },
};

export function refusedFile(
  problems: ImportProblem[],
  columns: Layout['columns'] = [],
): ImportReport {
  const rows = { added: 0, changed: 0, unchanged: 0, invalid: 0 };
  return {
    outcome: 'refused',
    columns,
    rows,
    created: {},
    changes: [],
    problems,
    problemCount: problems.length,
  };
}

function readEntries<K extends ImportKind>(reader: EntryReader<K>, layout: Layout): Reading<K> {
  const reading: Reading<K> = { layout, entries: [], problems: [], refused: [] };
  const nameColumn = layout.columns.findIndex(({ field }) => field === 'name');
  for (const row of layout.dataRows) {
    const entry = reader.read(row, reading.problems);
    if (entry) reading.entries.push(entry);
    else if (reading.problems.at(-1)?.row === row.number) {
      reading.refused.push({ row: row.number, name: textOf(row.cells[nameColumn]) });
    }
  }
  return reading;
}

/** One import of one file, from its entries to the books. */
class ImportRun<K extends ImportKind> {
  private readonly token: string;

  constructor(
    private readonly office: Office,
    private readonly actor: Actor,
    private readonly options: ImportOptions<K>,
    private readonly reading: Reading<K>,
  ) {
    const digits = Array.from(office.randomBytes(TOKEN_CHARS), (byte) => (byte % 36).toString(36));
    this.token = digits.join('');
  }

  /** Plans on a snapshot, so that phones' commands wait only while the rows are being stored. */
  async run(): Promise<ImportReport> {
    const { office, actor } = this;
    const { plan, version } = await readBooks(office, actor.companyId, async (books) => ({
      version: (await readHead(books.engine, books.db, books.companyId)).version,
      plan: await this.plan(books),
    }));
    const report = this.report(plan);
    if (!changesBooks(report)) return report;
    return writeCompany(office, actor.companyId, async (write) =>
      this.store(write, this.isStale(write.head, version) ? await this.plan(write) : plan),
    );
  }

  private isStale(head: Head, version: number): boolean {
    return [...NAMED_TABLES, ...PLANNERS[this.options.kind].reads].some(
      (table) =>
        changedSince(head, table, version) || changedSince(head, `${table} removed`, version),
    );
  }

  private async plan(books: Books): Promise<Plan> {
    const { entries, refused } = this.reading;
    const plan = await Plan.start({
      facts: factsOf(books),
      actor: this.actor,
      now: this.office.now(),
      token: this.token,
      onProgress: (rowsDone) =>
        this.options.onProgress?.({ stage: 'checking', rowsDone, rowCount: entries.length }),
    });
    await PLANNERS[this.options.kind].plan(plan, entries, refused);
    return plan;
  }

  private async store(write: CompanyWrite, plan: Plan): Promise<ImportReport> {
    const report = this.report(plan);
    if (!changesBooks(report)) return report;
    const tables = [...plan.records()];
    const rowCount = tables.reduce((sum, [, records]) => sum + records.length, 0);
    let rowsDone = 0;
    for (const [table, records] of tables) {
      for (let start = 0; start < records.length; start += ROWS_PER_WRITE) {
        this.options.onProgress?.({ stage: 'saving', rowsDone, rowCount });
        const part = records.slice(start, start + ROWS_PER_WRITE);
        await write.put(table, part);
        rowsDone += part.length;
      }
    }
    const { kind, fileName } = this.options;
    write.log({
      userId: this.actor.id,
      kind: 'import',
      payload: { kind, fileName, ...report.rows },
    });
    return report;
  }

  private report({ counts, changes, refusals, names }: Plan): ImportReport {
    const { layout, entries, refused } = this.reading;
    const { columns } = layout;
    const problems = this.reading.problems.concat(
      refusals.map(({ row, field, fault }) => {
        const column = columns.find((candidate) => field !== null && candidate.field === field);
        return { ...fault, row, ...(column && { column: column.heading }) };
      }),
    );
    problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
    const invalid =
      entries.length + refused.length - counts.added - counts.changed - counts.unchanged;
    const created = [...groupBy([...names.created], ({ table }) => table)].map(([table, made]) => [
      table,
      made.slice(0, IMPORT_LIMITS.listedChanges).map(({ record }) => record.name),
    ]);
    const { dryRun, skipInvalid } = this.options;
    return {
      outcome: invalid > 0 && !skipInvalid ? 'refused' : dryRun ? 'previewed' : 'imported',
      columns,
      rows: { ...counts, invalid },
      created: Object.fromEntries(created) as ImportReport['created'],
      changes,
      problems: problems.slice(0, IMPORT_LIMITS.listedProblems),
      problemCount: problems.length,
    };
  }
}

function changesBooks({ outcome, rows }: ImportReport): boolean {
  return outcome === 'imported' && rows.added + rows.changed > 0;
}

/** Imports every row or none, unless told to skip the invalid ones. The actor must be an admin. */
export async function importSheet<K extends ImportKind>(
  office: Office,
  actor: Actor,
  sheet: Sheet,
  options: ImportOptions<K>,
): Promise<ImportReport> {
  const company = await readBooks(office, actor.companyId, companyOf);
  const layout = new Headings(options.kind, options.choices).layout(sheet);
  if (layout.dataRows.length > IMPORT_LIMITS.rows) {
    return refusedFile([{ code: 'too_many_rows', params: { limit: IMPORT_LIMITS.rows } }]);
  }
  if (layout.problems.length > 0) return refusedFile(layout.problems, layout.columns);
  const reading = readEntries(new EntryReader(options.kind, sheet.text, layout, company), layout);
  return new ImportRun(office, actor, options, reading).run();
}
