import { maintain } from '@fob/office';
import { COMPANY_ID, FIELD_USERS, ROUTE_IDS } from './company';
import type { Disk } from './disk';
import type { EventFault } from './faults';
import { actInOffice } from './office-work';
import type { Phone } from './phone';
import type { World } from './world';

const DAY_MS = 86_400_000;

function cutOff(
  { run }: World,
  phone: Phone,
  state: 'offline' | 'portal',
  then?: () => void,
): void {
  phone.link.state = state;
  // A portal's Wi-Fi looks like a connection, and the system does not always say when one is back.
  const announced = state === 'offline' && run.dice.chance(0.8);
  if (announced) phone.device?.sync.setOnline(false);
  run.clock.after(run.dice.int(10_000, 120_000), () => {
    phone.link.state = 'up';
    if (announced) phone.device?.sync.setOnline(true);
    then?.();
  });
}

/** Phones are offline for most of a run, so that their work queues up and meets late. */
export function loseSignalNowAndThen(world: World, phone: Phone): void {
  const { run } = world;
  run.clock.after(run.dice.int(3000, 25_000), () => {
    if (phone.link.weather.rate === 0) return;
    run.countFault('offline', phone.name);
    cutOff(world, phone, 'offline', () => loseSignalNowAndThen(world, phone));
  });
}

function fillDisk({ run }: World, disk: Disk): void {
  disk.setFull(true);
  run.clock.after(run.dice.int(5000, 60_000), () => disk.setFull(false));
}

export function setActive({ run, server }: World, id: string, active: boolean): Promise<boolean> {
  return actInOffice(run, server, {
    kind: 'record.save',
    payload: { table: 'users', id, fields: { active } },
  });
}

/** Each brings its fault about. Those that only strike later are counted when they do. */
export const EVENTS: Record<EventFault, (world: World, phone: Phone) => unknown> = {
  captivePortal: (world, phone) => cutOff(world, phone, 'portal'),
  expiredToken: (_world, phone) => phone.link.expireToken(),
  phoneCrash: ({ run }, phone) => phone.disk.crashIn(run.dice.int(0, 300)),
  serverCrash: ({ run, server }) => server.disk.crashIn(run.dice.int(0, 150)),
  phoneDiskFull: (world, phone) => fillDisk(world, phone.disk),
  serverDiskFull: (world) => fillDisk(world, world.server.disk),
  serverRestored: ({ server }) => server.restore(),
  phoneRestored: (_world, phone) => phone.restore(),

  wrongClock({ run }, phone) {
    run.countFault('wrongClock', phone.name);
    const sizeMs = run.dice.pick([600_000, DAY_MS, 20 * DAY_MS, 400 * DAY_MS]);
    phone.clockErrorMs = run.dice.int(-sizeMs, sizeMs);
  },

  async routeReassigned({ run, server }) {
    const fields = { userIds: run.dice.some(FIELD_USERS, 0.7).map(({ id }) => id) };
    const payload = { table: 'routes' as const, id: run.dice.pick(ROUTE_IDS), fields };
    if (await actInOffice(run, server, { kind: 'record.save', payload }))
      run.countFault('routeReassigned');
  },

  async userDeactivated(world, { actor }) {
    const { run } = world;
    if (!(await setActive(world, actor.id, false))) return;
    run.countFault('userDeactivated', actor.id);
    run.clock.after(
      run.dice.int(20_000, 120_000),
      () => void setActive(world, actor.id, true).catch(run.onError),
    );
  },

  async signedInAgain({ run }, { device, name }) {
    if (!device) return;
    run.countFault('signedInAgain', name);
    await device.signedIn();
  },

  async weeksPass({ run, server }) {
    run.countFault('weeksPass');
    run.clock.skip(run.dice.pick([1, 10, 40, 70]) * DAY_MS);
    if (server.office) await maintain(server.office, COMPANY_ID);
    server.backUp();
  },
};
