import { type Clock, type Device, openDevice, type Submission } from '@fob/device';
import { sqliteDialect } from '@fob/device/testing';
import { type Command, type Day, dayOf, type Id } from '@fob/domain';
import type { Actor } from '@fob/office';
import { SyncFailure } from '@fob/protocol';
import { TIME_ZONE } from './company';
import { Disk } from './disk';
import { Link } from './link';
import type { Run } from './run';
import { ScreenCheck } from './screen-check';
import type { Server } from './server';
import type { Deed } from './tally';

const FORGET_SETTLED = `create trigger forget after update of state on outbox
  when new.state = 'accepted' begin delete from outbox where seq = new.seq; end`;

let emptyPhone: Buffer | undefined;

async function migratedImage(link: Link, clock: Clock): Promise<Buffer> {
  const database = Disk.blank();
  await openDevice({ dialect: sqliteDialect(database), userId: '', api: link.api(clock), clock });
  return database.exec('delete from phone').serialize();
}

interface Backup {
  image: Buffer;
  stored: Deed[];
  screens: ScreenCheck['memory'];
}

/** A real device, in an app that can crash, on a phone that can be restored. */
export class Phone {
  /** Undefined while the app is not running. */
  device: Device | undefined;
  readonly link: Link;
  disk!: Disk;
  clockErrorMs = 0;
  /** The deeds that this phone has stored and answers for, oldest first. */
  stored: Deed[] = [];
  /** Those that the user has seen the rules reject, and those whose notice he has dismissed. */
  readonly rejected = new Set<Deed>();
  readonly dismissed = new Set<Deed>();
  wasRestored = false;
  private readonly screens: ScreenCheck;
  private backup: Backup | undefined;
  private life = 0;

  private constructor(
    private readonly run: Run,
    server: Server,
    readonly actor: Actor,
    readonly name: string,
  ) {
    this.link = new Link(run, server, actor);
    this.screens = new ScreenCheck(run, server, this);
  }

  static async open(run: Run, server: Server, actor: Actor, name: string): Promise<Phone> {
    const phone = new Phone(run, server, actor, name);
    phone.disk = new Disk((emptyPhone ??= await migratedImage(phone.link, run.clock)), {
      onCrash: () => {
        run.countFault('phoneCrash', name);
        phone.restartSoon();
      },
      onFull: () => run.countFault('phoneDiskFull', name),
      withoutTransactions: run.options.without === 'phoneTransaction',
    });
    if (run.options.without === 'retainedCommands') phone.disk.exec(FORGET_SETTLED);
    await phone.start();
    return phone;
  }

  now(): number {
    return this.run.clock.now() + this.clockErrorMs;
  }

  today(): Day {
    return dayOf(this.now(), TIME_ZONE);
  }

  /** Taps the button, now and then twice, and notes what the phone made of it. */
  async submit(device: Device, submission: Submission): Promise<void> {
    const { run } = this;
    const deed = { ...submission, userId: this.actor.id, at: this.now(), day: this.today() };
    run.remember(deed);
    run.note(`${this.name} submits ${JSON.stringify(deed)}`);
    const taps = Array.from({ length: run.dice.chance(0.1) ? 2 : 1 }, () =>
      device.submit(submission),
    );
    const [first] = await Promise.allSettled(taps);
    if (first?.status === 'rejected') run.onError(first.reason);

    const isStored = this.commandAt(deed.id) === deed.at;
    if (first?.status === 'fulfilled')
      run.expectEqual(`Whether ${deed.id} is stored`, isStored, first.value.ok);
    if (!isStored) return;
    this.stored.push(deed);
    run.countCommand(deed.kind);
  }

  backUp(): void {
    if (!this.device?.sync.status().ready) return;
    this.backup = {
      image: this.disk.backup(),
      stored: [...this.stored],
      screens: this.screens.memory,
    };
  }

  /** Whatever the phone did since its backup and has not sent is gone with it. */
  restore(): void {
    if (!this.backup) return;
    this.run.countFault('phoneRestored', this.name);
    this.disk.restore(this.backup.image);
    this.stored = [...this.backup.stored];
    this.screens.memory = this.backup.screens;
    this.rejected.clear();
    this.wasRestored = true;
    this.restartSoon();
  }

  private commandAt(id: Id): number | undefined {
    const [row] = this.disk.rows<{ command: string }>(
      'select command from outbox where id = ?',
      id,
    );
    return row && (JSON.parse(row.command) as Command).at;
  }

  private restartSoon(): void {
    const life = ++this.life;
    this.device = undefined;
    this.run.clock.after(this.run.dice.int(100, 20_000), () => {
      if (life === this.life) void this.start();
    });
  }

  private async start(): Promise<void> {
    const { run, life } = this;
    const clock: Clock = {
      now: () => this.now(),
      after: (delayMs, callback) =>
        run.clock.after(delayMs, () => life === this.life && callback()),
    };
    try {
      const device = await openDevice({
        dialect: sqliteDialect(this.disk.connect()),
        userId: this.actor.id,
        api: this.link.api(clock),
        clock,
        onEvent: (event) => {
          if (event.type === 'failure' && !(event.error instanceof SyncFailure))
            run.onError(event.error);
        },
      });
      if (life !== this.life) return;
      this.device = device;
      this.screens.watch(device);
      device.sync.start();
    } catch (error) {
      run.onError(error);
      if (life === this.life) this.restartSoon();
    }
  }
}
