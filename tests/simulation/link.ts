import { gzipSync } from 'node:zlib';
import { type Clock, type HttpRequest, httpSyncApi, type HttpSyncOptions } from '@fob/device';
import type { Actor } from '@fob/office';
import { type SyncApi, SyncFailure } from '@fob/protocol';
import type { RequestFault } from './faults';
import type { Run } from './run';
import { problem, type Reply, type Server } from './server';

/** No request or reply is on its way for longer. */
export const LONGEST_DELAY_MS = 60_000;

const PORTAL_PAGE: Reply = { status: 200, body: '<html>Accept our terms to go on</html>' };

export interface Weather {
  /** The share of requests that meet a fault. */
  rate: number;
  faults: Partial<Record<RequestFault, number>>;
}

/** The network between one phone and the server, under the product's own HTTP client. */
export class Link {
  state: 'up' | 'offline' | 'portal' = 'up';
  weather: Weather = { rate: 0, faults: {} };
  private validToken = 0;
  private heldToken = 0;
  private sent = 0;
  private lastArrived = 0;
  private lastAnswered = 0;

  constructor(
    private readonly run: Run,
    private readonly server: Server,
    private readonly actor: Actor,
  ) {}

  expireToken(): void {
    this.validToken += 1;
  }

  /** `clock` is that of one process on the phone, and stops when it dies. */
  api(clock: Clock): SyncApi {
    const fetch: HttpSyncOptions['fetch'] = (_url, request) =>
      new Promise((resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        const arrive = ({ status, body }: Reply) => resolve({ status, text: async () => body });
        if (this.state === 'offline') reject(new Error('Network request failed'));
        else clock.after(this.latency(), () => this.carry(request, arrive));
      });
    return httpSyncApi({
      baseUrl: 'http://127.0.0.1',
      fetch,
      clock,
      gzip: (json) => gzipSync(json, { level: 1 }),
      tokens: {
        accessToken: async () => String(this.heldToken),
        refresh: async () => {
          if (this.nextFault()) throw new SyncFailure('offline');
          return String((this.heldToken = this.validToken));
        },
      },
    });
  }

  private latency(): number {
    return this.run.dice.int(20, 1500);
  }

  private nextFault(): RequestFault | undefined {
    const { dice } = this.run;
    return dice.chance(this.weather.rate) ? dice.weighted(this.weather.faults) : undefined;
  }

  private carry(request: HttpRequest, arrive: (reply: Reply) => void): void {
    const { clock, dice } = this.run;
    const number = ++this.sent;
    const delay = () => dice.int(2000, LONGEST_DELAY_MS - 5000);
    const deliver = (afterMs: number, then?: (reply: Reply) => void) =>
      this.deliver(request, number, afterMs, then);
    const answer = (reply: Reply, afterMs = this.latency()) => {
      clock.after(afterMs, () => {
        if (number < this.lastAnswered) this.run.countFault('reorderedReply', this.actor.id);
        this.lastAnswered = Math.max(this.lastAnswered, number);
        arrive(reply);
      });
    };
    const fault = this.state === 'portal' ? 'captivePortal' : this.nextFault();
    if (fault) this.run.countFault(fault, this.actor.id);

    const ways = {
      none: () => deliver(0, answer),
      captivePortal: () => answer(PORTAL_PAGE),
      lostRequest: () => undefined,
      lostReply: () => deliver(0),
      // A proxy sends a copy later on.
      repeatedRequest: () => [deliver(0, answer), deliver(delay())],
      // A proxy retries at once, and passes both replies on, the second one first.
      repeatedReply: () =>
        deliver(0, (first) => deliver(0, (second) => [answer(second, 0), answer(first)])),
      delayedRequest: () => deliver(delay(), answer),
      delayedReply: () => deliver(0, (reply) => answer(reply, delay())),
      serverError: () =>
        dice.chance(0.5)
          ? answer(problem(503, 'unavailable'))
          : deliver(0, () => answer({ status: 504, body: '' })),
      tooManyRequests: () => answer(problem(429, 'rateLimited')),
    };
    ways[fault ?? 'none']();
  }

  private deliver(
    request: HttpRequest,
    number: number,
    afterMs: number,
    then?: (reply: Reply) => void,
  ): void {
    const { run, server, actor } = this;
    const { restores } = server;
    run.clock.after(afterMs, () => {
      // A restore stops the server for longer than anything waits to be delivered.
      if (server.restores !== restores) return;
      if (number < this.lastArrived) run.countFault('reorderedRequest', actor.id);
      this.lastArrived = Math.max(this.lastArrived, number);
      if (request.headers.authorization === `Bearer ${this.validToken}`) {
        void server.answer(actor, request).then(then);
        return;
      }
      run.countFault('expiredToken', actor.id);
      then?.(problem(401, 'tokenExpired'));
    });
  }
}
