// npm run -s simulate -- --seeds N [--from S] [--jobs J] [--trace]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { addTo, emptySummary, type Summary, summaryOf } from './summary';
import { simulate } from './simulate';

/** Starting a process costs about as much as this many seeds. */
const SEEDS_PER_JOB = 25;

interface Plan {
  seeds: number;
  from: number;
  jobs: number;
  trace: boolean;
}

function wholeNumber(name: string, text: string, least: number): number {
  const value = /^\d{1,9}$/.test(text) ? Number(text) : NaN;
  if (!(value >= least))
    throw new Error(`--${name} takes a whole number from ${least}, not "${text}".`);
  return value;
}

function readPlan(): Plan {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '200' },
      from: { type: 'string', default: '1' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      trace: { type: 'boolean', default: false },
    },
  });
  const seeds = wholeNumber('seeds', values.seeds, 1);
  const jobs = Math.min(wholeNumber('jobs', values.jobs, 1), Math.ceil(seeds / SEEDS_PER_JOB));
  return {
    seeds,
    from: wholeNumber('from', values.from, 0),
    jobs: values.trace ? 1 : jobs,
    trace: values.trace,
  };
}

async function runHere({ seeds, from, trace }: Plan): Promise<Summary> {
  const summary = emptySummary();
  for (let seed = from; seed < from + seeds; seed++) {
    const result = await simulate(seed, { trace: trace ? console.log : undefined });
    addTo(summary, summaryOf(result));
    if (result.failures.length === 0) continue;
    console.error(`Seed ${seed} fails: ${result.failures[0]}`);
    console.error(`  Replay it with: npm run -s simulate -- --seeds 1 --from ${seed} --trace`);
  }
  return summary;
}

async function runInChild(from: number, seeds: number): Promise<Summary> {
  const args = ['--seeds', String(seeds), '--from', String(from), '--jobs', '1'];
  const child = fork(fileURLToPath(import.meta.url), args);
  let summary: Summary | undefined;
  child.on('message', (message) => (summary = message as Summary));
  await once(child, 'close');
  if (!summary) throw new Error(`The process for ${seeds} seeds from ${from} died.`);
  return summary;
}

async function runInParallel({ seeds, from, jobs }: Plan): Promise<Summary> {
  const startOf = (job: number): number => from + Math.floor((seeds * job) / jobs);
  const parts = Array.from({ length: jobs }, (_, job) =>
    runInChild(startOf(job), startOf(job + 1) - startOf(job)),
  );
  return (await Promise.all(parts)).reduce(addTo, emptySummary());
}

try {
  const plan = readPlan();
  const summary = await (plan.jobs === 1 ? runHere(plan) : runInParallel(plan));
  if (process.send) process.send(summary, () => process.disconnect());
  else console.log(JSON.stringify(summary));
  process.exitCode = summary.failures > 0 ? 1 : 0;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
