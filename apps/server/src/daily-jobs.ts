import { listCompanyIds, maintain } from '@fob/office';
import type { FastifyBaseLogger } from 'fastify';
import { backUpDaily } from './backup/daily';
import type { Services } from './http/api';
import { sweepSignIn } from './sign-in/sweep';
import { signInDb } from './sign-in/tables';

/** Must be safe to repeat, and to run in several processes at once. It ends early on `stopping`. */
export type DailyJob = (services: Services, stopping: AbortSignal) => Promise<void>;

const maintainBooks: DailyJob = async ({ office }, stopping) => {
  const failures: unknown[] = [];
  for (const companyId of await listCompanyIds(office)) {
    if (stopping.aborted) break;
    // One company's trouble must not hold the others back.
    await maintain(office, companyId).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
};

export const DAILY_JOBS: Record<string, DailyJob> = {
  books: maintainBooks,
  signIn: ({ office }) => sweepSignIn(signInDb(office)),
  backup: ({ office, settings }, stopping) => backUpDaily(settings, office.now(), stopping),
};

const DAY_MS = 24 * 3_600_000;

/** Also soon after each start, for a server that is switched off every night. */
const FIRST_RUN_MS = 60_000;

/** Returns a function that stops the timer and waits for the job in hand. */
export function startDailyJobs(
  services: Services,
  log: FastifyBaseLogger,
  jobs = DAILY_JOBS,
): () => Promise<void> {
  const stop = new AbortController();
  let running = Promise.resolve();
  let timer: NodeJS.Timeout;

  async function runAll(): Promise<void> {
    for (const [job, run] of Object.entries(jobs)) {
      if (stop.signal.aborted) return;
      try {
        await run(services, stop.signal);
      } catch (error) {
        services.metrics.jobFailures.inc({ job });
        log.error({ err: error, job }, 'daily job failed');
      }
    }
  }

  function schedule(delayMs: number): void {
    timer = setTimeout(() => {
      running = running.then(runAll);
      schedule(DAY_MS);
    }, delayMs);
  }

  schedule(FIRST_RUN_MS);
  return () => {
    stop.abort();
    clearTimeout(timer);
    return running;
  };
}
