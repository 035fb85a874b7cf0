import { cart } from '../features/cart/feature';
import { customers } from '../features/customers/feature';
import { deliveries } from '../features/deliveries/feature';
import { queue } from '../features/queue/feature';
import { returns } from '../features/returns/feature';
import { routes } from '../features/routes/feature';
import { settings } from '../features/settings/feature';
import type { Feature } from './feature';

export const FEATURES: Feature[] = [routes, customers, cart, deliveries, returns, queue, settings];
