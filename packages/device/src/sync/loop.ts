import { SYNC_LIMITS, SyncFailure } from '@fob/protocol';
import type { Cancel, Clock } from '../clock';
import type { Exchange } from './exchange';
import type { StatusBoard, SyncProblem, SyncStatus } from './status';

export const POLL_MS = 60_000;
export const BACK_OFF_MS = [5_000, 30_000, 120_000, 600_000] as const;

/** For monitoring. Events hold counts and causes, and never a customer's data. */
export type SyncEvent =
  | { type: 'attempt'; commands: number; backlog: number }
  | { type: 'failure'; problem: SyncProblem; error: unknown };

export interface Sync {
  /** Syncs now, then after each command and every minute. */
  start(): void;
  /** Resolves when the attempt under way has ended. */
  stop(): Promise<void>;
  /** Ends any back-off, and sends the whole queue. Works when stopped too, and never rejects. */
  now(): Promise<SyncStatus>;
  /** What the system says of the network. Only a hint: the poll goes on regardless. */
  setOnline(online: boolean): void;
  /** The same object until something changes. */
  status(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
}

/** Decides when to talk to the office, and how much to send. It knows no kind of command. */
export class SyncLoop implements Sync {
  private cancelPoll: Cancel | undefined;
  /** Set for as long as the queue is backing off. */
  private cancelRetry: Cancel | undefined;
  private failures = 0;
  private online = true;
  private answeredLast = false;
  private batchSize: number = SYNC_LIMITS.commandsPerBatch;
  private underWay: Promise<void> = Promise.resolve();
  private next: Promise<void> | undefined;
  private nextSends = false;
  private stops = 0;

  constructor(
    private readonly exchange: Exchange,
    private readonly board: StatusBoard,
    private readonly clock: Clock,
    private readonly onEvent: (event: SyncEvent) => void,
  ) {}

  start = (): void => {
    if (!this.cancelPoll) this.poll();
  };

  stop = async (): Promise<void> => {
    this.cancelPoll?.();
    this.cancelPoll = undefined;
    this.endBackOff();
    this.stops += 1;
    await (this.next ?? this.underWay);
  };

  now = async (): Promise<SyncStatus> => {
    this.endBackOff();
    await this.request({ send: true });
    return this.board.current;
  };

  setOnline = (online: boolean): void => {
    const reconnected = online && !this.online;
    this.online = online;
    if (!online) this.board.set({ problem: 'offline' });
    if (reconnected && this.cancelPoll) void this.now();
  };

  status = (): SyncStatus => this.board.current;

  subscribe = (listener: (status: SyncStatus) => void): (() => void) =>
    this.board.subscribe(listener);

  /** A command has joined the queue. */
  wake(): void {
    if (this.cancelPoll && this.online && !this.cancelRetry) void this.request({ send: true });
  }

  private poll(): void {
    this.cancelPoll = this.clock.after(POLL_MS, () => this.poll());
    void this.request({ send: false });
  }

  /** One attempt runs at a time. Requests made meanwhile share the one that follows it. */
  private request({ send }: { send: boolean }): Promise<void> {
    this.nextSends ||= send;
    const stops = this.stops;
    this.next ??= this.underWay.then(() => {
      const probing = !this.nextSends && this.cancelRetry !== undefined;
      const wanted = stops === this.stops || this.cancelPoll !== undefined;
      this.next = undefined;
      this.nextSends = false;
      if (wanted) this.underWay = this.attempt(probing);
      return this.underWay;
    });
    return this.next;
  }

  /** While backing off, the poll carries no commands until the office has answered it. */
  private async attempt(probing: boolean): Promise<void> {
    const stops = this.stops;
    let problem: SyncProblem | null = null;
    this.board.set({ syncing: true, downloadedRows: 0 });
    try {
      for (let more = true; more && stops === this.stops; probing = false) {
        more = await this.roundTrip(probing ? 0 : this.batchSize);
      }
      this.failures = 0;
    } catch (error) {
      problem = error instanceof SyncFailure ? error.kind : 'storage';
      this.onEvent({ type: 'failure', problem, error });
      if (!probing) this.backOff();
    }
    await this.board.refresh({ syncing: false, problem });
  }

  private async roundTrip(batchSize: number): Promise<boolean> {
    const trip = await this.exchange.prepare(batchSize);
    const { commands, backlog = 0 } = trip.request;
    if (commands.length > 0) this.onEvent({ type: 'attempt', commands: commands.length, backlog });
    try {
      const { more, rows } = await this.exchange.run(trip);
      this.answeredLast = true;
      this.endBackOff();
      if (commands.length > 0) this.resizeBatch(this.batchSize * 2);
      const downloadedRows = this.board.current.downloadedRows + rows;
      if (more) await this.board.refresh({ downloadedRows, problem: null });
      return more;
    } catch (error) {
      // The office answered just before, so this batch may be too much for the link or a proxy.
      if (this.answeredLast && commands.length > 1) this.resizeBatch(commands.length / 2);
      this.answeredLast = false;
      throw error;
    }
  }

  private resizeBatch(size: number): void {
    this.batchSize = Math.min(Math.ceil(size), SYNC_LIMITS.commandsPerBatch);
  }

  private backOff(): void {
    this.endBackOff();
    if (!this.cancelPoll) return;
    const delayMs = BACK_OFF_MS[Math.min(this.failures++, BACK_OFF_MS.length - 1)] ?? POLL_MS;
    this.cancelRetry = this.clock.after(delayMs, () => void this.now());
  }

  private endBackOff(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }
}
