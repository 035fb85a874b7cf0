import type { Id } from '@fob/domain';
import { among, type Books } from '@fob/office';
import { type Static, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { PAGE_QUERY, PageOf, readPage } from './paging';
import { withReach } from './reach';

const RestRoute = Type.Object({
  id: Type.String(),
  name: Type.String(),
  customerIds: Type.Array(Type.String(), { description: 'In the order of visiting' }),
  assignedUserIds: Type.Array(Type.String()),
  beatDays: Type.Array(Type.Integer(), { description: 'Weekdays, 0 being Sunday' }),
});

async function shopsByRoute(
  { db, engine, companyId }: Books,
  routeIds: Id[],
): Promise<Map<Id | null, Id[]>> {
  const shops = await db
    .selectFrom('customers')
    .select(['id', 'routeId'])
    .where('companyId', '=', companyId)
    .where(among(engine, 'routeId', routeIds))
    .orderBy('position')
    .orderBy('id')
    .execute();
  const byRoute = new Map<Id | null, Id[]>(routeIds.map((id) => [id, []]));
  for (const { id, routeId } of shops) byRoute.get(routeId)?.push(id);
  return byRoute;
}

export function routeListRoutes(app: Api, { office }: Services): void {
  app.get(
    '/routes',
    {
      config: { access: 'user' },
      schema: {
        tags: ['Customers'],
        summary: 'The user’s routes, or all of them for an admin',
        querystring: Type.Object(PAGE_QUERY),
        response: { 200: PageOf(RestRoute) },
      },
    },
    ({ caller, query: { cursor, limit } }) =>
      withReach(office, caller, async (reach) => {
        const where = await reach.onOwnRoutes('id');
        const page = await readPage(reach.books, 'routes', { cursor, limit, where });
        const shops = await shopsByRoute(
          reach.books,
          page.items.map(({ id }) => id),
        );
        const items = page.items.map(
          ({ id, name, userIds, beatDays }): Static<typeof RestRoute> => ({
            id,
            name,
            customerIds: shops.get(id) ?? [],
            assignedUserIds: userIds,
            beatDays,
          }),
        );
        return { ...page, items };
      }),
  );
}
