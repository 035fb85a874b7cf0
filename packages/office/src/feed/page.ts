import type { Id, OpenItem, TableName, Verdict } from '@fob/domain';
import type { Cell, Reload, TableChanges } from '@fob/protocol';
import type { Books } from '../books/books';
import { changedSince, type Head, readHead } from '../books/head';
import { columnNames, selectCells } from '../books/select-cells';
import { among } from '../engine';
import type { Actor } from '../office';
import type { Chunk } from './chunks';
import type { Cursor, Key, Position } from './cursor';
import { reloadBetween, routeIdsOf, scopeOf } from './scope';
import { type Step, stepsOf } from './steps';
import { Viewer } from './viewer';

export interface Page {
  verdicts: [Id, Verdict][];
  changes: TableChanges[];
  cursor: Cursor;
  reload: Reload | null;
}

export interface PageRequest {
  cursor: Cursor | undefined;
  /** The company's version before the request's commands ran. */
  arrivedAt: number;
  /** The version of the rows that the phone has just made itself, or 0. */
  skip: number;
  /** A page ends with the chunk that takes its JSON past this length. */
  pageChars: number;
}

const OPEN_ITEMS_CELL = columnNames('broughtForward').indexOf('openItems');

class PageContents {
  readonly verdicts: [Id, Verdict][] = [];
  readonly tables = new Map<TableName, TableChanges>();
  chars = 0;

  add({ rows, chars }: Chunk, yields: Step['yields']): void {
    if (rows.length === 0) return;
    this.chars += chars;
    if (yields.kind === 'verdicts') {
      for (const [id, json] of rows) this.verdicts.push([id as Id, JSON.parse(json as string)]);
    } else if (yields.kind === 'rows') {
      const changes = this.changesTo(yields.table);
      changes.rows = changes.rows.concat(rows);
    } else {
      (this.changesTo(yields.table).removed ??= []).push(...rows.map(([id]) => id as Id));
    }
  }

  private changesTo(table: TableName): TableChanges {
    const changes = this.tables.get(table) ?? { table, rows: [] };
    this.tables.set(table, changes);
    return changes;
  }
}

/** An invoice that is unpaid in a brought-forward balance goes along, with its credit notes. */
async function addUnpaidInvoices(books: Books, page: PageContents, rows: Cell[][]): Promise<void> {
  const ids = rows
    .flatMap((row) => JSON.parse(row[OPEN_ITEMS_CELL] as string) as OpenItem[])
    .flatMap(({ invoiceId }) => invoiceId ?? []);
  if (ids.length === 0) return;
  for (const column of ['id', 'ofInvoiceId']) {
    const where = among(books.engine, column, ids);
    const chunk = await selectCells(books, 'invoices', columnNames('invoices'), where);
    page.add(chunk, { kind: 'rows', table: 'invoices' });
  }
}

/** Reads on from `start`. Returns where the page became full, or nothing at the end of the pass. */
async function readPass(
  viewer: Viewer,
  head: Head,
  start: Position,
  page: PageContents,
  pageChars: number,
): Promise<Position | undefined> {
  const steps = stepsOf(viewer, start);
  const resumed = steps.findIndex(({ name }) => name === start.step);
  for (const step of steps.slice(Math.max(resumed, 0))) {
    if (!step.needs.every(([topic, since]) => changedSince(head, topic, since))) continue;
    let after: Key | undefined = step.name === start.step ? start.after : [];
    while (after) {
      if (page.chars >= pageChars) return { ...start, step: step.name, after };
      const chunk: Chunk = await step.read(after);
      page.add(chunk, step.yields);
      if (step.yields.kind === 'rows' && step.yields.table === 'broughtForward') {
        await addUnpaidInvoices(viewer.books, page, chunk.rows);
      }
      after = chunk.next;
    }
  }
  return undefined;
}

function newPass(since: number, head: Head, reload: Reload | null, skip: number): Position {
  // After a batch there is usually nothing but the phone's own rows, and then no query is needed.
  const from = skip === since + 1 ? skip : since;
  return { since: from, until: head.version, reload, skip, step: '', after: [] };
}

function startOf(request: PageRequest, head: Head, reload: Reload | null): Position {
  const { cursor, arrivedAt, skip } = request;
  // A command that this request held may have been released already, and its verdict must follow.
  if (!cursor) return newPass(arrivedAt, head, reload, 0);
  const { position } = cursor;
  if (!position) return newPass(cursor.version, head, reload, skip);
  if (!reload) return position;
  // The scope changed in mid-download. A pass that reloads all sends no removals, so it starts over.
  return newPass(position.since, head, position.reload === 'all' ? 'all' : reload, position.skip);
}

/** Reads the next page of a download from one snapshot. */
export async function readPage(books: Books, actor: Actor, request: PageRequest): Promise<Page> {
  const head = await readHead(books.engine, books.db, books.companyId);
  const routeIds = actor.role === 'admin' ? [] : await routeIdsOf(books.db, actor);
  const viewer = new Viewer(books, actor, routeIds);
  const scope = scopeOf(actor, routeIds);
  const reload = request.cursor ? reloadBetween(request.cursor.scope, scope) : 'all';

  const page = new PageContents();
  const start = startOf(request, head, reload);
  let position = await readPass(viewer, head, start, page, request.pageChars);
  if (!position && start.until < head.version) {
    // Rows changed while earlier pages were fetched. The download ends on this very snapshot.
    const catchUp = newPass(start.until, head, null, 0);
    position = await readPass(viewer, head, catchUp, page, request.pageChars);
  }
  return {
    verdicts: page.verdicts,
    changes: [...page.tables.values()],
    cursor: { version: head.version, token: head.token, scope, position },
    reload: reload && start.reload,
  };
}
