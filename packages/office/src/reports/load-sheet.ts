import {
  type Customer,
  type Id,
  type Milli,
  type Order,
  type Product,
  splitIntoPacks,
  sumOf,
  type Unit,
  unitsOf,
} from '@fob/domain';
import type { LoadSheet, RouteLoad } from '@fob/protocol';
import { sql } from 'kysely';
import { ofShops } from '../lists/filters';
import { namesOf } from '../lists/names';
import type { Condition, Reading } from '../lists/reading';

export const IS_OPEN: Condition = sql`"state" = 'open'`;

interface Stop {
  order: Order;
  shop: Customer;
}

interface Catalog {
  products: Map<Id, Product>;
  units: Map<Id, Unit>;
}

function goodsFor(stops: Stop[], { products, units }: Catalog): RouteLoad['products'] {
  const needed = new Map<Id, Milli>();
  for (const line of stops.flatMap(({ order }) => order.lines)) {
    needed.set(line.productId, (needed.get(line.productId) ?? 0) + unitsOf(line));
  }
  const goods = Array.from(needed, ([id, unitsMilli]) => {
    const product = products.get(id);
    const { packs, looseMilli } = splitIntoPacks(unitsMilli, product?.packs ?? []);
    return {
      id,
      sku: product?.sku ?? '',
      name: product?.name ?? '',
      unit: units.get(product?.unitId ?? '')?.symbol ?? '',
      unitsMilli,
      packs: packs.map(({ pack, count }) => ({ name: pack.name, count })),
      looseMilli,
    };
  });
  return goods.sort((a, b) => a.name.localeCompare(b.name));
}

function inRouteOrder(a: Stop, b: Stop): number {
  return (
    a.shop.position - b.shop.position ||
    a.shop.id.localeCompare(b.shop.id) ||
    a.order.at - b.order.at
  );
}

async function stopsByRoute(reading: Reading, orders: Order[]): Promise<Map<Id | null, Stop[]>> {
  const customerIds = orders.map((order) => order.customerId);
  const shops = await reading.recordsById('customers', customerIds);
  const routes = new Map<Id | null, Stop[]>();
  for (const order of orders) {
    const shop = shops.get(order.customerId);
    if (!shop) continue;
    const stops = routes.get(shop.routeId) ?? [];
    routes.set(shop.routeId, stops);
    stops.push({ order, shop });
  }
  return routes;
}

export async function loadSheet(
  reading: Reading,
  { routeId }: { routeId?: Id },
): Promise<LoadSheet> {
  const onRoute = routeId === undefined ? [] : [ofShops(reading, sql`"routeId" = ${routeId}`)];
  const orders = await reading.records('orders', IS_OPEN, ...onRoute);
  const productIds = orders.flatMap((order) => order.lines.map((line) => line.productId));
  const catalog: Catalog = {
    products: await reading.recordsById('products', productIds),
    units: new Map((await reading.records('units')).map((unit) => [unit.id, unit])),
  };
  const byRoute = await stopsByRoute(reading, orders);
  const names = await namesOf(reading, 'routes', [...byRoute.keys()]);
  const routes = Array.from(byRoute, ([id, stops]) => ({
    routeId: id,
    routeName: names.get(id) ?? '',
    products: goodsFor(stops, catalog),
    orders: stops.sort(inRouteOrder).map(({ order, shop }) => ({
      id: order.id,
      number: order.number,
      customerName: shop.name,
      area: shop.area,
      totalMinor: order.totalMinor,
    })),
    totalMinor: sumOf(stops, ({ order }) => order.totalMinor),
  }));
  return { routes: routes.sort((a, b) => a.routeName.localeCompare(b.routeName)) };
}
