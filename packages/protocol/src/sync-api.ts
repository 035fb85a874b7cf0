import type { Day, Id, Statement, TradeTotals } from '@fob/domain';
import type { SyncRequest, SyncResponse } from './sync';

export interface DayRange {
  from: Day;
  to: Day;
}

/** All that a phone asks of its office, as one signed-in user. Calls reject with `SyncFailure`. */
export interface SyncApi {
  /** `POST /sync` */
  sync(request: SyncRequest): Promise<SyncResponse>;
  /** `GET /customers/{id}/statement?from=&to=`, for days before the phone's history. */
  statement(customerId: Id, range: DayRange): Promise<Statement>;
  /** `GET /reports/trade?from=&to=`: the user's own trade, or the company's for an admin. */
  tradeByDay(range: DayRange): Promise<[Day, TradeTotals][]>;
}
