import { SyncFailure } from '@fob/protocol';
import { waitFor } from '@testing-library/react-native';

// Bugsnag's disk queue, which is for events that could not be sent.
jest.mock(
  '@bugsnag/delivery-expo/queue',
  () =>
    class {
      init(): void {}
      peek = async () => null;
      enqueue = jest.fn();
    },
);

const SHOP = 'Al-Madina Karyana';
const sent = jest.fn(async (_url: string, _request: { body: string }) => ({
  ok: true,
  text: async () => '',
}));
const bodies = () => sent.mock.calls.map(([, { body }]) => body);
const events = () => bodies().flatMap((body) => JSON.parse(body).events ?? []);

function start(apiKey: string | undefined): typeof import('./monitoring') {
  jest.resetModules();
  sent.mockClear();
  globalThis.fetch = sent as unknown as typeof fetch;
  Object.assign(process.env, { EXPO_PUBLIC_BUGSNAG_API_KEY: apiKey ?? '' });
  jest
    .requireMock('@react-native-community/netinfo')
    .addEventListener.mockImplementation((listener: (state: object) => void) =>
      listener({ isConnected: true }),
    );
  return jest.requireActual('./monitoring');
}

it('sends nothing without a key', async () => {
  const { monitoring } = start(undefined);
  monitoring.report(new Error('A fault'), 'screen');
  await new Promise((resolve) => setTimeout(resolve));
  expect(sent).not.toHaveBeenCalled();
});

it('reports a sync error with the user id and the outbox attempts, and not a lost signal', async () => {
  const { monitoring, recordSyncEvent } = start('0'.repeat(32));
  monitoring.setUser('user-17');
  recordSyncEvent({ type: 'attempt', commands: 3, backlog: 0 });
  recordSyncEvent({ type: 'failure', problem: 'offline', error: new SyncFailure('offline') });
  recordSyncEvent({ type: 'attempt', commands: 4, backlog: 0 });
  recordSyncEvent({ type: 'failure', problem: 'server', error: new SyncFailure('server', 503) });

  await waitFor(() => expect(events()).toHaveLength(1));
  const [event] = events();
  expect(event.user).toEqual({ id: 'user-17' });
  expect(event.exceptions[0].message).toBe('Sync failed: server (503)');
  expect(event.breadcrumbs).toMatchObject([
    { name: 'Outbox attempt', metaData: { commands: 3 } },
    { name: 'Sync failed', metaData: { problem: 'offline' } },
    { name: 'Outbox attempt', metaData: { commands: 4 } },
    { name: 'Sync failed', metaData: { problem: 'server' } },
  ]);
});

it("keeps a shop's data out of crashes, whatever carries it", async () => {
  ErrorUtils.setGlobalHandler(() => {});
  const { monitoring } = start('0'.repeat(32));
  const crash = ErrorUtils.getGlobalHandler();
  jest.spyOn(console, 'log').mockImplementation(() => {});

  console.log(`Opening ${SHOP}`);
  monitoring.report(new Error(`No price for ${SHOP}`), 'screen');
  monitoring.report(new Error(`No price\n    at ${SHOP} (Gulberg:1:1)`), 'screen');
  monitoring.report({ name: SHOP }, 'query');
  await waitFor(() => expect(events()).toHaveLength(3));
  crash(new TypeError(`${SHOP} is not a function`), false);
  crash({ shop: SHOP }, false);

  await waitFor(() => expect(events()).toHaveLength(5));
  expect(events()[3]).toMatchObject({ unhandled: true, exceptions: [{ errorClass: 'TypeError' }] });
  expect(bodies().join()).not.toContain('Madina');
});
