import {
  type Effect,
  type EpochMs,
  Facts,
  type Id,
  type LedgerEntry,
  type Records,
  type TableName,
} from '@fob/domain';
import type { Db, Engine } from '../engine';
import { restateBroughtForward } from '../history/brought-forward';
import type { Office } from '../office';
import type { VerdictRow } from '../schema/tables';
import { answerNeed, type Books } from './books';
import { type Head, saveHead } from './head';
import { RecordWriter } from './record-writer';
import { upsert } from './upsert';

/** A row's last state in this write: null once removed. */
interface Change {
  row: { id: Id } | null;
  quiet: boolean;
}

export type VerdictEntry = Omit<VerdictRow, 'companyId' | 'version'>;

/** Something done to the books outside of any command, such as an import. */
export interface AuditEntry {
  userId: Id;
  kind: string;
  payload: unknown;
}

export const NOT_REVIEWED = {
  reviewedAt: null,
  reviewedBy: null,
  reviewAction: null,
  reviewNote: null,
} as const;

/**
 * One transaction on one company's books, whose head it has locked. It takes the next two
 * versions: the quiet one is for rows that the sending phone already has, which its download skips.
 */
export class CompanyWrite implements Books {
  readonly engine: Engine;
  readonly companyId: Id;
  readonly now: EpochMs;
  readonly quietVersion: number;
  readonly version: number;
  /** The books as they are, with the effects applied so far. Replaced by each flush. */
  facts: Facts;
  /** The ids and the tables of all that has been written, for held commands that wait on them. */
  readonly touched = new Set<string>();

  private readonly writer: RecordWriter;
  private readonly quietWriter: RecordWriter;
  private readonly headAtStart: string;
  private changes = new Map<TableName, Map<Id, Change>>();
  private readonly verdicts = new Map<Id, VerdictRow>();

  constructor(
    readonly office: Office,
    readonly db: Db,
    readonly head: Head,
  ) {
    this.engine = office.engine;
    this.companyId = head.companyId;
    this.now = office.now();
    this.quietVersion = head.version + 1;
    this.version = head.version + 2;
    this.facts = this.freshFacts();
    this.writer = new RecordWriter(this, head, this.version, this.now);
    this.quietWriter = new RecordWriter(this, head, this.quietVersion, this.now);
    this.headAtStart = JSON.stringify(head);
  }

  /** Keeps effects for the next flush. A patched row must have been read through `facts`. */
  apply(effects: readonly Effect[], isQuiet?: (effect: Effect) => boolean): void {
    this.facts.apply(effects);
    for (const effect of effects) {
      const id = effect.op === 'put' ? effect.row.id : effect.id;
      const changes = this.changes.get(effect.table) ?? new Map<Id, Change>();
      this.changes.set(effect.table, changes);
      const row = this.facts.get(effect.table, id) ?? null;
      changes.set(id, { row, quiet: isQuiet?.(effect) ?? false });
      this.touched.add(effect.table).add(id);
    }
  }

  /** Inserts or replaces many records, with distinct ids, at once. */
  async put<T extends TableName>(table: T, records: Records[T][]): Promise<void> {
    await this.flush();
    await this.writer.put(table, records);
    this.touched.add(table);
    for (const { id } of records) this.touched.add(id);
    this.facts = this.freshFacts();
    if (table === 'ledger') await this.restate(records as LedgerEntry[]);
  }

  /** Writes what has been applied and forgets what was read, which bounds a long write's memory. */
  async flush(): Promise<void> {
    const changes = this.changes;
    this.changes = new Map();
    for (const [table, byId] of changes) await this.writeChanges(table, byId);
    const entries = [...(changes.get('ledger')?.values() ?? [])].flatMap(({ row }) => row ?? []);
    await this.restate(entries as LedgerEntry[]);
    await upsert(this.engine, this.db, 'verdicts', [...this.verdicts.values()]);
    this.verdicts.clear();
    this.facts = this.freshFacts();
  }

  /** `quiet` when the verdict goes straight to the phone whose download follows. */
  storeVerdict(entry: VerdictEntry, quiet = false): void {
    const version = quiet ? this.quietVersion : this.version;
    this.verdicts.set(entry.id, { ...entry, companyId: this.companyId, version });
    this.head.changes.verdicts = Math.max(this.head.changes.verdicts ?? 0, version);
  }

  nextSequence(): number {
    return ++this.head.commandCount;
  }

  log({ userId, kind, payload }: AuditEntry): void {
    const id = `${kind}-${this.office.newToken()}`;
    this.storeVerdict({
      id,
      sequence: this.nextSequence(),
      userId,
      customerId: null,
      origin: 'direct',
      kind,
      receivedAt: this.now,
      hash: '',
      command: JSON.stringify({ id, kind, at: this.now, payload }),
      status: 'accepted',
      verdict: JSON.stringify({ status: 'accepted' }),
      waitsFor: null,
      prior: null,
      review: null,
      ...NOT_REVIEWED,
    });
  }

  /** A write that changed nothing takes no version, so phones stay idle. */
  async finish(): Promise<void> {
    await this.flush();
    if (JSON.stringify(this.head) === this.headAtStart) return;
    const { engine, db, companyId, version } = this;
    const token = this.office.newToken();
    await saveHead(engine, db, { ...this.head, version, token });
    await upsert(engine, db, 'versions', [{ companyId, version, token, at: this.now }]);
  }

  private freshFacts(): Facts {
    return new Facts((need) =>
      this.office.cache.answer(this.head, need, (missing) => answerNeed(this, missing)),
    );
  }

  private async writeChanges(table: TableName, byId: Map<Id, Change>): Promise<void> {
    const loud: Records[TableName][] = [];
    const quiet: Records[TableName][] = [];
    const removed: Id[] = [];
    for (const [id, change] of byId) {
      if (change.row) (change.quiet ? quiet : loud).push(change.row as Records[TableName]);
      else removed.push(id);
    }
    await this.writer.remove(table, removed);
    await this.quietWriter.put(table, quiet);
    await this.writer.put(table, loud);
  }

  /** An entry dated before the phones' history changes its shop's brought-forward balance. */
  private async restate(entries: LedgerEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const { historyFrom } = await this.facts.run((facts) => facts.company);
    const shopIds = entries.filter(({ day }) => day < historyFrom).map((entry) => entry.customerId);
    await restateBroughtForward(this, [...new Set(shopIds)], historyFrom, (rows) =>
      this.writer.put('broughtForward', rows),
    );
  }
}
