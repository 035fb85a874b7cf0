import { afterEach, expect, it, vi } from 'vitest';
import { DAILY_JOBS, startDailyJobs } from './daily-jobs';
import { useServer } from './testing/harness';

const DAY_MS = 86_400_000;
const server = useServer('sqlite', { LOG_LEVEL: 'silent' });

afterEach(() => void vi.useRealTimers());

it('runs each job after the start and then daily, past one that fails, until it is stopped', async () => {
  const { services, app } = server.server;
  const runs = vi.fn(async () => undefined);
  vi.useFakeTimers();
  const stop = startDailyJobs(services, app.log, {
    fails: () => Promise.reject(new Error('No space')),
    runs,
  });
  await vi.advanceTimersByTimeAsync(DAY_MS + 60_000);
  await stop();
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(runs).toHaveBeenCalledTimes(2);
  expect((await services.metrics.jobFailures.get()).values).toMatchObject([
    { labels: { job: 'fails' }, value: 2 },
  ]);
});

it('moves every company’s history on', async () => {
  const companies = [await server.company(), await server.company()];
  vi.setSystemTime('2098-06-15');
  await DAILY_JOBS.books!(server.server.services, new AbortController().signal);
  for (const company of companies)
    expect(await company.rows('company')).toMatchObject([{ historyFrom: '2098-03-01' }]);
});
