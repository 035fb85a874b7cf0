export { type Cancel, type Clock, systemClock } from './clock';
export { type Device, type DeviceOptions, openDevice } from './device';
export { DeviceOpenError } from './open-error';
export type { Submission, SubmissionOf, SubmitResult } from './outbox/submit';
export { queries } from './queries';
export type { ShopAccount, ShopStatement } from './queries/account';
export type { CashRegister, MarkedExpense } from './queries/cash';
export type { BarcodeMatch, CartPrices, CatalogProduct } from './queries/catalog';
export type { Lookups, Profile } from './queries/company';
export type {
  Delivery,
  EntryDetails,
  InvoiceDetails,
  OrderDetails,
  Parties,
} from './queries/documents';
export type { ProductSearch } from './queries/product-search';
export type { Query, QueryResult } from './queries/query';
export type { QueueItem } from './queries/queue';
export type { RouteStatus, TradeReport } from './queries/report';
export type { RouteShop, RouteShops, RouteSummary, Shop, VisitStatus } from './queries/routes';
export type { SyncMark } from './queries/sync-marks';
export type { Drafts } from './storage/drafts';
export {
  type HttpRequest,
  httpSyncApi,
  type HttpSyncOptions,
  type TokenSource,
} from './sync/http-api';
export type { Sync, SyncEvent } from './sync/loop';
export type { SyncProblem, SyncStatus } from './sync/status';
