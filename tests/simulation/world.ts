import { PHONE_USERS } from './company';
import { Phone } from './phone';
import { Run, type RunOptions } from './run';
import { Server } from './server';

/** One office and its phones. They have just been installed, and have downloaded nothing yet. */
export interface World {
  run: Run;
  server: Server;
  phones: Phone[];
}

export async function openWorld(seed: number, options: RunOptions = {}): Promise<World> {
  const run = new Run(seed, options);
  const server = await Server.open(run);
  const phones: Phone[] = [];
  for (const actor of PHONE_USERS) {
    phones.push(await Phone.open(run, server, actor, `phone ${phones.length + 1} (${actor.id})`));
  }
  return { run, server, phones };
}

export function closeWorld({ server, phones }: World): void {
  for (const { disk } of [server, ...phones]) disk.close();
}
