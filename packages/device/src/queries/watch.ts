import type { Day } from '@fob/domain';
import type { Cancel } from '../clock';
import { type Query, type QueryContext, runQuery, TODAY, today } from './query';

const DAY_CHECK_MS = 60_000;

/** The live queries of one device. */
export class Watchers {
  private readonly cancels = new Set<Cancel>();
  private cancelDayCheck: Cancel | undefined;
  private lastDay: Day | undefined;

  constructor(private readonly context: QueryContext) {}

  watch<R>(
    query: Query<R>,
    onResult: (result: R) => void,
    onError: (error: unknown) => void,
  ): Cancel {
    const stop = watchQuery(this.context, query, onResult, onError);
    const cancel = (): void => {
      stop();
      this.cancels.delete(cancel);
      if (this.cancels.size === 0) this.cancelDayCheck?.();
    };
    if (this.cancels.size === 0) this.checkDay();
    this.cancels.add(cancel);
    return cancel;
  }

  close(): void {
    for (const cancel of this.cancels) cancel();
  }

  /** Asked each minute rather than at midnight, since the clock can be set and timers sleep. */
  private checkDay(): void {
    this.cancelDayCheck = this.context.clock.after(DAY_CHECK_MS, () => this.checkDay());
    runQuery(this.context, today()).then(
      (day) => {
        if (this.lastDay !== undefined && day !== this.lastDay)
          this.context.store.announce(new Set([TODAY]));
        this.lastDay = day;
      },
      // There is no company, and so no day, until the first download has ended.
      () => (this.lastDay = ''),
    );
  }
}

/** Runs the query now, and again after each commit to a table that its last run read. */
function watchQuery<R>(
  context: QueryContext,
  query: Query<R>,
  onResult: (result: R) => void,
  onError: (error: unknown) => void,
): Cancel {
  let tables = new Set<string>();
  let watching = true;
  let running = false;
  let stale = false;

  async function refresh(): Promise<void> {
    stale = true;
    if (running) return;
    running = true;
    while (stale && watching) {
      stale = false;
      tables = new Set();
      try {
        const result = await runQuery(context, query, tables);
        if (watching) onResult(result);
      } catch (error) {
        if (watching) onError(error);
      }
    }
    running = false;
  }

  const unsubscribe = context.store.onChange((changed) => {
    if ([...changed].some((table) => tables.has(table))) void refresh();
  });
  void refresh();
  return () => {
    watching = false;
    unsubscribe();
  };
}
