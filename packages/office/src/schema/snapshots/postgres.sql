create table "company" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "address" text collate "C" not null,
  "phone" text collate "C" not null,
  "email" text collate "C" not null,
  "taxNumber" text collate "C" not null,
  "country" text collate "C" not null,
  "currency" text collate "C" not null,
  "timeZone" text collate "C" not null,
  "historyFrom" text collate "C" not null,
  "deliverLater" smallint not null,
  "fieldAdjustments" smallint not null,
  "creditPolicy" text collate "C" not null,
  "trackStock" smallint not null,
  "pricesIncludeTax" smallint not null,
  "taxRounding" text collate "C" not null,
  "furtherTaxPercent" float8 not null,
  "stampVisits" smallint not null,
  primary key ("companyId", "id")
);
create table "logos" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "dataUrl" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "users" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "email" text collate "C" not null,
  "role" text collate "C" not null,
  "locale" text collate "C" not null,
  "active" smallint not null,
  primary key ("companyId", "id")
);
create table "routes" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "userIds" text not null,
  "beatDays" text not null,
  primary key ("companyId", "id")
);
create table "categories" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "brands" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "units" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "symbol" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "taxRates" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "percent" float8 not null,
  "changes" text not null,
  primary key ("companyId", "id")
);
create table "priceGroups" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "products" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "sku" text collate "C" not null,
  "barcode" text collate "C" not null,
  "categoryId" text collate "C",
  "brandId" text collate "C",
  "unitId" text collate "C",
  "taxRateId" text collate "C",
  "priceMinor" bigint not null,
  "retailMinor" bigint,
  "groupPrices" text not null,
  "packs" text not null,
  "active" smallint not null,
  "search" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "schemes" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "offer" text not null,
  "fromDay" text collate "C",
  "toDay" text collate "C",
  "priceGroupIds" text not null,
  "active" smallint not null,
  primary key ("companyId", "id")
);
create table "stockLevels" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "qtyMilli" bigint not null,
  primary key ("companyId", "id")
);
create table "customers" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "name" text collate "C" not null,
  "code" text collate "C" not null,
  "phone" text collate "C" not null,
  "area" text collate "C" not null,
  "routeId" text collate "C",
  "position" bigint not null,
  "priceGroupId" text collate "C",
  "creditLimitMinor" bigint,
  "creditDays" bigint,
  "taxRegistered" smallint not null,
  "taxNumber" text collate "C" not null,
  "createdOffline" smallint not null,
  "active" smallint not null,
  "search" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "broughtForward" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "balanceMinor" bigint not null,
  "openItems" text not null,
  primary key ("companyId", "id")
);
create table "visits" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "customerId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "status" text collate "C" not null,
  "reason" text collate "C" not null,
  "place" text,
  primary key ("companyId", "id")
);
create table "orders" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "customerId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "state" text collate "C" not null,
  "stateReason" text collate "C" not null,
  "number" text collate "C" not null,
  "subtotalMinor" bigint not null,
  "discountMinor" bigint not null,
  "taxMinor" bigint not null,
  "furtherTaxMinor" bigint not null,
  "totalMinor" bigint not null,
  "note" text collate "C" not null,
  "terms" text not null,
  "lines" text not null,
  primary key ("companyId", "id")
);
create table "invoices" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "customerId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "kind" text collate "C" not null,
  "orderId" text collate "C" not null,
  "ofInvoiceId" text collate "C",
  "dueDay" text collate "C",
  "number" text collate "C" not null,
  "subtotalMinor" bigint not null,
  "discountMinor" bigint not null,
  "taxMinor" bigint not null,
  "furtherTaxMinor" bigint not null,
  "totalMinor" bigint not null,
  "note" text collate "C" not null,
  "terms" text not null,
  "lines" text not null,
  primary key ("companyId", "id")
);
create table "ledger" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "customerId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "type" text collate "C" not null,
  "amountMinor" bigint not null,
  "method" text collate "C",
  "number" text collate "C" not null,
  "orderId" text collate "C",
  "invoiceId" text collate "C",
  "dueDay" text collate "C",
  "reverses" text collate "C",
  "note" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "cheques" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "customerId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "number" text collate "C" not null,
  "bank" text collate "C" not null,
  "dueDay" text collate "C" not null,
  "amountMinor" bigint not null,
  "state" text collate "C" not null,
  "settledDay" text collate "C",
  primary key ("companyId", "id")
);
create table "cashEntries" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "cashDayId" text collate "C" not null,
  "amountMinor" bigint not null,
  "customerId" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "expenses" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "cashDayId" text collate "C" not null,
  "amountMinor" bigint not null,
  "category" text collate "C" not null,
  "note" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "cashDays" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "openingMinor" bigint not null,
  "collectedMinor" bigint,
  "expensesMinor" bigint,
  "countedMinor" bigint,
  "differenceMinor" bigint,
  "handedInMinor" bigint,
  "closedAt" bigint,
  "receivedMinor" bigint,
  "acceptedBy" text collate "C",
  "acceptedAt" bigint,
  primary key ("companyId", "id")
);
create table "dayTotals" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "totals" text not null,
  primary key ("companyId", "id")
);
create table "stockMoves" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "productId" text collate "C" not null,
  "userId" text collate "C" not null,
  "day" text collate "C" not null,
  "at" bigint not null,
  "kind" text collate "C" not null,
  "changeMilli" bigint not null,
  "reference" text collate "C" not null,
  primary key ("companyId", "id")
);
create table "formerRecords" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "changedAt" bigint not null,
  "id" text collate "C" not null,
  "subject" text collate "C" not null,
  "record" text not null,
  primary key ("companyId", "id")
);
create table "heads" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "token" text collate "C" not null,
  "changes" text not null,
  "numbers" text not null,
  "commandCount" bigint not null,
  "heldCount" bigint not null,
  "totalsVersion" bigint not null,
  primary key ("companyId")
);
create table "versions" (
  "companyId" text collate "C" not null,
  "version" bigint not null,
  "token" text collate "C" not null,
  "at" bigint not null,
  primary key ("companyId", "version")
);
create table "verdicts" (
  "companyId" text collate "C" not null,
  "id" text collate "C" not null,
  "version" bigint not null,
  "sequence" bigint not null,
  "userId" text collate "C" not null,
  "customerId" text collate "C",
  "origin" text collate "C" not null,
  "kind" text collate "C" not null,
  "receivedAt" bigint not null,
  "hash" text collate "C" not null,
  "status" text collate "C" not null,
  "verdict" text not null,
  "waitsFor" text,
  "prior" text,
  "review" text collate "C",
  "reviewedAt" bigint,
  "reviewedBy" text collate "C",
  "reviewAction" text collate "C",
  "reviewNote" text collate "C",
  "command" text not null,
  primary key ("companyId", "id")
);
create table "tombstones" (
  "companyId" text collate "C" not null,
  "tableName" text collate "C" not null,
  "id" text collate "C" not null,
  "version" bigint not null,
  primary key ("companyId", "tableName", "id")
);
create table "shopMoves" (
  "companyId" text collate "C" not null,
  "routeId" text collate "C" not null,
  "id" text collate "C" not null,
  "version" bigint not null,
  primary key ("companyId", "routeId", "id")
);
create table "prefixes" (
  "companyId" text collate "C" not null,
  "prefix" text collate "C" not null,
  "userId" text collate "C" not null,
  "issuedAt" bigint not null,
  primary key ("companyId", "prefix")
);
create table "phones" (
  "companyId" text collate "C" not null,
  "id" text collate "C" not null,
  "userId" text collate "C" not null,
  "prefix" text collate "C" not null,
  "lastContactAt" bigint not null,
  "backlog" bigint not null,
  primary key ("companyId", "id")
);
create table "directory" (
  "email" text collate "C" not null,
  "companyId" text collate "C" not null,
  "userId" text collate "C" not null,
  primary key ("email")
);
create index "company_version_id" on "company" ("companyId", "version", "id");
create index "logos_version_id" on "logos" ("companyId", "version", "id");
create index "users_version_id" on "users" ("companyId", "version", "id");
create index "routes_version_id" on "routes" ("companyId", "version", "id");
create index "categories_version_id" on "categories" ("companyId", "version", "id");
create index "brands_version_id" on "brands" ("companyId", "version", "id");
create index "units_version_id" on "units" ("companyId", "version", "id");
create index "taxRates_version_id" on "taxRates" ("companyId", "version", "id");
create index "priceGroups_version_id" on "priceGroups" ("companyId", "version", "id");
create index "products_version_id" on "products" ("companyId", "version", "id");
create index "schemes_version_id" on "schemes" ("companyId", "version", "id");
create index "stockLevels_version_id" on "stockLevels" ("companyId", "version", "id");
create index "customers_version_id" on "customers" ("companyId", "version", "id");
create index "broughtForward_version_id" on "broughtForward" ("companyId", "version", "id");
create index "visits_version_id" on "visits" ("companyId", "version", "id");
create index "orders_version_id" on "orders" ("companyId", "version", "id");
create index "invoices_version_id" on "invoices" ("companyId", "version", "id");
create index "ledger_version_id" on "ledger" ("companyId", "version", "id");
create index "cheques_version_id" on "cheques" ("companyId", "version", "id");
create index "cashEntries_version_id" on "cashEntries" ("companyId", "version", "id");
create index "expenses_version_id" on "expenses" ("companyId", "version", "id");
create index "cashDays_version_id" on "cashDays" ("companyId", "version", "id");
create index "dayTotals_version_id" on "dayTotals" ("companyId", "version", "id");
create index "verdicts_version_id" on "verdicts" ("companyId", "version", "id");
create index "visits_customerId_day" on "visits" ("companyId", "customerId", "day");
create index "visits_day_userId" on "visits" ("companyId", "day", "userId");
create index "orders_customerId_day" on "orders" ("companyId", "customerId", "day");
create index "orders_day_userId" on "orders" ("companyId", "day", "userId");
create index "invoices_customerId_day" on "invoices" ("companyId", "customerId", "day");
create index "invoices_day_userId" on "invoices" ("companyId", "day", "userId");
create index "ledger_customerId_day" on "ledger" ("companyId", "customerId", "day");
create index "ledger_day_userId" on "ledger" ("companyId", "day", "userId");
create index "cheques_customerId_day" on "cheques" ("companyId", "customerId", "day");
create index "cheques_day_userId" on "cheques" ("companyId", "day", "userId");
create index "cashEntries_day_userId" on "cashEntries" ("companyId", "day", "userId");
create index "expenses_day_userId" on "expenses" ("companyId", "day", "userId");
create index "cashDays_day_userId" on "cashDays" ("companyId", "day", "userId");
create index "stockMoves_productId_day" on "stockMoves" ("companyId", "productId", "day");
create index "orders_open" on "orders" ("companyId", "customerId", "day", "id") where "state" = 'open';
create index "cheques_held" on "cheques" ("companyId", "customerId", "day", "id") where "state" = 'held';
create index "verdicts_held" on "verdicts" ("companyId", "sequence") where "status" = 'held';
create index "verdicts_review" on "verdicts" ("companyId", "sequence") where "review" is not null;
create index "orders_state_day" on "orders" ("companyId", "state", "day") where "state" <> 'billed';
create index "invoices_kind_day" on "invoices" ("companyId", "kind", "day") where "kind" <> 'invoice';
create index "ledger_type_day" on "ledger" ("companyId", "type", "day") where "type" <> 'sale';
create index "ledger_day_method" on "ledger" ("companyId", "day", "method") where "method" is not null;
create index "visits_status_day" on "visits" ("companyId", "status", "day") where "status" <> 'visited';
create index "stockMoves_kind_day" on "stockMoves" ("companyId", "kind", "day") where "kind" <> 'sale';
create index "stockMoves_day" on "stockMoves" ("companyId", "day");
create index "verdicts_receivedAt_userId_kind_customerId" on "verdicts" ("companyId", "receivedAt", "userId", "kind", "customerId");
create index "products_sku" on "products" ("companyId", lower("sku"));
create index "customers_code" on "customers" ("companyId", lower("code"));
create index "customers_routeId_id" on "customers" ("companyId", "routeId", "id");
create index "orders_number" on "orders" ("companyId", "number");
create index "invoices_number" on "invoices" ("companyId", "number");
create index "ledger_number" on "ledger" ("companyId", "number");
create index "invoices_ofInvoiceId" on "invoices" ("companyId", "ofInvoiceId") where "ofInvoiceId" is not null;
create index "cashEntries_cashDayId" on "cashEntries" ("companyId", "cashDayId");
create index "expenses_cashDayId" on "expenses" ("companyId", "cashDayId");
create index "formerRecords_subject" on "formerRecords" ("companyId", "subject");
