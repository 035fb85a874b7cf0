import { queries } from '@fob/device';
import { checkBooks, checkNumbers } from './book-checks';
import { FIELD_USERS } from './company';
import { setActive } from './events';
import { LONGEST_DELAY_MS } from './link';
import { checkMirror } from './mirror-check';
import { heldCommands, settleHeld } from './office-work';
import type { Phone } from './phone';
import type { World } from './world';

const MINUTE_MS = 60_000;

/** A minute for the next poll, and as long again for a reload in small pages. */
const CATCH_UP_MS = 3 * MINUTE_MS;

/** Ends every fault. Nobody touches a phone: the queues must drain by themselves. */
async function heal(world: World): Promise<void> {
  const { run, server, phones } = world;
  for (const { disk } of [server, ...phones]) disk.heal();
  for (const { link } of phones)
    Object.assign(link, { state: 'up', weather: { rate: 0, faults: {} } });
  server.start();
  const inactive = server.records('users').filter(({ active }) => !active);
  for (const { id } of FIELD_USERS)
    if (inactive.some((user) => user.id === id)) await setActive(world, id, true);
  await run.clock.advance(LONGEST_DELAY_MS);
}

/** Waits until every phone has sent all that it has, and has since heard all that the others sent. */
async function catchUp({ run, server, phones }: World): Promise<void> {
  const isCurrent = ({ device, disk }: Phone): boolean => {
    const [{ cursor }] = disk.rows('select cursor from phone') as [{ cursor: string | null }];
    const [{ token }] = server.disk.rows("select version || '.' || token as token from heads") as [
      { token: string },
    ];
    return device?.sync.status().pending === 0 && cursor !== null && cursor.startsWith(token);
  };
  for (let waitedMs = 0; !phones.every(isCurrent); waitedMs += 10_000) {
    if (waitedMs > 3 * CATCH_UP_MS)
      return run.fail('The phones have not caught up with the office');
    await run.clock.advance(10_000);
  }
}

/** Each stored command has the office's verdict, and shows in the queue unless it was accepted. */
async function checkVerdicts({ run, server }: World, phone: Phone): Promise<void> {
  const heard = new Map(server.heard().map((one) => [one.deed.id, one]));
  const queue = await phone.device!.read(queries.queue());
  const shown = new Map(queue.map(({ command, state }) => [command.id, state]));
  for (const deed of phone.stored) {
    const verdict = heard.get(deed.id);
    const state = shown.get(deed.id) ?? 'accepted';
    const wanted = verdict?.deed === deed ? verdict.status : 'conflict';
    const what = `On ${phone.name}, ${deed.kind} ${deed.id}`;
    const seen = state === 'accepted' && wanted !== 'held' && phone.dismissed.has(deed);
    if (!verdict && state !== 'conflict' && !seen)
      run.fail(`${what} never reached the office's books`);
    // A restore may have lost the command that this one conflicted with.
    else if (!seen && state !== 'conflict') run.expectEqual(what, state, wanted);
    if (state === 'conflict' && verdict?.deed === deed && server.restores === 0)
      run.fail(`${what} is no conflict`);
    if (phone.rejected.has(deed)) run.expectEqual(`${what}, once rejected,`, wanted, 'rejected');
  }
}

async function settleAll({ run, server }: World): Promise<void> {
  for (let tries = 4 * heldCommands(server).length + 20; heldCommands(server).length > 0; tries--) {
    if (tries === 0)
      return run.fail(`The office cannot settle ${JSON.stringify(heldCommands(server))}`);
    await settleHeld(run, server);
  }
}

/** Lets the world come to rest, and checks everything against the run's own record. */
export async function finish(world: World): Promise<void> {
  const { run, server, phones } = world;
  const stages = [
    () => heal(world),
    () => catchUp(world),
    ...phones.map((phone) => () => checkVerdicts(world, phone)),
    () => settleAll(world),
    () => catchUp(world),
    () => checkBooks(run, server),
    () => checkNumbers(world),
    ...phones.map((phone) => () => checkVerdicts(world, phone)),
    ...phones.map((phone) => () => checkMirror(run, server, phone)),
  ];
  for (const stage of stages) if (run.failures.length === 0) await stage();
}
