import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { ImportProgress } from '@fob/protocol';
import { packageRoot } from '../settings';
import type { JobInput, JobMessage, JobName, JobResult } from './jobs';

/** `.ts` in a checkout's tests, and `.js` in the bundle, where the entry points lie side by side. */
const EXTENSION = extname(new URL(import.meta.url).pathname);

/** Runs a job in a process of its own, which also gives its memory back when it ends. */
export function runAside<N extends JobName>(
  name: N,
  input: JobInput<N>,
  signal: AbortSignal,
  onProgress?: (progress: ImportProgress) => void,
): Promise<JobResult<N>> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const child = fork(new URL(`./side-process${EXTENSION}`, import.meta.url), {
      cwd: packageRoot(),
      execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      signal,
    });
    child.on('message', (message: JobMessage<N>) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('result' in message) resolve(message.result);
      else reject(message.error);
    });
    child.on('error', reject);
    child.on('close', (code, killedBy) =>
      reject(new Error(`The ${name} ended early: ${killedBy ?? code}`)),
    );
    child.send({ name, input });
  });
}
