import type { Api, Services } from '../http/api';
import { cashRegisterRoutes } from './cash-register';
import { catalogRoutes } from './catalog';
import { customerRoutes } from './customers';
import { ledgerRoutes } from './ledger-entries';
import { orderRoutes } from './orders';
import { routeListRoutes } from './routes-list';

/** The calls for other programs: decimal amounts, ISO times, and one record at a time. */
export function restRoutes(app: Api, services: Services): void {
  catalogRoutes(app, services);
  routeListRoutes(app, services);
  customerRoutes(app, services);
  orderRoutes(app, services);
  ledgerRoutes(app, services);
  cashRegisterRoutes(app, services);
}
