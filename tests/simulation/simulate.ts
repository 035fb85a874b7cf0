import { queries } from '@fob/device';
import { EVENTS, loseSignalNowAndThen } from './events';
import { EVENT_FAULTS, type EventFault, REQUEST_FAULTS } from './faults';
import { FIELD_WORK, workInField } from './field-work';
import { finish } from './final-checks';
import { OFFICE_WORK, settleHeld, workInOffice } from './office-work';
import type { Phone } from './phone';
import type { Run, RunOptions } from './run';
import { closeWorld, openWorld, type World } from './world';

const STEPS = 210;
/** Enough for most phones. The others are still at it when the faults begin. */
const FIRST_DOWNLOAD_MS = 6000;
const LONGEST_PAUSE_MS = 3000;

export type RunResult = Pick<Run, 'commands' | 'faults' | 'failures'> & { digest: string };

async function dismissNotices({ run }: World, phone: Phone): Promise<void> {
  const { device } = phone;
  for (const { command } of (await device?.read(queries.notices())) ?? []) {
    phone.dismissed.add(run.deed(command.id, command.at)!);
    await device?.dismiss(command.id);
  }
}

/** Each run leaves some faults out, since a mix of all of them seldom lets any one do its worst. */
function someOf<K extends string>(
  { dice }: Run,
  weights: Record<K, number>,
): Partial<Record<K, number>> {
  const entries = Object.entries<number>(weights);
  return Object.fromEntries([dice.any(entries)!, ...dice.some(entries, 0.7)]) as Partial<
    Record<K, number>
  >;
}

async function play(world: World): Promise<void> {
  const { run, server, phones } = world;
  const { dice } = run;
  const events = someOf<EventFault>(run, EVENT_FAULTS);
  for (const { link } of phones)
    link.weather = { rate: dice.pick([0.05, 0.2, 0.4]), faults: someOf(run, REQUEST_FAULTS) };
  for (const phone of phones) loseSignalNowAndThen(world, phone);
  const actions = {
    field: (phone: Phone) => workInField(dice, phone, dice.weighted(FIELD_WORK)),
    office: () => workInOffice(run, server, dice.weighted(OFFICE_WORK)),
    fault: (phone: Phone) => EVENTS[dice.weighted(events)](world, phone),
    review: () => settleHeld(run, server),
    backUp: (phone: Phone) => dice.pick<{ backUp(): void }>([server, phone]).backUp(),
    syncNow: (phone: Phone) => void phone.device?.sync.now(),
    dismiss: (phone: Phone) => dismissNotices(world, phone),
  };
  const weights = {
    field: 62,
    office: 12,
    fault: 10,
    review: 3,
    backUp: 6,
    syncNow: 3,
    dismiss: 1,
  };

  server.backUp();
  await run.clock.advance(FIRST_DOWNLOAD_MS);
  for (let step = 0; step < STEPS && run.failures.length === 0; step++) {
    await run.clock.advance(dice.int(1, LONGEST_PAUSE_MS));
    try {
      await actions[dice.weighted(weights)](dice.any(phones)!);
    } catch (error) {
      run.onError(error);
    }
  }
}

/** One run. The same seed and options always give the same result. */
export async function simulate(seed: number, options: RunOptions = {}): Promise<RunResult> {
  const world = await openWorld(seed, options);
  const { run } = world;
  try {
    await play(world);
    if (run.failures.length === 0) await finish(world);
  } catch (error) {
    run.fail(`The run broke off: ${error instanceof Error ? error.stack : error}`);
  } finally {
    closeWorld(world);
  }
  return {
    commands: run.commands,
    faults: run.faults,
    failures: run.failures,
    digest: run.digest(),
  };
}
