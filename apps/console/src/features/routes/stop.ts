import type { Customer } from '@fob/domain';

/** A shop in a route's order. */
export type Stop = Pick<Customer, 'id' | 'name' | 'area' | 'active'>;

export function stopOf({ id, name, area, active }: Customer): Stop {
  return { id, name, area, active };
}
