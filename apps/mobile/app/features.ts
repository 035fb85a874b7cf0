import { cart } from '../features/cart/feature';
import { customers } from '../features/customers/feature';
import { deliveries } from '../features/deliveries/feature';
import { queue } from '../features/queue/feature';
import { returns } from '../features/returns/feature';
import { routes } from '../features/routes/feature';
import { settings } from '../features/settings/feature';
import { cash } from '../features/cash/feature';
import { documents } from '../features/documents/feature';
import { ledger } from '../features/ledger/feature';
import { payments } from '../features/payments/feature';
import { reports } from '../features/reports/feature';
import type { Feature } from './feature';

export const FEATURES: Feature[] = [
  payments,
  ledger,
  documents,
  cash,
  reports,
  routes,
  customers,
  cart,
  deliveries,
  returns,
  queue,
  settings,
];
