import {
  type Company,
  newCompany,
  RECORD_DEFAULTS,
  type Records,
  type TableName,
} from '@fob/domain';
import {
  type SyncApi,
  SyncFailure,
  type SyncRequest,
  type TableChanges,
  toCells,
} from '@fob/protocol';
import { type Device, type DeviceOptions, openDevice } from '../device';
import { sqliteDialect } from './sqlite-dialect';
import { VirtualClock } from './virtual-clock';

/** Noon in Lahore on Tuesday 10 March 2026. */
const NOON = Date.UTC(2026, 2, 10, 7);

/**
 * The other end of the wire for this package's own tests: it sends the rows that it is given, and
 * accepts every command. The tests in `tests/sync` use the real office.
 */
export class ScriptedOffice implements SyncApi {
  readonly clock = new VirtualClock(NOON);
  readonly requests: (SyncRequest & { atMs: number })[] = [];
  /** Returns the failure that a request meets, if any. */
  fault: (request: SyncRequest) => SyncFailure | undefined = () => undefined;
  private changes: TableChanges[] = [];

  /** A company with the user `asif`, his route `north`, and its shop `karim`. */
  constructor(settings: Partial<Company> = {}) {
    this.send('company', {
      ...newCompany('ravi', 'Ravi Traders', 'PK', '2026-03-10'),
      ...settings,
    });
    this.send('users', { ...RECORD_DEFAULTS.users, id: 'asif', name: 'Asif' });
    this.send('routes', { id: 'north', name: 'North', userIds: ['asif'], beatDays: [] });
    this.send('customers', {
      ...RECORD_DEFAULTS.customers,
      id: 'karim',
      name: 'Karim',
      routeId: 'north',
    });
  }

  /** With the next reply. */
  send<T extends TableName>(table: T, ...records: Records[T][]): void {
    this.changes.push({ table, rows: records.map((record) => toCells(table, record)) });
  }

  /** A device of `asif` that has had its first download. */
  async phone(options: Partial<DeviceOptions> = {}): Promise<Device> {
    const device = await openDevice({
      dialect: sqliteDialect(),
      userId: 'asif',
      api: this,
      clock: this.clock,
      ...options,
    });
    await device.sync.now();
    this.requests.length = 0;
    return device;
  }

  sync: SyncApi['sync'] = async (request) => {
    this.requests.push({ ...request, atMs: this.clock.now() - NOON });
    const failure = this.fault(request);
    if (failure) throw failure;
    return {
      verdicts: request.commands.map(({ id }) => [id, { status: 'accepted' }]),
      changes: this.changes.splice(0),
      cursor: 'cursor',
      more: false,
      ...(request.needsPrefix && { prefix: 'A7' }),
    };
  };

  statement: SyncApi['statement'] = () => Promise.reject(new SyncFailure('offline'));
  tradeByDay: SyncApi['tradeByDay'] = () => Promise.reject(new SyncFailure('offline'));
}
