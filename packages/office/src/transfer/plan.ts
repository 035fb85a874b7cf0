import {
  type CommandOf,
  COMMAND_VERSION,
  type Context,
  type Effect,
  type EpochMs,
  type Facts,
  type Id,
  keepFormer,
  type Payloads,
  recordFindings,
  type Records,
  RULES,
  type TableName,
} from '@fob/domain';
import {
  IMPORT_LIMITS,
  type ImportChange,
  type ImportFault,
  type ImportField,
  type ImportReport,
  NAMED_TABLES,
} from '@fob/protocol';
import { RowRefusal } from './fault';
import { Names } from './names';
import { FileView } from './view';
import { cleanText } from './words';

type SavedTable = 'products' | 'customers' | 'schemes';
type Cells = Partial<Record<ImportField, string>>;

const ROWS_PER_PROGRESS = 5000;

/** The file's field behind each field that the books' own checks can name. */
const FIELD_OF_REASON: Record<string, ImportField> = {
  name: 'name',
  sku: 'sku',
  code: 'code',
  toDay: 'last day',
  packs: 'pack',
};

export interface PlanSetting {
  facts: Facts;
  actor: Context['actor'];
  now: EpochMs;
  /** Random, and new for each import. Every id that the import makes starts with it. */
  token: string;
  onProgress(rowsDone: number): void;
}

/** What one row does: how its record reads in a file before and after, and how to store that. */
export interface Step {
  label: string;
  before: Cells | undefined;
  after(): Cells;
  /** Called unless `after` reads as `before` does. It may still refuse the row. */
  save(): void;
}

/** What an import would change. Working it out reads the books and writes nothing. */
export class Plan {
  readonly facts: Facts;
  readonly view: FileView;
  readonly names: Names;
  readonly counts: Omit<ImportReport['rows'], 'invalid'> = { added: 0, changed: 0, unchanged: 0 };
  readonly changes: ImportChange[] = [];
  readonly refusals: { row: number; field: ImportField | null; fault: ImportFault }[] = [];

  private readonly context: Context;
  private readonly saved = {
    products: new Map<Id, Records['products']>(),
    customers: new Map<Id, Records['customers']>(),
    schemes: new Map<Id, Records['schemes']>(),
  };
  private readonly postings: Effect[] = [];
  private readonly rowsByKey = new Map<string, number>();
  private idCount = 0;

  private constructor(private readonly setting: PlanSetting) {
    this.facts = setting.facts;
    this.view = new FileView(this.facts, setting.now);
    this.names = new Names(this.facts, this.view.today, () => this.newId());
    this.context = { actor: setting.actor, origin: 'direct', today: this.view.today };
  }

  static start(setting: PlanSetting): Promise<Plan> {
    return setting.facts.run((facts) => {
      for (const table of NAMED_TABLES) facts.all(table);
      return new Plan(setting);
    });
  }

  /** Short and in order: they fill an index at its end, and compress to almost nothing in a sync. */
  newId(): Id {
    return this.setting.token + (this.idCount++).toString(36).padStart(4, '0');
  }

  /** `stepOf` must find its facts loaded already. `rowCount` is how many rows share its outcome. */
  each<E extends { row: number; rowCount?: number }>(
    entries: E[],
    stepOf: (entry: E) => Step,
  ): void {
    entries.forEach((entry, index) => {
      if (index % ROWS_PER_PROGRESS === 0) this.setting.onProgress(index);
      try {
        this.counts[this.take(entry.row, stepOf(entry))] += entry.rowCount ?? 1;
        this.names.endRow(true);
      } catch (thrown) {
        if (!(thrown instanceof RowRefusal)) throw thrown;
        this.refusals.push({ row: entry.row, ...thrown });
        this.names.endRow(false);
      }
    });
  }

  /** Refuses a second row about the same thing, since either could be the one that is meant. */
  claim(key: string, row: number, field: ImportField, value: string): void {
    const other = this.rowsByKey.get(key);
    if (other !== undefined) throw RowRefusal.of(field, 'repeated_row', value, { other });
    this.rowsByKey.set(key, row);
  }

  /** A product with what earlier rows have done to it. */
  latest(product: Records['products']): Records['products'] {
    return this.saved.products.get(product.id) ?? product;
  }

  /** Keeps a record, if it passes the checks that the console's edits pass. */
  save<T extends SavedTable>(table: T, record: Records[T]): void {
    const [reason] = recordFindings(table, record, this.facts);
    if (reason)
      throw new RowRefusal(FIELD_OF_REASON[reason.field ?? ''] ?? null, {
        code: 'refused',
        reason,
      });
    (this.saved[table] as Map<Id, Records[T]>).set(record.id, record);
  }

  /** Posts what the office's own command of this kind posts. */
  post<K extends 'opening.post' | 'stock.record'>(kind: K, payload: Payloads[K]): void {
    const { token: id, now: at } = this.setting;
    const command: CommandOf<K> = {
      id,
      kind,
      v: COMMAND_VERSION,
      at,
      day: this.view.today,
      payload,
    };
    this.postings.push(...RULES[kind].effects(command, this.facts, this.context));
  }

  /** The rows to store, by table. Replaced terms are kept, as offline phones may still use them. */
  records(): Map<TableName, Records[TableName][]> {
    const byTable = new Map<TableName, Records[TableName][]>();
    const add = (table: TableName, record: Records[TableName]): void => {
      if (!byTable.get(table)?.push(record)) byTable.set(table, [record]);
    };
    const addEffect = (effect: Effect): void => {
      if (effect.op !== 'put') throw new Error(`An import cannot ${effect.op} a row`);
      add(effect.table, effect.row);
    };
    for (const { table, record } of this.names.created) add(table, record);
    for (const table of Object.keys(this.saved) as SavedTable[]) {
      for (const record of this.saved[table].values()) {
        add(table, record);
        const before = record.id.startsWith(this.setting.token)
          ? undefined
          : this.facts.get(table, record.id);
        if (before)
          keepFormer(this.setting.token, table, before, record, this.context).forEach(addEffect);
      }
    }
    this.postings.forEach(addEffect);
    return byTable;
  }

  private take(row: number, { label, before, after, save }: Step): keyof Plan['counts'] {
    const listed = this.changes.length < IMPORT_LIMITS.listedChanges;
    const fields = before || listed ? differences(before ?? {}, after()) : [];
    if (before && fields.length === 0) return 'unchanged';
    save();
    if (listed) this.changes.push({ row, action: before ? 'change' : 'add', label, fields });
    return before ? 'changed' : 'added';
  }
}

function differences(before: Cells, after: Cells): ImportChange['fields'] {
  const fields: ImportChange['fields'] = [];
  for (const field of Object.keys(after) as ImportField[]) {
    const [was, is] = [before[field] ?? '', after[field] ?? ''];
    if (was !== is && cleanText(was) !== cleanText(is))
      fields.push({ field, before: was, after: is });
  }
  return fields;
}
