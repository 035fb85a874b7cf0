// The entry point of a process that runs one job for the server, and ends.
import { type JobInput, type JobMessage, type JobName, JOBS } from './jobs';

function tell(message: JobMessage<JobName>): Promise<void> {
  // With a callback, a server that has gone is no error: the job is still seen through.
  return new Promise((sent) => process.send?.(message, () => sent()));
}

async function run<N extends JobName>({
  name,
  input,
}: {
  name: N;
  input: JobInput<N>;
}): Promise<void> {
  try {
    await tell({ result: await JOBS[name](input, (progress) => void tell({ progress })) });
  } catch (error) {
    await tell({ error });
  }
  if (process.connected) process.disconnect();
}

process.once('message', run);
