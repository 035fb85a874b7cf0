import type { Facts, Need } from '../facts';
import { type Reason, SEVERITY } from '../reasons';
import type { Customer, Route } from '../records';
import type { Id } from '../units';
import type { Context } from './command';
import { everWas } from './former';

/** A route that was once the user's is only flagged: he may have been offline when it changed. */
function accessFindings(
  facts: Facts,
  { actor }: Context,
  field: string,
  routeId: Id | null,
  onFormerRoute: (wasHis: (routeId: Id | null) => boolean) => boolean,
): Reason[] {
  if (actor.role === 'admin') return [];
  const isHis = (route: Route | undefined): boolean => route?.userIds.includes(actor.id) ?? false;
  if (routeId !== null && isHis(facts.get('routes', routeId))) return [];
  const once = onFormerRoute((id) => id !== null && everWas(facts, 'routes', id, isHis));
  return [{ code: once ? 'shop_moved' : 'not_your_route', field }];
}

export function routeFindings(facts: Facts, context: Context, routeId: Id | null): Reason[] {
  if (routeId !== null && !facts.get('routes', routeId)) {
    return [{ code: 'unknown_route', field: 'routeId' }];
  }
  return accessFindings(facts, context, 'routeId', routeId, (wasHis) => wasHis(routeId));
}

/** Runs a command's own checks only if the shop exists and the user may work there. */
export function checkAtShop(
  facts: Facts,
  context: Context,
  customerId: Id,
  check: (customer: Customer) => Reason[] = () => [],
): Reason[] {
  const customer = facts.get('customers', customerId);
  if (!customer) return [{ code: 'unknown_customer', field: 'customerId' }];
  const access = accessFindings(facts, context, 'customerId', customer.routeId, (wasHis) =>
    everWas(facts, 'customers', customerId, ({ routeId }) => wasHis(routeId)),
  );
  const barred = access.some(({ code }) => SEVERITY[code] === 'hold') && !context.approved;
  return barred ? access : [...access, ...check(customer)];
}

export function shopNeeds(customerId: Id): Need[] {
  return [{ table: 'customers', field: 'id', values: [customerId] }];
}
