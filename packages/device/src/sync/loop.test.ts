import { SyncFailure, type SyncFailureKind } from '@fob/protocol';
import { expect, it } from 'vitest';
import { queries } from '../queries';
import { ScriptedOffice } from '../testing/scripted-office';
import type { SyncEvent } from './loop';

async function started() {
  const office = new ScriptedOffice();
  const events: SyncEvent[] = [];
  const device = await office.phone({ onEvent: (event) => events.push(event) });
  device.sync.start();
  await office.clock.advance(0);
  return {
    office,
    device,
    events,
    failWith: (kind?: SyncFailureKind) => (office.fault = () => kind && new SyncFailure(kind)),
    spend: (id = 'fuel') =>
      device.submit({ id, kind: 'expense.add', payload: { category: 'Fuel', amountMinor: 500 } }),
    wait: (seconds: number) => office.clock.advance(seconds * 1000),
    sentAt: () =>
      office.requests.filter(({ commands }) => commands.length > 0).map(({ atMs }) => atMs / 1000),
  };
}

it('sends a command at once, and polls every minute until it is stopped', async () => {
  const { office, device, spend, wait, sentAt } = await started();
  await wait(10);
  await spend();
  await wait(120);
  await device.sync.stop();
  await wait(600);
  expect(office.requests.map(({ atMs }) => atMs / 1000)).toEqual([0, 10, 60, 120]);
  expect(sentAt()).toEqual([10]);
});

it('backs off 5 s, 30 s, 2 min and 10 min, shows failed after five tries, and goes on trying', async () => {
  const { device, failWith, spend, wait, sentAt } = await started();
  failWith('server');
  await spend();
  await wait(754);
  expect(device.sync.status()).toMatchObject({ failed: 0, badge: 'pending', problem: 'server' });
  await wait(602);
  expect(sentAt()).toEqual([0, 5, 35, 155, 755, 1355]);
  expect(device.sync.status()).toMatchObject({ failed: 1, badge: 'error' });
  expect(await device.read(queries.queue())).toMatchObject([{ state: 'failed', attempts: 6 }]);
});

it('counts no failure for being offline', async () => {
  const { device, failWith, spend, wait } = await started();
  failWith('offline');
  await spend();
  await wait(7200);
  expect(await device.read(queries.queue())).toMatchObject([{ state: 'pending', attempts: 0 }]);
  expect(device.sync.status()).toMatchObject({ badge: 'pending', problem: 'offline' });
});

it.each([
  ['reconnecting', 200],
  ['sync now', 200],
  ['a poll', 240],
])('ends the back-off on %s', async (way, seconds) => {
  const { device, failWith, spend, wait, sentAt } = await started();
  failWith('server');
  await spend();
  await wait(190);
  await spend('tea');
  await wait(10);
  failWith();
  if (way === 'reconnecting') for (const online of [false, true]) device.sync.setOnline(online);
  if (way === 'sync now') await device.sync.now();
  await wait(100);
  expect(sentAt()).toEqual([0, 5, 35, 155, seconds]);
  expect(device.sync.status()).toMatchObject({ pending: 0, badge: 'synced', problem: null });
});

it.each(['signedOut', 'inactive'] as const)(
  'keeps the queue when the account is %s',
  async (problem) => {
    const { device, failWith, spend, wait } = await started();
    failWith(problem);
    await spend();
    await wait(1);
    expect(device.sync.status()).toMatchObject({ pending: 1, problem, badge: 'error' });
  },
);

it('does not resend without a pause to a server that leaves a command unanswered', async () => {
  const { office, spend, wait, sentAt } = await started();
  const { sync } = office;
  office.sync = async (request) => ({ ...(await sync(request)), verdicts: [] });
  await spend();
  await wait(10);
  expect(sentAt()).toEqual([0, 5]);
});

it('reports attempts and failures without the commands’ content', async () => {
  const { events, failWith, spend, wait } = await started();
  failWith('server');
  await spend();
  await wait(1);
  expect(events).toEqual([
    { type: 'attempt', commands: 1, backlog: 0 },
    { type: 'failure', problem: 'server', error: new SyncFailure('server') },
  ]);
});
