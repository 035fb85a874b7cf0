import type { Command, Id, Records, TableName, Verdict } from '@fob/domain';
import { fromCells, type SyncRequest, TABLES } from '@fob/protocol';
import type { SyncResponse } from '@fob/protocol';
import { sync } from '../feed/sync';
import type { Actor, Office } from '../office';

/** All that the feed has told one phone. It makes no rows of its own, as a real phone would. */
export class Mirror {
  cursor: string | null = null;
  readonly verdicts = new Map<Id, Verdict>();
  private readonly tables = new Map<TableName, Map<Id, unknown>>();

  constructor(
    public office: Office,
    public actor: Actor,
  ) {}

  async page(request: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    const reply = await sync(this.office, this.actor, {
      cursor: this.cursor,
      commands: [],
      ...request,
    });
    if (!reply.restored) this.receive(reply);
    return reply;
  }

  /** Sends the commands, and returns every page of the download that follows. */
  async sync(...commands: Command[]): Promise<SyncResponse[]> {
    const pages = [await this.page({ commands })];
    while (pages.at(-1)?.more) pages.push(await this.page());
    return pages;
  }

  rows<T extends TableName>(table: T): Records[T][] {
    return this.ids(table).map((id) => this.tables.get(table)?.get(id) as Records[T]);
  }

  ids(table: TableName): Id[] {
    return [...(this.tables.get(table)?.keys() ?? [])].sort();
  }

  private receive({ reload, changes, verdicts, cursor }: SyncResponse): void {
    for (const table of this.tables.keys()) {
      if (reload === 'all' || (reload && TABLES[table].audience === 'shop'))
        this.tables.delete(table);
    }
    for (const { table, rows, removed = [] } of changes) {
      const held = this.tables.get(table) ?? new Map<Id, unknown>();
      this.tables.set(table, held);
      for (const id of removed) held.delete(id);
      for (const cells of rows) held.set(cells[0] as Id, fromCells(table, cells));
    }
    for (const [id, verdict] of verdicts) this.verdicts.set(id, verdict);
    this.cursor = cursor;
  }
}
