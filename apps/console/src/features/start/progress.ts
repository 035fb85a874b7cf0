import type { ListFilter, ListName } from '@fob/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readAll, readList } from '../../kit';

export const STEPS = ['products', 'customers', 'salesman', 'route', 'phone', 'order'] as const;
export type Step = (typeof STEPS)[number];

export type Progress = Record<Step, boolean>;

/** The last steps happen on a phone, while the office watches this page. */
const REFRESH_MS = 10_000;

async function hasAny(list: ListName, filter?: ListFilter): Promise<boolean> {
  return (await readList(list, { filter, limit: 1 })).items.length > 0;
}

async function hasWorkedRoute(): Promise<boolean> {
  const assigned = (await readAll('routes')).filter(({ userIds }) => userIds.length > 0);
  for (const { id } of assigned) {
    if (await hasAny('customers', { routeId: id })) return true;
  }
  return false;
}

async function readProgress(): Promise<Progress> {
  const [products, customers, salesman, route, phone, order] = await Promise.all([
    hasAny('products'),
    hasAny('customers'),
    hasAny('users', { role: ['booker', 'delivery'], active: true }),
    hasWorkedRoute(),
    hasAny('phones'),
    hasAny('orders'),
  ]);
  return { products, customers, salesman, route, phone, order };
}

export function useProgress(): UseQueryResult<Progress> {
  return useQuery({
    queryKey: ['progress'],
    queryFn: readProgress,
    refetchInterval: ({ state }) => !state.data?.order && REFRESH_MS,
  });
}

export function countDone(progress: Progress): number {
  return STEPS.filter((step) => progress[step]).length;
}
