import { type SyncApi, SyncFailure } from '@fob/protocol';
import { findUser } from './books/directory';
import { sync } from './feed/sync';
import { tradeByDay } from './history/trade';
import { statement } from './history/statement';
import type { Actor, Office } from './office';

/** The office as a phone reaches it, without a server. Like one, it checks the account each time. */
export function localSyncApi(
  office: Office,
  { companyId, id }: Pick<Actor, 'companyId' | 'id'>,
): SyncApi {
  async function signedIn(): Promise<Actor> {
    const account = await findUser(office, companyId, id);
    if (!account?.user.active) throw new SyncFailure('inactive');
    return { companyId, id, role: account.user.role };
  }

  return {
    sync: async (request) => sync(office, await signedIn(), request),
    tradeByDay: async (range) => tradeByDay(office, await signedIn(), range),
    async statement(customerId, range) {
      const found = await statement(office, await signedIn(), customerId, range);
      if (!found) throw new SyncFailure('server', 404);
      return found;
    },
  };
}
