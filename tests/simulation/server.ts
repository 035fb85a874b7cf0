import { gunzipSync } from 'node:zlib';
import type { HttpRequest } from '@fob/device';
import { dayOf, type Id, type Records, type TableName } from '@fob/domain';
import { type Actor, localSyncApi, Office, type OfficeOptions, openOffice } from '@fob/office';
import { compiledCommandCheck, openSqlite } from '@fob/office/node';
import {
  ACCOUNT_INACTIVE,
  fromStored,
  type Stored,
  SyncFailure,
  type SyncRequest,
} from '@fob/protocol';
import { foundCompany, TIME_ZONE } from './company';
import { Disk } from './disk';
import type { Run } from './run';
import type { Heard } from './tally';

export interface Reply {
  status: number;
  body: string;
}

export function problem(status: number, code: string): Reply {
  return { status, body: JSON.stringify({ status, code }) };
}

/** Phones keep their commands this long, so an older backup is outside the guarantee. */
const BACKUP_LIFE_MS = 45 * 86_400_000;

let emptyBooks: Buffer | undefined;

async function migratedImage(): Promise<Buffer> {
  const database = Disk.blank();
  await openOffice({
    ...openSqlite(database),
    now: () => 0,
    randomBytes: (n) => new Uint8Array(n),
  });
  return database.serialize();
}

/** The real office, in a process that can crash and be restored. */
export class Server {
  /** Undefined while it is down. */
  office: Office | undefined;
  /** How often it has been restored. */
  restores = 0;
  readonly disk: Disk;
  /** What the office had heard when it gave out each cursor. */
  readonly heardAt = new Map<string, Heard[]>();
  private backups: { at: number; image: Buffer }[] = [];
  private lastHeard: { version: number; heard: Map<Id, Heard>; list: Heard[] } | undefined;
  private readonly pageChars: number;

  private constructor(
    private readonly run: Run,
    image: Buffer,
  ) {
    this.pageChars = run.dice.pick([500, 3000, 1_000_000, 1_000_000]);
    this.disk = new Disk(image, {
      onCrash: () => {
        run.countFault('serverCrash');
        this.office = undefined;
        run.clock.after(run.dice.int(100, 20_000), () => this.start());
      },
      onFull: () => run.countFault('serverDiskFull'),
      blindTo: run.options.without === 'storedVerdicts' ? /^select \* from "verdicts"/ : undefined,
      withoutTransactions: run.options.without === 'serverTransaction',
    });
  }

  static async open(run: Run): Promise<Server> {
    const server = new Server(run, (emptyBooks ??= await migratedImage()));
    await foundCompany(server.start(), run.dice, dayOf(run.clock.now(), TIME_ZONE));
    return server;
  }

  start(): Office {
    const { clock, dice, onError, options } = this.run;
    const sameTokens = options.without === 'cursorToken';
    const settings: Omit<OfficeOptions, 'engine' | 'db'> = {
      now: clock.now,
      randomBytes: (length) =>
        sameTokens && length === 8 ? new Uint8Array(8) : dice.bytes(length),
      checkCommand: compiledCommandCheck,
      pageChars: this.pageChars,
      onError,
    };
    return (this.office ??= new Office({ ...openSqlite(this.disk.connect()), ...settings }));
  }

  backUp(): void {
    this.backups.push({ at: this.run.clock.now(), image: this.disk.backup() });
  }

  restore(): void {
    const { clock, dice } = this.run;
    const backup = dice.any(this.backups.filter(({ at }) => clock.now() - at < BACKUP_LIFE_MS));
    if (!backup) return;
    this.run.countFault('serverRestored');
    this.backups = this.backups.slice(0, this.backups.indexOf(backup) + 1);
    this.disk.restore(backup.image);
    this.restores += 1;
    this.lastHeard = undefined;
    this.office = undefined;
    this.start();
  }

  /** What the server's `/sync` route does, once the token has been checked. */
  async answer(actor: Actor, { body = '' }: HttpRequest): Promise<Reply> {
    if (!this.office) return { status: 502, body: '<h1>Bad Gateway</h1>' };
    const json = typeof body === 'string' ? body : gunzipSync(body).toString();
    try {
      const response = await localSyncApi(this.office, actor).sync(JSON.parse(json) as SyncRequest);
      if (!response.restored && !response.more) this.heardAt.set(response.cursor, this.heard());
      const reply = { status: 200, body: JSON.stringify(response) };
      this.run.note(`${actor.id} asks ${json}\n  and is told ${reply.body}`);
      return reply;
    } catch (error) {
      if (error instanceof SyncFailure) return problem(403, ACCOUNT_INACTIVE);
      this.run.onError(error);
      return problem(500, 'internal');
    }
  }

  records<T extends TableName>(table: T, where = 'true'): Records[T][] {
    const rows = this.disk.rows<Stored<T>>(`select * from ${table} where ${where} order by id`);
    return rows.map((row) => fromStored(table, row));
  }

  /** Every deed that has a verdict, in the order given, on which a return's rounding depends. */
  heard(): Heard[] {
    const last = (this.lastHeard ??= { version: 0, heard: new Map(), list: [] });
    const news = this.disk.rows<Omit<Heard, 'deed'> & { id: Id; at: number; version: number }>(
      `select id, command ->> 'at' as at, status, customerId, version from verdicts
      where version > ? order by version, sequence`,
      last.version,
    );
    for (const { id, at, status, customerId, version } of news) {
      const deed = this.run.deed(id, at);
      last.heard.delete(id);
      if (deed) last.heard.set(id, { deed, status, customerId });
      last.version = Math.max(last.version, version);
    }
    if (news.length > 0) last.list = [...last.heard.values()];
    return last.list;
  }
}
