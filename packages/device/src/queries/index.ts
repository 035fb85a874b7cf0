import { readDraft } from '../storage/drafts';
import { account, statement } from './account';
import { expenseCategories, expenses, register } from './cash';
import { barcode, cartPrices, lastOrder, products, productsById, usualProducts } from './catalog';
import { logo, lookups, profile } from './company';
import { deliveries, entry, invoice, order, returnableInvoices, shopOrders } from './documents';
import { localQuery, onlineQuery, type Query, type Reading } from './query';
import { notices, queue } from './queue';
import { report } from './report';
import { knownPhones, nextShop, routes, routeShops } from './routes';

const LOCAL = {
  profile,
  logo,
  lookups,
  routes,
  routeShops,
  nextShop,
  knownPhones,
  account,
  products,
  productsById,
  barcode,
  usualProducts,
  lastOrder,
  cartPrices,
  order,
  invoice,
  entry,
  shopOrders,
  returnableInvoices,
  deliveries,
  expenses,
  expenseCategories,
  register,
  queue,
  notices,
};

type AsQuery<F> = F extends (reading: Reading, ...args: infer A) => Promise<infer R>
  ? (...args: A) => Query<R>
  : never;

const localQueries = Object.fromEntries(
  Object.entries(LOCAL).map(([name, run]) => [name, localQuery<never, unknown>(run, name)]),
) as { [Name in keyof typeof LOCAL]: AsQuery<(typeof LOCAL)[Name]> };

/** Everything that screens read. Each takes the arguments of its function, less the first. */
export const queries = {
  ...localQueries,
  statement: onlineQuery(statement, 'statement'),
  report: onlineQuery(report, 'report'),
  /** What `Device.drafts` holds under a key. */
  draft: <T>(key: string): Query<T | undefined> =>
    localQuery(({ db }, name: string) => readDraft<T>(db, name), 'draft')(key),
};
